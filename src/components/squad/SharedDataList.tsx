import EyeOff from 'lucide-react-native/icons/eye-off';
import Route from 'lucide-react-native/icons/route';
import Trophy from 'lucide-react-native/icons/trophy';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { SectionLabel } from '@/components/ui/SectionLabel';

export function SharedDataList() {
  return (
    <>
      <SectionLabel>What the squad will see</SectionLabel>
      <ListCard>
        <ListRow
          icon={Trophy}
          label="Your name and totals"
          description="Distance, top speed and games in each month."
        />
        <ListRow
          icon={Route}
          label="Games you play together"
          description="Your distance, speed, sprints, time and movement on the pitch, in past games too. They can post a head-to-head card, which names you only by your initials."
        />
        <ListRow
          icon={EyeOff}
          label="Nothing else"
          description="Never your heart rate, or your location away from the pitch. Leave any time to stop sharing."
        />
      </ListCard>
    </>
  );
}
