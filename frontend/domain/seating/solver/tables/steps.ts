import { NONE } from '../../rules/facts';
import type { Annealer, Step } from './annealer';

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
  return (unit, allowance) => {
    let to = targetOf(unit);
    if (!annealer.isElsewhere(unit, to)) to = targetOf(unit);
    if (!annealer.isElsewhere(unit, to)) to = random.pick(situation.openTables);
    const from = tableOf[unit];
    effort.spent += 25;
    if (to === from) return false;
    const kind = random.below(32);
    if (kind === 0 && from !== situation.facts.nowhere) return moves.swapTables(from, to, allowance);
    if (kind < 14) return moves.displace(unit, to, allowance);
    return moves.exchange(unit, to, allowance, kind > 27);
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
  return (unit, allowance) => {
    const from = tableOf[unit];
    const kind = random.below(16);
    const to = targetOf(unit, kind);
    effort.spent += 15;
    if (!annealer.isElsewhere(unit, to) || from === situation.facts.nowhere) return false;
    if (kind < 9) return moves.swapTables(from, to, allowance);
    if (kind === 10) return moves.empty(from, allowance);
    return moves.exchange(unit, to, allowance);
  };
}

/** For who sits in which part of a split group: sends one member to another's table. */
export function regrouping({ moves, targets, effort, isElsewhere }: Annealer): Step {
  return (unit, allowance) => {
    const to = targets.linkedTo(unit);
    effort.spent += 15;
    return isElsewhere(unit, to) && moves.exchange(unit, to, allowance, true);
  };
}
