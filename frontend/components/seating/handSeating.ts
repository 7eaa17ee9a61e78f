import { describeMoves } from '@/domain/checks/wording';
import { byId, idsOf, seatedAt, separatedFrom } from '@/domain/event/lookup';
import type { Edit, EventDocument, Guest, Table } from '@/domain/event/schema';
import { chairAfterChange } from '@/domain/floorPlan/seatChange';
import { setSeatCount } from '@/domain/floorPlan/tableEdits';
import { shapeUnit } from '@/domain/floorPlan/tableLayout';
import {
  firstTableWithRoom,
  bestSwapsAt,
  partyOf,
  roomiestFor,
  seatParty,
  type SeatTarget,
  unseatGuests,
  seatsMissing,
} from '@/domain/seating/byHand';
import { withGuests } from '@/domain/seating/byHand/edits';
import { partyNames } from '@/domain/seating/households';
import { guestNames, sentences } from '@/domain/event/naming';
import type { Translate } from '@/locales';
import { ask, confirm } from '@/stores/dialog';
import { currentT } from '@/stores/preferences';
import { showToast } from '@/stores/toast';

import { editAndTell, editByHand, mayOverrideLocks, refuse } from './editByHand';
import { swapPartiesByHand } from './handSwaps';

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

function whyNowhere(doc: EventDocument, guestIds: readonly string[], t: Translate): string {
  if (doc.tables.length === 0) return t('seating.refusal.noTables');
  const roomiest = roomiestFor(doc, guestIds);
  if (!roomiest) return t('seating.refusal.allLocked');
  if (roomiest.missing === 0) return t('seating.refusal.barred');
  return t('seating.refusal.noRoom', { table: roomiest.table.name, count: roomiest.missing });
}

const MOST_SWAPS_OFFERED = 2;

/** What to do about a table that is `count` seats short: add chairs, overfill it, or swap with a party there. */
async function askAboutRoom(
  doc: EventDocument,
  guestIds: readonly string[],
  table: Table,
  count: number,
): Promise<'chairs' | 'anyway' | Guest[] | null> {
  const t = currentT();
  const swaps = bestSwapsAt(doc, guestIds, table).slice(0, MOST_SWAPS_OFFERED);
  const canGrow = table.seats + count <= shapeUnit(table).mostSeats;
  const answer = await ask({
    title: t('seating.small.title'),
    message: t('seating.refusal.tooSmall', { table: table.name, count }),
    answers: [
      ...swaps.map((guests, index) => ({
        value: `${index}`,
        label: t('seating.small.swap', { name: partyNames(doc, guests, t) }),
      })),
      ...(canGrow ? [{ value: 'chairs', label: t('seating.small.addChairs', { count }) }] : []),
      { value: 'anyway', label: t('seating.small.anyway') },
    ],
  });
  return answer === null || answer === 'chairs' || answer === 'anyway' ? answer : swaps[Number(answer)];
}

/** Asks before guests who are separated from each other are put at one table. */
async function maySitTogether(doc: EventDocument, party: readonly Guest[]): Promise<boolean> {
  const t = currentT();
  for (const guest of party) {
    const others = separatedFrom(doc.separations).get(guest.id);
    const other =
      others && party.find(({ id, tableId }) => others.has(id) && (!tableId || tableId !== guest.tableId));
    if (!other) continue;
    const message = t('seating.separated.message', { names: guestNames([guest, other], t) });
    return confirm({ title: t('seating.separated.title'), message, label: t('seating.small.anyway') });
  }
  return true;
}

/** A sentence on those of the guests who are passed over as absent, or nothing. */
export function describeAbsent(doc: EventDocument, guestIds: readonly string[], t: Translate): string {
  const absent = guestIds
    .flatMap((id) => byId(doc.guests).get(id) ?? [])
    .filter(({ status }) => status === 'absent');
  return absent.length > 0
    ? t('seating.did.absent', { names: guestNames(absent, t), count: absent.length })
    : '';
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

  if (!(await maySitTogether(doc, party))) return false;

  const isThere = (guest: Guest): boolean => guest.tableId === table.id;
  const missing = party.every(isThere) ? 0 : seatsMissing(doc, party, table);
  const answer = missing > 0 ? await askAboutRoom(doc, guestIds, table, missing) : 'fits';
  if (answer === null) return false;
  if (typeof answer === 'object') return swapPartiesByHand(doc, guestIds, idsOf(answer));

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
    (before, after) =>
      sentences(
        [
          describeSeating(prepare(before), after, table, guestIds, t),
          describeAbsent(doc, guestIds, t),
        ].filter(Boolean),
        t,
      ),
  );
}

export function unseatByHand(doc: EventDocument, guestIds: readonly string[]): Promise<boolean> {
  const t = currentT();
  const label = t('seating.step.unseat', { names: guestNames(partyOf(doc, guestIds), t) });
  return editByHand(doc, label, (now) => unseatGuests(now, guestIds));
}
