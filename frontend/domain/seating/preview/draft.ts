import type { Translate } from '@/locales';

import { newId } from '../../event/ids';
import { byId, cachedBy } from '../../event/lookup';
import type { EventDocument, Guest, Table } from '../../event/schema';
import { addTables, setSeatCount } from '../../floorPlan/tableEdits';
import { setKeepTogether } from '../../guests/groups';
import { setGuestsLocked, setTableLocked } from '../byHand';
import type { SeatingMode } from '../solver';
import { closureOf, type Constraints, holdsOn } from './constraints';
import type { Remedy } from './remedies';

export interface RunOptions {
  mode: SeatingMode;
  /** The scope; null for all tables. */
  tableIds: readonly string[] | null;
  /** The one group to bring together, in a run that does nothing else. */
  regroupId: string | null;
}

/** A remedy or choice that the planner has taken, and can take back. */
export interface Amendment {
  id: string;
  remedy: Exclude<Remedy, { kind: 'takeBack' }>;
  /** Made once, so that the new tables keep their ids, names and places from one solve to the next. */
  newTables: readonly Table[];
  /** Whom it holds at `tableId`, or without a seat when that is null. */
  party: readonly Guest[];
  tableId: string | null;
}

/** The event as it stood, and what the planner has asked for since. None of it is saved until Apply. */
export interface Draft {
  base: EventDocument;
  options: RunOptions;
  seed: number;
  amendments: readonly Amendment[];
}

/** What a draft comes to: the amended event, still with its present seats, and what binds the run. */
export interface Brief {
  doc: EventDocument;
  mode: SeatingMode;
  constraints: Constraints & { choices: ReadonlyMap<string, string | null> };
}

const idsOf = (items: readonly { id: string }[]): string[] => items.map((item) => item.id);

export const startDraft = (base: EventDocument, options: RunOptions): Draft => ({
  base,
  options,
  seed: 1,
  amendments: [],
});

function edited(doc: EventDocument, { remedy, newTables }: Amendment): EventDocument {
  switch (remedy.kind) {
    case 'addTables':
      return { ...doc, tables: [...doc.tables, ...newTables] };
    case 'addChairs': {
      const table = byId(doc.tables).get(remedy.table.id);
      return table ? setSeatCount(doc, table.id, table.seats + remedy.count) : doc;
    }
    case 'unlock':
      return remedy.tables.reduce(
        (unlocked, table) => setTableLocked(unlocked, table.id, false),
        setGuestsLocked(doc, idsOf(remedy.guests), false),
      );
    case 'acceptSplit':
      return remedy.groups.reduce((accepted, { id }) => setKeepTogether(accepted, id, false), doc);
    default:
      return doc;
  }
}

export const briefOf = cachedBy(({ base, options, amendments }: Draft): Brief => {
  const includes = (kind: Remedy['kind']): boolean => amendments.some(({ remedy }) => remedy.kind === kind);
  const mode = includes('allowMoves') ? 'fewestChanges' : options.mode;
  const scope = includes('allTables') ? null : options.tableIds;
  const newTableIds = idsOf(amendments.flatMap((amendment) => amendment.newTables));
  const choices = amendments.flatMap(({ party, tableId }) => party.map(({ id }) => [id, tableId] as const));
  return {
    doc: amendments.reduce(edited, base),
    mode,
    constraints: {
      tableIds: scope ? new Set([...scope, ...newTableIds]) : undefined,
      choices: new Map(choices),
      staying: new Set(mode === 'fillEmpty' ? idsOf(base.guests.filter((guest) => guest.tableId)) : []),
    },
  };
});

/** For each table, the guests who will sit there whatever the solver does. */
export const fixedGuests = cachedBy(({ doc, constraints }: Brief): ReadonlyMap<string, Guest[]> => {
  const fixed = new Map<string, Guest[]>(doc.tables.map((table) => [table.id, []]));
  const unchosen = doc.guests.filter((guest) => !constraints.choices.has(guest.id));
  for (const { guest, table } of holdsOn(doc, unchosen, constraints)) fixed.get(table.id)?.push(guest);
  for (const [guestId, tableId] of constraints.choices) {
    if (tableId) fixed.get(tableId)?.push(byId(doc.guests).get(guestId) as Guest);
  }
  return fixed;
});

