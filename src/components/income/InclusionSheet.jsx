import History from 'lucide-react-native/icons/history';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import {
  assessIncome,
  findComponentById,
  updateInclusionOverrides,
} from '../../../functions/domain/income';
import { formatDollars } from '../../../functions/domain/money';
import { lowerFirst } from '../../../functions/domain/text';
import { useAction } from '../../hooks/use-action';
import { useToast } from '../../hooks/use-toast';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { ErrorBanner } from '../ui/ErrorBanner';
import { Icon } from '../ui/Icon';
import { ListCard } from '../ui/ListCard';
import { Text } from '../ui/Text';
import { ValueRow } from '../ui/ValueRow';
import { IncomeChangeRow } from './IncomeChangeRow';
import { PercentStepper } from './PercentStepper';

/** Changes the percentage of `component`, and shows the effect on the total before it is saved. */
export function InclusionSheet({
  file,
  assessment,
  component,
  disabledReason,
  onClose,
}) {
  const showToast = useToast();
  const setInclusion = useAction('setInclusion');
  const storedOverridePct = component.isOverridden
    ? component.includePct
    : null;
  const [overridePct, setOverridePct] = useState(storedOverridePct);

  // The whole file is reassessed, because an add-back's percentage can change which tax year counts.
  const preview = useMemo(() => {
    const inclusionOverrides = updateInclusionOverrides(
      file.applicant.inclusionOverrides,
      component,
      overridePct,
    );
    return assessIncome({
      ...file,
      applicant: { ...file.applicant, inclusionOverrides },
    });
  }, [file, component, overridePct]);
  const { annualCents, includePct, includedCents } = findComponentById(
    preview.components,
    component.id,
  );

  function saveInclusion() {
    if (overridePct === storedOverridePct) {
      onClose();
      return;
    }
    setInclusion.mutate(
      {
        applicantId: file.applicant.id,
        componentId: component.id,
        includePct: overridePct,
      },
      {
        onSuccess() {
          onClose();
          showToast({ title: `${component.label} included at ${includePct}%` });
        },
      },
    );
  }

  return (
    <BottomSheet
      visible
      title={`Include ${lowerFirst(component.label)}`}
      message={component.defaultReason}
      isSubmitting={setInclusion.isPending}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={setInclusion.error} />
          <Button
            label="Save"
            loading={setInclusion.isPending}
            disabledReason={disabledReason}
            onPress={saveInclusion}
          />
        </>
      }
    >
      <PercentStepper value={includePct} onChange={setOverridePct} />
      <ListCard aria-live="polite">
        <ValueRow
          label={`${formatDollars(annualCents)} × ${includePct}%`}
          value={formatDollars(includedCents)}
        />
        <IncomeChangeRow
          fromCents={assessment.annualIncomeCents}
          toCents={preview.annualIncomeCents}
        />
      </ListCard>
      <View style={styles.note}>
        <Icon icon={History} size={16} color="textSecondary" />
        <Text variant="bodySmall" color="textSecondary" style={styles.noteText}>
          This change is recorded in the audit trail.
        </Text>
      </View>
      {component.isOverridden && overridePct !== null && (
        <Button
          label={`Use the default, ${component.defaultPct}%`}
          variant="secondary"
          size="medium"
          onPress={() => setOverridePct(null)}
        />
      )}
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  noteText: { flex: 1 },
});
