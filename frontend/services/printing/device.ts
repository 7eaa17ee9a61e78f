import type { Asset } from 'expo-asset';
import { File, Paths } from 'expo-file-system';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { pageSize } from '@/domain/documents/page/paper';

import type { Delivery, PrintDialog, Printout, Watcher } from './printout';

/** expo-print starts the dialog two-sided on iOS, and on the printer's own paper on Android. No option changes either. */
export const printDialog = (): PrintDialog => ({
  savesFiles: false,
  startsTwoSided: Platform.OS === 'ios',
  takesPaperSize: Platform.OS !== 'android',
});

export async function readFont(asset: Asset): Promise<string> {
  const { localUri } = await asset.downloadAsync();
  return `data:font/ttf;base64,${await new File(localUri as string).base64()}`;
}

async function writePdf({ html, fileName, settings }: Printout): Promise<string> {
  const { width, height } = pageSize(settings);
  const { uri, base64 } = await printToFileAsync({
    html,
    base64: true,
    // Android takes whole points.
    width: Math.round(width),
    height: Math.round(height),
    margins: { top: 0, right: 0, bottom: 0, left: 0 },
    // Android would otherwise follow the phone's text size.
    textZoom: 100,
  });
  const named = new File(Paths.cache, fileName);
  const printed = new File(uri);
  // In Expo Go on Android the printed file lies outside the folders that the app may read or share from.
  if (printed.exists) await printed.move(named, { overwrite: true });
  else named.write(base64 as string, { encoding: 'base64' });
  return named.uri;
}

export async function deliver(printout: Printout, delivery: Delivery, { signal }: Watcher): Promise<void> {
  const uri = await writePdf(printout);
  if (signal.aborted) return;
  if (delivery === 'share') return shareAsync(uri, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
  try {
    await printAsync({ uri, orientation: printout.settings.orientation });
  } catch (error) {
    // iOS rejects when its dialog is cancelled.
    if ((error as { code?: string }).code !== 'ERR_PRINT_INCOMPLETE') throw error;
  }
}
