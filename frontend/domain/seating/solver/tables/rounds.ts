// The schedules: which moves are tried, on whom, for how long and how hot. Costs and temperatures are in
// tenths of a point of comfort, or for polish in hundredths of its points. Lengths are in steps of effort.
import type { Work } from '../../../work';
import { cool } from '../cooling';
import { ONE_MOVE, ONE_WISH } from '../weights';
import type { Annealer, Round } from './annealer';
import { byRegret, chaining, mingling } from './mingling';
import { arranging, mending, regrouping } from './steps';

const MEND = {
  heat: [600, 60],
  heatOnScreen: [80, 20],
  heatOfDetour: [3600, 600],
  /** What a move is taken to cost as a round begins; it doubles by the end. */
  movePrice: 1500,
  /** In moves, what an unmet wish is taken to cost early in a round. */
  wishPrice: 5,
  perUnit: 12_000,
  /** It ends after this many rounds with no gain. */
  quietRounds: 12,
  quietRoundsWhenLate: 40,
};

/** Many short rounds, each hot enough for a move or two more, or for a wish to go unmet on the way. */
export function* mend(annealer: Annealer, isLateChange: boolean, steps: number): Work {
  const { rankOf, isLoose, evaluator, effort, situation, movable } = annealer;
  const { prices, totals } = evaluator;
  const step = mending(annealer);
  const end = effort.spent + steps;
  const usual = situation.near && !isLateChange ? MEND.heatOnScreen : MEND.heat;
  const patience = isLateChange ? MEND.quietRoundsWhenLate : MEND.quietRounds;
  for (let quiet = 0; effort.spent < end && quiet < patience; quiet++) {
    const { rank, cost } = totals;
    // A wish in a full room may take a long detour, which only a much hotter round will make.
    const isDetour = isLateChange && quiet % 3 === 2 && movable.some((unit) => rankOf(unit) >= ONE_WISH);
    const [hot, cold] = isDetour ? MEND.heatOfDetour : usual;
    const hadFocus = yield* annealer.run({
      step,
      isFocus: (unit) => rankOf(unit) > 0 || (isLateChange && isLoose(unit)),
      steps: (units) => Math.min(end - effort.spent, MEND.perUnit * (units + 2)),
      heat(done) {
        prices.rank = (MEND.movePrice * (1 + done * done)) / ONE_MOVE;
        prices.wish = isLateChange && !isDetour && done < 0.6 ? MEND.wishPrice : Infinity;
        return cool(hot, cold, done);
      },
    });
    if (!hadFocus) break;
    if (totals.rank < rank || (isLateChange && totals.cost < cost)) quiet = 0;
  }
  prices.rank = prices.wish = Infinity;
}

const MINGLE = {
  /** These suit circles of the closest kind. With only larger ones, or none, they are scaled down. */
  heat: { close: 170, start: 100, end: 30, last: 10, onScreen: 60 },
  closest: -40,
  /** A small event needs no more than this times its units, times twenty more than its units. */
  perUnitSquared: 4000,
  perUnitSquaredOnScreen: 6000,
  roundsOnScreen: 6,
  /** The most for each unit, and the largest share, of each of the shorter rounds. */
  close: { perUnit: 4000, share: 0.15 },
  single: { perUnit: 2000, share: 0.3 },
  short: { perUnit: 60_000, share: 0.1 },
  lastShare: 0.08,
};

