import { keepOfflineCopy } from '@/services/offlineCopy';

import { followNewVersions } from './newVersion';
import { saveNow } from './persistence';

jest.mock('@/services/offlineCopy');
jest.mock('./persistence');

test.each([
  ['restarts the app once everything is stored', true, 1],
  ['leaves the app running while a write has failed', false, 0],
])('a version that was waiting %s', async (_, isStored, restarts) => {
  const restart = jest.fn();
  const write = {};
  saveNow.mockReturnValue(new Promise((resolve) => (write.resolve = resolve)));
  keepOfflineCopy.mockImplementation((report) =>
    report({ wasWaiting: true, activate: async () => {}, restart }),
  );
  const turn = () => new Promise(setImmediate);

  followNewVersions();
  await turn();
  expect(restart).not.toHaveBeenCalled();
  write.resolve(isStored);
  await turn();
  expect(restart).toHaveBeenCalledTimes(restarts);
});
