import {
  GIFT_FIELDS,
  type ListedGift,
  type ListState,
  type Publication,
  settleReservation,
  type Standing,
} from '@seating-planner/contract';

import { checkCount } from '../event/limits';
import type { EventDocument } from '../event/schema';
import { type Gift, giftShareSchema, type GiftShare, IN_DOUBT, type UnsentEdit } from './schema';
import {
  byRemoteId,
  fromSharedGift,
  nextUpdate,
  remoteIdOf,
  type SharedEvent,
  toSharedGift,
  withShare,
} from './sharing';

const keyOf = ({ remoteId, field }: Omit<UnsentEdit, 'since'>): string => JSON.stringify([remoteId, field]);

function withEdits(doc: SharedEvent, more: readonly UnsentEdit[]): SharedEvent {
  const noted = new Set(doc.giftShare.edits.map(keyOf));
  return withShare(doc, {
    edits: [...doc.giftShare.edits, ...more.filter((edit) => !noted.has(keyOf(edit)))],
  });
}

const renaming = (since: number): UnsentEdit[] => [{ remoteId: null, field: 'title', since }];

const additionOf = (gift: Gift, since: number): UnsentEdit[] =>
  (['added', ...GIFT_FIELDS] as const).map((field) => ({ remoteId: remoteIdOf(gift), field, since }));

/** Counts every gift as the planner's own change. Those that match the list are then found to be settled. */
function claimAll(doc: SharedEvent, list: ListState, since: number): SharedEvent {
  const { deletedGifts } = doc.giftShare;
  const known = new Set([...doc.gifts.map(remoteIdOf), ...deletedGifts.map((gift) => gift.remoteId)]);
  const lacking = list.gifts
    .filter((gift) => !known.has(gift.remoteId))
    .map(({ remoteId, timesFreed }) => ({ remoteId, reserved: false, timesFreed, since }));
  const claimed = withEdits(
    doc,
    doc.gifts.flatMap((gift) => additionOf(gift, since)),
  );
  return withShare(claimed, { deletedGifts: [...deletedGifts, ...lacking] });
}

function mapSince(doc: SharedEvent, change: (since: number) => number): SharedEvent {
  const changed = <Item extends { since: number }>(item: Item): Item => ({
    ...item,
    since: change(item.since),
  });
  const { edits, deletedGifts } = doc.giftShare;
  return withShare(doc, { edits: edits.map(changed), deletedGifts: deletedGifts.map(changed) });
}

/** Notes as edits all that the planner has changed, each against the latest revision that she accounts for. */
function withOwnChanges(doc: SharedEvent, list: ListState): SharedEvent {
  const { revision, sentTitle, hasUnsentGifts, unanswered } = doc.giftShare;
  const named = sentTitle === doc.event.name ? doc : withEdits(doc, renaming(revision ?? 0));
  if (revision === null) {
    const added = doc.gifts.flatMap((gift) => (gift.remoteId === null ? additionOf(gift, 0) : []));
    return hasUnsentGifts ? claimAll(withEdits(named, added), list, IN_DOUBT) : named;
  }
  // The server was restored from its own backup, so neither side is known to be the newer.
  if (list.revision < revision) return claimAll(withEdits(named, renaming(IN_DOUBT)), list, IN_DOUBT);
  // What this device's own update changed is no conflict.
  const hasLanded = unanswered.some((id) => list.updateIds.includes(id));
  return hasLanded ? mapSince(named, (since) => (since === IN_DOUBT ? since : revision + 1)) : named;
}

/** The changes that the list does not show yet, or that a late request could still undo. */
function unsettled(
  doc: SharedEvent,
  list: ListState,
): Pick<GiftShare, 'edits' | 'deletedGifts' | 'unanswered'> {
  const { edits, deletedGifts, revision } = doc.giftShare;
  const unanswered = list.revision === revision ? doc.giftShare.unanswered : [];
  const mayChange = unanswered.length > 0;
  const [here, there] = [byRemoteId(doc.gifts.map(toSharedGift)), byRemoteId(list.gifts)];

  function isOpen({ remoteId, field }: UnsentEdit): boolean {
    if (remoteId === null) return mayChange || doc.event.name !== list.title;
    const [ours, theirs] = [here.get(remoteId), there.get(remoteId)];
    if (!ours || !theirs) return ours !== undefined;
    if (field === 'freed') return theirs.reserved && theirs.timesFreed < ours.timesFreed;
    return field !== 'added' && (mayChange || ours[field] !== theirs[field]);
  }

  return {
    unanswered,
    edits: edits.filter(isOpen),
    deletedGifts: deletedGifts.filter((gift) => mayChange || there.has(gift.remoteId)),
  };
}

