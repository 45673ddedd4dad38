import Trash from 'lucide-react-native/icons/trash';
import { DELETE_CONFIRMATION } from '../../../functions/domain/actions';
import { getFullName } from '../../../functions/domain/applicants';
import { formatCount, formatList } from '../../../functions/domain/text';
import { useDiscardUploads } from '../../hooks/use-discard-uploads';
import { useIsExporting } from '../../hooks/use-export-applicant';
import { ConfirmActionSheet } from '../ui/ConfirmActionSheet';
import { ListCard } from '../ui/ListCard';
import { getSummary } from './applicant-list';
import { ExportApplicantRow } from './ExportApplicantRow';

function describeDeletion(applicant) {
  const { documentCount } = getSummary(applicant);
  const { reportCount } = applicant;
  const items = [
    'the applicant',
    documentCount > 0 && formatCount(documentCount, 'document'),
    reportCount > 0 && formatCount(reportCount, 'report'),
  ].filter(Boolean);
  return `This removes ${formatList(items)} from every device. It can’t be undone.`;
}

export function DeleteApplicantSheet({ applicant, onDeleted, onClose }) {
  const isExporting = useIsExporting(applicant.id);
  const discardUploads = useDiscardUploads(applicant.id);

  function handleDeleted() {
    discardUploads();
    onDeleted?.();
  }

  return (
    <ConfirmActionSheet
      icon={Trash}
      tone="danger"
      title={`Delete ${getFullName(applicant)}?`}
      message={describeDeletion(applicant)}
      confirmationWord={DELETE_CONFIRMATION}
      confirmLabel="Delete applicant"
      cancelLabel="Keep applicant"
      isConfirmDisabled={isExporting}
      actionName="deleteApplicant"
      payload={{ applicantId: applicant.id, confirmation: DELETE_CONFIRMATION }}
      successToast={{ title: 'Applicant deleted' }}
      onSuccess={handleDeleted}
      onClose={onClose}
    >
      <ListCard>
        <ExportApplicantRow
          applicantId={applicant.id}
          title="Export a copy first"
        />
      </ListCard>
    </ConfirmActionSheet>
  );
}
