import { zodResolver } from '@hookform/resolvers/zod';
import Mail from 'lucide-react-native/icons/mail';
import { useForm } from 'react-hook-form';
import { Keyboard, StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { emailSchema } from '../../../functions/domain/teams/schemas';
import { useAction } from '../../hooks/use-action';
import { useFormSubmit } from '../../hooks/use-form-submit';
import { useIsLargeText } from '../../hooks/use-is-large-text';
import { useToast } from '../../hooks/use-toast';
import { spacing } from '../../theme';
import { Button } from '../ui/Button';
import { Field } from '../ui/Field';
import { FormTextField } from '../ui/FormTextField';

const formSchema = z.object({ email: emailSchema });

export function InviteForm({ disabledReason }) {
  const inviteAction = useAction('inviteMember');
  const showToast = useToast();
  const isLargeText = useIsLargeText();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: '' },
  });
  const { submitForm, isSubmitting, error } = useFormSubmit(
    form,
    async ({ email }) => {
      await inviteAction.mutateAsync({ email });
      form.reset();
      Keyboard.dismiss();
      showToast({ title: 'Invitation sent', message: `We emailed ${email}.` });
    },
  );

  return (
    <Field
      hint={disabledReason}
      error={(form.formState.errors.email ?? error)?.message}
    >
      <View style={[styles.controls, !isLargeText && styles.row]}>
        <FormTextField
          control={form.control}
          name="email"
          showsErrorMessage={false}
          accessibilityLabel="Colleague’s work email"
          placeholder="Work email"
          icon={Mail}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          enterKeyHint="send"
          disabled={Boolean(disabledReason)}
          onSubmitEditing={submitForm}
          style={!isLargeText && styles.field}
        />
        <Button
          label="Invite"
          size="medium"
          loading={isSubmitting}
          disabled={Boolean(disabledReason)}
          onPress={submitForm}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm },
  row: { flexDirection: 'row' },
  field: { flex: 1 },
});
