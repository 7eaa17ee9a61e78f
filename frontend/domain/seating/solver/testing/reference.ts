// The rules and the score, written again as plainly as possible and sharing no code with the solver.

const TIERS = ['evicted', 'faults', 'confirmedOut', 'unseated', 'harm', 'moves'];

/** Who is held where (null is no table), who is free to move, and where each sat before. */
export function readRequest(doc, request) {
  const open = doc.tables.filter((table) => !table.locked && (request.tableIds?.includes(table.id) ?? true));
  const openIds = open.map((table) => table.id);
  const guests = doc.guests.filter((guest) => guest.status !== 'absent');
  const oneSided = doc.tables.filter(({ shape, sides }) => shape === 'rect' && sides === 'one');
  const heads = oneSided.length <= doc.tables.length / 2 ? oneSided : [];
  const held = new Map();
  const home = new Map();
  for (const { id, tableId, locked } of guests) {
    const chosen = request.choices?.get(id);
    const isAtHead = heads.some((table) => table.id === tableId);
    const staysPut = chosen === tableId || (tableId !== null && (locked || !openIds.includes(tableId)));
    home.set(id, request.mode === 'startOver' && !staysPut && !isAtHead ? null : tableId);
    if (staysPut) held.set(id, tableId);
    else if (chosen === null || openIds.includes(chosen)) held.set(id, chosen);
    else if (tableId !== null && request.mode === 'fillEmpty') held.set(id, tableId);
    else if (tableId === null && request.joining?.has(id) === false) held.set(id, null);
  }
  return { doc, guests, openIds, held, home, free: guests.filter((guest) => !held.has(guest.id)) };
}

/** The first rule that the tables in `tableOf` break, or null. */
export function brokenRule({ doc, guests, openIds, held, home }, tableOf) {
  for (const { id } of guests) {
    if (held.has(id) && tableOf.get(id) !== held.get(id)) return `${id} is held but moved`;
    if (!held.has(id) && tableOf.get(id) && !openIds.includes(tableOf.get(id)))
      return `${id} joined a closed table`;
  }
  for (const table of doc.tables) {
    const seated = guests.filter(({ id }) => tableOf.get(id) === table.id);
    if (seated.length > table.seats && seated.some(({ id }) => home.get(id) !== table.id))
      return `${table.id} was overfilled`;
  }
  const isPlannersDoing = (id) => held.has(id) || home.get(id) === tableOf.get(id);
  for (const { guestAId: a, guestBId: b } of doc.separations)
    if (tableOf.get(a) && tableOf.get(a) === tableOf.get(b) && !(isPlannersDoing(a) && isPlannersDoing(b)))
      return `${a} and ${b} were put together`;
  return null;
}

export function tallyOf({ doc, guests, home }, tableOf) {
  const count = (test) => guests.filter((guest) => test(guest, tableOf.get(guest.id))).length;
  let faults = doc.separations.filter(
    ({ guestAId: a, guestBId: b }) => tableOf.get(a) && tableOf.get(a) === tableOf.get(b),
  ).length;
  for (const table of doc.tables) faults += Math.max(0, count((_, at) => at === table.id) - table.seats);
  let harm = 0;
  for (const group of doc.groups.filter(({ keepTogether }) => keepTogether)) {
    const places = guests
      .filter(
        (guest) => guest.groupId === group.id && (guest.status === 'confirmed' || tableOf.get(guest.id)),
      )
      .map((guest) => tableOf.get(guest.id));
    const parts = [...new Set(places)].map((place) => places.filter((other) => other === place).length);
    if (parts.length > 1) harm += parts.length - 1 + parts.filter((size) => size === 1).length;
  }
  return {
    evicted: count(({ id }, at) => home.get(id) && !at),
    faults,
    confirmedOut: count(({ status }, at) => status === 'confirmed' && !at),
    unseated: count((_, at) => !at),
    harm,
    moves: count(({ id }, at) => home.get(id) && at && at !== home.get(id)),
  };
}

export const compareTallies = (a, b) => TIERS.map((tier) => a[tier] - b[tier]).find((gap) => gap !== 0) ?? 0;

/** The best tally of every lawful way to seat the free guests. */
export function bruteForce(situation) {
  const tableOf = new Map(situation.held);
  let best = null;
  const place = (index) => {
    if (index === situation.free.length) {
      if (brokenRule(situation, tableOf)) return;
      const tally = tallyOf(situation, tableOf);
      if (!best || compareTallies(tally, best) < 0) best = tally;
      return;
    }
    for (const table of [...situation.openIds, null]) {
      tableOf.set(situation.free[index].id, table);
      place(index + 1);
    }
  };
  place(0);
  return best;
}

export const tablesOf = (doc, seats) =>
  new Map(doc.guests.map(({ id }) => [id, seats.get(id)?.tableId ?? null]));

/** The first rule about chairs that the seats break, or null. */
export function brokenChairRule({ doc, held, home }, seats) {
  const taken = new Set();
  for (const guest of doc.guests.filter(({ id }) => seats.has(id))) {
    const { tableId, seatIndex } = seats.get(guest.id);
    const chairs = Math.max(
      doc.tables.find((table) => table.id === tableId).seats,
      [...seats.values()].filter((seat) => seat.tableId === tableId).length,
    );
    const isBolted = held.has(guest.id) && home.get(guest.id) === tableId;
    if (guest.status === 'absent') return `${guest.id} is absent but seated`;
    if (isBolted ? seatIndex !== guest.seatIndex : !(seatIndex >= 0 && seatIndex < chairs))
      return `${guest.id} has the wrong chair`;
    if (taken.has(`${tableId} ${seatIndex}`)) return `${guest.id} shares a chair`;
    taken.add(`${tableId} ${seatIndex}`);
  }
  return null;
}
