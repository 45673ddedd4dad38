import Lock from 'lucide-react-native/icons/lock';
import Upload from 'lucide-react-native/icons/upload';
import { StyleSheet, View } from 'react-native';
import { formatDate } from '../../../functions/domain/dates';
import { formatCount } from '../../../functions/domain/text';
import { useIsNarrowWindow } from '../../hooks/use-is-narrow-window';
import { spacing } from '../../theme';
import { ActionFooter } from '../layout/ActionFooter';
import { Button } from '../ui/Button';
import { ErrorBanner } from '../ui/ErrorBanner';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

/** The Upload button, under the consent that the upload relies on. */
export function UploadFooter({
  consentDate,
  fileCount,
  error,
  isSubmitting,
  disabled,
  onSubmit,
}) {
  const storageNote = useIsNarrowWindow() ? 'Encrypted' : 'Stored encrypted';
  return (
    <ActionFooter>
      <ErrorBanner error={error} />
      <View style={styles.note}>
        <Icon icon={Lock} size={13} color="textSecondary" />
        <Text variant="caption" color="textSecondary" style={styles.noteText}>
          {storageNote} · consent recorded {formatDate(consentDate)}
        </Text>
      </View>
      <Button
        label={
          fileCount > 0
            ? `Upload ${formatCount(fileCount, 'file')}`
            : 'Add a file to upload'
        }
        icon={Upload}
        loading={isSubmitting}
        disabled={disabled || fileCount === 0}
        onPress={onSubmit}
      />
    </ActionFooter>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
  noteText: { flexShrink: 1 },
});
