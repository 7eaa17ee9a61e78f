import { adjacentChairs, neighboursOf } from '../../rules/chairs';
import { NONE as NO_INDEX } from '../../rules/facts';
import { partiesOf } from '../../rules/people';
import type { Effort } from '../effort';
import { filled } from '../lists';
import type { Random } from '../random';
import type { Situation } from '../situation';
import type { ChairEvaluator } from './evaluator';
import { walkOf } from './walks';

const NONE = NO_INDEX;
/** Chairs in a block. Larger ones are seldom better, and are slow to try. */
const LARGEST_BLOCK = 8;

/** Ways to change chairs. They know no rule: each builds a move, and says whether the evaluator took it. */
export interface ChairMoves {
  /** Swaps whoever is on two chairs. */
  swap(a: number, chairA: number, b: number, chairB: number, allowance: number): boolean;
  /** Swaps two blocks of as many chairs, each made of whole parties. */
  trade(a: number, chairA: number, b: number, chairB: number, allowance: number): boolean;
  /** Lays out afresh the parties of a block round a chair. */
  retile(table: number, chair: number, allowance: number): boolean;
  /** Shifts a stretch of the table's walk along by some chairs, or turns it round. */
  slide(table: number, allowance: number): boolean;
}

/** Some chairs of one table, and their guests party by party. */
interface Block {
  table: number;
  chairs: number[];
  size: number;
  /** Where each party, or empty chair, starts in `chairs`. */
  starts: number[];
  parties: number;
}

