import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { createFileSharing } from './file-sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: Object.assign(jest.fn(), { pickFileAsync: jest.fn() }),
}));

const REPORT = { fileName: 'report.txt', mimeType: 'text/plain', text: 'Model: AVR-X2700H' };

function stubWrite(write) {
  File.mockImplementation((...segments) => ({ uri: segments.join('/'), create: jest.fn(), write }));
}

function stubPickedFile(size) {
  const file = { size, text: jest.fn(async () => '{}') };
  File.pickFileAsync.mockResolvedValue({ canceled: false, result: file });
  return file;
}

beforeEach(() => jest.clearAllMocks());

test('writes the text to the cache and shares that file', async () => {
  const write = jest.fn();
  stubWrite(write);
  await createFileSharing().shareFile(REPORT);
  expect(write).toHaveBeenCalledWith('Model: AVR-X2700H');
  expect(shareAsync).toHaveBeenCalledWith('file:///cache/report.txt', { mimeType: 'text/plain' });
});

test('rejects without opening the share sheet when the write fails', async () => {
  stubWrite(() => {
    throw new Error('no space left');
  });
  await expect(createFileSharing().shareFile(REPORT)).rejects.toThrow('no space left');
  expect(shareAsync).not.toHaveBeenCalled();
});

test('reads a picked file of exactly the maximum size', async () => {
  stubPickedFile(100);
  expect(await createFileSharing().pickFile(100)).toEqual({ status: 'picked', text: '{}' });
});

test('does not read a file over the maximum size', async () => {
  const file = stubPickedFile(101);
  expect(await createFileSharing().pickFile(100)).toEqual({ status: 'tooLarge' });
  expect(file.text).not.toHaveBeenCalled();
});

test('reports a dismissed picker as canceled', async () => {
  File.pickFileAsync.mockResolvedValue({ canceled: true, result: null });
  expect(await createFileSharing().pickFile(100)).toEqual({ status: 'cancelled' });
});

test('passes the accepted types as an array', async () => {
  stubPickedFile(100);
  await createFileSharing().pickFile(100);
  expect(File.pickFileAsync).toHaveBeenCalledWith({ mimeTypes: ['*/*'] });
});
