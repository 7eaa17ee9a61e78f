import { attendingGuests } from '../../event/lookup';
import type { EventDocument, Group, Guest, Table } from '../../event/schema';
import { isHeadTable } from '../../floorPlan/tableOrder';
import type { Effort } from './effort';
import { emptyLists, filled, range } from './lists';
import type { SeatingRequest, Sliced } from './types';

export const NONE = -1;

/** An event and a request as flat lists. Guests, groups and tables are known by their index here. */
export interface Model {
  /** Everyone who is not absent. */
  guests: readonly Guest[];
  tables: readonly Table[];
  /** The index past the last table, where the unseated are. */
  nowhere: number;
  /** The unlocked tables in scope. */
  openTables: number[];
  isOpen: boolean[];
  isHead: boolean[];

  confirmed: boolean[];
  /** A guest's table before the run, or nowhere. */
  home: number[];
  /** Where a lock, the scope, the mode or a choice holds a guest (perhaps nowhere), or NONE. */
  heldAt: number[];
  /** The guests who are not held. */
  movable: number[];
  /** Those from whom a guest is separated. */
  rivals: number[][];

  /** A guest's group, among those that the model knows. Anyone without one is a group of one. */
  groupOf: number[];
  members: number[][];
  /** The groups whose keep-together is off. The score does not see them, so at first the model has none. */
  isInformal: boolean[];
  movableMembers: number[][];
}

/** The tables of honour. In a room where most tables are one-sided, none is. */
export function headTablesAmong(tables: readonly Table[]): Set<string> {
  const heads = tables.filter(isHeadTable);
  return new Set(2 * heads.length > tables.length ? [] : heads.map((table) => table.id));
}

export function* buildModel(doc: EventDocument, request: SeatingRequest, effort: Effort): Sliced<Model> {
  const { tables } = doc;
  const guests = attendingGuests(doc);
  const scope = request.tableIds && new Set(request.tableIds);
  const isOpen = tables.map((table) => !table.locked && (scope?.has(table.id) ?? true));
  const heads = headTablesAmong(tables);
  const isHead = tables.map((table) => heads.has(table.id));
  const { home, heldAt } = findHolds(guests, { tables, isOpen, isHead }, request);
  yield effort.pause();
  const kept = doc.groups.filter((group) => group.keepTogether);
  const groups = findGroups(guests, kept);
  yield effort.pause();
  const rivals = yield* findRivals(guests, doc, effort);
  const model = {
    guests,
    tables,
    nowhere: tables.length,
    openTables: range(tables.length).filter((table) => isOpen[table]),
    isOpen,
    isHead,
    confirmed: guests.map((guest) => guest.status === 'confirmed'),
    home,
    rivals,
    ...groups,
  };
  return holding(model, heldAt);
}

/** The model with these holds in place of its own. */
export function holding(
  model: Omit<Model, 'heldAt' | 'movable' | 'movableMembers'>,
  heldAt: number[],
): Model {
  const isMovable = (guest: number): boolean => heldAt[guest] === NONE;
  return {
    ...model,
    heldAt,
    movable: range(heldAt.length).filter(isMovable),
    movableMembers: model.members.map((group) => group.filter(isMovable)),
  };
}

/** The model with every group in it, whether kept together or not. */
export const withAllGroups = (model: Model, doc: EventDocument): Model =>
  holding({ ...model, ...findGroups(model.guests, doc.groups) }, model.heldAt);

function indexById(items: readonly { id: string }[]): Map<string | null, number> {
  const indexes = new Map<string | null, number>();
  items.forEach((item, index) => indexes.set(item.id, index));
  return indexes;
}

function findHolds(
  guests: readonly Guest[],
  { tables, isOpen, isHead }: Pick<Model, 'tables' | 'isOpen' | 'isHead'>,
  { mode, choices, joining }: SeatingRequest,
): Pick<Model, 'home' | 'heldAt'> {
  const nowhere = tables.length;
  const tableIndex = indexById(tables).set(null, nowhere);
  const home = guests.map((guest) => tableIndex.get(guest.tableId) ?? nowhere);
  const heldAt = filled(guests.length, NONE);
  const room = [...tables.map((table) => table.seats), guests.length];
  const hold = (guest: number, table: number): void => {
    heldAt[guest] = table;
    room[table]--;
  };

  const sent: [guest: number, table: number][] = [];
  guests.forEach(({ id, locked }, guest) => {
    const present = home[guest];
    const isSeated = present !== nowhere;
    const choice = choices?.get(id);
    const chosen = choice === undefined ? undefined : tableIndex.get(choice);
    if (chosen === present || (isSeated && (locked || !isOpen[present]))) return hold(guest, present);
    if (chosen !== undefined && (chosen === nowhere || isOpen[chosen])) sent.push([guest, chosen]);
    if (isSeated ? mode === 'fillEmpty' : joining && !joining.has(id)) hold(guest, present);
    if (mode === 'startOver' && !isHead[present]) home[guest] = nowhere;
  });

  // Those sent elsewhere leave first, so that two of them can change places at full tables.
  const before = [...heldAt];
  for (const [guest] of sent) if (before[guest] !== NONE) room[before[guest]]++;
  for (const [guest, table] of sent) hold(guest, table);
  // Taking back one choice that does not fit may crowd out another, hence the repeat.
  for (;;) {
    const refused = [...sent].reverse().find(([, table]) => room[table] < 0);
    if (!refused) return { home, heldAt };
    const [guest, table] = refused;
    sent.splice(sent.indexOf(refused), 1);
    room[table]++;
    heldAt[guest] = NONE;
    if (before[guest] !== NONE) hold(guest, before[guest]);
  }
}

function findGroups(
  guests: readonly Guest[],
  groups: readonly Group[],
): Pick<Model, 'groupOf' | 'members' | 'isInformal'> {
  const groupIndex = indexById(groups);
  const members = emptyLists(groups.length);
  const groupOf = guests.map(({ groupId }, guest) => {
    const group = groupIndex.get(groupId) ?? members.push([]) - 1;
    members[group].push(guest);
    return group;
  });
  return { groupOf, members, isInformal: members.map((_, group) => groups[group]?.keepTogether === false) };
}

function* findRivals(guests: readonly Guest[], doc: EventDocument, effort: Effort): Sliced<number[][]> {
  const guestIndex = indexById(guests);
  const rivals = emptyLists(guests.length);
  for (let index = 0; index < doc.separations.length; index++) {
    if (index % 4000 === 3999) yield effort.pause();
    const a = guestIndex.get(doc.separations[index].guestAId);
    const b = guestIndex.get(doc.separations[index].guestBId);
    if (a === undefined || b === undefined) continue;
    rivals[a].push(b);
    rivals[b].push(a);
  }
  return rivals;
}
