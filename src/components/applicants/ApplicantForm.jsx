import { zodResolver } from '@hookform/resolvers/zod';
import ShieldOff from 'lucide-react-native/icons/shield-off';
import { useRef } from 'react';
import { useForm } from 'react-hook-form';
import { Keyboard, StyleSheet } from 'react-native';
import { formatAbn } from '../../../functions/domain/abn';
import { applicantSchema } from '../../../functions/domain/applicants/schema';
import { getLocalDate } from '../../../functions/domain/dates';
import { useFormSubmit } from '../../hooks/use-form-submit';
import { useIsOnline } from '../../hooks/use-is-online';
import { useSaveApplicant } from '../../hooks/use-save-applicant';
import { spacing } from '../../theme';
import { ActionFooter } from '../layout/ActionFooter';
import { Screen } from '../layout/Screen';
import { UnsavedChangesGuard } from '../layout/UnsavedChangesGuard';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { ErrorBanner } from '../ui/ErrorBanner';
import { ApplicantFields } from './ApplicantFields';
import { ConsentField } from './ConsentField';

function getFormValues(applicant = {}) {
  return {
    givenName: applicant.givenName ?? '',
    familyName: applicant.familyName ?? '',
    type: applicant.type ?? 'payg',
    employerName: applicant.employerName ?? '',
    abn: formatAbn(applicant.abn ?? ''),
    consentGiven: applicant.consentGiven ?? false,
    consentDate: applicant.consentGiven
      ? applicant.consentDate
      : getLocalDate(),
  };
}

/**
 * Edits `applicant`, or creates one without it. `children` follow the fields.
 * `isExiting` lets the screen close without the unsaved-changes question.
 */
export function ApplicantForm({
  header,
  applicant,
  isExiting,
  onSaved,
  children,
}) {
  const isOnline = useIsOnline();
  const scrollRef = useRef(null);
  const saveMutation = useSaveApplicant(applicant);

  // A change from another device updates only the fields not edited here.
  const form = useForm({
    resolver: zodResolver(applicantSchema),
    values: getFormValues(applicant),
    resetOptions: { keepDirtyValues: true },
  });

  // The form focuses an invalid text field itself; consent has no input to focus.
  function revealConsentError(errors) {
    if (Object.keys(errors).every(name => name.startsWith('consent'))) {
      Keyboard.dismiss();
      scrollRef.current.scrollToEnd();
    }
  }

  const { submitForm, isSubmitting, error } = useFormSubmit(
    form,
    async values => onSaved(await saveMutation.mutateAsync(values)),
    { onInvalid: revealConsentError },
  );

  return (
    <Screen
      header={header}
      scrollRef={scrollRef}
      contentStyle={styles.content}
      footer={
        <ActionFooter>
          <ErrorBanner error={error} title="We couldn’t save this applicant" />
          <Button
            label="Save applicant"
            loading={isSubmitting}
            disabledReason={
              isOnline ? null : 'Editing is paused while you’re offline.'
            }
            onPress={submitForm}
          />
        </ActionFooter>
      }
    >
      {applicant?.consentGiven === false && (
        <Banner
          tone="warning"
          icon={ShieldOff}
          title="Consent was withdrawn"
          message="To carry on with this file, record the client’s new consent below."
        />
      )}
      <ApplicantFields form={form} disabled={!isOnline} />
      <ConsentField control={form.control} disabled={!isOnline} />
      {children}
      <UnsavedChangesGuard
        hasUnsavedChanges={form.formState.isDirty && !isExiting}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // The bottom padding leaves room for the consent error that a scroll reveals.
  content: { gap: spacing.xl, paddingTop: spacing.xl, paddingBottom: 40 },
});
