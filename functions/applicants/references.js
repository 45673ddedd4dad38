import { database } from '../platform/database.js';

export const getApplicantRef = applicantId =>
  database.collection('applicants').doc(applicantId);

export const getSubcollection = (applicantId, collectionName) =>
  getApplicantRef(applicantId).collection(collectionName);

export const getDocumentRef = ({ applicantId, documentId }) =>
  getSubcollection(applicantId, 'documents').doc(documentId);

/** The upload record lists a capture's pages so far, and outlives its document. */
export const getUploadRef = ({ applicantId, documentId }) =>
  getSubcollection(applicantId, 'uploads').doc(documentId);

export const getReportRef = ({ applicantId, reportId }) =>
  getSubcollection(applicantId, 'reports').doc(reportId);
