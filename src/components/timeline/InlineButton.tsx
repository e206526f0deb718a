import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { useTheme } from '@/theme/theme';
import { useMaxFontScale } from '@/theme/useMaxFontScale';

interface InlineButtonProps {
  icon?: LucideIcon;
  text: string;
  /** What a screen reader says. Defaults to `text`. */
  label?: string;
  onPress(): void;
}

export function InlineButton({ icon: Icon, text, label = text, onPress }: InlineButtonProps) {
  const { colors } = useTheme();
  const maxFontScale = useMaxFontScale('label');
  return (
    <Touchable label={label} onPress={() => onPress()} style={styles.button}>
      {Icon && <Icon size={16} color={colors.accent} />}
      <AppText variant="labelStrong" color="accent" maxFontSizeMultiplier={maxFontScale}>
        {text}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 6 },
});
