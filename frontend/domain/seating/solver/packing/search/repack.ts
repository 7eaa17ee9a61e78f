import type { Work } from '../../../../work';
import type { LowerBound } from '../bounds';
import { seatAtBestTables } from '../construction';
import { emptyLists } from '../../lists';
import { NONE } from '../model';
import { formParty, mayJoin, type Party, type Venue } from '../parties';
import type { Plan } from '../plan';
import type { Random } from '../../random';
import { dive } from '../sizes/dive';
import { describeBySize, type SizeProblem } from '../sizes/problem';
import { type Decision, Relaxation } from '../sizes/relaxation';
import { cutIntoParties, type Reuse } from './cutting';
import { EjectionSearch } from './ejection';

/** In moves: more than any chain of them that could keep a group whole. */
const HARM_COST = 100;
const BLUR_ODDS = 4;

type Placed = [party: Party, table: number];

interface RepackOptions {
  reuse: Reuse;
  /** Separations may rule out the best cuts by size, so later tries do not always make the same ones. */
  blursCuts: boolean;
  /** Sizes know nothing of reserved tables, so most tries leave those as they are. */
  keepsReserved: boolean;
  /** The effort that the ejection chains may take without progress. */
  patience: number;
  /** The effort spent at which everything stops. */
  limit: number;
}

/**
 * Replaces the plan with one made afresh: sizes decide which groups split and who changes table, then
 * ejection chains settle the separations that the sizes ignore.
 */
export function* repack(
  venue: Venue,
  plan: Plan,
  bound: LowerBound,
  random: Random,
  { reuse, blursCuts, keepsReserved, patience, limit }: RepackOptions,
): Work {
  const { model, effort } = venue;
  const whole = yield* cutIntoParties(venue, plan, bound, reuse, random);
  const isKept = (table: number): boolean => keepsReserved && !!model.tables[table]?.reservedFor;
  for (const party of whole) {
    const table = plan.tableOf[party.guests[0]];
    const belongs = (guest: number): boolean => plan.tableOf[guest] === table && mayJoin(venue, guest, table);
    if (party.anchor === NONE && isKept(table) && party.guests.every(belongs)) party.anchor = table;
  }
  const room = venue.room.map((seats, table) => (isKept(table) ? 0 : seats));
  const problem = describeBySize({ ...venue, room }, random.shuffle(whole), HARM_COST);
  const blur = (): number => (blursCuts && random.oneIn(BLUR_ODDS) ? random.below(150) / 100 : 0);
  const decisions = yield* dive(new Relaxation(problem, effort, blur), random, effort, limit);
  const anchored = whole
    .filter(({ anchor }) => anchor !== NONE)
    .map((party): Placed => [party, party.anchor]);
  const suggested = [...anchored, ...followDecisions(venue, problem, decisions, random)];
  yield effort.pause();

  const parties = suggested.map(([party]) => party);
  const search = new EjectionSearch(venue, parties, random);
  yield* search.start(suggested.map(([, table]) => table));
  const tables = yield* search.run(patience, limit);

  const tableOf = model.heldAt.map((table) => (table === NONE ? model.nowhere : table));
  parties.forEach(({ guests }, index) => {
    if (tables[index] !== NONE) for (const guest of guests) tableOf[guest] = tables[index];
  });
  yield* plan.adopt(tableOf);
  for (const { guests } of parties.filter((_, index) => tables[index] === NONE)) {
    seatAtBestTables(plan, guests, model.openTables, random, 0);
    plan.sendHome(guests);
    if (effort.sliceIsOver) yield effort.pause();
  }
}

/** Gives the decisions about sizes to real parties. Returns each party with its table, or NONE. */
function followDecisions(
  venue: Venue,
  { kinds, homeless }: SizeProblem,
  decisions: readonly Decision[],
  random: Random,
): Placed[] {
  const placed: Placed[] = [];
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
    const alike = waiting[size];
    const party = alike.find(({ atHome }) => atHome === part || atHome === size - part) ?? alike[0];
    if (!party) continue;
    waiting[size].splice(waiting[size].indexOf(party), 1);
    for (const half of cutInTwo(venue, party, part, random)) waiting[half.guests.length].push(half);
  }

  for (let size = waiting.length - 1; size > 0; size--) {
    const tables = random.shuffle(slots[size]);
    // The halves of a cut may find a slot at their own table, so those with a home choose first.
    for (const party of waiting[size].sort((a, b) => b.atHome - a.atHome)) {
      const [table = NONE] = tables.splice(party.home === NONE ? -1 : tables.indexOf(party.home), 1);
      placed.push([party, table]);
    }
  }
  venue.effort.spent += 25 * placed.length;
  return placed;
}

/** Cuts off `part` guests, along the line between those at the party's home and the rest where it can. */
function cutInTwo(venue: Venue, party: Party, part: number, random: Random): Party[] {
  const { home } = venue.model;
  const size = party.guests.length;
  const isAway = (guest: number): number => Number(home[guest] !== party.home);
  const guests = random.shuffle([...party.guests]).sort((a, b) => isAway(a) - isAway(b) || home[a] - home[b]);
  const first = 2 * party.atHome > size ? size - part : part;
  return [formParty(venue, guests.slice(0, first)), formParty(venue, guests.slice(first))];
}
