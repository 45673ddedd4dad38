import ShieldOff from 'lucide-react-native/icons/shield-off';
import Trash from 'lucide-react-native/icons/trash';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { ExportApplicantRow } from './ExportApplicantRow';

/** The three things a client can ask for: a copy, an end to processing, and deletion. None needs a plan. */
export function ClientDataMenu({ applicant, onWithdrawConsent, onDelete }) {
  return (
    <ListCard>
      <ExportApplicantRow
        applicantId={applicant.id}
        title="Export whole file"
      />
      {applicant.consentGiven && (
        <ListRow
          size="compact"
          icon={ShieldOff}
          tone="warning"
          title="Withdraw consent"
          subtitle="Stops uploads, analysis and new reports"
          showChevron
          onPress={onWithdrawConsent}
        />
      )}
      <ListRow
        size="compact"
        icon={Trash}
        tone="danger"
        title="Delete applicant"
        titleColor="danger"
        onPress={onDelete}
      />
    </ListCard>
  );
}
