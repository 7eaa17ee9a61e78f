import AsyncStorage from '@react-native-async-storage/async-storage';

import { setEventDetails } from '@/domain/event/create';
import { asRestored } from '@/domain/event/restore';
import { addGift, deleteGift, freeGift, updateGift } from '@/domain/gifts/edits';
import { hasUnsentChanges } from '@/domain/gifts/sharing';
import { giftServer } from '@/services/giftShare';
import { storedRemovals } from '@/services/giftShare/keyStorage';
import { createMemoryApi } from '@/services/giftShare/memoryApi';
import { buildEvent } from '@/testing/buildEvent';

import { useConnection } from './connection';
import { useDialog } from './dialog';
import { editEvent, putEvent, removeEvent, undo } from './editing';
import { settleShareBeforeRemoval } from './giftRemoval';
import {
  answerConflict,
  checkServer,
  editGifts,
  keepSharing,
  refreshGifts,
  retryExchange,
  shareGifts,
  unshareGifts,
} from './giftSharing';
import { shareStatus } from './giftStatus';
import { followGiftShares } from './giftSync';
import { getEvent, useLibrary } from './library';

jest.mock('@/services/giftShare', () => ({ giftServer: {} }));
jest.mock('expo-crypto', () => ({
  getRandomValues: (bytes) => jest.requireActual('crypto').randomFillSync(bytes),
}));

let server, api, id, stopFollowing;
let serial = 0;
const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);
const doc = () => getEvent(id);
const listId = () => doc().giftShare.remoteListId;
const describeGifts = (gifts) => gifts.map((gift) => gift.title + (gift.reserved ? '*' : '')).join(' ');
const here = () => describeGifts(doc().gifts);
const onServer = async (list = listId()) => {
  const { value, code } = await server.fetch(list);
  return code ?? describeGifts(value.gifts);
};
const details = (title) => ({ title, note: null, price: null, url: null });
const add = (title) => editGifts(id, (event) => addGift(event, details(title)));
const setOnline = (online) => useConnection.setState({ online });
const requestCount = () => Object.values(api).reduce((sum, call) => sum + call.mock.calls.length, 0);

/** The next such call reaches the server, and `meanwhile` happens before its answer, or what it returns, comes. */
const during = (call, meanwhile) =>
  api[call].mockImplementationOnce(async (...args) => {
    const answer = await server[call](...args);
    return (await meanwhile(answer)) ?? answer;
  });
const FREE = { reserved: false, timesFreed: 0 };
const conflicts = () => shareStatus(id).conflicts;
const answer = (side) => answerConflict(id, conflicts()[0], side);
const change = (giftId, fields) => editGifts(id, (event) => updateGift(event, giftId, fields));
/** Another phone changes the first gift. */
async function changeElsewhere(fields) {
  const { title, gifts } = (await server.fetch(listId())).value;
  await server.update(listId(), doc().giftShare.editSecret, {
    title,
    gifts: [{ ...gifts[0], ...fields }, ...gifts.slice(1)],
  });
}
const TIMEOUT = { ok: false, code: 'timeout' };

async function deleteEvent(answer?) {
  const settled = settleShareBeforeRemoval(doc());
  await pass();
  useDialog.getState().waiting[0]?.settle(answer);
  if (await settled) removeEvent(id);
  await pass();
}

beforeEach(async () => {
  jest.useFakeTimers();
  await AsyncStorage.clear();
  server = createMemoryApi();
  api = Object.fromEntries(Object.entries(server).map(([name, call]) => [name, jest.fn(call)]));
  Object.assign(giftServer, { api });
  useLibrary.setState({ status: 'ready', events: new Map() });
  setOnline(true);
  id = `event${serial++}`;
  putEvent(buildEvent({ event: { id }, guests: [{}], gifts: [{ title: 'Pan' }, { title: 'Rug' }] }));
  stopFollowing = followGiftShares();
});
afterEach(() => stopFollowing());

