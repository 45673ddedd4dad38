import LockOpen from 'lucide-react-native/icons/lock-open';
import { BackHandler, StyleSheet, View } from 'react-native';
import { Portal } from 'react-native-paper';
import { useAndroidBack } from '../../hooks/use-android-back';
import { useAppLock } from '../../hooks/use-app-lock';
import { spacing } from '../../theme';
import { BrandMark } from '../ui/BrandMark';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';
import { FullScreenMessage } from './FullScreenMessage';

function LockCover({ onUnlock }) {
  // Otherwise the back button would close the hidden screens one by one.
  useAndroidBack(BackHandler.exitApp);
  return (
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
          Use your face, fingerprint or passcode to open your clients’ files.
        </Text>
      </View>
      <Button label="Unlock" icon={LockOpen} onPress={onUnlock} />
    </FullScreenMessage>
  );
}

/**
 * Covers the app while the biometric lock is engaged. The screens stay mounted, so
 * nothing typed is lost. Sheets use the portal host here, which puts them under the cover.
 */
export function AppLock({ children }) {
  const { isLocked, unlock } = useAppLock();
  // A collapsable view gets a native view only while `aria-hidden` is set, which
  // would detach and reattach every screen on each lock and unlock.
  return (
    <>
      <View aria-hidden={isLocked} collapsable={false} style={styles.app}>
        <Portal.Host>{children}</Portal.Host>
      </View>
      {isLocked && <LockCover onUnlock={unlock} />}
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
