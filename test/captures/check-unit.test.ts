import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { settlePromise } from '../support/connected-runtime';
import { formatXml } from '../support/http-stand-in';
import { readCaptureUnits } from './capture-unit';
import { checkUnit } from './check-unit';

const TRANSCRIPT = 'PWON\nZMON\nMV425\nZ2OFF\nSSFUNBD Films  \nSSSODBD USE\nSSSODCD DEL\n';
const STATUS_PAGE = formatXml({
  item: { Power: { value: 'ON' }, MasterVolume: { value: '-70.0' } },
});

function checkFiles(files) {
  jest.useFakeTimers();
  return settlePromise(checkUnit({ name: 'unit', files }));
}

test('replays a transcript', async () => {
  expect(await checkFiles({ 'port23.txt': TRANSCRIPT })).toMatchObject({
    status: 'passed',
    summary: expect.stringMatching(/over port 23: .*zones 2, inputs 1 of 2 visible, dB scale/),
  });
});

test('replays a status page beside an HTML error page', async () => {
  const result = await checkFiles({
    'Deviceinfo.xml': '<html>Not defined</html>',
    'formMainZone_MainZoneXmlStatus.xml': STATUS_PAGE,
  });
  expect(result).toMatchObject({
    status: 'passed',
    summary: expect.stringMatching(/and HTTP: .*CD scale to 60/),
  });
});

test('fails a unit whose stated input the app lacks', async () => {
  const { mismatches } = await checkFiles({ 'port23.txt': `${TRANSCRIPT}SSSOD42 USE\n` });
  expect(mismatches).toEqual(['port 23, connection test: input 42 is missing']);
});

test('fails a stated field that contradicts the profile', async () => {
  const fields = { ModelName: '*AVR-X2000', DeviceZones: 3 };
  expect(await checkFiles({ 'reported-fields.json': JSON.stringify(fields) })).toEqual({
    status: 'failed',
    summary: expect.stringContaining('not replayed'),
    mismatches: ['stated model *AVR-X2000: zoneCount is 2, expected 3'],
  });
});

test('does not replay an edited file', async () => {
  expect((await checkFiles({ 'port23-hand-edited.txt': TRANSCRIPT })).status).toBe('skipped');
});

test('names a damaged file', async () => {
  const { mismatches } = await checkFiles({ 'port23-queries.json': '{' });
  expect(mismatches).toEqual([expect.stringContaining('port23-queries.json is not valid JSON')]);
});

test('refuses a missing directory', () => {
  expect(() => readCaptureUnits(path.join(__dirname, 'missing'))).toThrow('does not exist');
});

test('refuses an empty directory', () => {
  const directory = mkdtempSync(path.join(tmpdir(), 'captures-'));
  try {
    expect(() => readCaptureUnits(directory)).toThrow('is empty');
  } finally {
    rmSync(directory, { recursive: true });
  }
});
