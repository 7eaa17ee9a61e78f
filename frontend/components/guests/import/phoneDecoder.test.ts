import { TextDecoder as ExpoTextDecoder } from 'expo/src/winter/TextDecoder';

import { openSheet } from '@/domain/csv/sheet';

// On a phone, Expo puts its own TextDecoder in place of the engine's.
beforeAll(() => {
  globalThis.TextDecoder = ExpoTextDecoder;
});

test("Expo's decoder reads UTF-8 and drops the byte-order mark", () => {
  const { rows } = openSheet(Buffer.from('\ufeffName\nZoé 🎉\n王𠮷'));
  expect(rows.map(({ cells }) => cells)).toEqual([['Name'], ['Zoé 🎉'], ['王𠮷']]);
});

test.each(
  Object.entries({
    'Latin-1': Buffer.from('Prénom\nZoé Roux', 'latin1'),
    'UTF-16': Buffer.from('\ufeffName\nTom', 'utf16le'),
    GBK: Buffer.from([0xd0, 0xd5, 0xc3, 0xfb, 0x0a, 0xcd, 0xf5]),
    'a cut character': Buffer.from('Name\nZoé').subarray(0, -1),
  }),
)("Expo's decoder refuses %s", (_, bytes) => {
  expect(() => openSheet(bytes)).toThrow('csvImport.refused.notUtf8');
});
