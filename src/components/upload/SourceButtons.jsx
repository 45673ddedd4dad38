import Camera from 'lucide-react-native/icons/camera';
import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import { StyleSheet, View } from 'react-native';
import { useIsLargeText } from '../../hooks/use-is-large-text';
import { spacing } from '../../theme';
import { Card } from '../ui/Card';
import { IconTile } from '../ui/IconTile';
import { Text } from '../ui/Text';

/** The three ways to add a file, side by side, or stacked at large text sizes. */
export function SourceButtons({
  disabled,
  onPickFiles,
  onTakePhoto,
  onPickPhotos,
}) {
  const isLargeText = useIsLargeText();
  const sources = [
    { label: 'Choose files', icon: FolderOpen, onPress: onPickFiles },
    { label: 'Take a photo', icon: Camera, onPress: onTakePhoto },
    { label: 'Photo library', icon: Images, onPress: onPickPhotos },
  ];

  return (
    <View style={[styles.buttons, !isLargeText && styles.row]}>
      {sources.map(({ label, icon, onPress }) => (
        <Card
          key={label}
          padded={false}
          disabled={disabled}
          onPress={onPress}
          style={[
            styles.button,
            isLargeText ? styles.wideButton : styles.tileButton,
          ]}
        >
          <IconTile icon={icon} tone={disabled ? 'neutral' : 'primary'} />
          <Text
            variant="bodySmall"
            weight="semibold"
            align="center"
            color={disabled ? 'textSecondary' : 'textPrimary'}
          >
            {label}
          </Text>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  button: { alignItems: 'center', gap: 6, paddingVertical: spacing.md },
  tileButton: { flex: 1, paddingHorizontal: 2 },
  wideButton: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.card,
  },
});
