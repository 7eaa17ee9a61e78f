import type { Work } from '../../../work';
import { neighboursOf } from '../../rules/chairs';
import { cool, drawAllowance } from '../cooling';
import { sum } from '../lists';
import type { Annealer } from '../tables/annealer';
import { createLineCost } from './lineCost';

/** A table is lined up afresh when at least this share of its guests are new to it. */
const MOSTLY_NEW = 0.75;
/** In tenths of a point: the temperatures, and by how much the cut edges alone may overstate what a move costs. */
const [HOT, COLD, MARGIN] = [150, 9, 40];
const STEPS_PER_UNIT = 100_000;
/** The lines have their own measure of comfort, so the evaluator is asked only about the graver figures. */
const ANY_COST = 1e12;

/**
 * Puts the parties of the long tables in order along them, by annealing with the moves of a travelling
 * salesman: whole stretches turn round or change places, between tables too. Returns the guests in that order.
 */
export function* lineUp(annealer: Annealer, steps: number): Work<number[]> {
  const { situation, evaluator, costs, moves, units, random, effort, isLoose } = annealer;
  const { tableOf, sizes, free, movable, moving, targets } = evaluator;
  const { tables } = situation.facts;
  const neighbours = neighboursOf(tables);
  const sizeOf = (some: readonly number[]): number => sum(some.map((unit) => sizes[unit]));
  const lines: (number[] | undefined)[] = tables.map((table, index) => {
    const loose = neighbours[index].isLong ? movable[index].filter(isLoose) : [];
    return loose.length > 0 && sizeOf(loose) >= MOSTLY_NEW * (table.seats - free[index]) ? loose : undefined;
  });
  const everyone = lines.flatMap((line) => line ?? []);
  if (everyone.length === 0) return [];
  const { edge, costOf, drawn } = createLineCost(annealer, neighbours[tableOf[everyone[0]]]);
  const rated: ReturnType<typeof costOf>[] = [];
  for (const line of lines) {
    rated.push(costOf(line ?? []));
    if (effort.sliceIsOver) yield effort.pause();
  }

  function adopt(a: number, one: number[], b: number, other: number[], allowance: number): void {
    const first = costOf(one);
    const second = a === b ? first : costOf(other);
    if (first.cost - rated[a].cost + (a === b ? 0 : second.cost - rated[b].cost) > allowance) return;
    if (a !== b) {
      let count = 0;
      for (const [line, table] of [
        [one, a],
        [other, b],
      ] as const) {
        for (const unit of line) {
          if (tableOf[unit] === table) continue;
          moving[count] = unit;
          targets[count++] = table;
        }
      }
      // Half-empty tables are the lines' affair too, though their company is not.
      const gained = sizeOf(other) - sizeOf(lines[b] as number[]);
      const fillAt = (table: number, change: number): number =>
        costs.fillCost[table][tables[table].seats - free[table] + change];
      const thinning = fillAt(a, -gained) + fillAt(b, gained) - fillAt(a, 0) - fillAt(b, 0);
      if (thinning > allowance || !evaluator.attempt(count, ANY_COST)) return;
    }
    [lines[a], lines[b], rated[a], rated[b]] = [one, other, first, second];
  }

  /** Turns round the stretch that makes two units of one line neighbours. */
  function turn(table: number, line: number[], from: number, to: number, allowance: number): void {
    const change =
      edge(line[from - 1], line[to - 1]) +
      edge(line[from], line[to]) -
      edge(line[from - 1], line[from]) -
      edge(line[to - 1], line[to]);
    effort.spent += 25;
    if (to - from < 2 || change - rated[table].owed > allowance + MARGIN) return;
    const turned = [...line.slice(0, from), ...line.slice(from, to).reverse(), ...line.slice(to)];
    adopt(table, turned, table, turned, allowance);
  }

  function step(allowance: number): void {
    const unit = random.pick(everyone);
    const draw = random.below(1 << 29);
    const own = moves.circles[unit];
    const wished = drawn[unit].length > 0 && (draw & 3) === 0;
    const friend = random.pick(
      wished ? drawn[unit] : own.length > 0 && draw & 0x1c ? costs.setUnits[random.pick(own)] : everyone,
    );
    const [a, b] = [tableOf[unit], tableOf[friend]];
    const one = lines[a] as number[];
    const other = lines[b];
    const at = other ? other.indexOf(friend) : -1;
    effort.spent += 30;
    if (!other || at < 0 || friend === unit) return;
    const place = one.indexOf(unit);
    const isAfter = (draw & 0x20) === 0;
    if (a === b && ((draw >> 6) & 3) === 0) {
      const shift = isAfter ? 1 : 0;
      return turn(a, one, Math.min(place, at) + shift, Math.max(place, at) + shift, allowance);
    }

    // A stretch that begins or ends with the unit goes next to the friend, in place of another or of none.
    const runsOn = (draw & 0x100) === 0;
    const length = draw & 0x200 ? 1 + ((draw >> 10) & 1) : 1 + (((draw >> 10) & 31) % one.length);
    let from = runsOn ? place : Math.max(0, place + 1 - length);
    let to = runsOn ? Math.min(one.length, place + length) : place + 1;
    let start = isAfter ? at + 1 : at;
    let end = start;
    let net = 0;
    for (let index = from; index < to; index++) net += sizes[one[index]];
    for (
      let owed = draw & 0x8000 ? 0 : 1 + ((draw >> 16) & 1);
      owed > 0 || (a !== b && (net > free[b] || -net > free[a]));
      owed--
    ) {
      effort.spent += 5;
      if (owed > 0 || net > free[b]) {
        if (isAfter ? end < other.length : start > 0) net -= sizes[other[isAfter ? end++ : --start]];
        else if (owed <= 0) return;
      } else if (runsOn ? to < one.length : from > 0) net += sizes[one[runsOn ? to++ : --from]];
      else return;
    }
    if (a === b && start <= to && end >= from) return;

    const far = one[runsOn ? to - 1 : from];
    const [before, after] = [one[from - 1], one[to]];
    let change = edge(other[start - 1], isAfter ? unit : far) + edge(isAfter ? far : unit, other[end]);
    change -= edge(before, one[from]) + edge(one[to - 1], after) + edge(other[start - 1], other[start]);
    let turnsBack = false;
    if (end === start) change += edge(before, after);
    else {
      const forwards = edge(before, other[start]) + edge(other[end - 1], after);
      const backwards = edge(before, other[end - 1]) + edge(other[start], after);
      turnsBack = backwards < forwards;
      change += Math.min(forwards, backwards) - edge(other[end - 1], other[end]);
    }
    effort.spent += 60;
    if (change - rated[a].owed - (a === b ? 0 : rated[b].owed) > allowance + MARGIN) return;

    const going = runsOn === isAfter ? one.slice(from, to) : one.slice(from, to).reverse();
    const coming = turnsBack ? other.slice(start, end).reverse() : other.slice(start, end);
    const replaced = (line: number[], first: number, last: number, by: number[]): number[] =>
      line.slice(0, first).concat(by, line.slice(last));
    if (a !== b)
      return adopt(a, replaced(one, from, to, coming), b, replaced(other, start, end, going), allowance);
    const line =
      from < start
        ? replaced(replaced(one, start, end, going), from, to, coming)
        : replaced(replaced(one, from, to, coming), start, end, going);
    adopt(a, line, a, line, allowance);
  }

  const begun = effort.spent;
  const length = Math.min(steps, STEPS_PER_UNIT * everyone.length);
  while (effort.spent < begun + length) {
    step(drawAllowance(cool(HOT, COLD, (effort.spent - begun) / length), random));
    if (effort.sliceIsOver) yield effort.pause();
  }
  return lines.flatMap((line) => line ?? []).flatMap((unit) => units.members[unit]);
}
