import {
  createHttpStandIn,
  formatXml,
  settleAfterAllTimers,
} from '../../../test/support/http-stand-in';
import { fetchDescription } from './fetch-description';

const DEVICE_INFO = formatXml({ Device_Info: { ModelName: 'AVR-X1' } });
const UPNP_DESCRIPTION = formatXml({ root: { manufacturer: 'Denon', modelName: 'AVR-X2' } });
const STATUS_PAGE = formatXml({ item: { Power: { value: 'ON' } } });

function startFetch(replies, { defaultReply = 'refused', signal = undefined } = {}) {
  const network = createHttpStandIn(({ port, path }) => replies[port + path] ?? defaultReply);
  const result = fetchDescription(network, '192.0.2.10', { timeoutMs: 1000, signal });
  return { network, result };
}

beforeEach(() => jest.useFakeTimers());

test.each([8080, 80])('finds Deviceinfo.xml on port %p', async (port) => {
  const { result } = startFetch(
    { [`${port}/goform/Deviceinfo.xml`]: DEVICE_INFO },
    { defaultReply: 403 },
  );
  expect(await settleAfterAllTimers(result)).toMatchObject({ httpPort: port, modelCode: 'AVR-X1' });
});

test('aborts the other port as soon as one answers', async () => {
  const replies = { '80/goform/Deviceinfo.xml': DEVICE_INFO };
  const { network, result } = startFetch(replies, { defaultReply: 'silent' });
  await jest.advanceTimersByTimeAsync(10);
  await result;
  expect(network.requests).toHaveLength(2);
  expect(jest.getTimerCount()).toBe(0);
});

test.each(['60006/upnp/desc/aios_device/aios_device.xml', '8080/description.xml'])(
  'falls back to the UPnP description at %p',
  async (location) => {
    const { result } = startFetch({ [location]: UPNP_DESCRIPTION });
    expect(await settleAfterAllTimers(result)).toMatchObject({
      httpPort: null,
      modelCode: 'AVR-X2',
    });
  },
);

test('finds the port of a unit without Deviceinfo.xml through its status page', async () => {
  const replies = { '80/goform/formMainZone_MainZoneXmlStatus.xml': STATUS_PAGE };
  const { result } = startFetch(replies, { defaultReply: '<html></html>' });
  expect(await settleAfterAllTimers(result)).toMatchObject({ httpPort: 80, modelCode: null });
});

test.each([
  { fields: { SurrMode: { value: 'STEREO' } }, expected: 'avReceiver' },
  { fields: { SurrMode: { value: '' } }, expected: null },
  { fields: {}, expected: null },
])('a status page with $fields gives the category $expected', async ({ fields, expected }) => {
  const page = formatXml({ item: { Power: { value: 'OFF' }, ...fields } });
  const { result } = startFetch({ '80/goform/formMainZone_MainZoneXmlStatus.xml': page });
  expect(await settleAfterAllTimers(result)).toMatchObject({ category: expected });
});

test('resolves with null for another web server', async () => {
  const { result } = startFetch({}, { defaultReply: '<html></html>' });
  expect(await settleAfterAllTimers(result)).toBeNull();
});

test('the fallback requests share the timeout', async () => {
  const replies = { '80/goform/Deviceinfo.xml': 404, '8080/goform/Deviceinfo.xml': 404 };
  const { result } = startFetch(replies, { defaultReply: 'silent' });
  await jest.advanceTimersByTimeAsync(1000);
  expect(jest.getTimerCount()).toBe(0);
  expect(await result).toBeNull();
});

test('sends no further request after an abort', async () => {
  const controller = new AbortController();
  const { network, result } = startFetch({}, { signal: controller.signal });
  controller.abort();
  expect(await result).toBeNull();
  expect(network.requests).toHaveLength(2);
});
