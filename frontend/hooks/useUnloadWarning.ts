import { useEffect } from 'react';

import { warnBeforeUnload } from '@/services/unloadWarning';

/** In a browser, asks before the page is closed or reloaded with typing that is not saved. */
export function useUnloadWarning(hasUnsavedInput: boolean): void {
  useEffect(() => (hasUnsavedInput ? warnBeforeUnload(() => true) : undefined), [hasUnsavedInput]);
}
