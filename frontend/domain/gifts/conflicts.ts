import {
  GIFT_FIELDS,
  type GiftField,
  type ListedGift,
  type ListState,
  turnOf,
} from '@seating-planner/contract';

import { checkCount } from '../event/limits';
import type { Gift, UnsentEdit } from './schema';
import { byRemoteId, fromSharedGift, remoteIdOf, type SharedEvent, withShare } from './sharing';

/** A change of the planner's that would undo something she has not seen. `revision` is the list's. */
export type Conflict = { revision: number } & (
  | { kind: 'renamed'; ours: string; theirs: string }
  | { kind: 'changed'; ours: Gift; theirs: ListedGift; fields: GiftField[] }
  | { kind: 'onlyHere'; ours: Gift }
  | { kind: 'onlyThere'; theirs: ListedGift }
);

export type Side = 'ours' | 'theirs';

/** For a list that has just been taken in. */
export function findConflicts(doc: SharedEvent, list: ListState): Conflict[] {
  const { edits, deletedGifts } = doc.giftShare;
  const { revision } = list;
  const [there, removed] = [byRemoteId(list.gifts), byRemoteId(list.removed)];
  const conflicts: Conflict[] = [];

  for (const deleted of deletedGifts) {
    const theirs = there.get(deleted.remoteId);
    if (!theirs) continue;
    const isNewlyReserved = theirs.reserved && turnOf(theirs) > turnOf(deleted);
    if (isNewlyReserved || GIFT_FIELDS.some((field) => theirs.changedAt[field] > deleted.since))
      conflicts.push({ kind: 'onlyThere', theirs, revision });
  }

  for (const ours of doc.gifts) {
    const remoteId = remoteIdOf(ours);
    const own = edits.filter((edit) => edit.remoteId === remoteId && edit.field !== 'freed');
    const theirs = there.get(remoteId);
    if (!theirs) {
      const removedAt = removed.get(remoteId)?.removedAt ?? 0;
      if (own.some(({ since }) => removedAt > since)) conflicts.push({ kind: 'onlyHere', ours, revision });
      continue;
    }
    const fields = GIFT_FIELDS.filter(
      (field) =>
        ours[field] !== theirs[field] &&
        own.some((edit) => edit.field === field && theirs.changedAt[field] > edit.since),
    );
    if (fields.length > 0) conflicts.push({ kind: 'changed', ours, theirs, fields, revision });
  }

  const isRenamedTwice = edits.some((edit) => edit.remoteId === null && list.titleChangedAt > edit.since);
  if (isRenamedTwice && doc.event.name !== list.title)
    conflicts.push({ kind: 'renamed', ours: doc.event.name, theirs: list.title, revision });
  return conflicts;
}

function concerns(conflict: Conflict, { remoteId, field }: UnsentEdit): boolean {
  if (conflict.kind === 'renamed') return remoteId === null;
  if (conflict.kind === 'onlyThere' || remoteId !== remoteIdOf(conflict.ours)) return false;
  return conflict.kind === 'onlyHere' || conflict.fields.includes(field as GiftField);
}

export function settleConflict(doc: SharedEvent, conflict: Conflict, side: Side): SharedEvent {
  if (conflict.kind === 'onlyThere') return settleDeletion(doc, conflict.theirs, conflict.revision, side);
  const { edits } = doc.giftShare;
  // Another tab may have answered already.
  if (!edits.some((edit) => concerns(conflict, edit))) return doc;
  if (side === 'ours') {
    const since = conflict.revision;
    return withShare(doc, {
      edits: edits.map((edit) => (concerns(conflict, edit) ? { ...edit, since } : edit)),
    });
  }
  const rest = withShare(doc, { edits: edits.filter((edit) => !concerns(conflict, edit)) });
  if (conflict.kind === 'renamed')
    return withShare(
      { ...rest, event: { ...doc.event, name: conflict.theirs } },
      { sentTitle: conflict.theirs },
    );
  const { id } = conflict.ours;
  if (conflict.kind === 'onlyHere') return { ...rest, gifts: doc.gifts.filter((gift) => gift.id !== id) };
  const taken = Object.fromEntries(conflict.fields.map((field) => [field, conflict.theirs[field]]));
  return { ...rest, gifts: doc.gifts.map((gift) => (gift.id === id ? { ...gift, ...taken } : gift)) };
}

function settleDeletion(doc: SharedEvent, theirs: ListedGift, since: number, side: Side): SharedEvent {
  const { remoteId, reserved, timesFreed } = theirs;
  const others = doc.giftShare.deletedGifts.filter((gift) => gift.remoteId !== remoteId);
  if (others.length === doc.giftShare.deletedGifts.length) return doc;
  if (side === 'ours')
    return withShare(doc, { deletedGifts: [...others, { remoteId, reserved, timesFreed, since }] });
  checkCount('gifts', doc.gifts.length + 1);
  return withShare({ ...doc, gifts: [...doc.gifts, fromSharedGift(doc, theirs)] }, { deletedGifts: others });
}

/** Unsharing asks nothing, so a deleted gift that a guest has reserved meanwhile comes back. */
export const keepReservedGifts = (doc: SharedEvent, list: ListState): SharedEvent =>
  findConflicts(doc, list)
    .filter((conflict) => conflict.kind === 'onlyThere' && conflict.theirs.reserved)
    .reduce((kept, conflict) => settleConflict(kept, conflict, 'theirs'), doc);
