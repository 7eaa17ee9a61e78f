import { useMemo, useState } from 'react';

import type { Target } from '@/domain/csv/headings';
import { guessMapping, mapColumn, type Mapping } from '@/domain/csv/mapping';
import { type Decisions, NO_DECISIONS } from '@/domain/csv/plan';
import { type Reading, readRows } from '@/domain/csv/readRows';
import { type Meanings, NO_MEANINGS } from '@/domain/csv/rowDetails';
import type { Sheet } from '@/domain/csv/sheet';
import { isSameData } from '@/domain/event/history';
import type { Refusal } from '@/domain/event/refusal';
import type { Meal, Status } from '@/domain/event/schema';
import { NO_NAME_CHOICES } from '@/domain/guests/party';
import { useEvent } from '@/hooks/useEvent';
import { useT } from '@/hooks/useT';

import { attempt } from '../attempt';
import { type NameControls, useNameControls } from './NameParts';

type Meaning = Status | Meal | 'dish';

export interface ImportDraft {
  sheet: Sheet;
  mapping: Mapping;
  meanings: Meanings;
  names: NameControls;
  decisions: Decisions;
  reading: Reading | Refusal;
  isAdjusted: boolean;
  setHasHeader: (hasHeader: boolean) => void;
  setTarget: (column: number, target: Target) => void;
  /** Null takes the words' meaning back, so that their rows are errors again. */
  setMeaning: (kind: keyof Meanings, wordKeys: readonly string[], meaning: Meaning | null) => void;
  setAnswers: (answers: Decisions['answers']) => void;
  setTicked: (keys: readonly string[], isTicked: boolean) => void;
  setSkipped: (row: number, isSkipped: boolean) => void;
  setAbsent: (guestIds: readonly string[], isAbsent: boolean) => void;
}

function including<Item>(set: ReadonlySet<Item>, items: readonly Item[], isIn: boolean): Set<Item> {
  const next = new Set(set);
  for (const item of items) next[isIn ? 'add' : 'delete'](item);
  return next;
}

/** How the planner wants a file read and merged, and the rows that this gives. */
export function useImportDraft(opened: Sheet): ImportDraft {
  const t = useT();
  const { circles } = useEvent();
  const guess = (sheet: Sheet): Mapping => guessMapping(sheet, circles);
  const [initial] = useState(() => ({ sheet: opened, mapping: guess(opened), meanings: NO_MEANINGS }));
  const [choices, setChoices] = useState(initial);
  const [decisions, setDecisions] = useState(NO_DECISIONS);
  const names = useNameControls();
  const { sheet, mapping, meanings } = choices;
  const reading = useMemo(
    () => attempt(() => readRows(sheet, mapping, t, { ...names.choices, meanings })),
    [sheet, mapping, t, names.choices, meanings],
  );
  const decide = (changes: Partial<Decisions>): void => setDecisions({ ...decisions, ...changes });

  return {
    ...choices,
    names,
    decisions,
    reading,
    isAdjusted: choices !== initial || decisions !== NO_DECISIONS || names.choices !== NO_NAME_CHOICES,
    setHasHeader: (hasHeader) => {
      const next = { ...sheet, hasHeader };
      // The planner's own mapping outlasts the switch; a guess is made again.
      const isGuess = isSameData(mapping, guess(sheet));
      setChoices({ ...choices, sheet: next, mapping: isGuess ? guess(next) : mapping });
    },
    setTarget: (column, target) => setChoices({ ...choices, mapping: mapColumn(mapping, column, target) }),
    setMeaning: (kind, wordKeys, meaning) => {
      const words = new Map<string, Meaning>(meanings[kind]);
      for (const key of wordKeys) {
        if (meaning === null) words.delete(key);
        else words.set(key, meaning);
      }
      setChoices({ ...choices, meanings: { ...meanings, [kind]: words } });
    },
    setAnswers: (answers) => decide({ answers }),
    setTicked: (keys, isTicked) =>
      decide({ ticks: new Map([...decisions.ticks, ...keys.map((key) => [key, isTicked] as const)]) }),
    setSkipped: (row, isSkipped) => decide({ skipped: including(decisions.skipped, [row], isSkipped) }),
    setAbsent: (guestIds, isAbsent) => decide({ absent: including(decisions.absent, guestIds, isAbsent) }),
  };
}
