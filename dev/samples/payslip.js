import { differenceInCalendarDays, parseISO } from 'date-fns';
import {
  LEFT_EDGE,
  RIGHT_EDGE,
  createPdfWriter,
  formatPrintedAmount,
  formatPrintedDate,
} from './pdf-writer.js';
import { getDateDaysAgo, getFinancialYear, shiftDate } from './sample-dates.js';

const FORTNIGHT_DAYS = 14;
const PAY_DELAY_DAYS = 3;
const TAX_RATE = 0.2;
const SUPER_RATE = 0.12;
const EARNINGS_COLUMNS = [
  { left: LEFT_EDGE },
  { right: 340 },
  { right: 430 },
  { right: RIGHT_EDGE },
];

export const ORDINARY_EARNINGS = {
  label: 'Ordinary hours',
  hours: 75,
  amountCents: 300_000,
};

function calculateTaxCents(grossCents) {
  return Math.round((grossCents * TAX_RATE) / 100) * 100;
}

function countEarlierPays(payDate) {
  const yearStart = parseISO(`${getFinancialYear(payDate) - 1}-07-01`);
  return Math.floor(
    differenceInCalendarDays(parseISO(payDate), yearStart) / FORTNIGHT_DAYS,
  );
}

/**
 * Computes consecutive fortnightly pays, one for each list of earnings lines in
 * `earningsByPeriod`, oldest first. The default is one pay of $3,000 gross and $2,400 net.
 */
export function buildPays({
  earningsByPeriod = [[ORDINARY_EARNINGS]],
  lastPayDate = getDateDaysAgo(5),
  employeeName = 'Priya Raman',
  employerName = 'Wattlebrook Health Pty Ltd',
  employerAbn = '12 900 417 263',
} = {}) {
  let ytdCents = 0;
  return earningsByPeriod.map((earnings, index) => {
    const payDate = shiftDate(
      lastPayDate,
      (index + 1 - earningsByPeriod.length) * FORTNIGHT_DAYS,
    );
    const periodEnd = shiftDate(payDate, -PAY_DELAY_DAYS);
    const grossCents = earnings.reduce(
      (sum, line) => sum + line.amountCents,
      0,
    );
    const taxCents = calculateTaxCents(grossCents);
    const earlierPayCount = countEarlierPays(payDate);
    if (index === 0 || earlierPayCount === 0) {
      ytdCents = earlierPayCount * grossCents;
    }
    ytdCents += grossCents;
    return {
      employeeName,
      employerName,
      employerAbn,
      earnings,
      payDate,
      periodEnd,
      periodStart: shiftDate(periodEnd, 1 - FORTNIGHT_DAYS),
      grossCents,
      taxCents,
      ytdCents,
      netCents: grossCents - taxCents,
      superCents: Math.round(earnings[0].amountCents * SUPER_RATE),
    };
  });
}

function formatEarningsLine({ label, hours, amountCents }) {
  const hoursAndRate = hours
    ? [hours.toFixed(2), formatPrintedAmount(amountCents / hours)]
    : ['', ''];
  return [label, ...hoursAndRate, formatPrintedAmount(amountCents)];
}

/** Renders one pay from `buildPays` as a file to upload. */
export async function renderPayslip(pay) {
  const writer = await createPdfWriter();
  writer.writePair([pay.employerName, 'PAY ADVICE'], {
    isBold: true,
    size: 15,
  });
  writer.writeLine(`ABN ${pay.employerAbn}`);
  writer.writeLine('');
  writer.writePair([
    `Employee: ${pay.employeeName}`,
    `Pay period: ${formatPrintedDate(pay.periodStart)} to ${formatPrintedDate(pay.periodEnd)}`,
  ]);
  writer.writePair([
    'Employment basis: Full-time',
    `Payment date: ${formatPrintedDate(pay.payDate)}`,
  ]);
  writer.writePair(['', 'Pay frequency: Fortnightly']);
  writer.writeHeader(EARNINGS_COLUMNS, ['Earnings', 'Hours', 'Rate', 'Amount']);
  pay.earnings.forEach(line =>
    writer.writeRow(EARNINGS_COLUMNS, formatEarningsLine(line)),
  );
  writer.writeHeader(EARNINGS_COLUMNS, ['Summary', '', '', 'Amount']);
  writer.writePair(['Gross pay', formatPrintedAmount(pay.grossCents)], {
    isBold: true,
  });
  writer.writePair(['PAYG withholding', formatPrintedAmount(pay.taxCents)]);
  writer.writePair(['Net pay', formatPrintedAmount(pay.netCents)], {
    isBold: true,
  });
  writer.writePair([
    'Superannuation guarantee',
    formatPrintedAmount(pay.superCents),
  ]);
  writer.writePair(['Year-to-date gross', formatPrintedAmount(pay.ytdCents)]);
  writer.writePair([
    'Year-to-date tax',
    formatPrintedAmount(calculateTaxCents(pay.ytdCents)),
  ]);
  return {
    kind: 'payslip',
    fileName: `Payslip ${pay.payDate}.pdf`,
    bytes: await writer.saveBytes(),
  };
}
