import type { Annealer } from './annealer';

const TABLES_TRIED = 6;

/**
 * A wish about a place need not keep a guest from good company, since the whole company can go elsewhere. This
 * extends the evaluator's move of `count` units: a table that does not suit those who come to it changes places
 * with one that does. Returns the new count, or 0 when no such table is found.
 */
export function createReroute({
  costs,
  evaluator,
  targets: aims,
  effort,
}: Annealer): (count: number) => number {
  const { rankAt } = costs;
  const { tableOf, sizes, movable, free, moving, targets } = evaluator;
  const marks = sizes.map(() => 0);
  let mark = 0;

  const sizeOf = (units: readonly number[]): number => units.reduce((total, unit) => total + sizes[unit], 0);

  function suits(units: readonly number[], table: number): boolean {
    effort.spent += 3 * units.length;
    for (let index = 0; index < units.length; index++) {
      const ranks = rankAt[units[index]];
      if (ranks[table] > ranks[tableOf[units[index]]]) return false;
    }
    return true;
  }

  function isInMove(table: number, count: number): boolean {
    for (let index = 0; index < count; index++)
      if (targets[index] === table || tableOf[moving[index]] === table) return true;
    return false;
  }

  function reroute(unit: number, table: number, count: number): number {
    mark++;
    const company: number[] = [];
    for (let index = 0; index < count; index++) {
      marks[moving[index]] = mark;
      if (targets[index] === table) company.push(moving[index]);
    }
    const staying = movable[table].filter((other) => marks[other] !== mark);
    company.push(...staying);
    const load = sizeOf(company);
    const room = free[table] + sizeOf(movable[table]);
    effort.spent += 50 + 4 * count;
    for (let tries = 0; tries < TABLES_TRIED; tries++) {
      const other = aims.wishedBy(unit);
      const theirs = sizeOf(movable[other]);
      effort.spent += 25;
      if (theirs > room || load > theirs + free[other] || isInMove(other, count)) continue;
      if (!suits(company, other) || !suits(movable[other], table)) continue;
      let total = count;
      for (let index = 0; index < count; index++) if (targets[index] === table) targets[index] = other;
      for (const one of [...staying, ...movable[other]]) {
        moving[total] = one;
        targets[total++] = tableOf[one] === table ? other : table;
      }
      return total;
    }
    return 0;
  }

  return (count) => {
    let total = count;
    for (let index = 0; index < count && total > 0; index++) {
      const unit = moving[index];
      if (rankAt[unit][targets[index]] > rankAt[unit][tableOf[unit]])
        total = reroute(unit, targets[index], total);
    }
    return total;
  };
}
