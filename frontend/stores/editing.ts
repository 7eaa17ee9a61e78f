import { checkStoredSize, writeStoredEvent } from '@/domain/event/backup';
import {
  advance,
  EMPTY_HISTORY,
  isSameData,
  stepBack,
  stepForward,
  type Timeline,
} from '@/domain/event/history';
import { Refusal } from '@/domain/event/refusal';
import type { Edit, EventDocument } from '@/domain/event/schema';

import { setEntry, useLibrary } from './library';
import { store } from './persistence';
import { currentT } from './preferences';
import { hideToast, showToast, type Toast, useToast } from './toast';

/** `refused` has already been explained to the planner. */
export type EditOutcome = 'changed' | 'unchanged' | 'refused';

/** Applies an edit as one undo step and stores the event. `label` names the step, as in "Move Table 3". */
export function editEvent(eventId: string, label: string, edit: Edit): EditOutcome {
  return change(eventId, (timeline) => advance(timeline, edit(timeline.doc), label));
}

/** Says what the last edit did, with an Undo action. */
export function announceEdit(eventId: string, message: string, tone: Toast['tone'] = 'success'): void {
  const action = { label: currentT()('common.undo'), onPress: () => undo(eventId) };
  showToast(message, { tone, action, untilNextEdit: true });
}

export function undo(eventId: string): void {
  const past = useLibrary.getState().events.get(eventId)?.history.past ?? [];
  if (change(eventId, stepBack) !== 'changed') return;
  showToast(currentT()('common.undone', { label: past[past.length - 1].label }), { untilNextEdit: true });
}

export function redo(eventId: string): void {
  const future = useLibrary.getState().events.get(eventId)?.history.future ?? [];
  if (change(eventId, stepForward) !== 'changed') return;
  showToast(currentT()('common.redone', { label: future[0].label }), { untilNextEdit: true });
}

/** Adds an event, or replaces the one with its id. Returns false when it was refused. */
export function putEvent(doc: EventDocument): boolean {
  return explainingRefusal(() => commit({ doc, history: EMPTY_HISTORY })) !== 'refused';
}

export function removeEvent(eventId: string): void {
  setEntry(eventId, null);
  store(eventId, null);
}

function change(eventId: string, step: (timeline: Timeline) => Timeline): EditOutcome {
  const timeline = useLibrary.getState().events.get(eventId);
  if (!timeline) return 'unchanged';
  return explainingRefusal(() => {
    const { doc, history } = step(timeline);
    if (isSameData(doc, timeline.doc)) return 'unchanged';
    return commit({ doc: { ...doc, event: { ...doc.event, updatedAt: new Date().toISOString() } }, history });
  });
}

function commit(timeline: Timeline): EditOutcome {
  const { id } = timeline.doc.event;
  const text = writeStoredEvent(timeline.doc);
  checkStoredSize(timeline.doc, text);
  const isNewStep = timeline.history !== useLibrary.getState().events.get(id)?.history;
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
