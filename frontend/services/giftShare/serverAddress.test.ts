import { findServerAddress } from './serverAddress';

jest.mock('expo-constants', () => ({ expoConfig: { hostUri: '192.168.1.20:8081' } }));

function onPhone(build, url = '') {
  globalThis.__DEV__ = build === 'development';
  Object.assign(process.env, { EXPO_PUBLIC_GIFT_SERVER_URL: url, EXPO_PUBLIC_DEV_GIFT_PORT: '8787' });
  return findServerAddress();
}
afterEach(() => (globalThis.__DEV__ = true));

test('under npm start a phone finds the gift server on the machine that serves the app', () => {
  expect(onPhone('development')).toEqual({ url: 'http://192.168.1.20:8787' });
  expect(onPhone('development', 'http://other.test')).toEqual({ url: 'http://other.test' });
});

test('a release build takes its setting, and nothing else', () => {
  expect(onPhone('release', 'https://gifts.test/')).toEqual({ url: 'https://gifts.test' });
  expect(onPhone('release')).toEqual({ lacking: 'noServer' });
});

test.each(['http://gifts.test', 'gifts.test', '/'])('a release build on a phone refuses %s', (url) => {
  expect(onPhone('release', url)).toEqual({ lacking: 'badAddress' });
});
