import { neighboursOf } from '../../rules/chairs';
import { NONE as NO_INDEX } from '../../rules/facts';
import { householdsOf, shareASet } from '../../rules/people';
import type { NeedTerm, PairsTerm } from '../../rules/rule';
import type { Effort } from '../effort';
import { filled } from '../lists';
import type { Situation } from '../situation';
import { weightOf, type Weights } from '../weights';

/** The app's bundler makes each use of an import a call, hence the copy. */
const NONE = NO_INDEX;

/** Some guests, each with the chair that they leave and the one that they take. */
export interface ChairMove {
  moving: number[];
  fromTables: number[];
  fromChairs: number[];
  toTables: number[];
  toChairs: number[];
}

/** The costs that depend on who is whose companion: pairs and needs. It keeps `occupants` up to date. */
export interface Companions {
  /** Makes a move between tables `a` and `b` and returns its cost, or null if that would be more than `most`. */
  reseat(move: ChairMove, size: number, a: number, b: number, most: number): number | null;
  isShort(guest: number, table: number): boolean;
  /** For when a table's occupants have been changed from outside. */
  forget(table: number): void;
}

export function createCompanions(
  { facts }: Situation,
  occupants: number[][],
  pairsOf: readonly PairsTerm[][],
  need: NeedTerm | undefined,
  weights: Weights,
  effort: Effort,
): Companions {
  const total = pairsOf.length;
  const neighbours = neighboursOf(facts.tables);
  const households = householdsOf(facts).setOf;
  const wants = need?.wants ?? filled(total, 0);
  const needWeight = need ? need.weight * weightOf(need.level, weights) : 0;
  /** By two guests: 0 until worked out, then four times their cost as companions, plus 2, plus 1 if they know each other. */
  const bonds = pairsOf.map((): Int32Array | null => null);
  /** How many companions each guest knows, and how many each table is short of: counted when first needed. */
  const known = filled(total, 0);
  const shortAt = filled(occupants.length, NONE);

  function bondOf(a: number, b: number): number {
    let cost = 0;
    if (households[a] === NONE || households[a] !== households[b])
      for (const term of pairsOf[a])
        if (pairsOf[b].includes(term)) cost += term.weight * weightOf(term.level, weights);
    effort.spent += 15;
    return 4 * Math.round(cost) + 2 + Number(!!need && shareASet(need.sets[a], need.sets[b]));
  }

  /** What a guest on a chair costs with those round it. */
  function pairsAt(guest: number, table: number, chair: number): number {
    const row = (bonds[guest] ??= new Int32Array(total));
    const around = neighbours[table].companions[chair];
    const here = occupants[table];
    let cost = 0;
    for (let index = 0; index < around.length; index++) {
      const other = here[around[index]];
      if (other !== NONE) cost += (row[other] || (row[other] = bondOf(guest, other))) >> 2;
    }
    effort.spent += 5 + around.length;
    return cost;
  }

  /** Has a guest meet those round a chair or, with a sign of -1, leave them. Returns the change in the shortfall. */
  function meet(guest: number, table: number, chair: number, sign: number): number {
    const row = (bonds[guest] ??= new Int32Array(total));
    const around = neighbours[table].companions[chair];
    const here = occupants[table];
    let short = 0;
    let own = 0;
    for (let index = 0; index < around.length; index++) {
      const other = here[around[index]];
      if (other === NONE || ((row[other] || (row[other] = bondOf(guest, other))) & 1) === 0) continue;
      own++;
      if ((sign > 0 ? known[other]++ : --known[other]) < wants[other]) short--;
    }
    known[guest] = own;
    if (own < wants[guest]) short += wants[guest] - own;
    shortAt[table] += sign * short;
    effort.spent += 6 + 2 * around.length;
    return sign * short;
  }

  function count(table: number): void {
    shortAt[table] = 0;
    const seated = occupants[table].slice();
    occupants[table].fill(NONE);
    seated.forEach((guest, chair) => {
      if (guest !== NONE) meet(guest, table, chair, 1);
      occupants[table][chair] = guest;
    });
  }

  type Visit = ((guest: number, table: number, chair: number, sign: number) => number) | null;
  const visitPairs: Visit = (guest, table, chair, sign) => sign * pairsAt(guest, table, chair);

  /** Lifts the guests one by one, seats them one by one, and sums what `visit` says of each. */
  function shift(move: ChairMove, size: number, isBack: boolean, visit: Visit): number {
    const { moving } = move;
    const oldTables = isBack ? move.toTables : move.fromTables;
    const oldChairs = isBack ? move.toChairs : move.fromChairs;
    const tables = isBack ? move.fromTables : move.toTables;
    const chairs = isBack ? move.fromChairs : move.toChairs;
    let change = 0;
    for (let index = 0; index < size; index++) {
      occupants[oldTables[index]][oldChairs[index]] = NONE;
      if (visit) change += visit(moving[index], oldTables[index], oldChairs[index], -1);
    }
    for (let index = 0; index < size; index++) {
      if (visit) change += visit(moving[index], tables[index], chairs[index], 1);
      occupants[tables[index]][chairs[index]] = moving[index];
    }
    effort.spent += 4 + 2 * size;
    return change;
  }

  function reseat(move: ChairMove, size: number, a: number, b: number, most: number): number | null {
    // At one small table everyone is everyone's companion, whatever their chairs.
    if (a === b && !neighbours[a].isLong) return most < 0 ? null : shift(move, size, false, null);
    if (shortAt[a] === NONE) count(a);
    if (shortAt[b] === NONE) count(b);
    // Most moves fail on the pairs alone, which are the quicker to add up.
    const pairs = shift(move, size, false, visitPairs);
    shift(move, size, true, null);
    if (pairs - needWeight * (shortAt[a] + (a === b ? 0 : shortAt[b])) > most) return null;
    const cost = pairs + needWeight * shift(move, size, false, meet);
    if (cost <= most) return cost;
    shift(move, size, true, meet);
    return null;
  }

  return {
    reseat,
    isShort: (guest, table) => shortAt[table] > 0 && known[guest] < wants[guest],
    forget: (table) => void (shortAt[table] = NONE),
  };
}
