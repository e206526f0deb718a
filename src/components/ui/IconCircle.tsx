import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { useTheme } from '@/theme/theme';
import { type ColorName, radius } from '@/theme/tokens';

interface IconCircleProps {
  icon: LucideIcon;
  size?: number;
  color?: ColorName;
}

export function IconCircle({ icon: Icon, size = 52, color = 'accent' }: IconCircleProps) {
  const { colors } = useTheme();
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, borderColor: colors[color], backgroundColor: colors.surfaceRaised },
      ]}
    >
      <Icon size={size * 0.42} color={colors[color]} strokeWidth={1.75} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.pill, borderWidth: 1.5 },
});
