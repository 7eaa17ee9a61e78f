import { NONE as NO_INDEX } from '../../rules/facts';
import type { Effort } from '../effort';
import type { Random } from '../random';
import type { Situation } from '../situation';
import type { Costs } from './costs';
import type { Evaluator } from './evaluator';
import type { Targets } from './targets';
import { P } from '../tune';

/** The app's bundler makes each use of an import a call, hence the copy. */
const NONE = NO_INDEX;

/** Ways to change a plan. They know no rule: each builds a move, and says whether the evaluator took it. */
export interface Moves {
  /** By unit, the sets that draw it, each as often as it should be followed. */
  circles: number[][];
  /** Sends a unit to a table, perhaps with those of `circle` who sit with it, in exchange for enough others. */
  exchange(unit: number, to: number, circle: number, allowance: number, perRank: number): boolean;
  /** Sends a unit to a table, from which enough others go on to any tables with room. */
  displace(unit: number, to: number, allowance: number, perRank: number): boolean;
  /** Has all who may leave two tables change places. */
  swapTables(a: number, b: number, allowance: number, perRank: number): boolean;
  /** Sends all who may leave a table to others with room. */
  empty(table: number, allowance: number, perRank: number): boolean;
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

  /** Adds a unit to the move, with those who are to stay with it, and returns how many guests they are. */
  function take(unit: number, to: number): number {
    stamps[unit] = stamp;
    moving[count] = unit;
    targets[count++] = to;
    let guests = sizes[unit];
    const ids = kin[unit];
    for (let index = 0; index < ids.length && keepsKin; index++) {
      const { units } = links[ids[index]];
      const here = movable[tableOf[unit]];
      effort.spent += units.length;
      for (let other = 0; other < units.length; other++) {
        const relative = units[other];
        if (stamps[relative] !== stamp && tableOf[relative] === tableOf[unit] && here.includes(relative))
          guests += take(relative, to);
      }
    }
    return guests;
  }

  function takeCircle(circle: number, from: number, to: number): number {
    const units = movable[from];
    let guests = 0;
    for (let index = 0; index < units.length; index++) {
      const unit = units[index];
      if (stamps[unit] !== stamp && circles[unit].includes(circle)) guests += take(unit, to);
    }
    effort.spent += 2 * units.length;
    return guests;
  }

  /** A unit at a table that is not yet in the move: if possible, one outside `circle` of `least` to `most` guests. */
  function choose(table: number, least: number, most: number, circle: number, draw: number): number {
    const units = movable[table];
    const { length } = units;
    let best = NONE;
    let bestFit = -1;
    let place = draw % length;
    for (let tried = 0; tried < length; tried++) {
      if (++place === length) place = 0;
      const unit = units[place];
      if (stamps[unit] === stamp) continue;
      const size = sizes[unit];
      let fit = size > most ? 0 : size < least ? 1 : 2;
      if (circle === NONE || !circles[unit].includes(circle)) fit += 2;
      if (fit <= bestFit) continue;
      best = unit;
      bestFit = fit;
      if (fit === 4) break;
    }
    effort.spent += 6 + length;
    return best;
  }

  function begin(draw: number): void {
    stamp++;
    count = 0;
    keepsKin = (draw & 7) > 0;
    effort.spent += 14;
  }

  const tryBetween = (a: number, b: number, allowance: number, perRank: number): boolean =>
    (a === nowhere || mayPay(count, a, b, allowance, perRank)) && attempt(count, allowance, perRank);

  function exchange(unit: number, to: number, circle: number, allowance: number, perRank: number): boolean {
    const from = tableOf[unit];
    const draw = random.below(1 << 29);
    begin(draw);
    // The guests whom `to` gains, less those whom it loses.
    let net = take(unit, to);
    if (circle !== NONE && ((draw >> 3) & 15) < P.block) net += takeCircle(circle, from, to);
    const mostGained = free[to];
    const mostLost = free[from];
    const shunned = ((draw >> 7) & 15) < P.shun ? circle : NONE;
    const inBlocks = ((draw >> 11) & 15) < P.backBlock;
    let isOwed = net <= mostGained && ((draw >> 15) & 1) === 0;
    for (
      let turn = draw >> 16;
      isOwed || net > mostGained || -net > mostLost;
      turn = (turn * 5 + 3) & 0xffff
    ) {
      const isBack = isOwed || net > mostGained;
      const other = isBack
        ? choose(to, net - mostGained, inBlocks ? 99 : net + mostLost, shunned, turn)
        : choose(from, -net - mostLost, mostGained - net, NONE, turn);
      if (other === NONE && !isOwed) return false;
      isOwed = false;
      if (other === NONE) continue;
      if (!isBack) net += take(other, to);
      else {
        net -= take(other, from);
        const own = circles[other];
        if (inBlocks && own.length > 0) net -= takeCircle(own[turn % own.length], to, from);
      }
    }
    return tryBetween(from, to, allowance, perRank);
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
      effort.spent += 8;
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

  function displace(unit: number, to: number, allowance: number, perRank: number): boolean {
    const draw = random.below(1 << 29);
    begin(draw);
    take(unit, to);
    // Now and then one more leaves than must, which parts a separated pair or makes room for the next move.
    let isOwed = (draw & 0x18) === 0;
    for (let room = roomAfter(to); room < 0 || isOwed; room = roomAfter(to)) {
      isOwed = false;
      const other = choose(
        to,
        draw & 0x20 ? 1 : -room,
        draw & 0x40 ? 99 : -room,
        NONE,
        random.below(1 << 16),
      );
      if (other === NONE || !sendOn(other, tableOf[unit])) return false;
    }
    return attempt(count, allowance, perRank);
  }

  function swapTables(a: number, b: number, allowance: number, perRank: number): boolean {
    begin(0);
    let net = 0;
    for (let index = 0; index < movable[a].length; index++) net += take(movable[a][index], b);
    for (let index = 0; index < movable[b].length; index++) net -= take(movable[b][index], a);
    effort.spent += 3 * count;
    // Between tables of two sizes, a few stay behind at the larger.
    const larger = net > 0 ? a : b;
    for (let excess = net > 0 ? net - free[b] : -net - free[a], tries = 0; excess > 0; tries++) {
      const place = random.below(count);
      if (tries === 8) return false;
      if (tableOf[moving[place]] !== larger || sizes[moving[place]] > excess + 1) continue;
      excess -= sizes[moving[place]];
      moving[place] = moving[--count];
      targets[place] = targets[count];
    }
    return count > 0 && tryBetween(a, b, allowance, perRank);
  }

  function empty(table: number, allowance: number, perRank: number): boolean {
    begin(1);
    for (const unit of movable[table]) if (stamps[unit] !== stamp && !sendOn(unit, NONE)) return false;
    return attempt(count, allowance, perRank);
  }

  return { circles, exchange, displace, swapTables, empty };
}
