import { View } from 'react-native';
import { CodeField } from 'react-native-confirmation-code-field';
import { AppText } from '@/components/ui/AppText';
import { LOGIN_CODE_LENGTH } from '@/logic/auth/login';
import { createStylesHook, useTheme } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';

interface LoginCodeFieldProps {
  value: string;
  isInvalid: boolean;
  onChange(digits: string): void;
}

export function LoginCodeField({ value, isInvalid, onChange }: LoginCodeFieldProps) {
  const styles = useStyles();
  const { scheme } = useTheme();
  return (
    <CodeField
      aria-label="Six-digit code"
      value={value}
      cellCount={LOGIN_CODE_LENGTH}
      // A pasted code can hold spaces, so the length is limited after they are removed.
      maxLength={undefined}
      onChangeText={(text) => onChange(text.replace(/\D/g, '').slice(0, LOGIN_CODE_LENGTH))}
      autoFocus
      // With a hidden caret, an empty field shows no Paste menu.
      caretHidden={value !== ''}
      keyboardAppearance={scheme}
      keyboardType="number-pad"
      rootStyle={styles.row}
      renderCell={({ index, symbol, isFocused }) => (
        <View
          key={index}
          aria-hidden
          style={[styles.cell, isFocused && styles.focusedCell, isInvalid && styles.invalidCell]}
        >
          <AppText variant="figure">{symbol}</AppText>
        </View>
      )}
    />
  );
}

const useStyles = createStylesHook((colors) => ({
  row: { gap: spacing.sm },
  cell: {
    flex: 1,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
  },
  focusedCell: { borderColor: colors.accent },
  invalidCell: { borderColor: colors.negative },
}));
