import { readFileSync } from 'node:fs';
import { join } from 'node:path';

import AsyncStorage from '@react-native-async-storage/async-storage';

import { readBackup, readStoredEvent, writeBackup, writeStoredEvent } from '@/domain/event/backup';
import { addGuests } from '@/domain/guests/edits';
import { readPreferences, writePreferences } from '@/services/preferenceStorage';
import { buildEvent, times } from '@/testing/buildEvent';

import { announceEdit, editEvent, putEvent, redo, removeEvent, undo } from './editing';
import { duplicate } from './eventActions';
import { getEvent, useLibrary } from './library';
import { hasUnsaved, loadEvents, saveNow } from './persistence';
import { setPreferences } from './preferences';
import { hideToast, useToast } from './toast';

const add = (firstName, more = {}) =>
  editEvent('event', `Add ${firstName}`, (doc) => addGuests(doc, [{ firstName, ...more }]));
const names = (doc) => doc.guests.map((guest) => guest.firstName);
const storedNames = async () => names(readStoredEvent(await AsyncStorage.getItem('event:event')));
const write = AsyncStorage.setItem.getMockImplementation();

beforeEach(async () => {
  AsyncStorage.setItem.mockImplementation(write);
  await saveNow();
  await AsyncStorage.clear();
  useLibrary.setState(useLibrary.getInitialState());
  hideToast();
  putEvent(buildEvent());
  await saveNow();
});

test('each change is stored, and so are undo and redo', async () => {
  add('Ana');
  add('Luis');
  undo('event');
  await saveNow();
  expect(await storedNames()).toEqual(['Ana']);
  redo('event');
  await saveNow();
  expect(await storedNames()).toEqual(['Ana', 'Luis']);
});

test('a slow write is never overtaken by a later one', async () => {
  let finish;
  const started = new Promise((notify) => {
    AsyncStorage.setItem.mockImplementationOnce(async (key, text) => {
      await new Promise((resolve) => notify((finish = resolve)));
      await write(key, text);
    });
  });
  add('Ana');
  await started;
  add('Luis');
  finish();
  await saveNow();
  expect(await storedNames()).toEqual(['Ana', 'Luis']);
});

test('a failed write keeps the state in memory and is reported until a retry stores it', async () => {
  AsyncStorage.setItem.mockRejectedValue(new Error('database or disk is full'));
  add('Ana');
  expect(await saveNow()).toBe(false);
  expect(names(getEvent('event'))).toEqual(['Ana']);
  expect(await storedNames()).toEqual([]);

  AsyncStorage.setItem.mockImplementation(write);
  expect(await saveNow()).toBe(true);
  expect(await storedNames()).toEqual(['Ana']);
});

test('an unreadable document is reported and left alone, and the others open', async () => {
  const newer = JSON.stringify({ schemaVersion: 99 });
  await AsyncStorage.multiSet([
    ['event:cut', '{"schemaVersion":1,"eve'],
    ['event:newer', newer],
  ]);
  await loadEvents();
  add('Ana');
  await saveNow();
  const { events, unreadable } = useLibrary.getState();
  expect([...events.keys()]).toEqual(['event']);
  expect(unreadable.get('cut').key).toBe('backup.refused.cutOff');
  expect(unreadable.get('newer').key).toBe('backup.refused.newer');
  expect(await AsyncStorage.getItem('event:newer')).toBe(newer);
});

test('an edit that would make the event too large to read back is refused', async () => {
  const note = { notes: '字'.repeat(1000) };
  let count = 560;
  while (
    Buffer.byteLength(writeStoredEvent(buildEvent({ guests: times(count + 1, () => note) }))) <= 1_800_000
  )
    count++;
  putEvent(buildEvent({ guests: times(count, () => note) }));
  expect(add('One more guest', note)).toBe('refused');
  expect(useToast.getState().toast.message).toContain('1.8 MB');
  expect(getEvent('event').guests).toHaveLength(count);
});

