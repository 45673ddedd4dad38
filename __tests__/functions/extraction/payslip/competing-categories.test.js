import { CONFIDENCE } from '../../../../functions/extraction/layout/index.js';
import { extractPayslip } from '../../../support/extract-payslip.js';

// Extracts the line `label` of a payslip that adds up and pays ordinary hours at $30.00.
function extractEarning(label, quantity, rate) {
  const formatAmount = dollars => `$${dollars.toFixed(2)}`.padStart(10);
  const amount = quantity * rate;
  const { lines } = extractPayslip(`
    Earnings                        Units      Rate    Amount
    Ordinary hours                  60.00    $30.00  $1800.00
    ${label.padEnd(30)}${quantity.toFixed(2).padStart(7)}${formatAmount(rate)}${formatAmount(amount)}
    Gross pay                                      ${formatAmount(1800 + amount)}
    Tax                                               $300.00
    Net pay                                        ${formatAmount(1500 + amount)}`);
  return lines[1];
}

test.each([
  ['Ordinary - Dbl Trailer Trip', 4, 25],
  ['Normal Time Remote Depot', 10, 32],
  ['Wages - Comms Room', 10, 31],
  ['Casual - Site Office', 10, 33],
])(
  'prefers base pay to the weak word in %j, marked',
  (label, quantity, rate) => {
    expect(extractEarning(label, quantity, rate)).toMatchObject({
      category: 'base',
      confidence: CONFIDENCE.uncertain,
    });
  },
);

test('prefers overtime to a suggested allowance at a penalty rate, marked', () => {
  expect(extractEarning('Overtime as Leading Hand', 3, 48)).toMatchObject({
    category: 'overtime',
    confidence: CONFIDENCE.uncertain,
  });
});

test.each(['Bonus for Overtime', 'Salary and Commission'])(
  'marks %j, which names two categories',
  label => {
    expect(extractEarning(label, 10, 20).confidence).toBe(CONFIDENCE.uncertain);
  },
);

test.each([
  'Ordinary - Retro Diner',
  'Normal Hours - Arrears Team',
  'Wages - Cable Termination',
])('marks the other pay %j, whose word can name a workplace', label => {
  expect(extractEarning(label, 10, 30)).toMatchObject({
    category: 'other',
    confidence: CONFIDENCE.uncertain,
  });
});

test.each(['Retro Pay', 'Salary Arrears', 'Back Pay Ordinary'])(
  'takes %j for other pay, unmarked',
  label => {
    expect(extractEarning(label, 10, 30)).toMatchObject({
      category: 'other',
      confidence: CONFIDENCE.verified,
    });
  },
);

test('marks an allowance that is paid at the ordinary rate', () => {
  expect(extractEarning('First Aid Course', 4, 30).confidence).toBe(
    CONFIDENCE.uncertain,
  );
});

test('takes ordinary hours at a penalty rate for overtime, unmarked', () => {
  expect(extractEarning('Ordinary Sunday', 6, 45)).toMatchObject({
    category: 'overtime',
    confidence: CONFIDENCE.verified,
  });
});

test.each([
  ['Used Car Comm', 'commission'],
  ['Part Time Evening', 'overtime'],
  ['Casual Late Evening', 'overtime'],
])('finds no competing category in %j', (label, category) => {
  expect(extractEarning(label, 10, 5)).toMatchObject({
    category,
    confidence: CONFIDENCE.verified,
  });
});

test('takes an overtime meal allowance for an allowance, unmarked', () => {
  expect(extractEarning('Overtime Meal Allowance', 2, 17)).toMatchObject({
    category: 'allowance',
    confidence: CONFIDENCE.verified,
  });
});

test.each([
  'Ordinary - Help Line',
  'Ordinary - Retirement Home',
  'Normal - Packaging Shed',
])('keeps the hours of %j among the earnings', label => {
  expect(extractEarning(label, 10, 30)).toMatchObject({
    type: 'earning',
    category: 'base',
    amountCents: 30_000,
  });
});

test('marks the category of penalties that are paid on leave', () => {
  const { lines } = extractPayslip(`
    Ordinary hours            3,000.00
    Penalty Rates on Leave      200.00
    Gross pay                 3,200.00
    Tax                         700.00
    Net pay                   2,500.00`);
  expect(lines[1]).toMatchObject({
    category: 'overtime',
    confidence: CONFIDENCE.uncertain,
  });
});
