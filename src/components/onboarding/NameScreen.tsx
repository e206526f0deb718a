import { useState } from 'react';
import { Button } from '@/components/ui/Button';
import { SAVE_FAILED_MESSAGE } from '@/components/ui/messages';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { TextField } from '@/components/ui/TextField';
import { useProfileStore } from '@/hooks/useAccount';
import { useAuthStore } from '@/hooks/useApp';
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
  // This step follows sign-in, so the way back to another address is to sign out.
  const signOut = useAsyncAction(useAuthStore((state) => state.signOut));
  return (
    <OnboardingStep
      header={<ScreenHeader onBack={signOut.runAction} />}
      title="What do they"
      accentTitle={'call\u00A0you?'}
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
