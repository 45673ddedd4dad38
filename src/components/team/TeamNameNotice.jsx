import { useState } from 'react';
import { DEFAULT_TEAM_NAME } from '../../../functions/domain/teams/default-name';
import { useSession } from '../../contexts/session-context';
import { useTeam } from '../../hooks/use-team';
import { Banner } from '../ui/Banner';
import { RenameTeamSheet } from './RenameTeamSheet';

/** Asks the admin to name a team that still has the default name. */
export function TeamNameNotice() {
  const { isAdmin } = useSession();
  const { data: team } = useTeam();
  const [isRenaming, setIsRenaming] = useState(false);

  return (
    <>
      {isAdmin && team?.name === DEFAULT_TEAM_NAME && (
        <Banner
          title="Add your brokerage’s name"
          message="It appears on your reports and invitations."
          onPress={() => setIsRenaming(true)}
        />
      )}
      {isRenaming && <RenameTeamSheet onClose={() => setIsRenaming(false)} />}
    </>
  );
}
