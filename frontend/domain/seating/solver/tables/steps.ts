import { NONE as NO_INDEX } from '../../rules/facts';
import { P } from '../tune';
import type { Annealer, Step } from './annealer';

const NONE = NO_INDEX;

/** For company: mostly sends a unit to somebody whom it knows. */
export function mingling({ situation, costs, evaluator, moves, targets, random, effort }: Annealer): Step {
  const { openTables, isOpen, facts } = situation;
  const { setUnits } = costs;
  const { tableOf, tableCost } = evaluator;
  const { circles, exchange, displace, swapTables, empty } = moves;
  return (unit, allowance, perRank) => {
    const from = tableOf[unit];
    const own = circles[unit];
    const draw = random.below(1 << 29);
    const kind = draw & 127;
    const circle = own.length > 0 ? own[(draw >> 7) % own.length] : NONE;
    let to = from;
    if (circle !== NONE && kind >= P.swap + P.any) {
      const friends = setUnits[circle];
      let place = (draw >> 14) % friends.length;
      for (let tries = 0; tries < 4 && to === from; tries++)
        to = tableOf[friends[(place += 7) % friends.length]];
    }
    if (to === from) to = kind & 3 ? openTables[(draw >> 14) % openTables.length] : targets.withRoom();
    effort.spent += 8;
    if (to === from || isOpen[to] !== true) return false;
    if (from === facts.nowhere) return exchange(unit, to, NONE, allowance, perRank);
    if (kind === 0 && tableCost[from] > 0) return empty(from, allowance, perRank);
    if (kind < P.swap && circle !== NONE) return swapTables(from, to, allowance, perRank);
    if (kind >= 128 - P.disp) return displace(unit, to, allowance, perRank);
    return exchange(unit, to, circle, allowance, perRank);
  };
}

/** For the figures above comfort: sends a unit where it would cost less, or there is room. */
export function mending(annealer: Annealer): Step {
  const { situation, costs, evaluator, moves, targets, random, effort } = annealer;
  const { tableOf } = evaluator;
  function targetOf(unit: number): number {
    const kind = random.below(8);
    if (kind < 2) return targets.anchors[unit];
    if (kind < 4) return targets.withRoom();
    if (kind === 4) return targets.linkedTo(unit);
    const own = moves.circles[unit];
    return kind < 7 && own.length > 0
      ? tableOf[random.pick(costs.setUnits[random.pick(own)])]
      : targets.wishedBy(unit);
  }
  return (unit, allowance, perRank) => {
    let to = targetOf(unit);
    if (!annealer.isElsewhere(unit, to)) to = targetOf(unit);
    if (!annealer.isElsewhere(unit, to)) to = random.pick(situation.openTables);
    const from = tableOf[unit];
    effort.spent += 25;
    if (to === from) return false;
    const kind = random.below(32);
    if (kind === 0 && from !== situation.facts.nowhere) return moves.swapTables(from, to, allowance, perRank);
    if (kind < 14) return moves.displace(unit, to, allowance, perRank);
    return moves.exchange(unit, to, NONE, allowance, perRank);
  };
}

/** For where tables stand, and how full they are: mostly has two whole tables change places. */
export function arranging(annealer: Annealer): Step {
  const { situation, costs, evaluator, moves, targets, random, effort } = annealer;
  const { tableOf } = evaluator;
  function targetOf(unit: number, kind: number): number {
    const own = moves.circles[unit];
    if (kind < 4 && own.length > 0)
      return targets.nextTo(tableOf[random.pick(costs.setUnits[random.pick(own)])]);
    if (kind < 6) return targets.nextTo(tableOf[unit]);
    if (kind === 6 || kind >= 13) {
      const linked = targets.linkedTo(unit);
      if (linked !== NONE) return kind === 6 ? targets.nextTo(linked) : linked;
    }
    return kind < 10 || kind === 15 ? random.pick(situation.openTables) : targets.withRoom();
  }
  return (unit, allowance, perRank) => {
    const from = tableOf[unit];
    const kind = random.below(16);
    const to = targetOf(unit, kind);
    effort.spent += 15;
    if (!annealer.isElsewhere(unit, to) || from === situation.facts.nowhere) return false;
    if (kind < 9) return moves.swapTables(from, to, allowance, perRank);
    if (kind === 10) return moves.empty(from, allowance, perRank);
    return moves.exchange(unit, to, NONE, allowance, perRank);
  };
}
