import { zodResolver } from '@hookform/resolvers/zod';
import Mail from 'lucide-react-native/icons/mail';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useForm } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import { emailSchema } from '../../../functions/domain/teams/schemas';
import { AuthHeading } from '../../components/auth/AuthHeading';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { SignInIllustration } from '../../components/auth/SignInIllustration';
import { Wordmark } from '../../components/auth/Wordmark';
import { Button } from '../../components/ui/Button';
import { ErrorBanner } from '../../components/ui/ErrorBanner';
import { FormTextField } from '../../components/ui/FormTextField';
import { Text } from '../../components/ui/Text';
import { useSession } from '../../contexts/session-context';
import { useFormSubmit } from '../../hooks/use-form-submit';
import { useCanFitIllustration } from '../../hooks/use-can-fit-illustration';
import { spacing } from '../../theme';

const formSchema = z.object({ email: emailSchema });

export function SignInScreen({ navigation }) {
  const { requestCode } = useSession();
  const canFitIllustration = useCanFitIllustration();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { email: '' },
  });
  const { submitForm, isSubmitting, error } = useFormSubmit(
    form,
    async ({ email }) => {
      const { resendAfterSeconds } = await requestCode(email);
      navigation.navigate('CodeEntry', { email, resendAfterSeconds });
    },
  );

  return (
    <AuthLayout>
      <Wordmark />
      {canFitIllustration && <SignInIllustration />}
      <AuthHeading
        title={
          <>
            Income evidence,{'\n'}
            <Text color="primary">ready for the lender.</Text>
          </>
        }
      >
        Upload the documents, check each figure against its page and share one
        clear report.
      </AuthHeading>
      <View style={styles.form}>
        <FormTextField
          control={form.control}
          name="email"
          label="Work email"
          placeholder="you@brokerage.com.au"
          icon={Mail}
          inputMode="email"
          autoCapitalize="none"
          autoComplete="email"
          autoCorrect={false}
          enterKeyHint="go"
          onSubmitEditing={submitForm}
        />
        <ErrorBanner error={error} title="We couldn’t send a code" />
        <Button
          label={error ? 'Try again' : 'Sign in with an emailed code'}
          icon={error ? RotateCw : undefined}
          loading={isSubmitting}
          onPress={submitForm}
        />
      </View>
      <Text variant="caption" color="textSecondary" align="center">
        AI output is for reference only and may be wrong, so check every result.
        It is not financial, legal or credit advice. Attesta makes no lending
        decisions.
      </Text>
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  form: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.sm },
});
