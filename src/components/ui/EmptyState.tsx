import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/tokens';
import { useMaxFontScale } from '@/theme/useMaxFontScale';
import { AppText } from './AppText';
import { IconCircle } from './IconCircle';

interface EmptyStateProps {
  title: string;
  message?: string;
  icon?: LucideIcon;
  illustration?: ReactNode;
  /** The buttons that say what to do next. */
  children?: ReactNode;
}

/** An empty, error or no-data state. It centres itself in the free space of its parent. */
export function EmptyState({ title, message, icon, illustration, children }: EmptyStateProps) {
  const maxTitleScale = useMaxFontScale('headline');
  return (
    <View style={styles.container}>
      {illustration !== undefined && <View style={styles.illustration}>{illustration}</View>}
      {icon && <IconCircle icon={icon} />}
      <AppText
        role="heading"
        variant="heading"
        align="center"
        maxFontSizeMultiplier={maxTitleScale}
        style={styles.title}
      >
        {title}
      </AppText>
      {message !== undefined && (
        <AppText color="textSecondary" align="center" style={styles.message}>
          {message}
        </AppText>
      )}
      {Boolean(children) && <View style={styles.actions}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 12, padding: spacing.md },
  illustration: { width: '86%', marginBottom: spacing.sm },
  title: { fontSize: 29, lineHeight: 34 },
  message: { maxWidth: 300, fontSize: 14 },
  actions: { alignSelf: 'stretch', gap: spacing.sm, marginTop: spacing.sm },
});
