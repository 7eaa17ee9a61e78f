// Two phones with the app's own stores and several guests, against the real server, over a network that
// loses requests and answers and delivers requests late. A referee checks every change of every list.
import { GIFT_FIELDS } from '@seating-planner/contract';
import * as fc from 'fast-check';

import { writeBackup } from '@/domain/event/backup';
import { setEventDetails } from '@/domain/event/create';
import { addGift, deleteGift, freeGift, updateGift } from '@/domain/gifts/edits';
import { hasUnsentChanges, remoteIdOf, toSharedList } from '@/domain/gifts/sharing';
import { createHttpApi } from '@/services/giftShare/httpApi';
import { buildEvent } from '@/testing/buildEvent';
import { fakeStorage, startDevice } from '@/testing/devices';

import { ALLOWANCES } from './rateLimit';
import { createReferee } from './testing/referee';
import { startTestServer } from './testing/servers';

const ID = 'event';
const TIMEOUT = { ok: false, code: 'timeout' };
const RUNS = Number(process.env.MODEL_RUNS ?? 60);

let server, api;
beforeAll(async () => {
  const wide = { requests: Infinity, seconds: 60 };
  const allowances = Object.fromEntries(Object.keys(ALLOWANCES).map((name) => [name, wide]));
  server = await startTestServer({ allowances });
  api = createHttpApi(server.url);
});
afterAll(() => server.stop());

