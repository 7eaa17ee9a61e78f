import { useEffect, useMemo } from 'react';

import type { EventDocument, Guest } from '@/domain/event/schema';
import type { PeopleMarks } from '@/domain/floorPlan/drawing/drawPeople';
import type { PlanView } from '@/domain/floorPlan/drawing/view';
import { isTable } from '@/domain/floorPlan/items';
import { findMisplaced } from '@/domain/floorPlan/misplaced';
import { suitabilityFor } from '@/domain/floorPlan/people/suitability';
import { tiesOf } from '@/domain/floorPlan/people/ties';
import { prepareToRank, tablesWithIssues } from '@/domain/seating/rules';
import { runInSlices } from '@/services/runInSlices';

import type { Subject } from './focus';
import type { PlanMode } from './usePlanState';

/** What is wrong with the items, which their sheets and the list say in words too. */
export type Marks = Pick<PlanView, 'issueTableIds' | 'misplaced'>;

export function useItemMarks(doc: EventDocument): Marks {
  const { tables, roomElements, room } = doc;
  const misplaced = useMemo(
    () => findMisplaced({ tables, roomElements, room }),
    [tables, roomElements, room],
  );
  return useMemo(() => ({ misplaced, issueTableIds: tablesWithIssues(doc) }), [doc, misplaced]);
}

/** `carried` are the guests under a finger, and `matches` those whom Find or the legend has lit up. */
export function usePeopleMarks(
  doc: EventDocument,
  mode: PlanMode,
  subject: Subject | null,
  carried: readonly Guest[] | null,
  matches: readonly Guest[] | undefined,
): PeopleMarks {
  // Otherwise the first guest to be lifted after each change would stall under the finger.
  useEffect(() => {
    const job = new AbortController();
    if (mode === 'people') void runInSlices(prepareToRank(doc), job.signal, () => {});
    return () => job.abort();
  }, [doc, mode]);

  const inHand = carried ?? subject?.guests;
  const suitability = useMemo(
    () => (inHand?.length ? suitabilityFor(doc, inHand) : undefined),
    [doc, inHand],
  );
  return useMemo(() => {
    if (carried) return { suitability };
    const { item, seatIndex = null, sitter } = subject ?? {};
    const chair = item && isTable(item) && seatIndex !== null ? { table: item, seatIndex } : undefined;
    return { suitability, matches, chair, ties: sitter ? tiesOf(doc, sitter) : undefined };
  }, [doc, subject, carried, matches, suitability]);
}
