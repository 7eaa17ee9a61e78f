import { onBrowserBack } from './browserBack';
import type * as Phone from './pageHold';

const holds = new Set<object>();

/** Whether the page has input that only lives in a form. */
export const isPageHeld = (): boolean => holds.size > 0;

window.addEventListener('beforeunload', (event) => {
  if (isPageHeld()) event.preventDefault();
});

export const holdPage: typeof Phone.holdPage = (goBack) => {
  const stopListening = onBrowserBack(goBack, 'screen');
  holds.add(goBack);
  return () => {
    holds.delete(goBack);
    stopListening();
  };
};

export const holdPageOnceTyped: typeof Phone.holdPageOnceTyped = (surface) => {
  const element = surface as unknown as HTMLElement | null;
  const hold = ({ target }: Event): void => {
    if ((target as Element).role !== 'searchbox') holds.add(hold);
  };
  element?.addEventListener('input', hold);
  return () => {
    element?.removeEventListener('input', hold);
    holds.delete(hold);
  };
};
