import { byId, cachedBy, groupBy } from '../../../event/lookup';
import type { Group, Guest, Table } from '../../../event/schema';
import { type Facts, guestsAmong, seatingOf } from '../facts';
import { partiesOf, reservationsOf } from '../people';
import type { CustomTerm, Found, Level, Subject, ToldRule } from '../rule';

interface Split extends Found {
  kind: 'split';
  group: Group;
  /** The members at each table, largest part first. */
  parts: readonly { table: Table; guests: readonly Guest[] }[];
  /** The members with no seat who count as one more part. */
  waiting: readonly Guest[];
}

/** A split that the plan already had is mended only where that takes this many moves or fewer. */
const MOST_MOVES_TO_MEND = 3;
const SUBJECT: Subject = { kind: 'split' };

/** The members who count. Pending ones are left out while none of them has a seat. */
function counted({ guests, nowhere }: Facts, party: readonly number[], tableOf: readonly number[]) {
  const isPending = (guest: number): boolean => guests[guest].status === 'pending';
  return party.some((guest) => isPending(guest) && tableOf[guest] !== nowhere)
    ? party
    : party.filter((guest) => !isPending(guest));
}

function isWhole(party: readonly number[], tableOf: readonly number[]): boolean {
  for (let index = 1; index < party.length; index++)
    if (tableOf[party[index]] !== tableOf[party[0]]) return false;
  return true;
}

/** The number of these guests at each place where there is one. */
export function partSizes(guests: readonly number[], tableOf: readonly number[]): number[] {
  const tables: number[] = [];
  const sizes: number[] = [];
  for (let index = 0; index < guests.length; index++) {
    const part = tables.indexOf(tableOf[guests[index]]);
    if (part >= 0) sizes[part]++;
    else sizes[tables.push(tableOf[guests[index]]) - 1] = 1;
  }
  return sizes;
}

/** 1 for each extra part, and 1 for each member left alone. */
function harmOfParts(sizes: readonly number[]): number {
  let harm = sizes.length - 1;
  if (harm < 1) return 0;
  for (let part = 0; part < sizes.length; part++) if (sizes[part] === 1) harm++;
  return harm;
}

function harmOf(facts: Facts, party: readonly number[], tableOf: readonly number[]): number {
  if (isWhole(party, tableOf)) return 0;
  let isSeated = true;
  for (let index = 0; index < party.length; index++)
    if (tableOf[party[index]] === facts.nowhere) isSeated = false;
  return harmOfParts(partSizes(isSeated ? party : counted(facts, party, tableOf), tableOf));
}

export const splitsOf = cachedBy((facts: Facts): Split[] => {
  const { tableOf } = seatingOf(facts);
  const splits = partiesOf(facts).sets.filter((party) => harmOf(facts, party, tableOf) > 0);
  return splits.map((party) => {
    const guests = guestsAmong(facts, counted(facts, party, tableOf));
    const group = byId(facts.doc.groups).get(guests[0].groupId as string) as Group;
    const parts = [...groupBy(guests, (guest) => guest.tableId)]
      .map(([tableId, part]) => ({ table: byId(facts.tables).get(tableId) as Table, guests: part }))
      .sort((a, b) => b.guests.length - a.guests.length);
    const waiting = guests.filter((guest) => guest.tableId === null);
    return {
      kind: 'split',
      key: ['split', group.id, ...reservationsOf(facts)[party[0]]].join(':'),
      group,
      parts,
      waiting,
      guests,
      tables: parts.map((part) => part.table),
      // Seating a waiting member away from the others is as much a new split as moving one.
      extent: 2 * parts.length + Math.min(1, waiting.length),
    };
  });
});

/** A keep-together group sits at one table. */
export const split: ToldRule<Split> = {
  kind: 'split',
  isAdvice: false,
  remedies: ['move', 'addChairs', 'addTables', 'acceptSplit', 'makeCircle'],

  terms({ facts, home, keepsSplit }) {
    const terms: CustomTerm[] = [];
    for (const guests of partiesOf(facts).sets) {
      if (guests.length < 2) continue;
      const add = (level: Level, cost: CustomTerm['cost']): number =>
        terms.push({
          shape: 'custom',
          level,
          subject: SUBJECT,
          guests,
          reads: 'tables',
          gathers: true,
          cost,
        });
      const mayStay = !isWhole(guests, home) && keepsSplit?.(facts.guests[guests[0]].groupId as string);
      const seated = mayStay ? guests.filter((guest) => home[guest] !== facts.nowhere) : [];
      const old = harmOfParts(partSizes(seated, home));
      if (old === 0) {
        add('harm', ({ tableOf }) => harmOf(facts, guests, tableOf));
        continue;
      }
      // Only what makes an old split worse is harm, so mending one never pays for another.
      add('harm', ({ tableOf }) => Math.max(0, harmOf(facts, guests, tableOf) - old));
      add('moves', ({ tableOf }) => (MOST_MOVES_TO_MEND + 0.5) * (partSizes(seated, tableOf).length - 1));
      add('care', ({ tableOf }) => harmOf(facts, guests, tableOf));
    }
    return terms;
  },

  find: splitsOf,

  describe: ({ group }, _, t) => t('rules.split', { group: group.name }),
};
