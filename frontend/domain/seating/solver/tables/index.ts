import { NONE } from '../../rules/facts';
import type { Search } from '../budget';
import { cool } from '../cooling';
import { lineUp } from '../lines';
import { P } from '../tune';
import type { Sliced } from '../types';
import { ONE_MOVE, ONE_WISH } from '../weights';
import { Annealer, type Round } from './annealer';
import { byRegret, chaining, mingling } from './company';
import { arranging, mending, regrouping } from './steps';

/** Costs and temperatures are in tenths of a point of comfort, or for polish in hundredths of its points. */
const FOR_COMPANY = { comfort: 10, steering: 10, joinsWishes: true };
const FOR_POLISH = { comfort: 2_000_000, steering: 2_000_000, polish: 100, joinsWishes: true };
/** For comfort alone, no more guests than this are reseated in a plan on screen. */
const MOST_RESEATED = 15;

/** Improves who sits at which table: first by the figures above comfort, then by comfort. */
export function* chooseCompany(
  { situation, budget, random, effort }: Search,
  start: readonly number[],
): Sliced<number[]> {
  const end = effort.spent + budget.company;
  const { home, heldAt, facts } = situation;
  const movable = home.filter((_, guest) => heldAt[guest] === NONE);
  const isLateChange = movable.filter((table) => table !== facts.nowhere).length > movable.length / 2;

  // In a late change, a wish that one move has met may be better met by another, so nobody is joined yet.
  let annealer = yield* Annealer.of(
    situation,
    start,
    { ...FOR_COMPANY, joinsWishes: !isLateChange },
    random,
    effort,
  );
  const apart = annealer.costs.links.some(
    (link, id) => link.gathers && annealer.evaluator.linkValues[id] > 0,
  );
  yield* mend(annealer, isLateChange, budget.company * (isLateChange ? 0.9 : 0.2));
  if (apart && !isLateChange && facts.doc.wishes.length > 0)
    annealer = yield* Annealer.of(situation, annealer.evaluator.seating.tableOf, FOR_COMPANY, random, effort);
  yield* mingle(annealer, Math.max(end - effort.spent, budget.company / 10));
  return annealer.evaluator.seating.tableOf;
}

/** Many short rounds, each hot enough for a move or two more, or for a wish to go unmet on the way. */
function* mend(annealer: Annealer, isLateChange: boolean, steps: number): Sliced {
  const { rankOf, isLoose, evaluator, effort, situation, movable } = annealer;
  const isCostly = (unit: number): boolean => rankOf(unit) > 0;
  const step = mending(annealer);
  const { prices, totals } = evaluator;
  const end = effort.spent + steps;
  const [hot, cold] = situation.near && !isLateChange ? [80, 20] : [P.rhot, P.rcold];
  for (let quiet = 0; effort.spent < end && quiet < (isLateChange ? P.quiet : 12); quiet++) {
    const { rank, cost } = totals;
    // A wish in a full room may take a long detour, which only a much hotter round will make.
    const isDetour = isLateChange && quiet % 3 === 2 && movable.some((unit) => rankOf(unit) >= ONE_WISH);
    yield* annealer.run({
      step,
      isFocus: isLateChange ? (unit) => isCostly(unit) || isLoose(unit) : isCostly,
      steps: (units) => Math.min(end - effort.spent, P.rlen * (units + 2)),
      heat(done) {
        prices.rank = (P.rlam * (1 + done * done)) / ONE_MOVE;
        prices.wish = isLateChange && !isDetour && done < 0.6 ? P.rwish : Infinity;
        return isDetour ? cool(6 * hot, hot, done) : cool(hot, cold, done);
      },
    });
    if (totals.rank < rank || (isLateChange && totals.cost < cost)) quiet = 0;
  }
  prices.rank = prices.wish = Infinity;
}

function limitReseating({ evaluator, effort }: Annealer, shown: readonly number[]): () => boolean {
  const { tableOf } = evaluator.seating;
  function count(): number {
    let reseated = 0;
    for (let guest = 0; guest < shown.length; guest++) if (tableOf[guest] !== shown[guest]) reseated++;
    effort.spent += shown.length;
    return reseated;
  }
  const most = Math.max(MOST_RESEATED, count());
  return () => count() > most;
}

