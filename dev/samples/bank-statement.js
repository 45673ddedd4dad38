import {
  LEFT_EDGE,
  RIGHT_EDGE,
  createPdfWriter,
  formatPrintedAmount,
  formatPrintedDate,
} from './pdf-writer.js';
import { shiftDate } from './sample-dates.js';

const OPENING_BALANCE_CENTS = 842_015;
const COLUMNS = [
  { left: LEFT_EDGE },
  { left: 120 },
  { right: 405 },
  { right: 475 },
  { right: RIGHT_EDGE },
];
const HEADINGS = ['Date', 'Description', 'Debit', 'Credit', 'Balance'];

const FORTNIGHTLY_EXPENSES = [
  { dayOffset: -6, description: 'Greenfield Grocer', amountCents: -18_640 },
  { dayOffset: -4, description: 'Southern Energy', amountCents: -9_215 },
  {
    dayOffset: 1,
    description: 'Rent Harbourside Realty',
    amountCents: -116_000,
  },
  { dayOffset: 2, description: 'Corner Fuel', amountCents: -7_480 },
];

/** Describes a statement that covers `pays` and credits the net pay of each of `depositedPays`. */
export function buildStatement(pays, depositedPays = pays) {
  const deposits = depositedPays.map(pay => ({
    date: pay.payDate,
    description: `Salary ${pay.employerName}`,
    amountCents: pay.netCents,
  }));
  const expenses = pays.flatMap(pay =>
    FORTNIGHTLY_EXPENSES.map(({ dayOffset, ...expense }) => ({
      ...expense,
      date: shiftDate(pay.payDate, dayOffset),
    })),
  );
  return {
    accountName: pays[0].employeeName,
    periodStart: shiftDate(pays[0].payDate, -10),
    periodEnd: shiftDate(pays.at(-1).payDate, 4),
    transactions: [...deposits, ...expenses].sort((first, second) =>
      first.date.localeCompare(second.date),
    ),
  };
}

/** Renders a statement as a file to upload, on as many pages as its transactions need. */
export async function renderBankStatement({
  accountName,
  periodStart,
  periodEnd,
  transactions,
}) {
  const closingCents = transactions.reduce(
    (sum, { amountCents }) => sum + amountCents,
    OPENING_BALANCE_CENTS,
  );
  const writer = await createPdfWriter();
  writer.writePair(['Banksia Mutual Bank', 'Account statement'], {
    isBold: true,
    size: 15,
  });
  writer.writeLine('');
  writer.writePair([
    `Account name: ${accountName}`,
    `Opening balance: $${formatPrintedAmount(OPENING_BALANCE_CENTS)}`,
  ]);
  writer.writePair([
    `Statement period: ${formatPrintedDate(periodStart, 'd MMM yyyy')} to ${formatPrintedDate(periodEnd, 'd MMM yyyy')}`,
    `Closing balance: $${formatPrintedAmount(closingCents)}`,
  ]);
  writer.writeHeader(COLUMNS, HEADINGS);
  let balanceCents = OPENING_BALANCE_CENTS;
  for (const { date, description, amountCents } of transactions) {
    if (writer.isPageFull()) {
      writer.addPage();
      writer.writeHeader(COLUMNS, HEADINGS);
    }
    balanceCents += amountCents;
    const amountText = formatPrintedAmount(Math.abs(amountCents));
    const debitAndCredit =
      amountCents < 0 ? [amountText, ''] : ['', amountText];
    writer.writeRow(COLUMNS, [
      formatPrintedDate(date),
      description,
      ...debitAndCredit,
      formatPrintedAmount(balanceCents),
    ]);
  }
  return {
    kind: 'bankStatement',
    fileName: `Bank statement ${periodEnd}.pdf`,
    bytes: await writer.saveBytes(),
  };
}
