import {
  fillPath,
  LIST_PAGE,
  type Publication,
  publishKeySchema,
  type SharedList,
  sharedListSchema,
} from '@seating-planner/contract';

import { newId } from '@/domain/event/ids';

import { failure, type GiftShareApi, type Outcome, success } from './api';

/** The server's rules and errors with no server, for tests. */
export function createMemoryApi(): GiftShareApi {
  const publications = new Map<string, Publication>();
  const lists = new Map<string, { secret: string; list: SharedList }>();

  function write(id: string, secret: string, { title, gifts }: SharedList): SharedList {
    const reserved = new Set(
      lists.get(id)?.list.gifts.flatMap((gift) => (gift.reserved ? gift.remoteId : [])),
    );
    const list = {
      title,
      gifts: gifts.map((gift) => ({ ...gift, reserved: gift.reserved || reserved.has(gift.remoteId) })),
    };
    lists.set(id, { secret, list });
    return list;
  }

  function findOwn(id: string, secret: string): Outcome<SharedList> {
    const entry = lists.get(id);
    if (!entry) return failure('list_not_found');
    return entry.secret === secret ? success(entry.list) : failure('wrong_secret');
  }

  function newPublication(): Publication {
    const id = newId();
    return { remoteListId: id, editSecret: newId(), url: `https://gifts.test${fillPath(LIST_PAGE, { id })}` };
  }

  return {
    async publish(body, publishKey) {
      const { data } = sharedListSchema.safeParse(body);
      if (!data || !publishKeySchema.safeParse(publishKey).success) return failure('invalid_request');
      const publication = publications.get(publishKey) ?? newPublication();
      publications.set(publishKey, publication);
      write(publication.remoteListId, publication.editSecret, data);
      return success(publication);
    },
    async fetch(id) {
      const entry = lists.get(id);
      return entry ? success(entry.list) : failure('list_not_found');
    },
    async update(id, secret, body) {
      const { data } = sharedListSchema.safeParse(body);
      if (!data) return failure('invalid_request');
      const found = findOwn(id, secret);
      return found.ok ? success(write(id, secret, data)) : found;
    },
    async unshare(id, secret) {
      const found = findOwn(id, secret);
      if (found.ok) lists.delete(id);
      return found;
    },
    async reserve(id, remoteId) {
      const entry = lists.get(id);
      if (!entry) return failure('list_not_found');
      const wanted = entry.list.gifts.find((gift) => gift.remoteId === remoteId);
      if (!wanted) return failure('gift_not_found');
      if (wanted.reserved) return failure('already_reserved');
      const gifts = entry.list.gifts.map((gift) => (gift === wanted ? { ...gift, reserved: true } : gift));
      write(id, entry.secret, { ...entry.list, gifts });
      return success({ reserved: true });
    },
  };
}
