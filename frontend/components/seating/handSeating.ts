import { LIMITS } from '@/constants/limits';
import { describeHarm, describeMoves } from '@/domain/checks/wording';
import { byId, seatedAt } from '@/domain/event/lookup';
import type { Edit, EventDocument, Guest, Table } from '@/domain/event/schema';
import { chairAfterChange } from '@/domain/floorPlan/seatChange';
import { setSeatCount } from '@/domain/floorPlan/tableEdits';
import {
  firstTableWithRoom,
  partyOf,
  roomiestFor,
  seatParty,
  type SeatTarget,
  swapGuests,
  unseatGuests,
  vacancyFor,
} from '@/domain/seating/byHand';
import { withGuests } from '@/domain/seating/byHand/edits';
import { locksOverridden } from '@/domain/seating/byHand/overrides';
import { describeHolds, guestNames, sentences } from '@/domain/seating/preview/causeWording';
import type { Translate } from '@/locales';
import { ask, confirm } from '@/stores/dialog';
import { announceEdit, editEvent } from '@/stores/editing';
import { getEvent } from '@/stores/library';
import { currentT } from '@/stores/preferences';
import { showToast } from '@/stores/toast';

type Told = (before: EventDocument, after: EventDocument, t: Translate) => string;

/** Applies an edit, and says what it did and what it broke, with Undo. False when it was refused. */
export function editAndTell(eventId: string, label: string, edit: Edit, told: Told = describeMoves): boolean {
  const t = currentT();
  const before = getEvent(eventId);
  const outcome = editEvent(eventId, label, edit);
  const after = getEvent(eventId);
  if (outcome === 'changed' && before && after) {
    const harm = describeHarm(before, after, t);
    const message = sentences([told(before, after, t), harm ?? ''].filter(Boolean), t);
    announceEdit(eventId, message, harm ? 'warning' : 'success');
  }
  return outcome !== 'refused';
}

/** Asks when the edit touches a locked guest or table. */
async function mayOverrideLocks(doc: EventDocument, edit: Edit): Promise<boolean> {
  const t = currentT();
  const holds = locksOverridden(doc, edit(doc));
  const question = {
    title: t('seating.locks.title'),
    message: describeHolds(holds, t),
    label: t('seating.locks.confirm'),
  };
  return holds.length === 0 || confirm(question);
}

async function editByHand(doc: EventDocument, label: string, edit: Edit, told?: Told): Promise<boolean> {
  return (await mayOverrideLocks(doc, edit)) && editAndTell(doc.event.id, label, edit, told);
}

/** Where a party now sits, and who at that table shifted along to make room. */
function describeSeating(
  before: EventDocument,
  after: EventDocument,
  table: Table,
  guestIds: readonly string[],
  t: Translate,
): string {
  const now = byId(after.guests);
  const shifted = seatedAt(before, table.id).filter(
    ({ id, seatIndex }) => !guestIds.includes(id) && now.get(id)?.seatIndex !== seatIndex,
  );
  if (shifted.length === 0) return describeMoves(before, after, t);
  const alreadyShifted = withGuests(
    before,
    shifted.flatMap(({ id }) => now.get(id) ?? []),
  );
  const aside = t('seating.did.shifted', { names: guestNames(shifted, t), count: shifted.length });
  return sentences([describeMoves(alreadyShifted, after, t), aside], t);
}

function refuse(message: string): false {
  showToast(message, { tone: 'danger' });
  return false;
}

function whyNowhere(doc: EventDocument, guestIds: readonly string[], t: Translate): string {
  if (doc.tables.length === 0) return t('seating.refusal.noTables');
  const roomiest = roomiestFor(doc, guestIds);
  if (!roomiest) return t('seating.refusal.allLocked');
  if (roomiest.missing === 0) return t('seating.refusal.rivals');
  return t('seating.refusal.noRoom', { table: roomiest.table.name, count: roomiest.missing });
}

function askAboutRoom(table: Table, count: number, t: Translate): Promise<'chairs' | 'anyway' | null> {
  const chairs = { value: 'chairs', label: t('seating.small.addChairs', { count }) } as const;
  const anyway = { value: 'anyway', label: t('seating.small.anyway') } as const;
  return ask({
    title: t('seating.small.title'),
    message: t('seating.refusal.tooSmall', { table: table.name, count }),
    answers: table.seats + count <= LIMITS.seatsAtTable ? [chairs, anyway] : [anyway],
  });
}

export type Place = Omit<SeatTarget, 'anyway'>;

export async function seatByHand(
  doc: EventDocument,
  guestIds: readonly string[],
  place?: Place,
): Promise<boolean> {
  const t = currentT();
  const party = partyOf(doc, guestIds);
  if (party.length === 0) return refuse(t('seating.refusal.absent'));
  const table = place ? byId(doc.tables).get(place.tableId) : firstTableWithRoom(doc, guestIds, t.language);
  if (!table) return refuse(place ? t('seating.refusal.tableGone') : whyNowhere(doc, guestIds, t));

  const isThere = (guest: Guest): boolean => guest.tableId === table.id;
  const missing = party.every(isThere) ? 0 : vacancyFor(doc, guestIds)(table).missing;
  const answer = missing > 0 ? await askAboutRoom(table, missing, t) : 'fits';
  if (answer === null) return false;

  // More chairs can renumber the others, so locks and moves are judged against the longer table.
  const seats = table.seats + (answer === 'chairs' ? missing : 0);
  const prepare: Edit = (now) => (answer === 'chairs' ? setSeatCount(now, table.id, seats) : now);
  const tapped = place?.seatIndex;
  const seatIndex = tapped === undefined ? undefined : (chairAfterChange(table, seats, tapped) ?? tapped);
  const target = { tableId: table.id, seatIndex, anyway: answer === 'anyway' };
  const seat: Edit = (now) => seatParty(now, guestIds, target);
  const prepared = prepare(doc);
  if (party.every(isThere) && seat(prepared) === prepared) showToast(t('seating.did.nothing'));
  if (!(await mayOverrideLocks(prepared, seat))) return false;
  return editAndTell(
    doc.event.id,
    t('seating.step.seat', { names: guestNames(party, t) }),
    (now) => seat(prepare(now)),
    (before, after) => describeSeating(prepare(before), after, table, guestIds, t),
  );
}

export async function swapByHand(doc: EventDocument, guestAId: string, guestBId: string): Promise<boolean> {
  const t = currentT();
  const pair = partyOf(doc, [guestAId, guestBId]);
  if (pair.length < 2) return false;
  const names = guestNames(pair, t);
  const told = pair.every((guest) => guest.tableId)
    ? () => t('seating.did.swapped', { names })
    : describeMoves;
  return editByHand(
    doc,
    t('seating.step.swap', { names }),
    (now) => swapGuests(now, guestAId, guestBId),
    told,
  );
}

export function unseatByHand(doc: EventDocument, guestIds: readonly string[]): Promise<boolean> {
  const t = currentT();
  const label = t('seating.step.unseat', { names: guestNames(partyOf(doc, guestIds), t) });
  return editByHand(doc, label, (now) => unseatGuests(now, guestIds));
}
