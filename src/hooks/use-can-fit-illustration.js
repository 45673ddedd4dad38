import { useWindowDimensions } from 'react-native';
import { useIsLargeText } from './use-is-large-text';

const MIN_WINDOW_HEIGHT = 660;

/** False when a picture would push the screen's main action out of view. */
export function useCanFitIllustration() {
  const { height } = useWindowDimensions();
  const isLargeText = useIsLargeText();
  return height >= MIN_WINDOW_HEIGHT && !isLargeText;
}
