import type { Plan } from '../plan';
import type { Random } from '../random';
import type { Seat, Sliced } from '../types';
import { accompanyChild, drawPartsTogether, gather } from './groups';
import { Host } from './host';
import { avoidRivals, spareHeadTable, topUp, vacate } from './tables';

/** The tries are partly random, so one pass that changes nothing does not mean that none would. */
const QUIET_PASSES = 3;

/** Among plans of the same score, chooses as a careful host would, for up to `steps` of effort. */
export function* breakTies(plan: Plan, random: Random, steps: number): Sliced {
  const { effort, model } = plan;
  const { tableOf } = plan;
  // With nobody newly placed, any change would be one more move.
  if (model.movable.every((guest) => tableOf[guest] === model.home[guest])) return;
  const limit = effort.spent + steps;
  yield effort.pause();
  const host = new Host(plan, random);
  const { splitGroups, circles, isChild } = host.discomfort;
  const children = splitGroups.flatMap((group) => model.members[group].filter((guest) => isChild[guest]));
  const withRivals = model.movable.filter((guest) => model.rivals[guest].length > 0);
  const headTables = model.openTables.filter((table) => model.isHead[table]);
  const emptiestFirst = (): number[] =>
    host.tablesInUse().sort((a, b) => plan.free[b] - plan.free[a] || b - a);
  yield effort.pause();

  /** One kind of change gets a share of the steps at a time, so that it cannot starve the others. */
  function* sweep<Item>(items: Item[], mend: (host: Host, item: Item) => void): Sliced {
    const end = Math.min(limit, effort.spent + steps / 5);
    for (let index = 0; index < items.length && effort.spent < end; index++) {
      effort.spent += 10;
      mend(host, items[index]);
      if (effort.sliceIsOver) yield effort.pause();
    }
  }

  for (let pass = 0, quiet = 0; quiet < QUIET_PASSES && effort.spent < limit; pass++) {
    const changes = host.changes;
    yield* sweep(random.shuffle(children), accompanyChild);
    yield* sweep(random.shuffle([...circles]), gather);
    yield* sweep(headTables, spareHeadTable);
    yield* sweep(emptiestFirst(), vacate);
    yield* sweep(emptiestFirst(), topUp);
    yield* sweep(random.shuffle(splitGroups), drawPartsTogether);
    if (pass < QUIET_PASSES) yield* sweep(random.shuffle(withRivals), avoidRivals);
    quiet = host.changes === changes ? quiet + 1 : 0;
  }
}

const ALLOWANCES = [0, 50, 500, Infinity];

/** If everyone is at their table in `unlike`, makes the least awkward change found that keeps the score. */
export function* differFrom(
  unlike: ReadonlyMap<string, Seat>,
  plan: Plan,
  random: Random,
  steps: number,
): Sliced {
  const { effort, model, tableOf } = plan;
  const isAlike = (guest: number): boolean =>
    unlike.get(model.guests[guest].id)?.tableId === model.tables[tableOf[guest]]?.id;
  if (!model.movable.every(isAlike)) return;
  const host = new Host(plan, random);
  const parties = model.openTables.flatMap((table) => host.partiesAt(table));
  for (const allowance of ALLOWANCES) {
    const end = effort.spent + steps / ALLOWANCES.length;
    for (const party of random.shuffle(parties)) {
      for (const table of random.shuffle([...model.openTables])) {
        if (effort.spent++ > end) break;
        if (host.send(party, table, host.partiesAt(table), allowance)) return;
        if (effort.sliceIsOver) yield effort.pause();
      }
      if (effort.spent > end) break;
    }
  }
}
