import { StandIns } from '../../dev/stand-ins/stand-ins';
import { Runtime } from '../../src/actions/runtime';
import type { SimulatedReceiver } from '../../src/demo/simulated-receiver';
import { NO_FAULTS } from '../../src/demo/simulator-faults';
import { updatePreferences } from '../../src/storage/preferences';
import { MonitoredReceiver } from './monitored-receiver';
import { type Disturbance, generateEvents } from './soak-events';

const SEED = Number(process.env.SOAK_SEED ?? 1);
const ACTION_COUNT = 10_000;
const ACTIONS_PER_ROUND = 100;
/** Covers the longest retry delay and the resync after it. */
const QUIET_PERIOD_MS = 50_000;

let standIns: StandIns;
let runtime: Runtime;
let receivers: MonitoredReceiver[];

function getActiveReceiver() {
  return receivers.find(({ session }) => session === runtime.activeSession.getState())!;
}

function disturbReceiver(simulator: SimulatedReceiver, disturbance: Disturbance) {
  let replyCount = 0;
  switch (disturbance.kind) {
    case 'reset':
      return simulator.closeConnections();
    case 'switchReceiver':
      return runtime.selectReceiver(
        receivers.find((receiver) => receiver !== getActiveReceiver())!.id,
      );
    case 'background':
    case 'foreground':
      return standIns.isForeground.setState(disturbance.kind === 'foreground');
    case 'clearFaults':
      return simulator.setFaults(NO_FAULTS);
    case 'fault':
      return simulator.setFaults(disturbance.faults);
    case 'dropReplies':
      return simulator.setFaults({
        shouldDropReply: () => replyCount++ % disturbance.period === 0,
      });
    case 'remoteCommand':
      return simulator.pressRemoteCommand(disturbance.line);
  }
}

async function runQuietPeriod() {
  receivers.forEach(({ simulator }) => simulator.setFaults(NO_FAULTS));
  standIns.isForeground.setState(true);
  await jest.advanceTimersByTimeAsync(QUIET_PERIOD_MS);
}

beforeAll(async () => {
  jest.useFakeTimers();
  standIns = new StandIns({
    simulator: {
      powerOnDelayMs: 2_000,
      powerOnVolumeRaw: 75,
      volumeLimitsRaw: { main: 80 },
      clientReleaseDelayMs: 30,
    },
  });
  runtime = new Runtime(standIns.services);
  await runtime.storage.loadStore();
  receivers = [standIns.livingRoom, standIns.study].map(
    (simulator) => new MonitoredReceiver(runtime, simulator),
  );
  updatePreferences(runtime.store, { isVolumeGuardOn: true });
  runtime.attachScreens();
  for (const { id } of receivers) {
    runtime.selectReceiver(id);
    await runQuietPeriod();
  }

  for (const [index, event] of generateEvents(SEED, ACTION_COUNT).entries()) {
    const isExternal = event.isExternal || !standIns.isForeground.getState();
    const receiver = isExternal ? receivers[event.receiverIndex] : getActiveReceiver();
    void receiver.runAction({ ...event.action }, isExternal);
    if (event.disturbance !== null) disturbReceiver(receiver.simulator, event.disturbance);
    await jest.advanceTimersByTimeAsync(event.delayMs);
    if ((index + 1) % ACTIONS_PER_ROUND === 0) {
      await runQuietPeriod();
      getActiveReceiver().compareStates(index);
    }
  }

  standIns.isForeground.setState(false);
  receivers.forEach(({ simulator }) => simulator.pressRemoteCommand('PWSTANDBY'));
  await jest.advanceTimersByTimeAsync(1_000);
}, 600_000);

test('thousands of commands reach the receivers', () => {
  expect(receivers[0].commandCount + receivers[1].commandCount).toBeGreaterThan(3_000);
});

test('the displayed state equals the receiver’s after each quiet period', () => {
  expect(receivers.flatMap((receiver) => receiver.stateMismatches)).toEqual([]);
});

test('no write exceeds the limit', () => {
  expect(receivers.flatMap((receiver) => receiver.limitMonitor.violations)).toEqual([]);
});

test('no write breaks the spacing', () => {
  expect(receivers.flatMap((receiver) => receiver.spacingViolations)).toEqual([]);
});

test('every command has its cause on the current connection', () => {
  expect(receivers.flatMap((receiver) => receiver.replayedCommands)).toEqual([]);
});

test('every action finishes', () => {
  expect(receivers.map((receiver) => receiver.runningActionCount)).toEqual([0, 0]);
});

test('no socket stays open in the background', () => {
  expect(receivers.map(({ simulator }) => simulator.getOpenSocketCount())).toEqual([0, 0]);
});

test('no timer is left in the background', () => {
  expect(jest.getTimerCount()).toBe(0);
});
