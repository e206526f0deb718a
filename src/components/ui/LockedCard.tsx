import { BlurTargetView, BlurView } from 'expo-blur';
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import Lock from 'lucide-react-native/icons/lock';
import { type ReactNode, useRef } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { createStylesHook, useTheme } from '@/theme/theme';
import { spacing } from '@/theme/tokens';
import { Button } from './Button';
import { Card } from './Card';
import { EmptyState } from './EmptyState';

/** Below this window height the preview is shorter, which leaves room for the Upgrade button. */
const SHORT_WINDOW_HEIGHT = 700;

interface LockedCardProps {
  title: string;
  message: string;
  /** Shown blurred. It must be synthetic content and never the player's values. */
  placeholder: ReactNode;
}

export function LockedCard({ title, message, placeholder }: LockedCardProps) {
  const styles = useStyles();
  const { colors, scheme } = useTheme();
  const isWindowShort = useWindowDimensions().height < SHORT_WINDOW_HEIGHT;
  const blurTarget = useRef<View>(null);
  return (
    <Card style={styles.card}>
      <View
        aria-hidden
        testID="locked-preview"
        style={[styles.preview, isWindowShort && styles.shortPreview]}
      >
        <BlurTargetView ref={blurTarget} style={styles.placeholder}>
          {placeholder}
        </BlurTargetView>
        <BlurView
          blurTarget={blurTarget}
          blurMethod="dimezisBlurView"
          intensity={30}
          tint={scheme}
          style={StyleSheet.absoluteFill}
        />
        <LinearGradient
          colors={[`${colors.surface}33`, colors.surface]}
          locations={[0.2, 0.95]}
          style={StyleSheet.absoluteFill}
        />
      </View>
      <EmptyState icon={Lock} title={title} message={message}>
        <Button label="Upgrade" onPress={() => router.push('/paywall')} />
      </EmptyState>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: 0, padding: 0, paddingBottom: spacing.sm, overflow: 'hidden' },
  preview: { height: 230, marginBottom: -64, overflow: 'hidden', pointerEvents: 'none' },
  shortPreview: { height: 124 },
  placeholder: { gap: 12, padding: spacing.md, backgroundColor: colors.surface },
}));
