import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { useAuthStore } from '@/hooks/useApp';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useToast } from '@/hooks/useToast';
import { LOGIN_CODE_LENGTH, LOGIN_CODE_LIFETIME_MINUTES } from '@/logic/auth/login';
import { LoginCodeField } from './LoginCodeField';
import { OnboardingStep } from './OnboardingStep';
import { getSignInErrorMessage } from './signInMessages';

export function CodeScreen({ email }: { email: string }) {
  const requestCode = useAuthStore((state) => state.requestCode);
  const verifyCode = useAuthStore((state) => state.verifyCode);
  const showToast = useToast();
  const [code, setCode] = useState('');
  const verify = useAsyncAction((digits: string) => verifyCode(email, digits));
  const resend = useAsyncAction(async () => {
    verify.clearError();
    await requestCode(email);
    setCode('');
    showToast('We sent you a new code.');
  });

  function handleChange(digits: string) {
    if (digits === code) return;
    setCode(digits);
    verify.clearError();
    resend.clearError();
    if (digits.length === LOGIN_CODE_LENGTH) void verify.runAction(digits);
  }

  return (
    <OnboardingStep
      canGoBack
      title="Check your"
      accentTitle="inbox"
      message={`Enter the code we sent to ${email}. It works for ${LOGIN_CODE_LIFETIME_MINUTES} minutes.`}
      footer={
        <Button
          label="Sign in"
          isDisabled={code.length < LOGIN_CODE_LENGTH}
          isLoading={verify.isPending}
          onPress={() => verify.runAction(code)}
        />
      }
    >
      <View style={styles.field}>
        <LoginCodeField value={code} isInvalid={Boolean(verify.error)} onChange={handleChange} />
        <FieldError message={getSignInErrorMessage(verify.error ?? resend.error)} />
        <Button
          label="Send a new code"
          variant="plain"
          isLoading={resend.isPending}
          onPress={resend.runAction}
        />
      </View>
    </OnboardingStep>
  );
}

const styles = StyleSheet.create({ field: { gap: 12 } });
