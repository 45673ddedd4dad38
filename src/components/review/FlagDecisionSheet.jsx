import { zodResolver } from '@hookform/resolvers/zod';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { FLAG_STATE_LABELS, isOpen } from '../../../functions/domain/checks';
import { formatDate, getLocalDate } from '../../../functions/domain/dates';
import { flagNoteSchema } from '../../../functions/domain/review';
import { useAction } from '../../hooks/use-action';
import { useHaptics } from '../../hooks/use-haptics';
import { useToast } from '../../hooks/use-toast';
import { Banner } from '../ui/Banner';
import { BottomSheet } from '../ui/BottomSheet';
import { Button } from '../ui/Button';
import { ErrorBanner } from '../ui/ErrorBanner';
import { Field } from '../ui/Field';
import { FormTextField } from '../ui/FormTextField';
import { SegmentedControl } from '../ui/SegmentedControl';
import { StatusChip } from '../ui/StatusChip';
import { FlagEvidence } from './FlagEvidence';

const decisionSchema = z.object({ note: flagNoteSchema });

const STATE_OPTIONS = [
  { value: 'resolved', label: 'Resolve', icon: Check },
  { value: 'dismissed', label: 'Dismiss', icon: Minus },
];

/** Shows a flag's evidence and lets the file's owner resolve or dismiss it with a note. */
export function FlagDecisionSheet({
  flag,
  initialState,
  file,
  access,
  onClose,
}) {
  const navigation = useNavigation();
  // The sheet hides while an evidence page is open above this screen; the note is kept here.
  const isScreenFocused = useIsFocused();
  const haptics = useHaptics();
  const showToast = useToast();
  const decideFlag = useAction('decideFlag');
  const [state, setState] = useState(initialState);
  const { control, handleSubmit, formState } = useForm({
    defaultValues: { note: flag.note ?? '' },
    resolver: zodResolver(decisionSchema),
  });
  const applicantId = file.applicant.id;

  function submitDecision({ note }) {
    decideFlag.mutate(
      {
        applicantId,
        flagId: flag.id,
        fingerprint: flag.fingerprint,
        state,
        note,
      },
      {
        onSuccess() {
          onClose();
          showToast({ title: `Flag ${state}`, message: flag.title });
        },
      },
    );
  }

  function openEvidence({ documentId, pageNumber, boundingBox }) {
    navigation.push('PageViewer', {
      applicantId,
      documentId,
      source: { pageNumber, boundingBox },
      canOpenReview: documentId !== flag.documentId,
    });
  }

  return (
    <BottomSheet
      visible={isScreenFocused}
      header={<StatusChip status={flag.severity} />}
      title={flag.title}
      message={isOpen(flag) ? undefined : flag.message}
      isSubmitting={decideFlag.isPending}
      hasUnsavedChanges={formState.isDirty}
      onClose={onClose}
      footer={
        access.isOwner && (
          <>
            <ErrorBanner error={decideFlag.error} />
            <Button
              label={state === 'resolved' ? 'Resolve flag' : 'Dismiss flag'}
              loading={decideFlag.isPending}
              disabledReason={access.disabledReason}
              onPress={handleSubmit(submitDecision, haptics.playError)}
            />
          </>
        )
      }
    >
      <FlagEvidence
        flag={flag}
        documents={file.documents}
        onOpen={openEvidence}
      />
      {!isOpen(flag) && (
        <Banner
          tone="neutral"
          title={`${FLAG_STATE_LABELS[flag.state]} by ${flag.resolvedByName} on ${formatDate(getLocalDate(flag.resolvedAt))}`}
          message={access.isOwner ? undefined : flag.note}
        />
      )}
      {access.isOwner && (
        <>
          <Field hint="Resolve if it’s explained. Dismiss if it doesn’t apply.">
            <SegmentedControl
              label="Decision"
              options={STATE_OPTIONS}
              value={state}
              onChange={setState}
            />
          </Field>
          <FormTextField
            control={control}
            name="note"
            label="Note (required)"
            labelDetail="Shown in the report"
            placeholder="Say what you checked and found"
            multiline
          />
        </>
      )}
    </BottomSheet>
  );
}
