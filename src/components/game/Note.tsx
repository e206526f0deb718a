import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { useTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';

/** A caveat about the figures above it. */
export function Note({ children }: { children: string }) {
  const { colors } = useTheme();
  return (
    <View style={styles.row}>
      <Info size={16} color={colors.textSecondary} />
      <AppText variant="caption" color="textSecondary" style={styles.text}>
        {children}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: spacing.sm }, text: { flex: 1 } });
