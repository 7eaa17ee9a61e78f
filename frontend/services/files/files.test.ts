import { getDocumentAsync } from 'expo-document-picker';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { pickFile, safeFileName, shareText } from '.';

const mockDisk = new Map();

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function File(...parts) {
    const uri = parts.join('/');
    return {
      uri,
      size: uri.startsWith('content://cloud') ? 0 : (mockDisk.get(uri)?.length ?? 0),
      bytes: async () => mockDisk.get(uri) ?? Promise.reject(new Error('No such file')),
      create: () => mockDisk.set(uri, ''),
      write: (bytes) => mockDisk.set(uri, Buffer.from(bytes).toString()),
      delete: () => mockDisk.delete(uri),
    };
  },
}));

const pick = (content, uri = 'file:///cache/picked') => {
  if (content) mockDisk.set(uri, content);
  getDocumentAsync.mockResolvedValue({
    canceled: false,
    assets: [{ uri, name: 'list.csv' }],
  });
};

beforeEach(() => mockDisk.clear());
afterEach(() => jest.restoreAllMocks());

test('any type of file can be picked, and its copy does not stay in the cache', async () => {
  pick(Uint8Array.of(65, 66));
  expect(await pickFile(2)).toEqual({ name: 'list.csv', bytes: Uint8Array.of(65, 66) });
  expect(getDocumentAsync).toHaveBeenCalledWith(expect.objectContaining({ type: '*/*' }));
  expect(mockDisk.size).toBe(0);
});

test('Android reads the file where it is, leaves it there, and limits one of unknown size', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  pick(Uint8Array.of(65, 66), 'content://cloud/document/1');
  expect((await pickFile(2)).bytes).toEqual(Uint8Array.of(65, 66));
  expect(getDocumentAsync).toHaveBeenLastCalledWith(expect.objectContaining({ copyToCacheDirectory: false }));
  await expect(pickFile(1)).rejects.toMatchObject({ key: 'common.limit.file' });
  expect(mockDisk.size).toBe(1);
});

test('cancelling the picker is no failure', async () => {
  getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickFile(2)).toBeNull();
});

test('a file that is too large or unreadable is refused', async () => {
  pick(Uint8Array.of(65, 66, 67));
  await expect(pickFile(2)).rejects.toMatchObject({ key: 'common.limit.file' });
  pick(null);
  await expect(pickFile(2)).rejects.toMatchObject({ key: 'common.fileUnreadable' });
});

test('text is shared as a named file', async () => {
  await shareText('Backup.json', '{}');
  expect(mockDisk.get('file:///cache/Backup.json')).toBe('{}');
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/Backup.json', {
    mimeType: 'application/json',
    UTI: 'public.json',
  });
  await shareText('Guests.csv', '\ufeffName');
  expect(mockDisk.get('file:///cache/Guests.csv')).toBe('\ufeffName');
  expect(shareAsync.mock.lastCall[1].mimeType).toBe('text/csv');
});

test.each([
  ['Zoé & Théo', 'Zoé Théo.pdf'],
  ['../../etc/passwd', 'etc passwd.pdf'],
  ['100% "sure"? #1\n', '100 sure 1.pdf'],
  ['王家婚礼', '王家婚礼.pdf'],
  ['💐', 'seating.pdf'],
  ['婚'.repeat(120), `${'婚'.repeat(60)}.pdf`],
])('%j makes a safe file name', (text, name) => expect(safeFileName(text, 'pdf')).toBe(name));
