// Lengths are PDF points.
export const PAGE_MARGIN = 42;
export const CONTENT_WIDTH = 511;

export const COLORS = {
  text: '#0f172a',
  secondary: '#566379',
  primary: '#5b44e0',
  onPrimary: '#ffffff',
  panel: '#f4f2ff',
  rule: '#d9deec',
};

export const DEFAULT_STYLE = {
  font: 'InterSubset',
  fontSize: 8.5,
  lineHeight: 1.45,
  lineHeightMode: 'css',
  color: COLORS.text,
};

export const STYLES = {
  title: { fontSize: 20, bold: true, characterSpacing: -0.4 },
  amount: { fontSize: 28, bold: true, characterSpacing: -0.7, lineHeight: 1.2 },
  brand: { fontSize: 12.5, bold: true },
  heading: { fontSize: 11, bold: true },
  name: { fontSize: 9.5, bold: true },
  strong: { bold: true },
  secondary: { color: COLORS.secondary },
  footnote: { fontSize: 7.5 },
  digest: { fontSize: 6, lineHeight: 1.7, color: COLORS.secondary },
  caption: { fontSize: 7.5, color: COLORS.secondary },
  columnHeading: { fontSize: 7.5, bold: true, color: COLORS.secondary },
};
