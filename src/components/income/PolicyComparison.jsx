import Check from 'lucide-react-native/icons/check';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { assessIncome } from '../../../functions/domain/income';
import {
  formatDollars,
  subtractDisplayedDollars,
} from '../../../functions/domain/money';
import { useEditAccess } from '../../hooks/use-edit-access';
import { useIsLargeText } from '../../hooks/use-is-large-text';
import { usePolicies } from '../../hooks/use-policies';
import { spacing } from '../../theme';
import { PolicySettings } from '../team/PolicySettings';
import { BottomSheet } from '../ui/BottomSheet';
import { Card } from '../ui/Card';
import { ConfirmActionSheet } from '../ui/ConfirmActionSheet';
import { ListCard } from '../ui/ListCard';
import { SectionHeader } from '../ui/SectionHeader';
import { StatusChip } from '../ui/StatusChip';
import { Text } from '../ui/Text';
import { IncomeChangeRow } from './IncomeChangeRow';

/** The applicant's total under each lender policy. A card opens the policy's settings, where the owner can choose it. */
export function PolicyComparison({ file, annualIncomeCents }) {
  const { applicant, documents } = file;
  const isLargeText = useIsLargeText();
  const policies = usePolicies().data;
  const [openPolicyId, setOpenPolicyId] = useState(null);
  const results = useMemo(
    () =>
      (policies ?? []).map(policy => ({
        policy,
        totalCents: assessIncome({ applicant, documents, policy })
          .annualIncomeCents,
      })),
    [applicant, documents, policies],
  );
  const openResult = results.find(({ policy }) => policy.id === openPolicyId);

  return (
    <>
      <SectionHeader title="Lender policies" detail="Annual income" />
      <View style={styles.cards}>
        {results.map(({ policy, totalCents }) => {
          const isChosen = policy.id === file.policy.id;
          const differenceCents = subtractDisplayedDollars(
            totalCents,
            annualIncomeCents,
          );
          return (
            <Card
              key={policy.id}
              aria-selected={isChosen}
              tone={isChosen ? 'primary' : undefined}
              onPress={() => setOpenPolicyId(policy.id)}
              style={[styles.card, isLargeText && styles.wideCard]}
            >
              <Text
                variant="bodySmall"
                weight="semibold"
                color={isChosen ? 'primary' : 'textSecondary'}
                numberOfLines={2}
              >
                {policy.name}
              </Text>
              <Text variant="title">{formatDollars(totalCents)}</Text>
              {isChosen ? (
                <StatusChip tone="primary" icon={Check} label="In use" />
              ) : (
                <StatusChip
                  label={
                    differenceCents === 0
                      ? 'Same total'
                      : formatDollars(differenceCents, { isSigned: true })
                  }
                />
              )}
            </Card>
          );
        })}
      </View>
      {openResult && (
        <PolicySheet
          file={file}
          {...openResult}
          currentCents={annualIncomeCents}
          onClose={() => setOpenPolicyId(null)}
        />
      )}
    </>
  );
}

function PolicySheet({ file, policy, totalCents, currentCents, onClose }) {
  const { isOwner } = useEditAccess(file.applicant);
  // Fixed on opening, so that the sheet does not change while the choice is being saved.
  const [isChosen] = useState(policy.id === file.policy.id);
  const details = (
    <>
      <ListCard>
        <IncomeChangeRow fromCents={currentCents} toCents={totalCents} />
      </ListCard>
      <PolicySettings policy={policy} currentPolicy={file.policy} />
    </>
  );

  if (isChosen || !isOwner) {
    return (
      <BottomSheet visible title={policy.name} onClose={onClose}>
        {details}
      </BottomSheet>
    );
  }
  return (
    <ConfirmActionSheet
      actionName="choosePolicy"
      payload={{ applicantId: file.applicant.id, policyId: policy.id }}
      title={policy.name}
      message="Percentages that you changed still apply. The choice is recorded in the audit trail, and the next report names it."
      confirmLabel="Use this policy"
      successToast={{ title: `Now using ${policy.name}` }}
      onClose={onClose}
    >
      {details}
    </ConfirmActionSheet>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  card: {
    flexGrow: 1,
    flexBasis: '45%',
    alignItems: 'flex-start',
    justifyContent: 'space-between',
    gap: spacing.xs,
  },
  wideCard: { flexBasis: '100%' },
});
