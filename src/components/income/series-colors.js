const SERIES_INDEX_BY_CATEGORY = {
  base: 0,
  businessNet: 0,
  overtime: 1,
  addBack: 1,
  allowance: 2,
  bonus: 3,
  commission: 4,
};

/** The chart colour of an income `category`. Other pay is grey. */
export function getSeriesColor(colors, category) {
  return (
    colors.chartSeries[SERIES_INDEX_BY_CATEGORY[category]] ??
    colors.borderStrong
  );
}
