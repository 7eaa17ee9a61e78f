import { useCallback, useState } from 'react';

import { needsSeat } from '@/domain/event/lookup';
import type { EventDocument, Table } from '@/domain/event/schema';
import { sectionKey } from '@/domain/seating/byHand/tableRows';

/** A few tables start open. More start as one card each, so that the whole room can be scanned. */
const MOST_TABLES_OPEN = 6;
const MOST_UNSEATED_OPEN = 5;

interface Folding {
  isOpen: (table: Table | null) => boolean;
  setOpen: (table: Table | null, open: boolean) => void;
  areAllOpen: boolean;
  setAllOpen: (open: boolean) => void;
}

/** Which tables of the by-table view show their guests. A null table stands for the unseated. */
export function useFolding(doc: EventDocument): Folding {
  const [{ areAllOpen, exceptions }, setFolds] = useState(() => ({
    areAllOpen: doc.tables.length <= MOST_TABLES_OPEN,
    exceptions: new Map([[sectionKey(null), doc.guests.filter(needsSeat).length <= MOST_UNSEATED_OPEN]]),
  }));
  const isOpen = useCallback(
    (table: Table | null) => exceptions.get(sectionKey(table)) ?? areAllOpen,
    [exceptions, areAllOpen],
  );
  const setOpen = useCallback(
    (table: Table | null, open: boolean) =>
      setFolds((folds) => ({ ...folds, exceptions: new Map(folds.exceptions).set(sectionKey(table), open) })),
    [],
  );
  return {
    isOpen,
    setOpen,
    areAllOpen,
    setAllOpen: (open) => setFolds({ areAllOpen: open, exceptions: new Map() }),
  };
}
