import { NONE, type Seating } from '../../rules/facts';
import { shareASet } from '../../rules/people';
import type { Effort } from '../effort';
import { emptyLists, filled } from '../lists';
import type { Situation } from '../situation';
import { ONE_MOVE, ONE_WISH } from '../weights';
import type { Costs, Need } from './costs';
import { Spreads } from './spreads';
import type { Units } from './units';

/** Who sits at which table, and what a move would change. It knows the shapes of cost, but no rule. */
export interface Evaluator {
  seating: Seating;
  /** By unit. */
  tableOf: number[];
  sizes: number[];
  /** By table, nowhere included: the units that may leave it, in no order, and its empty seats. */
  movable: number[][];
  free: number[];
  held: number[][];
  /** By table, then by set: how many of the set's guests sit there. */
  counts: Int16Array[];
  /** By table, a number that changes whenever its guests do. */
  versions: number[];
  /** By table, what it pays for its number of guests and for their needs. */
  tableRank: number[];
  tableCost: number[];
  /** What each link costs now, before its weight. */
  linkValues: number[];
  /** The changes so far. */
  totals: { rank: number; cost: number };
  /** The move to try: these units, each to its target. Trying it fills in their origins. */
  moving: number[];
  origins: number[];
  targets: number[];
  /** How many units the last move that was made had. */
  moved(): number;
  /** What a point of rank is taken to cost, and how many moves an unmet wish. Both are infinite at first. */
  prices: { rank: number; wish: number };
  /** A quick test for a move between two tables: false when it could not be within the allowance. */
  mayPay(count: number, a: number, b: number, allowance: number): boolean;
  /** Makes the move of the first `count` units, if its cost and the price of its rank are within the allowance. */
  attempt(count: number, allowance: number): boolean;
}

