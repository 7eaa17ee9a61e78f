import { createHttpApi } from './httpApi';

const api = createHttpApi('https://gifts.test');
const answerWith = (answer) => (globalThis.fetch = jest.fn(answer));
afterEach(() => jest.useRealTimers());

test.each([
  ['answers nothing', () => new Promise(() => {})],
  ['stalls in the body', async () => ({ ok: true, json: () => new Promise(() => {}) })],
])('a server that %s is given up on after 10 seconds', async (_, answer) => {
  jest.useFakeTimers();
  const fetch = answerWith(answer);
  const settled = jest.fn();
  api.fetch('list').then(settled);
  await jest.advanceTimersByTimeAsync(9_999);
  expect(settled).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(settled).toHaveBeenCalledWith({ ok: false, code: 'timeout' });
  expect(fetch.mock.calls[0][1].signal.aborted).toBe(true);
});

test.each([
  ['no connection', () => Promise.reject(new TypeError('Network request failed'))],
  ["a hotspot's sign-in page", async () => ({ ok: true, json: async () => JSON.parse('<html>') })],
  [
    "a proxy's own 404",
    async () => ({ ok: false, status: 404, json: async () => ({ message: 'Not found' }) }),
  ],
])('%s does not pass for an answer', async (_, answer) => {
  answerWith(answer);
  expect(await api.unshare('list', 'secret')).toEqual({ ok: false, code: 'unreachable' });
});
