import { TextEntrySheet } from '@/components/ui/TextEntrySheet';
import type { TextFieldProps } from '@/components/ui/TextField';
import { useProfileStore } from '@/hooks/useAccount';
import { MAX_DISPLAY_NAME_LENGTH } from '@/logic/profile/profile';
import { createSettingFields, parseSettingText, type TextSettingName } from '@/logic/settings/settingFields';

const SHEETS: Record<TextSettingName, { title: string; field: TextFieldProps }> = {
  displayName: {
    title: 'Your name',
    field: {
      label: 'Name',
      hint: 'Your squad sees this name on the leaderboard.',
      maxLength: MAX_DISPLAY_NAME_LENGTH,
      autoCapitalize: 'words',
    },
  },
  birthYear: {
    title: 'Your birth year',
    field: {
      label: 'Year',
      hint: 'Sets your max heart rate and estimated calories, in past games too. Leave it empty to remove it.',
      inputMode: 'numeric',
    },
  },
  weightKg: {
    title: 'Your weight',
    field: {
      label: 'Weight in kg',
      hint: "Estimates calories when your watch doesn't, in past games too. Leave it empty to remove it.",
      inputMode: 'decimal',
    },
  },
  maxHrOverride: {
    title: 'Your max heart rate',
    field: {
      label: 'Beats per minute',
      hint: 'Sets your zones and effort, in past games too. Leave it empty to work it out from your age.',
      inputMode: 'numeric',
    },
  },
};

export function SettingEntrySheet({ name, onClose }: { name: TextSettingName; onClose(): void }) {
  const value = useProfileStore((state) => state.profile[name]);
  const updateSettings = useProfileStore((state) => state.updateSettings);
  const field = createSettingFields(new Date().getFullYear())[name];
  return (
    <TextEntrySheet
      {...SHEETS[name]}
      initialText={String(value ?? '')}
      validateText={(text) => (parseSettingText(field, text).success ? null : field.errorMessage)}
      onSubmit={(text) => updateSettings({ [name]: parseSettingText(field, text).data })}
      onClose={onClose}
    />
  );
}
