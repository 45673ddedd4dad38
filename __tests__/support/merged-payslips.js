import { PDFDocument } from '@cantoo/pdf-lib';
import { renderPayslip } from '../../dev/samples/payslip.js';
import { buildOrdinaryPays } from './applicant-fixture.js';

export async function renderPayslipsAsOnePdf(payCount) {
  const merged = await PDFDocument.create();
  for (const pay of buildOrdinaryPays(payCount)) {
    const source = await PDFDocument.load((await renderPayslip(pay)).bytes);
    const [page] = await merged.copyPages(source, [0]);
    merged.addPage(page);
  }
  return merged.save();
}

export async function renderTwoPayslipsOnOnePage() {
  const pdf = await PDFDocument.create();
  const [left, right] = await pdf.embedPdf(
    await renderPayslipsAsOnePdf(2),
    [0, 1],
  );
  const page = pdf.addPage([2 * left.width, left.height]);
  page.drawPage(left);
  page.drawPage(right, { x: left.width });
  return pdf.save();
}
