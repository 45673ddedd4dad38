import {
  getLines,
  getTransactions,
} from '../../../../functions/domain/documents/index.js';
import {
  InvalidChangeError,
  applyChanges,
  changesSchema,
} from '../../../../functions/domain/review/index.js';
import {
  buildBankStatement,
  buildLine,
  buildPayslip,
  buildTaxReturn,
} from '../../../support/builders.js';

function applyEdits(document, changes) {
  return applyChanges(document, changesSchema.parse(changes));
}

function applyEditSequence(document, ...saves) {
  return saves.reduce(
    (current, changes) => applyEdits(current, changes).document,
    document,
  );
}

describe('fields', () => {
  test('marks an edited field corrected and keeps the original', () => {
    const { document } = applyEdits(buildPayslip(), {
      fields: { grossPay: '$3,100' },
    });

    expect(document.fields.grossPay).toMatchObject({
      valueText: '3100.00',
      valueCents: 310_000,
      corrected: true,
      originalValue: '3000.00',
      confidence: 1,
      originalConfidence: 0.99,
    });
  });

  test('describes a correction for the audit trail', () => {
    const { corrections } = applyEdits(buildPayslip(), {
      fields: { payDate: '3/12/26' },
    });

    expect(corrections).toEqual([
      {
        target: 'field',
        name: 'payDate',
        label: 'Pay date',
        from: '2 Dec 2026',
        to: '3 Dec 2026',
      },
    ]);
  });

  test('keeps the engine’s value as the original after a second correction', () => {
    const document = applyEditSequence(
      buildPayslip(),
      { fields: { grossPay: '3100' } },
      { fields: { grossPay: '3200' } },
    );

    expect(document.fields.grossPay.originalValue).toBe('3000.00');
  });

  test('clears the corrected mark when the original is typed again', () => {
    const document = applyEditSequence(
      buildPayslip(),
      { fields: { grossPay: '3100' } },
      { fields: { grossPay: '3000' } },
    );

    expect(document.fields.grossPay).toMatchObject({
      corrected: false,
      originalValue: null,
    });
  });

  test('records no correction for the same amount in another format', () => {
    const { corrections } = applyEdits(buildPayslip(), {
      fields: { grossPay: '3,000' },
    });

    expect(corrections).toEqual([]);
  });

  test('adds a field that the engine did not find', () => {
    const { document } = applyEdits(buildPayslip(), {
      fields: { ytdGross: '33000' },
    });

    expect(document.fields.ytdGross).toMatchObject({
      valueCents: 3_300_000,
      corrected: true,
      originalValue: null,
      boundingBox: null,
    });
  });

  test('clears a field and keeps its original', () => {
    const { document } = applyEdits(buildPayslip(), { fields: { netPay: '' } });

    expect(document.fields.netPay).toMatchObject({
      valueText: '',
      valueCents: null,
      originalValue: '2100.00',
    });
  });

  test('moves the document’s period with its period fields', () => {
    const { document } = applyEdits(buildPayslip(), {
      fields: { periodEnd: '30/11/26' },
    });

    expect(document.periodEnd).toBe('2026-11-30');
  });

  test.each([
    ['a field of another kind', { businessNet: '1' }],
    ['text that is not an amount', { grossPay: 'lots' }],
    ['an unknown frequency', { payFrequency: 'daily' }],
  ])('refuses %s', (_, fields) => {
    expect(() => applyEdits(buildPayslip(), { fields })).toThrow(
      InvalidChangeError,
    );
  });
});

