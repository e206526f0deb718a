import { render } from '@testing-library/react-native';
import type { ReactElement, ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';
import { OverlayHost } from '@/components/ui/Overlay';
import { SAFE_AREA_INSETS } from './keyboard';

function Providers({ children }: { children: ReactNode }) {
  return (
    <SafeAreaInsetsContext value={SAFE_AREA_INSETS}>
      <GestureHandlerRootView>
        <OverlayHost>{children}</OverlayHost>
      </GestureHandlerRootView>
    </SafeAreaInsetsContext>
  );
}

/** Renders a component without the router, on a phone with a notch and a home bar. */
export function renderInSafeArea(element: ReactElement) {
  return render(element, { wrapper: Providers });
}
