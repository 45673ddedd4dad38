import { useNavigation } from '@react-navigation/native';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { ConfirmSheet } from '../ui/ConfirmSheet';

/** Tells an admin with members why they cannot yet reach `goal`, and leads to the Team screen. */
export function HandOverFirstSheet({ goal, onClose }) {
  const navigation = useNavigation();

  function openTeam() {
    onClose();
    navigation.navigate('Team');
  }

  return (
    <ConfirmSheet
      visible
      icon={ShieldCheck}
      title="Hand over the admin role first"
      message={`Your team needs an admin. Give that role to one of its members, and then you can ${goal}.`}
      confirmLabel="Open Team"
      onConfirm={openTeam}
      onClose={onClose}
    />
  );
}
