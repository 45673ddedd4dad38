import { useServices } from '../contexts/services-context';
import { queryKeys } from '../lib/cache/query-keys';
import { downloadPageImage } from '../lib/downloads';
import { useDownload } from './use-download';

/** Returns the `uri` of the upright image of a document's page. */
export function usePageImage(applicantId, documentId, pageNumber) {
  const services = useServices();
  return useDownload(
    queryKeys.applicant(applicantId, 'pageImage', documentId, pageNumber),
    () => downloadPageImage(services, { applicantId, documentId, pageNumber }),
  );
}
