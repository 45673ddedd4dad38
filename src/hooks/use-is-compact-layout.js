import { useWindowDimensions } from 'react-native';
import { useIsLargeText } from './use-is-large-text';

const MIN_REGULAR_WIDTH = 360;

/** True when a row has little room: on a narrow phone, or at a large text size. */
export function useIsCompactLayout() {
  const { width } = useWindowDimensions();
  return useIsLargeText() || width < MIN_REGULAR_WIDTH;
}
