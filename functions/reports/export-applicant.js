import { parse as parsePath } from 'node:path';
import { readApplicantRecords } from '../applicants/applicant-records.js';
import { readAuditEvents } from '../applicants/audit-events.js';
import { commitChange } from '../applicants/commit-change.js';
import { getSubcollection } from '../applicants/references.js';
import { getFullName } from '../domain/applicants/index.js';
import { groupBy, sortBy } from '../domain/collections.js';
import { readRecords } from '../platform/database.js';
import { readFile } from '../storage/files.js';
import { createAuditedDownload } from './audited-download.js';
import { buildExportTables } from './export-tables.js';
import { buildFileName } from './file-name.js';
import { streamZip } from './zip-stream.js';

async function readExportRecords({ applicant, auditEvents: stagedEvents }) {
  const [{ documents, components, flags }, reports, storedEvents] =
    await Promise.all([
      readApplicantRecords(applicant.id),
      readRecords(getSubcollection(applicant.id, 'reports').orderBy('version')),
      readAuditEvents(applicant.id),
    ]);
  return {
    applicant,
    documents: sortBy(
      documents,
      document => document.uploadedAt,
      document => document.firstPage,
    ),
    components,
    flags,
    reports,
    auditEvents: [...storedEvents, ...stagedEvents],
  };
}

function listTextEntries(records) {
  const textByPath = {
    ...buildExportTables(records),
    'records.json': JSON.stringify(records, null, 2),
  };
  return Object.entries(textByPath).map(([path, text]) => ({
    path,
    loadBytes: () => Buffer.from(text),
  }));
}

// The number keeps files that were uploaded under one name apart.
function listOriginalEntries({ documents }) {
  return groupBy(documents, document => document.fileKey).map(
    ([document], index) => {
      const title = `${index + 1} ${parsePath(document.fileName).name}`;
      return {
        path: `originals/${buildFileName(title, document.mimeType)}`,
        loadBytes: () => readFile(document),
      };
    },
  );
}

function listReportEntries({ reports }) {
  return reports.map(({ applicantId, version, pdfKey }) => ({
    path: `reports/Report version ${version}.pdf`,
    loadBytes: () => readFile({ applicantId, fileKey: pdfKey }),
  }));
}

/** Writes an applicant's whole file as a ZIP. It needs neither a plan nor consent, since it answers an access request. */
export async function exportApplicant({ applicantId }, { user }) {
  const request = { applicantId, user };
  const records = await commitChange(request, readExportRecords);
  return createAuditedDownload(request, {
    title: `Attesta export ${getFullName(records.applicant)}`,
    mimeType: 'application/zip',
    content: streamZip([
      ...listTextEntries(records),
      ...listOriginalEntries(records),
      ...listReportEntries(records),
    ]),
    auditEvent: { action: 'applicantExported', detail: {} },
  });
}
