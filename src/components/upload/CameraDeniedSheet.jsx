import CameraOff from 'lucide-react-native/icons/camera-off';
import { Platform, StyleSheet, View } from 'react-native';
import { useServices } from '../../contexts/services-context';
import { createThemedStyles, radii, spacing } from '../../theme';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { Text } from '../ui/Text';

const STEPS = Platform.select({
  android: [
    ['Open', 'Settings'],
    ['Choose', 'Permissions'],
    ['Allow', 'Camera'],
  ],
  default: [
    ['Open', 'Settings'],
    ['Choose', 'Attesta'],
    ['Turn on', 'Camera'],
  ],
});

/** Says how to allow camera access, and offers the file picker instead. */
export function CameraDeniedSheet({ visible, onPickFiles, onClose }) {
  const styles = useStyles();
  const { capture } = useServices();

  function openSettings() {
    onClose();
    capture.openSettings();
  }

  return (
    <BottomSheet
      visible={visible}
      icon={CameraOff}
      title="Camera access is off"
      message="Turn it on to photograph pages, or choose files already on this phone."
      onClose={onClose}
      footer={
        <>
          <Button label="Open Settings" onPress={openSettings} />
          <Button
            label="Choose files instead"
            variant="secondary"
            onPress={onPickFiles}
          />
        </>
      }
    >
      <View style={styles.steps}>
        {STEPS.map(([verb, target], index) => (
          <View key={target} accessible style={styles.step}>
            <View style={styles.stepNumber}>
              <Text variant="bodySmall" weight="semibold" color="primary">
                {index + 1}
              </Text>
            </View>
            <Text style={styles.stepText}>
              {verb} <Text weight="semibold">{target}</Text>
            </Text>
          </View>
        ))}
      </View>
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    steps: { gap: 10 },
    step: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
    stepNumber: {
      minWidth: 28,
      minHeight: 28,
      alignItems: 'center',
      justifyContent: 'center',
      borderRadius: radii.pill,
      backgroundColor: colors.surfaceMuted,
    },
    stepText: { flex: 1 },
  }),
);