/** Brings the event up to the server's list, but for the planner's own changes, which stay to be sent. */
export function takeIn(before: SharedEvent, list: ListState, now: string): SharedEvent {
  const claimed = withOwnChanges(before, list);
  const doc = withShare(claimed, unsettled(claimed, list));
  const edited = new Set(doc.giftShare.edits.map(keyOf));
  const isEdited = (remoteId: string | null, field: UnsentEdit['field']): boolean =>
    edited.has(keyOf({ remoteId, field }));
  const isKept = (remoteId: string): boolean =>
    isEdited(remoteId, 'added') || GIFT_FIELDS.some((field) => isEdited(remoteId, field));
  const here = new Map(doc.gifts.map((gift) => [remoteIdOf(gift), gift]));
  const [there, removed] = [byRemoteId(list.gifts), byRemoteId(list.removed)];
  const deleted = byRemoteId(doc.giftShare.deletedGifts);

  const withStanding = (gift: Gift, theirs: Standing | undefined): Gift =>
    !theirs || isEdited(remoteIdOf(gift), 'freed') ? gift : { ...gift, ...settleReservation(theirs, gift) };

  function merged(theirs: ListedGift): Gift {
    const { remoteId } = theirs;
    const ours = here.get(remoteId);
    if (!ours) return fromSharedGift(doc, theirs);
    const taken = GIFT_FIELDS.filter((field) => !isEdited(remoteId, field)).map((field) => [
      field,
      theirs[field],
    ]);
    return withStanding({ ...ours, ...Object.fromEntries(taken), remoteId }, theirs);
  }

  // A gift leaves the device only if the server says that it was removed. Any other is asked about.
  const onlyHere = [...here].filter(([id]) => !there.has(id) && (isKept(id) || !removed.has(id)));
  const gifts = [
    ...list.gifts.filter((gift) => !deleted.has(gift.remoteId)).map(merged),
    ...onlyHere.map(([id, gift]) => withStanding(gift, removed.get(id))),
  ];
  checkCount('gifts', gifts.length);
  const doubts = onlyHere.flatMap(([id, gift]) => (isKept(id) ? [] : additionOf(gift, IN_DOUBT)));
  const isRenamedThere = !isEdited(null, 'title') && list.titleChangedAt > (doc.giftShare.revision ?? 0);
  const name = isRenamedThere ? list.title : doc.event.name;
  const next = withEdits({ ...doc, event: { ...doc.event, name }, gifts }, doubts);
  const hasUnsentGifts = nextUpdate(next, list) !== null;
  return withShare(next, { revision: list.revision, sentTitle: name, lastSyncedAt: now, hasUnsentGifts });
}

/** The server's list is what some attempt to publish sent. Whatever the planner has done since is still to send. */
export function startShare(doc: EventDocument, { list, ...keys }: Publication, now: string): SharedEvent {
  const { revision } = list;
  const giftShare = giftShareSchema.parse({
    eventId: doc.event.id,
    ...keys,
    publishedAt: now,
    lastSyncedAt: now,
    revision,
  });
  const freed = doc.gifts
    .filter((gift) => !gift.reserved)
    .map((gift) => ({ remoteId: remoteIdOf(gift), field: 'freed' as const, since: revision }));
  return takeIn(claimAll(withEdits({ ...doc, giftShare }, freed), list, revision), list, now);
}

/** A backup's unsent changes may have been sent, or overtaken, since it was made. None is sent unasked. */
export function withUnsentInDoubt(doc: SharedEvent): SharedEvent {
  const { sentTitle, revision } = doc.giftShare;
  const named = sentTitle === doc.event.name ? doc : withEdits(doc, renaming(IN_DOUBT));
  const added =
    revision === null ? doc.gifts.flatMap((gift) => (gift.remoteId ? [] : additionOf(gift, IN_DOUBT))) : [];
  return withShare(
    mapSince(withEdits(named, added), () => IN_DOUBT),
    { isUnsharing: false },
  );
}
