import type { View } from 'react-native';

import { onBrowserBack } from './browserBack';

const listeners: (() => void)[] = [];

// On key-up, as react-native-web's own modals do: an open dropdown then stops the event first.
window.addEventListener('keyup', ({ key }) => {
  if (key === 'Escape') listeners[listeners.length - 1]?.();
});

export function onDismissKey(dismiss: () => void): () => void {
  listeners.push(dismiss);
  const stopListening = onBrowserBack(dismiss, 'sheet');
  return () => {
    listeners.splice(listeners.indexOf(dismiss), 1);
    stopListening();
  };
}

export function takeFocus(surface: View | null): () => void {
  const element = surface as unknown as HTMLElement | null;
  if (element?.contains(document.activeElement)) return () => {};
  const opener = document.activeElement as HTMLElement | null;
  element?.focus({ preventScroll: true });
  return () => opener?.focus({ preventScroll: true });
}
