import Clock from 'lucide-react-native/icons/clock';
import Mail from 'lucide-react-native/icons/mail';
import MailX from 'lucide-react-native/icons/mail-x';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { formatDate, getLocalDate } from '../../../functions/domain/dates';
import { isInvitationPending } from '../../../functions/domain/teams/seats';
import { useAction } from '../../hooks/use-action';
import { useToast } from '../../hooks/use-toast';
import { AdaptiveListRow } from '../ui/AdaptiveListRow';
import { ConfirmActionSheet } from '../ui/ConfirmActionSheet';
import { FieldError } from '../ui/Field';
import { IconButton } from '../ui/IconButton';
import { ListCard } from '../ui/ListCard';
import { SectionHeader } from '../ui/SectionHeader';

export function SentInvitations({ invitations, now }) {
  if (invitations.length === 0) return null;
  return (
    <>
      <SectionHeader title="Invited" detail={invitations.length} />
      <ListCard>
        {invitations.map(invitation => (
          <InvitationRow
            key={invitation.id}
            invitation={invitation}
            isPending={isInvitationPending(invitation, now)}
          />
        ))}
      </ListCard>
    </>
  );
}

function InvitationRow({ invitation, isPending }) {
  const { id: invitationId, email, expiresAt } = invitation;
  const resendAction = useAction('resendInvitation');
  const showToast = useToast();
  const [isRevoking, setIsRevoking] = useState(false);

  function resendInvitation() {
    resendAction.mutate(
      { invitationId },
      { onSuccess: () => showToast({ title: 'Invitation sent again' }) },
    );
  }

  return (
    <AdaptiveListRow
      icon={isPending ? Mail : Clock}
      tone={isPending ? 'neutral' : 'warning'}
      title={email}
      subtitle={`${isPending ? 'Expires' : 'Expired'} ${formatDate(getLocalDate(expiresAt))}`}
      action={
        <>
          <IconButton
            icon={RotateCw}
            label={`Resend invitation to ${email}`}
            color="textSecondary"
            loading={resendAction.isPending}
            onPress={resendInvitation}
          />
          <IconButton
            icon={X}
            label={`Revoke invitation to ${email}`}
            color="textSecondary"
            onPress={() => setIsRevoking(true)}
          />
        </>
      }
    >
      {resendAction.error && (
        <FieldError message={resendAction.error.message} />
      )}
      {isRevoking && (
        <ConfirmActionSheet
          icon={MailX}
          tone="danger"
          title="Revoke this invitation?"
          message={`${email} won’t be able to join unless you invite them again.`}
          confirmLabel="Revoke invitation"
          cancelLabel="Keep invitation"
          actionName="revokeInvitation"
          payload={{ invitationId }}
          successToast={{ title: 'Invitation revoked' }}
          onClose={() => setIsRevoking(false)}
        />
      )}
    </AdaptiveListRow>
  );
}
