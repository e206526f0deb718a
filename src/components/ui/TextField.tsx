import { useState } from 'react';
import { Platform, TextInput, type TextInputProps, View } from 'react-native';
import { createStylesHook, useTheme } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';
import { fonts, MAX_FONT_SCALE } from '@/theme/typography';
import { AppText } from './AppText';
import { FieldError } from './FieldError';

export interface TextFieldProps extends Omit<TextInputProps, 'onFocus' | 'onBlur'> {
  label: string;
  hint?: string;
  error?: string | null;
}

export function TextField({ label, hint, error, style, ...inputProps }: TextFieldProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={styles.field}>
      <AppText variant="labelStrong" color="textSecondary">
        {label}
      </AppText>
      <TextInput
        aria-label={label}
        keyboardAppearance={scheme}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        placeholderTextColor={colors.textSecondary}
        // Android draws the selection opaque, and iOS also uses this colour for the cursor.
        selectionColor={Platform.OS === 'android' ? colors.accentMuted : colors.accent}
        cursorColor={colors.accent}
        selectionHandleColor={colors.accent}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={[styles.input, isFocused && styles.focusedInput, Boolean(error) && styles.invalidInput, style]}
        {...inputProps}
      />
      <FieldError message={error} />
      {!error && hint !== undefined && (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  field: { gap: spacing.sm },
  input: {
    minHeight: 52,
    paddingHorizontal: spacing.md,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.border,
    outlineStyle: 'solid',
    outlineWidth: 0,
    backgroundColor: colors.surfaceRaised,
    color: colors.textPrimary,
    fontFamily: fonts.text,
    fontSize: 16,
  },
  focusedInput: { borderColor: colors.accent },
  invalidInput: { borderColor: colors.negative },
}));
