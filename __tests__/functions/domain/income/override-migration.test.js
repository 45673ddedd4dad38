import {
  migrateInclusionOverrides,
  updateInclusionOverrides,
} from '../../../../functions/domain/income/index.js';
import {
  applyChanges,
  changesSchema,
} from '../../../../functions/domain/review/index.js';
import { assessFile } from '../../../support/assessment.js';
import {
  buildApplicant,
  buildFortnights,
  buildPayslip,
  buildProfitAndLoss,
} from '../../../support/builders.js';

const MISREAD_EMPLOYER = { employerName: 'Pay Office', employerAbn: null };
const CORRECT_EMPLOYER = { employerName: 'Wattlebrook Health' };

/** A file in which the last component is included at `includePct`. */
function buildOverriddenFile(documents, includePct) {
  const component = assessFile(documents).components.at(-1);
  const inclusionOverrides = updateInclusionOverrides(
    {},
    component,
    includePct,
  );
  return { applicant: buildApplicant({ inclusionOverrides }), documents };
}

function correctFields({ applicant, documents }, documentIndex, fields) {
  const { document } = applyChanges(
    documents[documentIndex],
    changesSchema.parse({ fields }),
  );
  const correctedDocuments = documents.with(documentIndex, document);
  const inclusionOverrides = migrateInclusionOverrides(
    { applicant, documents: correctedDocuments },
    assessFile(documents, { applicant }).components,
  );
  return {
    applicant: { ...applicant, inclusionOverrides },
    documents: correctedDocuments,
  };
}

function getIncomeCents({ applicant, documents }) {
  return assessFile(documents, { applicant }).annualIncomeCents;
}

test('keeps an override when an employer’s only name is corrected', () => {
  const file = buildOverriddenFile(
    [buildPayslip({ fields: MISREAD_EMPLOYER })],
    50,
  );

  expect(getIncomeCents(correctFields(file, 0, CORRECT_EMPLOYER))).toBe(
    3_900_000,
  );
});

test('keeps an override when a business’s only name is corrected', () => {
  const file = buildOverriddenFile([buildProfitAndLoss()], 50);

  expect(
    getIncomeCents(correctFields(file, 0, { businessName: 'Raman Kitchens' })),
  ).toBe(4_500_000);
});

test('keeps an override when two payslips are corrected one after the other', () => {
  const file = buildOverriddenFile(
    buildFortnights([{}, {}], { fields: MISREAD_EMPLOYER }),
    50,
  );

  const halfCorrected = correctFields(file, 0, CORRECT_EMPLOYER);

  expect(
    getIncomeCents(correctFields(halfCorrected, 1, CORRECT_EMPLOYER)),
  ).toBe(3_900_000);
});

test('does not move an override to the existing employer that a corrected payslip joins', () => {
  const file = buildOverriddenFile(
    buildFortnights([{}, { fields: MISREAD_EMPLOYER }]),
    0,
  );

  expect(getIncomeCents(correctFields(file, 1, CORRECT_EMPLOYER))).toBe(
    7_800_000,
  );
});
