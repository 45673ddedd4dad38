import { indexFields } from '../layout/index.js';
import { buildAbnField, findEmployerAbn } from './abn.js';
import { buildDateFields } from './dates.js';
import { buildEmployeeField } from './employee.js';
import { buildEmployerField } from './employer.js';
import {
  buildAnnualSalaryField,
  buildEmploymentBasisField,
} from './employment.js';
import { buildPayslipLines } from './lines.js';
import { reconcileItems } from './reconcile.js';
import { resolveRoles } from './roles.js';
import { splitPayslips } from './split.js';
import { buildSuperannuationField } from './superannuation.js';
import { buildTotalFields } from './totals.js';
import { buildYtdGrossField } from './year-to-date.js';

/** Extracts every payslip in `layoutPages`: one result for each pay, however many pages it has. */
export function extractPayslips(layoutPages) {
  return splitPayslips(layoutPages).map(extractPayslip);
}

function extractPayslip(sheets) {
  const pages = sheets.map(sheet => sheet.page);
  const pairs = sheets.flatMap(sheet => sheet.pairs);
  const items = resolveRoles(sheets.flatMap(sheet => sheet.items));
  const reading = reconcileItems(items);
  const abn = findEmployerAbn(pages);
  const employerField = buildEmployerField(pages, pairs, abn);
  return {
    subtype: null,
    firstPage: pages[0].pageNumber,
    lastPage: pages.at(-1).pageNumber,
    fields: indexFields([
      employerField,
      abn && buildAbnField(abn),
      buildEmployeeField(pages, pairs, employerField?.valueText),
      ...buildDateFields(pages, pairs),
      ...buildTotalFields(items, reading),
      buildYtdGrossField(items, reading),
      buildSuperannuationField(items, reading),
      buildAnnualSalaryField(items),
      buildEmploymentBasisField(pages, pairs, reading.earnings),
    ]),
    lines: buildPayslipLines(items, reading),
    transactions: [],
  };
}
