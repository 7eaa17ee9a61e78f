import type { DocumentPickerAsset } from 'expo-document-picker';

export async function readPicked(asset: DocumentPickerAsset, mostBytes: number): Promise<Uint8Array | null> {
  const file = asset.file as File;
  return file.size > mostBytes ? null : new Uint8Array(await file.arrayBuffer());
}

export async function shareText(fileName: string, json: string): Promise<void> {
  const link = document.createElement('a');
  link.href = URL.createObjectURL(new Blob([json], { type: 'application/json' }));
  link.download = fileName;
  link.click();
  // Safari reads the address after the click returns.
  setTimeout(() => URL.revokeObjectURL(link.href), 60_000);
}