// The state is in a closure, whose variables an interpreter reads faster than an object's fields.
export function createEvaluator(
  { facts }: Situation,
  { members, isHeld }: Units,
  costs: Costs,
  start: readonly number[],
  effort: Effort,
): Evaluator {
  const { nowhere, tables } = facts;
  const { entries, rankAt, costAt, fillRank, fillCost, needs, needSets, links, linksOf, spreadsOf } = costs;
  const seating = { tableOf: start.slice(), chairOf: filled(start.length, NONE) };
  const guestTables = seating.tableOf;
  const tableOf = members.map((guests) => start[guests[0]]);
  const sizes = members.map((guests) => guests.length);
  const seats = [...tables.map((table) => table.seats), 2 * start.length];
  const free = seats.slice();
  const movable = emptyLists(nowhere + 1);
  const held = emptyLists(nowhere + 1);
  const counts = seats.map(() => new Int16Array(costs.pairCost.length));
  const spreads = costs.spreadWeights.length > 0 ? new Spreads(costs.spreadWeights, tables) : null;
  tableOf.forEach((table, unit) => {
    (isHeld[unit] ? held : movable)[table].push(unit);
    free[table] -= sizes[unit];
    const own = entries[unit];
    for (let index = 0; index < own.length; index += 3) counts[table][own[index]] += own[index + 1];
    spreads?.move(spreadsOf[unit], nowhere, table);
  });
  const tableRank = seats.map((_, table) => fillRank[table]?.[seats[table] - free[table]] ?? 0);
  const tableCost = seats.map((_, table) => (table === nowhere ? 0 : costOfTable(table)));
  const linkValues = links.map((link) => link.cost(seating));
  const prices = { rank: Infinity, wish: Infinity };
  const versions = filled(nowhere + 1, 0);
  const totals = { rank: 0, cost: 0 };
  effort.spent += 25 * members.length + 8 * links.length;

  // Scratch space for one move.
  const moving: number[] = [];
  const targets: number[] = [];
  const origins: number[] = [];
  const net = filled(costs.pairCost.length, 0);
  const netStamps = filled(costs.pairCost.length, 0);
  const tableStamps = filled(nowhere + 1, 0);
  const linkStamps = filled(links.length, 0);
  const touched: number[] = [];
  const touchedCosts: number[] = [];
  const changed: number[] = [];
  const changedValues: number[] = [];
  let stamp = 0;
  let lastCount = 0;

  /** How many of these units' guests, outside the needy one's own unit, are known to them. */
  function countKnown({ own }: Need, unit: number, units: number[]): number {
    let known = 0;
    for (let index = 0; index < units.length; index++) {
      if (units[index] === unit) continue;
      const guests = members[units[index]];
      for (let member = 0; member < guests.length; member++)
        if (shareASet(own, needSets[guests[member]])) known++;
      effort.spent += 4 * guests.length;
    }
    return known;
  }

  function costOfNeeds(units: number[], table: number): number {
    const count = counts[table];
    let total = 0;
    for (let index = 0; index < units.length; index++) {
      const own = needs[units[index]];
      for (let guest = 0; guest < own.length; guest++) {
        const need = own[guest];
        const { sets, short } = need;
        let most = 0;
        let all = 0;
        for (let set = 0; set < sets.length; set += 2) {
          const known = count[sets[set]] - sets[set + 1];
          all += known;
          if (known > most) most = known;
        }
        if (most >= short) continue;
        // Two sets may hold the same companion, so only then are they counted one by one.
        if (all > most)
          most = countKnown(need, units[index], movable[table]) + countKnown(need, units[index], held[table]);
        if (most < short) total += need.weight * (short - most);
      }
    }
    return total;
  }

  function costOfTable(table: number): number {
    const cost = fillCost[table][seats[table] - free[table]] + costOfNeeds(movable[table], table);
    return held[table].length > 0 ? cost + costOfNeeds(held[table], table) : cost;
  }

  function priceOf(rank: number): number {
    const wishes = Math.round(rank / ONE_WISH);
    const isSoft = prices.wish < Infinity && Math.abs(wishes) < 10;
    return prices.rank * (isSoft ? rank + wishes * (prices.wish * ONE_MOVE - ONE_WISH) : rank);
  }

  function mayPay(count: number, a: number, b: number, allowance: number): boolean {
    const countA = counts[a];
    const countB = counts[b];
    const now = ++stamp;
    let cost = -tableCost[a] - tableCost[b];
    let rank = -tableRank[a] - tableRank[b];
    let steps = 10;
    for (let index = 0; index < count; index++) {
      const unit = moving[index];
      const to = targets[index];
      const from = to === a ? b : a;
      const sign = to === b ? 1 : -1;
      const own = entries[unit];
      for (let entry = 0; entry < own.length; entry += 3) {
        const set = own[entry];
        const guests = sign * own[entry + 1];
        const before = netStamps[set] === now ? net[set] : 0;
        cost += sign * own[entry + 2] * (countB[set] - countA[set] + 2 * before + guests);
        net[set] = before + guests;
        netStamps[set] = now;
      }
      const ranks = rankAt[unit];
      if (ranks[to] !== ranks[from]) rank += ranks[to] - ranks[from];
      cost += costAt[unit][to] - costAt[unit][from];
      const ties = linksOf[unit];
      for (let tie = 0; tie < ties.length; tie++) {
        const value = linkValues[ties[tie]];
        if (value === 0) continue;
        rank -= value * links[ties[tie]].rankWeight;
        cost -= value * links[ties[tie]].weight;
      }
      steps += 6 + own.length + ties.length;
    }
    effort.spent += steps;
    if (spreads !== null) cost += spreads.priceExchange(spreadsOf, moving, targets, count, a, b, effort);
    return (rank === 0 ? cost : cost + priceOf(rank)) <= allowance;
  }

  /** Moves one unit, and returns the change in the cost of pairs. */
  function shift(unit: number, from: number, to: number): number {
    const own = entries[unit];
    const left = counts[from];
    const joined = counts[to];
    let cost = 0;
    for (let entry = 0; entry < own.length; entry += 3) {
      const set = own[entry];
      const guests = own[entry + 1];
      const staying = (left[set] -= guests);
      cost += own[entry + 2] * ((to === nowhere ? 0 : joined[set]) - (from === nowhere ? 0 : staying));
      joined[set] += guests;
    }
    const guests = members[unit];
    for (let index = 0; index < guests.length; index++) guestTables[guests[index]] = to;
    const units = movable[from];
    const last = units.pop() as number;
    if (last !== unit) units[units.lastIndexOf(unit)] = last;
    movable[to].push(unit);
    tableOf[unit] = to;
    free[from] += guests.length;
    free[to] -= guests.length;
    effort.spent += 12 + own.length;
    if (spreads === null) return cost;
    effort.spent += 6 * spreadsOf[unit].length;
    return cost + spreads.move(spreadsOf[unit], from, to);
  }

  function attempt(count: number, allowance: number): boolean {
    const now = ++stamp;
    let cost = 0;
    let rank = 0;
    let tableCount = 0;
    let linkCount = 0;
    for (let index = 0; index < count; index++) {
      const unit = moving[index];
      const from = (origins[index] = tableOf[unit]);
      const to = targets[index];
      cost += shift(unit, from, to) + costAt[unit][to] - costAt[unit][from];
      const ranks = rankAt[unit];
      if (ranks[to] !== ranks[from]) rank += ranks[to] - ranks[from];
      if (tableStamps[from] !== now && from !== nowhere) touched[tableCount++] = from;
      tableStamps[from] = now;
      if (tableStamps[to] !== now && to !== nowhere) touched[tableCount++] = to;
      tableStamps[to] = now;
    }
    for (let index = 0; index < count; index++) {
      if (free[targets[index]] < 0) rank = Infinity;
      const ties = linksOf[moving[index]];
      for (let tie = 0; tie < ties.length && rank !== Infinity; tie++) {
        const id = ties[tie];
        if (linkStamps[id] === now) continue;
        linkStamps[id] = now;
        const link = links[id];
        const value = link.cost(seating);
        effort.spent += link.steps;
        if (value === linkValues[id]) continue;
        if (link.rankWeight > 0) rank += link.rankWeight * (value - linkValues[id]);
        else cost += Math.round(link.weight * value) - Math.round(link.weight * linkValues[id]);
        changed[linkCount] = id;
        changedValues[linkCount++] = value;
      }
    }
    for (let index = 0; index < tableCount && rank !== Infinity; index++) {
      const table = touched[index];
      rank += fillRank[table][seats[table] - free[table]] - tableRank[table];
      cost += (touchedCosts[index] = costOfTable(table)) - tableCost[table];
      effort.spent += 6 + 4 * movable[table].length;
    }

    if (rank === Infinity || (rank === 0 ? cost : cost + priceOf(rank)) > allowance) {
      for (let index = count - 1; index >= 0; index--) shift(moving[index], targets[index], origins[index]);
      return false;
    }
    for (let index = 0; index < linkCount; index++) linkValues[changed[index]] = changedValues[index];
    for (let index = 0; index < tableCount; index++) {
      const table = touched[index];
      tableRank[table] = fillRank[table][seats[table] - free[table]];
      tableCost[table] = touchedCosts[index];
      versions[table]++;
    }
    lastCount = count;
    totals.rank += rank;
    totals.cost += cost;
    return true;
  }

  return {
    seating,
    tableOf,
    sizes,
    movable,
    held,
    counts,
    free,
    tableRank,
    tableCost,
    linkValues,
    totals,
    moving,
    origins,
    targets,
    moved: () => lastCount,
    prices,
    versions,
    mayPay,
    attempt,
  };
}
