import { PDFDocument, PageSizes, StandardFonts, rgb } from '@cantoo/pdf-lib';
import { format, parseISO } from 'date-fns';

const [PAGE_WIDTH, PAGE_HEIGHT] = PageSizes.A4;
const MARGIN = 48;
const ROW_HEIGHT = 19;
const TEXT_COLOUR = rgb(0.1, 0.12, 0.16);
const HEADER_FILL = rgb(0.92, 0.93, 0.95);

export const LEFT_EDGE = MARGIN;
export const RIGHT_EDGE = PAGE_WIDTH - MARGIN;

export function formatPrintedAmount(cents) {
  return (cents / 100).toLocaleString('en-AU', {
    minimumFractionDigits: 2,
    maximumFractionDigits: 2,
  });
}

export function formatPrintedDate(date, pattern = 'dd/MM/yyyy') {
  return format(parseISO(date), pattern);
}

/** Writes rows of text down A4 pages. A column is `{ left }` or `{ right }`: the x position that its text aligns to. */
export async function createPdfWriter() {
  const pdf = await PDFDocument.create({ updateMetadata: false });
  const regularFont = await pdf.embedFont(StandardFonts.Helvetica);
  const boldFont = await pdf.embedFont(StandardFonts.HelveticaBold);
  let page;
  let y;

  function addPage() {
    page = pdf.addPage(PageSizes.A4);
    y = PAGE_HEIGHT - MARGIN - 10;
  }

  function writeRow(columns, texts, { isBold = false, size = 10 } = {}) {
    const font = isBold ? boldFont : regularFont;
    texts.forEach((text, index) => {
      const x =
        columns[index].left ??
        columns[index].right - font.widthOfTextAtSize(text, size);
      page.drawText(text, { x, y, size, font, color: TEXT_COLOUR });
    });
    y -= ROW_HEIGHT;
  }

  function writeHeader(columns, texts) {
    y -= ROW_HEIGHT / 2;
    page.drawRectangle({
      x: LEFT_EDGE - 6,
      y: y - 6,
      width: RIGHT_EDGE - LEFT_EDGE + 12,
      height: ROW_HEIGHT,
      color: HEADER_FILL,
    });
    writeRow(columns, texts, { isBold: true });
  }

  addPage();
  return {
    addPage,
    writeRow,
    writeHeader,
    writeLine: (text, style) => writeRow([{ left: LEFT_EDGE }], [text], style),
    writePair: (texts, style) =>
      writeRow([{ left: LEFT_EDGE }, { right: RIGHT_EDGE }], texts, style),
    isPageFull: () => y < MARGIN + ROW_HEIGHT,
    saveBytes: async () => Buffer.from(await pdf.save()),
  };
}
