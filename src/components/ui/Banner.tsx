import type { LucideIcon } from 'lucide-react-native';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { View } from 'react-native';
import { useIsOnline } from '@/hooks/useAccount';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { createStylesHook, useTheme } from '@/theme/theme';
import { MIN_TARGET_SIZE, radius, spacing } from '@/theme/tokens';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface BannerProps {
  icon: LucideIcon;
  message: string;
  tone?: 'accent' | 'negative';
  action?: { label: string; onPress(): void };
}

export function Banner({ icon: Icon, message, tone = 'accent', action }: BannerProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  useAnnouncement(message);
  return (
    <View style={styles.banner}>
      <Icon size={18} color={colors[tone]} />
      <AppText variant="label" style={styles.message}>
        {message}
      </AppText>
      {action && (
        <Touchable label={action.label} onPress={() => action.onPress()} style={styles.action}>
          <AppText variant="labelStrong" color="accent">
            {action.label}
          </AppText>
        </Touchable>
      )}
    </View>
  );
}

/** Renders nothing while online. */
export function OfflineBanner({ message }: { message: string }) {
  return useIsOnline() ? null : <Banner icon={CloudOff} message={message} />;
}

const useStyles = createStylesHook((colors) => ({
  banner: {
    minHeight: MIN_TARGET_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: spacing.md,
    borderRadius: radius.button,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  message: { flex: 1, paddingVertical: 10 },
  action: { alignItems: 'flex-end', justifyContent: 'center' },
}));
