import { OfflineBanner } from '@/components/ui/Banner';
import { Screen, ScreenScroll } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { AboutSection } from './AboutSection';
import { AccountSection } from './AccountSection';
import { DisplaySection } from './DisplaySection';
import { PermissionsSection } from './PermissionsSection';
import { PlanSection } from './PlanSection';
import { ProfileSection } from './ProfileSection';

export function SettingsScreen() {
  return (
    <Screen>
      <ScreenHeader title="Settings" />
      <ScreenScroll>
        <OfflineBanner message="You're offline. Changes are saved and will sync later." />
        <ProfileSection />
        <DisplaySection />
        <PlanSection />
        <PermissionsSection />
        <AboutSection />
        <AccountSection />
      </ScreenScroll>
    </Screen>
  );
}
