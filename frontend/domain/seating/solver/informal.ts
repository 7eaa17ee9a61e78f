import { countFloor, raiseFloor } from './bounds';
import { sum } from './lists';
import { holding, type Model, NONE } from './model';
import { surveyVenue } from './parties';
import { Plan } from './plan';
import type { Random } from './random';
import { improve } from './search';
import type { Sliced } from './types';

/**
 * Searches among the plans of the same score for one that scatters informal groups least, and returns its
 * tables. `model` has every group in it. Guests who are at their own tables stay there.
 */
export function* gatherInformalGroups(
  model: Model,
  { tableOf, effort }: Plan,
  random: Random,
  steps: number,
): Sliced<number[]> {
  const { home, heldAt, nowhere, isInformal } = model;
  const stays = (table: number, guest: number): boolean =>
    heldAt[guest] !== NONE || (table === home[guest] && table !== nowhere);
  const narrowed = holding(
    model,
    tableOf.map((table, guest) => (stays(table, guest) ? table : NONE)),
  );
  if (!narrowed.movableMembers.some((members, group) => isInformal[group] && members.length > 0))
    return tableOf;

  const plan = yield* Plan.ofHeldGuests(narrowed, effort);
  const venue = surveyVenue(plan);
  const counted = yield* countFloor(venue, plan);
  yield* plan.adopt(tableOf);
  const ownFloors = sum(counted.groupHarm.filter((_, group) => isInformal[group]));
  if (plan.scatter <= ownFloors || model.openTables.length === 0) return tableOf;

  // The floor takes every group for one that is kept together, so it bounds harm and scatter as a sum.
  const floor = yield* raiseFloor(venue, counted, effort.spent + steps / 4);
  const tally = { ...plan.tally(), scatter: Math.max(ownFloors, floor.tally.harm - plan.harm) };
  yield* improve(venue, plan, { ...floor, tally }, random, steps);
  return plan.tableOf;
}
