import { emptyLists, filled } from '../../lists';
import { NONE } from '../model';
import type { Party, Venue } from '../parties';

/** Each size is a row of the programme, so a larger group is cut up beforehand. */
export const LARGEST_PARTY = 40;
/** Sets of residents are bits. Any more at a table count as homeless, which only makes the problem easier. */
const MOST_RESIDENTS = 30;

/** Tables that look alike by size: the same room, and residents of the same sizes. */
export interface TableKind {
  room: number;
  /** For each table of the kind, the parties whose home it is, in the same order of size. */
  tables: { table: number; residents: Party[] }[];
  /** The first two residents are separated, so one must go. */
  hasSeparation: boolean;
}

/**
 * The event with names and nearly all separations left out, so that parties of one size are
 * interchangeable. That makes it small enough for linear programming, and never harder than the real one.
 */
export interface SizeProblem {
  kinds: TableKind[];
  /** By size, the parties that have no table to start from. */
  homeless: Party[][];
  /** What 1 of harm costs, where a move costs 1; null forbids splitting. */
  harmCost: number | null;
}

export function describeBySize(
  venue: Venue,
  parties: readonly Party[],
  harmCost: number | null,
): SizeProblem {
  const { model } = venue;
  const room = [...venue.room];
  const residentsAt = emptyLists<Party>(model.nowhere);
  const homeless = emptyLists<Party>(
    parties.reduce((most, party) => Math.max(most, party.guests.length), 1) + 1,
  );
  for (const party of parties) {
    const { anchor, home, guests } = party;
    if (anchor !== NONE) room[anchor] -= guests.length;
    else if (home !== NONE && residentsAt[home].length < MOST_RESIDENTS) residentsAt[home].push(party);
    else homeless[guests.length].push(party);
  }

  const kinds = new Map<string, TableKind>();
  const residentOf = filled(model.home.length, NONE);
  for (const table of model.openTables) {
    const bySize = residentsAt[table].sort(
      (a, b) => b.guests.length - a.guests.length || b.atHome - a.atHome,
    );
    const pair = findSeparated(bySize, model.separated, residentOf);
    const residents =
      pair.length > 0 ? [...pair, ...bySize.filter((party) => !pair.includes(party))] : bySize;
    const seats = Math.max(0, room[table]);
    const key = `${seats} ${pair.length} ${residents.map((party) => party.guests.length * 100_000 + party.atHome)}`;
    const kind = kinds.get(key) ?? { room: seats, tables: [], hasSeparation: pair.length > 0 };
    kind.tables.push({ table, residents });
    kinds.set(key, kind);
  }
  venue.effort.spent += 25 * parties.length + 40 * model.openTables.length;
  return { kinds: [...kinds.values()], homeless, harmCost };
}

/** Two of the parties that may not share a table, or none. `partyOf` is scratch space, left as it came. */
function findSeparated(
  parties: readonly Party[],
  separated: readonly number[][],
  partyOf: number[],
): Party[] {
  let pair: Party[] = [];
  parties.forEach((party, index) => {
    for (const guest of party.guests) {
      const other = separated[guest].find((other) => partyOf[other] !== NONE && partyOf[other] !== index);
      if (other !== undefined) pair = [parties[partyOf[other]], party];
      partyOf[guest] = index;
    }
  });
  for (const party of parties) for (const guest of party.guests) partyOf[guest] = NONE;
  return pair;
}
