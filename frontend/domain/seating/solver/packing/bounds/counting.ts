import type { Work } from '../../../../work';
import { hasAnyTable, mayJoin, type Venue } from '../parties';

/** Some of the candidates who are all separated from one another, found greedily from the first. */
function findClique(separated: readonly number[][], candidates: readonly number[]): number[] {
  const clique: number[] = [];
  for (let left = candidates; left.length > 0;) {
    const apart = new Set(separated[left[0]]);
    clique.push(left[0]);
    left = left.filter((guest) => apart.has(guest));
  }
  return clique;
}

/**
 * The least harm that a group can come to in a plan that breaks no rule and seats `due`, some of its movable
 * members, and all of its confirmed ones who are movable.
 */
export function leastHarm(venue: Venue, group: number, due: readonly number[]): number {
  const { model, room, mostRoom } = venue;
  const movable = model.movableMembers[group];
  const anchors = venue.anchors[group];
  if (!anchors && !venue.hasSeparation[group] && due.length <= mostRoom) return 0;

  // A part is closed when nobody can join it.
  let closedParts = 0;
  let closedAlone = 0;
  let openPeople = movable.length;
  let absorbed = 0;
  const open: number[] = [];
  anchors?.forEach((count, table) => {
    if (movable.some((guest) => mayJoin(venue, guest, table))) {
      open.push(table);
      openPeople += count;
      absorbed += Math.min(room[table], due.filter((guest) => mayJoin(venue, guest, table)).length);
    } else {
      closedParts++;
      // Pending members may yet keep an unseated one company.
      if (
        count === 1 &&
        (table !== model.nowhere || model.members[group].every((one) => model.confirmed[one]))
      )
        closedAlone++;
    }
  });
  const shutOut = due.filter((guest) => !open.some((table) => mayJoin(venue, guest, table))).length;
  const newParts = Math.ceil(Math.max(due.length - absorbed, shutOut) / Math.max(1, mostRoom));
  const openParts = Math.max(
    open.length + newParts,
    venue.hasSeparation[group] ? largestClique(venue, due) : 0,
  );
  venue.effort.spent += 20 + 10 * movable.length * (1 + open.length);
  if (closedParts + openParts < 2) return 0;
  return closedParts + openParts - 1 + closedAlone + Math.max(0, 2 * openParts - openPeople);
}

const GROUP_CLIQUE_STARTS = 8;

function largestClique({ model: { separated, groupOf }, effort }: Venue, due: readonly number[]): number {
  const apart = due.filter((guest) => separated[guest].some((other) => groupOf[other] === groupOf[guest]));
  const starts = apart.slice(0, GROUP_CLIQUE_STARTS);
  effort.spent += starts.length * (30 + 4 * apart.length);
  return Math.max(0, ...starts.map((guest) => findClique(separated, [guest, ...apart]).length));
}

const CLIQUE_STARTS = 60;

/** How many of these guests must go without a seat because of separations alone. */
export function* leastLeftOut(venue: Venue, guests: readonly number[]): Work<number> {
  const { model, effort } = venue;
  const { separated } = model;
  const tables = model.openTables.filter((table) => venue.room[table] > 0).length;
  const counted = new Set(
    guests.filter((guest) => venue.barred[guest].length > 0 && !hasAnyTable(venue, guest)),
  );
  let leftOut = counted.size;
  // Of people who are all separated from one another, each table takes one.
  const crowded = guests
    .filter((guest) => separated[guest].length >= tables)
    .sort((a, b) => separated[b].length - separated[a].length);
  for (const first of crowded.slice(0, CLIQUE_STARTS)) {
    if (counted.has(first)) continue;
    const clique = findClique(separated, [first, ...crowded.filter((guest) => !counted.has(guest))]);
    effort.spent += 5 * crowded.length + clique.length * separated[first].length;
    if (effort.sliceIsOver) yield effort.pause();
    if (clique.length <= tables) continue;
    leftOut += clique.length - tables;
    for (const guest of clique) counted.add(guest);
  }
  return leftOut;
}
