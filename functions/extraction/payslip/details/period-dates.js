import { CONFIDENCE } from '../../layout/index.js';
import { findBest } from '../amounts.js';
import {
  listLabelledDates,
  listLabelledPeriods,
  listMonthPeriods,
  listOtherDates,
  listUnlabelledPeriods,
  rateDate,
} from './date-candidates.js';
import { inferFrequency, isNearPeriodEnd, isPayPeriod } from './period.js';

// With more dates than this, as on a timesheet, two of them span a week by chance.
const MAX_UNLABELLED_DATE_COUNT = 4;

/**
 * Finds the first and last day of the pay period. A length of exactly a week, a fortnight or a
 * month verifies both. `nearDate` supplies the year of a date that prints none.
 * @returns {{ start, end }} Each is `{ date, span, confidence }` or undefined.
 */
export function findPeriodDates(pages, pairs, nearDate) {
  const listDates = (...keys) =>
    keys.flatMap(key => listLabelledDates(pairs, key, nearDate));
  const starts = listDates('periodStart');
  const ends = listDates('periodEnd', 'period');
  const possibleEnds = [...ends, ...listDates('to')];
  const labelled = [
    ...listLabelledPeriods(pairs, nearDate),
    ...combineDates(starts, possibleEnds),
  ];
  if (labelled.length > 0) {
    const period = labelled.find(hasUsualLength) ?? labelled[0];
    return ratePeriod(
      period,
      hasUsualLength(period) &&
        isWidest(period, labelled.filter(hasUsualLength)),
    );
  }
  const agreesWithLabels = ({ start, end }) =>
    (starts[0] ?? start).date === start.date &&
    [start.date, end.date].includes((ends[0] ?? end).date);
  const unlabelledDates = listOtherDates(
    pages,
    listDates('payDate', 'possiblePayDate', 'otherDate', 'startDate'),
  );
  const unlabelled = [
    [
      ...combineDates(listDates('from'), possibleEnds),
      ...listUnlabelledPeriods(pages, nearDate),
    ],
    listMonthPeriods(pages),
    listDatePairPeriods(unlabelledDates),
  ]
    .map(periods =>
      periods.filter(
        period => hasUsualLength(period) && agreesWithLabels(period),
      ),
    )
    .find(periods => periods.length > 0);
  if (unlabelled) {
    const period =
      unlabelled.find(other => isWidest(other, unlabelled)) ?? unlabelled[0];
    return ratePeriod(period, isWidest(period, unlabelled));
  }
  if (starts.length + ends.length === 0) {
    const [payDate] = listDates('payDate', 'possiblePayDate');
    return payDate
      ? guessLoneDate(unlabelledDates, listDates('from'), payDate.date)
      : {};
  }
  return {
    start: rateDate(starts[0], ends.length === 0),
    end: chooseEnd(ends, nearDate),
  };
}

// Each week of a fortnight can have a "Week ending". A lone date after "Period" may be its first day.
function chooseEnd(ends, nearDate) {
  const nearEnds = ends.filter(
    ({ date }) => !nearDate || isNearPeriodEnd(nearDate, date),
  );
  const sameLabelEnds = nearEnds.filter(
    ({ label }) => label.text === ends[0].label.text,
  );
  const end =
    findBest(sameLabelEnds, ({ date }) => Date.parse(date)) ?? ends[0];
  const isPlausible =
    nearEnds.includes(end) &&
    ends.every(({ date }) => date <= ends[0].date) &&
    ends.some(({ label }) => !/period$/i.test(label.text));
  return rateDate(end, isPlausible);
}

// Taking one week of a fortnight for the period would double the income.
function isWidest(period, others) {
  return others.every(
    ({ start, end }) =>
      start.date >= period.start.date && end.date <= period.end.date,
  );
}

function listDatePairPeriods(dates) {
  return new Set(dates.map(({ date }) => date)).size <=
    MAX_UNLABELLED_DATE_COUNT
    ? combineDates(dates, dates)
    : [];
}

// The only date shortly before the pay date is the period's first day after "From", else its last.
function guessLoneDate(dates, fromDates, payDate) {
  const [value, ...others] = dates.filter(
    ({ date }) => date < payDate && isNearPeriodEnd(payDate, date),
  );
  if (!value || others.some(({ date }) => date !== value.date)) {
    return {};
  }
  const isStart = fromDates.some(({ date }) => date === value.date);
  return { [isStart ? 'start' : 'end']: rateDate(value, false) };
}

function combineDates(starts, ends) {
  return starts
    .flatMap(start => ends.map(end => ({ start, end })))
    .filter(
      period => period.start.date < period.end.date && isPayPeriod(period),
    );
}

function hasUsualLength({ start, end }) {
  return inferFrequency(start.date, end.date) !== null;
}

function ratePeriod({ start, end }, isVerified) {
  const confidence = isVerified ? CONFIDENCE.verified : CONFIDENCE.uncertain;
  return { start: { ...start, confidence }, end: { ...end, confidence } };
}
