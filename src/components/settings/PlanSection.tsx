import { format } from 'date-fns';
import { router } from 'expo-router';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { ActivityIndicator } from 'react-native';
import { ListRow } from '@/components/ui/ListRow';
import { useRestorePurchase } from '@/hooks/billing/useRestorePurchase';
import { useIsPro } from '@/hooks/useAccess';
import { useProfileStore } from '@/hooks/useAccount';
import { useTheme } from '@/theme/theme';
import { SettingsSection } from './SettingsSection';

function describePlan(isPro: boolean, proExpiresAt: string | null): string {
  if (!isPro) return 'Unlock every game with Pro';
  return proExpiresAt === null
    ? 'Everything is unlocked'
    : `Paid until ${format(proExpiresAt, 'd MMMM yyyy')}`;
}

export function PlanSection() {
  const { colors } = useTheme();
  const isPro = useIsPro();
  const proExpiresAt = useProfileStore((state) => state.profile.proExpiresAt);
  const { restorePurchase, isRestoring } = useRestorePurchase();
  return (
    <SettingsSection title="Plan">
      <ListRow
        icon={Sparkles}
        label={isPro ? 'Turfprint Pro' : 'Free plan'}
        description={describePlan(isPro, proExpiresAt)}
        onPress={() => router.push('/paywall')}
      />
      <ListRow
        icon={RotateCcw}
        label="Restore purchase"
        accessory={isRestoring ? <ActivityIndicator aria-hidden color={colors.accent} /> : null}
        isDisabled={isRestoring}
        onPress={restorePurchase}
      />
    </SettingsSection>
  );
}
