import type { Floor } from '../bounds';
import { seatAtBestTables } from '../construction';
import { emptyLists } from '../lists';
import { NONE } from '../model';
import { formParty, type Party, type Venue } from '../parties';
import type { Plan } from '../plan';
import type { Random } from '../random';
import { dive } from '../sizes/dive';
import { describeBySize, type SizeProblem } from '../sizes/problem';
import { type Decision, Relaxation } from '../sizes/relaxation';
import type { Sliced } from '../types';
import { cutIntoParties } from './cutting';
import { EjectionSearch } from './ejection';

/** In moves: more than any chain of them that could keep a group whole. */
const HARM_COST = 100;

/**
 * Replaces the plan with one made afresh: sizes decide which groups split and who changes table, then
 * ejection chains settle the separations that the sizes ignore, within `steps` of effort.
 */
export function* repack(
  venue: Venue,
  plan: Plan,
  floor: Floor,
  random: Random,
  steps: number,
  limit: number,
): Sliced {
  const { model, effort } = venue;
  const whole = yield* cutIntoParties(venue, plan, floor, random);
  const problem = describeBySize(venue, random.shuffle(whole), HARM_COST);
  const decisions = yield* dive(new Relaxation(problem, effort), random, effort, limit);
  const suggested = followDecisions(venue, problem, decisions, random);
  for (const party of whole) if (party.anchor !== NONE) suggested.unshift([party, party.anchor]);

  const parties = suggested.map(([party]) => party);
  const search = new EjectionSearch(venue, parties, random);
  yield* search.start(suggested.map(([, table]) => table));
  const tables = yield* search.run(Math.min(limit, effort.spent + steps));

  const tableOf = model.heldAt.map((table) => (table === NONE ? model.nowhere : table));
  parties.forEach(({ guests }, index) => {
    if (tables[index] !== NONE) for (const guest of guests) tableOf[guest] = tables[index];
  });
  yield* plan.adopt(tableOf);
  for (const { guests } of parties.filter((_, index) => tables[index] === NONE)) {
    seatAtBestTables(plan, guests, model.openTables, random, 0);
    if (effort.sliceIsOver) yield effort.pause();
  }
}

/** Gives the decisions about sizes to real parties. Returns each party with its table, or NONE. */
function followDecisions(
  venue: Venue,
  { kinds, homeless }: SizeProblem,
  decisions: readonly Decision[],
  random: Random,
): [Party, number][] {
  const placed: [Party, number][] = [];
  const waiting = homeless.map((parties) => [...parties]);
  const slots = emptyLists(homeless.length);
  const unfilled = kinds.map((kind) => random.shuffle([...kind.tables]));
  for (const { filling } of decisions) {
    const next = filling && unfilled[filling.kind].pop();
    if (!next) continue;
    next.residents.forEach((party, index) => {
      if (filling.kept & (1 << index)) placed.push([party, next.table]);
      else waiting[party.guests.length].push(party);
    });
    for (const size of filling.slots) slots[size].push(next.table);
  }
  for (const { table, residents } of unfilled.flat())
    for (const party of residents) placed.push([party, table]);

  const cuts = decisions.flatMap(({ cut }) => cut ?? []).sort((a, b) => b.size - a.size);
  for (const { size, part } of cuts) {
    const guests = waiting[size].shift()?.guests;
    if (!guests) continue;
    for (const half of [guests.slice(0, part), guests.slice(part)])
      waiting[half.length].push(formParty(venue, half));
  }

  for (let size = waiting.length - 1; size > 0; size--) {
    random.shuffle(slots[size]);
    for (const party of waiting[size]) placed.push([party, slots[size].pop() ?? NONE]);
  }
  venue.effort.spent += 25 * placed.length;
  return placed;
}
