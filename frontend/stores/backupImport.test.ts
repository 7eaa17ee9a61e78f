import { writeBackup, writeStoredEvent } from '@/domain/event/backup';
import { buildEvent, times } from '@/testing/buildEvent';
import { fakeStorage, startDevice } from '@/testing/devices';

const event = (id, name = id, parts = {}) => buildEvent({ event: { id, name }, ...parts });
const stored = (...docs) => new Map(docs.map((doc) => [`event:${doc.event.id}`, writeStoredEvent(doc)]));
const names = (app) =>
  app
    .allEvents()
    .map((doc) => doc.event.name)
    .sort();
const share = (remoteListId) => ({
  eventId: 'a',
  remoteListId,
  editSecret: 'the-secret',
  publishedAt: '2027-01-01T00:00:00Z',
  lastSyncedAt: '2027-01-01T00:00:00Z',
});

/** Runs `action`, gives each dialog the next of `answers`, and returns what the dialogs said. */
async function answering(app, action, ...answers) {
  const said = [];
  const stop = app.useDialog.subscribe(({ waiting: [question] }) => {
    if (!question) return;
    said.push(`${question.title} ${question.message}`);
    question.settle(answers.shift() ?? null);
  });
  await action();
  stop();
  return said;
}

async function importChoosing(app, docs, choices = {}) {
  app.files.picked = writeBackup(docs);
  await app.importBackup();
  const { rows } = app.useImport.getState();
  for (const row of rows ?? []) app.chooseImport(row, choices[row.doc.event.id] ?? row.choice);
  if (rows) await app.finishImport();
  return rows;
}

test('by default only what the device lacks is imported, and an identical event offers no choice', async () => {
  const app = await startDevice(fakeStorage(stored(event('a', 'Newer'), event('b'))));
  const rows = await importChoosing(app, [event('a'), event('b'), event('c')]);
  expect(rows.map((row) => [row.choice, row.isIdentical])).toEqual([
    ['skip', false],
    ['skip', true],
    ['take', false],
  ]);
  expect([names(app), app.useToast.getState().toast.message]).toEqual([
    ['Newer', 'b', 'c'],
    '1 event imported',
  ]);
});

test('a Replace is undone, and asks first when the event was edited since', async () => {
  const mine = event('a', 'Mine', { guests: times(3) });
  const storage = fakeStorage(stored(mine));
  const app = await startDevice(storage);
  await importChoosing(app, [event('a', 'Old', { giftShare: share('list') })], { a: 'take' });
  app.editEvent('a', 'Clear', (doc) => ({ ...doc, room: { width: 100, depth: 100 } }));
  const undo = app.useToast.getState().toast.action.onPress;
  expect([await answering(app, undo), names(app)]).toEqual([
    [expect.stringContaining('will be lost')],
    ['Old'],
  ]);
  await answering(app, undo, 'yes');
  expect((await startDevice(storage)).allEvents()).toEqual([mine]);
});

test('a Replace keeps the live link and its gifts, and with no link frees no gift', async () => {
  const live = event('a', 'Mine', { gifts: [{ reserved: true }], giftShare: share('live') });
  for (const giftShare of [null, share('live'), share('older')]) {
    const app = await startDevice(fakeStorage(stored(live)));
    await importChoosing(app, [event('a', 'Old', { gifts: times(2), giftShare })], { a: 'take' });
    expect(app.getEvent('a')).toMatchObject({
      event: { name: 'Old' },
      gifts: live.gifts,
      giftShare: share('live'),
    });
  }
  const app = await startDevice(fakeStorage(stored({ ...live, giftShare: null })));
  await importChoosing(app, [event('a', 'Old', { gifts: times(2) })], { a: 'take' });
  expect(app.getEvent('a').gifts.map((gift) => gift.reserved)).toEqual([true, false]);
});

test.each([
  ['once', (write, first) => write === first],
  ['from then on', (write, first) => write >= first],
])('a write that fails %s at any step of an import leaves the device as it was', async (_, fails) => {
  const before = stored(event('a', 'Mine'), event('b', 'Mine too'));
  const backup = [event('a', 'Old'), event('b', 'Older'), event('c'), event('d')];
  let failures = 0;
  for (let first = 0; ; first++) {
    const values = new Map(before);
    let write = 0;
    const app = await startDevice(fakeStorage(values, () => fails(write++, first)));
    const said = await answering(app, () => importChoosing(app, backup, { a: 'take', b: 'take' }));
    const restarted = await startDevice(fakeStorage(values));
    if (said.length === 0) {
      expect([names(restarted), failures > 8]).toEqual([['Old', 'Older', 'c', 'd'], true]);
      return;
    }
    failures++;
    expect([said, app.useToast.getState().toast]).toEqual([
      [expect.stringContaining('Nothing was imported')],
      null,
    ]);
    expect([names(app), names(restarted)]).toEqual(Array(2).fill(['Mine', 'Mine too']));
    // The next write must not bring any of it to light.
    restarted.putEvent(event('e'));
    await restarted.saveNow();
    expect(names(await startDevice(fakeStorage(values)))).toEqual(['Mine', 'Mine too', 'e']);
  }
});

test('an event that cannot be opened is named as left out, and its exported data imports with a repair', async () => {
  const broken = {
    ...event('a', 'Gala', { tables: [{}], guests: [{ tableId: 't1', seatIndex: 0 }] }),
    tables: [],
  };
  const app = await startDevice(fakeStorage(stored(broken, event('b'))));
  expect(await answering(app, app.exportBackup)).toEqual([
    expect.stringContaining('1 event will not be in the backup'),
  ]);
  await app.exportUnreadable('a');

  const other = await startDevice(fakeStorage());
  other.files.picked = app.files.shared[0].text;
  await other.importBackup();
  expect(other.useImport.getState().rows[0].dropped.seats).toBe(1);
  await other.finishImport();
  expect(await answering(app, () => app.repairUnreadable('a'), 'yes')).toEqual([
    expect.stringContaining('drops 1 guest’s seat.'),
  ]);
  expect(app.getEvent('a')).toEqual(other.getEvent('a'));
  expect(app.getEvent('a').guests).toMatchObject([{ tableId: null }]);
});

test('one event is exported alone, with its key only when that is asked for', async () => {
  const doc = event('a', 'Gala', { giftShare: share('list') });
  const app = await startDevice(fakeStorage(stored(doc, event('b'))));
  for (const answer of [null, 'without', 'with']) await answering(app, () => app.exportEvent(doc), answer);
  expect(app.files.shared.map(({ text }) => text)).toEqual([
    writeBackup([{ ...doc, giftShare: null }]),
    writeBackup([doc]),
  ]);
});
