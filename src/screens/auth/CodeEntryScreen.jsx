import { useMutation } from '@tanstack/react-query';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import MailCheck from 'lucide-react-native/icons/mail-check';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SIGN_IN_CODE_LENGTH } from '../../../functions/domain/teams/schemas';
import { AuthHeading } from '../../components/auth/AuthHeading';
import { AuthLayout } from '../../components/auth/AuthLayout';
import { Button } from '../../components/ui/Button';
import { CodeInput } from '../../components/ui/CodeInput';
import { ErrorBanner } from '../../components/ui/ErrorBanner';
import { IconButton } from '../../components/ui/IconButton';
import { Text } from '../../components/ui/Text';
import { useSession } from '../../contexts/session-context';
import { useCountdown } from '../../hooks/use-countdown';
import { useHaptics } from '../../hooks/use-haptics';
import { useToast } from '../../hooks/use-toast';
import { spacing } from '../../theme';

const CODE_REFUSAL_REASONS = ['codeIncorrect', 'codeExpired'];

function formatCountdown(seconds) {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

export function CodeEntryScreen({ navigation, route }) {
  const { email, resendAfterSeconds } = route.params;
  const { requestCode, verifyCode } = useSession();
  const haptics = useHaptics();
  const showToast = useToast();
  const [code, setCode] = useState('');
  const { remainingSeconds, restartCountdown } =
    useCountdown(resendAfterSeconds);

  const verification = useMutation({
    mutationFn: typedCode => verifyCode(email, typedCode),
    onError: () => haptics.playError(),
  });
  const resend = useMutation({
    mutationFn: () => requestCode(email),
    onSuccess(result) {
      setCode('');
      verification.reset();
      restartCountdown(result.resendAfterSeconds);
      showToast({
        title: 'New code sent',
        message: 'The earlier code no longer works.',
      });
    },
  });

  const isSigningIn = verification.isPending || verification.isSuccess;
  const isCodeRefused = CODE_REFUSAL_REASONS.includes(
    verification.error?.reason,
  );
  const requestError = isCodeRefused ? null : verification.error;

  function handleChangeCode(typedCode) {
    if (isSigningIn) return;
    setCode(typedCode);
    if (typedCode.length === SIGN_IN_CODE_LENGTH)
      verification.mutate(typedCode);
    else verification.reset();
  }

  return (
    <AuthLayout>
      <IconButton
        icon={ChevronLeft}
        label="Back"
        onPress={() => navigation.goBack()}
        style={styles.backButton}
      />
      <AuthHeading icon={MailCheck} title="Check your email">
        Enter the {SIGN_IN_CODE_LENGTH}-digit code we sent to{'\n'}
        <Text weight="semibold">{email}</Text>
      </AuthHeading>
      <CodeInput
        label="Sign-in code"
        length={SIGN_IN_CODE_LENGTH}
        value={code}
        onChangeText={handleChangeCode}
        error={isCodeRefused ? verification.error.message : undefined}
        autoFocus
      />
      <ErrorBanner
        error={requestError}
        title="We couldn’t sign you in"
        networkMessage="Check your connection, then try again. You don’t need to retype the code."
      />
      <ErrorBanner error={resend.error} title="We couldn’t send a new code" />
      <View style={styles.actions}>
        <Button
          label={requestError ? 'Try again' : 'Sign in'}
          icon={requestError ? RotateCw : undefined}
          loading={isSigningIn}
          disabled={code.length < SIGN_IN_CODE_LENGTH || isCodeRefused}
          onPress={() => verification.mutate(code)}
        />
        {remainingSeconds > 0 ? (
          <Text
            color="textSecondary"
            align="center"
            tabular
            style={styles.countdown}
          >
            Send a new code in {formatCountdown(remainingSeconds)}
          </Text>
        ) : (
          <Button
            label="Send a new code"
            variant="text"
            size="medium"
            loading={resend.isPending}
            onPress={() => resend.mutate()}
          />
        )}
      </View>
    </AuthLayout>
  );
}

const styles = StyleSheet.create({
  backButton: { marginLeft: -spacing.xl, marginVertical: -spacing.sm },
  actions: { gap: spacing.sm },
  countdown: { paddingVertical: spacing.md },
});
