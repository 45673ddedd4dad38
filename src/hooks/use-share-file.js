import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useServices } from '../contexts/services-context';
import { throwAppError } from '../lib/app-error';
import {
  downloadStoredFile,
  getMimeType,
  getStoredFileQueryKey,
} from '../lib/downloads';

/** Returns a mutation that downloads `{ applicantId, fileKey, fileName }` and opens the share sheet, with `progress` from 0 to 1. */
export function useShareFile() {
  const services = useServices();
  const queryClient = useQueryClient();
  const [progress, setProgress] = useState(0);

  async function shareFile(file) {
    const { fileName } = file;
    setProgress(0);
    const uri = await queryClient.fetchQuery({
      queryKey: getStoredFileQueryKey(file),
      queryFn: () => downloadStoredFile(services, file, setProgress),
    });
    await services.sharing.shareFile({
      uri,
      fileName,
      mimeType: getMimeType(fileName),
    });
  }

  const mutation = useMutation({
    mutationFn: file => shareFile(file).catch(throwAppError),
  });
  return { ...mutation, progress };
}