/** Whether the party can be held at a table, or with none, without undoing a lock or overfilling it. */
export function canPlace(brief: Brief, party: readonly Guest[], tableId: string | null): boolean {
  const { doc, constraints } = brief;
  const present = party.map(({ id }) => byId(doc.guests).get(id) as Guest);
  const locked = holdsOn(doc, present, { tableIds: constraints.tableIds });
  if (locked.some((hold) => hold.table.id !== tableId)) return false;
  if (tableId === null) return true;
  const table = byId(doc.tables).get(tableId);
  if (!table || closureOf(table, constraints)) return false;
  const fixed = fixedGuests(brief).get(tableId) ?? [];
  return new Set([...idsOf(fixed), ...idsOf(party)]).size <= table.seats;
}

const onlyPlaces = ({ remedy }: Amendment): boolean =>
  remedy.kind === 'place' || remedy.kind === 'seatAnyway';

function releasing(amendments: readonly Amendment[], guests: readonly Guest[]): Amendment[] {
  const released = new Set(idsOf(guests));
  return amendments.flatMap((amendment) => {
    const party = amendment.party.filter((guest) => !released.has(guest.id));
    if (party.length === amendment.party.length) return amendment;
    // Seat anyway holds a guest and their foes together, and means nothing for only some of them.
    const spent = amendment.remedy.kind === 'seatAnyway' || (party.length === 0 && onlyPlaces(amendment));
    return spent ? [] : { ...amendment, party };
  });
}

/** Drops the choices that leaned on something since taken back, such as an added table or an unlock. */
function withAmendments(draft: Draft, amendments: readonly Amendment[]): Draft {
  const next = { ...draft, amendments };
  const stranded = [...amendments]
    .reverse()
    .find(({ party, tableId }) => party.length > 0 && !canPlace(briefOf(next), party, tableId));
  return stranded ? withAmendments(draft, releasing(amendments, stranded.party)) : next;
}

function placement(remedy: Remedy, newTables: readonly Table[]): Pick<Amendment, 'party' | 'tableId'> {
  switch (remedy.kind) {
    case 'place':
    case 'addChairs':
      return { party: remedy.party, tableId: remedy.table?.id ?? null };
    case 'seatAnyway':
      return { party: [remedy.guest, ...remedy.foes], tableId: remedy.table.id };
    case 'addTables':
      return { party: remedy.party, tableId: newTables[0].id };
    default:
      return { party: [], tableId: null };
  }
}

/** The draft with a remedy or choice taken. A new choice for a guest replaces the old one. */
export function amend(draft: Draft, remedy: Remedy, t: Translate): Draft {
  if (remedy.kind === 'takeBack') return withAmendments(draft, releasing(draft.amendments, remedy.guests));
  const { doc } = briefOf(draft);
  const newTables =
    remedy.kind === 'addTables' ? addTables(doc, remedy, t).tables.slice(doc.tables.length) : [];
  const amendment = { id: newId(), remedy, newTables, ...placement(remedy, newTables) };
  const elsewhere = amendment.party.filter(
    ({ id }) =>
      remedy.kind !== 'seatAnyway' || briefOf(draft).constraints.choices.get(id) !== amendment.tableId,
  );
  return withAmendments(draft, [...releasing(draft.amendments, elsewhere), amendment]);
}

export function withdraw(draft: Draft, amendmentId: string): Draft {
  const gone = byId(draft.amendments.find(({ id }) => id === amendmentId)?.newTables ?? []);
  const leansOnIt = ({ remedy }: Amendment): boolean =>
    remedy.kind === 'addChairs' && gone.has(remedy.table.id);
  return withAmendments(
    draft,
    draft.amendments.filter((amendment) => amendment.id !== amendmentId && !leansOnIt(amendment)),
  );
}
