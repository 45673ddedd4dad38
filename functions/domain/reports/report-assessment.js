import { pickDecision, reconcileFlags, runChecks } from '../checks/index.js';
import { isVerified } from '../documents/index.js';
import { assessIncome } from '../income/index.js';

function assessAndCheck(input) {
  const assessment = assessIncome(input);
  return { assessment, ...runChecks({ ...input, assessment }) };
}

/**
 * The flags that a report shows: every finding on the verified documents, every
 * decision on one, and every risk of the applicant, whichever document carries it.
 */
function listReportFlags({
  storedFlags,
  documents,
  allFindings,
  verifiedFindings,
}) {
  const listIds = someDocuments => someDocuments.map(document => document.id);
  const current = reconcileFlags(storedFlags, allFindings, listIds(documents));
  const verified = reconcileFlags(
    current.flags,
    verifiedFindings,
    listIds(documents.filter(isVerified)),
  );
  const otherRisks = [...verified.withdrawn, ...verified.removed].filter(
    flag => flag.severity === 'risk',
  );
  // The user decides a flag on all documents. Leaving out the unverified ones can
  // change its fingerprint or hide its cause, which must not reopen it or make it obsolete.
  const activeFlags = current.flags.filter(flag => !flag.isObsolete);
  return [...verified.flags, ...otherRisks].map(flag => {
    const activeFlag = activeFlags.find(({ id }) => id === flag.id);
    return {
      ...flag,
      ...(activeFlag && { ...pickDecision(activeFlag), isObsolete: false }),
      isReportOnly: !activeFlag && !flag.isObsolete,
    };
  });
}

/**
 * Assesses and checks the verified ones of `documents`, as a report does. A flag
 * with `isReportOnly` arises because the others are left out, and is stored only
 * once the user decides it.
 */
export function assessForReport({ documents, flags: storedFlags, ...input }) {
  const verified = assessAndCheck({
    ...input,
    documents: documents.filter(isVerified),
  });
  const all = documents.every(isVerified)
    ? verified
    : assessAndCheck({ ...input, documents });
  return {
    assessment: verified.assessment,
    checks: verified.checks,
    provisionalIncomeCents: all.assessment.annualIncomeCents,
    flags: listReportFlags({
      storedFlags,
      documents,
      allFindings: all.findings,
      verifiedFindings: verified.findings,
    }),
  };
}
