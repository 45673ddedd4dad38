import { useIsMutating, useMutation } from '@tanstack/react-query';
import { useAction } from './use-action';
import { useShareFile } from './use-share-file';

const getMutationKey = applicantId => ['exportApplicant', applicantId];

/** Returns a mutation that builds the applicant's ZIP and shares it, with the download's `progress`. */
export function useExportApplicant(applicantId) {
  const exportAction = useAction('exportApplicant');
  const fileShare = useShareFile();
  const mutation = useMutation({
    mutationKey: getMutationKey(applicantId),
    async mutationFn() {
      const { fileKey, fileName } = await exportAction.mutateAsync({
        applicantId,
      });
      await fileShare.mutateAsync({ applicantId, fileKey, fileName });
    },
  });
  return {
    ...mutation,
    progress: fileShare.isPending ? fileShare.progress : 0,
  };
}

/** True while any export of the applicant runs, which deleting the applicant would break. */
export function useIsExporting(applicantId) {
  return useIsMutating({ mutationKey: getMutationKey(applicantId) }) > 0;
}
