import { extractText } from '../../../support/extract-text.js';

const BUSINESS_ITEMS = `
  5 Business income and expenses
  Total business income                     $300,000
  Total interest expenses             I       $4,000
  Depreciation expenses               K      $16,000
  All other expenses                  N     $180,000
  Total expenses                      O     $200,000
  Net income or loss from business    S     $100,000
  11 Gross interest                   J       $1,000
  Total net income or loss                  $101,000`;

const NOTICE = `
  Australian Taxation Office

  MS THANDIWE OKAFOR                   Date of issue
  4 WATTLE STREET                      14 August 2026
  ORANGE NSW 2800

  Notice of assessment - year ended 30 June 2026

  Description                            Debits $    Credits $
  Your taxable income is $84,234
  Tax on your taxable or net income     16,058.20
  PAYG withholding (eg tax deducted by your employer)    19,000.00`;

test('reads a company loss', () => {
  const [document] = extractText(
    'taxReturn',
    `
  Company tax return 2026
  Name of company     Harbour Freight Pty Ltd
  ABN                 51 824 753 556
  Gross interest              F      $1,000
  Total income                S    $200,000
  Depreciation expenses       X     $30,000
  All other expenses          S    $190,000
  Total expenses              Q    $220,000
  Total profit or loss        T     $20,000 / L
  Taxable/net income or loss  T     $19,000 / L
  Total salary and wage expenses    $90,000

  Ridge Accountants ABN 53 004 085 616`,
  );

  expect(document.values).toEqual({
    taxpayerName: 'Harbour Freight Pty Ltd',
    financialYear: '2026',
    taxableIncome: '-19000.00',
    abn: '51824753556',
    businessIncome: '200000.00',
    businessNet: '-20000.00',
    depreciation: '30000.00',
  });
});

test('names the trust, not its trustee', () => {
  const [document] = extractText(
    'taxReturn',
    `
  Trust tax return 2026
  Name of trust       Okafor Family Trust
  ABN                 51 824 753 556
  Trustee details
  Name                Okafor Nominees Pty Ltd
  ABN                 53 004 085 616 ${BUSINESS_ITEMS}`,
  );

  expect(document).toMatchObject({
    subtype: 'trustReturn',
    uncertainNames: [],
    values: { taxpayerName: 'Okafor Family Trust', abn: '51824753556' },
  });
});

test("reads a partnership's whole result, not a partner's share", () => {
  const [document] = extractText(
    'taxReturn',
    `
  Partnership tax return 2026
  Name of partnership    T Okafor & B Nguyen ${BUSINESS_ITEMS}
  Statement of distribution
  Name                   Thandiwe Okafor
  Share of net income                        $50,500`,
  );

  expect(document).toMatchObject({
    subtype: 'partnershipReturn',
    values: {
      taxpayerName: 'T Okafor & B Nguyen',
      businessNet: '100000.00',
      interestExpense: '4000.00',
      taxableIncome: '101000.00',
    },
  });
});

test('reads a notice of assessment', () => {
  const [document] = extractText('taxReturn', NOTICE);

  expect(document).toMatchObject({
    subtype: 'noticeOfAssessment',
    uncertainNames: [],
    values: {
      taxpayerName: 'MS THANDIWE OKAFOR',
      financialYear: '2026',
      taxableIncome: '84234.00',
    },
  });
});

test('takes the amended taxable income of an amended notice', () => {
  const [document] = extractText(
    'taxReturn',
    `
  Notice of amended assessment - year ended 30 June 2026
  Your previous taxable income was $80,000
  Your amended taxable income is $84,234`,
  );

  expect(document.values.taxableIncome).toBe('84234.00');
});

test('marks a taxable income that is printed beside an amended one of 0', () => {
  const [document] = extractText(
    'taxReturn',
    `
  Individual tax return 2026
  Taxable income              $84,234
  Amended taxable income      $0`,
  );

  expect(document.values.taxableIncome).toBe('84234.00');
  expect(document.uncertainNames).toContain('taxableIncome');
});

test('keeps the spaces between the initials of two partners', () => {
  const [document] = extractText(
    'taxReturn',
    `
  Partnership tax return 2026
  Name of partnership      A B & C D Okafor`,
  );

  expect(document.values.taxpayerName).toBe('A B & C D Okafor');
});

test('separates a notice from the return before it', () => {
  const documents = extractText('taxReturn', ['Tax return 2025–26', NOTICE]);

  expect(documents.map(document => document.subtype)).toEqual([
    'individualReturn',
    'noticeOfAssessment',
  ]);
});
