import { byId, idsOf, seatedAt } from '../../event/lookup';
import { guestNames, tableNames } from '../../event/naming';
import type { Edit, EventDocument, Guest, Table } from '../../event/schema';
import type { Work } from '../../work';
import { setGuestsLocked, setTableLocked } from '../byHand';
import { type Constraints, freeSeats, holding } from '../constraints';
import { seatsOf } from '../seats';
import { applySeats } from '../solver';
import { mended } from './outcome';
import type { Attempt, Situation } from './types';

/** What holds guests or closes tables, and might be lifted. */
interface Holds {
  lockedTables: Table[];
  lockedGuests: Guest[];
  chosen: Guest[];
  scope: boolean;
  mode: boolean;
}

const NONE: Holds = { lockedTables: [], lockedGuests: [], chosen: [], scope: false, mode: false };

const isAny = ({ lockedTables, lockedGuests, chosen, scope, mode }: Holds): boolean =>
  lockedTables.length + lockedGuests.length + chosen.length > 0 || scope || mode;

/** Only what holds the guests concerned, or keeps them from a free chair, is worth lifting. */
function holdsIn({ plan, findings, constraints }: Situation): Holds {
  const concerned = findings.flatMap((finding) =>
    finding.kind === 'overfull' ? seatedAt(plan, finding.table.id) : finding.guests,
  );
  const theirTables = new Set(concerned.map((guest) => guest.tableId));
  return {
    lockedTables: plan.tables.filter(
      (table) => table.locked && (theirTables.has(table.id) || freeSeats(plan, table) > 0),
    ),
    lockedGuests: concerned.filter((guest) => guest.locked),
    chosen: concerned.filter((guest) => constraints.choices?.has(guest.id)),
    scope: constraints.tableIds !== undefined,
    mode: constraints.staying !== undefined,
  };
}

const unlocking =
  ({ lockedTables, lockedGuests }: Holds): Edit =>
  (doc) =>
    lockedTables.reduce(
      (unlocked, table) => setTableLocked(unlocked, table.id, false),
      setGuestsLocked(doc, idsOf(lockedGuests), false),
    );

const freeing =
  ({ chosen, scope, mode }: Holds) =>
  (constraints: Constraints): Constraints => ({
    ...holding(constraints, chosen, undefined),
    ...(scope && { tableIds: undefined }),
    ...(mode && { staying: undefined }),
  });

/** The holds that a mended plan goes against. The others stay as they are. */
function holdsBroken({ plan, constraints }: Situation, holds: Holds, after: EventDocument): Holds {
  const now = (guest: Guest): Guest => byId(after.guests).get(guest.id) as Guest;
  const leaves = (guest: Guest): boolean => now(guest).tableId !== guest.tableId;
  const shifts = (guest: Guest): boolean => leaves(guest) || now(guest).seatIndex !== guest.seatIndex;
  const changed = plan.guests.filter(shifts);
  const touched = new Set(changed.flatMap((guest) => [guest.tableId, now(guest).tableId]));
  return {
    lockedTables: holds.lockedTables.filter((table) => touched.has(table.id)),
    lockedGuests: holds.lockedGuests.filter(shifts),
    chosen: holds.chosen.filter(leaves),
    scope: holds.scope && [...touched].some((id) => id !== null && !constraints.tableIds?.has(id)),
    mode: holds.mode && changed.some((guest) => constraints.staying?.has(guest.id)),
  };
}

function describeLifting({ t }: Situation, holds: Holds): string {
  const { lockedTables, lockedGuests, chosen, scope, mode } = holds;
  return [
    scope && t('autoSeat.remedy.allTables'),
    mode && t('autoSeat.remedy.allowMoves'),
    chosen.length > 0 && t('autoSeat.remedy.release', { names: guestNames(chosen, t) }),
    lockedTables.length > 0 && t('autoSeat.remedy.unlock', { names: tableNames(lockedTables, t) }),
    lockedGuests.length > 0 && t('autoSeat.remedy.unlock', { names: guestNames(lockedGuests, t) }),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** The mildest holds first, and all of them only when nothing less will do. */
function ladder(all: Holds): Holds[] {
  const { lockedTables, lockedGuests, chosen, scope, mode } = all;
  const options = { ...NONE, scope, mode };
  const steps = [options, { ...NONE, chosen }, { ...NONE, lockedTables }, { ...NONE, lockedGuests }].filter(
    isAny,
  );
  return steps.length > 1 ? [...steps, all] : steps;
}

/** Lifts the scope, the mode, choices or locks, and of those only what the mend needs. */
export function* byLifting(situation: Situation): Work<Attempt | null> {
  const { plan, constraints } = situation;
  for (const holds of ladder(holdsIn(situation))) {
    const found = yield* mended(situation, unlocking(holds)(plan), freeing(holds)(constraints));
    const needed = found && holdsBroken(situation, holds, found);
    if (!found || !needed || !isAny(needed)) continue;
    const edit = unlocking(needed);
    const after = applySeats(edit(plan), seatsOf(found));
    return {
      kind: 'lift',
      action: describeLifting(situation, needed),
      edit,
      constrain: freeing(needed),
      after,
    };
  }
  return null;
}
