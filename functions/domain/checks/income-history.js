// `assessIncome` raises these findings, as they decide amounts. The checks report their status.
import { VARIABLE_CATEGORIES } from '../income/variable-pay.js';
import { PASSED, skipSubject, summariseCheck } from './check-result.js';

function findFinding(assessment, code, subject) {
  return assessment.findings.find(
    finding => finding.id === `${code}_${subject}`,
  );
}

/** Pay that was seen once may never be paid again. */
export function checkVariablePayHistory({ assessment, periods }) {
  const components = assessment.components.filter(component =>
    VARIABLE_CATEGORIES.includes(component.category),
  );
  return summariseCheck({
    code: 'singlePeriod',
    title: 'Variable pay seen in two or more periods',
    subjectNoun: 'component',
    noSubjectReason: 'No payslip shows variable pay',
    outcomes: (periods.length > 0 ? components : []).map(
      component =>
        findFinding(assessment, 'singlePeriod', component.id) ?? PASSED,
    ),
  });
}

function inspectTrend(assessment, { sourceKey, years }) {
  const finding = findFinding(assessment, 'incomeDeclined', sourceKey);
  if (finding) return finding;
  if (years.length < 2) return skipSubject('Only one tax year to check');

  const net = assessment.components.find(
    component => component.sourceKey === sourceKey,
  );
  return net.includePct > 0
    ? PASSED
    : skipSubject('The business is not counted');
}

/** An average of two years overstates a business that is shrinking. */
export function checkBusinessTrend({ assessment }) {
  return summariseCheck({
    code: 'incomeDeclined',
    title: 'Business income has not fallen over 20%',
    subjectNoun: 'source',
    noSubjectReason: 'No business income to check',
    outcomes: assessment.sources
      .filter(source => source.type === 'business')
      .map(source => inspectTrend(assessment, source)),
  });
}