/** The closest circles settle first, then everyone. With steps to spare, chains then reach what single moves cannot. */
function* mingle(annealer: Annealer, steps: number): Sliced {
  const { situation, costs, evaluator, moves, effort, isLoose } = annealer;
  const { tableOf, tableCost } = evaluator;
  const { near, heldAt } = situation;
  // Round a choice in the preview, those at the tables that it has changed may follow it or fill in.
  const disturbed = new Set<number>();
  near?.tableOf.forEach((table, guest) => {
    const present = evaluator.seating.tableOf[guest];
    if (table !== present || (heldAt[guest] === NONE && table === situation.facts.nowhere))
      disturbed.add(table).add(present);
  });
  const isFocus = (unit: number): boolean =>
    (isLoose(unit) || disturbed.has(tableOf[unit])) && (costs.hasPairs[unit] || tableCost[tableOf[unit]] > 0);
  const units = annealer.movable.filter(isFocus).length;
  const total = Math.min(steps, (near ? P.nq : P.sq) * units * (units + 20));
  const end = effort.spent + total;
  const strengths = moves.circles.map((own) =>
    own.reduce((least, set) => Math.min(least, costs.pairCost[set]), 0),
  );
  const strongest = strengths.reduce((a, b) => Math.min(a, b), 0);
  // The temperatures suit the closest circles. With only large ones, or none, there is less at stake in a move.
  const scale = Math.min(1, Math.max(0.25, -strongest / 40));
  const step = mingling(annealer);
  const round = (share: number, from: number, to: number): Round => ({
    step,
    isFocus,
    prefer: strongest < 0 ? byRegret(annealer) : undefined,
    steps: () => Math.min(share, end - effort.spent),
    heat: (done) => scale * (from + (to - from) * done),
  });
  if (near) {
    const isTooFar = limitReseating(annealer, near.tableOf);
    for (let turn = 0; turn < 6; turn++)
      yield* annealer.run({
        ...round(total / 6, P.nh, 10),
        step: turn % 2 ? chaining(annealer, step) : step,
        isTooFar,
      });
    return;
  }

  const isClose = (unit: number): boolean => strengths[unit] === strongest && isFocus(unit);
  yield* annealer.run({ ...round(Math.min(0.15 * total, P.pu * units), P.ph, P.h0), isFocus: isClose });
  const single = Math.min(P.hs * (end - effort.spent), P.su * units);
  const chained = P.hs * (end - effort.spent) - single;
  const between = P.h0 + ((P.h1 - P.h0) * single) / (single + chained || 1);
  const chain = strongest < 0 ? chaining(annealer, step) : step;
  const isShort = (unit: number): boolean => tableCost[tableOf[unit]] > 0 && isFocus(unit);
  const forShort = (heat: number): Round => ({
    ...round(0, heat, heat),
    step: chain,
    isFocus: isShort,
    steps: (short) => Math.min(P.sh * total, P.shu * short),
  });
  yield* annealer.run(round(single, P.h0, between));
  yield* annealer.run(forShort(between));
  yield* annealer.run({
    ...round(P.hs * (end - effort.spent) * (chained > 0 ? 1 : 0), between, P.h1),
    step: chain,
  });
  yield* annealer.run(forShort(P.h1));
  yield* annealer.run({ ...round(total, P.hot, P.cold), prefer: undefined });
}

/** Breaks the ties between plans of one score. */
export function* polishTables(
  { situation, budget, random, effort }: Search,
  start: readonly number[],
): Sliced<number[]> {
  const annealer = yield* Annealer.of(situation, start, FOR_POLISH, random, effort);
  const { costs, evaluator, isLoose } = annealer;
  const step = arranging(annealer);
  const arrange = (share: number, hot: number, cold: number): Round => ({
    step,
    isFocus: isLoose,
    steps: (units) => share * Math.min(budget.polish, 20_000 * units),
    heat: (done) => cool(hot, cold, done),
  });
  const isParted = (id: number): boolean =>
    costs.links[id].gathers && costs.links[id].weight > 0 && evaluator.linkValues[id] > 0;
  yield* annealer.run(arrange(0.75, 3000, 100));
  yield* annealer.run({
    step: regrouping(annealer),
    isFocus: (unit) => costs.linksOf[unit].some(isParted),
    steps: (units) => Math.min(budget.polish / 3, 25_000 * units),
    heat: (done) => cool(1500, 200, done),
  });
  yield* annealer.run(arrange(0.25, 30, 1));
  return annealer.evaluator.seating.tableOf;
}

/** Puts the parties in order along the long tables, between which some may move. */
export function* orderLongTables(
  { situation, budget, random, effort }: Search,
  start: readonly number[],
): Sliced<{ tableOf: number[]; order: number[] }> {
  const annealer = yield* Annealer.of(
    situation,
    start,
    { ...FOR_COMPANY, joinsWishes: false },
    random,
    effort,
  );
  const order = yield* lineUp(annealer, budget.lines);
  return { tableOf: annealer.evaluator.seating.tableOf, order };
}
