import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { shareText } from '@/services/files/device';
import { buildEvent } from '@/testing/buildEvent';
import { renderInApp } from '@/testing/renderInApp';

import { CrashGuard } from './CrashGuard';

jest.mock('expo-router', () => ({ router: { dismissTo: jest.fn() } }));
jest.mock('@/services/files/device');

test('a screen that fails to draw offers a backup and a way back', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const Broken = () => {
    throw new Error('Broken');
  };
  const doc = buildEvent({ guests: [{ firstName: 'Ana' }] });
  renderInApp(
    <CrashGuard>
      <Broken />
    </CrashGuard>,
    doc,
  );

  fireEvent.press(screen.getByLabelText('Export a backup'));
  await waitFor(() => expect(JSON.parse(shareText.mock.calls[0][1]).events).toEqual([doc]));
  fireEvent.press(screen.getByLabelText('Back to my events'));
  expect(router.dismissTo).toHaveBeenCalledWith('/');
});
