import { useLocalSearchParams } from 'expo-router';
import { ImportScreen } from '@/components/imports/ImportScreen';

export default function ImportRoute() {
  const { tab } = useLocalSearchParams<{ tab?: string }>();
  return <ImportScreen initialTab={tab === 'health' ? 'health' : 'files'} />;
}
