import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { playCommitHaptic } from '@/components/ui/haptics';
import { SAVE_FAILED_MESSAGE } from '@/components/ui/messages';
import { type Option, PillGroup } from '@/components/ui/Pill';
import { useProfileStore, useUnits } from '@/hooks/useAccount';
import { usePreferencesStore } from '@/hooks/useApp';
import { useToast } from '@/hooks/useToast';
import type { Units } from '@/logic/profile/profile';
import type { ThemePreference } from '@/store/preferences/createPreferencesStore';
import { spacing } from '@/theme/tokens';
import { SettingsSection } from './SettingsSection';

const UNIT_OPTIONS: Option<Units>[] = [
  { value: 'km', label: 'Kilometres' },
  { value: 'mi', label: 'Miles' },
];
const THEME_OPTIONS: Option<ThemePreference>[] = [
  { value: 'dark', label: 'Dark' },
  { value: 'light', label: 'Light' },
  { value: 'system', label: 'Auto' },
];

interface ChoiceRowProps<Value> {
  label: string;
  options: Option<Value>[];
  value: Value;
  onSave(value: Value): Promise<void>;
}

function ChoiceRow<Value>({ onSave, ...group }: ChoiceRowProps<Value>) {
  const showToast = useToast();
  const saveValue = (value: Value) =>
    onSave(value).then(playCommitHaptic, () => showToast(SAVE_FAILED_MESSAGE, 'error'));
  return (
    <View style={styles.row}>
      <AppText>{group.label}</AppText>
      <PillGroup {...group} onChange={saveValue} />
    </View>
  );
}

export function DisplaySection() {
  const units = useUnits();
  const updateSettings = useProfileStore((state) => state.updateSettings);
  const theme = usePreferencesStore((state) => state.theme);
  const setTheme = usePreferencesStore((state) => state.setTheme);
  return (
    <SettingsSection title="Display">
      <ChoiceRow
        label="Units"
        options={UNIT_OPTIONS}
        value={units}
        onSave={(value) => updateSettings({ units: value })}
      />
      <ChoiceRow label="Theme" options={THEME_OPTIONS} value={theme} onSave={setTheme} />
    </SettingsSection>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: 12,
    paddingVertical: spacing.xs,
  },
});
