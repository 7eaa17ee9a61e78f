import { useDeferredValue, useMemo, useState } from 'react';

import type { EventDocument, Guest } from '@/domain/event/schema';
import { guestFinder } from '@/domain/floorPlan/people/findGuests';
import { useT } from '@/hooks/useT';

export interface Search {
  typed: string;
  setTyped: (text: string) => void;
  /** Everyone, while nothing is typed. */
  found: readonly Guest[];
  /** Those to light up on the plan. */
  matches: readonly Guest[] | undefined;
}

/** The search of the Find sheet, which the plan shows too. It starts afresh each time that the sheet opens. */
export function useFind(doc: EventDocument, isOpen: boolean): Search {
  const t = useT();
  const [typed, setTyped] = useState('');
  if (!isOpen && typed !== '') setTyped('');
  const query = useDeferredValue(typed).trim();
  const find = useMemo(() => (isOpen ? guestFinder(doc, t) : null), [isOpen, doc, t]);
  const found = useMemo(() => find?.(query) ?? [], [find, query]);
  return { typed, setTyped, found, matches: isOpen && query !== '' ? found : undefined };
}
