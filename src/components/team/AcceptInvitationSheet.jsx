import Eye from 'lucide-react-native/icons/eye';
import Users from 'lucide-react-native/icons/users';
import { formatCount } from '../../../functions/domain/text';
import { useSession } from '../../contexts/session-context';
import { useMembership } from '../../hooks/use-membership';
import { usePlan } from '../../hooks/use-plan';
import { Banner } from '../ui/Banner';
import { ConfirmActionSheet } from '../ui/ConfirmActionSheet';
import { HandOverFirstSheet } from './HandOverFirstSheet';

/** Says everything that joining a team changes, before it does. */
export function AcceptInvitationSheet({ invitation, onClose }) {
  const { isAdmin } = useSession();
  const { planStatus } = usePlan();
  const { isLoading, isAdminOfOthers, ownApplicantCount } = useMembership();
  const hasApplicants = ownApplicantCount > 0;

  if (isAdminOfOthers) {
    return (
      <HandOverFirstSheet
        goal={`join ${invitation.teamName}`}
        onClose={onClose}
      />
    );
  }
  return (
    <ConfirmActionSheet
      icon={Users}
      title={`Join ${invitation.teamName}?`}
      message="You’ll work under this team’s plan, and its admin can see the applicants you add."
      confirmLabel={hasApplicants ? 'Join and share applicants' : 'Join team'}
      cancelLabel="Not now"
      isConfirmDisabled={isLoading}
      actionName="acceptInvitation"
      payload={{ invitationId: invitation.id, sharesApplicants: hasApplicants }}
      successToast={{ title: `You’ve joined ${invitation.teamName}` }}
      onClose={onClose}
    >
      {hasApplicants && (
        <Banner
          tone="warning"
          icon={Eye}
          title={`Your ${formatCount(ownApplicantCount, 'applicant')} will move with you`}
          message="The new team’s admin will see their documents and reports."
        />
      )}
      {isAdmin && planStatus !== 'none' && (
        <Banner
          tone="warning"
          title="Your own team will close"
          message="Its plan and its lender policies end when you join."
        />
      )}
      {!isAdmin && (
        <Banner
          tone="warning"
          title="You’ll leave your current team"
          message="To return, you’ll need a new invitation."
        />
      )}
    </ConfirmActionSheet>
  );
}