async function play(steps) {
  const referee = createReferee();
  const { faults, held, freed, now } = referee;
  const late = [];
  const backups = [];
  let listId;

  async function observe(phone = null, choices = new Map()) {
    referee.observe((await api.fetch(listId)).value ?? referee.list, phone, choices);
  }

  async function startPhone() {
    const phone = { storage: fakeStorage(), network: [], choices: new Map(), seenAt: 0 };
    const flaky =
      (name) =>
      async (...args) => {
        const choices = new Map(phone.choices);
        const arrive = async () => {
          const answer = await api[name](...args);
          if (listId && name !== 'fetch') await observe(phone, choices);
          return answer;
        };
        const fate = phone.network.shift() ?? 'fine';
        if (fate === 'late') late.push(arrive);
        if (fate === 'late' || fate === 'lostRequest') return TIMEOUT;
        const answer = await arrive();
        if (fate === 'lostAnswer') return TIMEOUT;
        const answeredAt = now();
        if (typeof fate === 'number') await reserve(fate);
        if (answer.ok) phone.seenAt = answeredAt;
        return answer;
      };
    phone.api = Object.fromEntries(Object.keys(api).map((name) => [name, flaky(name)]));
    phone.app = await startDevice(phone.storage, phone.api);
    return phone;
  }

  const reservationUrl = (remoteId) => `${server.url}/v1/lists/${listId}/gifts/${remoteId}/reservation`;
  const pick = (items, number) => items[number % items.length];

  async function reserve(number) {
    const gift = pick(referee.list.gifts, number);
    if (!gift) return;
    const receipt = `receipt-${now()}`.padEnd(32, '-');
    const answer = await fetch(reservationUrl(gift.remoteId), {
      method: 'POST',
      headers: { 'Idempotency-Key': receipt },
    });
    await answer.text();
    if (answer.status !== 201) return;
    if (held.has(gift.remoteId)) faults.push(`${gift.remoteId} was reserved twice`);
    held.set(gift.remoteId, { receipt, turn: gift.timesFreed });
    await observe();
  }

  async function takeBack(number) {
    const gift = pick(
      referee.list.gifts.filter(({ remoteId }) => held.has(remoteId)),
      number,
    );
    if (!gift) return;
    const headers = { Authorization: `Bearer ${held.get(gift.remoteId).receipt}` };
    const answer = await fetch(reservationUrl(gift.remoteId), { method: 'DELETE', headers });
    await answer.text();
    expect(answer.status).toBe(200);
    held.delete(gift.remoteId);
    await observe();
  }

  const docOf = (phone) => phone.app.getEvent(ID);
  const conflictsOf = (phone) => phone.app.shareStatus(ID).conflicts;
  /** The reservations that a planner who looks at `gift` knows of: the present one, and those that she freed. */
  const knownOf = (gift) => [gift.timesFreed - 1, ...(gift.reserved ? [gift.timesFreed] : [])];
  const choose = (phone, key, value, knows = []) =>
    phone.choices.set(key, { value, at: now(), seenAt: phone.seenAt, knows });

  const checkOwnEdits = (phone) => referee.checkShown(toSharedList(docOf(phone)), phone);

  async function edit(phone, change) {
    phone.app.editGifts(ID, change);
    await phone.app.exchangesEnded(ID);
  }

  async function restore(phone, backup) {
    phone.app.files.picked = backup.text;
    if (!docOf(phone)) phone.seenAt = backup.seenAt;
    await phone.app.importBackup();
    const [row] = phone.app.useImport.getState().rows ?? [];
    if (!row) return;
    phone.app.chooseImport(row, 'take');
    await phone.app.finishImport();
    if (docOf(phone).event.name !== row.current?.event.name) phone.choices.delete('title');
  }

  async function answer(phone, isOurs) {
    const [conflict] = conflictsOf(phone);
    if (!conflict) return;
    const { kind, ours, theirs, fields } = conflict;
    const decide = (key, value, knows?) =>
      isOurs ? choose(phone, key, value, knows) : phone.choices.delete(key);
    if (kind === 'renamed') decide('title', ours);
    if (kind === 'changed') for (const field of fields) decide(`${remoteIdOf(ours)} ${field}`, ours[field]);
    if (kind === 'onlyHere') decide(`${remoteIdOf(ours)} listed`, true);
    if (kind === 'onlyThere') decide(`${theirs.remoteId} listed`, undefined, knownOf(theirs));
    if (!isOurs && ['onlyHere', 'onlyThere'].includes(kind))
      for (const field of GIFT_FIELDS) decide(`${remoteIdOf(ours ?? theirs)} ${field}`, null);
    await phone.app.answerConflict(ID, conflict, isOurs ? 'ours' : 'theirs');
  }

  const onGift = (act) => async (phone, a, b) => {
    const gift = pick(docOf(phone).gifts, a);
    if (gift) await act(phone, gift, remoteIdOf(gift), b);
  };
  // Few values, so that edits often undo or repeat each other.
  const valueFor = (field, number) => (field === 'price' ? number % 3 : `${field}${number % 3}`);
  const actions = {
    add: (phone, a) =>
      edit(phone, (doc) => {
        const next = addGift(doc, { title: valueFor('title', a), note: null, price: null, url: null });
        const gift = next.gifts.at(-1);
        choose(phone, `${gift.id} listed`, true);
        for (const field of GIFT_FIELDS) choose(phone, `${gift.id} ${field}`, gift[field]);
        return next;
      }),
    change: onGift((phone, gift, remoteId, b) => {
      const field = pick(['title', 'price'], b >> 4);
      if (gift[field] !== valueFor(field, b)) choose(phone, `${remoteId} ${field}`, valueFor(field, b));
      return edit(phone, (doc) => updateGift(doc, gift.id, { [field]: valueFor(field, b) }));
    }),
    delete: onGift((phone, gift, remoteId) => {
      choose(phone, `${remoteId} listed`, undefined, knownOf(gift));
      return edit(phone, (doc) => deleteGift(doc, gift.id, gift));
    }),
    free: onGift((phone, gift, remoteId) => {
      if (gift.reserved) freed.add(`${remoteId} ${gift.timesFreed}`);
      return edit(phone, (doc) => freeGift(doc, gift.id, gift));
    }),
    rename(phone, a) {
      const name = valueFor('name', a);
      if (name !== docOf(phone).event.name) choose(phone, 'title', name);
      return edit(phone, (doc) => setEventDetails(doc, name, null));
    },
    refresh: (phone) => phone.app.refreshGifts(ID),
    answer: (phone, a) => answer(phone, a % 2 === 0),
    backUp: (phone) => backups.push({ text: writeBackup([docOf(phone)]), seenAt: phone.seenAt }),
    replace: (phone, a) => restore(phone, pick(backups, a)),
    async reinstall(phone, a) {
      const fresh = await startPhone();
      await restore(fresh, pick(backups.slice(1), a));
      phones[phones.indexOf(phone)] = fresh;
    },
    async restart(phone) {
      await phone.app.saveNow();
      phone.app = await startDevice(phone.storage, phone.api);
    },
    deliver: (_, a) => late.splice(a % late.length, 1)[0]?.(),
    reserve: (_, a) => reserve(a),
    takeBack: (_, a) => takeBack(a),
  };

  const phones = [];
  phones.push(await startPhone(), await startPhone());
  const [first, second] = phones;
  first.app.putEvent(buildEvent({ gifts: [{}, {}, {}] }));
  actions.backUp(first);
  await first.app.shareGifts(ID);
  listId = docOf(first).giftShare.remoteListId;
  await observe();
  actions.backUp(first);
  await restore(second, backups[1]);

  for (const { action, who, a, b, network } of steps) {
    phones[who].network = [...network];
    await actions[action](phones[who], a, b);
    checkOwnEdits(phones[who]);
    expect(faults).toEqual([]);
  }

  // With the network mended, everything that was chosen gets through, and both phones come to show the list.
  for (const phone of phones) {
    phone.network = [];
    await phone.app.refreshGifts(ID);
    while (conflictsOf(phone).length > 0) await answer(phone, true);
    checkOwnEdits(phone);
  }
  for (const arrive of late) await arrive();
  const shown = ({ remoteId, title, note, price, url, reserved }) => [
    remoteId,
    title,
    note,
    price,
    url,
    reserved,
  ];
  for (const phone of phones) {
    await phone.app.refreshGifts(ID);
    expect(docOf(phone).gifts.map(shown)).toEqual(referee.list.gifts.map(shown));
    expect(hasUnsentChanges(docOf(phone))).toBe(false);
  }
  expect(faults).toEqual([]);

  // A guest reserves as the list is being unshared, and the last answer is lost.
  const [last] = phones;
  last.network = [steps.length, 'fine', 'fine', 'lostAnswer'];
  await last.app.unshareGifts(ID);
  await last.app.sendChanges(ID);
  expect([docOf(last).giftShare, (await api.fetch(listId)).code]).toEqual([null, 'list_not_found']);
  const isHeld = (gift) => held.has(gift.remoteId);
  expect(docOf(last).gifts.map((gift) => gift.reserved)).toEqual(referee.list.gifts.map(isHeld));
}

const WEIGHTS = {
  add: 3,
  change: 8,
  delete: 3,
  free: 3,
  rename: 2,
  refresh: 4,
  answer: 5,
  backUp: 2,
  replace: 2,
  reinstall: 1,
  restart: 1,
  deliver: 3,
  reserve: 5,
  takeBack: 2,
};

const step = fc.record({
  action: fc.oneof(
    ...Object.entries(WEIGHTS).map(([name, weight]) => ({ arbitrary: fc.constant(name), weight })),
  ),
  who: fc.nat(1),
  a: fc.nat(255),
  b: fc.nat(255),
  // The fate of each request in turn. A number is a gift that a guest reserves while the answer is on its way.
  network: fc.array(
    fc.oneof(fc.constant('fine'), fc.constantFrom('lostRequest', 'lostAnswer', 'late', 0, 1)),
    { maxLength: 3 },
  ),
});

test('no reservation is lost, no gift is reserved twice and no edit is reverted unasked', async () => {
  const steps = fc.array(step, { minLength: 5, maxLength: 80, size: 'max' });
  await fc.assert(fc.asyncProperty(steps, play), { seed: 2027, numRuns: RUNS, endOnFailure: true });
}, 600_000);
