import { groupBy } from '../../../event/lookup';
import { adjacentChairs, neighboursOf } from '../../rules/chairs';
import { byTable, NONE, type Seating, seatingOf } from '../../rules/facts';
import { acquaintancesOf, partiesOf } from '../../rules/people';
import type { Setting } from '../../rules/rule';
import { filled } from '../lists';
import type { Situation } from '../situation';
import { walkOf } from './walks';

export type Settled = NonNullable<Setting['settled']>;

/** The chair that each guest had at their new table, in the event or on screen, and which tables are untouched. */
export function findOwnChairs({ facts, home, near, heldAt }: Situation, tableOf: readonly number[]): Settled {
  const untouchedSince = (earlier: readonly number[]): boolean[] => {
    const isUntouched = facts.tables.map(() => true);
    tableOf.forEach((table, guest) => {
      if (table !== earlier[guest]) isUntouched[table] = isUntouched[earlier[guest]] = false;
    });
    return isUntouched;
  };
  const sinceEvent = untouchedSince(home);
  const sinceShown = near ? untouchedSince(near.tableOf) : [];
  const own = seatingOf(facts).chairOf;
  const chairOf = tableOf.map((table, guest) => {
    if (table === facts.nowhere) return NONE;
    const isHome = table === home[guest];
    if (isHome && (heldAt[guest] !== NONE || (sinceEvent[table] && !sinceShown[table]))) return own[guest];
    return near?.tableOf[guest] === table ? near.chairOf[guest] : isHome ? own[guest] : NONE;
  });
  const isUntouched = sinceEvent.map((untouched, table) => untouched || sinceShown[table] === true);
  return { before: { tableOf: tableOf.slice(), chairOf }, isUntouched };
}

/** Whether the guest may not leave their chair. A chair past the table's last is one only while it is overfull. */
export const isBolted = ({ home, heldAt }: Situation, guest: number): boolean =>
  heldAt[guest] !== NONE && heldAt[guest] === home[guest];

/** Parties in a line, each next to the one that it shares most circles with, and namesakes side by side. */
function lineUp({ facts }: Situation, guests: readonly number[]): number[][] {
  const { setOf } = partiesOf(facts);
  const known = acquaintancesOf(facts);
  const waiting = [
    ...groupBy(guests, (guest) => (setOf[guest] === NONE ? -2 - guest : setOf[guest])).values(),
  ];
  const line: number[][] = [];
  while (waiting.length > 0) {
    const own = line.length > 0 ? known[line[line.length - 1][0]] : [];
    let best = 0;
    let most = 0;
    for (let index = 0; index < waiting.length && own.length > 0; index++) {
      const sets = known[waiting[index][0]];
      // Those with no further circle go first, so that the ones who have one lead on to it.
      let bond = 0;
      for (let set = 0; set < sets.length; set++)
        bond += own.includes(sets[set]) ? 100 : sets[set].length > 5 ? -1 : 0;
      if (bond > most) [best, most] = [index, bond];
    }
    const [party] = waiting.splice(best, 1);
    const nameOf = (guest: number): string => facts.guests[guest].lastName ?? '';
    line.push(party.length < 3 ? party : [...groupBy(party, nameOf).values()].flat());
  }
  return line;
}

/** Chairs to start from: guests keep their own, and the others take the free ones along the table, party by party. */
export function* layOutChairs(situation: Situation, { before }: Settled): Generator<number, Seating, void> {
  const { facts } = situation;
  const { setOf } = partiesOf(facts);
  const chairOf = filled(before.tableOf.length, NONE);
  const sitting = byTable(facts, before.tableOf);
  for (let table = 0; table < facts.nowhere; table++) {
    const guests = sitting[table];
    const size = Math.max(facts.tables[table].seats, guests.length);
    const occupants = filled(size, NONE);
    const keep = (guest: number): void => {
      const chair = before.chairOf[guest];
      if (chairOf[guest] !== NONE || chair === NONE) return;
      if (chair >= size ? !isBolted(situation, guest) : occupants[chair] !== NONE) return;
      occupants[(chairOf[guest] = chair)] = guest;
    };
    for (const guest of guests) if (isBolted(situation, guest)) keep(guest);
    guests.forEach(keep);

    const arriving = guests.filter((guest) => chairOf[guest] === NONE);
    if (arriving.length > 0) {
      const neighbours = neighboursOf(facts.tables)[table];
      const walk = walkOf(neighbours);
      const empty = [...walk, ...[...occupants.keys()].slice(walk.length)].filter(
        (chair) => occupants[chair] === NONE,
      );
      for (const guest of lineUp(situation, arriving).flat()) {
        const isByRelative = (chair: number): boolean =>
          adjacentChairs(neighbours)[chair]?.some((next) => setOf[occupants[next]] === setOf[guest]);
        const hasRelatives = arriving.length < guests.length && setOf[guest] !== NONE;
        const [chair] = empty.splice(hasRelatives ? Math.max(0, empty.findIndex(isByRelative)) : 0, 1);
        occupants[(chairOf[guest] = chair)] = guest;
      }
    }
    yield 8 * guests.length + arriving.length * (25 + guests.length);
  }
  return { tableOf: before.tableOf.slice(), chairOf };
}
