import AsyncStorage from '@react-native-async-storage/async-storage';

import { onWriteByOtherTab, OTHER_TABS_POSSIBLE } from './otherTabs';

const PREFIX = 'event:';

/** What this tab last read or wrote, to tell when another tab has written since. */
const lastSeen = new Map<string, string | null>();

export async function storedEventIds(): Promise<string[]> {
  const keys = await AsyncStorage.getAllKeys();
  return keys.filter((key) => key.startsWith(PREFIX)).map((key) => key.slice(PREFIX.length));
}

export async function readEventText(id: string): Promise<string | null> {
  const text = await AsyncStorage.getItem(PREFIX + id);
  lastSeen.set(id, text);
  return text;
}

/** Stores an event, or removes it when `text` is null, unless another tab has changed it. */
export async function writeEventText(id: string, text: string | null): Promise<'written' | 'outdated'> {
  const key = PREFIX + id;
  if (OTHER_TABS_POSSIBLE && (await AsyncStorage.getItem(key)) !== (lastSeen.get(id) ?? null))
    return 'outdated';
  await (text === null ? AsyncStorage.removeItem(key) : AsyncStorage.setItem(key, text));
  lastSeen.set(id, text);
  return 'written';
}

export function onEventChangedElsewhere(listener: (id: string) => void): () => void {
  return onWriteByOtherTab((key) => {
    if (key.startsWith(PREFIX)) listener(key.slice(PREFIX.length));
  });
}
