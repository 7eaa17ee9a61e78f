import type { DocumentPickerAsset } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

/** The bytes of a picked file, or null when there are more than `mostBytes`. */
export async function readPicked(asset: DocumentPickerAsset, mostBytes: number): Promise<Uint8Array | null> {
  const file = new File(asset.uri);
  try {
    const bytes = file.size > mostBytes ? null : await file.bytes();
    // A cloud drive may not know the size beforehand.
    return bytes && bytes.length <= mostBytes ? bytes : null;
  } finally {
    // Only the picker's copy is ours to delete. Android's content: address is the planner's own file.
    if (Platform.OS === 'ios') file.delete();
  }
}

/** Writes JSON text to a file of that name and opens the share dialog. */
export async function shareText(fileName: string, json: string): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  file.write(json);
  await shareAsync(file.uri, { mimeType: 'application/json', UTI: 'public.json' });
}
