import { useState } from 'react';
import { useServices } from '../contexts/services-context';
import { queryKeys } from '../lib/cache/query-keys';
import { downloadStoredFile } from '../lib/downloads';
import { useDownload } from './use-download';

/** Returns the `uri` of a temporary copy of an original, report or export, with `progress` from 0 to 1. */
export function useStoredFile({ applicantId, fileKey, fileName }) {
  const services = useServices();
  const [progress, setProgress] = useState(0);
  const download = useDownload(
    queryKeys.applicant(applicantId, 'storedFile', fileKey, fileName),
    () =>
      downloadStoredFile(
        services,
        { applicantId, fileKey, fileName },
        setProgress,
      ),
  );
  return { ...download, progress };
}
