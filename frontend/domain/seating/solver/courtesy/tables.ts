import type { Host } from './host';

const FAR_TABLES_TRIED = 4;
const ROOMY_TABLES_TRIED = 8;
const STEPS_PER_TABLE = 30_000;
const MOST_RIVALS = 3;

/** Empties a table that has spare seats into the others in use, or moves it to an earlier empty one. */
export function vacate(host: Host, table: number): void {
  const { free, model } = host.plan;
  const { seats } = model.tables[table];
  const others = host.tablesInUse().filter((other) => other !== table && free[other] > 0);
  const hasRoom = others.reduce((total, other) => total + free[other], 0) >= seats - free[table];
  const earlier = model.openTables.find(
    (other) =>
      other < table && free[other] === model.tables[other].seats && free[other] >= seats - free[table],
  );
  host.plan.effort.spent += 6 * model.openTables.length;
  if (!hasRoom && earlier === undefined) return;
  const parties = host.partiesAt(table);
  const guests = parties.flat();
  if (guests.length === 0 || guests.length < seats - free[table]) return;
  if (hasRoom && host.attempt(guests, () => host.disperse(parties, others))) return;
  if (earlier !== undefined) host.exchange(guests, earlier, []);
}

/** Finds other tables for those who were newly placed at a head table. */
export function spareHeadTable(host: Host, table: number): void {
  const { plan, random } = host;
  const others = plan.model.openTables.filter((other) => !plan.model.isHead[other]);
  for (const party of host.partiesAt(table)) {
    plan.effort.spent += 3 * others.length;
    if (plan.tableOf[party[0]] !== table || host.attempt(party, () => host.disperse([party], others)))
      continue;
    const roomy = random.shuffle(others.filter((other) => plan.free[other] > 0));
    roomy.slice(0, ROOMY_TABLES_TRIED).some((other) => host.send(party, other));
  }
}

/** Brings a party over from a fuller table, outright or in exchange for a smaller one. */
export function topUp(host: Host, table: number): void {
  const { plan, discomfort, random } = host;
  const { free } = plan;
  if (free[table] <= 0 || free[table] === plan.model.tables[table].seats) return;
  const evensOut = (donor: number, guests: number): boolean =>
    guests > 0 &&
    guests <= free[table] &&
    discomfort.ofEmptySeats(table, free[table] - guests) +
      discomfort.ofEmptySeats(donor, free[donor] + guests) <
      discomfort.ofEmptySeats(table, free[table]) + discomfort.ofEmptySeats(donor, free[donor]);
  const limit = plan.effort.spent + STEPS_PER_TABLE;
  let own = [[], ...host.partiesAt(table)];
  for (const donor of random.shuffle(host.tablesInUse())) {
    plan.effort.spent += 15;
    if (donor === table || !evensOut(donor, 1)) continue;
    const traded = host.partiesAt(donor).some((party) => {
      plan.effort.spent += 8 * own.length;
      return own.some(
        (back) => evensOut(donor, party.length - back.length) && host.exchange(party, table, back),
      );
    });
    if (traded) own = [[], ...host.partiesAt(table)];
    if (plan.effort.spent > limit) return;
  }
}

/** Takes a guest's party away from a rival at the next table. One with many rivals has nowhere to go. */
export function avoidRivals(host: Host, guest: number): void {
  const { plan, discomfort, random } = host;
  const { rivals, nowhere } = plan.model;
  if (rivals[guest].length > MOST_RIVALS || plan.tableOf[guest] === nowhere) return;
  if (!host.isLoose(guest) || discomfort.rivalsNear(guest) === 0) return;
  const party = host.partiesAt(plan.tableOf[guest]).find((one) => one.includes(guest));
  const isFar = (table: number): boolean =>
    rivals[guest].every(
      (rival) =>
        plan.tableOf[rival] === nowhere || !discomfort.nearness.areNeighbours(table, plan.tableOf[rival]),
    );
  const tables = host.tablesInUse();
  for (let tries = 0; party && tries < FAR_TABLES_TRIED; tries++) {
    const table = random.pick(tables);
    if (isFar(table) && host.send(party, table)) return;
  }
}
