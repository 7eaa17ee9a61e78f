import type { EventDocument } from '../../event/schema';
import { headTables } from '../../floorPlan/tableOrder';
import type { Work } from '../../work';
import { type Facts, factsOf, NONE, seatingFrom, seatingOf } from '../rules/facts';
import { RULES } from '../rules/list';
import type { Setting, Term } from '../rules/rule';
import type { Effort } from './effort';
import { filled, range } from './lists';
import type { SeatingRequest } from './types';

/** An event and a request: who may go where, and what every seating would cost. */
export interface Situation extends Setting {
  /** The unlocked tables in scope. */
  openTables: number[];
  isOpen: boolean[];
  /** Where a lock, the scope, the mode or a choice holds a guest (perhaps nowhere), or NONE. */
  heldAt: number[];
  /** The guests who keep their chair too. A choice holds only the table. */
  isBolted: boolean[];
  /** When given, a table that nobody joins or leaves is left alone unless one of these sits there. */
  concerned?: ReadonlySet<string>;
  terms: Term[];
}

export function* readSituation(doc: EventDocument, request: SeatingRequest, effort: Effort): Work<Situation> {
  const facts = factsOf(doc);
  yield effort.pause();
  const scope = request.tableIds && new Set(request.tableIds);
  const isOpen = facts.tables.map((table) => !table.locked && (scope?.has(table.id) ?? true));
  const situation: Situation = {
    facts,
    isOpen,
    openTables: range(facts.nowhere).filter((table) => isOpen[table]),
    ...findHolds(facts, isOpen, request),
    keepsSplit: (groupId) => request.mode === 'fewestChanges' && !request.mend?.has(groupId),
    near: request.near && seatingFrom(facts, request.near),
    unlike: request.unlike?.map((seats) => seatingFrom(facts, seats)),
    concerned: request.joining,
    terms: [],
  };
  for (const rule of RULES) {
    if (effort.sliceIsOver) yield effort.pause();
    const terms = rule.terms(situation);
    for (const term of terms) situation.terms.push(term);
    effort.spent += 15 * facts.guests.length + 10 * terms.length;
  }
  return situation;
}

function findHolds(
  facts: Facts,
  isOpen: readonly boolean[],
  { mode, choices, joining }: SeatingRequest,
): Pick<Situation, 'home' | 'heldAt' | 'isBolted'> {
  const { guests, tables, nowhere, tableIndex } = facts;
  const heads = headTables(tables);
  const home = [...seatingOf(facts).tableOf];
  const heldAt = filled(guests.length, NONE);
  const isBolted = guests.map(() => false);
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
    const chosen = choice === undefined ? undefined : choice === null ? nowhere : tableIndex.get(choice);
    const isLocked = isSeated && (locked || !isOpen[present]);
    isBolted[guest] = isLocked || (isSeated && mode === 'fillEmpty' && choice === undefined);
    if (chosen === present || isLocked) return hold(guest, present);
    if (chosen !== undefined && (chosen === nowhere || isOpen[chosen])) sent.push([guest, chosen]);
    if (isSeated ? mode === 'fillEmpty' : joining && !joining.has(id)) hold(guest, present);
    if (mode === 'startOver' && !heads.has(tables[present])) home[guest] = nowhere;
  });

  // Those sent elsewhere leave first, so that two of them can change places at full tables.
  const before = [...heldAt];
  for (const [guest] of sent) if (before[guest] !== NONE) room[before[guest]]++;
  for (const [guest, table] of sent) hold(guest, table);
  // Taking back one choice that does not fit may crowd out another, hence the repeat.
  for (;;) {
    const refused = [...sent].reverse().find(([, table]) => room[table] < 0);
    if (!refused) return { home, heldAt, isBolted };
    const [guest, table] = refused;
    sent.splice(sent.indexOf(refused), 1);
    room[table]++;
    heldAt[guest] = NONE;
    if (before[guest] !== NONE) hold(guest, before[guest]);
  }
}
