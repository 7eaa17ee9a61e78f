import { cachedBy } from '../../event/lookup';
import type { EventDocument, Guest, Table } from '../../event/schema';
import type { Work } from '../../work';
import { type Facts, factsOf, guestsAmong, NONE, type Seating, seatingOf, sittingOf } from './facts';
import { FIGURES } from './figures';
import { SCORED_RULES } from './list';
import { knownCompanions } from './list/stranded';
import { acquaintancesOf, householdsOf, shareASet } from './people';
import { costAt, type Rule, type Subject, type Term } from './rule';

/** A rule as it bears on some guests. For a separation, its guests are the others. */
export interface Effect extends Subject {
  guests: Guest[];
}

/** How a table would suit some guests who went there together. */
export interface TableFit {
  table: Table;
  /** All of them sit here already. */
  isPresent: boolean;
  /** How many seats it is short of. */
  missing: number;
  /** What would be wrong for them here. */
  breaks: Effect[];
  /** The wishes, reservations and groups that would hold for them here. */
  meets: Effect[];
  /** Whom they know here, relatives first. */
  known: Guest[];
}

const termsOf = cachedBy((facts: Facts) =>
  cachedBy((rule: Rule) => rule.terms({ facts, home: seatingOf(facts).tableOf })),
);

/** Does ahead of time, rule by rule, what the first `rankTables` of an event would do in one go. */
export function* prepareToRank(doc: EventDocument): Work {
  for (const rule of SCORED_RULES) {
    termsOf(factsOf(doc))(rule);
    yield 0;
  }
}

function relativesFirst(facts: Facts, party: readonly number[], known: readonly number[]): Guest[] {
  const { setOf } = householdsOf(facts);
  const isRelative = (guest: number): number =>
    Number(setOf[guest] !== NONE && party.some((member) => setOf[member] === setOf[guest]));
  return guestsAmong(
    facts,
    [...known].sort((a, b) => isRelative(b) - isRelative(a)),
  );
}

/** The companions whom a seated guest knows, relatives first. */
export function knownAtTable(doc: EventDocument, guestId: string): Guest[] {
  const facts = factsOf(doc);
  const guest = facts.guestIndex.get(guestId);
  return guest === undefined ? [] : relativesFirst(facts, [guest], knownCompanions(facts, guest));
}

/** A term, and those of its guests who are in the party and who are not. */
interface Bearing {
  term: Term;
  own: number[];
  others: ReadonlySet<number>;
}

function bearingsOn(facts: Facts, party: readonly number[]): Bearing[] {
  const members = new Set(party);
  const isMember = (guest: number): boolean => members.has(guest);
  return SCORED_RULES.flatMap(termsOf(facts)).flatMap((term): Bearing | [] => {
    if (!('guests' in term)) return { term, own: [...party], others: new Set() };
    if (!term.guests.some(isMember)) return [];
    const others = term.shape === 'place' ? [] : term.guests.filter((guest) => !isMember(guest));
    return { term, own: term.guests.filter(isMember), others: new Set(others) };
  });
}

/** What a term costs with the party at the table, as far as that differs from one table to another. */
function costWith(
  { term, own, others }: Bearing,
  facts: Facts,
  table: number,
  staying: number[],
  seating: Seating,
) {
  switch (term.shape) {
    case 'place':
      return own.length * costAt(term, table);
    case 'custom':
      return term.cost(seating);
    case 'pairs':
      return term.weight * own.length * staying.filter((guest) => others.has(guest)).length;
    case 'fill': {
      const at = (count: number): number =>
        term.cost(table, count, Math.max(0, count - facts.tables[table].seats));
      return at(staying.length + own.length) - at(staying.length);
    }
    case 'need': {
      const company = [...own, ...staying];
      const shortOf = (guest: number): number =>
        term.wants[guest] -
        company.filter((other) => other !== guest && shareASet(term.sets[guest], term.sets[other])).length;
      return own.reduce((total, guest) => total + term.weight * Math.max(0, shortOf(guest)), 0);
    }
    case 'spread':
      return 0;
  }
}

/** A separation that holds, or a child who is looked after, goes without saying. */
const isWorthTelling = ({ term, others }: Bearing): boolean =>
  term.level === 'unmet'
    ? term.shape === 'place' || (term.shape === 'custom' && !!term.gathers)
    : term.level === 'harm' && others.size > 0;

/** Every table, the one that would suit these guests best first. Those with too few seats come last. */
export function rankTables(doc: EventDocument, guestIds: readonly string[]): TableFit[] {
  const facts = factsOf(doc);
  const party = guestIds.flatMap((id) => facts.guestIndex.get(id) ?? []);
  const members = new Set(party);
  const bearings = bearingsOn(facts, party).filter(({ term }) => term.level !== 'moves');
  const sets = acquaintancesOf(facts);
  const ownSets = [...new Set(party.flatMap((guest) => sets[guest]))];
  const present = seatingOf(facts);
  const seating = { tableOf: [...present.tableOf], chairOf: [...present.chairOf] };

  const rated = facts.tables.map((table, index) => {
    const isPresent = party.every((guest) => present.tableOf[guest] === index);
    for (const guest of party) {
      seating.tableOf[guest] = index;
      seating.chairOf[guest] = isPresent ? present.chairOf[guest] : NONE;
    }
    const staying = sittingOf(facts)[index].filter((guest) => !members.has(guest));
    const known = staying.filter((guest) => shareASet(sets[guest], ownSets));
    const missing = Math.max(0, staying.length + party.length - table.seats);
    const fit: TableFit = {
      table,
      isPresent,
      missing,
      breaks: [],
      meets: [],
      known: relativesFirst(facts, party, known),
    };
    const costs = FIGURES.map(() => 0);
    for (const bearing of bearings) {
      const { term, own, others } = bearing;
      if (term.shape === 'custom' && term.reads === 'chairs') continue;
      const cost = costWith(bearing, facts, index, staying, seating);
      costs[FIGURES.findIndex((figure) => figure === term.level)] += cost;
      if (!term.subject || (cost === 0 && !isWorthTelling(bearing))) continue;
      const guests = guestsAmong(facts, others.size > 0 ? [...others] : own);
      (cost > 0 ? fit.breaks : fit.meets).push({ ...term.subject, guests });
    }
    return { fit, order: [Number(missing > 0), Number(table.locked), ...costs] };
  });
  return rated
    .sort((a, b) => a.order.reduce((gap, value, place) => gap || value - b.order[place], 0))
    .map(({ fit }) => fit);
}
