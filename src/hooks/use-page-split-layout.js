import { useWindowDimensions } from 'react-native';

const SIDE_BY_SIDE_MIN_WIDTH = 700;
const SIDE_PANEL_WIDTH = 390;
const COLLAPSED_PAGE_HEIGHT = 100;

/**
 * Styles for a page and the panel that goes with it: side by side on a tablet.
 * On a phone the page takes `heightFraction` of the window, or a strip when it `prefersCollapsed`.
 */
export function usePageSplitLayout({
  heightFraction,
  prefersCollapsed = false,
}) {
  const { width, height } = useWindowDimensions();
  if (width >= SIDE_BY_SIDE_MIN_WIDTH) {
    return {
      isCollapsed: false,
      containerStyle: { flex: 1, flexDirection: 'row' },
      pageStyle: { flex: 1 },
      panelStyle: { width: SIDE_PANEL_WIDTH },
    };
  }
  return {
    isCollapsed: prefersCollapsed,
    containerStyle: { flex: 1 },
    pageStyle: {
      height: prefersCollapsed
        ? COLLAPSED_PAGE_HEIGHT
        : height * heightFraction,
    },
    panelStyle: { flex: 1 },
  };
}
