import { getFullName } from '../../../functions/domain/applicants';

/** The `{ applicantId, fileKey, fileName }` that opens or shares a report's PDF. */
export function getReportFile(applicant, report) {
  return {
    applicantId: applicant.id,
    fileKey: report.pdfKey,
    fileName: `Income report v${report.version} ${getFullName(applicant)}.pdf`,
  };
}

/** The PdfViewer route parameters for a report. */
export function getReportViewerParams(applicant, report) {
  return {
    ...getReportFile(applicant, report),
    title: `Report version ${report.version}`,
    isShareable: true,
  };
}
