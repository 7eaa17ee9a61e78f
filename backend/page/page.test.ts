import { gift, publish, startTestServer } from '../testing/servers';

let server;
beforeAll(async () => (server = await startTestServer()));
afterAll(() => server.stop());

const read = async (url, init?) => (await fetch(url, init)).text();

/** Taps Reserve, and returns the means to confirm. */
async function choose(list, remoteId) {
  const [, receipt] = (await read(`${list.url}?gift=${remoteId}`)).match(/name="receipt" value="(.+?)"/);
  return () => read(list.url, { method: 'POST', body: new URLSearchParams({ gift: remoteId, receipt }) });
}

test('choosing reserves nothing until it is confirmed', async () => {
  const list = await publish(server.url, [gift('a')]);
  const isReserved = async () => JSON.parse(await read(list.api)).gifts[0].reserved;
  const confirm = await choose(list, 'a');
  expect(await isReserved()).toBe(false);
  expect(await confirm()).toContain('Thank you!');
  expect(await isReserved()).toBe(true);
});

test('the loser of a race is told so, and a winner who taps twice is not', async () => {
  const list = await publish(server.url, [gift('a')]);
  const [first, second] = [await choose(list, 'a'), await choose(list, 'a')];
  expect(await first()).toContain('Thank you!');
  expect(await second()).toContain('Someone else reserved this gift');
  expect(await first()).toContain('Thank you!');
  expect(await read(`${list.url}?gift=a`)).toContain('If that was not you');
});

test('a guest takes a reservation back from the same browser, and the address tells others nothing', async () => {
  const list = await publish(server.url, [gift('a'), gift('b')]);
  const send = (step, remoteId, receipt, Cookie = '') =>
    fetch(list.url, {
      method: 'POST',
      headers: { Cookie },
      body: new URLSearchParams({ step, gift: remoteId, receipt }),
    });
  const cookieOf = (response) => response.headers.get('Set-Cookie').split(';')[0];
  const [first, second] = ['1'.repeat(32), '2'.repeat(32)];
  const reserved = await send('reserve', 'b', second, cookieOf(await send('reserve', 'a', first)));
  expect(reserved.url).toBe(list.url);
  expect(reserved.headers.get('Set-Cookie')).toContain(`Path=/l/${list.remoteListId}; HttpOnly`);
  const own = await read(list.url, { headers: { Cookie: cookieOf(reserved) } });
  expect(own.match(/Take back my reservation/g)).toHaveLength(2);
  expect(await read(`${list.url}?gift=a&receipt=${first}`)).not.toMatch(/for you to give|Take back/);

  const reservations = async () => JSON.parse(await read(list.api)).gifts.map((each) => each.reserved);
  await send('free', 'a', second);
  expect(await (await send('askBack', 'a', first)).text()).toContain('Yes, take it back');
  expect(await reservations()).toEqual([true, true]);
  expect(await (await send('free', 'a', first)).text()).toContain('was taken back');
  expect(await reservations()).toEqual([false, true]);
});

test('a link with a trailing slash opens the list', async () => {
  const list = await publish(server.url, [gift('a')]);
  expect(await read(`${list.url}/`)).toContain('Gift a');
});

test('a gift or a list that goes while the guest decides is explained', async () => {
  const list = await publish(server.url, [gift('a')]);
  const confirm = await choose(list, 'a');
  const headers = { Authorization: `Bearer ${list.editSecret}` };
  await fetch(list.api, { method: 'PUT', headers, body: JSON.stringify({ title: 'x', gifts: [] }) });
  expect(await confirm()).toContain('no longer on the list');
  await fetch(list.api, { method: 'DELETE', headers });
  expect(await confirm()).toContain('This gift list is gone');
});

test('gift text stays text, and only web addresses are links', async () => {
  const markup = '"><img src=x>';
  const gifts = [
    gift(markup, { title: markup, note: markup, url: 'javascript:alert(1)' }),
    gift('b', { url: 'https://shop.example@other.example/"onclick="x' }),
  ];
  const page = await read((await publish(server.url, gifts, markup)).url);
  expect(page).not.toMatch(/<img|"onclick/);
  expect([...page.matchAll(/<a href="(.{6}).*?>(.*?)</g)].map((match) => match.slice(1))).toEqual([
    ['https:', 'other.example'],
  ]);
});

test.each([
  ['fr-CA,fr;q=0.9,en;q=0.8', 'fr', '12,50'],
  ['de-DE,es-MX;q=0.7,en;q=0.2', 'es', '12,50'],
  ['zh-CN,zh;q=0.9', 'zh-Hans', '12.50'],
  ['ja', 'en', '12.50'],
])('a browser that asks for %s gets %s', async (accepted, language, price) => {
  const list = await publish(server.url, [gift('a', { price: 12.5 })]);
  const page = await read(list.url, { headers: { 'Accept-Language': accepted } });
  expect(page).toContain(`<html lang="${language}">`);
  expect(page).toContain(price);
});

test('every page forbids scripts, referrers and indexing, and sets no cookie', async () => {
  for (const url of [(await publish(server.url, [])).url, `${server.url}/l/unknown`]) {
    const { headers } = await fetch(url);
    expect(headers.get('Content-Security-Policy')).toMatch(/^default-src 'none'; style-src 'sha256-/);
    expect(headers.get('Referrer-Policy')).toBe('no-referrer');
    expect(headers.get('X-Robots-Tag')).toContain('noindex');
    expect(headers.get('Set-Cookie')).toBeNull();
  }
});
