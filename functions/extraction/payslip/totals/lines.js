import { sumBy } from '../../../domain/collections.js';
import { buildLines, CONFIDENCE } from '../../layout/index.js';
import { getMagnitude } from '../amounts.js';
import { categoriseDeduction, isPreTax } from './deductions.js';
import { categoriseEarning } from './earning-categories.js';
import { listSplitPayments } from './net.js';
import { listTaxParts } from './tax.js';
import { getTotalConfidence } from './total-fields.js';

const DEFAULT_LABELS = {
  earning: 'Earnings',
  tax: 'Tax',
  deduction: 'Deduction',
  reimbursement: 'Reimbursement',
  payment: 'Bank account',
};
// Eight or more digits may be an account, member or tax file number, which a label must not store.
const LONG_NUMBER = /(?<!\d\/\d?)\d(?:[ -]?\d){7,}/g;

// A leading pay code, and a trailing quantity, date or separator.
const LABEL_NOISE =
  /^(?:\/?\d+ (?=[a-z])|[\s:=*-]+)|(?:[\s:=(,–-]|[\d.]+ ?[a-z]* ?(?:[@×x]|at)|\d\d[./]\d\d[./]\d{4})+$/gi;

/** Builds the earning, tax, deduction, reimbursement and payment lines of a Reading. */
export function buildPayslipLines(items, reading) {
  const outgoingConfidence = getLineConfidence(reading.isNetBalanced);
  const preTaxItems = listPreTaxItems(items, reading);
  return buildLines([
    ...buildEarningDrafts(reading),
    ...(reading.tax ? listTaxParts(items, reading.tax.cents) : []).map(
      item => ({
        ...buildLineDraft('tax', item, getTotalConfidence('tax', reading)),
        category: item.category ?? 'payg',
      }),
    ),
    ...reading.deductions.map(item => ({
      ...buildLineDraft('deduction', item, outgoingConfidence),
      category: categoriseDeduction(item),
      isPreTax: preTaxItems.includes(item),
    })),
    ...reading.reimbursements.map(item =>
      buildLineDraft('reimbursement', item, outgoingConfidence),
    ),
    ...listSplitPayments(items, reading).map(item =>
      buildLineDraft('payment', item, CONFIDENCE.verified),
    ),
  ]);
}

function buildLineDraft(type, item, confidence) {
  const label = item.label
    .replace(LONG_NUMBER, '••••')
    .replace(LABEL_NOISE, '');
  return {
    type,
    label: label || DEFAULT_LABELS[type],
    amountCents: getMagnitude(item),
    ytdCents: item.ytd ? Math.abs(item.ytd.cents) : null,
    confidence,
    span: item.amount,
  };
}

// Gross with no itemised earnings is taken for base pay, for the user to confirm.
function buildEarningDrafts(reading) {
  const { earnings, gross } = reading;
  if (earnings.length > 0 || !gross?.cents) {
    return earnings.map(item => buildEarningDraft(item, reading));
  }
  return [
    {
      ...buildLineDraft('earning', gross.items[0], CONFIDENCE.uncertain),
      category: 'base',
      amountCents: gross.cents,
    },
  ];
}

function buildEarningDraft(item, reading) {
  const { category, isGuess } = categoriseEarning(item, reading.earnings);
  const isBalanced =
    reading.isGrossBalanced || (reading.gross?.isSum && reading.isNetBalanced);

  return {
    ...buildLineDraft(
      'earning',
      item,
      getLineConfidence(isBalanced && !isGuess),
    ),
    category,
    amountCents: item.amount.cents,
    ytdCents: item.ytd?.cents ?? null,
    hours: item.hours?.value ?? null,
    rateCents: item.rate ? Math.round(item.rate.value * 100) : null,
  };
}

// Lines that do not add up may be misread, or one may be missing, even in a text layer.
function getLineConfidence(isProven) {
  return isProven ? CONFIDENCE.verified : CONFIDENCE.uncertain;
}

// Where no label says which deductions precede tax, the step from gross to taxable gross does.
function listPreTaxItems(items, { gross, deductions }) {
  const taxable = items.find(
    item => item.role === 'taxableGross' && item.amount,
  );
  const marked = deductions.filter(isPreTax);
  const unexplainedCents =
    gross?.cents - taxable?.amount.cents - sumBy(marked, getMagnitude);
  const unmarked = deductions.find(
    item => !marked.includes(item) && getMagnitude(item) === unexplainedCents,
  );
  return unmarked ? [...marked, unmarked] : marked;
}
