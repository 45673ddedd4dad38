import { useSession } from '../contexts/session-context';
import { useApplicants } from './use-applicants';
import { useTeamMembers } from './use-team-members';

/** Returns what leaving the team would affect: the user's own applicants, and an admin's colleagues. */
export function useMembership() {
  const { user } = useSession();
  const applicantsQuery = useApplicants();
  const membersQuery = useTeamMembers();
  const applicants = applicantsQuery.data ?? [];
  const members = membersQuery.data ?? [];

  return {
    isLoading: applicantsQuery.isLoading || membersQuery.isLoading,
    ownApplicantCount: applicants.filter(({ ownerId }) => ownerId === user.id)
      .length,
    isAdminOfOthers: members.length > 1,
  };
}
