import { Stack, useIsFocused } from 'expo-router';
import { type ComponentType, Fragment, type ReactElement, type ReactNode } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { OverlayHost } from '@/components/ui/Overlay';
import { ScreenFocusContext } from '@/hooks/useScreenFocus';

import { CrashGuard } from './CrashGuard';

interface AppStackProps {
  /** Wraps each screen, to give it its data. */
  Provider?: ComponentType<{ children: ReactNode }>;
}

/** A stack whose every route has an error boundary and a place for its sheets. */
export function AppStack({ Provider = Fragment }: AppStackProps): ReactElement {
  const animation = useReducedMotion() ? 'none' : 'slide_from_right';
  return (
    <Stack
      screenOptions={{ headerShown: false, animation }}
      screenLayout={({ children }) => (
        <FocusProvider>
          <CrashGuard>
            <Provider>
              <OverlayHost>{children}</OverlayHost>
            </Provider>
          </CrashGuard>
        </FocusProvider>
      )}
    />
  );
}

function FocusProvider({ children }: { children: ReactNode }): ReactElement {
  return <ScreenFocusContext.Provider value={useIsFocused()}>{children}</ScreenFocusContext.Provider>;
}
