import { NONE as NO_INDEX } from '../../rules/facts';
import type { Effort } from '../effort';
import type { Random } from '../random';
import type { Situation } from '../situation';
import type { Costs } from './costs';
import type { Evaluator } from './evaluator';
import type { Targets } from './targets';

/** The app's bundler makes each use of an import a call, hence the copy. */
const NONE = NO_INDEX;
const ANY_SIZE = 9999;

/** Ways to change a plan. They know no rule: each builds a move, and says whether the evaluator took it. */
export interface Moves {
  /** By unit, the sets that draw it, each as often as it should be followed. */
  circles: number[][];
  /** Sends a unit to a table, in exchange for enough others. Unless it goes alone, its party mostly goes too. */
  exchange(unit: number, to: number, allowance: number, isAlone?: boolean): boolean;
  /** Sends a unit to a table, from which enough others go on to any tables with room. */
  displace(unit: number, to: number, allowance: number): boolean;
  /** Has all who may leave two tables change places. */
  swapTables(a: number, b: number, allowance: number): boolean;
  /** Sends all who may leave a table to others with room. */
  empty(table: number, allowance: number): boolean;
}

export function createMoves(
  { facts: { nowhere }, isOpen }: Situation,
  { entries, pairCost, setUnits, links, linksOf }: Costs,
  { tableOf, sizes, movable, free, moving, targets, mayPay, attempt }: Evaluator,
  aims: Targets,
  random: Random,
  effort: Effort,
): Moves {
  const weakest = pairCost.reduce((most, cost) => (cost < 0 && cost > most ? cost : most), -Infinity);
  const circles = entries.map((own) => {
    const sets: number[] = [];
    for (let entry = 0; entry < own.length; entry += 3) {
      const set = own[entry];
      if (pairCost[set] > 0 || setUnits[set].length < 2) continue;
      sets.push(set);
      if (pairCost[set] !== weakest) sets.push(set, set);
    }
    return sets;
  });
  const kin = linksOf.map((ids) => ids.filter((id) => links[id].gathers && links[id].rankWeight > 0));
  effort.spent += 30 * entries.length;

  const stamps = entries.map(() => 0);
  let stamp = 0;
  let count = 0;
  let keepsKin = true;

  function begin(withKin: boolean): void {
    stamp++;
    count = 0;
    keepsKin = withKin;
    effort.spent += 14;
  }

  /** Adds a unit to the move, with those who are to stay with it, and returns how many guests they are. */
  function take(unit: number, to: number): number {
    stamps[unit] = stamp;
    moving[count] = unit;
    targets[count++] = to;
    let guests = sizes[unit];
    const ids = kin[unit];
    effort.spent += 4;
    for (let index = 0; index < ids.length && keepsKin; index++) {
      const { units } = links[ids[index]];
      const here = movable[tableOf[unit]];
      effort.spent += 2 * units.length;
      for (let other = 0; other < units.length; other++) {
        const relative = units[other];
        if (stamps[relative] !== stamp && tableOf[relative] === tableOf[unit] && here.includes(relative))
          guests += take(relative, to);
      }
    }
    return guests;
  }

  /** A unit at a table that is not yet in the move: if possible, one of `least` to `most` guests. */
  function choose(table: number, least: number, most: number): number {
    const units = movable[table];
    const { length } = units;
    let best = NONE;
    let place = length > 0 ? random.below(length) : 0;
    effort.spent += 8 + length;
    for (let tried = 0; tried < length; tried++) {
      if (++place === length) place = 0;
      const unit = units[place];
      if (stamps[unit] === stamp) continue;
      if (sizes[unit] >= least && sizes[unit] <= most) return unit;
      if (best === NONE || (sizes[best] > most && sizes[unit] <= most)) best = unit;
    }
    return best;
  }

  const tryBetween = (a: number, b: number, allowance: number): boolean =>
    (a === nowhere || mayPay(count, a, b, allowance)) && attempt(count, allowance);

  function exchange(unit: number, to: number, allowance: number, isAlone = false): boolean {
    const from = tableOf[unit];
    const draw = random.below(64);
    begin(!isAlone && (draw & 3) > 0);
    // The guests whom `to` gains, less those whom it loses.
    let net = take(unit, to);
    let isOwed = (draw & 4) === 0;
    while (isOwed || net > free[to] || (net < 0 && -net > free[from])) {
      const isBack = isOwed || net > free[to];
      const other = isBack
        ? choose(to, draw & 0x18 ? net - free[to] : 1, draw & 0x18 ? net + free[from] : ANY_SIZE)
        : choose(from, -net - free[from], free[to] - net);
      if (other === NONE && !isOwed) return false;
      isOwed = false;
      if (other !== NONE) net += isBack ? -take(other, from) : take(other, to);
    }
    return tryBetween(from, to, allowance);
  }

  /** The seats at a table that the move so far leaves empty. */
  function roomAfter(table: number): number {
    let room = free[table];
    for (let index = 0; index < count; index++) {
      if (targets[index] === table) room -= sizes[moving[index]];
      if (tableOf[moving[index]] === table) room += sizes[moving[index]];
    }
    effort.spent += 4 + 2 * count;
    return room;
  }

  /** Adds a unit to the move, bound for its own table, a friend's or any other with room. False if none is found. */
  function sendOn(unit: number, vacated: number): boolean {
    const own = circles[unit];
    for (let tries = 0; tries < 5; tries++) {
      const kind = random.below(6);
      let to = kind === 0 ? aims.anchors[unit] : kind === 1 ? vacated : aims.withRoom();
      if (kind === 2 && own.length > 0) to = tableOf[random.pick(setUnits[random.pick(own)])];
      effort.spent += 12;
      if (
        to === NONE ||
        to === tableOf[unit] ||
        (to !== nowhere && !isOpen[to]) ||
        roomAfter(to) < sizes[unit]
      )
        continue;
      take(unit, to);
      return true;
    }
    return false;
  }

  function displace(unit: number, to: number, allowance: number): boolean {
    const draw = random.below(128);
    begin((draw & 7) > 0);
    take(unit, to);
    // Now and then one more leaves than must, which parts a separated pair or makes room for the next move.
    let isOwed = (draw & 0x18) === 0;
    for (let room = roomAfter(to); room < 0 || isOwed; room = roomAfter(to)) {
      isOwed = false;
      const other = choose(to, draw & 0x20 ? 1 : -room, draw & 0x40 ? ANY_SIZE : -room);
      if (other === NONE || !sendOn(other, tableOf[unit])) return false;
    }
    return attempt(count, allowance);
  }

  function swapTables(a: number, b: number, allowance: number): boolean {
    begin(false);
    let net = 0;
    for (let index = 0; index < movable[a].length; index++) net += take(movable[a][index], b);
    for (let index = 0; index < movable[b].length; index++) net -= take(movable[b][index], a);
    // Between tables of two sizes, a few stay behind at the larger.
    const larger = net > 0 ? a : b;
    for (let excess = net > 0 ? net - free[b] : -net - free[a], tries = 0; excess > 0; tries++) {
      if (tries === 8 || count === 0) return false;
      const place = random.below(count);
      if (tableOf[moving[place]] !== larger || sizes[moving[place]] > excess + 1) continue;
      excess -= sizes[moving[place]];
      moving[place] = moving[--count];
      targets[place] = targets[count];
    }
    return count > 0 && tryBetween(a, b, allowance);
  }

  function empty(table: number, allowance: number): boolean {
    begin(true);
    for (const unit of movable[table]) if (stamps[unit] !== stamp && !sendOn(unit, NONE)) return false;
    return attempt(count, allowance);
  }

  return { circles, exchange, displace, swapTables, empty };
}
