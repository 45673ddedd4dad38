import { maxWidths, spacing } from '../../theme';

// Lengths at the default text size.
const MIN_LABEL_WIDTH = 92;
const MAX_LABEL_WIDTH = 104;
const MIN_VALUE_WIDTH = 78;
const CHARACTER_WIDTH = 8.6;
const SIGN_WIDTH = 10;
// The card's border and right padding.
const CARD_INSET = 6;

/**
 * Sizes the columns of a comparison of `itemCount` items whose longest amount has
 * `characterCount` characters. Returns null when too few would fit: a pair needs
 * both values and their difference, and a longer table needs two columns.
 */
export function calculateColumnWidths({
  windowWidth,
  scale,
  itemCount,
  characterCount,
}) {
  const tableWidth =
    Math.min(windowWidth, maxWidths.content) - 2 * spacing.screen - CARD_INSET;
  const valueWidth =
    Math.max(characterCount * CHARACTER_WIDTH, MIN_VALUE_WIDTH) * scale;
  const differenceWidth = itemCount === 2 ? valueWidth + SIGN_WIDTH * scale : 0;
  const labelWidth = Math.min(
    tableWidth - 2 * valueWidth - differenceWidth,
    MAX_LABEL_WIDTH * scale,
  );
  if (labelWidth < MIN_LABEL_WIDTH * scale) return null;

  // Whole columns fill the viewport: a half-hidden amount would read as a smaller one.
  const viewportWidth = tableWidth - labelWidth;
  const visibleCount = Math.floor(viewportWidth / valueWidth);
  const isScrollable = itemCount > visibleCount;
  return {
    labelWidth,
    valueWidth: isScrollable ? viewportWidth / visibleCount : valueWidth,
    differenceWidth,
    isScrollable,
  };
}
