import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
import { Platform, Share } from 'react-native';

const onWeb = Platform.OS === 'web';

/** Most desktop browsers have no share sheet. */
export const canSendLinks = (): boolean => !onWeb || 'share' in navigator;

export async function copyLink(url: string): Promise<void> {
  if (!(await setStringAsync(url))) throw new Error('The clipboard refused the link');
}

export async function sendLink(url: string): Promise<void> {
  try {
    // Android ignores the `url` option, and every app finds the link in a message.
    await Share.share({ message: url });
  } catch (error) {
    // A browser rejects when its sheet is merely closed.
    if ((error as Error).name !== 'AbortError') throw error;
  }
}

export async function openLink(url: string): Promise<void> {
  // In a browser expo-linking would replace the app with the page, and the undo history would go with it.
  if (onWeb) window.open(url, '_blank', 'noopener,noreferrer');
  else await openURL(url);
}
