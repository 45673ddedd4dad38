import CloudOff from 'lucide-react-native/icons/cloud-off';
import FolderLock from 'lucide-react-native/icons/folder-lock';
import Lock from 'lucide-react-native/icons/lock';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Settings from 'lucide-react-native/icons/settings';
import { StyleSheet, View } from 'react-native';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { PlanSummary } from '../../components/auth/PlanSummary';
import { Wordmark } from '../../components/auth/Wordmark';
import { WaitingUploadsBanner } from '../../components/documents/WaitingUploadsBanner';
import { SignOutControl } from '../../components/settings/SignOutControl';
import { ReceivedInvitations } from '../../components/team/ReceivedInvitations';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { IconButton } from '../../components/ui/IconButton';
import { Text } from '../../components/ui/Text';
import { formatDayAndTime } from '../../components/ui/time-format';
import { useSession } from '../../contexts/session-context';
import { useApplicants } from '../../hooks/use-applicants';
import { useIsNarrowWindow } from '../../hooks/use-is-narrow-window';
import { useMembership } from '../../hooks/use-membership';
import { usePlan } from '../../hooks/use-plan';
import { useReceivedInvitations } from '../../hooks/use-received-invitations';
import { useTeam } from '../../hooks/use-team';
import { spacing } from '../../theme';

const GATE_TEXTS = {
  expired: {
    title: 'Your plan has expired',
    message:
      'Plans are managed on the Attesta web portal. Once yours is renewed, refresh the status to carry on.',
  },
  none: {
    title: 'You don’t have a plan yet',
    message:
      'Plans are managed on the Attesta web portal. Once you have one, refresh the status to get started.',
  },
  unknown: {
    title: 'Can’t check your plan',
    message: 'Check your connection, then refresh the status to carry on.',
  },
};

/** Stands in for the app without an active plan. Client data and the account stay manageable from here. */
export function PlanGateScreen({ navigation }) {
  const { user } = useSession();
  const { data: team } = useTeam();
  const { ownApplicantCount } = useMembership();
  const { error: applicantsError } = useApplicants();
  const mayHaveClientData = ownApplicantCount > 0 || Boolean(applicantsError);
  const plan = usePlan();
  const isNarrowWindow = useIsNarrowWindow();
  const hasInvitations = useReceivedInvitations().data?.length > 0;

  return (
    <AuthLayout>
      <Wordmark
        trailing={
          <IconButton
            icon={Settings}
            label="Settings"
            color="textSecondary"
            onPress={() => navigation.navigate('Settings')}
            style={styles.settingsButton}
          />
        }
      />
      <ReceivedInvitations />
      <WaitingUploadsBanner />
      <EmptyState
        icon={plan.checkedAt ? Lock : CloudOff}
        isCompact={hasInvitations}
        titleVariant={isNarrowWindow ? 'title' : 'titleLarge'}
        style={styles.status}
        {...GATE_TEXTS[plan.checkedAt ? plan.planStatus : 'unknown']}
      >
        <PlanSummary team={team} plan={plan} email={user.email} />
      </EmptyState>
      <View style={styles.actions}>
        {plan.note && (
          <Banner role="alert" tone="warning" message={plan.note} />
        )}
        {plan.checkedAt && (
          <Text variant="caption" color="textSecondary" align="center">
            Last checked {formatDayAndTime(plan.checkedAt)}
          </Text>
        )}
        <Button
          label="Refresh status"
          variant={hasInvitations ? 'secondary' : 'primary'}
          icon={RefreshCw}
          loading={plan.isRefreshing}
          onPress={() => plan.refresh()}
        />
        <View style={styles.links}>
          {mayHaveClientData && (
            <Button
              label="Client data"
              icon={FolderLock}
              variant="text"
              size="medium"
              onPress={() => navigation.navigate('ClientData')}
            />
          )}
          <SignOutControl
            as={Button}
            label="Sign out"
            variant="text"
            size="medium"
          />
        </View>
      </View>
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  settingsButton: { marginRight: -10 },
  status: { flexGrow: 1, justifyContent: 'center', paddingTop: 0 },
  actions: { gap: spacing.sm },
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-evenly',
  },
});