/** The closest circles settle first, then everyone. Chains then reach what single moves cannot. */
export function* mingle(annealer: Annealer, steps: number): Work {
  const { situation, costs, evaluator, moves, effort, isLoose } = annealer;
  const { tableOf, tableCost, seating } = evaluator;
  const { heat } = MINGLE;
  // Round a choice in the preview, those at the tables that it has changed may follow it or fill in.
  const disturbed = new Set<number>();
  situation.near?.tableOf.forEach((table, guest) => {
    if (table !== seating.tableOf[guest]) disturbed.add(table).add(seating.tableOf[guest]);
  });
  const isFocus = (unit: number): boolean =>
    (isLoose(unit) || disturbed.has(tableOf[unit])) && (costs.hasPairs[unit] || tableCost[tableOf[unit]] > 0);
  const count = annealer.movable.filter(isFocus).length;
  if (count === 0) return;
  const perUnitSquared = situation.near ? MINGLE.perUnitSquaredOnScreen : MINGLE.perUnitSquared;
  const total = Math.min(steps, perUnitSquared * count * (count + 20));
  const end = effort.spent + total;
  const closeness = moves.circles.map((own) =>
    own.reduce((least, set) => Math.min(least, costs.pairCost[set]), 0),
  );
  const closest = closeness.reduce((a, b) => Math.min(a, b), 0);
  const scale = Math.min(1, Math.max(0.25, closest / MINGLE.closest));
  const single = mingling(annealer);
  const chain = closest < 0 ? chaining(annealer, single) : single;
  const prefer = closest < 0 ? byRegret(annealer) : undefined;
  const round = (step: Round['step'], from: number, to: number, length: Round['steps']): Round => ({
    step,
    isFocus,
    prefer,
    steps: (units) => Math.min(length(units), end - effort.spent),
    heat: (done) => scale * (from + (to - from) * done),
  });

  if (situation.near) {
    for (let turn = 0; turn < MINGLE.roundsOnScreen; turn++)
      yield* annealer.run(
        round(turn % 2 ? chain : single, heat.onScreen, heat.last, () => total / MINGLE.roundsOnScreen),
      );
    return;
  }
  const within =
    ({ perUnit, share }: typeof MINGLE.close) =>
    (units: number) =>
      Math.min(perUnit * units, share * total);
  const forShort = (temperature: number): Round => ({
    ...round(chain, temperature, temperature, within(MINGLE.short)),
    isFocus: (unit) => tableCost[tableOf[unit]] > 0 && isFocus(unit),
  });
  yield* annealer.run({
    ...round(single, heat.close, heat.start, () => within(MINGLE.close)(count)),
    isFocus: (unit) => closeness[unit] === closest && isFocus(unit),
  });
  yield* annealer.run(round(single, heat.start, heat.start, within(MINGLE.single)));
  yield* annealer.run(forShort(heat.start));
  yield* annealer.run(
    round(chain, heat.start, heat.end, () => end - effort.spent - MINGLE.lastShare * total),
  );
  yield* annealer.run({
    ...forShort(heat.end),
    steps: (units) => Math.min(MINGLE.short.perUnit * units, (end - effort.spent) / 2),
  });
  yield* annealer.run({ ...round(single, heat.end, heat.last, () => total), prefer: undefined });
}

const POLISH = { perUnit: 20_000, heat: [3000, 100], heatInGroups: [1500, 200], heatAtEnd: [30, 1] };

/** First where the tables stand, then who is in which part of a split group, and last how full the tables are. */
export function* polish(annealer: Annealer, steps: number): Work {
  const { costs, evaluator, isLoose } = annealer;
  const round = (share: number, [hot, cold]: number[]): Round => ({
    step: arranging(annealer),
    isFocus: isLoose,
    steps: (units) => Math.min(share * steps, POLISH.perUnit * units),
    heat: (done) => cool(hot, cold, done),
  });
  const isParted = (id: number): boolean =>
    costs.links[id].gathers && costs.links[id].weight > 0 && evaluator.linkValues[id] > 0;
  yield* annealer.run(round(0.75, POLISH.heat));
  yield* annealer.run({
    ...round(0.3, POLISH.heatInGroups),
    step: regrouping(annealer),
    isFocus: (unit) => costs.linksOf[unit].some(isParted),
  });
  yield* annealer.run(round(0.25, POLISH.heatAtEnd));
}
