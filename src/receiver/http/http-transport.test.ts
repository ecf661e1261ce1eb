import { createHttpStandIn, formatXml } from '../../../test/support/http-stand-in';
import { openHttpTransport } from './http-transport';

const LATENCY_MS = 10;
const OPTIONS = {
  host: '192.0.2.10',
  httpPort: 8080,
  hasDbScale: true,
  hasMainZonePower: true,
  zoneCount: 1,
};
const ZONE_REPLIES = [
  { zone1: 'ON' },
  { zone1: { volume: '-40.0' } },
  { zone1: 'off' },
  { zone1: { source: 'CD' } },
];
const STATUS_REPLY = formatXml({ rx: { cmd: [...ZONE_REPLIES, { surround: 'Stereo' }] } });
const STATUS_LINES = ['PWON', 'ZMON', 'MV40', 'MUOFF', 'SICD', 'MSSTEREO'];
const PAGE_FIELDS = {
  Power: { value: 'ON' },
  InputFuncSelect: { value: 'CD' },
  MasterVolume: { value: '-72.0' },
  Mute: { value: 'off' },
};

/** `replies` is keyed by file name and can be changed during a test. Other files give 403. */
function openTransport(replyOverrides = {}, options = {}) {
  const replies = {
    'AppCommand.xml': STATUS_REPLY,
    'formiPhoneAppDirect.xml': '',
    ...replyOverrides,
  };
  const network = createHttpStandIn(
    ({ path }) => replies[path.split(/[/?]/)[2]] ?? 403,
    LATENCY_MS,
  );
  const handlers = { onOpen: jest.fn(), onLines: jest.fn(), onClose: jest.fn() };
  const transport = openHttpTransport(network, { ...OPTIONS, ...options }, handlers);
  return {
    transport,
    handlers,
    replies,
    listFileNames: () => network.requests.map(({ path }) => path.replace('/goform/', '')),
    listChunks: () => handlers.onLines.mock.calls.map(([lines]) => lines),
    writeAndSettle: async (...lines) => {
      for (const line of lines) {
        transport.writeLine(line);
        await jest.runAllTimersAsync();
      }
    },
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.clearAllTimers());

test('opens asynchronously without a request', async () => {
  const { handlers } = openTransport();
  expect(handlers.onOpen).not.toHaveBeenCalled();
  await Promise.resolve();
  expect(handlers.onOpen).toHaveBeenCalledTimes(1);
});

test('answers overlapping status queries with one read', async () => {
  const { transport, listChunks } = openTransport();
  ['ZM?', 'MV?', 'Z2MU?'].forEach((line) => transport.writeLine(line));
  await jest.runAllTimersAsync();
  expect(listChunks()).toEqual([STATUS_LINES]);
});

test('ignores other queries', async () => {
  const { writeAndSettle, listFileNames } = openTransport();
  await writeAndSettle('PSBAS ?', 'SLP?');
  expect(listFileNames()).toEqual([]);
});

test('reads the status after a command', async () => {
  const { writeAndSettle, listFileNames } = openTransport();
  await writeAndSettle('SISAT/CBL');
  expect(listFileNames()).toEqual(['formiPhoneAppDirect.xml?SISAT/CBL', 'AppCommand.xml']);
});

test('is busy only while the command request is in flight', async () => {
  const { transport } = openTransport();
  transport.writeLine('MV40');
  expect(transport.isBusy()).toBe(true);
  await jest.advanceTimersByTimeAsync(LATENCY_MS);
  expect(transport.isBusy()).toBe(false);
});

test('never queues a command behind another', async () => {
  const { transport, writeAndSettle, listFileNames } = openTransport();
  transport.writeLine('MV40');
  await writeAndSettle('MV70');
  expect(listFileNames()).not.toContain('formiPhoneAppDirect.xml?MV70');
});

test('does not resend a command that timed out', async () => {
  const { writeAndSettle, listFileNames } = openTransport({ 'formiPhoneAppDirect.xml': 'silent' });
  await writeAndSettle('MV40');
  expect(listFileNames()).toEqual(['formiPhoneAppDirect.xml?MV40', 'AppCommand.xml']);
});

test('discards a read that began before a command', async () => {
  const { transport, replies, writeAndSettle, listChunks } = openTransport({
    'AppCommand.xml': STATUS_REPLY.replace('ON', 'OFF'),
  });
  transport.writeLine('PW?');
  replies['AppCommand.xml'] = STATUS_REPLY;
  await writeAndSettle('ZMON');
  expect(listChunks()).toEqual([STATUS_LINES]);
});

test('a read that began before a volume command still answers the heartbeat', async () => {
  const { transport, writeAndSettle, listChunks } = openTransport();
  transport.writeLine('PW?');
  await writeAndSettle('MV40');
  expect(listChunks()).toEqual([['PWON'], STATUS_LINES]);
});

test('takes a missing sound mode from the status page', async () => {
  const { writeAndSettle, listChunks } = openTransport({
    'AppCommand.xml': formatXml({ rx: { cmd: ZONE_REPLIES } }),
    'formMainZone_MainZoneXmlStatus.xml': formatXml({
      item: { ...PAGE_FIELDS, SurrMode: { value: 'STEREO' } },
    }),
  });
  await writeAndSettle('MS?');
  expect(listChunks()).toEqual([STATUS_LINES]);
});

describe('without AppCommand', () => {
  const replies = {
    'AppCommand.xml': '<rx></rx>',
    'formMainZone_MainZoneXmlStatusLite.xml': formatXml({ item: PAGE_FIELDS }),
    'formZone2_Zone2XmlStatusLite.xml': formatXml({ item: PAGE_FIELDS }),
  };

  test("reads each zone's page", async () => {
    const { writeAndSettle, listChunks } = openTransport(replies, { zoneCount: 2 });
    await writeAndSettle('Z2?');
    expect(listChunks()).toEqual([
      ['PWON', 'ZMON', 'MV08', 'MUOFF', 'SICD', 'Z2ON', 'Z208', 'Z2MUOFF', 'Z2CD'],
    ]);
  });

  test("reports a CD receiver's volume as the number on its display", async () => {
    const options = { hasDbScale: false, hasMainZonePower: false };
    const { writeAndSettle, listChunks } = openTransport(replies, options);
    await writeAndSettle('MV?');
    expect(listChunks()).toEqual([['PWON', 'MV08', 'MUOFF', 'SICD']]);
  });

  test('the next read requests only what worked', async () => {
    const { writeAndSettle, listFileNames } = openTransport(replies);
    await writeAndSettle('PW?');
    const firstRequestCount = listFileNames().length;
    await writeAndSettle('PW?');
    expect(listFileNames().slice(firstRequestCount)).toEqual([
      'formMainZone_MainZoneXmlStatusLite.xml',
    ]);
  });
});

test('closes after the third failed read in a row', async () => {
  const { writeAndSettle, handlers } = openTransport({ 'AppCommand.xml': 'silent' });
  await writeAndSettle('PW?', 'PW?');
  expect(handlers.onClose).not.toHaveBeenCalled();
  await writeAndSettle('PW?', 'PW?');
  expect(handlers.onClose.mock.calls).toEqual([['unreachable']]);
});

test('a successful read resets the failure count', async () => {
  const { writeAndSettle, replies, handlers } = openTransport();
  for (const reply of ['refused', 'refused', STATUS_REPLY, 'refused', 'refused']) {
    replies['AppCommand.xml'] = reply;
    await writeAndSettle('PW?');
  }
  expect(handlers.onClose).not.toHaveBeenCalled();
});

test.each(['PW?', 'MUON'])('closes at once when %p gets 403', async (line) => {
  const replies = { 'AppCommand.xml': 403, 'formiPhoneAppDirect.xml': 403 };
  const { writeAndSettle, handlers } = openTransport(replies);
  await writeAndSettle(line);
  expect(handlers.onClose.mock.calls).toEqual([['unreachable']]);
});

test('sends nothing and calls no handler after close', async () => {
  const { transport, writeAndSettle, handlers, listFileNames } = openTransport();
  transport.writeLine('PW?');
  transport.close();
  await writeAndSettle('MV40');
  expect(listFileNames()).toEqual(['AppCommand.xml']);
  expect(Object.values(handlers).flatMap((handler) => handler.mock.calls)).toEqual([]);
});
