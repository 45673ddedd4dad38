import { useState } from 'react';
import { useServices } from '../contexts/services-context';
import { downloadStoredFile, getStoredFileQueryKey } from '../lib/downloads';
import { useDownload } from './use-download';

/** Returns the `uri` of a temporary copy of `{ applicantId, fileKey, fileName }`, with `progress` from 0 to 1. */
export function useStoredFile(file) {
  const services = useServices();
  const [progress, setProgress] = useState(0);
  const download = useDownload(getStoredFileQueryKey(file), () =>
    downloadStoredFile(services, file, setProgress),
  );
  return { ...download, progress };
}
