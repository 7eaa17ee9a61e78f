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

const JSON_TYPE = { mimeType: 'application/json', UTI: 'public.json' };
const CSV_TYPE = { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' };

/** Writes JSON or CSV text to a file of that name and opens the share dialog. */
export async function shareText(fileName: string, text: string): Promise<void> {
  const file = new File(Paths.cache, fileName);
  file.create({ overwrite: true });
  // As bytes, so that no conversion of the string can drop a byte-order mark.
  file.write(new TextEncoder().encode(text));
  await shareAsync(file.uri, fileName.endsWith('.csv') ? CSV_TYPE : JSON_TYPE);
}
