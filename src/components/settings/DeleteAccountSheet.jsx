import UserX from 'lucide-react-native/icons/user-x';
import { DELETE_CONFIRMATION } from '../../../functions/domain/actions';
import { formatCount } from '../../../functions/domain/text';
import { useSession } from '../../contexts/session-context';
import { useMembership } from '../../hooks/use-membership';
import { HandOverFirstSheet } from '../team/HandOverFirstSheet';
import { Banner } from '../ui/Banner';
import { ConfirmActionSheet } from '../ui/ConfirmActionSheet';

export function DeleteAccountSheet({ onClose }) {
  const { isAdmin, signOut } = useSession();
  const { isLoading, isAdminOfOthers, ownApplicantCount } = useMembership();
  const applicantsText = formatCount(ownApplicantCount, 'applicant');

  if (isAdminOfOthers) {
    return <HandOverFirstSheet goal="delete your account" onClose={onClose} />;
  }
  return (
    <ConfirmActionSheet
      icon={UserX}
      tone="danger"
      title="Delete your account?"
      message={
        isAdmin
          ? 'This removes your account and your team, and can’t be undone. Any subscription is cancelled separately, on the web portal.'
          : 'This removes your account and frees your seat in the team. It can’t be undone.'
      }
      confirmationWord={DELETE_CONFIRMATION}
      confirmLabel="Delete account"
      cancelLabel="Keep account"
      isConfirmDisabled={isLoading}
      actionName="deleteAccount"
      payload={{ confirmation: DELETE_CONFIRMATION }}
      onSuccess={signOut}
      onClose={onClose}
    >
      {ownApplicantCount > 0 && (
        <Banner
          tone="warning"
          message={
            isAdmin
              ? `Your ${applicantsText} will be deleted too, with every document and report. Export what you must keep first.`
              : `Your ${applicantsText} will pass to your team admin.`
          }
        />
      )}
    </ConfirmActionSheet>
  );
}
