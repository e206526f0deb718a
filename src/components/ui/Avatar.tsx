import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/theme/theme';
import { radius } from '@/theme/tokens';
import { AppText } from './AppText';

interface AvatarProps {
  name: string;
  size?: number;
  ringColor?: string;
}

/** Returns the first code point of the first and the last word. */
export function getInitials(name: string): string {
  const initials = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word][0] ?? '');
  return (initials.length > 1 ? initials[0] + initials[initials.length - 1] : initials[0]).toUpperCase();
}

export function Avatar({ name, size = 36, ringColor }: AvatarProps) {
  const { colors } = useTheme();
  const fontSize = Math.max(12, size * 0.32);
  return (
    <View
      aria-hidden
      style={[
        styles.avatar,
        {
          width: size,
          height: size,
          borderColor: ringColor ?? colors.accentMuted,
          backgroundColor: colors.surfaceRaised,
        },
      ]}
    >
      <AppText
        variant="labelStrong"
        allowFontScaling={false}
        style={{ fontSize, lineHeight: fontSize * 1.3 }}
      >
        {getInitials(name)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill, borderWidth: 2 },
});
