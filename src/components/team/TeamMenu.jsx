import { useNavigation } from '@react-navigation/native';
import Landmark from 'lucide-react-native/icons/landmark';
import Pencil from 'lucide-react-native/icons/pencil';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import { useState } from 'react';
import { ListCard } from '../ui/ListCard';
import { ListRow } from '../ui/ListRow';
import { SectionHeader } from '../ui/SectionHeader';
import { RenameTeamSheet } from './RenameTeamSheet';
import { TransferAdminSheet } from './TransferAdminSheet';

export function TeamMenu({ members, hasActivePlan }) {
  const navigation = useNavigation();
  const [openSheetName, setOpenSheetName] = useState(null);
  const closeSheet = () => setOpenSheetName(null);
  const colleagues = members.filter(({ role }) => role !== 'admin');

  return (
    <>
      <SectionHeader title="Manage" />
      <ListCard>
        {hasActivePlan && (
          <ListRow
            size="compact"
            icon={Landmark}
            title="Lender policies"
            showChevron
            onPress={() => navigation.navigate('LenderPolicies')}
          />
        )}
        <ListRow
          size="compact"
          icon={Pencil}
          title="Rename team"
          showChevron
          onPress={() => setOpenSheetName('rename')}
        />
        {colleagues.length > 0 && (
          <ListRow
            size="compact"
            icon={ShieldCheck}
            title="Hand over the admin role"
            showChevron
            onPress={() => setOpenSheetName('transferAdmin')}
          />
        )}
      </ListCard>
      {openSheetName === 'rename' && <RenameTeamSheet onClose={closeSheet} />}
      {openSheetName === 'transferAdmin' && (
        <TransferAdminSheet colleagues={colleagues} onClose={closeSheet} />
      )}
    </>
  );
}
