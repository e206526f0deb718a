import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { type ReactNode, useCallback, useEffect, useState } from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { type ShowToast, ToastContext, type ToastTone } from '@/hooks/useToast';
import { createStylesHook, useTheme } from '@/theme/theme';
import { radius, spacing } from '@/theme/tokens';
import { AppText } from './AppText';

const VISIBLE_DURATION_MS = { success: 2500, error: 5000 };

export function ToastHost({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const { colors } = useTheme();
  const { top } = useSafeAreaInsets();
  const [toast, setToast] = useState<{ message: string; tone: ToastTone } | null>(null);
  const showToast = useCallback<ShowToast>((message, tone = 'success') => setToast({ message, tone }), []);

  const toneColor = toast?.tone === 'error' ? colors.negative : colors.positive;

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const timer = setTimeout(() => setToast(null), VISIBLE_DURATION_MS[toast.tone]);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={showToast}>
      {children}
      {toast && (
        <View role="alert" style={[styles.toast, { top: top + spacing.sm, borderColor: toneColor }]}>
          {toast.tone === 'success' ? (
            <CircleCheck size={18} color={toneColor} />
          ) : (
            <CircleAlert size={18} color={toneColor} />
          )}
          <AppText variant="labelStrong" style={styles.message}>
            {toast.message}
          </AppText>
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = createStylesHook((colors) => ({
  toast: {
    position: 'absolute',
    left: spacing.sm,
    right: spacing.sm,
    minHeight: 58,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: spacing.md,
    borderRadius: radius.button,
    borderWidth: 1,
    backgroundColor: colors.surfaceRaised,
    boxShadow: '0 8px 24px rgba(0, 0, 0, 0.3)',
    pointerEvents: 'none',
  },
  message: { flex: 1 },
}));