test('nothing is requested until a list is shared, and then only its title and gifts are sent', async () => {
  add('Jug');
  await pass(120_000);
  expect(requestCount()).toBe(0);
  await shareGifts(id);
  await pass(120_000);
  expect(requestCount()).toBe(1);
  const gifts = doc().gifts.map(({ remoteId, title }) => ({ remoteId, ...details(title), ...FREE }));
  expect(api.publish.mock.calls[0][0]).toEqual({ title: 'Test event', gifts });
});

test('a publish whose answer is lost is repeated, and leaves one list', async () => {
  let first;
  during('publish', (answer) => ((first = answer.value), TIMEOUT));
  const before = doc();
  await shareGifts(id);
  expect([shareStatus(id).problem, doc()]).toEqual(['timeout', before]);
  await retryExchange(id);
  expect(doc().giftShare).toMatchObject({ remoteListId: first.remoteListId, editSecret: first.editSecret });
});

test('a publish whose answer is lost is taken down when the event is deleted', async () => {
  let first;
  during('publish', (answer) => ((first = answer.value), TIMEOUT));
  await shareGifts(id);
  await deleteEvent();
  expect(await onServer(first.remoteListId)).toBe('list_not_found');
});

test('nothing is published while its key cannot be stored', async () => {
  await pass();
  AsyncStorage.setItem.mockRejectedValueOnce(new Error('full'));
  await shareGifts(id);
  expect([shareStatus(id).problem, requestCount()]).toEqual(['notSaved', 0]);
});

test('edits made during a publish follow it', async () => {
  during('publish', () => {
    add('Jug');
    editGifts(id, (event) => deleteGift(event, 'gift1', FREE));
  });
  await shareGifts(id);
  expect(await onServer()).toBe('Rug Jug');
});

test('a server that is back is noticed, and nothing is published by that', async () => {
  api.publish.mockResolvedValueOnce({ ok: false, code: 'unreachable' });
  await shareGifts(id);
  await checkServer(id);
  expect([shareStatus(id).problem, doc().giftShare]).toEqual([null, null]);
});

