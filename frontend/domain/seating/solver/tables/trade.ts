import { NONE as NO_INDEX } from '../../rules/facts';
import type { Annealer } from './annealer';
import { APART as SEPARATED } from './bonds';
import { createReroute } from './reroute';

// The app's bundler makes each use of an import a call, hence the copies.
const NONE = NO_INDEX;
const APART = SEPARATED;
/** In sixteenths: how often a unit goes with those of its circle at its table, and how often with any one other. */
const WITH_CIRCLE = 5;
const WITH_ANOTHER = 3;
/** Blurs the choice of who comes back, in tenths of a point. */
const NOISE_BITS = 127;

/**
 * Sends a unit to a table, and brings back the best answer that it finds there. `hope` is the most that the
 * first half may cost: as in Lin and Kernighan's method, a good exchange has a half that is good by itself.
 */
export type Trade = (unit: number, to: number, circle: number, hope: number, allowance: number) => boolean;

export function createTrade(annealer: Annealer): Trade {
  const { situation, costs, evaluator, moves, bonds, random, effort } = annealer;
  const { rankAt, costAt, needs } = costs;
  const { tableOf, sizes, movable, held, free, moving, targets, tableCost, counts, attempt } = evaluator;
  const { circles } = moves;
  const { rows, present, refresh } = bonds;
  const seats = situation.facts.tables.map((table) => table.seats);
  const hasPlaceCosts = situation.near !== undefined;
  // A wish about a place can be met by another table, but a guest's own table or a reserved one cannot.
  const isFixed = annealer.targets.anchors.map((table) => table !== NONE);
  const isReserved = situation.facts.tables.map((table) => table.reservedFor !== null);
  const reroute = createReroute(annealer);
  /** The units that go, then those that stay; and those that may come back, each with its price. */
  const [going, staying, others, prices]: number[][] = [[], [], [], []];
  let goers = 0;
  let stayers = 0;
  /** The answer: the first `taken` of `others`, and `last`. They are `answered` guests. */
  let taken = 0;
  let last = NONE;
  let answered = 0;
  /** The least that the move would then cost in company. */
  let estimate = 0;

  const isStuck = (unit: number, from: number, to: number): boolean =>
    (isFixed[unit] || isReserved[from] || isReserved[to]) && rankAt[unit][to] > rankAt[unit][from];

  /** Prices those at `to` who may come back, and returns how many they are. */
  function priceOthers(from: number, to: number): number {
    const there = movable[to];
    const fixed = held[from];
    let count = 0;
    for (let index = 0; index < there.length; index++) {
      const other = there[index];
      if (isStuck(other, to, from)) continue;
      const row = rows[other] as Int16Array;
      let price = hasPlaceCosts ? costAt[other][from] - costAt[other][to] - present[other] : -present[other];
      for (let one = 0; one < goers; one++) price -= row[going[one]];
      for (let one = 0; one < stayers; one++) price += row[staying[one]];
      for (let one = 0; one < fixed.length; one++) price += row[fixed[one]];
      others[count] = other;
      prices[count++] = price;
    }
    effort.spent += there.length * (5 + ((goers + stayers) >> 1));
    return count;
  }

  /**
   * Grows the answer by the cheapest unit at a time, and at each size tries every unit as its last. It is to
   * have from `least` to `most` guests, or that and `shift` if the two tables change places as well.
   */
  function answer(
    count: number,
    first: number,
    ceiling: number,
    least: number,
    most: number,
    shift: number,
    seed: number,
  ): boolean {
    const limit = shift > 0 ? most + shift : most;
    let draw = seed;
    let cost = first;
    let back = 0;
    let best = 1 << 29;
    last = NONE;
    taken = answered = 0;
    // A change of no cost is mostly one of like for like, and so is passed over.
    if ((least <= 0 || (least + shift <= 0 && most + shift >= 0)) && cost <= ceiling && cost !== 0)
      best = cost;
    for (let grown = 0; grown < count; grown++) {
      let next = NONE;
      let cheapest = 1 << 29;
      for (let index = grown; index < count; index++) {
        const guests = sizes[others[index]];
        const total = back + guests;
        if (total > limit) continue;
        const price = prices[index];
        const whole = cost + price;
        const noise = (draw = (draw * 5 + 12345) & 0xfffff) >> 13;
        if (whole <= ceiling && whole !== 0 && whole + noise < best) {
          if ((total >= least && total <= most) || (total >= least + shift && total <= most + shift)) {
            best = whole + noise;
            taken = grown;
            last = others[index];
            answered = total;
          }
        }
        if (total < limit && price < (cheapest - noise) * guests) {
          next = index;
          cheapest = ((price / guests) | 0) + noise;
        }
      }
      effort.spent += 5 + 3 * (count - grown);
      if (next === NONE) break;
      const other = others[next];
      cost += prices[next];
      back += sizes[other];
      others[next] = others[grown];
      prices[next] = prices[grown];
      others[grown] = other;
      const row = rows[other] as Int16Array;
      for (let index = grown + 1; index < count; index++) prices[index] += 2 * row[others[index]];
    }
    estimate = best - NOISE_BITS;
    return best < 1 << 29;
  }

  /** The least that the needs of the move's units will cost, as far as counting shows. */
  function costOfNeeds(count: number): number {
    let cost = 0;
    for (let index = 0; index < count; index++) {
      const own = needs[moving[index]];
      const there = counts[targets[index]];
      for (let guest = 0; guest < own.length; guest++) {
        const { sets, short, weight } = own[guest];
        let known = 0;
        for (let set = 0; set < sets.length; set += 2) known += there[sets[set]];
        if (known >= short) continue;
        const row = rows[moving[index]] as Int16Array;
        let hasCompany = false;
        for (let other = 0; other < count && !hasCompany; other++)
          hasCompany = targets[other] === targets[index] && row[moving[other]] < 0;
        if (!hasCompany) cost += weight * (short - known);
      }
    }
    effort.spent += 8 * count;
    return cost;
  }

  return (unit, to, circle, hope, allowance) => {
    const from = tableOf[unit];
    const here = movable[from];
    const there = movable[to];
    const fixed = held[to];
    const draw = random.below(1 << 29);
    const kind = draw & 15;
    refresh(from);
    goers = stayers = 0;
    const withCircle = kind < WITH_CIRCLE && circle !== NONE;
    const another = kind >= 16 - WITH_ANOTHER ? here[(draw >> 4) % here.length] : NONE;
    for (let index = 0; index < here.length; index++) {
      const other = here[index];
      if (other === unit || other === another || (withCircle && circles[other].includes(circle)))
        going[goers++] = other;
      else staying[stayers++] = other;
    }

    let size = 0;
    let cost = 0;
    let separations = 0;
    effort.spent += 12 + here.length + goers * (5 + ((there.length + goers) >> 1));
    for (let index = 0; index < goers; index++) {
      const goer = going[index];
      if (isStuck(goer, from, to)) return false;
      const row = rows[goer] as Int16Array;
      size += sizes[goer];
      cost -= present[goer];
      if (hasPlaceCosts) cost += costAt[goer][to] - costAt[goer][from];
      for (let other = 0; other < goers; other++) cost += row[going[other]];
      for (let other = 0; other < fixed.length; other++) cost += row[fixed[other]];
      for (let other = 0; other < there.length; other++) {
        const bond = row[there[other]];
        cost += bond;
        if (bond === APART) separations += APART;
      }
    }
    const owed = tableCost[from] + tableCost[to];
    if (cost - separations - owed > hope) return false;

    refresh(to);
    const least = size - free[to];
    const most = size + free[from];
    const shift = held[from].length + fixed.length === 0 && !hasPlaceCosts ? seats[to] - seats[from] : 0;
    if (!answer(priceOthers(from, to), cost, allowance + owed, least, most, shift, draw >> 9)) return false;

    let count = 0;
    const isPlain = answered >= least && answered <= most;
    for (let index = 0; index < (isPlain ? goers : stayers); index++) {
      moving[count] = isPlain ? going[index] : staying[index];
      targets[count++] = to;
    }
    for (let index = 0; index < there.length; index++) {
      const other = there[index];
      if ((other === last || (taken > 0 && others.lastIndexOf(other, taken - 1) >= 0)) !== isPlain) continue;
      moving[count] = other;
      targets[count++] = from;
    }
    effort.spent += 3 * (count + there.length);
    if (estimate - owed + costOfNeeds(count) > allowance) return false;
    count = reroute(count);
    return count > 0 && attempt(count, allowance);
  };
}
