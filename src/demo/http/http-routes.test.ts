import { XMLParser } from 'fast-xml-parser';

import { MODELS } from '../models';
import { SimulatedReceiver } from '../simulated-receiver';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

const REQUEST = { host: '192.0.2.10', port: 8080, path: '/goform/Deviceinfo.xml', timeoutMs: 1000 };

function sendRequest(receiver: SimulatedReceiver, request = {}) {
  const port = receiver.options.model.httpPort;
  const response = receiver.sendHttpRequest({ ...REQUEST, port, ...request });
  jest.runAllTimers();
  return response;
}

async function readXml(receiver: SimulatedReceiver, request = {}) {
  const { body } = await sendRequest(receiver, request);
  return new XMLParser({ parseTagValue: false }).parse(body);
}

async function sendAppCommands(
  commands: string[],
  { separator = '\n', receiver = new SimulatedReceiver() } = {},
) {
  const elements = commands.map((command) => `<cmd id="1">${command}</cmd>`);
  const body = ['<tx>', ...elements, '</tx>'].join(separator);
  return (await readXml(receiver, { path: '/goform/AppCommand.xml', body })).rx;
}

test.each([
  ['avcA10h', { ModelName: 'AVC-A10H', BrandCode: '0', DeviceZones: '3' }],
  ['nr1711', { ModelName: 'NR1711', BrandCode: '1', DeviceZones: '2' }],
  ['avrX2000', { ModelName: '*AVR-X2000', CommApiVers: '0210' }],
  ['mCr610', { ProductCategory: '02', DeviceZoneCapabilities: { Volume: { MaxValue: '60' } } }],
  ['dra800h', { ProductCategory: '07' }],
] as const)('describes %s', async (modelId, expected) => {
  const document = await readXml(new SimulatedReceiver({ model: MODELS[modelId] }));
  expect(document.Device_Info).toMatchObject(expected);
});

test.each([
  ['avcA10h', true],
  ['nr1711', false],
  ['avrX2000', false],
] as const)('%s lists Audyssey: %s', async (modelId, expected) => {
  const { body } = await sendRequest(new SimulatedReceiver({ model: MODELS[modelId] }));
  expect(body.includes('<MultEq>')).toBe(expected);
});

test('serves the UPnP description on its own port', async () => {
  const request = { port: 60006, path: '/upnp/desc/aios_device/aios_device.xml' };
  const { root } = await readXml(new SimulatedReceiver(), request);
  expect(root.device).toMatchObject({ friendlyName: 'Living Room', modelName: 'Denon AVC-A10H' });
});

test('a unit of 2013 has no goform page on port 8080', async () => {
  const receiver = new SimulatedReceiver({ model: MODELS.avrX2000 });
  expect((await sendRequest(receiver, { port: 8080 })).status).toBe(404);
});

test('reports the volume in dB', async () => {
  expect((await sendAppCommands(['GetAllZoneVolume'])).cmd.zone1.volume).toBe('-27.5');
});

test('lists an input under its HTTP name, with its custom name escaped', async () => {
  const receiver = new SimulatedReceiver();
  receiver.renameInput('SAT/CBL', 'Q&A <TV>');
  const { cmd } = await sendAppCommands(['GetRenameSource'], { receiver });
  expect(cmd.functionrename.list).toContainEqual({ name: 'CBL/SAT', rename: 'Q&A <TV>' });
});

test('marks a hidden input with use 0', async () => {
  const { cmd } = await sendAppCommands(['GetDeletedSource']);
  expect(cmd.functiondelete.list).toContainEqual({ name: 'AUX1', FuncName: 'AUX1', use: '0' });
});

test('answers an unsupported command with error 2', async () => {
  expect(await sendAppCommands(['GetUnknown'])).toEqual({ error: '2' });
});

test('answers more than five commands with error 1', async () => {
  expect(await sendAppCommands(Array(6).fill('GetFriendlyName'))).toEqual({ error: '1' });
});

test('answers a single-line body with an empty rx', async () => {
  expect(await sendAppCommands(['GetFriendlyName'], { separator: '' })).toBe('');
});

test('serves the status of Zone 2', async () => {
  const path = '/goform/formZone2_Zone2XmlStatusLite.xml';
  const { item } = await readXml(new SimulatedReceiver(), { path });
  expect(item).toMatchObject({ Power: { value: 'OFF' }, MasterVolume: { value: '-40.0' } });
});

test('runs a direct command without confirming it', async () => {
  const receiver = new SimulatedReceiver();
  const path = '/goform/formiPhoneAppDirect.xml?PSLFC%20ON';
  expect(await sendRequest(receiver, { path })).toEqual({ status: 200, body: '' });
  expect(receiver.getState().settings.lfc).toBe('ON');
});

test('reports a direct command to its listeners', async () => {
  const receiver = new SimulatedReceiver();
  const listener = jest.fn();
  receiver.subscribeToCommands(listener);
  await sendRequest(receiver, { path: '/goform/formiPhoneAppDirect.xml?SISAT/CBL' });
  expect(listener.mock.calls).toEqual([[{ line: 'SISAT/CBL', via: 'http' }]]);
});

test('refuses another port', async () => {
  await expect(sendRequest(new SimulatedReceiver(), { port: 80 })).rejects.toThrow('refused');
});

test.each([
  { faults: { isHttpDisabled: true }, expected: 'refused' },
  { faults: { isSilent: true }, expected: 'timeoutMs' },
  { faults: { extraReplyDelayMs: 1000 }, expected: 'timeoutMs' },
])('rejects with $faults', async ({ faults, expected }) => {
  const receiver = new SimulatedReceiver();
  receiver.setFaults(faults);
  await expect(sendRequest(receiver)).rejects.toThrow(expected);
});

test('rejects while unplugged', async () => {
  const receiver = new SimulatedReceiver();
  receiver.setPluggedIn(false);
  await expect(sendRequest(receiver)).rejects.toThrow('unreachable');
});

test('leaves no timer after an abort', async () => {
  const controller = new AbortController();
  const request = { ...REQUEST, signal: controller.signal };
  const response = new SimulatedReceiver().sendHttpRequest(request);
  controller.abort();
  await expect(response).rejects.toThrow('aborted');
  expect(jest.getTimerCount()).toBe(0);
});
