import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { settingsInUse } from '@/domain/documents/settings';
import { buildEvent, times } from '@/testing/buildEvent';

import { exportDocument, waysOut } from '.';

const mockMove = jest.fn();
const mockWrite = jest.fn();
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('../deviceLanguage', () => ({ deviceRegion: () => 'US' }));
jest.mock('../nextTurn', () => ({ nextTurn: async () => {} }));
jest.mock('expo-font', () => ({ loadAsync: async () => {} }));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///font.ttf' }) }) },
}));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: function File(...parts) {
    const uri = parts.join('/');
    return {
      uri,
      exists: uri.startsWith('file:///cache/'),
      write: (...content) => mockWrite(uri, ...content),
      base64: async () => 'Rk9OVA==',
      move: async (to, options) => mockMove(uri, to.uri, options),
    };
  },
}));

const doc = buildEvent({ event: { name: '../Ana/Luis' }, guests: [{}] });
const settings = { ...settingsInUse(null, 'fr'), document: 'placeCards' };
const NAMED = 'file:///cache/Marque-places - Ana Luis.pdf';
const make = (chosen, delivery, event = doc, run = {}) =>
  exportDocument(event, chosen, delivery, { signal: new AbortController().signal, onProgress() {}, ...run });

beforeEach(() => {
  jest.restoreAllMocks();
  jest.clearAllMocks();
  printToFileAsync.mockResolvedValue({ uri: 'file:///cache/Print/random.pdf' });
});

test.each([
  ['A4', 'portrait', 595, 842],
  ['A4', 'landscape', 842, 595],
  ['A3', 'portrait', 842, 1191],
  ['A3', 'landscape', 1191, 842],
  ['Letter', 'portrait', 612, 792],
  ['Tabloid', 'landscape', 1224, 792],
])('%s %s is %i by %i points, with no margins or text zoom', async (paper, orientation, width, height) => {
  await make({ ...settings, paper, orientation }, 'share');
  expect(printToFileAsync).toHaveBeenCalledWith({
    html: expect.stringContaining(
      `@page{size:${paper === 'Tabloid' ? `${width}pt ${height}pt` : `${paper} ${orientation}`};margin:0}`,
    ),
    base64: true,
    width,
    height,
    margins: { top: 0, right: 0, bottom: 0, left: 0 },
    textZoom: 100,
  });
});

test('the PDF holds its fonts and is shared under a safe name in its own language', async () => {
  await make(settings, 'share');
  expect(printToFileAsync.mock.calls[0][0].html).toContain('url(data:font/ttf;base64,Rk9OVA==)');
  expect(mockMove).toHaveBeenCalledWith('file:///cache/Print/random.pdf', NAMED, { overwrite: true });
  expect(shareAsync).toHaveBeenCalledWith(NAMED, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
});

test('a PDF printed to a folder that the app may not read is still shared', async () => {
  printToFileAsync.mockResolvedValue({ uri: 'file:///host/Print/random.pdf', base64: 'UERG' });
  await make(settings, 'share');
  expect(mockWrite).toHaveBeenCalledWith(NAMED, 'UERG', { encoding: 'base64' });
  expect(shareAsync).toHaveBeenCalledWith(NAMED, expect.anything());
});

test('cancelling the print dialog is no failure, but a failed job is', async () => {
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await expect(make(settings, 'print')).resolves.toBeUndefined();
  expect(printAsync).toHaveBeenCalledWith({ uri: NAMED, orientation: 'portrait' });

  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINTING_JOB_FAILED' });
  await expect(make(settings, 'print')).rejects.toEqual({ code: 'ERR_PRINTING_JOB_FAILED' });
});

test('on iOS, whose dialog starts two-sided, cards are printed with blank backs and shared without', async () => {
  const party = buildEvent({ guests: times(9) });
  expect(waysOut(settings).deliveries).toEqual(['print', 'share']);
  await make(settings, 'print', party);
  await make(settings, 'share', party);
  await make({ ...settings, document: 'alphabetical' }, 'print', buildEvent({ guests: times(120) }));
  const inked = printToFileAsync.mock.calls.map(([{ html }]) =>
    html
      .split('<section>')
      .slice(1)
      .map((page) => page.includes('<text')),
  );
  expect(inked).toEqual([
    [true, false, true, false, true],
    [true, true, true],
    [true, true],
  ]);
});

test('on Android, whose dialog starts on the usual paper, another size is shared and its printing explained', () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  expect(waysOut(settingsInUse(null, 'en', 'US')).needsPaperChosen).toBe(false);
  expect(waysOut({ ...settings, paper: 'Tabloid' })).toEqual({
    deliveries: ['share', 'print'],
    blankBacks: false,
    needsPaperChosen: true,
  });
});

test('a run that is cancelled opens no dialog, even once the PDF is being written', async () => {
  const early = new AbortController();
  early.abort();
  await make(settings, 'share', doc, { signal: early.signal });
  expect(printToFileAsync).not.toHaveBeenCalled();

  const late = new AbortController();
  printToFileAsync.mockImplementationOnce(async () => {
    late.abort();
    return { uri: 'file:///cache/Print/random.pdf' };
  });
  await make(settings, 'share', doc, { signal: late.signal });
  expect(printToFileAsync).toHaveBeenCalledTimes(1);
  expect(shareAsync).not.toHaveBeenCalled();
});
