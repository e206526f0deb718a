import { router } from 'expo-router';
import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { TextField } from '@/components/ui/TextField';
import { useAuthStore } from '@/hooks/useApp';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { emailSchema } from '@/logic/auth/login';
import { OnboardingStep } from './OnboardingStep';
import { getSignInErrorMessage, INVALID_EMAIL_MESSAGE } from './signInMessages';

/** Prevents a line break at its position. */
const WORD_JOINER = '\u2060';

export function EmailScreen() {
  const requestCode = useAuthStore((state) => state.requestCode);
  const [text, setText] = useState('');
  const [isInvalid, setIsInvalid] = useState(false);
  const submit = useAsyncAction(async () => {
    const { data: email } = emailSchema.safeParse(text);
    setIsInvalid(email === undefined);
    if (email === undefined) return;
    await requestCode(email);
    router.push({ pathname: '/code', params: { email } });
  });

  function handleChangeText(newText: string) {
    setText(newText);
    setIsInvalid(false);
    submit.clearError();
  }

  return (
    <OnboardingStep
      header={<ScreenHeader />}
      title="What's your"
      accentTitle={`e-${WORD_JOINER}mail?`}
      message="We'll send you a six-digit code. New or returning, there's no password to remember."
      footer={<Button label="Send code" isLoading={submit.isPending} onPress={submit.runAction} />}
    >
      <TextField
        label="E-mail address"
        value={text}
        error={isInvalid ? INVALID_EMAIL_MESSAGE : getSignInErrorMessage(submit.error)}
        onChangeText={handleChangeText}
        onSubmitEditing={() => submit.runAction()}
        autoFocus
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        inputMode="email"
        returnKeyType="send"
      />
    </OnboardingStep>
  );
}
