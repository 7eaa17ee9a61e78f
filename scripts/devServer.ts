// How `npm start` runs Expo's dev server, given where it may listen and whether Expo can sign in.
import { spawnSync } from 'node:child_process';
import { join } from 'node:path';

import { lanNetwork } from 'lan-network';

const EXPO = require.resolve('expo/bin/cli');
const LOOPBACK = /^(localhost|::1|127(\.\d+){3})$/;
const EVERY_INTERFACE = /^(0\.0\.0\.0|::|)$/;

export interface DevServer {
  /** This machine, as a link names it. */
  address: string;
  /** Node's arguments. */
  args: string[];
  env?: Record<string, string>;
  advice?: string;
}

export async function planDevServer(host = ''): Promise<DevServer> {
  const named = host.includes(':') ? `[${host}]` : host;
  if (LOOPBACK.test(host))
    return { address: named, args: [join(__dirname, 'expo-on-loopback.js'), 'start', '--localhost'] };

  const address = EVERY_INTERFACE.test(host) ? (await lanNetwork({ noDhcp: true })).address : named;
  const server = { address, args: [EXPO, 'start'] };
  // The app looks for the gift server at the address from which it got its code.
  const env = { REACT_NATIVE_PACKAGER_HOSTNAME: address, EXPO_NO_TELEMETRY: '1' };
  if (isSignedIn()) return { ...server, env };
  return {
    ...server,
    env: { ...env, EXPO_OFFLINE: '1' },
    advice: 'Expo runs offline. Expo Go on an iPhone needs the internet and `npx expo login` first.',
  };
}

/** Online, Expo fails with no internet, and gains only the account. With no account this asks no server. */
function isSignedIn(): boolean {
  const env = { ...process.env, EXPO_NO_TELEMETRY: '1' };
  return spawnSync(process.execPath, [EXPO, 'whoami'], { env, stdio: 'ignore', timeout: 8_000 }).status === 0;
}
