import { indexFields } from '../layout/index.js';
import { buildAbnField, findEmployerAbn } from './abn.js';
import { buildDateFields } from './dates.js';
import { buildEmployeeField } from './employee.js';
import { buildEmployerField } from './employer.js';
import {
  buildAnnualSalaryField,
  buildEmploymentBasisField,
} from './employment.js';
import { checkFrequencyField } from './frequency.js';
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
  const lines = buildPayslipLines(items, reading);
  const abn = findEmployerAbn(pages);
  const employerName = buildEmployerField(pages, pairs, abn);
  const annualSalary = buildAnnualSalaryField(items);
  const { payFrequency, ...dates } = buildDateFields(pages, pairs);
  return {
    subtype: null,
    firstPage: pages[0].pageNumber,
    lastPage: pages.at(-1).pageNumber,
    fields: indexFields([
      employerName,
      abn && buildAbnField(abn),
      buildEmployeeField(pages, pairs, employerName?.valueText),
      ...Object.values(dates),
      checkFrequencyField(payFrequency, lines, annualSalary),
      ...buildTotalFields(items, reading),
      buildYtdGrossField(items, reading),
      buildSuperannuationField(items, reading),
      annualSalary,
      buildEmploymentBasisField(pages, pairs, reading.earnings),
    ]),
    lines,
    transactions: [],
  };
}
