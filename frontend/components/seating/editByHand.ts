import { describeHarm, describeMoves } from '@/domain/checks/wording';
import { Refusal } from '@/domain/event/refusal';
import type { Edit, EventDocument } from '@/domain/event/schema';
import { locksOverridden } from '@/domain/seating/byHand/overrides';
import { sentences } from '@/domain/event/naming';
import { describeHolds } from '@/domain/seating/holdWording';
import type { Translate } from '@/locales';
import { confirm } from '@/stores/dialog';
import { announceEdit, editEvent } from '@/stores/editing';
import { getEvent } from '@/stores/library';
import { currentT } from '@/stores/preferences';
import { showToast } from '@/stores/toast';

type Told = (before: EventDocument, after: EventDocument, t: Translate) => string;

/** Some edits are told by a label, which needs a full stop before anything follows it. */
const asSentence = (text: string, t: Translate): string =>
  /(^|[.!?。])$/.test(text) ? text : t('seating.harm.issue', { title: text });

/** Applies an edit, and says what it did and what it broke, with Undo. False when it was refused. */
export function editAndTell(eventId: string, label: string, edit: Edit, told: Told = describeMoves): boolean {
  const t = currentT();
  const before = getEvent(eventId);
  const outcome = editEvent(eventId, label, edit);
  const after = getEvent(eventId);
  if (outcome === 'changed' && before && after) {
    const harm = describeHarm(before, after, t);
    const did = told(before, after, t);
    const message = harm ? sentences([asSentence(did, t), harm].filter(Boolean), t) : did;
    announceEdit(eventId, message, harm ? 'warning' : 'success');
  }
  return outcome !== 'refused';
}

/** Asks when the edit touches a locked guest or table. */
export async function mayOverrideLocks(doc: EventDocument, edit: Edit): Promise<boolean> {
  const t = currentT();
  const holds = locksOverridden(doc, edit(doc));
  const question = {
    title: t('seating.locks.title'),
    message: describeHolds(holds, t),
    label: t('seating.locks.confirm'),
  };
  return holds.length === 0 || confirm(question);
}

export async function editByHand(
  doc: EventDocument,
  label: string,
  edit: Edit,
  told?: Told,
): Promise<boolean> {
  try {
    return (await mayOverrideLocks(doc, edit)) && editAndTell(doc.event.id, label, edit, told);
  } catch (error) {
    if (error instanceof Refusal) return refuse(error.explain(currentT()));
    throw error;
  }
}

export function refuse(message: string): false {
  showToast(message, { tone: 'danger' });
  return false;
}
