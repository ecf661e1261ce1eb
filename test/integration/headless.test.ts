import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { PassThrough } from 'node:stream';

import { parseOptions } from '../../dev/headless/parse-options';
import { runHeadless } from '../../dev/headless/run-headless';
import { SimulatedReceiver } from '../../src/demo/simulated-receiver';
import { settlePromise } from '../support/connected-runtime';

const HOST_ARGUMENTS = ['--host', '127.0.0.1'];
const temporaryDirectory = mkdtempSync(path.join(tmpdir(), 'headless-'));
afterAll(() => rmSync(temporaryDirectory, { recursive: true }));

function writeScenesFile(text: string) {
  const filePath = path.join(temporaryDirectory, 'scenes.json');
  writeFileSync(filePath, text);
  return ['--scenes', filePath];
}

/** Sends `lines` once Setup has ended, then closes the input. */
async function runLines(
  lines: string[],
  extraArguments: string[] = [],
  simulator = new SimulatedReceiver(),
) {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask'] });
  const inputLines = new PassThrough({ objectMode: true });
  const events: any[] = [];
  const options = parseOptions([...HOST_ARGUMENTS, ...extraArguments]);
  const finished = runHeadless(simulator, options, {
    inputLines,
    writeLine: (line) => events.push(JSON.parse(line)),
  });
  await jest.advanceTimersByTimeAsync(6_000);
  lines.forEach((line) => inputLines.write(line));
  inputLines.end();
  await settlePromise(finished);
  return {
    simulator,
    results: events.filter(({ event }) => event === 'result'),
    lastStatus: events.findLast(({ event }) => event === 'status'),
  };
}

test('prints the status in the documented form', async () => {
  const { lastStatus } = await runLines([]);
  expect(lastStatus).toEqual({
    event: 'status',
    connection: 'connected',
    transport: 'tcp',
    receiver: { modelCode: 'AVC-A10H', profileId: 'avr-a10h', mode: 'verified' },
    capabilities: {
      zoneCount: 3,
      volumeMaxRaw: 98,
      hasDbScale: true,
      hasAudyssey: true,
      hasLfc: true,
      hasDirac: true,
    },
    inputs: expect.arrayContaining([{ code: 'MPLAY', displayName: 'Apple TV', visible: true }]),
    state: {
      zones: {
        main: { power: true, volumeRaw: 52.5, mute: false, inputCode: 'NET' },
        zone2: { power: false, volumeRaw: 40, mute: false, inputCode: 'SOURCE' },
        zone3: { power: false, volumeRaw: 40, mute: false, inputCode: 'SOURCE' },
      },
      soundMode: 'STEREO',
    },
  });
});

test('prints one result per action, with the action', async () => {
  const action = { type: 'pressMenuKey', key: 'up' };
  const { results } = await runLines([JSON.stringify(action), JSON.stringify(action)]);
  expect(results).toEqual(
    Array(2).fill({ event: 'result', action, isSuccess: true, message: 'Sent.' }),
  );
});

test('applies --ceiling', async () => {
  const { simulator } = await runLines(
    ['{"type":"setVolume","zone":"main","volumeRaw":90}'],
    ['--ceiling', '60.5'],
  );
  expect(simulator.getState().zones.main.volumeRaw).toBe(60.5);
});

test('applies --night-ceiling when Night Mode starts', async () => {
  const { simulator } = await runLines(
    ['{"type":"setNightMode","isOn":true}'],
    ['--night-ceiling', '30'],
  );
  expect(simulator.getState().zones.main.volumeRaw).toBe(30);
});

test('runs a scene from a --scenes file that has a byte order mark', async () => {
  const scene = {
    id: 'movie',
    name: 'Movie',
    inputCode: 'BD',
    volumeRaw: 44,
    soundMode: null,
    zone2Action: 'none',
  };
  const { simulator } = await runLines(
    ['{"type":"runScene","sceneId":"movie"}'],
    writeScenesFile(`\ufeff${JSON.stringify([scene])}`),
  );
  expect(simulator.getState().zones.main).toMatchObject({ inputCode: 'BD', volumeRaw: 44 });
});

test.each([
  { line: 'mute', expected: 'Invalid JSON' },
  { line: 'null', expected: '"action" must be of type object' },
  { line: '{"type":"explode"}', expected: '"type" must be one of' },
  {
    line: '{"type":"setVolume","zone":"main","volumeRaw":"50"}',
    expected: '"volumeRaw" must be a number',
  },
])('answers the line $line with its cause', async ({ line, expected }) => {
  const { results } = await runLines([line]);
  expect(results).toMatchObject([{ isSuccess: false, message: expect.stringContaining(expected) }]);
});

test('reports busy when port 23 is refused and HTTP fails', async () => {
  const simulator = new SimulatedReceiver();
  simulator.setFaults({ isControlPortRefused: true, isHttpDisabled: true });
  expect((await runLines([], [], simulator)).lastStatus.connection).toBe('busy');
});

test('closes its sockets when the input ends', async () => {
  expect((await runLines([])).simulator.getOpenSocketCount()).toBe(0);
});

test.each([
  { args: [], expected: '--host is required' },
  { args: ['--host', '192.168.1.300'], expected: '--host 192.168.1.300 is invalid' },
  { args: [...HOST_ARGUMENTS, '--port', '0'], expected: '--port is invalid' },
  { args: [...HOST_ARGUMENTS, '--ceiling', 'loud'], expected: '--ceiling is invalid' },
  { args: [...HOST_ARGUMENTS, '--scenes', temporaryDirectory], expected: 'is not readable JSON' },
])('refuses the arguments $args', ({ args, expected }) => {
  expect(() => parseOptions(args)).toThrow(expected);
});

test('the command exits with its usage when an option is missing', () => {
  const { status, stderr } = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'dev/headless/main.ts'],
    { encoding: 'utf8' },
  );
  expect({ status, stderr }).toEqual({
    status: 2,
    stderr: expect.stringContaining('Usage: npm run -s headless'),
  });
});
