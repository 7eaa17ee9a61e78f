import { useMemo, useState } from 'react';

import { tablesToChoose } from '@/domain/documents';
import type { DocumentKind } from '@/domain/documents/settings';
import { useEvent } from '@/hooks/useEvent';

/** Null for all tables. */
export type ChosenTables = ReadonlySet<string> | null;

/**
 * The tables that cards or tents are printed for. The choice is not stored, lest the next printing be
 * short of cards, and it lapses once none of its tables has anything to print.
 */
export function useChosenTables(kind: DocumentKind): [ChosenTables, (tableIds: ChosenTables) => void] {
  const doc = useEvent();
  const [chosen, setChosen] = useState<ChosenTables>(null);
  const standing = useMemo(
    () => (tablesToChoose(doc, kind).some(({ id }) => chosen?.has(id)) ? chosen : null),
    [doc, kind, chosen],
  );
  return [standing, setChosen];
}
