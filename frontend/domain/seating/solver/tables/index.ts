import type { Work } from '../../../work';
import { NONE } from '../../rules/facts';
import type { Search } from '../budget';
import { lineUp } from '../lines';
import { Annealer } from './annealer';
import { mend, mingle, polish } from './rounds';

const FOR_COMPANY = { comfort: 10, steering: 10, joinsWishes: true };
const FOR_POLISH = { comfort: 2_000_000, steering: 2_000_000, polish: 100, joinsWishes: true };
/** Of the steps for company, the most that mending may take: in a late change, and otherwise. */
const [LATE_MENDING, MENDING] = [0.9, 0.2];

/** Improves who sits at which table: first by the figures above comfort, then by comfort. */
export function* chooseCompany(search: Search, start: readonly number[]): Work<number[]> {
  const { situation, budget, effort } = search;
  const { home, heldAt, facts } = situation;
  const end = effort.spent + budget.company;
  const homes = home.filter((_, guest) => heldAt[guest] === NONE);
  const isLateChange = homes.filter((table) => table !== facts.nowhere).length > homes.length / 2;

  // In a late change, a wish that one move has met may be better met by another, so nobody is joined.
  let annealer = yield* Annealer.of(search, start, { ...FOR_COMPANY, joinsWishes: !isLateChange });
  const { costs, evaluator } = annealer;
  const hasMoreToJoin = costs.links.some(({ gathers }, id) => gathers && evaluator.linkValues[id] > 0);
  yield* mend(
    annealer,
    isLateChange,
    isLateChange ? LATE_MENDING * budget.company : MENDING * (budget.company + budget.lines),
  );
  if (hasMoreToJoin && !isLateChange && facts.doc.wishes.length > 0)
    annealer = yield* Annealer.of(search, evaluator.seating.tableOf, FOR_COMPANY);
  yield* mingle(annealer, Math.max(end - effort.spent, budget.company / 10));
  return annealer.evaluator.seating.tableOf;
}

/** Breaks the ties between plans of one score. */
export function* polishTables(search: Search, start: readonly number[]): Work<number[]> {
  const annealer = yield* Annealer.of(search, start, FOR_POLISH);
  yield* polish(annealer, search.budget.polish);
  return annealer.evaluator.seating.tableOf;
}

/** Puts the parties in order along the long tables, between which some may move. */
export function* orderLongTables(
  search: Search,
  start: readonly number[],
): Work<{ tableOf: number[]; order: number[] }> {
  const annealer = yield* Annealer.of(search, start, { ...FOR_COMPANY, joinsWishes: false });
  const order = yield* lineUp(annealer, search.budget.lines);
  return { tableOf: annealer.evaluator.seating.tableOf, order };
}
