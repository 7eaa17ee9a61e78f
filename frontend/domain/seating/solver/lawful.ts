import type { Seating } from '../rules/facts';
import type { CustomTerm } from '../rules/rule';
import type { Situation } from './situation';

/** A term's cost, made infinite where it is the solver, and not the planner, that would break a rule. */
export function lawfulCost(
  { level, guests, cost }: CustomTerm,
  { home, heldAt }: Situation,
): CustomTerm['cost'] {
  if (level !== 'broken') return cost;
  return (seating: Seating) => {
    const broken = cost(seating);
    for (let index = 0; broken > 0 && index < guests.length; index++) {
      const table = seating.tableOf[guests[index]];
      if (table !== home[guests[index]] && table !== heldAt[guests[index]]) return Infinity;
    }
    return broken;
  };
}
