import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { useTheme } from '@/theme/theme';
import type { ColorName } from '@/theme/tokens';

interface HighlightCardProps {
  icon: LucideIcon;
  color: ColorName;
  title: string;
  description: string;
}

/** One finding, in a sentence. */
export function HighlightCard({ icon: Icon, color, title, description }: HighlightCardProps) {
  const { colors } = useTheme();
  return (
    <Card style={styles.card}>
      <Icon size={24} color={colors[color]} />
      <View accessible style={styles.texts}>
        <AppText variant="bodyStrong">{title}</AppText>
        <AppText variant="caption" color="textSecondary">
          {description}
        </AppText>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 14 },
  texts: { flex: 1 },
});
