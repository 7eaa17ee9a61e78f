import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

/** Reports the connection now and at each change, from the system and with no request. */
export function watchConnection(listener: (online: boolean) => void): () => void {
  // Not isInternetReachable: a gift server on the local network needs no internet.
  const report = (state: NetworkState): void => listener(state.isConnected !== false);
  void getNetworkStateAsync().then(report);
  const subscription = addNetworkStateListener(report);
  return () => subscription.remove();
}
