import { groupBy } from '../../../event/lookup';
import { NONE } from '../model';
import { MOST_PARTS_TO_JOIN } from './discomfort';
import type { Host } from './host';

const CLOSEST_TABLES = 6;
/** Pairs of parts and of members grow with the square, so a vast group is looked at a sample at a time. */
const MOST_PARTS = 5;
const MOST_SWAPS = 12;

/** Gives a child who has no adult of the group at their table one, by a swap or a move within the group. */
export function accompanyChild(host: Host, child: number): void {
  const { plan, discomfort, random } = host;
  const { tableOf, model } = plan;
  const table = tableOf[child];
  if (table === model.nowhere || !discomfort.isStranded(child)) return;
  const relatives = model.movableMembers[model.groupOf[child]];
  const adults = relatives.filter((guest) => !discomfort.isChild[guest]);
  const children = relatives.filter((guest) => tableOf[guest] === table);
  plan.effort.spent += 8 * relatives.length;
  for (const adult of random.shuffle(adults).slice(0, MOST_SWAPS)) {
    const from = tableOf[adult];
    if (children.length > 0 && host.exchange([random.pick(children)], from, [adult])) return;
    if (from !== model.nowhere && (host.send([adult], table) || host.send(children, from))) return;
  }
}

/** Brings the parts of a split group to neighbouring tables: a part alone, or its whole table with it. */
export function drawPartsTogether(host: Host, group: number): void {
  const { plan, discomfort, random } = host;
  const { nearness } = discomfort;
  const { members, openTables } = plan.model;
  if (plan.parts[group] > MOST_PARTS_TO_JOIN) return;
  const parts = random.shuffle([...discomfort.partsOf(members[group]).values()]);
  for (const part of parts.slice(0, MOST_PARTS)) {
    const from = plan.tableOf[part[0]];
    const others = parts.map(([guest]) => plan.tableOf[guest]).filter((table) => table !== from);
    if (others.length === 0 || !part.every(host.isLoose)) continue;
    const [closest] = nearness.closestTo(from, others, 1);
    // Two pairs of neighbours may still be far apart, so a group of many parts also aims at any of them.
    const target = others.length > 2 && random.oneIn(2) ? random.pick(others) : closest;
    const gap = nearness.between(from, target);
    plan.effort.spent += 4 * openTables.length;
    nearness.closestTo(target, openTables, CLOSEST_TABLES).some((table) => {
      if (nearness.between(table, target) >= gap || others.includes(table)) return false;
      const everyone = host.partiesAt(from).flat();
      return host.send(part, table) || (everyone.length > part.length && host.send(everyone, table));
    });
  }
}

/** Gathers namesakes of a split group at as few tables as will cost nothing. */
export function gather(host: Host, guests: number[]): void {
  const { plan, discomfort, random } = host;
  const { tables, isOpen, groupOf, heldAt } = plan.model;
  const { circleOf } = discomfort;
  const parts = discomfort.partsOf(guests);
  if (parts.size < 2) return;

  // Within a split group it may cost nothing to change who moves, so there even those at home are tried.
  const mayGo = (guest: number): boolean => heldAt[guest] === NONE;
  const isOutsider = (guest: number): boolean => circleOf[guest] !== circleOf[guests[0]];
  const isRelative = (guest: number): boolean => groupOf[guest] === groupOf[guests[0]];
  const sendTo = (going: number[], table: number): boolean => {
    const strangers = host.partiesAt(table).filter(([guest]) => isOutsider(guest) && !isRelative(guest));
    const relatives = plan.sitting[table].filter((guest) => isOutsider(guest) && isRelative(guest));
    const families = groupBy(relatives, (guest) => (circleOf[guest] === NONE ? -1 - guest : circleOf[guest]));
    return (
      host.send(going, table, [...strangers, ...families.values()]) ||
      (relatives.length > 0 &&
        host.send(
          going,
          table,
          relatives.map((guest) => [guest]),
        ))
    );
  };

  const countAt = (table: number): number => parts.get(table)?.length ?? 0;
  const meeting = [...parts.keys()].filter((table) => isOpen[table] && countAt(table) < tables[table].seats);
  const strongest = random
    .shuffle(meeting)
    .sort((a, b) => countAt(b) - countAt(a))
    .slice(0, MOST_PARTS);
  const everyone = [...parts.values()].flat().filter(mayGo);
  plan.effort.spent += 40 + 4 * guests.length;
  if (strongest.slice(0, 2).some((table) => sendTo(everyone, table))) return;

  for (const from of random.shuffle(meeting).slice(0, MOST_PARTS)) {
    const going = (parts.get(from) ?? []).filter((guest) => mayGo(guest) && plan.tableOf[guest] === from);
    const joins = (table: number): boolean =>
      table !== from && (sendTo(going, table) || (going.length > 1 && sendTo([random.pick(going)], table)));
    if (going.length > 0) strongest.some(joins);
  }
}
