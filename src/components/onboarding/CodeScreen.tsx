import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { FieldError } from '@/components/ui/FieldError';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { hasCallErrorCode } from '@/firebase/callFunction';
import { useAuthStore } from '@/hooks/useApp';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useToast } from '@/hooks/useToast';
import {
  LOGIN_CODE_LENGTH,
  LOGIN_CODE_LIFETIME_MINUTES,
  MAX_LOGIN_CODE_ATTEMPT_COUNT,
} from '@/logic/auth/login';
import { LoginCodeField } from './LoginCodeField';
import { OnboardingStep } from './OnboardingStep';
import { getSignInErrorMessage, NO_ATTEMPTS_LEFT_MESSAGE } from './signInMessages';

export function CodeScreen({ email }: { email: string }) {
  const requestCode = useAuthStore((state) => state.requestCode);
  const verifyCode = useAuthStore((state) => state.verifyCode);
  const showToast = useToast();
  const [code, setCode] = useState('');
  // The server's reply does not distinguish a wrong code from one that has no attempts left.
  const [failedAttemptCount, setFailedAttemptCount] = useState(0);
  const verify = useAsyncAction(async (digits: string) => {
    try {
      await verifyCode(email, digits);
    } catch (error) {
      if (hasCallErrorCode(error, 'permission-denied')) setFailedAttemptCount((count) => count + 1);
      throw error;
    }
  });
  const resend = useAsyncAction(async () => {
    verify.clearError();
    await requestCode(email);
    setCode('');
    setFailedAttemptCount(0);
    showToast('We sent you a new code.');
  });
  const hasAttemptsLeft = failedAttemptCount < MAX_LOGIN_CODE_ATTEMPT_COUNT;
  const errorMessage =
    !hasAttemptsLeft && !resend.error
      ? NO_ATTEMPTS_LEFT_MESSAGE
      : getSignInErrorMessage(verify.error ?? resend.error);
  const resendButton = (
    <Button
      label="Send a new code"
      variant={hasAttemptsLeft ? 'plain' : 'primary'}
      isLoading={resend.isPending}
      onPress={resend.runAction}
    />
  );

  function handleChange(digits: string) {
    if (digits === code) return;
    setCode(digits);
    verify.clearError();
    resend.clearError();
    if (digits.length === LOGIN_CODE_LENGTH) void verify.runAction(digits);
  }

  return (
    <OnboardingStep
      header={<ScreenHeader />}
      title="Check your"
      accentTitle="inbox"
      message={`Enter the code we sent to ${email}. It works for ${LOGIN_CODE_LIFETIME_MINUTES} minutes.`}
      footer={
        hasAttemptsLeft ? (
          <Button
            label="Sign in"
            isDisabled={code.length < LOGIN_CODE_LENGTH}
            isLoading={verify.isPending}
            onPress={() => verify.runAction(code)}
          />
        ) : (
          resendButton
        )
      }
    >
      <LoginCodeField value={code} isInvalid={Boolean(verify.error)} onChange={handleChange} />
      <FieldError message={errorMessage} />
      {hasAttemptsLeft && resendButton}
    </OnboardingStep>
  );
}
