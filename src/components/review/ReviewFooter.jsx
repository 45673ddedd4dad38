import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Lock from 'lucide-react-native/icons/lock';
import { StyleSheet, View } from 'react-native';
import { isVerified } from '../../../functions/domain/documents';
import { formatCount } from '../../../functions/domain/text';
import { useIsLargeText } from '../../hooks/use-is-large-text';
import { maxFontScales, spacing } from '../../theme';
import { ActionFooter } from '../layout/ActionFooter';
import { Button } from '../ui/Button';
import { ErrorBanner } from '../ui/ErrorBanner';
import { Icon } from '../ui/Icon';
import { IconButton } from '../ui/IconButton';
import { Text } from '../ui/Text';

/** Previous and next value, Confirm, and the unsaved changes. It shrinks to one row above the keyboard. */
export function ReviewFooter({
  draft,
  selection,
  save,
  access,
  isKeyboardVisible,
  panelWidth,
  onDone,
}) {
  const isPending = save.isSaving || save.isConfirming;
  const isLargeText = useIsLargeText();
  const stepTo = item =>
    selection.selectItem(item, { isFocused: isKeyboardVisible });

  function renderMainAction() {
    if (!access.canEdit) {
      return (
        <View style={[styles.row, styles.fill]}>
          <Icon icon={Lock} size={16} color="textSecondary" />
          <Text
            variant="bodySmall"
            color="textSecondary"
            maxFontSizeMultiplier={maxFontScales.bar}
            style={styles.fill}
          >
            {access.disabledReason}
          </Text>
        </View>
      );
    }
    if (isVerified(draft.document) && draft.unsavedCount === 0 && !isPending) {
      return (
        <Button
          label="Done"
          variant="secondary"
          onPress={onDone}
          style={styles.fill}
        />
      );
    }
    return (
      <Button
        label="Confirm"
        icon={isLargeText ? undefined : Check}
        loading={save.isConfirming}
        disabled={save.isSaving}
        onPress={save.confirmDocument}
        style={styles.fill}
      />
    );
  }

  return (
    <ActionFooter panelWidth={panelWidth}>
      {!isKeyboardVisible && (
        <ErrorBanner error={save.error} title="Nothing was saved" />
      )}
      {draft.unsavedCount > 0 && !isKeyboardVisible && (
        <View style={[styles.row, styles.unsavedBar]}>
          <Text
            variant="bodySmall"
            color="textSecondary"
            maxFontSizeMultiplier={maxFontScales.bar}
            style={styles.unsavedText}
          >
            {formatCount(draft.unsavedCount, 'unsaved change')}
          </Text>
          {access.canEdit && (
            <Button
              label={isLargeText ? 'Save' : 'Save for later'}
              accessibilityLabel="Save for later"
              variant="text"
              size="medium"
              loading={save.isSaving}
              disabled={save.isConfirming}
              onPress={save.saveChanges}
              style={styles.saveButton}
            />
          )}
        </View>
      )}
      <View style={styles.row}>
        {selection.tab === 'figures' && (
          <>
            <IconButton
              variant="outline"
              size="large"
              icon={ChevronUp}
              label="Previous value"
              disabled={!selection.previousItem}
              onPress={() => stepTo(selection.previousItem)}
            />
            <IconButton
              variant="outline"
              size="large"
              icon={ChevronDown}
              label="Next value"
              disabled={!selection.nextItem}
              onPress={() => stepTo(selection.nextItem)}
            />
          </>
        )}
        {renderMainAction()}
      </View>
    </ActionFooter>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  unsavedBar: { flexWrap: 'wrap', rowGap: 0, marginVertical: -spacing.sm },
  saveButton: { marginRight: -spacing.sm },
  unsavedText: { flexGrow: 1, paddingVertical: spacing.sm },
});
