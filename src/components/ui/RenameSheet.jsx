import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { z } from 'zod';
import { useFormSubmit } from '../../hooks/use-form-submit';
import { useOfflineReason } from '../../hooks/use-offline-reason';
import { useToast } from '../../hooks/use-toast';
import { BottomSheet } from './BottomSheet';
import { Button } from './Button';
import { ErrorBanner } from './ErrorBanner';
import { FormTextField } from './FormTextField';

/** Edits one name, checked by `nameSchema` and stored by `saveName`. Mount it only while it is open. */
export function RenameSheet({
  title,
  message,
  label,
  currentName,
  nameSchema,
  saveName,
  onClose,
}) {
  const showToast = useToast();
  const offlineReason = useOfflineReason();
  const form = useForm({
    resolver: zodResolver(z.object({ name: nameSchema })),
    defaultValues: { name: currentName },
  });
  const { submitForm, isSubmitting, error } = useFormSubmit(
    form,
    async ({ name }) => {
      await saveName(name);
      onClose();
      showToast({ title: 'Name saved' });
    },
  );

  return (
    <BottomSheet
      visible
      title={title}
      message={message}
      isSubmitting={isSubmitting}
      hasUnsavedChanges={form.formState.isDirty}
      onClose={onClose}
      footer={
        <Button
          label="Save"
          loading={isSubmitting}
          disabledReason={offlineReason}
          onPress={submitForm}
        />
      }
    >
      <FormTextField
        control={form.control}
        name="name"
        label={label}
        autoFocus
        autoCapitalize="words"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <ErrorBanner error={error} />
    </BottomSheet>
  );
}
