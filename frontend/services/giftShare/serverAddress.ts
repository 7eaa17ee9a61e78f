import { isWebLink } from '@seating-planner/contract';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

export type ServerAddress = { url: string } | { lacking: 'noServer' | 'badAddress' };

const OWN_ORIGIN = '/';

/** `npm start` runs the gift server on the machine that serves the app's code. */
function developmentServer(): string | undefined {
  const port = __DEV__ ? process.env.EXPO_PUBLIC_DEV_GIFT_PORT : undefined;
  const host = Platform.OS === 'web' ? location.host : Constants.expoConfig?.hostUri;
  return port && host ? `http://${new URL(`http://${host}`).hostname}:${port}` : undefined;
}

export function findServerAddress(): ServerAddress {
  const setting = process.env.EXPO_PUBLIC_GIFT_SERVER_URL?.trim() || developmentServer();
  if (!setting) return { lacking: 'noServer' };
  const onWeb = Platform.OS === 'web';
  const url = onWeb && setting === OWN_ORIGIN ? location.origin : setting.replace(/\/+$/, '');
  // A release build on a phone refuses plain http, which would look like a server that is always down.
  const allowed = onWeb || __DEV__ || /^https:/i.test(url);
  return isWebLink(url) && allowed ? { url } : { lacking: 'badAddress' };
}
