import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import Database from 'better-sqlite3';

import { readStoredEvent } from '@/domain/event/backup';
import { addGift } from '@/domain/gifts/edits';
import { createHttpApi } from '@/services/giftShare/httpApi';
import { fakeStorage, startDevice } from '@/testing/devices';

import { gift, scratchFolder, startTestServer } from './testing/servers';

const read = (path) => readFileSync(join(__dirname, path), 'utf8');
const TEAPOT = { title: 'Teapot', note: 'Blue, if possible', price: 39.9, url: 'https://example.com/teapot' };

let folder, databasePath, server, api;
beforeEach(async () => {
  folder = scratchFolder();
  databasePath = join(folder.path, 'gifts.sqlite');
  new Database(databasePath).exec(read('fixtures/database-0.1.0.sql')).close();
  server = await startTestServer({ databasePath });
  api = createHttpApi(server.url);
});
afterEach(() => server.stop().then(folder.remove));

test('what 0.1.0 stored opens whole, also a second time, with its secrets and receipts', async () => {
  await server.stop();
  server = await startTestServer({ databasePath });
  const url = `${server.url}/v1/lists/fixture-list`;
  const gifts = [
    gift('r1', { ...TEAPOT, reserved: true }),
    gift('r2', { title: 'Picnic blanket' }),
    gift('r3', { title: 'Lamp' }),
  ];
  expect(await (await fetch(url)).json()).toMatchObject({ title: 'Zoé & 小明', gifts });

  const body = JSON.stringify({ title: 'New', gifts: [gift('r1')] });
  const updated = await fetch(url, {
    method: 'PUT',
    body,
    headers: { Authorization: 'Bearer fixture-secret' },
  });
  expect(await updated.json()).toMatchObject({ title: 'New', gifts: [gift('r1', { reserved: true })] });
  const page = await fetch(`${server.url}/l/fixture-list`, {
    headers: { Cookie: 'receipts=fixture-receipt-0123456789abcdef' },
  });
  expect(await page.text()).toContain('You reserved this gift.');
});

test('a phone that 0.1.0 left with an unsent deletion sends it, and later edits, with no question', async () => {
  const text = read('../frontend/domain/event/fixtures/stored-event-v1.json');
  const { id } = readStoredEvent(text).event;
  const app = await startDevice(fakeStorage(new Map([[`event:${id}`, text]])), api);
  app.editGifts(id, (doc) => addGift(doc, { ...TEAPOT, title: 'Jug' }));
  await app.exchangesEnded(id);
  const { gifts } = (await api.fetch('fixture-list')).value;
  expect(gifts.map(({ title, reserved }) => [title, reserved])).toEqual([
    ['Teapot', true],
    ['Picnic blanket', false],
    ['Jug', false],
  ]);
});

test('a database of a newer version is refused', async () => {
  await server.stop();
  new Database(databasePath).exec('PRAGMA user_version = 99').close();
  await expect(startTestServer({ databasePath })).rejects.toThrow('newer version');
});
