import { LIMITS } from '@/constants/limits';

import { type EventDocument, eventDocumentSchema } from './schema';

/** Gifts stay out: undo must not take back a reservation that the server reported. */
const planSchema = eventDocumentSchema.omit({
  event: true,
  gifts: true,
  giftShare: true,
  exportSettings: true,
});

/** What undo covers and a seating depends on: every part of an event that is not left out above. */
export const PLAN_PARTS = planSchema.keyof().options;

/** The collections that a step replaced. Untouched entities are shared, so a patch is small in memory. */
export type Patch = Partial<Pick<EventDocument, (typeof PLAN_PARTS)[number]>>;

export interface HistoryEntry {
  label: string;
  undo: Patch;
  redo: Patch;
}

export interface History {
  past: readonly HistoryEntry[];
  future: readonly HistoryEntry[];
}

export interface Timeline {
  doc: EventDocument;
  history: History;
}

export const EMPTY_HISTORY: History = { past: [], future: [] };

/** Whether two JSON values are equal. Shared parts are passed over by identity. */
export function isSameData(a: unknown, b: unknown): boolean {
  if (a === b) return true;
  if (typeof a !== 'object' || typeof b !== 'object' || a === null || b === null) return false;
  if (Array.isArray(a) && Array.isArray(b)) {
    return a.length === b.length && a.every((item, index) => isSameData(item, b[index]));
  }
  const entries = Object.entries(a);
  return (
    entries.length === Object.keys(b).length &&
    entries.every(([key, value]) => isSameData(value, b[key as never]))
  );
}

export const planOf = (doc: EventDocument, parts: readonly (keyof Patch)[] = PLAN_PARTS): Patch =>
  Object.fromEntries(parts.map((key) => [key, doc[key]]));

export const isSamePlan = (a: EventDocument, b: EventDocument): boolean =>
  PLAN_PARTS.every((key) => isSameData(a[key], b[key]));

/** Moves on to `next` as one step. A change that touches nothing undoable adds none. */
export function advance({ doc, history }: Timeline, next: EventDocument, label: string): Timeline {
  const changed = PLAN_PARTS.filter((key) => !isSameData(doc[key], next[key]));
  if (changed.length === 0) return { doc: next, history };
  const past = [...history.past, { label, undo: planOf(doc, changed), redo: planOf(next, changed) }];
  return { doc: next, history: { past: past.slice(-LIMITS.undoSteps), future: [] } };
}

export function stepBack(timeline: Timeline): Timeline {
  const { past, future } = timeline.history;
  const entry = past[past.length - 1];
  if (!entry) return timeline;
  return {
    doc: { ...timeline.doc, ...entry.undo },
    history: { past: past.slice(0, -1), future: [entry, ...future] },
  };
}

export function stepForward(timeline: Timeline): Timeline {
  const [entry, ...future] = timeline.history.future;
  if (!entry) return timeline;
  return {
    doc: { ...timeline.doc, ...entry.redo },
    history: { past: [...timeline.history.past, entry], future },
  };
}
