import type { DocumentPickerAsset } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

/** The bytes of a picked file, or null when there are more than `mostBytes`. */
export async function readPicked(asset: DocumentPickerAsset, mostBytes: number): Promise<Uint8Array | null> {
  // The picker's own copy in the cache, so it is ours to delete.
  const copy = new File(asset.uri);
  try {
    return copy.size > mostBytes ? null : await copy.bytes();
  } finally {
    copy.delete();
  }
}

/** Writes JSON text to a file of that name and opens the share dialog. */
export async function shareText(fileName: string, json: string): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(json);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}
