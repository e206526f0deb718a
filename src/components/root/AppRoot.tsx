import { useFonts } from 'expo-font';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { Services } from '@/services/services';
import { fontAssets } from '@/theme/fontAssets';
import { AppProvider } from './AppProvider';

const routeContext = require.context('../../../app', true, /\.tsx?$/);

void preventAutoHideAsync();

export function AppRoot({ services }: { services: Services }) {
  const [areFontsLoaded, fontError] = useFonts(fontAssets);
  return (
    <AppProvider services={services}>
      {(areFontsLoaded || fontError !== null) && <ExpoRoot context={routeContext} />}
    </AppProvider>
  );
}
