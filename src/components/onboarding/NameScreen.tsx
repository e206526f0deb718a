import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { SAVE_FAILED_MESSAGE } from '@/components/ui/messages';
import { TextField } from '@/components/ui/TextField';
import { useProfileStore } from '@/hooks/useAccount';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { MAX_DISPLAY_NAME_LENGTH } from '@/logic/profile/profile';
import { OnboardingStep } from './OnboardingStep';

export function NameScreen() {
  const updateSettings = useProfileStore((state) => state.updateSettings);
  const [text, setText] = useState('');
  const displayName = text.trim();
  const save = useAsyncAction(async () => {
    if (displayName !== '') await updateSettings({ displayName });
  });
  return (
    <OnboardingStep
      title="What do they"
      accentTitle="call you?"
      message="Your squad sees this name on the leaderboard. You can change it in Settings."
      footer={
        <Button
          label="Continue"
          isDisabled={displayName === ''}
          isLoading={save.isPending}
          onPress={save.runAction}
        />
      }
    >
      <TextField
        label="Your name"
        value={text}
        error={save.error ? SAVE_FAILED_MESSAGE : null}
        onChangeText={setText}
        onSubmitEditing={() => save.runAction()}
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        autoFocus
        autoCapitalize="words"
        autoComplete="given-name"
        returnKeyType="done"
      />
    </OnboardingStep>
  );
}
