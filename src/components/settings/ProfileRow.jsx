import { useState } from 'react';
import { displayNameSchema } from '../../../functions/domain/teams/schemas';
import { useSession } from '../../contexts/session-context';
import { InitialsAvatar } from '../ui/InitialsAvatar';
import { ListRow } from '../ui/ListRow';
import { RenameSheet } from '../ui/RenameSheet';

export function ProfileRow() {
  const { user, updateDisplayName } = useSession();
  const [isRenaming, setIsRenaming] = useState(false);

  return (
    <>
      <ListRow
        leading={
          <InitialsAvatar name={user.displayName} size="large" tone="primary" />
        }
        title={user.displayName}
        subtitle={user.email}
        showChevron
        accessibilityHint="Changes your name"
        onPress={() => setIsRenaming(true)}
      />
      {isRenaming && (
        <RenameSheet
          title="Your name"
          message="Lenders see it on new reports. Earlier reports don’t change."
          label="Full name"
          currentName={user.displayName}
          nameSchema={displayNameSchema}
          saveName={updateDisplayName}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </>
  );
}
