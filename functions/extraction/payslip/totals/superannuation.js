import { sumBy } from '../../../domain/collections.js';
import {
  buildMoneyField,
  CONFIDENCE,
  getReadingConfidence,
  joinSpansOnFirstPage,
} from '../../layout/index.js';
import { findBest, getMagnitude, groupByBlock } from '../amounts.js';
import { categoriseEarning } from './earning-categories.js';
import { sumEarnings } from './earnings.js';

// The guarantee rates since 2014, and those of the public service and universities.
const CONTRIBUTION_RATES = [
  0.095, 0.1, 0.105, 0.11, 0.115, 0.12, 0.1275, 0.154, 0.17,
];
const RATE_TOLERANCE_CENTS = 2;
const MAX_SUPER_TO_GROSS_RATIO = 0.2;

/** Builds the field for the employer's compulsory contribution, or returns null. */
export function buildSuperannuationField(items, reading) {
  const sacrifices = reading.deductions.filter(
    item =>
      item.labelCategory === 'salarySacrifice' || item.labelRole === 'super',
  );
  const expectedAmounts = listExpectedAmounts(reading);
  const isAtRate = ({ cents }) =>
    expectedAmounts.some(
      expected => Math.abs(expected - cents) <= RATE_TOLERANCE_CENTS,
    );
  const isPlausible = ({ cents }) =>
    !(cents > MAX_SUPER_TO_GROSS_RATIO * reading.gross?.cents);
  const printed = listPrinted(
    items.filter(item => !reading.deductions.includes(item)),
  );
  const candidate = findBest(
    [...printed, ...listFallbacks(items, printed, sacrifices).filter(isAtRate)],
    other =>
      4 * isAtRate(other) + 2 * isPlausible(other) + Number(other.isGuarantee),
  );
  if (!candidate) {
    return null;
  }
  const span = joinSpansOnFirstPage(candidate.figures);
  const isUnambiguous =
    candidate.isGuarantee ||
    printed.every(other => other.cents === candidate.cents);
  const unverifiedConfidence =
    isPlausible(candidate) && isUnambiguous && reading.isNetBalanced
      ? getReadingConfidence(span)
      : CONFIDENCE.uncertain;
  const confidence = isAtRate(candidate)
    ? CONFIDENCE.verified
    : unverifiedConfidence;
  return buildMoneyField('superannuation', candidate.cents, confidence, span);
}

function isEmployerSuper({ role, category, labelRole, labelCategory, timing }) {
  const isListedAsDeduction =
    role === 'deduction' && labelRole === 'super' && !labelCategory && !timing;
  return isListedAsDeduction || (role === 'super' && category !== 'voluntary');
}

function listPrinted(items) {
  const lines = items.filter(
    item => isEmployerSuper(item) && item.amount?.isMoney,
  );
  const guaranteeLines = lines.filter(
    item => item.category === 'guarantee' && !item.isTotal,
  );
  return [...groupByBlock(guaranteeLines), ...lines.map(item => [item])].map(
    group => ({
      cents: sumBy(group, getMagnitude),
      figures: group.map(item => item.amount),
      isGuarantee: group[0].category === 'guarantee',
    }),
  );
}

// Readings that count only at an exact contribution rate: a total less the employee's own part,
// and a figure whose column or label was not understood.
function listFallbacks(items, printed, sacrifices) {
  const figures = items
    .filter(
      item =>
        (item.role === 'super' || item.labelRole === null) &&
        (item.category !== 'voluntary' || printed.length === 0),
    )
    .flatMap(item => item.figures.filter(figure => figure.isMoney));
  return [
    ...printed.flatMap(total =>
      sacrifices.map(item => ({
        ...total,
        cents: total.cents - getMagnitude(item),
      })),
    ),
    ...figures.map(figure => ({
      cents: figure.cents,
      figures: [figure],
      isGuarantee: false,
    })),
  ];
}

// Employers differ in which earnings count towards super, so each usual base is tried.
function listExpectedAmounts({ gross, earnings }) {
  const hasCategory =
    (...categories) =>
    item =>
      categories.includes(categoriseEarning(item, earnings).category);
  const isOvertime = item =>
    /over ?time|\bo\/?t|half|double|dbl/i.test(item.label);
  const exclusions = [
    isOvertime,
    item => isOvertime(item) || hasCategory('allowance')(item),
    hasCategory('overtime'),
    hasCategory('overtime', 'allowance'),
    hasCategory('overtime', 'allowance', 'other', 'bonus', 'commission'),
  ];
  return [
    gross?.cents,
    ...exclusions.map(isExcluded =>
      sumEarnings(earnings.filter(item => !isExcluded(item))),
    ),
  ]
    .filter(cents => cents > 0)
    .flatMap(cents => CONTRIBUTION_RATES.map(rate => cents * rate));
}
