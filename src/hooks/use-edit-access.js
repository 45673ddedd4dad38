import { useSession } from '../contexts/session-context';
import { useIsOnline } from './use-is-online';
import { useHasActivePlan } from './use-plan';

function getDisabledReason({ applicant, isOwner, hasActivePlan, isOnline }) {
  if (!isOwner) {
    return `Only ${applicant?.ownerName || 'its owner'} can change this file.`;
  }
  if (!hasActivePlan) {
    return 'Your team needs an active plan to make changes.';
  }
  return isOnline ? null : 'Edits and reports are paused until you’re online.';
}

/** Says what the signed-in user may do to `applicant` now. Uploads queue while offline, but need the client's consent. */
export function useEditAccess(applicant) {
  const { user } = useSession();
  const isOnline = useIsOnline();
  const hasActivePlan = useHasActivePlan();
  const isOwner = Boolean(applicant) && applicant.ownerId === user?.id;
  const disabledReason = getDisabledReason({
    applicant,
    isOwner,
    hasActivePlan,
    isOnline,
  });

  return {
    isOwner,
    canEdit: disabledReason === null,
    canUpload: isOwner && hasActivePlan && applicant.consentGiven,
    disabledReason,
  };
}
