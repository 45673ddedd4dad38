import FileArchive from 'lucide-react-native/icons/file-archive';
import { useExportApplicant } from '../../hooks/use-export-applicant';
import { useOfflineReason } from '../../hooks/use-offline-reason';
import { FieldError } from '../ui/Field';
import { ListRow } from '../ui/ListRow';
import { Spinner } from '../ui/Spinner';

function describeExport({ isPending, progress }) {
  if (!isPending)
    return 'One ZIP with the original documents, figures, reports and audit trail';
  return progress > 0
    ? `Downloading · ${Math.round(progress * 100)}%`
    : 'Preparing the ZIP';
}

/** A row that exports the applicant's whole file to the share sheet. */
export function ExportApplicantRow({ applicantId, title }) {
  const applicantExport = useExportApplicant(applicantId);
  const offlineReason = useOfflineReason();
  const isDisabled = applicantExport.isPending || Boolean(offlineReason);

  return (
    <ListRow
      size="compact"
      icon={FileArchive}
      title={title}
      subtitle={offlineReason ?? describeExport(applicantExport)}
      trailing={applicantExport.isPending && <Spinner />}
      showChevron={!isDisabled}
      disabled={isDisabled}
      onPress={() => applicantExport.mutate()}
    >
      {applicantExport.error && (
        <FieldError message={applicantExport.error.message} />
      )}
    </ListRow>
  );
}
