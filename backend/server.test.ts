import { readdirSync, readFileSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { ALLOWANCES } from './rateLimit';
import { readSettings } from './settings';
import { gift, publish, scratchFolder, spawnServer, startTestServer } from './testing/servers';

let server;
const start = async (options?) => (server = await startTestServer(options));
afterEach(() => server?.stop());

const post = (url, body?, headers?) => fetch(url, { method: 'POST', body, headers });
const onDisk = (folder) =>
  readdirSync(folder)
    .map((file) => readFileSync(join(folder, file), 'latin1'))
    .join('');

test('of 50 simultaneous reservations one succeeds, and it outlives a killed server', async () => {
  const folder = scratchFolder();
  const run = () =>
    spawnServer(join(__dirname, 'main.ts'), { DATABASE_PATH: join(folder.path, 'new', 'db') });
  let running = await run();
  try {
    const list = await publish(running.url, [gift('a'), gift('b')]);
    const answers = await Promise.all(
      Array.from({ length: 50 }, () => post(`${list.api}/gifts/a/reservation`)),
    );
    await running.kill();
    expect(answers.map((answer) => answer.status).sort()).toEqual([201, ...Array(49).fill(409)]);
    // Its two opening lines, and nothing about any request.
    expect(running.output().trim().split('\n')).toHaveLength(2);

    running = await run();
    const { gifts } = await (await fetch(`${running.url}/v1/lists/${list.remoteListId}`)).json();
    expect(gifts.map((each) => each.reserved)).toEqual([true, false]);
  } finally {
    await running.kill();
    folder.remove();
  }
});

test('the database holds no secret and nothing of a giver, and nothing of a list once unshared', async () => {
  await start({ trustProxy: true });
  const list = await publish(server.url, [gift('a', { title: 'Copper kettle' })], 'Marguerite turns 80');
  await post(`${list.api}/gifts/a/reservation`, '{"name":"Thaddeus"}', {
    'User-Agent': 'TelltaleBrowser',
    'X-Forwarded-For': '203.0.113.77',
  });
  expect(onDisk(server.folder)).toContain('Copper kettle');
  for (const trace of [list.editSecret, 'Thaddeus', 'TelltaleBrowser', '203.0.113.77', '127.0.0.1']) {
    expect(onDisk(server.folder)).not.toContain(trace);
  }

  await fetch(list.api, { method: 'DELETE', headers: { Authorization: `Bearer ${list.editSecret}` } });
  expect(onDisk(server.folder)).not.toMatch(new RegExp(`Copper kettle|Marguerite|${list.remoteListId}`));
});

test.each([
  ['text that is not JSON', '{"title":', 400, /not JSON/],
  ['no body', undefined, 400, /not JSON/],
  ['a list that is null', 'null', 400, /^body: /],
  [
    'a price as text',
    JSON.stringify({ title: 'x', gifts: [gift('a', { price: '9' })] }),
    400,
    /^gifts\[0\]\.price/,
  ],
  ['an oversized body', JSON.stringify({ title: 'x'.repeat(2_000_000), gifts: [] }), 413, /2000000 bytes/],
])('%s is refused with the reason', async (_, body, status, message) => {
  await start();
  const response = await post(`${server.url}/v1/lists`, body);
  expect(response.status).toBe(status);
  expect((await response.json()).error.message).toMatch(message);
});

test('optional fields may be left out, and a missing secret is a 403', async () => {
  await start();
  const list = await publish(server.url, [{ remoteId: 'a', title: 'Gift a' }]);
  expect(await (await fetch(list.api)).json()).toMatchObject({ title: 'Ana & Luis', gifts: [gift('a')] });
  expect((await fetch(list.api, { method: 'DELETE' })).status).toBe(403);
  expect((await (await fetch(`${server.url}/v1/lists`)).json()).error.code).toBe('route_not_found');
});

test('calls that name no version work as they always have, but cannot bring back a freed reservation', async () => {
  await start();
  const headers = { 'Idempotency-Key': 'k'.repeat(32) };
  const body = (...gifts) => JSON.stringify({ title: 'x', gifts });
  await post(`${server.url}/v1/lists`, body(gift('a')), headers);
  const list = await (await post(`${server.url}/v1/lists`, body(gift('a'), gift('b')), headers)).json();
  const api = `${server.url}/v1/lists/${list.remoteListId}`;
  const asOwner = async (url, method, sent?) => {
    const answer = await fetch(url, {
      method,
      body: sent,
      headers: { Authorization: `Bearer ${list.editSecret}` },
    });
    return (await answer.json()).gifts.map((each) => each.reserved);
  };
  expect(await (await post(`${api}/gifts/a/reservation`)).json()).toEqual({ reserved: true });
  expect(await asOwner(`${api}/gifts/a/reservation`, 'DELETE')).toEqual([false, false]);
  const stale = body(gift('a', { reserved: true }), gift('b', { reserved: true }));
  expect(await asOwner(api, 'PUT', stale)).toEqual([false, true]);
  expect(await asOwner(api, 'DELETE')).toEqual([false, true]);
});

test('a key makes a reservation repeatable and lets only its holder take it back, for good', async () => {
  await start();
  const url = `${(await publish(server.url, [gift('a')])).api}/gifts/a/reservation`;
  const [mine, yours] = ['m'.repeat(32), 'y'.repeat(32)];
  const reserve = async (key) => (await post(url, undefined, { 'Idempotency-Key': key })).status;
  const free = async (key) =>
    (await fetch(url, { method: 'DELETE', headers: { Authorization: `Bearer ${key}` } })).status;
  expect([await reserve(mine), await reserve(mine), await reserve(yours)]).toEqual([201, 201, 409]);
  expect([await free(yours), await free(''), await free(mine), await reserve(mine)]).toEqual([
    403, 403, 200, 409,
  ]);
  expect([await reserve(yours), await free(mine)]).toEqual([201, 403]);
});

test('links start with the public address when one is set', async () => {
  await start({ publicUrl: readSettings({ PUBLIC_URL: 'https://gifts.example.org/' }).publicUrl });
  const list = await publish(server.url, []);
  expect(list.url).toBe(`https://gifts.example.org/l/${list.remoteListId}`);
});

describe('rate limits', () => {
  const allowances = { ...ALLOWANCES, read: { requests: 2, seconds: 60 } };
  async function statuses(addresses) {
    const list = await publish(server.url, []);
    const answers = [];
    for (const address of addresses)
      answers.push(await fetch(list.api, { headers: { 'X-Forwarded-For': address } }));
    return answers.map((answer) => [answer.status, Number(answer.headers.get('Retry-After')) > 0].join());
  }

  test('say when to retry, and ignore the address that a caller claims', async () => {
    await start({ allowances });
    expect(await statuses(['a', 'b', 'c'])).toEqual(['200,false', '200,false', '429,true']);
  });

  test('count by the address that a trusted proxy saw', async () => {
    await start({ allowances, trustProxy: true });
    expect(await statuses(['x, a', 'y, a', 'b', 'z, a'])).toEqual([
      '200,false',
      '200,false',
      '200,false',
      '429,true',
    ]);
  });

  test('leave room for 200 guests who all reserve from one address', async () => {
    await start();
    const gifts = Array.from({ length: 200 }, (_, index) => gift(`g${index}`));
    const list = await publish(server.url, gifts);
    const seen = new Set();
    for (const { remoteId } of gifts) {
      for (const answer of [await fetch(list.api), await post(`${list.api}/gifts/${remoteId}/reservation`)]) {
        seen.add(answer.status);
        await answer.arrayBuffer();
      }
    }
    expect([...seen]).toEqual([200, 201]);
  });
});

test("the web build is served beside the API, with index.html for the app's routes", async () => {
  const web = scratchFolder();
  mkdirSync(join(web.path, '_expo'));
  writeFileSync(join(web.path, 'index.html'), 'the app');
  writeFileSync(join(web.path, '_expo', 'entry.js'), 'its code');
  await start({ webRoot: web.path });
  const get = async (path) => {
    const response = await fetch(server.url + path);
    return [response.status, response.headers.get('Cache-Control'), await response.text()];
  };
  expect(await get('/event/abc/gifts')).toEqual([200, 'no-cache', 'the app']);
  expect(await get('/_expo/entry.js')).toEqual([200, expect.stringContaining('immutable'), 'its code']);
  expect((await get('/_expo/missing.js'))[0]).toBe(404);
  expect((await get('/v1/lists/unknown'))[0]).toBe(404);
  expect((await get('/l/unknown'))[0]).toBe(404);
  web.remove();
});

test('a bad setting is named, and a blank one is left out', () => {
  expect(() => readSettings({ PORT: 'eighty' })).toThrow('PORT must be a number from 0 to 65535.');
  expect(() => readSettings({ PUBLIC_URL: 'gifts.example.org' })).toThrow(/^PUBLIC_URL must be an address/);
  expect(readSettings({ PORT: '', PUBLIC_URL: '' })).toMatchObject({ port: 8787, publicUrl: undefined });
});