test('history keeps the last 50 steps and skips edits that change nothing', () => {
  for (let n = 0; n < 55; n++) add(`Guest ${n}`);
  expect(editEvent('event', 'Nothing', (doc) => ({ ...doc, guests: [...doc.guests] }))).toBe('unchanged');
  for (let n = 0; n < 55; n++) undo('event');
  expect(getEvent('event').guests).toHaveLength(5);
});

test("a toast's Undo goes away when it would undo a newer step", async () => {
  add('Ana');
  announceEdit('event', 'Ana was added');
  await saveNow();
  expect(useToast.getState().toast.message).toBe('Ana was added');
  add('Luis');
  expect(useToast.getState().toast).toBeNull();
  announceEdit('event', 'Luis was added');
  add('Mei');
  await saveNow();
  expect(useToast.getState().toast).toBeNull();
});

test('nothing is said to be done that is not stored', async () => {
  AsyncStorage.setItem.mockRejectedValue(new Error('database or disk is full'));
  add('Ana');
  announceEdit('event', 'Ana was added');
  duplicate(getEvent('event'));
  undo('event');
  await saveNow();
  expect([useToast.getState().toast, hasUnsaved()]).toEqual([null, true]);
});

test('edits of one run are one step, which undo and redo take whole', () => {
  const type = (firstName) =>
    editEvent('event', 'Rename', (doc) => ({ ...doc, guests: [{ ...doc.guests[0], firstName }] }), 'name');
  add('Ana');
  for (const name of ['Anab', 'Ana', 'L', 'Lu']) type(name);
  undo('event');
  expect(names(getEvent('event'))).toEqual(['Ana']);
  redo('event');
  expect(names(getEvent('event'))).toEqual(['Lu']);
  undo('event');
  undo('event');
  expect(names(getEvent('event'))).toEqual([]);
});

test('names that the app gave follow the language, through undo too, and that is no edit', async () => {
  putEvent(buildEvent({ tables: [{}] }));
  editEvent('event', 'Delete', (doc) => ({ ...doc, tables: [] }));
  setPreferences({ language: 'es' });
  undo('event');
  expect(getEvent('event').tables[0].name).toBe('Mesa 1');
  await saveNow();
  setPreferences({ language: 'en' });
  expect([getEvent('event').tables[0].name, hasUnsaved()]).toEqual(['Table 1', false]);
});

test('a setting is saved without undoing one that another tab set', async () => {
  await writePreferences({});
  await AsyncStorage.setItem('preferences', '{"appearance":"dark"}');
  setPreferences({ language: 'en' });
  await writePreferences({});
  expect(await readPreferences()).toMatchObject({ appearance: 'dark', language: 'en' });
});

test('an event that version 1 stored at the size limit opens and takes an edit', async () => {
  const v1 = JSON.parse(readFileSync(join(__dirname, '../domain/event/fixtures/stored-event-v1.json')));
  const extra = (n, notes) => ({ ...v1.guests.find((guest) => !guest.tableId), id: `extra${n}`, notes });
  const sized = (length) =>
    JSON.stringify({ ...v1, guests: [...v1.guests, ...times(2900, (n) => extra(n, 'x'.repeat(length)))] });
  const text = sized(Math.floor((1_800_000 - Buffer.byteLength(sized(0))) / 2900));
  expect(Buffer.byteLength(text)).toBeGreaterThan(1_797_000);
  await AsyncStorage.setItem(`event:${v1.event.id}`, text);
  await loadEvents();
  expect(editEvent(v1.event.id, 'Add', (doc) => addGuests(doc, [{ firstName: 'Ana' }]))).toBe('changed');
  expect(readBackup(Buffer.from(writeBackup([getEvent(v1.event.id)])))).toEqual([getEvent(v1.event.id)]);
});

test('a deleted event leaves storage', async () => {
  removeEvent('event');
  await saveNow();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
