import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { pickFile } from '@/services/files';
import { getEvent } from '@/stores/library';
import { buildEvent } from '@/testing/buildEvent';
import { renderInApp } from '@/testing/renderInApp';

import { ImportScreen } from './ImportScreen';

jest.mock('@/services/files', () => ({ pickFile: jest.fn() }));
jest.mock('@/hooks/useLeaveGuard', () => ({ useLeaveGuard: () => () => {} }));
jest.mock('@/hooks/useGoBack', () => ({ useGoBack: () => () => {} }));
jest.mock('@/hooks/useScreenFocus', () => ({ useScreenFocus: () => true }));

// With a cold cache, React Native's components are compiled during the first render.
jest.setTimeout(180_000);
beforeEach(() => jest.useFakeTimers());

test("the phone's components review a picked file and import it", async () => {
  const doc = buildEvent();
  pickFile.mockResolvedValue({ name: 'list.csv', bytes: Buffer.from('Name;RSVP\nInès Roux;oui\n;non') });
  renderInApp(<ImportScreen />, doc);
  fireEvent.press(screen.getByRole('button', { name: 'Choose a file' }));
  expect(await screen.findByText('Row 3 · No first name.')).toBeTruthy();

  fireEvent.press(screen.getByRole('button', { name: 'Import 1 guest' }));
  await screen.findByText('Imported: 1 new');
  await waitFor(() =>
    expect(getEvent(doc.event.id).guests).toMatchObject([{ firstName: 'Inès', status: 'confirmed' }]),
  );
});
