import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

import { defaultExportSettings } from '@/domain/documents/settings';
import { buildEvent } from '@/testing/buildEvent';

import { exportDocument } from '.';

const mockMove = jest.fn();
const mockWrite = jest.fn();
jest.mock('expo-print', () => ({ printAsync: jest.fn(), printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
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
const settings = { ...defaultExportSettings('fr'), document: 'placeCards' };
const NAMED = 'file:///cache/Marque-places - Ana Luis.pdf';

beforeEach(() => {
  jest.clearAllMocks();
  printToFileAsync.mockResolvedValue({ uri: 'file:///cache/Print/random.pdf' });
});

test.each([
  ['A4', 'portrait', 595, 842],
  ['A4', 'landscape', 842, 595],
  ['A3', 'portrait', 842, 1191],
  ['A3', 'landscape', 1191, 842],
])('%s %s is %i by %i points, with no margins or text zoom', async (paper, orientation, width, height) => {
  await exportDocument(doc, { ...settings, paper, orientation }, 'share');
  expect(printToFileAsync).toHaveBeenCalledWith({
    html: expect.stringContaining(`@page{size:${paper} ${orientation};margin:0}`),
    base64: true,
    width,
    height,
    margins: { top: 0, right: 0, bottom: 0, left: 0 },
    textZoom: 100,
  });
});

test('the PDF holds its fonts and is shared under a safe name in its own language', async () => {
  await exportDocument(doc, settings, 'share');
  expect(printToFileAsync.mock.calls[0][0].html).toContain('url(data:font/ttf;base64,Rk9OVA==)');
  expect(mockMove).toHaveBeenCalledWith('file:///cache/Print/random.pdf', NAMED, { overwrite: true });
  expect(shareAsync).toHaveBeenCalledWith(NAMED, { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' });
});

test('a PDF printed to a folder that the app may not read is still shared', async () => {
  printToFileAsync.mockResolvedValue({ uri: 'file:///host/Print/random.pdf', base64: 'UERG' });
  await exportDocument(doc, settings, 'share');
  expect(mockWrite).toHaveBeenCalledWith(NAMED, 'UERG', { encoding: 'base64' });
  expect(shareAsync).toHaveBeenCalledWith(NAMED, expect.anything());
});

test('cancelling the print dialog is no failure, but a failed job is', async () => {
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await expect(exportDocument(doc, settings, 'print')).resolves.toBeUndefined();
  expect(printAsync).toHaveBeenCalledWith({ uri: NAMED, orientation: 'portrait' });

  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINTING_JOB_FAILED' });
  await expect(exportDocument(doc, settings, 'print')).rejects.toEqual({ code: 'ERR_PRINTING_JOB_FAILED' });
});
