import { sortBy } from '../collections.js';
import { isAssessable } from '../documents/index.js';
import { listDistinctDocuments } from '../income/distinct-documents.js';
import { listEmployers } from '../income/employers.js';
import { matchDeposits } from './deposit-matching.js';

/** The views of an applicant's assessable documents that checks share. Only `suppliedDocuments` holds repeated uploads. */
export function buildApplicantFile(applicant, allDocuments) {
  const documents = listDistinctDocuments(allDocuments);
  const employers = listEmployers(applicant, documents);
  const statements = documents.filter(
    document => document.kind === 'bankStatement',
  );
  return {
    applicant,
    suppliedDocuments: sortBy(
      allDocuments.filter(isAssessable),
      document => document.id,
    ),
    documents,
    payslips: documents.filter(document => document.kind === 'payslip'),
    statements,
    employers,
    periods: employers.flatMap(employer => employer.periods),
    depositMatches: matchDeposits({ applicant, employers, statements }),
  };
}
