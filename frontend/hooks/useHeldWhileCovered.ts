import { useState } from 'react';

import { type LibraryState, useLibrary } from '@/stores/library';

import { useScreenFocus } from './useScreenFocus';

/** A part of the library, held still while the screen is covered, so that an edit draws one screen only. */
export function useHeldWhileCovered<Part>(select: (state: LibraryState) => Part): Part {
  const isFocused = useScreenFocus();
  const live = useLibrary((state) => (isFocused ? select(state) : undefined));
  const [held, setHeld] = useState(() => select(useLibrary.getState()));
  if (live !== undefined && live !== held) setHeld(live);
  return live ?? held;
}
