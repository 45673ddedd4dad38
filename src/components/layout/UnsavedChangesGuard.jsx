import { useNavigation, usePreventRemove } from '@react-navigation/native';
import PencilOff from 'lucide-react-native/icons/pencil-off';
import { useState } from 'react';
import { ConfirmSheet } from '../ui/ConfirmSheet';

/**
 * Asks before the screen is left by any means while it `hasUnsavedChanges`.
 * `onDiscard` runs when the user chooses to leave anyway.
 * To leave after a save, see `useScreenExit`.
 */
export function UnsavedChangesGuard({
  hasUnsavedChanges,
  onDiscard,
  message = 'What you entered here hasn’t been saved.',
}) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) =>
    setBlockedAction(data.action),
  );

  function discardChanges() {
    setBlockedAction(null);
    onDiscard?.();
    navigation.dispatch(blockedAction);
  }

  return (
    <ConfirmSheet
      visible={blockedAction !== null}
      icon={PencilOff}
      tone="danger"
      title="Discard your changes?"
      message={message}
      confirmLabel="Discard changes"
      cancelLabel="Keep editing"
      onConfirm={discardChanges}
      onClose={() => setBlockedAction(null)}
    />
  );
}
