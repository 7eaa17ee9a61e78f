import { KeyboardEvents } from 'react-native-keyboard-controller';

export interface KeyboardState {
  isOpen: boolean;
  /** How much of the window's foot the keyboard covers, or is about to. */
  height: number;
  hasSettled: boolean;
}

export function watchKeyboard(report: (state: KeyboardState) => void): () => void {
  const subscriptions = (['WillShow', 'DidShow', 'WillHide', 'DidHide'] as const).map((phase) =>
    KeyboardEvents.addListener(`keyboard${phase}`, ({ height }) => {
      const isOpen = phase.endsWith('Show');
      report({ isOpen, height: isOpen ? height : 0, hasSettled: phase === 'DidShow' });
    }),
  );
  return () => subscriptions.forEach((subscription) => subscription.remove());
}
