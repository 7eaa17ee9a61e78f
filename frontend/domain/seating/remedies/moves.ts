import { byId, idsOf, seatedAt, withoutSeat } from '../../event/lookup';
import { guestNames } from '../../event/naming';
import type { EventDocument, Guest, Separation } from '../../event/schema';
import { isPairWish } from '../../wishes/schema';
import type { Work } from '../../work';
import { partyOf, seatParty } from '../byHand';
import { closureOf, holding, holdingInPlace, holdsOn, separatedAmong } from '../constraints';
import { partyNames } from '../households';
import { rankTables, type TableFit } from '../rules';
import { seatsOf } from '../seats';
import { applySeats, arrangeChairs } from '../solver';
import { isMended, mended, movedGuests } from './outcome';
import { partiesToMove } from './parties';
import type { Attempt, Situation } from './types';

/** The open tables to which the whole party is free to go, the best first. */
export function openTablesFor({ plan, constraints }: Situation, party: readonly Guest[]): TableFit[] {
  if (party.some(({ id }) => constraints.choices?.get(id) === null)) return [];
  const holds = holdsOn(plan, party, constraints);
  return rankTables(plan, idsOf(party)).filter(
    ({ table, isPresent }) =>
      !isPresent && !closureOf(table, constraints) && holds.every((hold) => hold.table === table),
  );
}

/** The plan with a party at a table, on the chairs that the rules like best. */
export function seatedWell(doc: EventDocument, party: readonly Guest[], tableId: string): EventDocument {
  const seated = seatParty(doc, idsOf(party), { tableId });
  const tableOf = new Map(seatedAt(seated, tableId).map(({ id }) => [id, tableId]));
  const areBothHere = ({ guestAId, guestBId }: Pick<Separation, 'guestAId' | 'guestBId'>): boolean =>
    tableOf.has(guestAId) && tableOf.has(guestBId);
  // The table on its own costs the same to arrange in a room of any size.
  const alone = {
    ...doc,
    tables: doc.tables.filter(({ id }) => id === tableId),
    guests: partyOf(doc, [...tableOf.keys()]).map((guest) =>
      guest.tableId === tableId ? guest : withoutSeat(guest),
    ),
    separations: doc.separations.filter(areBothHere),
    wishes: doc.wishes.filter(isPairWish).filter(areBothHere),
  };
  const chairs = arrangeChairs(alone, { mode: 'fewestChanges', seed: 1 }, tableOf);
  return applySeats(seated, new Map([...seatsOf(seated), ...chairs]));
}

const TABLES_TO_TRY = 3;

/** Advice is weighed against the comfort of others, so the solver may pass over a move that the planner wants. */
function* plainMove(situation: Situation): Work<Attempt | null> {
  const { plan, findings, t } = situation;
  const [party] = partiesToMove(plan, findings[0]);
  const fits = openTablesFor(situation, party).filter((fit) => fit.missing === 0 && fit.breaks.length === 0);
  for (const { table } of fits.slice(0, TABLES_TO_TRY)) {
    const after = seatParty(plan, idsOf(party), { tableId: table.id });
    if (!(yield* isMended(situation, after))) continue;
    const action = t('autoSeat.remedy.place', { names: partyNames(plan, party, t), table: table.name });
    return { kind: 'move', action, constrain: (held) => holding(held, party, table.id), after };
  }
  return null;
}

/** Mends with moves alone, however many it takes. */
export function* byMoving(situation: Situation): Work<Attempt | null> {
  const { plan, findings, t } = situation;
  const [finding] = findings;
  const plain = finding.isAdvice ? yield* plainMove(situation) : null;
  if (plain) return plain;
  const after = yield* mended(situation, plan);
  if (!after) return null;
  if (finding.kind === 'split') {
    const title = t('autoSeat.choice.together', { group: finding.group.name });
    return { kind: 'move', action: t('autoSeat.remedy.together'), title, after };
  }
  const moved = movedGuests(plan, after).map(({ id }) => byId(after.guests).get(id) as Guest);
  return {
    kind: 'move',
    action: t('autoSeat.remedy.rearrange'),
    title: t('autoSeat.choice.rearrange', { names: guestNames(finding.guests, t) }),
    // Comfort is no reason for the solver to move a seated guest, so it would move these back.
    constrain: finding.isAdvice ? (held) => holdingInPlace(held, moved) : undefined,
    after,
  };
}

/** Where only a separation keeps a guest from a free chair: the table with the fewest to avoid. */
export function bySeatingAnyway(situation: Situation): Attempt | null {
  const { plan, findings, t } = situation;
  const [finding] = findings;
  if (findings.length > 1 || finding.kind !== 'unseated') return null;
  const { guest } = finding;
  const [best] = openTablesFor(situation, [guest])
    .filter(({ missing, breaks }) => missing === 0 && !breaks.some(({ kind }) => kind === 'outsider'))
    .map(({ table }) => ({ table, others: separatedAmong(plan, [guest], seatedAt(plan, table.id)) }))
    .sort((a, b) => a.others.length - b.others.length || b.table.seats - a.table.seats);
  if (!best || best.others.length === 0) return null;
  const { table, others } = best;
  return {
    kind: 'seatAnyway',
    action: t('autoSeat.remedy.seatAnyway'),
    title: t('autoSeat.choice.anyway', {
      name: guestNames([guest], t),
      table: table.name,
      names: guestNames(others, t),
    }),
    constrain: (held) => holding(held, [guest, ...others], table.id),
    after: seatedWell(plan, [guest], table.id),
  };
}
