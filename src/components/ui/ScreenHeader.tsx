import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '@/theme/tokens';
import { useMaxFontScale } from '@/theme/useMaxFontScale';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { navigateBack } from './navigateBack';

interface ScreenHeaderProps {
  title?: string;
  subtitle?: ReactNode;
  actions?: ReactNode;
  /** Defaults to `navigateBack`. */
  onBack?(): void;
}

/** The header of a pushed screen. */
export function ScreenHeader({ title, subtitle, actions, onBack = navigateBack }: ScreenHeaderProps) {
  const maxTitleScale = useMaxFontScale('headline');
  const maxSubtitleScale = useMaxFontScale('label');
  return (
    <View style={styles.header}>
      <IconButton icon={ChevronLeft} label="Back" onPress={onBack} />
      <View style={styles.titles}>
        {title !== undefined && (
          <AppText role="heading" variant="heading" numberOfLines={2} maxFontSizeMultiplier={maxTitleScale}>
            {title}
          </AppText>
        )}
        {typeof subtitle === 'string' ? (
          <AppText
            variant="caption"
            color="textSecondary"
            numberOfLines={2}
            maxFontSizeMultiplier={maxSubtitleScale}
          >
            {subtitle}
          </AppText>
        ) : (
          subtitle
        )}
      </View>
      {actions}
    </View>
  );
}

interface TabHeaderProps {
  /** The line above the title: text, or a control. */
  eyebrow: ReactNode;
  title: string;
  /** A last word of the title, in the accent colour. */
  accentTitle?: string;
  actions?: ReactNode;
}

/** The header of a bottom tab. */
export function TabHeader({ eyebrow, title, accentTitle, actions }: TabHeaderProps) {
  const titleProps = { variant: 'title', maxFontSizeMultiplier: useMaxFontScale('headline') } as const;
  return (
    <View style={[styles.header, styles.tabHeader]}>
      <View style={styles.titles}>
        {typeof eyebrow === 'string' ? (
          <AppText variant="caption" color="textSecondary" numberOfLines={1}>
            {eyebrow}
          </AppText>
        ) : (
          eyebrow
        )}
        <AppText role="heading" {...titleProps} numberOfLines={1}>
          {title}
          {accentTitle !== undefined && <AppText {...titleProps} color="accent">{` ${accentTitle}`}</AppText>}
        </AppText>
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.sm,
  },
  tabHeader: { paddingLeft: spacing.md },
  titles: { flex: 1 },
});
