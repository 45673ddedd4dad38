import {
  array,
  assert,
  constant,
  constantFrom,
  integer,
  nat,
  oneof,
  property,
  record,
  shuffledSubarray,
  tuple,
} from 'fast-check';
import { addCalendarDays } from '../../../../functions/domain/dates.js';
import { assessFile } from '../../../support/assessment.js';
import {
  OTHER_EMPLOYER,
  buildBankStatement,
  buildCompanyReturn,
  buildEmploymentLetter,
  buildIncomeStatement,
  buildPayslip,
  buildProfitAndLoss,
  buildTaxReturn,
} from '../../../support/builders.js';

const RUN_OPTIONS = { seed: 20261210, numRuns: 150 };

// Few distinct values make ties and repeated periods common.
const variableCents = constantFrom(0, 0, 20_000, 40_000);
const yearlyCents = constantFrom(-1_000_000, 7_000_000, 9_000_000);
const salaryCents = constantFrom(7_000_000, 9_000_000);
const financialYear = integer({ min: 2024, max: 2026 });
const date = nat(5).map(weekCount =>
  addCalendarDays('2026-10-18', -7 * weekCount),
);
const employerFields = constantFrom(
  {},
  { employerAbn: null },
  { employerName: null, employerAbn: null },
  OTHER_EMPLOYER,
);
const returnOptions = record({
  financialYear,
  businessNetCents: yearlyCents,
  depreciationCents: variableCents,
});

const payslip = record({
  periodEnd: date,
  payFrequency: constantFrom('weekly', 'fortnightly', 'fortnightly', null),
  baseCents: constantFrom(0, 300_000, 340_000),
  overtimeCents: variableCents,
  commissionCents: variableCents,
  bonusCents: variableCents,
  fields: employerFields,
}).map(buildPayslip);

const documentList = array(
  oneof(
    { arbitrary: payslip, weight: 5 },
    returnOptions.map(buildTaxReturn),
    returnOptions.map(buildCompanyReturn),
    record({ financialYear, businessNet: yearlyCents }).map(buildProfitAndLoss),
    tuple(employerFields, salaryCents).map(([fields, annualSalary]) =>
      buildEmploymentLetter({ fields: { ...fields, annualSalary } }),
    ),
    tuple(employerFields, salaryCents).map(([fields, grossPay]) =>
      buildIncomeStatement({ fields: { ...fields, grossPay } }),
    ),
    array(record({ date }), { maxLength: 3 }).map(transactions =>
      buildBankStatement({ transactions }),
    ),
  ),
  { minLength: 1, maxLength: 10 },
);

function summariseResult(documents) {
  const { annualIncomeCents, components, codes } = assessFile(documents);
  return {
    annualIncomeCents,
    codes,
    componentIds: components.map(component => component.id),
  };
}

afterEach(() => {
  vi.unstubAllEnvs();
});

test('gives the same total, flags and component ids in any upload order', () => {
  const orderings = documentList.chain(documents =>
    tuple(
      constant(documents),
      shuffledSubarray(documents, { minLength: documents.length }),
    ),
  );

  assert(
    property(orderings, ([documents, shuffled]) => {
      const reuploaded = shuffled.map((document, index) => ({
        ...document,
        uploadedAt: `2026-12-08T00:00:0${index}.000Z`,
      }));

      expect(summariseResult(reuploaded)).toEqual(summariseResult(documents));
    }),
    RUN_OPTIONS,
  );
});

test.each([
  ['the same file', {}],
  ['another scan of it', { sha256: 'b' }],
])(
  'gives the same total when a document is uploaded again as %s',
  (description, overrides) => {
    assert(
      property(documentList, nat(), (documents, index) => {
        const copy = {
          ...documents[index % documents.length],
          id: 'copy',
          fileKey: 'copy',
          ...overrides,
        };

        expect(assessFile([...documents, copy]).annualIncomeCents).toBe(
          assessFile(documents).annualIncomeCents,
        );
      }),
      RUN_OPTIONS,
    );
  },
);

test('gives the same result in any time zone, across a daylight saving change', () => {
  const timeZone = constantFrom(
    'Australia/Sydney',
    'Australia/Lord_Howe',
    'Pacific/Kiritimati',
    'America/Los_Angeles',
  );

  assert(
    property(documentList, timeZone, (documents, zone) => {
      vi.stubEnv('TZ', 'UTC');
      const expected = assessFile(documents);
      vi.stubEnv('TZ', zone);

      expect(new Date().getTimezoneOffset()).not.toBe(0);
      expect(assessFile(documents)).toEqual(expected);
    }),
    RUN_OPTIONS,
  );
});
