import { CommonActions, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

/**
 * Leaves a screen that has an UnsavedChangesGuard. `exitScreen(action)` first
 * renders with `isExiting`, so the screen can turn its guard off, and then
 * dispatches the navigation `action`, which is "go back" by default.
 */
export function useScreenExit() {
  const navigation = useNavigation();
  const [exitAction, setExitAction] = useState(null);

  useEffect(() => {
    if (exitAction) navigation.dispatch(exitAction);
  }, [navigation, exitAction]);

  return {
    isExiting: exitAction !== null,
    exitScreen: (action = CommonActions.goBack()) => setExitAction(action),
  };
}
