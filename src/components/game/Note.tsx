import type { LucideIcon } from 'lucide-react-native';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { useTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

/** A caveat about the content next to it. */
export function Note({ icon: Icon = Info, children }: { icon?: LucideIcon; children: string }) {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <Icon size={16} color={colors.textSecondary} />
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: spacing.sm }, text: { flex: 1 } });
