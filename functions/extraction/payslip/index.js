import { indexFields, markUncertain } from '../layout/index.js';
import { buildAbnField, findEmployerAbn } from './details/abn.js';
import { buildDateFields } from './details/dates.js';
import { buildEmployeeField } from './details/employee.js';
import { buildEmployerField } from './details/employer.js';
import {
  buildAnnualSalaryField,
  buildEmploymentBasisField,
} from './details/employment.js';
import { checkFrequencyField } from './details/frequency.js';
import { correctAmountColumn } from './totals/amount-column.js';
import { buildPayslipLines } from './totals/lines.js';
import { reconcileItems } from './totals/reconcile.js';
import { resolveRoles } from './items/roles.js';
import { hasSeveralPays, splitPayslips } from './split.js';
import { buildSuperannuationField } from './totals/superannuation.js';
import { buildTotalFields } from './totals/total-fields.js';
import { buildYtdGrossField } from './totals/year-to-date.js';

/** Extracts every payslip in `layoutPages`: one result for each pay, however many pages it has. */
export function extractPayslips(layoutPages) {
  return splitPayslips(layoutPages).map(group =>
    group.isTruncated || hasSeveralPays(group.sheets)
      ? markEveryValue(extractPayslip(group))
      : extractPayslip(group),
  );
}

function markEveryValue(payslip) {
  return {
    ...payslip,
    fields: indexFields(Object.values(payslip.fields).map(markUncertain)),
    lines: payslip.lines.map(markUncertain),
  };
}

function extractPayslip({ sheets, firstPage, lastPage }) {
  const pages = sheets.map(sheet => sheet.page);
  const pairs = sheets.flatMap(sheet => sheet.pairs);
  const items = correctAmountColumn(
    resolveRoles(sheets.flatMap(sheet => sheet.items)),
  );
  const reading = reconcileItems(items);
  const lines = buildPayslipLines(items, reading);
  const abn = findEmployerAbn(pages);
  const employerName = buildEmployerField(pages, pairs, abn);
  const annualSalary = buildAnnualSalaryField(items);
  const { payFrequency, ...dates } = buildDateFields(pages, pairs);
  return {
    subtype: null,
    firstPage,
    lastPage,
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
