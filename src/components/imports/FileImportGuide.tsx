import FileUp from 'lucide-react-native/icons/file-up';
import { EmptyState } from '@/components/ui/EmptyState';
import { ListCard } from '@/components/ui/ListCard';
import { ListRow } from '@/components/ui/ListRow';
import { ScreenScroll } from '@/components/ui/Screen';
import { SectionLabel } from '@/components/ui/SectionLabel';

const EXPORT_INSTRUCTIONS = [
  {
    label: 'Garmin Connect',
    description:
      'On the website, open the activity and export the original file from the gear menu. No need to unzip it.',
  },
  {
    label: 'Strava',
    description: 'On the website, open the activity and choose Export Original from the three-dot menu.',
  },
  {
    label: 'COROS, Polar, Suunto and others',
    description: 'Open the activity and export it. Choose FIT if you can, as it holds the most detail.',
  },
];

export function FileImportGuide() {
  return (
    <ScreenScroll hasDivider>
      <EmptyState
        icon={FileUp}
        title="Bring your games in"
        message="Choose FIT, GPX or TCX files: one game or a whole season. We skip the games you already have."
      />
      <SectionLabel>Where to find your files</SectionLabel>
      <ListCard>
        {EXPORT_INSTRUCTIONS.map((instruction) => (
          <ListRow key={instruction.label} {...instruction} />
        ))}
      </ListCard>
    </ScreenScroll>
  );
}
