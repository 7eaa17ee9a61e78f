import { Stack, useIsFocused, useNavigation } from 'expo-router';
import { getFocusedRouteNameFromRoute } from 'expo-router/react-navigation';
import { type ComponentType, Fragment, type ReactElement, type ReactNode } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { OverlayHost } from '@/components/ui/Overlay';
import { ScreenFocusContext } from '@/hooks/useScreenFocus';
import { useToast } from '@/stores/toast';

import { CrashGuard } from './CrashGuard';

interface AppStackProps {
  /** Wraps each screen, to give it its data. */
  Provider?: ComponentType<{ children: ReactNode }>;
}

/** A stack whose every route has an error boundary and a place for its sheets. */
export function AppStack({ Provider = Fragment }: AppStackProps): ReactElement {
  const animation = useReducedMotion() ? 'none' : 'slide_from_right';
  // iOS's back swipe would take an open sheet away with its screen, and whatever was typed in it.
  const holdsSwipe = useToast((state) => Platform.OS === 'ios' && state.openModals > 0);
  return (
    <Stack
      screenOptions={({ route }) => ({
        headerShown: false,
        animation,
        // A swipe that an event's screen refuses would otherwise go to the outer stack, and close the event.
        gestureEnabled: !holdsSwipe && (getFocusedRouteNameFromRoute(route) ?? 'index') === 'index',
      })}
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
  const navigation = useNavigation();
  return (
    <ScreenFocusContext.Provider value={useIsFocused()}>
      {/* A phone aims a second tap before the next screen is drawn, so `pointerEvents` would come too late. */}
      <View style={styles.fill} onStartShouldSetResponderCapture={() => !navigation.isFocused()}>
        {children}
      </View>
    </ScreenFocusContext.Provider>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
