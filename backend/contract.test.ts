import { randomUUID } from 'node:crypto';

import { versionOf } from '@seating-planner/contract';

import { createHttpApi } from '@/services/giftShare/httpApi';
import { createMemoryApi } from '@/services/giftShare/memoryApi';

import { gift, startTestServer } from './testing/servers';

const implementations = {
  'in memory': async () => ({ api: createMemoryApi(), stop() {} }),
  'the real server': async () => {
    const { url, stop } = await startTestServer();
    return { api: createHttpApi(url), stop };
  },
};

describe.each(Object.entries(implementations))('GiftShareApi: %s', (_, create) => {
  let api, stop;
  beforeAll(async () => ({ api, stop } = await create()));
  afterAll(() => stop());

  const listOf = (...gifts) => ({ title: 'Mei 的婚礼 🎉', gifts });
  const refused = (code) => ({ ok: false, code });
  async function publish(list, key = randomUUID()) {
    const { value } = await api.publish(list, key);
    return { id: value.remoteListId, secret: value.editSecret, url: value.url };
  }

  test('a published list comes back as it was sent, under a link that hides the secret', async () => {
    const list = listOf(
      gift('z', { note: 'Blue\nor green', price: 12.34, url: 'https://shop.example/a?b=c' }),
      gift('a', { price: 0, reserved: true }),
    );
    const { id, secret, url } = await publish(list);
    expect(await api.fetch(id)).toMatchObject({ ok: true, value: list });
    expect(url).toContain(id);
    expect(url).not.toContain(secret);
  });

  test('the first reservation wins', async () => {
    const { id } = await publish(listOf(gift('a/b c'), gift('taken', { reserved: true })));
    const answers = await Promise.all([api.reserve(id, 'a/b c'), api.reserve(id, 'a/b c')]);
    expect(answers).toContainEqual({ ok: true, value: { reserved: true } });
    expect(answers).toContainEqual(refused('already_reserved'));
    expect(await api.reserve(id, 'taken')).toEqual(refused('already_reserved'));
    expect(await api.reserve(id, 'other')).toEqual(refused('gift_not_found'));
  });

  test('lists that use the same gift ids stay apart', async () => {
    const [one, other] = [await publish(listOf(gift('a'))), await publish(listOf(gift('a')))];
    await api.reserve(one.id, 'a');
    expect((await api.fetch(other.id)).value).toMatchObject(listOf(gift('a')));
    expect(await api.unshare(other.id, one.secret)).toEqual(refused('wrong_secret'));
  });

  test('an update keeps the reservations of the gifts that remain', async () => {
    const { id, secret } = await publish(listOf(gift('a'), gift('b'), gift('c')));
    await api.reserve(id, 'a');
    const sent = [gift('d'), gift('c', { reserved: true }), gift('a', { title: 'Renamed' })];
    const value = { title: 'New', gifts: [sent[0], sent[1], { ...sent[2], reserved: true }] };
    expect(await api.update(id, secret, { title: 'New', gifts: sent })).toMatchObject({ ok: true, value });
    expect(await api.fetch(id)).toMatchObject({ ok: true, value });
  });

  test('a wrong secret changes nothing', async () => {
    const { id } = await publish(listOf(gift('a')));
    expect(await api.update(id, 'guess', listOf())).toEqual(refused('wrong_secret'));
    expect(await api.unshare(id, 'guess')).toEqual(refused('wrong_secret'));
    expect((await api.fetch(id)).value).toMatchObject(listOf(gift('a')));
  });

  test('unsharing hands back the last reservations, and then the list is gone', async () => {
    const { id, secret } = await publish(listOf(gift('a')));
    await api.reserve(id, 'a');
    expect((await api.unshare(id, secret)).value).toMatchObject(listOf(gift('a', { reserved: true })));
    const calls = [
      api.fetch(id),
      api.update(id, secret, listOf()),
      api.unshare(id, secret),
      api.reserve(id, 'a'),
    ];
    expect(await Promise.all(calls)).toEqual(Array(4).fill(refused('list_not_found')));
  });

  test('publishing again under the same key changes nothing, and brings back no unshared list', async () => {
    const key = randomUUID();
    const first = await publish(listOf(gift('a')), key);
    await api.reserve(first.id, 'a');
    expect(await publish(listOf(gift('b')), key)).toEqual(first);
    expect((await api.fetch(first.id)).value).toMatchObject(listOf(gift('a', { reserved: true })));
    await api.unshare(first.id, first.secret);
    expect(await api.publish(listOf(), key)).toEqual(refused('list_not_found'));
    expect(await api.publish(listOf(), 'short')).toEqual(refused('invalid_request'));
  });

  test('a call made from an earlier version is refused, after an update or a reservation', async () => {
    const { id, secret } = await publish(listOf(gift('a')));
    const version = async () => versionOf((await api.fetch(id)).value);
    for (const change of [() => api.update(id, secret, listOf(gift('a'))), () => api.reserve(id, 'a')]) {
      const ifVersion = await version();
      await change();
      expect(await api.update(id, secret, { ...listOf(), ifVersion })).toEqual(refused('list_changed'));
      expect(await api.unshare(id, secret, ifVersion)).toEqual(refused('list_changed'));
    }
    expect((await api.unshare(id, secret, await version())).ok).toBe(true);
  });

  test('a removed gift that is put back has its reservation', async () => {
    const { id, secret } = await publish(listOf(gift('a')));
    await api.reserve(id, 'a');
    expect((await api.update(id, secret, listOf())).value.removed).toMatchObject([{ remoteId: 'a' }]);
    await api.update(id, secret, listOf(gift('a')));
    expect((await api.fetch(id)).value).toMatchObject({ gifts: [{ reserved: true }], removed: [] });
  });

  test('freeing takes back one reservation, and a repeat leaves the next alone', async () => {
    const { id, secret } = await publish(listOf(gift('a')));
    await api.reserve(id, 'a');
    expect(await api.free(id, 'guess', 'a', 0)).toEqual(refused('wrong_secret'));
    expect((await api.free(id, secret, 'a', 0)).value.gifts).toMatchObject([
      { reserved: false, timesFreed: 1 },
    ]);
    await api.reserve(id, 'a');
    expect((await api.free(id, secret, 'a', 0)).value.gifts).toMatchObject([{ reserved: true }]);
  });

  const many = (count) => Array.from({ length: count }, (__, index) => gift(`g${index}`));

  test('300 gifts with full notes are taken', async () => {
    const list = listOf(...many(300).map((each) => ({ ...each, note: '礼'.repeat(1000) })));
    expect((await api.fetch((await publish(list)).id)).value).toMatchObject(list);
  });

  test.each([
    ['301 gifts', listOf(...many(301))],
    ['a repeated remoteId', listOf(gift('a'), gift('a'))],
    ['a blank title', listOf(gift('a', { title: ' ' }))],
    ['a negative price', listOf(gift('a', { price: -1 }))],
  ])('a list with %s is refused', async (__, list) => {
    const { id, secret } = await publish(listOf());
    expect(await api.publish(list, randomUUID())).toEqual(refused('invalid_request'));
    expect(await api.update(id, secret, list)).toEqual(refused('invalid_request'));
  });
});
