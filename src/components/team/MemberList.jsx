import ShieldCheck from 'lucide-react-native/icons/shield-check';
import UserMinus from 'lucide-react-native/icons/user-minus';
import { useState } from 'react';
import { formatCount } from '../../../functions/domain/text';
import { useApplicants } from '../../hooks/use-applicants';
import { Banner } from '../ui/Banner';
import { ConfirmActionSheet } from '../ui/ConfirmActionSheet';
import { IconButton } from '../ui/IconButton';
import { InitialsAvatar } from '../ui/InitialsAvatar';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { StatusChip } from '../ui/StatusChip';

export function MemberList({ members }) {
  const { data: applicants = [] } = useApplicants();
  const [removal, setRemoval] = useState(null);

  return (
    <>
      <SectionHeader title="Members" detail={members.length} />
      <ListCard>
        {members.map(member => {
          const applicantCount = applicants.filter(
            ({ ownerId }) => ownerId === member.id,
          ).length;
          return (
            <MemberRow
              key={member.id}
              member={member}
              applicantCount={applicantCount}
              onRemove={() => setRemoval({ member, applicantCount })}
            />
          );
        })}
      </ListCard>
      {removal && (
        <RemoveMemberSheet {...removal} onClose={() => setRemoval(null)} />
      )}
    </>
  );
}

// Only the admin sees this list, so the admin's row is always "You".
function MemberRow({ member, applicantCount, onRemove }) {
  const isAdmin = member.role === 'admin';
  return (
    <ListRow
      leading={
        <InitialsAvatar
          name={member.displayName}
          tone={isAdmin ? 'primary' : 'info'}
        />
      }
      title={member.displayName}
      subtitle={`${isAdmin ? 'You' : 'Member'} · ${formatCount(applicantCount, 'applicant')}`}
      trailing={
        isAdmin && (
          <StatusChip label="Admin" tone="primary" icon={ShieldCheck} />
        )
      }
      action={
        !isAdmin && (
          <IconButton
            icon={UserMinus}
            label={`Remove ${member.displayName}`}
            color="textSecondary"
            onPress={onRemove}
          />
        )
      }
    />
  );
}

function RemoveMemberSheet({ member, applicantCount, onClose }) {
  return (
    <ConfirmActionSheet
      icon={UserMinus}
      tone="danger"
      title={`Remove ${member.displayName}?`}
      message={`${member.email} loses access to this team at once. They keep their account, with no plan.`}
      confirmLabel="Remove member"
      cancelLabel="Keep member"
      actionName="removeMember"
      payload={{ userId: member.id }}
      successToast={{ title: 'Member removed' }}
      onClose={onClose}
    >
      {applicantCount > 0 && (
        <Banner
          title={`Their ${formatCount(applicantCount, 'applicant')} will pass to you`}
          message="The audit trail records the change of owner."
        />
      )}
    </ConfirmActionSheet>
  );
}
