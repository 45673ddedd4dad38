import {
  applyChanges,
  changesSchema,
  confirmValues,
  listConfirmBlockers,
} from '../../../../functions/domain/review/index.js';
import {
  buildBankStatement,
  buildDocument,
  buildLine,
  buildPayslip,
  buildTaxReturn,
} from '../../../support/builders.js';

function listBlockedFields(storedDocument, changes = {}) {
  const { document } = applyChanges(
    storedDocument,
    changesSchema.parse(changes),
  );
  return listConfirmBlockers(document).map(
    ({ code, fieldName }) => `${code}:${fieldName}`,
  );
}

describe('listConfirmBlockers', () => {
  test.each([
    ['a complete payslip', buildPayslip()],
    [
      'a payslip whose printed gross and lines disagree',
      buildPayslip({ fields: { grossPay: 400_000 } }),
    ],
    ['other evidence with no figures', buildDocument()],
  ])('allows %s', (_, document) => {
    expect(listBlockedFields(document)).toEqual([]);
  });

  test.each([
    [
      'an unknown pay frequency',
      buildPayslip({ payFrequency: null }),
      'valueMissing:payFrequency',
    ],
    [
      'a company return with no share',
      buildTaxReturn({ subtype: 'companyReturn', businessNetCents: 100 }),
      'ownershipMissing:ownershipPct',
    ],
    [
      'a payslip with no gross and no earnings',
      buildPayslip({ baseCents: 0, fields: { grossPay: null } }),
      'valueMissing:grossPay',
    ],
    [
      'a payslip with no dates',
      buildPayslip({ fields: { periodEnd: null, payDate: null } }),
      'valueMissing:periodEnd',
    ],
    [
      'business income with no net',
      buildTaxReturn({ fields: { taxableIncome: 100, businessIncome: 200 } }),
      'valueMissing:businessNet',
    ],
    [
      'a period that ends before it starts',
      buildBankStatement({ periodEnd: '2026-09-30' }),
      'periodReversed:periodEnd',
    ],
  ])('blocks %s', (_, document, expected) => {
    expect(listBlockedFields(document)).toEqual([expected]);
  });

  test('blocks a corrected gross more than $1 from the earnings lines', () => {
    expect(
      listBlockedFields(buildPayslip(), { fields: { grossPay: '3001.01' } }),
    ).toEqual(['earningsMismatch:grossPay']);
  });

  test('allows a corrected gross exactly $1 from the earnings lines', () => {
    expect(
      listBlockedFields(buildPayslip(), { fields: { grossPay: '3001' } }),
    ).toEqual([]);
  });

  test.each([
    [
      'after salary sacrifice',
      { type: 'deduction', category: 'salarySacrifice' },
      '2800',
    ],
    ['with a reimbursement', { type: 'reimbursement' }, '3200'],
  ])('allows a corrected gross that is printed %s', (_, line, grossPay) => {
    const payslip = buildPayslip({
      lines: [buildLine({ ...line, amountCents: 20_000 })],
    });

    expect(listBlockedFields(payslip, { fields: { grossPay } })).toEqual([]);
  });

  test('allows a corrected gross once its line is corrected too', () => {
    const payslip = buildPayslip();
    const changes = {
      fields: { grossPay: '3100' },
      lines: [{ ...payslip.lines[0], amountCents: 310_000 }],
    };

    expect(listBlockedFields(payslip, changes)).toEqual([]);
  });
});

describe('confirmValues', () => {
  test('gives an uncertain field full confidence without marking it corrected', () => {
    const document = confirmValues(
      buildPayslip({ confidences: { netPay: 0.62 } }),
    );

    expect(document.fields.netPay).toMatchObject({
      confidence: 1,
      originalConfidence: 0.62,
      corrected: false,
    });
  });

  test('gives an uncertain transaction full confidence', () => {
    const document = confirmValues(
      buildBankStatement({ transactions: [{ confidence: 0.5 }] }),
    );

    expect(document.transactions[0].confidence).toBe(1);
  });
});
