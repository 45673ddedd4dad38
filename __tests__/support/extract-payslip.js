import { buildLayoutPages } from '../../functions/extraction/layout/index.js';
import { extractPayslips } from '../../functions/extraction/payslip/index.js';
import { typesetPage } from './typeset-page.js';

/** Extracts the payslips of a file that has one page for each of `pageTexts`. */
export function extractPayslipPages(pageTexts, options) {
  const pages = pageTexts.map((text, index) =>
    typesetPage(text, { ...options, pageNumber: index + 1 }),
  );
  return extractPayslips(buildLayoutPages(pages));
}

/** Extracts the payslip of a single page of `text`. */
export function extractPayslip(text, options) {
  return extractPayslipPages([text], options)[0];
}

/** Lists the lines of `type` as `[category, amountCents]`. */
export function listLineAmounts({ lines }, type) {
  return lines
    .filter(line => line.type === type)
    .map(line => [line.category, line.amountCents]);
}
