import { useMemo, useState } from 'react';

import type { Target } from '@/domain/csv/headings';
import { guessMapping, mapColumn, type Mapping } from '@/domain/csv/mapping';
import { type Meanings, NO_MEANINGS, readRows } from '@/domain/csv/readRows';
import type { Sheet } from '@/domain/csv/sheet';
import { isSameData } from '@/domain/event/history';
import type { Refusal } from '@/domain/event/refusal';
import type { Meal, Status } from '@/domain/event/schema';

import { attempt } from '../attempt';

export interface ImportDraft {
  sheet: Sheet;
  mapping: Mapping;
  meanings: Meanings;
  reading: ReturnType<typeof readRows> | Refusal;
  isAdjusted: boolean;
  setHasHeader: (hasHeader: boolean) => void;
  setTarget: (column: number, target: Target) => void;
  /** Null takes a word's meaning back, so that its rows are errors again. */
  setMeaning: (kind: keyof Meanings, wordKey: string, meaning: Status | Meal | null) => void;
}

/** How the planner wants a file read, and the rows that this gives. */
export function useImportDraft(opened: Sheet): ImportDraft {
  const [initial] = useState(() => ({ sheet: opened, mapping: guessMapping(opened), meanings: NO_MEANINGS }));
  const [choices, setChoices] = useState(initial);
  const { sheet, mapping, meanings } = choices;
  const reading = useMemo(
    () => attempt(() => readRows(sheet, mapping, meanings)),
    [sheet, mapping, meanings],
  );

  return {
    ...choices,
    reading,
    isAdjusted: choices !== initial,
    setHasHeader: (hasHeader) => {
      const next = { ...sheet, hasHeader };
      // The planner's own mapping outlasts the switch; a guess is made again.
      const isGuess = isSameData(mapping, guessMapping(sheet));
      setChoices({ ...choices, sheet: next, mapping: isGuess ? guessMapping(next) : mapping });
    },
    setTarget: (column, target) => setChoices({ ...choices, mapping: mapColumn(mapping, column, target) }),
    setMeaning: (kind, wordKey, meaning) => {
      const words = new Map<string, Status | Meal>(meanings[kind]);
      if (meaning === null) words.delete(wordKey);
      else words.set(wordKey, meaning);
      setChoices({ ...choices, meanings: { ...meanings, [kind]: words } });
    },
  };
}
