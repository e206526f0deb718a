import Cake from 'lucide-react-native/icons/cake';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import User from 'lucide-react-native/icons/user';
import Weight from 'lucide-react-native/icons/weight';
import { useState } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { useProfileStore } from '@/hooks/useAccount';
import { getMaxHr } from '@/logic/cardio/cardioStats';
import type { Profile } from '@/logic/profile/profile';
import type { TextSettingName } from '@/logic/settings/settingFields';
import { SettingEntrySheet } from './SettingEntrySheet';
import { SettingsSection } from './SettingsSection';

const UNSET_TEXT = 'Not set';

function describeMaxHr(profile: Profile): string {
  const maxHrText = `${getMaxHr(profile, new Date())} bpm`;
  if (profile.maxHrOverride !== null) return `${maxHrText}, set by you`;
  return profile.birthYear === null ? `${maxHrText} by default` : `${maxHrText} for your age`;
}

export function ProfileSection() {
  const profile = useProfileStore((state) => state.profile);
  const [editedSetting, setEditedSetting] = useState<TextSettingName | null>(null);
  const { displayName, birthYear, weightKg } = profile;
  return (
    <>
      <SettingsSection title="You">
        <ListRow
          icon={User}
          label="Name"
          value={displayName ?? UNSET_TEXT}
          onPress={() => setEditedSetting('displayName')}
        />
        <ListRow
          icon={Cake}
          label="Birth year"
          value={String(birthYear ?? UNSET_TEXT)}
          onPress={() => setEditedSetting('birthYear')}
        />
        <ListRow
          icon={Weight}
          label="Weight"
          value={weightKg === null ? UNSET_TEXT : `${weightKg} kg`}
          onPress={() => setEditedSetting('weightKg')}
        />
        <ListRow
          icon={HeartPulse}
          label="Max heart rate"
          description={describeMaxHr(profile)}
          onPress={() => setEditedSetting('maxHrOverride')}
        />
      </SettingsSection>
      {editedSetting && <SettingEntrySheet name={editedSetting} onClose={() => setEditedSetting(null)} />}
    </>
  );
}