describe('subtype', () => {
  test('accepts a field that only the new subtype has', () => {
    const { document } = applyEdits(buildTaxReturn(), {
      subtype: 'companyReturn',
      fields: { ownershipPct: '50%' },
    });

    expect(document.fields.ownershipPct.valueText).toBe('50');
  });

  test('drops the values that the new subtype does not show', () => {
    const taxReturn = buildTaxReturn({
      businessNetCents: 9_000_000,
      lines: [
        buildLine({ type: 'addBack', category: 'other', amountCents: 100 }),
      ],
    });

    const { document } = applyEdits(taxReturn, {
      subtype: 'noticeOfAssessment',
    });

    expect(Object.keys(document.fields)).toEqual([
      'taxpayerName',
      'financialYear',
      'taxableIncome',
    ]);
    expect(document.lines).toEqual([]);
  });

  test('refuses a subtype of another kind', () => {
    expect(() =>
      applyEdits(buildTaxReturn(), { subtype: 'employmentLetter' }),
    ).toThrow(InvalidChangeError);
  });
});

describe('lines', () => {
  const rent = {
    id: 'new-line',
    type: 'otherIncome',
    category: 'rent',
    label: '12 Acacia St',
    amountCents: 55_000,
    frequency: 'weekly',
  };

  test('keeps the original category of a recategorised line', () => {
    const payslip = buildPayslip();

    const { document, corrections } = applyEdits(payslip, {
      lines: [{ ...payslip.lines[0], category: 'overtime' }],
    });

    expect(document.lines[0]).toMatchObject({
      category: 'overtime',
      corrected: true,
      original: { category: 'base' },
    });
    expect(corrections).toMatchObject([{ from: 'Base', to: 'Overtime' }]);
  });

  test('keeps a removed line out of the counted lines', () => {
    const payslip = buildPayslip({ bonusCents: 50_000 });

    const { document } = applyEdits(payslip, {
      lines: [{ ...payslip.lines[1], removed: true }],
    });

    expect(getLines(document).map(line => line.category)).toEqual(['base']);
  });

  test('restores a removed line as uncorrected', () => {
    const payslip = buildPayslip();
    const [line] = payslip.lines;

    const document = applyEditSequence(
      payslip,
      { lines: [{ ...line, removed: true }] },
      { lines: [line] },
    );

    expect(document.lines[0]).toMatchObject({
      removed: false,
      corrected: false,
      original: null,
    });
  });

  test('adds other income with its frequency', () => {
    const { corrections } = applyEdits(buildTaxReturn(), { lines: [rent] });

    expect(corrections).toMatchObject([
      { label: '12 Acacia St', from: null, to: '$550.00, Rent, Weekly' },
    ]);
  });

  test('refuses a line type that the kind does not have', () => {
    expect(() => applyEdits(buildPayslip(), { lines: [rent] })).toThrow(
      InvalidChangeError,
    );
  });
});

describe('transactions', () => {
  const deposit = {
    id: 'new-transaction',
    date: '2026-11-18',
    description: 'Salary',
    amountCents: 210_000,
  };

  test.each([
    ['oldest first', ['2026-11-04', '2026-11-18', '2026-12-02']],
    ['newest first', ['2026-12-02', '2026-11-18', '2026-11-04']],
  ])(
    'inserts an added deposit by date in a statement printed %s',
    (_, expected) => {
      const statement = buildBankStatement({
        transactions: [{ date: expected[0] }, { date: expected[2] }],
      });

      const { document } = applyEdits(statement, { transactions: [deposit] });

      expect(getTransactions(document).map(row => row.date)).toEqual(expected);
    },
  );

  test('puts an added deposit on the page of the row before it', () => {
    const statement = buildBankStatement({
      transactions: [{ date: '2026-11-04', pageNumber: 3 }],
    });

    const { document } = applyEdits(statement, { transactions: [deposit] });

    expect(document.transactions[1].pageNumber).toBe(3);
  });

  test('keeps the identity of unchanged rows', () => {
    const statement = buildBankStatement({ transactions: [{}, {}] });

    const { document } = applyEdits(statement, {
      transactions: [{ ...statement.transactions[0], amountCents: 1 }],
    });

    expect(document.transactions[1]).toBe(statement.transactions[1]);
  });
});
