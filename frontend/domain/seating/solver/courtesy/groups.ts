import { groupBy } from '../../../event/lookup';
import { NONE } from '../model';
import type { Host } from './host';

const CLOSEST_TABLES = 6;
/** Pairs of parts and of members grow with the square, so a vast group is looked at a sample at a time. */
const MOST_PARTS = 6;
const MOST_SWAPS = 40;

/** Within a split group, gives children an adult and brings namesakes into one part. */
export function reuniteFamilies(host: Host, group: number): void {
  const { plan, discomfort, random } = host;
  const { tableOf, model } = plan;
  const movable = model.movableMembers[group];
  const byName = (guests: readonly number[]): number[][] => [
    ...groupBy(guests, (guest) => discomfort.lastName(guest)).values(),
  ];

  const families = byName(model.members[group]);
  for (const family of families.length > 1 ? families : []) {
    const tables = [...discomfort.partsOf(family).keys()];
    const going = family.filter((guest) => model.heldAt[guest] === NONE && tableOf[guest] !== model.nowhere);
    if (tables.length < 2) continue;
    random
      .shuffle(tables)
      .slice(0, MOST_PARTS)
      .some((table) => {
        const relatives = movable.filter((guest) => tableOf[guest] === table && !family.includes(guest));
        const others = host.partiesAt(table).filter((party) => model.groupOf[party[0]] !== group);
        return (
          host.send(going, table, [...others, ...byName(relatives)]) ||
          host.send(
            going,
            table,
            relatives.map((guest) => [guest]),
          )
        );
      });
  }

  // Members alike in table, name and age are interchangeable, so one of each stands for the rest.
  const kindOf = (guest: number): string => `${discomfort.isChild(guest)} ${discomfort.lastName(guest)}`;
  const alike = groupBy(random.shuffle([...movable]), (guest) => `${tableOf[guest]} ${kindOf(guest)}`);
  const samples = [...alike.values()].map(([guest]) => guest);
  const isStranded = (guest: number): boolean => {
    const company = model.members[group].filter((other) => tableOf[other] === tableOf[guest]);
    return company.every((other) => discomfort.isChild(other));
  };
  const isParted = (guest: number): boolean =>
    families.length > 1 &&
    families.some((family) => family.includes(guest) && discomfort.partsOf(family).size > 1);
  plan.effort.spent += 30 * movable.length;
  let swaps = 0;
  for (const a of samples) {
    if (swaps >= MOST_SWAPS || tableOf[a] === model.nowhere || !(isStranded(a) || isParted(a))) continue;
    samples.some((b) => {
      if (tableOf[a] === tableOf[b] || kindOf(a) === kindOf(b) || ++swaps > MOST_SWAPS) return false;
      const canJoin = tableOf[b] !== model.nowhere && plan.free[tableOf[a]] > 0;
      return host.exchange([a], tableOf[b], [b]) || (canJoin && host.exchange([b], tableOf[a], []));
    });
  }
}

/** Brings the parts of a split group to neighbouring tables: a part alone, or its whole table with it. */
export function drawPartsTogether(host: Host, group: number): void {
  const { plan, discomfort, random } = host;
  const { nearness } = discomfort;
  const { members, openTables } = plan.model;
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

/** Gathers the members of a group whose keep-together is off at as few tables as will cost nothing. */
export function gatherFriends(host: Host, circle: readonly number[]): void {
  const { plan, discomfort, random } = host;
  const { tables, openTables, isOpen } = plan.model;
  const parts = discomfort.partsOf(circle);
  if (parts.size < 2) return;
  const mayMakeWay = (table: number): number[][] =>
    host.partiesAt(table).filter(([guest]) => !circle.includes(guest));
  const meeting = [...parts.keys()].filter((table) => isOpen[table]);
  const strongest = random
    .shuffle(meeting)
    .sort((a, b) => (parts.get(b)?.length ?? 0) - (parts.get(a)?.length ?? 0));
  const empty = openTables.filter((table) => plan.free[table] === tables[table].seats);
  const everyone = [...parts.values()].flat().filter(host.isLoose);
  plan.effort.spent += 6 * openTables.length;
  const roomiest = empty.filter((table) => tables[table].seats >= everyone.length).slice(0, 1);
  if ([...strongest.slice(0, 2), ...roomiest].some((table) => host.send(everyone, table, mayMakeWay(table))))
    return;

  const open = strongest
    .filter((table) => (parts.get(table)?.length ?? 0) < tables[table].seats)
    .slice(0, MOST_PARTS);
  for (const part of random.shuffle([...parts.values()]).slice(0, 2 * MOST_PARTS)) {
    const going = part.filter(host.isLoose);
    const sendTo = (table: number): boolean =>
      host.send(going, table, mayMakeWay(table)) ||
      (going.length > 1 && host.send([random.pick(going)], table, mayMakeWay(table)));
    if (going.length > 0) open.some((table) => table !== plan.tableOf[going[0]] && sendTo(table));
  }
}
