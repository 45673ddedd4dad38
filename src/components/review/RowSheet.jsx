import Trash2 from 'lucide-react-native/icons/trash-2';
import { StyleSheet, View } from 'react-native';
import { useHaptics } from '../../hooks/use-haptics';
import { createThemedStyles, radii, spacing } from '../../theme';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { PagePreview } from './PagePreview';

/**
 * The frame of the line and transaction editors: the row's position on the page,
 * the fields of `form`, and buttons to apply or remove it. `row` is null when adding.
 */
export function RowSheet({
  noun,
  document,
  row,
  form,
  onChange,
  onClose,
  children,
}) {
  const styles = useStyles();
  const haptics = useHaptics();

  function applyRow(values) {
    onChange(values);
    onClose();
  }

  return (
    <BottomSheet
      visible
      title={`${row ? 'Edit' : 'New'} ${noun}`}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
      footer={
        <View style={styles.buttons}>
          {row && !row.removed && (
            <Button
              label="Remove"
              variant="outline"
              icon={Trash2}
              onPress={() => applyRow({ ...row, removed: true })}
              style={styles.button}
            />
          )}
          <Button
            label={row?.removed ? 'Restore' : 'Apply'}
            onPress={form.handleSubmit(applyRow, haptics.playError)}
            style={styles.button}
          />
        </View>
      }
    >
      {row?.boundingBox && (
        <PagePreview
          document={document}
          source={row}
          isCollapsed
          style={styles.preview}
        />
      )}
      {children}
    </BottomSheet>
  );
}

const useStyles = createThemedStyles(({ colors }) =>
  StyleSheet.create({
    preview: {
      height: 80,
      overflow: 'hidden',
      borderWidth: 1,
      borderColor: colors.border,
      borderRadius: radii.control,
    },
    buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    button: { flexGrow: 1, minWidth: '48%' },
  }),
);
