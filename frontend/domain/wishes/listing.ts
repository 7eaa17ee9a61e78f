import type { Translate } from '@/locales';

import { reserveTable } from '../circles/edits';
import { reservedTables } from '../circles/reservations';
import { byId, cachedBy } from '../event/lookup';
import type { Edit, EventDocument, Separation, Table } from '../event/schema';
import { deleteSeparation } from '../guests/separations';
import { findIssues, wishStatus } from '../seating/rules';
import { deleteWishes } from './edits';
import { findObstacles } from './obstacles';
import type { Wish } from './schema';
import { attendingOf, wishesAbout, type WishSubject } from './subjects';
import { describeReservation, describeSeparation, describeWish } from './wording';

/** `waiting` until everyone in it has a seat, and `absent` while it names someone who is not coming. */
export type WishState = 'unmet' | 'waiting' | 'met' | 'absent';

/** Something that the planner asked of the seating: a wish, a separation or a reserved table. */
export interface WishEntry {
  key: string;
  kind: Wish['kind'] | 'apart' | 'reserved';
  state: WishState;
  describe: (t: Translate) => string;
  /** Why it cannot hold, where it cannot. */
  explain?: (t: Translate) => string;
  remove: Edit;
}

function stateOf(doc: EventDocument, asked: Wish | Separation): WishState {
  const isAbsent =
    'guestAId' in asked
      ? [asked.guestAId, asked.guestBId].some((id) => byId(doc.guests).get(id)?.status === 'absent')
      : attendingOf(doc, asked).length === 0;
  return isAbsent ? 'absent' : (wishStatus(doc).get(asked.id) ?? 'waiting');
}

function wishEntry(doc: EventDocument, wish: Wish): WishEntry {
  const explain = findObstacles(doc).get(wish.id)?.explain;
  const state = stateOf(doc, wish);
  return {
    key: `wish:${wish.id}`,
    kind: wish.kind,
    ...(explain && state !== 'met' ? { state: 'unmet', explain } : { state }),
    describe: (t) => describeWish(doc, wish, t),
    remove: (now) => deleteWishes(now, [wish.id]),
  };
}

const separationEntry = (doc: EventDocument, separation: Separation): WishEntry => ({
  key: `separation:${separation.id}`,
  kind: 'apart',
  state: stateOf(doc, separation),
  describe: (t) => describeSeparation(doc, separation, t),
  remove: (now) => deleteSeparation(now, separation.guestAId, separation.guestBId),
});

function reservationEntry(doc: EventDocument, table: Table): WishEntry {
  const circleId = table.reservedFor as string;
  const explain = findObstacles(doc).get(circleId)?.explain;
  const isBroken = findIssues(doc).some((issue) =>
    issue.kind === 'outsider'
      ? issue.table.id === table.id
      : issue.kind === 'reservation' && issue.circle.id === circleId,
  );
  const members = attendingOf(doc, { circleId });
  const unbroken =
    members.length === 0 ? 'absent' : members.some(({ tableId }) => !tableId) ? 'waiting' : 'met';
  return {
    key: `table:${table.id}`,
    kind: 'reserved',
    state: explain || isBroken ? 'unmet' : unbroken,
    explain,
    describe: (t) => describeReservation(doc, table, t),
    remove: (now) => reserveTable(now, table.id, null),
  };
}

/** Everything asked for: the unmet first, and otherwise wishes, separations and tables as they were made. */
export const listWishes = cachedBy((doc: EventDocument): readonly WishEntry[] => {
  const entries = [
    ...doc.wishes.map((wish) => wishEntry(doc, wish)),
    ...doc.separations.map((separation) => separationEntry(doc, separation)),
    ...doc.tables.filter(({ reservedFor }) => reservedFor).map((table) => reservationEntry(doc, table)),
  ];
  return entries.sort((a, b) => Number(b.state === 'unmet') - Number(a.state === 'unmet'));
});

/** The wishes of a guest, group or circle, and a circle's reserved tables. */
export const entriesAbout = (doc: EventDocument, subject: WishSubject): WishEntry[] => [
  ...(reservedTables(doc.tables).get(subject.circleId ?? '') ?? []).map((table) =>
    reservationEntry(doc, table),
  ),
  ...wishesAbout(doc, subject).map((wish) => wishEntry(doc, wish)),
];
