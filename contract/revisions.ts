import { GIFT_FIELDS, type ListedGift, type ListState, type SharedGift, type UpdateBody } from './schemas';

const KEPT_REMOVALS = 1_000;
export const KEPT_UPDATE_IDS = 20;

export type Standing = Pick<SharedGift, 'reserved' | 'timesFreed'>;

/** What a list is before it is published. */
export const NO_LIST: ListState = {
  title: '',
  gifts: [],
  revision: 0,
  titleChangedAt: 0,
  removed: [],
  updateIds: [],
};

/** How often a gift has been reserved or freed. Of two accounts of one gift, the later has the higher. */
export const turnOf = ({ reserved, timesFreed }: Standing): number => 2 * timesFreed + Number(reserved);

/** Changes with every update, reservation and freeing. */
export const versionOf = ({ revision, gifts }: ListState): string =>
  `${revision}.${gifts.reduce((turns, gift) => turns + turnOf(gift), 0)}`;

/** A device can give back a reservation that the server has lost, but not one that was freed. It frees nothing. */
export function settleReservation(server: Standing, device: Standing): Standing {
  const { reserved, timesFreed } =
    !server.reserved && device.reserved && turnOf(device) > turnOf(server) ? device : server;
  return { reserved, timesFreed };
}

/** The list after an update: its next revision. */
export function revise(before: ListState, { title, gifts, updateId }: UpdateBody): ListState {
  const revision = before.revision + 1;
  const listed = new Map(before.gifts.map((gift) => [gift.remoteId, gift]));
  const removed = new Map(before.removed.map((gift) => [gift.remoteId, gift]));
  const sent = new Set(gifts.map((gift) => gift.remoteId));

  function reviseGift(gift: SharedGift): ListedGift {
    const old = listed.get(gift.remoteId);
    const changedAt = Object.fromEntries(
      GIFT_FIELDS.map((field) => [field, old?.[field] === gift[field] ? old.changedAt[field] : revision]),
    ) as ListedGift['changedAt'];
    return { ...gift, ...settleReservation(old ?? removed.get(gift.remoteId) ?? gift, gift), changedAt };
  }

  const justRemoved = before.gifts.map(({ remoteId, reserved, timesFreed }) => ({
    remoteId,
    reserved,
    timesFreed,
    removedAt: revision,
  }));
  return {
    title,
    gifts: gifts.map(reviseGift),
    revision,
    titleChangedAt: title === before.title ? before.titleChangedAt : revision,
    removed: [...before.removed, ...justRemoved]
      .filter((gift) => !sent.has(gift.remoteId))
      .slice(-KEPT_REMOVALS),
    updateIds: [...before.updateIds, ...(updateId ? [updateId] : [])].slice(-KEPT_UPDATE_IDS),
  };
}
