/** The PdfViewer route parameters for a document's original file, or null when it is a photo. */
export function getOriginalPdfParams(document) {
  if (document?.mimeType !== 'application/pdf') return null;
  const { applicantId, fileKey, fileName } = document;
  return { applicantId, fileKey, fileName, title: 'Original PDF' };
}
