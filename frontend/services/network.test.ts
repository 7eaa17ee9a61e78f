import { getNetworkStateAsync } from 'expo-network';
import { AppState } from 'react-native';

import { watchConnection } from './network';

jest.mock('expo-network', () => ({
  getNetworkStateAsync: jest.fn(),
  addNetworkStateListener: () => ({ remove() {} }),
}));

test('an app that was offline in the background is online again once Android unblocks it', async () => {
  jest.useFakeTimers();
  const reports = [];
  getNetworkStateAsync.mockResolvedValue({ isConnected: false });
  const stop = watchConnection((online) => reports.push(online));
  AppState.addEventListener.mock.lastCall[1]('active');
  getNetworkStateAsync.mockResolvedValue({ isConnected: true });
  await jest.runAllTimersAsync();
  expect(reports).toEqual([false, false, true]);
  stop();
});
