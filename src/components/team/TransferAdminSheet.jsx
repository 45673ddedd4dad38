import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { ConfirmActionSheet } from '../ui/ConfirmActionSheet';
import { Icon } from '../ui/Icon';
import { InitialsAvatar } from '../ui/InitialsAvatar';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';

export function TransferAdminSheet({ colleagues, onClose }) {
  const [selectedId, setSelectedId] = useState(null);

  return (
    <ConfirmActionSheet
      icon={ShieldCheck}
      title="Choose the new admin"
      message="They’ll manage the team and see all its applicants. You’ll become a member and see only your own."
      confirmLabel="Hand over"
      isConfirmDisabled={selectedId === null}
      actionName="transferAdminRole"
      payload={{ userId: selectedId }}
      successToast={{
        title: 'Admin role handed over',
        message: 'You’re now a member.',
      }}
      onClose={onClose}
    >
      <ListCard role="radiogroup" aria-label="New admin">
        {colleagues.map(({ id, displayName, email }) => (
          <ListRow
            key={id}
            role="radio"
            aria-checked={id === selectedId}
            leading={<InitialsAvatar name={displayName} tone="info" />}
            title={displayName}
            subtitle={email}
            trailing={
              <Icon
                icon={id === selectedId ? CircleCheck : Circle}
                size={24}
                color={id === selectedId ? 'primary' : 'borderStrong'}
              />
            }
            onPress={() => setSelectedId(id)}
          />
        ))}
      </ListCard>
    </ConfirmActionSheet>
  );
}
