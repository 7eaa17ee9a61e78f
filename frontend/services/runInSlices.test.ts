import { runInSlices } from './runInSlices';

let clock;
let idleCallbacks;

beforeEach(() => {
  clock = 0;
  idleCallbacks = [];
  jest.spyOn(performance, 'now').mockImplementation(() => clock);
  globalThis.requestIdleCallback = (callback) => idleCallbacks.push(callback);
});
afterEach(() => jest.restoreAllMocks());

function* fourMsSteps(count) {
  for (let step = 1; step <= count; step++) {
    clock += 4;
    yield step / count;
  }
  return 'done';
}

async function beIdle() {
  idleCallbacks.shift()();
  await Promise.resolve();
}

test('work goes on only when the phone is idle, and for part of a frame at a time', async () => {
  const progress = [];
  const result = runInSlices(fourMsSteps(6), new AbortController().signal, (value) => progress.push(value));
  await Promise.resolve();
  expect(clock).toBe(0);
  await beIdle();
  expect([clock, progress]).toEqual([12, [0.5]]);
  await beIdle();
  await beIdle();
  expect(await result).toBe('done');
});

test('a cancelled run does no more work and gives no result', async () => {
  const controller = new AbortController();
  const result = runInSlices(fourMsSteps(6), controller.signal, () => {});
  await beIdle();
  controller.abort();
  await beIdle();
  expect([await result, clock]).toEqual([null, 12]);
});

test('long work lets go of the thread now and then, so that iOS fires its timers', async () => {
  jest.useFakeTimers({ doNotFake: ['performance', 'requestIdleCallback'] });
  const result = runInSlices(fourMsSteps(40), new AbortController().signal, () => {});
  while (idleCallbacks.length > 0) await beIdle();
  expect(clock).toBe(108);
  await jest.advanceTimersByTimeAsync(1);
  while (idleCallbacks.length > 0) await beIdle();
  expect(await result).toBe('done');
  jest.useRealTimers();
});
