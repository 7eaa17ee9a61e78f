import { checkStoredSize, writeStoredEvent } from '@/domain/event/backup';
import {
  advance,
  EMPTY_HISTORY,
  type History,
  isSameData,
  stepBack,
  stepForward,
  type Timeline,
} from '@/domain/event/history';
import { Refusal } from '@/domain/event/refusal';
import { isSameWork } from '@/domain/event/restore';
import type { Edit, EventDocument } from '@/domain/event/schema';

import { setEntry, useLibrary } from './library';
import { saveNow, store } from './persistence';
import { currentT } from './preferences';
import { hideToast, showToast, type Toast, useToast } from './toast';

/** `refused` has already been explained to the planner. */
export type EditOutcome = 'changed' | 'unchanged' | 'refused';

let lastRun: { run: string; history: History } | undefined;

/**
 * Applies an edit as one undo step and stores the event. `label` names the step, as in "Move Table 3".
 * Edits that follow each other with the same `run`, such as the letters of a name, share a step.
 */
export function editEvent(eventId: string, label: string, edit: Edit, run?: string): EditOutcome {
  return change(eventId, (timeline) => {
    const joins = run !== undefined && lastRun?.run === run && lastRun.history === timeline.history;
    const start = joins ? withoutLastStep(timeline) : timeline;
    const next = advance(start, edit(timeline.doc), label);
    if (run === undefined || isSameData(next.doc, timeline.doc)) return next;
    lastRun = next.history === start.history ? undefined : { run, history: next.history };
    return next;
  });
}

function withoutLastStep(timeline: Timeline): Timeline {
  const { doc, history } = stepBack(timeline);
  return { doc, history: { ...history, future: [] } };
}

/** Says that something was done, once it is stored. After a failed write the red strip speaks instead. */
export function announceStored(message: string, options: Omit<Toast, 'message'> = { tone: 'success' }): void {
  void saveNow().then((isStored) => isStored && showToast(message, options));
}

/** Says what the last edit did, with an Undo action, once it is stored. */
export function announceEdit(eventId: string, message: string, tone: Toast['tone'] = 'success'): void {
  const action = { label: currentT()('common.undo'), onPress: () => undo(eventId) };
  announceStep(eventId, message, { tone, action });
}

export function undo(eventId: string): void {
  const past = historyOf(eventId)?.past ?? [];
  if (change(eventId, stepBack) !== 'changed') return;
  announceStep(eventId, currentT()('common.undone', { label: past[past.length - 1].label }));
}

export function redo(eventId: string): void {
  const future = historyOf(eventId)?.future ?? [];
  if (change(eventId, stepForward) !== 'changed') return;
  announceStep(eventId, currentT()('common.redone', { label: future[0].label }));
}

/** Adds an event, or replaces the one with its id. Returns false when it was refused. */
export function putEvent(doc: EventDocument): boolean {
  return explainingRefusal(() => commit({ doc, history: EMPTY_HISTORY })) !== 'refused';
}

export function removeEvent(eventId: string): void {
  setEntry(eventId, null);
  store(eventId, null);
}

const historyOf = (eventId: string): History | undefined =>
  useLibrary.getState().events.get(eventId)?.history;

/** Says nothing of a step that a newer one, or another tab's, has overtaken by the time it is stored. */
function announceStep(eventId: string, message: string, options: Omit<Toast, 'message'> = {}): void {
  const history = historyOf(eventId);
  void saveNow().then((isStored) => {
    if (isStored && historyOf(eventId) === history) showToast(message, { ...options, untilNextEdit: true });
  });
}

function change(eventId: string, step: (timeline: Timeline) => Timeline): EditOutcome {
  const timeline = useLibrary.getState().events.get(eventId);
  if (!timeline) return 'unchanged';
  return explainingRefusal(() => {
    const { doc, history } = step(timeline);
    if (isSameData(doc, timeline.doc)) return 'unchanged';
    // Refreshing the gift list must not make an event look newer than one that was worked on.
    const isRefresh = isSameWork(doc, timeline.doc);
    const event = isRefresh ? doc.event : { ...doc.event, updatedAt: new Date().toISOString() };
    return commit({ doc: { ...doc, event }, history });
  });
}

function commit(timeline: Timeline): EditOutcome {
  const { id } = timeline.doc.event;
  const text = writeStoredEvent(timeline.doc);
  checkStoredSize(timeline.doc, text);
  const isNewStep = timeline.history !== historyOf(id);
  if (isNewStep && useToast.getState().toast?.untilNextEdit) hideToast();
  setEntry(id, timeline);
  store(id, text);
  return 'changed';
}

function explainingRefusal(attempt: () => EditOutcome): EditOutcome {
  try {
    return attempt();
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    showToast(error.explain(currentT()), { tone: 'danger' });
    return 'refused';
  }
}
