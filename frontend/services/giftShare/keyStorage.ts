import AsyncStorage from '@react-native-async-storage/async-storage';
import { getRandomValues } from 'expo-crypto';

const PUBLISH_KEY = 'giftPublishKey:';
const REMOVAL = 'giftRemoval:';

/** A list to take off the server: one whose keys are known, or one whose publishing was never answered. */
export type Removal = { remoteListId: string; editSecret: string } | { publishKey: string };

export const readPublishKey = (eventId: string): Promise<string | null> =>
  AsyncStorage.getItem(PUBLISH_KEY + eventId);

/** Stored before it is used: if the server's answer is lost, the same key brings the same list and secret. */
export async function obtainPublishKey(eventId: string): Promise<string> {
  const stored = await readPublishKey(eventId);
  if (stored) return stored;
  const bytes = getRandomValues(new Uint8Array(24));
  const key = Array.from(bytes, (byte) => byte.toString(16).padStart(2, '0')).join('');
  await AsyncStorage.setItem(PUBLISH_KEY + eventId, key);
  return key;
}

export const discardPublishKey = (eventId: string): Promise<void> =>
  AsyncStorage.removeItem(PUBLISH_KEY + eventId);

const keyOf = (removal: Removal): string =>
  REMOVAL + ('publishKey' in removal ? removal.publishKey : removal.remoteListId);

export const storeRemoval = (removal: Removal): Promise<void> =>
  AsyncStorage.setItem(keyOf(removal), JSON.stringify(removal));

export const discardRemoval = (removal: Removal): Promise<void> => AsyncStorage.removeItem(keyOf(removal));

export async function storedRemovals(): Promise<Removal[]> {
  const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(REMOVAL));
  const texts = await Promise.all(keys.map((key) => AsyncStorage.getItem(key)));
  return texts.flatMap((text) => (text ? [JSON.parse(text) as Removal] : []));
}
