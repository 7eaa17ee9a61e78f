import { byId, cachedBy, groupBy, guestsByGroup, idsOf, seatedAt } from '../../event/lookup';
import type { EventDocument, Guest, Table } from '../../event/schema';
import { chairNeighbours } from '../../floorPlan/neighbours';
import { seatsLacking, separatedAmong } from '../constraints';
import { type Finding, type FindingOf, findIssues } from '../rules';
import { chairAfterwards, changesOf, type PartyRow } from './diff';
import type { Preview } from './preview';

type Mended = FindingOf<'wish' | 'reservation' | 'outsider'>;

/** Why someone who had a seat gives it up. */
export type Motive =
  /** These guests, whom the party is separated from, share their old table or are coming to it. */
  | { kind: 'apartFrom'; guests: Guest[] }
  /** These members of their group sat elsewhere or nowhere, and will share their new table. */
  | { kind: 'joins'; guests: Guest[] }
  /** This wish or reservation did not hold for them, and will. */
  | { kind: 'mends'; finding: Mended }
  | { kind: 'wasOverfull' }
  /** Their group had gaps between its chairs, and will have none. */
  | { kind: 'closesUp' }
  /** These parties arrive at their old table, which cannot hold both, or take their old chairs. */
  | { kind: 'makesRoom'; rows: PartyRow[] };

const changesByTable = cachedBy((preview: Preview) => groupBy(changesOf(preview).rows, (row) => row.to));

/** The motive that the two plans bear out, if any. Starting over moves people for no reason of their own. */
export function motiveOf(preview: Preview, row: PartyRow): Motive | null {
  const { from, outcome, hold } = row;
  if (!from || outcome === 'stays' || outcome === 'newNumber' || hold === 'choice') return null;
  if (preview.request.options.mode === 'startOver') return null;
  const others = (changesByTable(preview).get(from) ?? []).filter((other) => other.key !== row.key);
  return (
    whatIsMended(preview, row) ??
    (outcome === 'newChair' ? whyNewChair(preview, row, others) : whyLeaves(preview, row, from, others))
  );
}

const isMendable = (finding: Finding): finding is Mended =>
  finding.kind === 'wish' || finding.kind === 'reservation' || finding.kind === 'outsider';

function whatIsMended({ request, after }: Preview, { guests, to }: PartyRow): Motive | null {
  if (!to) return null;
  const ids = idsOf(guests);
  const about = (doc: EventDocument): Mended[] =>
    findIssues(doc)
      .filter(isMendable)
      .filter((finding) => finding.guests.some(({ id }) => ids.includes(id)));
  const left = about(after).map(({ key }) => key);
  const finding = about(request.doc).find(({ key }) => !left.includes(key));
  return finding ? { kind: 'mends', finding } : null;
}

function sitsTogether(doc: EventDocument, table: Table, groupId: string): boolean {
  const { beside, facing } = chairNeighbours(table);
  const members = seatedAt(doc, table.id).filter((guest) => guest.groupId === groupId);
  const chairs = members.map((guest) => guest.seatIndex ?? 0);
  const reached = new Set(chairs.slice(0, 1));
  for (const chair of reached) {
    for (const next of [...(beside[chair] ?? []), ...(facing[chair] ?? [])])
      if (chairs.includes(next)) reached.add(next);
  }
  return reached.size === chairs.length;
}

function whyNewChair({ before, after }: Preview, row: PartyRow, others: PartyRow[]): Motive | null {
  const { group, from, to } = row;
  if (group && from && to && !sitsTogether(before, from, group.id) && sitsTogether(after, to, group.id))
    return { kind: 'closesUp' };
  const chairs = new Set(
    row.guests.map(({ id }) => chairAfterwards({ before, after }, byId(before.guests).get(id) as Guest)),
  );
  const rows = others.filter((other) => other.guests.some((guest) => chairs.has(guest.seatIndex)));
  return rows.length > 0 ? { kind: 'makesRoom', rows } : null;
}

function whyLeaves(
  { before, after }: Preview,
  row: PartyRow,
  from: Table,
  others: PartyRow[],
): Motive | null {
  const earlier = byId(before.guests);
  const shared = separatedAmong(after, row.guests, seatedAt(before, from.id));
  const leftBehind = shared.filter(({ id }) => byId(after.guests).get(id)?.tableId !== row.to?.id);
  if (row.to && leftBehind.length > 0) return { kind: 'apartFrom', guests: leftBehind };

  const members = row.group?.keepTogether ? (guestsByGroup(after.guests).get(row.group.id) ?? []) : [];
  const joined = members.filter(
    (member) => member.tableId === row.to?.id && earlier.get(member.id)?.tableId !== from.id,
  );
  if (joined.length > 0) return { kind: 'joins', guests: joined };

  const arrivals = others.filter((other) => other.from !== from);
  const coming = separatedAmong(
    after,
    row.guests,
    arrivals.flatMap((other) => other.guests),
  );
  if (coming.length > 0) return { kind: 'apartFrom', guests: coming };

  // A party leaves whole when only one of them is in the way, so room is judged for all of it.
  if (seatsLacking(after, from, row.guests) <= 0) return null;
  if (arrivals.length > 0) return { kind: 'makesRoom', rows: arrivals };
  return seatedAt(before, from.id).length > from.seats ? { kind: 'wasOverfull' } : null;
}
