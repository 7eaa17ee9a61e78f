import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { Share } from 'react-native';

import { giftServer } from '@/services/giftShare';
import { createMemoryApi } from '@/services/giftShare/memoryApi';
import { buildEvent } from '@/testing/buildEvent';
import { renderInApp } from '@/testing/renderInApp';

import { GiftsScreen } from './GiftsScreen';

jest.mock('@/services/giftShare', () => ({ giftServer: {} }));
jest.mock('expo-crypto', () => ({ getRandomValues: (bytes) => bytes }));
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn(async () => true) }));
jest.mock('expo-linking', () => ({
  ...jest.requireActual('expo-linking'),
  openURL: jest.fn(async () => true),
}));

const button = (name) => screen.getByRole('button', { name });

test('a build with no server disables sharing and says why', async () => {
  Object.assign(giftServer, { api: null, url: null, lacking: 'noServer' });
  renderInApp(<GiftsScreen />, buildEvent({ gifts: [{}] }));
  expect(await screen.findByText('Sharing is not set up')).toBeTruthy();
  expect(button('Share gift list')).toBeDisabled();
});

test('on a phone the link is copied, sent and opened by the system', async () => {
  Object.assign(giftServer, { api: createMemoryApi(), url: 'https://gifts.test', lacking: null });
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  renderInApp(<GiftsScreen />, buildEvent({ gifts: [{}] }));
  fireEvent.press(button('Share gift list'));
  const link = (await screen.findByText(/^https:\/\/gifts.test\/l\//)).props.children;
  await waitFor(() => expect(button('Refresh')).toBeEnabled());
  for (const name of ['Send', 'Open', 'Copy']) fireEvent.press(button(name));
  await screen.findByText('Link copied');
  expect(share).toHaveBeenCalledWith({ message: link });
  expect(openURL).toHaveBeenCalledWith(link);
  expect(setStringAsync).toHaveBeenCalledWith(link);
  expect(screen.queryByText(/This link works on/)).toBeNull();
});
