import { DEFAULT_TEAM_NAME } from '../../../functions/domain/teams/default-name';
import { teamNameSchema } from '../../../functions/domain/teams/schemas';
import { useAction } from '../../hooks/use-action';
import { useTeam } from '../../hooks/use-team';
import { RenameSheet } from '../ui/RenameSheet';

export function RenameTeamSheet({ onClose }) {
  const teamName = useTeam().data?.name ?? '';
  const renameAction = useAction('renameTeam');

  return (
    <RenameSheet
      title="Rename team"
      message="The name appears on new reports and invitations."
      label="Team name"
      currentName={teamName === DEFAULT_TEAM_NAME ? '' : teamName}
      nameSchema={teamNameSchema}
      saveName={name => renameAction.mutateAsync({ name })}
      onClose={onClose}
    />
  );
}
