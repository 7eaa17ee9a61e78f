import {
  fillPath,
  keySchema,
  LIST_PAGE,
  type ListState,
  NO_LIST,
  type Publication,
  revise,
  sharedListSchema,
  type Standing,
  updateBodySchema,
  versionOf,
} from '@seating-planner/contract';

import { newId } from '@/domain/event/ids';

import { failure, type GiftShareApi, type Outcome, success } from './api';

/** The server's rules and errors with no server, for tests. */
export function createMemoryApi(): GiftShareApi {
  const published = new Map<string, Omit<Publication, 'list'>>();
  const secrets = new Map<string, string>();
  const lists = new Map<string, ListState>();

  function find(id: string): Outcome<ListState> {
    const list = lists.get(id);
    return list ? success(list) : failure('list_not_found');
  }

  function findOwn(id: string, secret: string, ifVersion?: string): Outcome<ListState> {
    const found = find(id);
    if (!found.ok) return found;
    if (secrets.get(id) !== secret) return failure('wrong_secret');
    return ifVersion === undefined || ifVersion === versionOf(found.value) ? found : failure('list_changed');
  }

  function write(id: string, list: ListState): Outcome<ListState> {
    lists.set(id, list);
    return success(list);
  }

  const withStanding = (list: ListState, remoteId: string, change: Partial<Standing>): ListState => ({
    ...list,
    gifts: list.gifts.map((gift) => (gift.remoteId === remoteId ? { ...gift, ...change } : gift)),
  });

  return {
    async publish(body, publishKey) {
      const { data } = sharedListSchema.safeParse(body);
      if (!data || !keySchema.safeParse(publishKey).success) return failure('invalid_request');
      let keys = published.get(publishKey);
      if (!keys) {
        const id = newId();
        keys = {
          remoteListId: id,
          editSecret: newId(),
          url: `https://gifts.test${fillPath(LIST_PAGE, { id })}`,
        };
        published.set(publishKey, keys);
        secrets.set(id, keys.editSecret);
        write(id, revise(NO_LIST, data));
      }
      const found = find(keys.remoteListId);
      return found.ok ? success({ ...keys, list: found.value }) : found;
    },
    fetch: async (id) => find(id),
    async update(id, secret, body) {
      const { data } = updateBodySchema.safeParse(body);
      if (!data) return failure('invalid_request');
      const found = findOwn(id, secret, data.ifVersion);
      return found.ok ? write(id, revise(found.value, data)) : found;
    },
    async unshare(id, secret, ifVersion) {
      const found = findOwn(id, secret, ifVersion);
      if (found.ok) lists.delete(id);
      return found;
    },
    async reserve(id, remoteId) {
      const found = find(id);
      if (!found.ok) return found;
      const wanted = found.value.gifts.find((gift) => gift.remoteId === remoteId);
      if (!wanted) return failure('gift_not_found');
      if (wanted.reserved) return failure('already_reserved');
      write(id, withStanding(found.value, remoteId, { reserved: true }));
      return success({ reserved: true });
    },
    async free(id, secret, remoteId, timesFreed) {
      const found = findOwn(id, secret);
      if (!found.ok) return found;
      const gift = found.value.gifts.find((each) => each.remoteId === remoteId);
      if (!gift) return failure('gift_not_found');
      if (!gift.reserved || gift.timesFreed !== timesFreed) return found;
      return write(id, withStanding(found.value, remoteId, { reserved: false, timesFreed: timesFreed + 1 }));
    },
    health: async () => success({ ok: true }),
  };
}
