import {
  createHttpStandIn,
  formatXml,
  settleAfterAllTimers,
} from '../../../test/support/http-stand-in';
import { fetchFriendlyName, fetchInputs } from './fetch-inputs';

const ADDRESS = { host: '192.0.2.10', httpPort: 80 };
const AUX2_REPLY = { rx: { cmd: { functionrename: { list: { name: 'AUX2', rename: 'PC' } } } } };

function createNetwork(documents) {
  return createHttpStandIn(({ path }) => {
    const document = documents[path.replace('/goform/', '')];
    return document === undefined ? 'refused' : formatXml(document);
  });
}

beforeEach(() => jest.useFakeTimers());

test.each([
  { DefaultName: 'AUX2', expected: { AUX2: 'PC' } },
  { DefaultName: '8K', expected: { '8K': 'PC' } },
])('keys AUX2 by its described label $DefaultName', async ({ DefaultName, expected }) => {
  const InputSource = { List: { Source: { FuncName: 'AUX2', DefaultName } } };
  const network = createNetwork({
    'AppCommand.xml': AUX2_REPLY,
    'Deviceinfo.xml': { Device_Info: { DeviceZoneCapabilities: { InputSource } } },
  });
  expect((await settleAfterAllTimers(fetchInputs(network, ADDRESS)))?.names).toEqual(expected);
});

test("without AppCommand, takes the status page's inputs and the zone page's visibility", async () => {
  const network = createNetwork({
    'AppCommand.xml': { html: 'Not defined' },
    'formMainZone_MainZoneXmlStatus.xml': {
      item: { InputFuncList: { value: ['CD', 'TV'] }, RenameSource: { value: ['Discs', 'Telly'] } },
    },
    'formMainZone_MainZoneXml.xml': {
      item: { InputFuncList: { value: ['DVD', 'CD'] }, SourceDelete: { value: ['USE', 'DEL'] } },
    },
  });
  expect(await settleAfterAllTimers(fetchInputs(network, ADDRESS))).toEqual({
    names: { CD: 'Discs', TV: 'Telly' },
    visibility: { CD: false, TV: true },
  });
});

test('resolves with null when nothing answers', async () => {
  expect(await settleAfterAllTimers(fetchInputs(createNetwork({}), ADDRESS))).toBeNull();
});

test("reads the friendly name from the zone's page when AppCommand has none", async () => {
  const network = createNetwork({
    'AppCommand.xml': { rx: '' },
    'formMainZone_MainZoneXml.xml': { item: { FriendlyName: { value: 'Lounge' } } },
  });
  expect(await settleAfterAllTimers(fetchFriendlyName(network, ADDRESS))).toBe('Lounge');
});
