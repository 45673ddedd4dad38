import { countTakenSeats } from '../../../functions/domain/teams/seats';
import { HomeHeader } from '../../components/layout/HomeHeader';
import { Screen } from '../../components/layout/Screen';
import { InviteForm } from '../../components/team/InviteForm';
import { MemberList } from '../../components/team/MemberList';
import { SeatsHero } from '../../components/team/SeatsHero';
import { SentInvitations } from '../../components/team/SentInvitations';
import { TeamMenu } from '../../components/team/TeamMenu';
import { TeamNameNotice } from '../../components/team/TeamNameNotice';
import { CacheNote } from '../../components/ui/CacheNote';
import { HeroSkeleton } from '../../components/ui/HeroSkeleton';
import { QueryFallback } from '../../components/ui/QueryState';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { SkeletonBlock } from '../../components/ui/SkeletonBlock';
import { SkeletonList } from '../../components/ui/SkeletonList';
import { useNow } from '../../hooks/use-now';
import { useOfflineReason } from '../../hooks/use-offline-reason';
import { usePlan } from '../../hooks/use-plan';
import { useTeamInvitations } from '../../hooks/use-team-invitations';
import { useTeamMembers } from '../../hooks/use-team-members';
import { heights } from '../../theme';

function getInviteBlocker(plan, takenSeatCount) {
  if (plan.planStatus !== 'active') return 'Inviting needs an active plan.';
  if (takenSeatCount < plan.seatLimit) return null;
  return plan.planTier === 'individual'
    ? 'To invite colleagues, move to a team plan on the web portal.'
    : 'Every seat is taken. Free one, or add seats on the web portal.';
}

export function TeamScreen() {
  const membersQuery = useTeamMembers();
  const invitationsQuery = useTeamInvitations();
  const queries = [membersQuery, invitationsQuery];
  const pendingQuery = queries.find(query => !query.data);

  return (
    <Screen
      header={
        <HomeHeader title="Team" isRefreshing={membersQuery.isRefreshing} />
      }
      onRefresh={() => Promise.all(queries.map(query => query.refetch()))}
    >
      {pendingQuery ? (
        <QueryFallback query={pendingQuery} skeleton={<TeamSkeleton />} />
      ) : (
        <TeamSections
          members={membersQuery.data}
          invitations={invitationsQuery.data}
        />
      )}
      {!membersQuery.isRefreshing && (
        <CacheNote query={membersQuery} align="center" />
      )}
    </Screen>
  );
}

function TeamSections({ members, invitations }) {
  const plan = usePlan();
  const now = useNow();
  const offlineReason = useOfflineReason();
  const takenSeatCount = countTakenSeats({ members, invitations }, now);

  return (
    <>
      <SeatsHero plan={plan} takenSeatCount={takenSeatCount} />
      <TeamNameNotice />
      <SectionHeader title="Invite a colleague" />
      <InviteForm
        disabledReason={offlineReason ?? getInviteBlocker(plan, takenSeatCount)}
      />
      <MemberList members={members} />
      <SentInvitations invitations={invitations} now={now} />
      <TeamMenu
        members={members}
        hasActivePlan={plan.planStatus === 'active'}
      />
    </>
  );
}

function TeamSkeleton() {
  return (
    <>
      <HeroSkeleton height={134} />
      <SkeletonBlock width={130} height={18} />
      <SkeletonBlock height={heights.input} />
      <SkeletonBlock width={80} height={18} />
      <SkeletonList rowCount={3} hasAvatars />
    </>
  );
}
