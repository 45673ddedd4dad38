import {
  changesSchema,
  lineFormSchema,
  transactionFormSchema,
} from '../../../../functions/domain/review/index.js';

const LINE_FORM = {
  id: 'line-1',
  type: 'earning',
  category: 'base',
  label: 'Ordinary hours',
  amountCents: '3,000',
  ytdCents: '',
  hours: '',
  rateCents: '',
};
const TRANSACTION_FORM = {
  id: 'transaction-1',
  direction: 'credit',
  date: '1/7/26',
  description: 'Salary',
  amountCents: '$2400.00',
  balanceCents: '',
};

describe('lineFormSchema', () => {
  test('converts typed amounts to cents and blanks to null', () => {
    expect(lineFormSchema.parse(LINE_FORM)).toMatchObject({
      amountCents: 300_000,
      ytdCents: null,
      hours: null,
    });
  });

  test('keeps all four decimals of an hourly rate', () => {
    expect(
      lineFormSchema.parse({ ...LINE_FORM, rateCents: '39.4737' }).rateCents,
    ).toBe(3947.37);
  });

  test('accepts a negative earnings adjustment', () => {
    expect(
      lineFormSchema.parse({ ...LINE_FORM, amountCents: '-120' }).amountCents,
    ).toBe(-12_000);
  });

  test('reports a missing category together with a missing amount', () => {
    const { error } = lineFormSchema.safeParse({
      ...LINE_FORM,
      category: null,
      amountCents: '',
    });

    expect(error.issues.map(issue => issue.message)).toEqual([
      'Enter an amount',
      'Choose a category',
    ]);
  });

  test.each([
    [{ category: 'rent' }, 'Choose a category'],
    [{ type: 'otherIncome', category: 'rent' }, 'Choose how often it is paid'],
    [
      { type: 'addBack', category: 'interest', amountCents: '-1' },
      'Enter this amount without a minus sign',
    ],
  ])('refuses %o', (values, expected) => {
    const { error } = lineFormSchema.safeParse({ ...LINE_FORM, ...values });

    expect(error.issues.map(issue => issue.message)).toEqual([expected]);
  });
});

describe('transactionFormSchema', () => {
  test('reads a typed date day first', () => {
    expect(transactionFormSchema.parse(TRANSACTION_FORM).date).toBe(
      '2026-07-01',
    );
  });

  test('stores a withdrawal as a negative amount', () => {
    expect(
      transactionFormSchema.parse({ ...TRANSACTION_FORM, direction: 'debit' })
        .amountCents,
    ).toBe(-240_000);
  });
});

test('refuses a row id with a slash', () => {
  const line = { id: 'a/b', type: 'payment', label: '', amountCents: 100 };

  expect(changesSchema.safeParse({ lines: [line] }).error.issues).toMatchObject(
    [{ path: ['lines', 0, 'id'] }],
  );
});
