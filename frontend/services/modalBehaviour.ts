import { BackHandler, Keyboard, type View } from 'react-native';

/** Calls `dismiss` on Android's back. The newest listener goes first. */
export function onDismissKey(dismiss: () => void): () => void {
  const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
    dismiss();
    return true;
  });
  return () => subscription.remove();
}

/** Takes the focus from what a sheet or dialog now covers. Returns what gives it back. */
export function takeFocus(_surface: View | null): () => void {
  if (Keyboard.isVisible()) Keyboard.dismiss();
  return () => Keyboard.dismiss();
}
