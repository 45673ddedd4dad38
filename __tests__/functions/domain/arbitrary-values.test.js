// The server reassesses on every save, so one exception would block all edits of an applicant.
import {
  array,
  assert,
  constant,
  constantFrom,
  oneof,
  property,
  record,
  tuple,
} from 'fast-check';
import {
  LINE_CATEGORY_LABELS,
  SUBTYPE_LABELS,
  listFieldDefinitions,
} from '../../../functions/domain/documents/index.js';
import {
  buildEvidenceChecklist,
  compareSources,
} from '../../../functions/domain/evidence/index.js';
import { CONSERVATIVE_POLICY } from '../../../functions/domain/policies/index.js';
import { buildReportModel } from '../../../functions/domain/reports/index.js';
import { assessFile } from '../../support/assessment.js';
import {
  ASSESSED_ON,
  buildApplicant,
  buildDocument,
  buildField,
  buildLine,
  buildTransaction,
} from '../../support/builders.js';

const RUN_OPTIONS = { seed: 20261210, numRuns: 100 };
const POLICY = { ...CONSERVATIVE_POLICY, variablePayMethod: 'ytd' };
const CLEARED = { valueText: '', valueCents: null, corrected: true };
const VALUES_BY_TYPE = {
  money: [0, -50_000, 210_000, 300_000, 99_999_999_999],
  date: ['1950-01-01', '2025-07-01', '2026-06-30', '2026-11-29', '2099-12-31'],
  year: [1950, 2025, 2026, 2099],
  abn: ['51824753556', '83914571673', '11111111111'],
  percent: [0, 33.33, 100],
  text: ['Wattlebrook Health', 'Priya Raman', 'Pty Ltd', '/', '王'],
};

const cents = constantFrom(...VALUES_BY_TYPE.money);
const optionalCents = constantFrom(null, ...VALUES_BY_TYPE.money);
const earningLine = record({
  category: constantFrom(...Object.keys(LINE_CATEGORY_LABELS.earning)),
  amountCents: cents,
  ytdCents: optionalCents,
}).map(buildLine);
const transaction = record({
  date: constantFrom(...VALUES_BY_TYPE.date),
  amountCents: cents,
  balanceCents: optionalCents,
}).map(buildTransaction);

/** A field that was read, cleared by the user, or not found (null). */
function createFieldArbitrary({ name, valueType, options }) {
  const values = options ? Object.keys(options) : VALUES_BY_TYPE[valueType];
  const fields = values.map(value => buildField(name, value));
  return constantFrom(...fields, { ...fields[0], ...CLEARED }, null);
}

function createDocumentArbitrary(type) {
  const { kind } = type;
  return record({
    fields: tuple(...listFieldDefinitions(type).map(createFieldArbitrary)),
    lines:
      kind === 'payslip' ? array(earningLine, { maxLength: 3 }) : constant([]),
    transactions: kind === 'bankStatement' ? array(transaction) : constant([]),
  }).map(({ fields, ...rows }) => ({
    ...buildDocument({ ...type, ...rows }),
    fields: Object.fromEntries(
      fields.filter(Boolean).map(field => [field.name, field]),
    ),
  }));
}

const documentList = array(
  oneof(
    { arbitrary: createDocumentArbitrary({ kind: 'payslip' }), weight: 8 },
    createDocumentArbitrary({ kind: 'bankStatement' }),
    ...Object.entries(SUBTYPE_LABELS).flatMap(([kind, labels]) =>
      Object.keys(labels).map(subtype =>
        createDocumentArbitrary({ kind, subtype }),
      ),
    ),
  ),
);

test('gives plain JSON for missing, cleared, zero, negative and extreme values', () => {
  assert(
    property(documentList, documents => {
      const input = {
        applicant: buildApplicant(),
        documents,
        policy: POLICY,
        assessedOn: ASSESSED_ON,
      };
      const { depositMatches } = assessFile(documents);

      const results = [
        buildReportModel(input),
        buildEvidenceChecklist(input),
        compareSources({ ...input, depositMatches }),
      ];

      expect(JSON.parse(JSON.stringify(results))).toStrictEqual(results);
    }),
    RUN_OPTIONS,
  );
});

test('gives every component and finding its own id', () => {
  assert(
    property(documentList, documents => {
      const { components, findings } = assessFile(documents);
      const ids = [...components, ...findings].map(({ id }) => id);

      expect(new Set(ids).size).toBe(ids.length);
    }),
    RUN_OPTIONS,
  );
});
