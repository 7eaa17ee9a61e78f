import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import { AppState } from 'react-native';

/** Android gives an app its network back a moment after it is in front again. */
const UNBLOCKED_WITHIN_MS = 1_000;

/** Reports the connection now and at each change, from the system and with no request. */
export function watchConnection(listener: (online: boolean) => void): () => void {
  // Not isInternetReachable: a gift server on the local network needs no internet.
  const report = (state: NetworkState): void => listener(state.isConnected !== false);
  const check = (): void => void getNetworkStateAsync().then(report);
  let timer: ReturnType<typeof setTimeout> | undefined;
  const subscriptions = [
    addNetworkStateListener(report),
    // Android calls an app that it blocks in the background offline, and sends no word when that ends.
    AppState.addEventListener('change', (state) => {
      clearTimeout(timer);
      if (state !== 'active') return;
      check();
      timer = setTimeout(check, UNBLOCKED_WITHIN_MS);
    }),
  ];
  check();
  return () => {
    clearTimeout(timer);
    subscriptions.forEach((subscription) => subscription.remove());
  };
}
