import Activity from 'lucide-react-native/icons/activity';
import Info from 'lucide-react-native/icons/info';
import LogOut from 'lucide-react-native/icons/log-out';
import Moon from 'lucide-react-native/icons/moon';
import ScanFace from 'lucide-react-native/icons/scan-face';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Sun from 'lucide-react-native/icons/sun';
import UserX from 'lucide-react-native/icons/user-x';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { HomeHeader } from '../../components/layout/HomeHeader';
import { Screen } from '../../components/layout/Screen';
import { DeleteAccountSheet } from '../../components/settings/DeleteAccountSheet';
import { ProfileRow } from '../../components/settings/ProfileRow';
import { SignOutControl } from '../../components/settings/SignOutControl';
import { ListCard } from '../../components/ui/ListCard';
import { ListRow } from '../../components/ui/ListRow';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { SegmentedControl } from '../../components/ui/SegmentedControl';
import { SwitchRow } from '../../components/ui/SwitchRow';
import { Text } from '../../components/ui/Text';
import { usePreferences } from '../../contexts/preferences-context';
import { useServices } from '../../contexts/services-context';
import { useBiometricLock } from '../../hooks/use-biometric-lock';
import { useMembership } from '../../hooks/use-membership';
import { usePlan } from '../../hooks/use-plan';

const APPEARANCE_OPTIONS = [
  { value: 'system', label: 'System', icon: Smartphone },
  { value: 'light', label: 'Light', icon: Sun },
  { value: 'dark', label: 'Dark', icon: Moon },
];

export function SettingsScreen({ navigation }) {
  const { appVersion } = useServices();
  const { appearance, isDiagnosticsEnabled, setPreference } = usePreferences();
  const biometricLock = useBiometricLock();
  const { isAdminOfOthers } = useMembership();
  const hasTeamTab = usePlan().planStatus === 'active';
  const [isDeletingAccount, setIsDeletingAccount] = useState(false);

  return (
    <Screen header={<HomeHeader title="Settings" />}>
      <ListCard>
        <ProfileRow />
        {isAdminOfOthers && !hasTeamTab && (
          <ListRow
            size="compact"
            icon={Users}
            title="Team members"
            showChevron
            onPress={() => navigation.navigate('Team')}
          />
        )}
      </ListCard>

      <SectionHeader title="Appearance" />
      <SegmentedControl
        label="Appearance"
        options={APPEARANCE_OPTIONS}
        value={appearance}
        onChange={value => setPreference('appearance', value)}
      />

      <SectionHeader title="Privacy" />
      <ListCard>
        <SwitchRow
          icon={ScanFace}
          title="Biometric lock"
          subtitle={
            biometricLock.isAvailable
              ? 'Asks for your face or fingerprint when you open Attesta.'
              : 'First set up face or fingerprint unlock on this phone.'
          }
          value={biometricLock.isEnabled}
          disabled={!biometricLock.isAvailable}
          onChange={biometricLock.setEnabled}
        />
        <SwitchRow
          icon={Activity}
          title="Share diagnostics"
          subtitle="Sends crash reports to a third party, Sentry. No client data."
          value={isDiagnosticsEnabled}
          onChange={value => setPreference('isDiagnosticsEnabled', value)}
        />
        <ListRow
          size="compact"
          icon={ShieldCheck}
          title="How client data is handled"
          showChevron
          onPress={() => navigation.navigate('DataHandling')}
        />
        <ListRow
          size="compact"
          icon={Info}
          title="About AI results"
          showChevron
          onPress={() => navigation.navigate('AboutAi')}
        />
      </ListCard>

      <ListCard>
        <SignOutControl
          as={ListRow}
          size="compact"
          icon={LogOut}
          tone="danger"
          title="Sign out"
          titleColor="danger"
        />
        <ListRow
          size="compact"
          icon={UserX}
          tone="neutral"
          title="Delete account"
          onPress={() => setIsDeletingAccount(true)}
        />
      </ListCard>

      <Text variant="caption" color="textSecondary" align="center">
        Attesta {appVersion}
      </Text>
      {isDeletingAccount && (
        <DeleteAccountSheet onClose={() => setIsDeletingAccount(false)} />
      )}
    </Screen>
  );
}
