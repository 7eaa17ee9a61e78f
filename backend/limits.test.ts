import { readdirSync, statSync } from 'node:fs';
import { join } from 'node:path';

import { networkOf } from './rateLimit';
import { readSettings } from './settings';
import { gift, publish, startTestServer } from './testing/servers';

let server;
afterEach(() => server?.stop());

const gifts = (count) =>
  Array.from({ length: count }, (_, n) => gift(`g${n}`, { note: 'n'.repeat(1000), url: 'u'.repeat(1100) }));

async function send(url, method, body?, headers = {}) {
  const response = await fetch(url, { method, headers, body: body && JSON.stringify(body) });
  const { error } = await response.json();
  return { status: response.status, code: error?.code, wait: Number(response.headers.get('Retry-After')) };
}

/** Publishes large lists until one is refused. */
async function fill(headers?) {
  for (let attempt = 0; attempt < 60; attempt++) {
    const answer = await send(`${server.url}/v1/lists`, 'POST', { title: 'x', gifts: gifts(300) }, headers);
    if (answer.status !== 201) return answer;
  }
}

async function expectOnlyGrowthRefused(list, status) {
  const owner = { Authorization: `Bearer ${list.editSecret}` };
  const update = (count) => send(list.api, 'PUT', { title: 'Ana & Luis', gifts: gifts(count) }, owner);
  expect((await update(300)).status).toBe(status);
  expect((await (await fetch(list.api)).json()).gifts).toHaveLength(2);
  expect((await send(`${list.api}/gifts/g0/reservation`, 'POST')).status).toBe(201);
  expect((await send(`${list.api}/gifts/g0/reservation`, 'DELETE', undefined, owner)).status).toBe(200);
  expect((await update(1)).status).toBe(200);
  expect((await send(list.api, 'DELETE', undefined, owner)).status).toBe(200);
}

test('by default one address adds less than 50 MB of files in a day, and others carry on', async () => {
  server = await startTestServer({ trustProxy: true });
  const list = await publish(server.url, gifts(2));
  expect(await fill()).toEqual({
    status: 429,
    code: 'daily_limit_reached',
    wait: expect.closeTo(86_400, -3),
  });
  const sizes = readdirSync(server.folder).map((file) => statSync(join(server.folder, file)).size);
  expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(50e6);
  await expectOnlyGrowthRefused(list, 429);
  const body = { title: 'x', gifts: gifts(300) };
  expect((await send(`${server.url}/v1/lists`, 'POST', body, { 'X-Forwarded-For': 'other' })).status).toBe(
    201,
  );
});

test('a full database refuses new data and deletes nothing', async () => {
  server = await startTestServer({ databaseBytes: readSettings({ DATABASE_MB: '3' }).databaseBytes });
  const list = await publish(server.url, gifts(2));
  expect(await fill()).toMatchObject({ status: 507, code: 'server_full' });
  await expectOnlyGrowthRefused(list, 507);
});

test('the addresses of one IPv6 network count as one', () => {
  const networks = [
    '2001:db8::1',
    '2001:0DB8:0:0:a:b:c:d',
    '2001:db8:0:1::1',
    '::ffff:192.0.2.1',
    '::ffff:192.0.2.2',
  ];
  expect(new Set(networks.map(networkOf)).size).toBe(4);
  expect(networkOf(networks[0])).toBe(networkOf(networks[1]));
});
