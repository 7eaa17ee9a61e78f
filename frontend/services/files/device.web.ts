import type { DocumentPickerAsset } from 'expo-document-picker';

export async function readPicked(asset: DocumentPickerAsset, mostBytes: number): Promise<Uint8Array | null> {
  const file = asset.file as File;
  return file.size > mostBytes ? null : new Uint8Array(await file.arrayBuffer());
}

export async function shareText(fileName: string, text: string): Promise<void> {
  const type = fileName.endsWith('.csv') ? 'text/csv;charset=utf-8' : 'application/json';
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([text], { type }));
  link.download = fileName;
  link.click();
  // Safari reads the address after the click returns.
  setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
}
