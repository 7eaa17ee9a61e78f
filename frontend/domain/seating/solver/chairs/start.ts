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
export function findOwnChairs(
  { facts, home, near, isBolted }: Situation,
  tableOf: readonly number[],
): Settled {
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
    if (isHome && (isBolted[guest] || (sinceEvent[table] && !sinceShown[table]))) return own[guest];
    return near?.tableOf[guest] === table ? near.chairOf[guest] : isHome ? own[guest] : NONE;
  });
  const isUntouched = sinceEvent.map((untouched, table) => untouched || sinceShown[table] === true);
  return { before: { tableOf: tableOf.slice(), chairOf }, isUntouched };
}

/** Circle by circle and party by party, with namesakes side by side. */
function inParties({ facts }: Situation, guests: readonly number[]): number[] {
  const { setOf } = partiesOf(facts);
  const nameOf = (guest: number): string => facts.guests[guest].lastName ?? '';
  const circleOf = (guest: number): unknown => acquaintancesOf(facts)[guest].slice(-1)[0] ?? guest;
  const parties = groupBy(guests, (guest) => (setOf[guest] === NONE ? -2 - guest : setOf[guest])).values();
  return [...groupBy(parties, ([guest]) => circleOf(guest)).values()]
    .flat()
    .flatMap((party) => (party.length < 3 ? party : [...groupBy(party, nameOf).values()].flat()));
}

/** Chairs to start from: guests keep their own, and the others take the free ones along the table, party by party. */
export function* layOutChairs(
  situation: Situation,
  { before }: Settled,
  order: readonly number[],
): Generator<number, Seating, void> {
  const { facts } = situation;
  const { setOf } = partiesOf(facts);
  const chairOf = filled(before.tableOf.length, NONE);
  const lines = groupBy(order, (guest) => before.tableOf[guest]);
  const sitting = byTable(facts, before.tableOf);
  for (let table = 0; table < facts.nowhere; table++) {
    const guests = sitting[table];
    const size = Math.max(facts.tables[table].seats, guests.length);
    const occupants = filled(size, NONE);
    const keep = (guest: number): void => {
      const chair = before.chairOf[guest];
      if (chairOf[guest] !== NONE || chair === NONE) return;
      if (chair >= size ? !situation.isBolted[guest] : occupants[chair] !== NONE) return;
      occupants[(chairOf[guest] = chair)] = guest;
    };
    for (const guest of guests) if (situation.isBolted[guest]) keep(guest);
    guests.forEach(keep);

    const arriving = guests.filter((guest) => chairOf[guest] === NONE);
    if (arriving.length > 0) {
      const neighbours = neighboursOf(facts.tables)[table];
      const walk = walkOf(neighbours);
      const inLine = [...new Set([...(lines.get(table) ?? []), ...arriving])].filter(
        (guest) => lines.has(table) && chairOf[guest] === NONE,
      );
      const empty = [...walk, ...[...occupants.keys()].slice(walk.length)].filter(
        (chair) => occupants[chair] === NONE,
      );
      for (const guest of inLine.length > 0 ? inLine : inParties(situation, arriving)) {
        const isByRelative = (chair: number): boolean =>
          adjacentChairs(neighbours)[chair]?.some((next) => setOf[occupants[next]] === setOf[guest]);
        const hasRelatives = arriving.length < guests.length && setOf[guest] !== NONE;
        const [chair] = empty.splice(hasRelatives ? Math.max(0, empty.findIndex(isByRelative)) : 0, 1);
        occupants[(chairOf[guest] = chair)] = guest;
      }
    }
    yield 8 * guests.length + 40 * arriving.length;
  }
  return { tableOf: before.tableOf.slice(), chairOf };
}
