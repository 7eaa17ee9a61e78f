import { onBrowserBack } from './browserBack';
import type * as Phone from './pageHold';
import { warnBeforeUnload } from './unloadWarning';

export const holdPage: typeof Phone.holdPage = (goBack) => {
  const releases = [onBrowserBack(goBack, 'screen'), warnBeforeUnload(() => true)];
  return () => releases.forEach((release) => release());
};

export const holdPageOnceTyped: typeof Phone.holdPageOnceTyped = (surface) => {
  let isTyped = false;
  (surface as unknown as HTMLElement | null)?.addEventListener('input', ({ target }) => {
    isTyped ||= (target as Element).getAttribute('role') !== 'searchbox';
  });
  return warnBeforeUnload(() => isTyped);
};