describe('a shared list', () => {
  beforeEach(() => shareGifts(id));

  test('learns reservations, which undo does not take back', async () => {
    editEvent(id, 'Clear', (event) => ({ ...event, guests: [] }));
    await server.reserve(listId(), 'gift2');
    await refreshGifts(id);
    undo(id);
    expect(here()).toBe('Pan Rug*');
    expect(api.update).not.toHaveBeenCalled();
  });

  test('loses neither an edit nor a reservation made during a sync', async () => {
    during('fetch', () => void server.reserve(listId(), 'gift1'));
    during('update', () => void editGifts(id, (event) => updateGift(event, 'gift1', details('Wok'))));
    add('Jug');
    await pass();
    expect([here(), await onServer()]).toEqual(['Wok* Rug Jug', 'Wok* Rug Jug']);
    expect(hasUnsentChanges(doc())).toBe(false);
  });

  test('sends offline edits and a new name on its own', async () => {
    setOnline(false);
    add('Jug');
    await pass();
    expect([hasUnsentChanges(doc()), await onServer()]).toEqual([true, 'Pan Rug']);
    setOnline(true);
    await pass();
    expect(await onServer()).toBe('Pan Rug Jug');
    editEvent(id, 'Rename', (event) => setEventDetails(event, 'Gala', null));
    await pass();
    expect((await server.fetch(listId())).value.title).toBe('Gala');
  });

  test('tries again after a failure', async () => {
    api.update.mockResolvedValueOnce(TIMEOUT);
    add('Jug');
    await pass();
    expect([shareStatus(id).problem, here()]).toEqual(['timeout', 'Pan Rug Jug']);
    await pass(30_000);
    expect([shareStatus(id).problem, await onServer()]).toEqual([null, 'Pan Rug Jug']);
  });

  test('stops trying after a 403', async () => {
    putEvent({ ...doc(), giftShare: { ...doc().giftShare, editSecret: 'stale' } });
    add('Jug');
    await pass(120_000);
    expect([shareStatus(id).problem, api.update.mock.calls.length]).toEqual(['notYours', 1]);
  });

  test('restored from an old backup takes in the live list, and sends only what is new', async () => {
    const backup = doc();
    await server.reserve(listId(), 'gift1');
    await refreshGifts(id);
    editGifts(id, (event) => deleteGift(event, 'gift1', event.gifts[0]));
    change('gift2', { title: 'Mat' });
    add('Jug');
    await pass();
    putEvent(asRestored(backup));
    add('Cup');
    await pass();
    expect([here(), await onServer(), conflicts()]).toEqual(['Mat Jug Cup', 'Mat Jug Cup', []]);
  });

  test.each([
    ['ours', 'Wok Rug'],
    ['theirs', 'Pot Rug'],
  ])('merges edits of different fields, and asks about the same field: %s', async (side, expected) => {
    await changeElsewhere({ price: 5 });
    change('gift1', { note: 'Iron' });
    await pass();
    expect([doc().gifts[0], conflicts()]).toMatchObject([{ price: 5, note: 'Iron' }, []]);
    await changeElsewhere({ title: 'Pot' });
    change('gift1', { title: 'Wok' });
    await pass(60_000);
    expect([conflicts(), await onServer()]).toMatchObject([[{ fields: ['title'] }], 'Pot Rug']);
    await answer(side);
    expect([here(), await onServer()]).toEqual([expected, expected]);
  });

  test('asks nothing about its own update whose answer was lost', async () => {
    during('update', () => TIMEOUT);
    change('gift1', { title: 'Wok' });
    await pass();
    change('gift1', { title: 'Pot' });
    await pass();
    expect(await onServer()).toBe('Pot Rug');
  });

  test('is not changed by a late update that the planner has since taken back', async () => {
    api.update.mockResolvedValueOnce(TIMEOUT);
    change('gift1', { title: 'Wok' });
    await pass();
    change('gift1', { title: 'Pan' });
    await pass();
    await server.update(...api.update.mock.calls[0]);
    expect(await onServer()).toBe('Pan Rug');
  });

  test('asks before it sends what a restored backup had not sent', async () => {
    setOnline(false);
    change('gift1', { title: 'Wok' });
    const backup = doc();
    change('gift1', { title: 'Pan' });
    setOnline(true);
    await pass();
    putEvent(asRestored(backup));
    await refreshGifts(id);
    expect([await onServer(), conflicts()]).toMatchObject(['Pan Rug', [{ kind: 'changed' }]]);
  });

  test('asks when the server has gone back to an older list', async () => {
    const older = await server.fetch(listId());
    change('gift1', { title: 'Wok' });
    await pass();
    api.fetch.mockResolvedValueOnce(older);
    await refreshGifts(id);
    expect([here(), conflicts()]).toMatchObject(['Wok Rug', [{ kind: 'changed' }]]);
  });

  test('asks before removing a gift that was reserved after the planner last looked', async () => {
    await server.reserve(listId(), 'gift1');
    editGifts(id, (event) => deleteGift(deleteGift(event, 'gift1', FREE), 'gift2', FREE));
    await pass();
    expect(describeGifts(conflicts().map(({ theirs }) => theirs))).toBe('Pan*');
    await answer('theirs');
    expect(await onServer()).toBe('Pan*');
  });

  test('gives a reservation back to a server that has lost it', async () => {
    putEvent({ ...doc(), gifts: doc().gifts.map((gift) => ({ ...gift, reserved: true })) });
    await refreshGifts(id);
    expect(await onServer()).toBe('Pan* Rug*');
  });

  test('keeps every reservation through unsharing and sharing again, under a new link', async () => {
    const old = listId();
    await server.reserve(old, 'gift1');
    during('fetch', () => void server.reserve(old, 'gift2'));
    await unshareGifts(id);
    expect(doc().giftShare).toBeNull();
    await shareGifts(id);
    expect([await onServer(old), await onServer()]).toEqual(['list_not_found', 'Pan* Rug*']);
  });

  test('keeps an unshare pending through a failure and a refresh, and lets it be called off', async () => {
    const list = listId();
    api.unshare.mockResolvedValueOnce(TIMEOUT);
    await unshareGifts(id);
    const lateRequest = api.unshare.mock.calls[0];
    await keepSharing(id);
    await server.unshare(...lateRequest);
    expect(await onServer()).toBe('Pan Rug');

    api.unshare.mockResolvedValueOnce(TIMEOUT).mockResolvedValueOnce(TIMEOUT);
    await unshareGifts(id);
    await refreshGifts(id);
    expect(doc().giftShare.isUnsharing).toBe(true);
    await pass(30_000);
    expect([doc().giftShare, await onServer(list)]).toEqual([null, 'list_not_found']);
  });

  test('unshares with no question, keeping a deleted gift that was reserved meanwhile', async () => {
    await server.reserve(listId(), 'gift1');
    editGifts(id, (event) => deleteGift(event, 'gift1', FREE));
    await pass();
    await unshareGifts(id);
    expect([here(), doc().giftShare, conflicts()]).toEqual(['Rug Pan*', null, []]);
  });

  test('frees a gift, offline too, and a stale phone does not reserve it again', async () => {
    await server.reserve(listId(), 'gift1');
    await refreshGifts(id);
    const stale = doc();
    setOnline(false);
    editGifts(id, (event) => freeGift(event, 'gift1', event.gifts[0]));
    setOnline(true);
    await pass();
    putEvent(stale);
    add('Jug');
    await pass();
    expect([here(), await onServer()]).toEqual(['Pan Rug Jug', 'Pan Rug Jug']);
  });

  test('keeps its secret until an unshare is confirmed', async () => {
    during('unshare', () => TIMEOUT);
    await unshareGifts(id);
    expect(doc().giftShare).not.toBeNull();
    await retryExchange(id);
    expect([doc().giftShare, shareStatus(id).problem]).toEqual([null, null]);
  });

  test('ignores an answer that arrives after its event was replaced', async () => {
    const replacement = { ...doc(), giftShare: { ...doc().giftShare, remoteListId: 'other' } };
    during('unshare', () => void putEvent(replacement));
    await unshareGifts(id);
    expect(doc()).toBe(replacement);
  });

  test('deleted offline is unshared later, also after a restart and a failure', async () => {
    const list = listId();
    setOnline(false);
    await deleteEvent('unshare');
    stopFollowing();
    setOnline(true);
    api.unshare.mockResolvedValueOnce(TIMEOUT);
    stopFollowing = followGiftShares();
    await pass();
    expect([await onServer(list), (await storedRemovals()).length]).toEqual(['Pan Rug', 1]);
    await pass(30_000);
    expect([await onServer(list), await storedRemovals()]).toEqual(['list_not_found', []]);
  });

  test('deleted offline and restored before reconnecting stays up', async () => {
    const backup = doc();
    setOnline(false);
    await deleteEvent('unshare');
    putEvent(backup);
    setOnline(true);
    await pass(60_000);
    expect(await onServer()).toBe('Pan Rug');
    await deleteEvent('leave');
    expect([doc(), await onServer(backup.giftShare.remoteListId)]).toEqual([undefined, 'Pan Rug']);
  });

  test('is not deleted when the planner cancels, or when its secret cannot be stored', async () => {
    await deleteEvent(null);
    AsyncStorage.setItem.mockRejectedValueOnce(new Error('full'));
    await deleteEvent('unshare');
    expect(await onServer()).toBe('Pan Rug');
  });
});
