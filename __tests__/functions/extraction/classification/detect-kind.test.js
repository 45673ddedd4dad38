import { extractText } from '../../../support/extract-text.js';

const TEXTS = {
  payslip: 'Pay advice\nPay period\nGross pay   3,000.00\nNet pay   2,400.00',
  bankStatement:
    'Statement period\nOpening balance\nNet pay\nNet pay\nNet pay\nClosing balance',
  taxReturn: 'Notice of assessment\nYour taxable income\nMedicare levy',
  other: 'To whom it may concern\nShe has been employed\nYours sincerely',
};

test.each([
  ['payslip', 'other'],
  ['bankStatement', 'payslip'],
  ['taxReturn', 'bankStatement'],
  ['other', 'taxReturn'],
])('detects a %s that was uploaded as %s', (actualKind, chosenKind) => {
  const [document] = extractText(chosenKind, TEXTS[actualKind]);

  expect(document.detectedKind).toBe(actualKind);
});

test('reports nothing when the chosen kind is right', () => {
  expect(extractText('taxReturn', TEXTS.taxReturn)[0].detectedKind).toBeNull();
});

test('reports nothing when the wording is mixed', () => {
  const text = `${TEXTS.payslip}\n${TEXTS.taxReturn}`;

  expect(extractText('other', text)[0].detectedKind).toBeNull();
});
