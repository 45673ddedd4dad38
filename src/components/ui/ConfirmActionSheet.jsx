import { useState } from 'react';
import { useAction } from '../../hooks/use-action';
import { useHaptics } from '../../hooks/use-haptics';
import { useOfflineReason } from '../../hooks/use-offline-reason';
import { useToast } from '../../hooks/use-toast';
import { ConfirmSheet } from './ConfirmSheet';
import { TextField } from './TextField';

/**
 * A ConfirmSheet that runs the server action `actionName` with `payload`, then
 * shows `successToast` and closes. With a `confirmationWord`, the user must
 * type that word first. Mount it only while it is open.
 */
export function ConfirmActionSheet({
  actionName,
  payload,
  confirmationWord,
  successToast,
  onSuccess,
  onClose,
  isConfirmDisabled = false,
  children,
  ...sheetProps
}) {
  const action = useAction(actionName);
  const haptics = useHaptics();
  const showToast = useToast();
  const offlineReason = useOfflineReason();
  const [isWordTyped, setIsWordTyped] = useState(!confirmationWord);

  function handleSuccess() {
    onClose();
    if (successToast) showToast(successToast);
    onSuccess?.();
  }

  // A listener can unmount this sheet before the reply arrives, and the
  // callbacks of `mutate` are then dropped; a promise's are not.
  function runAction() {
    action.mutateAsync(payload).then(handleSuccess, () => haptics.playError());
  }

  return (
    <ConfirmSheet
      visible
      isSubmitting={action.isPending}
      isConfirmDisabled={isConfirmDisabled || !isWordTyped}
      disabledReason={offlineReason}
      error={action.error}
      onConfirm={runAction}
      onClose={onClose}
      {...sheetProps}
    >
      {children}
      {confirmationWord && (
        <ConfirmationField
          word={confirmationWord}
          onMatchChange={setIsWordTyped}
        />
      )}
    </ConfirmSheet>
  );
}

function ConfirmationField({ word, onMatchChange }) {
  return (
    <TextField
      label={`Type ${word} to confirm`}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      onChangeText={text => onMatchChange(text.trim().toUpperCase() === word)}
    />
  );
}
