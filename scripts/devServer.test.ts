import { spawnSync } from 'node:child_process';
import { dirname } from 'node:path';

import { lanNetwork } from 'lan-network';

import { planDevServer } from './devServer';

jest.mock('node:child_process');
jest.mock('lan-network', () => ({ lanNetwork: jest.fn(async () => ({ address: '192.0.2.7' })) }));

beforeEach(() => jest.clearAllMocks());

test('signed in to Expo, the dev server is online, as an iPhone needs', async () => {
  spawnSync.mockReturnValue({ status: 0 });
  const { address, args, env, advice } = await planDevServer();
  expect(spawnSync.mock.lastCall[1].at(-1)).toBe('whoami');
  expect([address, args.slice(1), env.EXPO_OFFLINE, advice]).toEqual([
    '192.0.2.7',
    ['start'],
    undefined,
    undefined,
  ]);
});

test.each([
  ['no account or no internet', 1],
  ['no answer in time', null],
])('with %s it is offline, and says what an iPhone needs', async (_, status) => {
  spawnSync.mockReturnValue({ status });
  expect(await planDevServer('0.0.0.0')).toMatchObject({
    address: '192.0.2.7',
    env: { EXPO_OFFLINE: '1' },
    advice: expect.stringContaining('npx expo login'),
  });
});

test.each(['127.0.0.1', 'localhost', '::1'])('with HOST=%s nothing is looked up', async (host) => {
  const { args } = await planDevServer(host);
  expect(args).toEqual([expect.stringMatching(/expo-on-loopback/), 'start', '--localhost']);
  expect(lanNetwork).not.toHaveBeenCalled();
  expect(spawnSync).not.toHaveBeenCalled();
});

test('Expo uses the very copy of lan-network whose look-up is replaced', () => {
  const from = (name, file) => require.resolve(name, { paths: [dirname(file)] });
  const cli = from('@expo/cli/package.json', require.resolve('expo/package.json'));
  expect(from('lan-network', cli)).toBe(require.resolve('lan-network'));
});
