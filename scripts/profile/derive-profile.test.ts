import { createReportFile } from '../../src/actions/diagnostics/diagnostic-report';
import { MODELS } from '../../src/demo/models';
import { createConnectedRuntime } from '../../test/support/connected-runtime';
import { createReport } from '../../test/support/diagnostic-report';
import { deriveProfile, listWarnings } from './derive-profile';
import { parseReport } from './parse-report';

const SOURCES = ['https://example.org/report'];

async function createReportText(simulatorOptions = {}) {
  const context = await createConnectedRuntime({ model: MODELS.nr1711, ...simulatorOptions });
  return createReportFile(await createReport(context)).text;
}

async function readReport(simulatorOptions = {}) {
  return parseReport(await createReportText(simulatorOptions));
}

test("turns an unlisted model's report into a profile", async () => {
  expect(deriveProfile(await readReport(), SOURCES)).toEqual({
    id: 'nr1711',
    models: ['NR1711'],
    brand: 'Marantz',
    isVerified: true,
    zoneCount: 2,
    volumeMaxRaw: 98,
    hasDbScale: true,
    hasAudyssey: false,
    multEqTier: null,
    hasLfc: false,
    hasDirac: false,
    hasHeos: true,
    soundModeCommands: null,
    evidence: 'deviceDescription',
    sources: SOURCES,
  });
});

test('takes silence in standby as no evidence', async () => {
  const report = await readReport({ initialState: { zones: { main: { power: false } } } });
  expect(deriveProfile(report, SOURCES)).toMatchObject({
    isVerified: false,
    hasAudyssey: null,
    hasLfc: null,
    hasDirac: null,
  });
});

test("does not take the app's defaults for a missing description", async () => {
  const report = { ...(await readReport()), description: null };
  expect(deriveProfile(report, SOURCES)).toMatchObject({
    isVerified: false,
    zoneCount: null,
    volumeMaxRaw: null,
    hasAudyssey: null,
    hasHeos: null,
    evidence: 'excerpts',
  });
});

test('keeps a CD receiver experimental, on its own scale', async () => {
  expect(deriveProfile(await readReport({ model: MODELS.mCr610 }), SOURCES)).toMatchObject({
    isVerified: false,
    hasDbScale: false,
    volumeMaxRaw: 60,
    soundModeCommands: [],
  });
});

test('warns about an existing profile and a missing source', async () => {
  const report = await readReport({ model: MODELS.avcA10h });
  expect(listWarnings(report, deriveProfile(report, []))).toEqual([
    expect.stringContaining('avr-a10h exists'),
    expect.stringContaining('sources is empty'),
  ]);
});

test('refuses a report without a model', async () => {
  const report = await readReport();
  const receiver = { ...report.receiver, modelCode: null };
  expect(() => deriveProfile({ ...report, receiver, description: null }, [])).toThrow('modelCode');
});

test('reads a report that an editor saved with a byte order mark and CRLF', async () => {
  const text = await createReportText();
  expect(parseReport(`\ufeff${text.replaceAll('\n', '\r\n')}`)).toEqual(parseReport(text));
});

test.each([
  ['', 'not valid JSON'],
  ['{"format":', 'not valid JSON'],
  ['[]', '"report" must be of type object'],
  ['{"scenes":[]}', '"format" is required'],
  ['{"format":"av-receiver-remote-diagnostics","formatVersion":2}', '"formatVersion" must be'],
])('refuses the file %p', (text, expectedMessage) => {
  expect(() => parseReport(text)).toThrow(expectedMessage);
});

test('names a damaged field', async () => {
  const text = (await createReportText()).replaceAll('"zoneCount": 2', '"zoneCount": 9');
  expect(() => parseReport(text)).toThrow('description.zoneCount');
});
