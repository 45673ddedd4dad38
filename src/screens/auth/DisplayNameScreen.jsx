import { zodResolver } from '@hookform/resolvers/zod';
import UserPen from 'lucide-react-native/icons/user-pen';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { displayNameSchema } from '../../../functions/domain/teams/schemas';
import { AuthHeading } from '../../components/auth/AuthHeading';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { Wordmark } from '../../components/auth/Wordmark';
import { Button } from '../../components/ui/Button';
import { ErrorBanner } from '../../components/ui/ErrorBanner';
import { FormTextField } from '../../components/ui/FormTextField';
import { useSession } from '../../contexts/session-context';
import { useFormSubmit } from '../../hooks/use-form-submit';
import { spacing } from '../../theme';

const formSchema = z.object({ displayName: displayNameSchema });

/** Asks for the user's name after the first sign-in. */
export function DisplayNameScreen() {
  const { user, updateDisplayName, signOut } = useSession();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { displayName: '' },
  });
  const { submitForm, isSubmitting, error } = useFormSubmit(form, values =>
    updateDisplayName(values.displayName),
  );

  return (
    <AuthLayout>
      <Wordmark />
      <AuthHeading icon={UserPen} title="What’s your name?">
        Lenders see it on your reports and in each audit trail. You can change
        it later in Settings.
      </AuthHeading>
      <FormTextField
        control={form.control}
        name="displayName"
        label="Full name"
        hint={`Signed in as ${user.email}`}
        autoFocus
        autoCapitalize="words"
        autoComplete="name"
        enterKeyHint="done"
        onSubmitEditing={submitForm}
      />
      <ErrorBanner error={error} title="We couldn’t save your name" />
      <View style={styles.actions}>
        <Button label="Continue" loading={isSubmitting} onPress={submitForm} />
        <Button
          label="Use another email"
          variant="text"
          size="medium"
          onPress={() => signOut()}
        />
      </View>
    </AuthLayout>
  );
}

const styles = StyleSheet.create({ actions: { gap: spacing.sm } });
