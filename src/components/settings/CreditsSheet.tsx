import { View } from 'react-native';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { LinkRow } from './LinkRow';

const CREDITS = [
  {
    label: 'Ground names',
    description: '© OpenStreetMap contributors, Open Database License',
    url: 'https://www.openstreetmap.org/copyright',
  },
  {
    label: 'Ground locations',
    description: 'Wikipedia contributors, CC BY-SA',
    url: 'https://en.wikipedia.org/wiki/Wikipedia:Copyrights',
  },
  { label: 'Town names', description: 'GeoNames, CC BY 4.0', url: 'https://www.geonames.org' },
  {
    label: 'Satellite maps',
    description: 'Google Maps',
    url: 'https://www.google.com/help/legalnotices_maps/',
  },
  {
    label: 'Typefaces',
    description: 'Cormorant Garamond, Sora and Space Grotesk, SIL Open Font License 1.1',
    url: 'https://openfontlicense.org',
  },
  { label: 'Icons', description: 'Lucide, ISC License', url: 'https://lucide.dev/license' },
];

export function CreditsSheet({ onClose }: { onClose(): void }) {
  return (
    <BottomSheet title="Data credits" onClose={onClose}>
      <View>
        {CREDITS.map((credit) => (
          <LinkRow key={credit.url} {...credit} />
        ))}
      </View>
    </BottomSheet>
  );
}
