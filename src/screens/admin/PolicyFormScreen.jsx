import { zodResolver } from '@hookform/resolvers/zod';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { policySchema } from '../../../functions/domain/policies';
import { ActionFooter } from '../../components/layout/ActionFooter';
import { Screen } from '../../components/layout/Screen';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { UnsavedChangesGuard } from '../../components/layout/UnsavedChangesGuard';
import { PolicyFields } from '../../components/team/PolicyFields';
import { Button } from '../../components/ui/Button';
import { ConfirmActionSheet } from '../../components/ui/ConfirmActionSheet';
import { ErrorBanner } from '../../components/ui/ErrorBanner';
import { IconButton } from '../../components/ui/IconButton';
import { useAction } from '../../hooks/use-action';
import { useFormSubmit } from '../../hooks/use-form-submit';
import { useOfflineReason } from '../../hooks/use-offline-reason';
import { useScreenExit } from '../../hooks/use-screen-exit';
import { useToast } from '../../hooks/use-toast';
import { spacing } from '../../theme';

// Inputs hold text; policySchema converts it back to numbers.
function getFormValues(policy) {
  return {
    ...policy,
    casualWeeksPerYear: String(policy.casualWeeksPerYear),
    growthCapPct: String(policy.growthCapPct ?? ''),
    defaultPcts: Object.fromEntries(
      Object.entries(policy.defaultPcts).map(([category, percent]) => [
        category,
        String(percent),
      ]),
    ),
  };
}

/** Edits `route.params.policy`, or creates it when it has no id. */
export function PolicyFormScreen({ route }) {
  const { policy } = route.params;
  const saveAction = useAction('savePolicy');
  const showToast = useToast();
  const offlineReason = useOfflineReason();
  const { isExiting, exitScreen } = useScreenExit();
  const [isDeleting, setIsDeleting] = useState(false);
  const form = useForm({
    resolver: zodResolver(policySchema),
    defaultValues: getFormValues(policy),
  });
  const { submitForm, isSubmitting, error } = useFormSubmit(
    form,
    async values => {
      await saveAction.mutateAsync({
        ...(policy.id && { policyId: policy.id }),
        policy: values,
      });
      showToast({ title: 'Policy saved' });
      exitScreen();
    },
  );

  return (
    <Screen
      contentStyle={styles.content}
      header={
        <ScreenHeader
          title={policy.id ? 'Edit policy' : 'New policy'}
          leading="close"
          trailing={
            policy.id && (
              <IconButton
                icon={Trash}
                label="Delete policy"
                color="danger"
                onPress={() => setIsDeleting(true)}
                style={styles.deleteButton}
              />
            )
          }
        />
      }
      footer={
        <ActionFooter>
          <ErrorBanner error={error} title="We couldn’t save this policy" />
          <Button
            label="Save policy"
            loading={isSubmitting}
            disabledReason={offlineReason}
            onPress={submitForm}
          />
        </ActionFooter>
      }
    >
      <PolicyFields control={form.control} />
      <UnsavedChangesGuard
        hasUnsavedChanges={form.formState.isDirty && !isExiting}
      />
      {isDeleting && (
        <ConfirmActionSheet
          icon={Trash}
          tone="danger"
          title={`Delete ${policy.name}?`}
          message="Applicants that use it return to Standard. Reports already generated don’t change."
          confirmLabel="Delete policy"
          cancelLabel="Keep policy"
          actionName="deletePolicy"
          payload={{ policyId: policy.id }}
          successToast={{ title: 'Policy deleted' }}
          onSuccess={exitScreen}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.xl, paddingTop: spacing.xl },
  deleteButton: { marginRight: -spacing.sm },
});
