import AsyncStorage from '@react-native-async-storage/async-storage';

import { readStoredEvent, writeStoredEvent } from '@/domain/event/backup';
import { addGuests } from '@/domain/guests/edits';
import { buildEvent, times } from '@/testing/buildEvent';

import { announceEdit, editEvent, putEvent, redo, removeEvent, undo } from './editing';
import { getEvent, useLibrary } from './library';
import { loadEvents, saveNow } from './persistence';
import { useToast } from './toast';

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

test("a toast's Undo goes away when it would undo a newer step", () => {
  add('Ana');
  announceEdit('event', 'Ana was added');
  add('Luis');
  expect(useToast.getState().toast).toBeNull();
});

test('a deleted event leaves storage', async () => {
  removeEvent('event');
  await saveNow();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});
