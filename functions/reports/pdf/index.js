import pdfmake from 'pdfmake';
import { createChecks, createVerificationNotes } from './check-sections.js';
import { FONTS, applyFontFallback } from './fonts.js';
import {
  createCommitments,
  createIncomeSummary,
  createPolicySettings,
} from './income-sections.js';
import { createOverview } from './overview.js';
import { createFooter, createHeader } from './page-margins.js';
import {
  createAuditTrail,
  createDisclaimer,
  createEvidenceRegister,
  createExcludedDocuments,
} from './record-sections.js';
import { DEFAULT_STYLE, PAGE_MARGIN, STYLES } from './theme.js';

const HEADER_HEIGHT = 80;
const FOOTER_HEIGHT = 60;
const FONT_PATHS = Object.values(FONTS).flatMap(Object.values);

pdfmake.setFonts(FONTS);
pdfmake.setUrlAccessPolicy(() => false);
pdfmake.setLocalAccessPolicy(path => FONT_PATHS.includes(path));

function createSections(model) {
  const sections = [
    createIncomeSummary,
    model.commitments.length > 0 && createCommitments,
    createChecks,
    createVerificationNotes,
    createEvidenceRegister,
    model.excludedDocuments.length > 0 && createExcludedDocuments,
    createAuditTrail,
    createPolicySettings,
    createDisclaimer,
  ]
    .filter(Boolean)
    .map((createSection, index) => createSection(model, index + 1));
  // The disclaimer stays with the section before it, so that it is never alone on a page.
  return [
    ...sections.slice(0, -2),
    { stack: sections.slice(-2), unbreakable: true },
  ];
}

/**
 * Renders the lender report as an A4 PDF with selectable text.
 *
 * @param model From `buildReportModel`, with `preparer` and `timeZone`.
 * @returns {Promise<Buffer>}
 */
export function renderReportPdf(model) {
  return pdfmake
    .createPdf({
      info: {
        title: `Income assessment report: ${model.applicant.name}, version ${model.version}`,
        author: model.preparer.name,
        creator: 'Attesta',
      },
      language: 'en-AU',
      pageSize: 'A4',
      pageMargins: [PAGE_MARGIN, HEADER_HEIGHT, PAGE_MARGIN, FOOTER_HEIGHT],
      defaultStyle: DEFAULT_STYLE,
      styles: STYLES,
      header: () => applyFontFallback(createHeader(model)),
      footer: createFooter,
      content: applyFontFallback([
        createOverview(model),
        ...createSections(model),
      ]),
    })
    .getBuffer();
}
