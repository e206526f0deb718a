import { Children, type ReactNode } from 'react';
import { View } from 'react-native';
import { createStylesHook } from '@/theme/theme';
import { spacing } from '@/theme/tokens';
import { Card } from './Card';

/** A card with a hairline between its children. */
export function ListCard({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      {Children.toArray(children).map((child, index) => (
        <View key={index} style={index > 0 && styles.divider}>
          {child}
        </View>
      ))}
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: 0, paddingVertical: spacing.xs },
  divider: { borderTopWidth: 1, borderColor: colors.border },
}));
