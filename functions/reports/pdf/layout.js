import { sumBy } from '../../domain/collections.js';
import { COLORS, CONTENT_WIDTH } from './theme.js';

const COLUMN_GAP = 8;
const HEADER_ROW_COUNT = 2;
const PANEL_RADIUS = 6;
const PANEL_PADDING = 14;
const PANEL_LINE_WIDTH = 0.8;
export const PANEL_CONTENT_WIDTH =
  CONTENT_WIDTH - 2 * (PANEL_PADDING + PANEL_LINE_WIDTH);

/** Every string goes through a `text` node, where `applyFontFallback` finds it. */
export function createText(text, style) {
  return { text, style };
}

/** A stack of the nodes that are present. */
export function createStack(nodes) {
  return { stack: nodes.filter(Boolean) };
}

export function createRule(lineWidth, lineColor) {
  return {
    canvas: [
      {
        type: 'line',
        x1: 0,
        y1: 0,
        x2: CONTENT_WIDTH,
        y2: 0,
        lineWidth,
        lineColor,
      },
    ],
  };
}

export function createHeading(sectionNumber, title) {
  return {
    text: [
      { text: `${sectionNumber}  `, color: COLORS.primary },
      { text: title },
    ],
    style: 'heading',
  };
}

function createRow(cells, columns) {
  return columns.map(({ alignment }, index) => {
    const cell = cells[index] ?? '';
    const node = typeof cell === 'string' ? createText(cell) : cell;
    const isLastCell = index === cells.length - 1;
    return {
      alignment,
      colSpan: isLastCell ? columns.length - index : 1,
      ...node,
    };
  });
}

/**
 * A ruled table whose heading and column titles repeat on each page.
 *
 * @param columns `{ title, width?, alignment? }`. The column with no width takes the rest.
 * @param rows Arrays of strings or nodes. The last cell of a short row spans the remaining columns.
 */
export function createTable({
  heading,
  columns,
  rows,
  hasTotalRow = false,
  rowPadding = 4,
}) {
  // Star widths grow to fit an unbroken word, while fixed widths wrap it.
  const remainingWidth =
    CONTENT_WIDTH -
    sumBy(columns, column => column.width ?? 0) -
    COLUMN_GAP * (columns.length - 1);
  const body = [
    [heading],
    columns.map(column => createText(column.title, 'columnHeading')),
    ...rows,
  ];
  const isStrongLine = index =>
    index === HEADER_ROW_COUNT || (hasTotalRow && index >= body.length - 1);

  return {
    marginTop: 14,
    table: {
      headerRows: HEADER_ROW_COUNT,
      keepWithHeaderRows: 1,
      dontBreakRows: true,
      widths: columns.map(column => column.width ?? remainingWidth),
      body: body.map(cells => createRow(cells, columns)),
    },
    layout: {
      hLineWidth: index => (index < HEADER_ROW_COUNT ? 0 : 0.6),
      hLineColor: index => (isStrongLine(index) ? COLORS.text : COLORS.rule),
      vLineWidth: () => 0,
      paddingLeft: index => (index === 0 ? 0 : COLUMN_GAP),
      paddingRight: () => 0,
      paddingTop: index => (index < HEADER_ROW_COUNT ? 3 : rowPadding),
      paddingBottom: index => (index < HEADER_ROW_COUNT ? 4 : rowPadding),
    },
  };
}

/** The rounded top (`direction` 1) or bottom (-1) edge of a panel. */
function createPanelEdge(direction, { fillColor, lineColor }) {
  const left = PANEL_LINE_WIDTH / 2;
  const right = CONTENT_WIDTH - left;
  const [innerY, outerY] =
    direction === 1 ? [PANEL_RADIUS, 0] : [0, PANEL_RADIUS];
  const path = `M${left} ${innerY}Q${left} ${outerY} ${left + PANEL_RADIUS} ${outerY}H${right - PANEL_RADIUS}Q${right} ${outerY} ${right} ${innerY}`;
  return {
    canvas: [
      {
        type: 'path',
        d: path,
        color: fillColor,
        lineColor,
        lineWidth: PANEL_LINE_WIDTH,
      },
    ],
  };
}

/** A rounded box as tall as its content. pdfmake's tables have square corners, so the edges are drawn. */
export function createPanel(content, colors) {
  return {
    marginTop: 10,
    stack: [
      createPanelEdge(1, colors),
      {
        // The overlap hides the seams that viewers draw between adjacent fills.
        margin: [0, -0.5],
        table: { widths: [PANEL_CONTENT_WIDTH], body: [[content]] },
        layout: {
          fillColor: () => colors.fillColor,
          hLineWidth: () => 0,
          vLineWidth: () => PANEL_LINE_WIDTH,
          vLineColor: () => colors.lineColor,
          paddingLeft: () => PANEL_PADDING,
          paddingRight: () => PANEL_PADDING,
          paddingTop: () => 4,
          paddingBottom: () => 4,
        },
      },
      createPanelEdge(-1, colors),
    ],
  };
}
