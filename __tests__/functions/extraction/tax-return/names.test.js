import { extractReturn, extractText } from '../../../support/extract-text.js';

test.each([
  [
    'Client: The Trustee for Hart Family Trust',
    'The Trustee for Hart Family Trust',
  ],
  [
    'Trustee    Hart Holdings Pty Ltd\nTrust      Hart Family Trust',
    'Hart Family Trust',
  ],
  [
    'The Trustees\nHart Family Trust\n4 King Street\nPerth WA 6000',
    'Hart Family Trust',
  ],
  ['Hart Family Trust\n\nTrading result', 'Hart Family Trust'],
])('reads a trust from %j', (text, taxpayerName) => {
  const [document] = extractText(
    'taxReturn',
    `Trust tax return 2026\n\n${text}`,
  );
  expect(document).toMatchObject({
    values: { taxpayerName },
    uncertainNames: [],
  });
});

test.each([
  ['Hart Family Trust', 'trustReturn'],
  ['Hart & Lee Partnership', 'partnershipReturn'],
  ['Hart Plumbing Pty Ltd', 'companyReturn'],
])('takes an untitled return of %s for a %s', (name, expected) => {
  const [{ subtype }] = extractText(
    'taxReturn',
    `Income tax return 2026\nEntity: ${name}`,
  );
  expect(subtype).toBe(expected);
});

test('reads the company on a notice of assessment', () => {
  const [{ values }] = extractText(
    'taxReturn',
    `
    WATTLE FREIGHT PTY LTD
    PO BOX 12

    Notice of assessment 2026`,
  );
  expect(values.taxpayerName).toBe('WATTLE FREIGHT PTY LTD');
});

test('reads the name in a declaration', () => {
  const { values } = extractReturn(
    'I, Ana Silva, authorise my agent to lodge this return.',
  );
  expect(values.taxpayerName).toBe('Ana Silva');
});

test("skips the name under a long heading of the spouse's details", () => {
  const { values } = extractReturn(`
    Spouse details - married or de facto
    Name      Emma Fraser

    Taxpayer details
    Name      Noah Fraser`);
  expect(values.taxpayerName).toBe('Noah Fraser');
});

test("marks the ABN when two could be the entity's", () => {
  const [{ uncertainNames }] = extractText(
    'taxReturn',
    'Company tax return 2026\nABN 51 824 753 556\nABN 33 107 455 188',
  );
  expect(uncertainNames).toEqual(['abn']);
});

test.each([
  'Reid Partners\nRe: Ana Silva - tax return\nSigned Jane Reid',
  'Ana Silva\nRe: Home Loan Application',
])('takes a subject line for the name only when it is one, in %j', text => {
  expect(extractReturn(text).values.taxpayerName).toBe('Ana Silva');
});

test("reads the ABN under a trust's own name that begins with its trustee", () => {
  const [{ values }] = extractText(
    'taxReturn',
    `
    Trust tax return 2026
    Name of trust: The Trustee for Hart Family Trust
    ABN: 51 824 753 556`,
  );
  expect(values.abn).toBe('51824753556');
});

test("reads the ABN under a trust's own name after the trustee's declaration", () => {
  const [{ values }] = extractText(
    'taxReturn',
    `
    Trust tax return 2026
    Trustee declaration

    Name of trust      Hart Family Trust
    ABN                51 824 753 556`,
  );
  expect(values.abn).toBe('51824753556');
});

test("does not give an individual the ABN of a paying trust that has the individual's name", () => {
  const { values } = extractReturn(`
    Name: Ana Silva

    The Trustee for Ana Silva Family Trust
    ABN 51 824 753 556

    Net business income      $40,000`);
  expect(values).toMatchObject({
    taxpayerName: 'Ana Silva',
    businessNet: '40000.00',
  });
  expect(values.abn).toBeUndefined();
});

test('skips the postal barcode over the addressee', () => {
  const { values } = extractReturn(`
    II Il III
    MS ANA SILVA
    4 KING STREET
    PERTH WA 6000`);
  expect(values.taxpayerName).toBe('MS ANA SILVA');
});
