import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

import { Refusal } from '@/domain/event/refusal';

import { readPicked } from './device';

export { shareText } from './device';

export interface PickedFile {
  name: string;
  bytes: Uint8Array;
}

/** Lets the planner pick a file. Null when they cancel; a Refusal when it is too large or cannot be read. */
export async function pickFile(mostBytes: number): Promise<PickedFile | null> {
  const tooLarge = new Refusal('common.limit.file', { limit: mostBytes / 1e6 });
  const unreadable = (): never => {
    throw new Refusal('common.fileUnreadable');
  };
  const { assets } = await getDocumentAsync({
    // Any type: Android greys out many CSV and JSON files under a narrower filter.
    type: '*/*',
    base64: false,
    // Android would copy on its main thread, and freeze on a video or a slow cloud drive.
    copyToCacheDirectory: Platform.OS === 'ios',
  }).catch(unreadable);
  if (!assets?.[0]) return null;
  const bytes = await readPicked(assets[0], mostBytes).catch(unreadable);
  if (!bytes) throw tooLarge;
  return { name: assets[0].name, bytes };
}

/** Users' text as a file name that every system takes, whatever it holds. */
export function safeFileName(text: string, extension: string): string {
  const plain = text.normalize('NFC').replace(/[^\p{L}\p{M}\p{N}_'’()-]+/gu, ' ');
  // 60 characters of four bytes each still fit the 255 bytes that file systems allow.
  const stem = [...plain.trim()].slice(0, 60).join('').trim();
  return `${stem || 'seating'}.${extension}`;
}
