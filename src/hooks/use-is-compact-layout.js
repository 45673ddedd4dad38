import { useIsLargeText } from './use-is-large-text';
import { useIsNarrowWindow } from './use-is-narrow-window';

/** True when a row has little room: on a narrow phone, or at a large text size. */
export function useIsCompactLayout() {
  const isLargeText = useIsLargeText();
  const isNarrowWindow = useIsNarrowWindow();
  return isLargeText || isNarrowWindow;
}
