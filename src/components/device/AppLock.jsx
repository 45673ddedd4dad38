import LockOpen from 'lucide-react-native/icons/lock-open';
import { StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useAppLock } from '../../hooks/use-app-lock';
import { spacing } from '../../theme';
import { BrandMark } from '../ui/BrandMark';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { FullScreenMessage } from './FullScreenMessage';

/**
 * Covers the app while the biometric lock is engaged. The screens stay mounted, so
 * nothing typed is lost. Sheets use the portal host here, which puts them under the cover.
 */
export function AppLock({ children }) {
  const { isLocked, unlock } = useAppLock();
  return (
    <>
      <View aria-hidden={isLocked} style={styles.app}>
        <Portal.Host>{children}</Portal.Host>
      </View>
      {isLocked && (
        <FullScreenMessage>
          <View style={styles.message}>
            <BrandMark size={72} />
            <Text
              role="heading"
              variant="titleLarge"
              align="center"
              style={styles.title}
            >
              Attesta is locked
            </Text>
            <Text variant="paragraph" color="textSecondary" align="center">
              Use your face, fingerprint or passcode to open your clients’
              files.
            </Text>
          </View>
          <Button label="Unlock" icon={LockOpen} onPress={unlock} />
        </FullScreenMessage>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  message: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingBottom: spacing.xxl,
  },
  title: { marginTop: spacing.lg },
});
