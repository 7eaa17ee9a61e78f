import { randomFillSync } from 'node:crypto';

// Slow to load, and the same for every device.
const STATELESS = ['zod', '@seating-planner/contract', '@/locales', '@/domain/event/schema'].map((name) => [
  name,
  jest.requireActual(name),
]);

/** AsyncStorage over a map. `fails` is asked before each write. */
export function fakeStorage(values = new Map(), fails = () => false) {
  const writing = (write) => async (key, value?) => {
    if (fails()) throw new Error('database or disk is full');
    write(key, value);
  };
  return {
    getItem: async (key) => values.get(key) ?? null,
    getAllKeys: async () => [...values.keys()],
    setItem: writing((key, value) => values.set(key, value)),
    removeItem: writing((key) => values.delete(key)),
  };
}

/** The app's own stores, started afresh as one phone would have them. */
export async function startDevice(storage, api = null) {
  const files = { picked: '', shared: [] };
  let app;
  jest.resetModules();
  for (const [name, module] of STATELESS) jest.doMock(name, () => module);
  jest.doMock('@react-native-async-storage/async-storage', () => storage);
  jest.doMock('expo-crypto', () => ({ getRandomValues: randomFillSync }));
  jest.doMock('@/services/deviceLanguage', () => ({ deviceLanguage: () => 'en', deviceRegion: () => null }));
  jest.doMock('@/services/network', () => ({}));
  jest.doMock('@/services/nextTurn', () => ({ nextTurn: async () => {} }));
  jest.doMock('@/services/giftShare', () => ({ giftServer: { api } }));
  jest.doMock('@/services/files', () => ({
    pickFile: async () => ({ bytes: Buffer.from(files.picked) }),
    shareText: async (name, text) => void files.shared.push({ name, text }),
    safeFileName: (name) => name,
  }));
  const stores =
    'backup backupImport dialog editing eventActions giftSharing giftStatus library persistence toast';
  for (const name of stores.split(' ')) app = { ...app, ...jest.requireActual(`@/stores/${name}`) };
  await app.loadEvents();
  return { ...app, files };
}
