import Landmark from 'lucide-react-native/icons/landmark';
import Plus from 'lucide-react-native/icons/plus';
import Scale from 'lucide-react-native/icons/scale';
import { useState } from 'react';
import {
  BUILT_IN_POLICIES,
  STANDARD_POLICY,
} from '../../../functions/domain/policies';
import { ActionFooter } from '../../components/layout/ActionFooter';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { PolicySettings } from '../../components/team/PolicySettings';
import { AdaptiveListRow } from '../../components/ui/AdaptiveListRow';
import { Banner } from '../../components/ui/Banner';
import { BottomSheet } from '../../components/ui/BottomSheet';
import { Button } from '../../components/ui/Button';
import { EmptyState } from '../../components/ui/EmptyState';
import { ErrorBanner } from '../../components/ui/ErrorBanner';
import { ListCard } from '../../components/ui/ListCard';
import { QueryFallback } from '../../components/ui/QueryState';
import { SectionHeader } from '../../components/ui/SectionHeader';
import { useOfflineReason } from '../../hooks/use-offline-reason';
import { usePolicies } from '../../hooks/use-policies';

export function LenderPoliciesScreen({ navigation }) {
  const query = usePolicies();
  const offlineReason = useOfflineReason();
  const [viewedPolicy, setViewedPolicy] = useState(null);

  function createPolicyFrom({ id, ...settings }) {
    setViewedPolicy(null);
    navigation.navigate('PolicyForm', { policy: { ...settings, name: '' } });
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title="Lender policies"
          subtitle="Shared with your whole team"
        />
      }
      onRefresh={query.refetch}
      footer={
        <ActionFooter>
          <Button
            label="New policy"
            icon={Plus}
            disabledReason={offlineReason}
            onPress={() => createPolicyFrom(STANDARD_POLICY)}
          />
        </ActionFooter>
      }
    >
      <SectionHeader title="Built in" />
      <PolicyList
        policies={BUILT_IN_POLICIES}
        icon={Scale}
        onSelect={setViewedPolicy}
      />
      <Banner
        tone="neutral"
        message="These two are general settings, not any lender’s policy. Check each lender’s current rules."
      />
      <TeamPolicies
        query={query}
        onSelect={policy => navigation.navigate('PolicyForm', { policy })}
      />
      {viewedPolicy && (
        <BottomSheet
          visible
          title={viewedPolicy.name}
          message="A built-in policy can’t be changed."
          onClose={() => setViewedPolicy(null)}
          footer={
            <Button
              label="Copy to a new policy"
              variant="secondary"
              disabledReason={offlineReason}
              onPress={() => createPolicyFrom(viewedPolicy)}
            />
          }
        >
          <PolicySettings policy={viewedPolicy} />
        </BottomSheet>
      )}
    </Screen>
  );
}

function TeamPolicies({ query, onSelect }) {
  if (!query.data && query.error) {
    return (
      <ErrorBanner
        error={query.error}
        title="We couldn’t load your team’s policies"
        onRetry={query.refetch}
      />
    );
  }
  if (!query.data) return <QueryFallback query={query} />;

  const policies = query.data.filter(
    policy => !BUILT_IN_POLICIES.includes(policy),
  );
  if (policies.length === 0) {
    return (
      <EmptyState
        icon={Landmark}
        title="Add your lenders"
        message="Each applicant’s Income tab then shows the total under every policy, side by side."
      />
    );
  }
  return (
    <>
      <SectionHeader title="Your team’s" detail={policies.length} />
      <PolicyList policies={policies} icon={Landmark} onSelect={onSelect} />
    </>
  );
}

function PolicyList({ policies, icon, onSelect }) {
  return (
    <ListCard>
      {policies.map(policy => (
        <AdaptiveListRow
          key={policy.id}
          icon={icon}
          title={policy.name}
          subtitle={`Overtime ${policy.defaultPcts.overtime}% · ${policy.casualWeeksPerYear} casual weeks`}
          showChevron
          onPress={() => onSelect(policy)}
        />
      ))}
    </ListCard>
  );
}
