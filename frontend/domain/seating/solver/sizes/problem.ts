import { LIMITS } from '@/constants/limits';

import { emptyLists, filled } from '../lists';
import { NONE } from '../model';
import type { Party, Venue } from '../parties';

/** Each size is a row of the programme, so a larger group is cut up beforehand. */
export const LARGEST_PARTY = 40;

/** Tables that look alike by size: the same room, and residents of the same sizes. */
export interface TableKind {
  room: number;
  /** For each table of the kind, the parties whose home it is, in the same order of size. */
  tables: { table: number; residents: Party[] }[];
  /** The first two residents are separated, so one must go. */
  hasFeud: boolean;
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
  /** By size, how many parties are informal, and so cost little to cut. Empty when none is. */
  informal: number[];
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
    // Sets of residents are bits, and only a table crammed past the seat limit has more.
    else if (home !== NONE && residentsAt[home].length < LIMITS.seatsAtTable) residentsAt[home].push(party);
    else homeless[guests.length].push(party);
  }

  const kinds = new Map<string, TableKind>();
  const residentOf = filled(model.guests.length, NONE);
  for (const table of model.openTables) {
    const bySize = residentsAt[table].sort(
      (a, b) => b.guests.length - a.guests.length || b.atHome - a.atHome,
    );
    const feud = findFeud(bySize, model.rivals, residentOf);
    const residents =
      feud.length > 0 ? [...feud, ...bySize.filter((party) => !feud.includes(party))] : bySize;
    const seats = Math.max(0, room[table]);
    const key = `${seats} ${feud.length} ${residents.map((party) => party.guests.length * 100_000 + party.atHome)}`;
    const kind = kinds.get(key) ?? { room: seats, tables: [], hasFeud: feud.length > 0 };
    kind.tables.push({ table, residents });
    kinds.set(key, kind);
  }
  venue.effort.spent += 25 * parties.length + 40 * model.openTables.length;
  const yielding = parties.filter((party) => party.isInformal && party.anchor === NONE);
  const informal = filled(yielding.length > 0 ? homeless.length : 0, 0);
  for (const { guests } of yielding) informal[guests.length]++;
  return { kinds: [...kinds.values()], homeless, harmCost, informal };
}

/** Two of the parties that may not share a table, or none. `partyOf` is scratch space, left as it came. */
function findFeud(parties: readonly Party[], rivals: readonly number[][], partyOf: number[]): Party[] {
  let feud: Party[] = [];
  parties.forEach((party, index) => {
    for (const guest of party.guests) {
      const rival = rivals[guest].find((other) => partyOf[other] !== NONE && partyOf[other] !== index);
      if (rival !== undefined) feud = [parties[partyOf[rival]], party];
      partyOf[guest] = index;
    }
  });
  for (const party of parties) for (const guest of party.guests) partyOf[guest] = NONE;
  return feud;
}
