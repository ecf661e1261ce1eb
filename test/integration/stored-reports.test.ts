import * as fc from 'fast-check';

import PROFILES from '../../src/domain/profiles/profiles.json';
import { RECEIVER_SETTINGS } from '../../src/domain/receiver-settings';
import { captureSoundSnapshot } from '../../src/domain/sound-snapshot';
import { parseDeviceInfo } from '../../src/protocol/http/parse-description';
import { createAppStore } from '../../src/storage/app-store';
import { createBackup } from '../../src/storage/backup/create-backup';
import { parseBackup } from '../../src/storage/backup/parse-backup';
import { saveSoundFavorite } from '../../src/storage/sound-favorites';
import { deserializeStore, serializeStore } from '../../src/storage/store-document';
import { createConnectedRuntime } from '../support/connected-runtime';

const PROPERTY_OPTIONS = { seed: 7, numRuns: 25 };
const LINE_DELIVERY_MS = 100;

const LINE_PREFIXES = [
  ...['MV', 'SI', 'MS', 'Z2', 'Z3', 'SLP', 'SSSMG ', 'CVC ', 'CVSW ', 'VIALL', 'NSFRN '],
  ...['SSFUN', 'SSFUNBD ', 'SSFUNCD ', 'SSSOD', 'SSVCTZMALIM ', 'SSVCTZ2SLIM ', 'SSVCTZ3SLIM '],
  ...Object.values(RECEIVER_SETTINGS).map(({ prefix }) => prefix),
];

const reportedText = fc.oneof(
  fc.stringMatching(/^0?\d{2}5?$/),
  fc.stringMatching(/^[A-Z0-9./]{1,8}( (USE|DEL|E2))?$/),
  fc.constantFrom('', '099', '995', '--', '-1', '1e99', 'ON', 'MANUAL', 'x'.repeat(1015)),
  fc.string({ unit: 'binary' }),
);

const receivedLine = fc
  .tuple(fc.constantFrom(...LINE_PREFIXES), reportedText)
  .map(([prefix, text]) => prefix + text);

const deviceInfoXml = fc
  .record({
    model: fc.oneof(fc.constantFrom(...PROFILES.flatMap(({ models }) => models)), reportedText),
    category: fc.constantFrom('01', '02', '07', ''),
    macAddress: fc.oneof(fc.stringMatching(/^[0-9a-f]{12}$/), reportedText),
    zoneCount: reportedText,
    sleepMaxMinutes: reportedText,
    volumeMaxRaw: reportedText,
    inputName: reportedText,
  })
  .map(
    (fields) => `<Device_Info>
      <ModelName>${fields.model}</ModelName>
      <ProductCategory>${fields.category}</ProductCategory>
      <MacAddress>${fields.macAddress}</MacAddress>
      <DeviceZones>${fields.zoneCount}</DeviceZones>
      <DeviceCapabilities><Setup><SleepTimer>
        <Control>1</Control><MaxTimeMin>${fields.sleepMaxMinutes}</MaxTimeMin>
      </SleepTimer></Setup></DeviceCapabilities>
      <DeviceZoneCapabilities>
        <Volume><MaxValue>${fields.volumeMaxRaw}</MaxValue></Volume>
        <InputSource><List>
          <Source><FuncName>${fields.inputName}</FuncName></Source>
        </List></InputSource>
      </DeviceZoneCapabilities>
    </Device_Info>`,
  );

const receiverReports = fc.record({
  xml: deviceInfoXml,
  lines: fc.array(receivedLine, { minLength: 100, maxLength: 100 }),
});

/** The store after the app has recorded the reports and saved the sound as a favorite. */
async function recordReports({ xml = '', lines }) {
  const { runtime, store, simulator, session, client, receiverId } = await createConnectedRuntime();
  const description = parseDeviceInfo(xml, 8080);
  if (description !== null) session.recorder.recordDescription(description);
  simulator.sendRawText(`${lines.join('\r')}\r`);
  await jest.advanceTimersByTimeAsync(LINE_DELIVERY_MS);
  session.recorder.recordLastKnownState();
  const snapshot = captureSoundSnapshot(client.getState().confirmed);
  saveSoundFavorite(store, { ...snapshot, receiverId, slot: 1, name: 'Late show' });
  runtime.dispose();
  return store;
}

test('the store loads again, whatever a receiver has reported', async () => {
  const property = fc.asyncProperty(receiverReports, async (reports) => {
    const content = serializeStore(await recordReports(reports));
    const loadedStore = createAppStore();
    deserializeStore(loadedStore, content);
    expect(JSON.parse(serializeStore(loadedStore))).toEqual(JSON.parse(content));
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test('the app accepts its own backup, whatever a receiver has reported', async () => {
  const property = fc.asyncProperty(receiverReports, async (reports) => {
    expect(parseBackup(createBackup(await recordReports(reports)))).toHaveProperty('backup');
  });
  await fc.assert(property, PROPERTY_OPTIONS);
});

test.each([
  { title: 'a limit above the volume scale', lines: ['SSVCTZMALIM 099'] },
  {
    title: 'two equal names of the maximum line length',
    lines: [`SSFUNBD ${'x'.repeat(1015)}`, `SSFUNTV ${'x'.repeat(1015)}`],
  },
])('the app accepts its own backup after $title', async ({ lines }) => {
  expect(parseBackup(createBackup(await recordReports({ lines })))).toHaveProperty('backup');
});
