import { useWindowDimensions } from 'react-native';

const LARGE_TEXT_FONT_SCALE = 1.35;

/** True when the system text size is too large for side-by-side layouts. */
export function useIsLargeText() {
  return useWindowDimensions().fontScale >= LARGE_TEXT_FONT_SCALE;
}
