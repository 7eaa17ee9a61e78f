import Ionicons from '@expo/vector-icons/Ionicons';
import { loadAsync } from 'expo-font';
import { SplashScreen } from 'expo-router';
import { type ReactElement, type ReactNode, useEffect, useState } from 'react';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { EmptyState, Screen } from '@/components/ui';
import { Dialog } from '@/components/ui/Dialog';
import { OverlayHost } from '@/components/ui/Overlay';
import { Toast } from '@/components/ui/Toast';
import { useT } from '@/hooks/useT';
import { loadPaperFonts } from '@/services/printing/fonts';
import { noteTouch } from '@/services/taps';
import { followConnection } from '@/stores/connection';
import { followGiftShares } from '@/stores/giftSync';
import { followKeyboard } from '@/stores/keyboard';
import { useLibrary } from '@/stores/library';
import { followNewVersions } from '@/stores/newVersion';
import { followOtherTabs, loadEvents } from '@/stores/persistence';
import { loadPreferences } from '@/stores/preferences';

import { Appearance } from './Appearance';

void SplashScreen.preventAutoHideAsync();

/** Starts the app. The splash stays until the appearance, the language and the events are known. */
export function AppShell({ children }: { children: ReactNode }): ReactElement | null {
  const [isStarted, setStarted] = useState(false);
  const hasFailed = useLibrary((state) => state.status === 'failed');
  useEffect(followConnection, []);
  useEffect(followKeyboard, []);
  useEffect(followOtherTabs, []);
  useEffect(followGiftShares, []);
  useEffect(() => {
    // Start-up does not wait for these. Exports asks for them again, and says so if they fail.
    loadPaperFonts().catch(() => {});
    void Promise.allSettled([loadPreferences(), loadEvents(), loadAsync(Ionicons.font)]).then(() => {
      setStarted(true);
      void SplashScreen.hideAsync();
      followNewVersions();
    });
  }, []);

  if (!isStarted) return null;
  return (
    <GestureHandlerRootView style={styles.fill} onTouchStart={noteTouch}>
      <KeyboardProvider>
        <Appearance>
          <OverlayHost>
            {hasFailed ? <StorageUnavailable /> : children}
            <Toast />
            <Dialog />
          </OverlayHost>
        </Appearance>
      </KeyboardProvider>
    </GestureHandlerRootView>
  );
}

/** Nothing may be written while it is unknown what storage holds. */
function StorageUnavailable(): ReactElement {
  const t = useT();
  return (
    <Screen title={t('common.appName')} onBack={null}>
      <EmptyState
        icon="alert-circle-outline"
        title={t('events.loadFailed.title')}
        message={t('events.loadFailed.message')}
        action={{ label: t('common.retry'), onPress: loadEvents }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
