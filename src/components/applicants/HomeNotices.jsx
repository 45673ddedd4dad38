import { memo } from 'react';
import { WaitingUploadsBanner } from '../documents/WaitingUploadsBanner';
import { ReceivedInvitations } from '../team/ReceivedInvitations';

/** The invitations and waiting uploads at the top of the Applicants screen. */
export const HomeNotices = memo(function HomeNotices() {
  return (
    <>
      <ReceivedInvitations />
      <WaitingUploadsBanner />
    </>
  );
});
