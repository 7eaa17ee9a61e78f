import { GIFT_FIELDS } from '@seating-planner/contract';

/** Every value that a planner can change, by a key such as "gift1 price". A gift that is not listed has none. */
const cellsOf = ({ title, gifts }) =>
  new Map([
    ['title', title],
    ...gifts.flatMap((gift) => [
      [`${gift.remoteId} listed`, true],
      ...GIFT_FIELDS.map((field) => [`${gift.remoteId} ${field}`, gift[field]]),
    ]),
  ]);

/**
 * Judges a shared list by what people did and saw, knowing nothing of revisions. A planner's choice is
 * `{ value, at, seenAt, knows }`: when she made it, when her phone had last seen the list, and which
 * reservations she knew of.
 */
export function createReferee() {
  let clock = 0;
  /** When each cell changed on the server, and from which phone. */
  const changes = [];
  const referee = {
    list: null,
    faults: [],
    /** The receipt of each reservation that a guest was told of, and the gift's `timesFreed` then. */
    held: new Map(),
    /** The reservations that a planner chose to free. */
    freed: new Set(),
    now: () => ++clock,
    observe,
    checkShown,
  };
  const { faults, held, freed } = referee;

  /** The server's list became `list` through a request of `phone`, sent when its planner had made `choices`. */
  function observe(list, phone, choices) {
    const [was, is] = [cellsOf(referee.list ?? list), cellsOf(list)];
    referee.list = list;
    for (const key of new Set([...was.keys(), ...is.keys()])) {
      if (was.get(key) === is.get(key)) continue;
      const [remoteId, field] = key.split(' ');
      const isComingOrGoing = field && was.has(key) !== is.has(key);
      const choice = choices.get(isComingOrGoing ? `${remoteId} listed` : key);
      const last = changes.findLast((change) => change.key === key);
      if (!choice || (!isComingOrGoing && choice.value !== is.get(key)))
        faults.push(`${key} changed unasked`);
      else if (last && last.phone !== phone && last.at > choice.seenAt) faults.push(`${key} was reverted`);
      const dropped = field === 'listed' && !is.has(key) && held.get(remoteId);
      if (dropped && !choice?.knows.includes(dropped.turn))
        faults.push(`${remoteId} went with an unseen reservation`);
      changes.push({ key, phone, at: ++clock });
    }
    for (const { remoteId, reserved } of list.gifts) {
      const reservation = held.get(remoteId);
      if (reserved && !reservation) faults.push(`${remoteId} is reserved by nobody`);
      if (reserved || !reservation) continue;
      if (!freed.has(`${remoteId} ${reservation.turn}`)) faults.push(`${remoteId} lost its reservation`);
      held.delete(remoteId);
    }
  }

  /** What a planner chose stays on her phone until she gives it up, or another phone changes it on the server. */
  function checkShown(list, phone) {
    const shown = cellsOf(list);
    for (const [key, { value, at }] of phone.choices) {
      const listed = `${key.split(' ')[0]} listed`;
      const isOvertaken = changes.some(
        (change) => [key, listed].includes(change.key) && change.phone !== phone && change.at > at,
      );
      const isDeleted = key !== listed && key !== 'title' && !shown.has(listed);
      if (shown.get(key) !== value && !isOvertaken && !isDeleted)
        faults.push(`${key} was reverted on its phone`);
    }
  }

  return referee;
}