export function createChairMoves(
  { facts, isBolted }: Situation,
  { seating: { tableOf, chairOf }, occupants, moving, toTables, toChairs, attempt }: ChairEvaluator,
  random: Random,
  effort: Effort,
): ChairMoves {
  const neighbours = neighboursOf(facts.tables);
  const adjacent = neighbours.map(adjacentChairs);
  const { sets, setOf } = partiesOf(facts);
  /** By table and chair: the stamp of the block that has the chair, until it is given out again. */
  const marks = occupants.map(({ length }) => filled(length, 0));
  const [one, two] = [0, 1].map((): Block => ({ table: 0, chairs: [], size: 0, starts: [], parties: 0 }));
  const given: number[] = [];
  let stamp = 0;
  let count = 0;

  function send(guest: number, table: number, chair: number): void {
    if (guest === NONE || (tableOf[guest] === table && chairOf[guest] === chair)) return;
    moving[count] = guest;
    toTables[count] = table;
    toChairs[count++] = chair;
  }

  /** Adds a chair to a block, with those of its guest's party. False if it is taken or may not be. */
  function include(block: Block, chair: number, mark: number): boolean {
    const { table, chairs } = block;
    const guest = occupants[table][chair];
    if (marks[table][chair] >= stamp || (guest !== NONE && isBolted[guest])) return false;
    block.starts[block.parties++] = block.size;
    marks[table][(chairs[block.size++] = chair)] = mark;
    effort.spent += 8;
    if (guest === NONE || setOf[guest] === NONE) return true;
    const party = sets[setOf[guest]];
    for (let index = 0; index < party.length; index++) {
      const member = party[index];
      if (tableOf[member] === table && !isBolted[member] && marks[table][chairOf[member]] < stamp)
        marks[table][(chairs[block.size++] = chairOf[member])] = mark;
    }
    effort.spent += 2 * party.length;
    return true;
  }

  function open(block: Block, table: number, chair: number, mark: number): boolean {
    block.table = table;
    block.size = block.parties = 0;
    return include(block, chair, mark);
  }

  function grow(block: Block, mark: number): boolean {
    for (let tries = 0; tries < 6; tries++) {
      const draw = random.below(1 << 20);
      const next = adjacent[block.table][block.chairs[(draw >> 8) % block.size]];
      effort.spent += 5;
      if (next.length > 0 && include(block, next[(draw & 255) % next.length], mark)) return true;
    }
    return false;
  }

  /** Of some chairs, the one still to be given out that has the fewest such neighbours, or NONE. */
  function tightest(table: number, chairs: number[], size: number, mark: number, draw: number): number {
    const own = marks[table];
    let best = NONE;
    let fewest = 99;
    for (let tried = 0; tried < size; tried++) {
      const chair = chairs[(draw + tried) % size];
      if (own[chair] !== mark) continue;
      const next = adjacent[table][chair];
      let exits = 0;
      for (let index = 0; index < next.length; index++) if (own[next[index]] === mark) exits++;
      if (exits >= fewest) continue;
      best = chair;
      fewest = exits;
      if (exits < 2) break;
    }
    effort.spent += 4 + 3 * size;
    return best;
  }

  /** Sends the parties of one block to the chairs of another, each as one cluster if it can. */
  function lay(from: Block, to: Block, mark: number): void {
    const { table } = to;
    const { starts, parties, chairs } = from;
    starts[parties] = from.size;
    let draw = random.below(1 << 29);
    const first = draw % parties;
    const stride = draw & 0x1000 ? 1 : parties - 1;
    for (let turn = 0; turn < parties; turn++) {
      const party = (first + turn * stride) % parties;
      const size = starts[party + 1] - starts[party];
      draw = (draw * 5 + 7919) & 0xfffff;
      const before = count;
      const own = setOf[occupants[from.table][chairs[starts[party]]]];
      let isSame = from === to && size > 1;
      for (let member = 0; member < size; member++) {
        let chair = NONE;
        for (let back = member - 1; back >= 0 && chair === NONE; back--) {
          const next = adjacent[table][given[back]];
          chair = tightest(table, next, next.length, mark, draw >> (3 + member));
        }
        if (chair === NONE) chair = tightest(table, to.chairs, to.size, mark, draw >> 4);
        marks[table][(given[member] = chair)] = 0;
        if (isSame && setOf[occupants[table][chair]] !== own) isSame = false;
        send(occupants[from.table][chairs[starts[party] + ((member + (draw >> 9)) % size)]], table, chair);
      }
      // A party that lands on its own chairs mostly keeps its order, which seldom matters.
      if (isSame && (draw & 0x30000) > 0) count = before;
    }
    effort.spent += 6 * from.size;
  }

  function begin(): void {
    stamp += 2;
    count = 0;
    effort.spent += 10;
  }

  function swap(a: number, chairA: number, b: number, chairB: number, allowance: number): boolean {
    begin();
    if (isBolted[occupants[a][chairA]] || isBolted[occupants[b][chairB]]) return false;
    send(occupants[a][chairA], b, chairB);
    send(occupants[b][chairB], a, chairA);
    return count > 0 && attempt(count, allowance);
  }

  function trade(a: number, chairA: number, b: number, chairB: number, allowance: number): boolean {
    begin();
    if (!open(one, a, chairA, stamp) || !open(two, b, chairB, stamp + 1)) return false;
    while (one.size !== two.size) {
      if (one.size > LARGEST_BLOCK || two.size > LARGEST_BLOCK) return false;
      if (!(one.size < two.size ? grow(one, stamp) : grow(two, stamp + 1))) return false;
    }
    lay(one, two, stamp + 1);
    lay(two, one, stamp);
    return count > 0 && attempt(count, allowance);
  }

  function retile(table: number, chair: number, allowance: number): boolean {
    begin();
    if (!open(one, table, chair, stamp)) return false;
    for (let more = (random.below(8) + 3) >> 2; more > 0 && one.size < LARGEST_BLOCK; more--)
      grow(one, stamp);
    lay(one, one, stamp);
    return count > 0 && attempt(count, allowance);
  }

  function slide(table: number, allowance: number): boolean {
    begin();
    const here = occupants[table];
    const walk = walkOf(neighbours[table]).filter((chair) => !isBolted[here[chair]]);
    if (walk.length < 2) return false;
    const first = random.below(walk.length);
    const size = Math.min(walk.length, 2 + random.below(Math.min(14, walk.length + 2)));
    const shift = random.below(size);
    for (let index = 0; index < size; index++) {
      const target = shift === 0 ? size - 1 - index : (index + shift) % size;
      send(here[walk[(first + index) % walk.length]], table, walk[(first + target) % walk.length]);
    }
    effort.spent += 3 * walk.length + 5 * size;
    return count > 0 && attempt(count, allowance);
  }

  return { swap, trade, retile, slide };
}
