import { MODELS } from '../../../src/demo/models';
import type { Preferences } from '../../../src/domain/preferences';
import type { SceneFields } from '../../../src/domain/scene';
import type { DriverOptions, PreviewDriver } from '../../browser/preview-driver';
import type { Scenario } from '../scenario';

interface HomeState extends DriverOptions {
  scenes?: Partial<SceneFields>[];
  preferences?: Partial<Preferences>;
  /** Port 23 lines, as the receiver's own remote would cause them. */
  remoteCommands?: string[];
  changeState?: (driver: PreviewDriver) => Promise<unknown>;
  expectedText?: string | RegExp;
}

const STANDBY = { initialState: { zones: { main: { power: false } } } };
const ABOVE_LIMIT = { remoteCommands: ['MV76'], expectedText: 'Above your limit' };
const HTTP_NOTICE = 'Another app is controlling the receiver.';
const MANY_SCENES = Array.from({ length: 40 }, (_, index) => ({
  name: `Sunday afternoon film ${index + 1}`,
}));

function createScenario(name: string, state: HomeState = {}): Scenario {
  const { device, fontScale, simulator, scenes, preferences = {}, remoteCommands = [] } = state;
  return {
    name,
    device,
    fontScale,
    simulator,
    arrangeState: async (driver) => {
      await driver.openHome(scenes);
      await driver.page.evaluate((patch) => preview.updatePreferences(patch), preferences);
      await driver.page.evaluate(
        (lines) => lines.forEach((line) => preview.standIns.livingRoom.pressRemoteCommand(line)),
        remoteCommands,
      );
      await state.changeState?.(driver);
      await driver.waitForText(state.expectedText ?? 'Living Room');
    },
  };
}

function unplugReceiver({ page }: PreviewDriver): Promise<void> {
  return page.evaluate(() => preview.standIns.livingRoom.setPluggedIn(false));
}

function refuseControlPort(isHttpDisabled: boolean): HomeState['changeState'] {
  return ({ page }) =>
    page.evaluate(
      (faults) => {
        preview.standIns.livingRoom.setFaults(faults);
        preview.standIns.livingRoom.closeConnections(23);
      },
      { isControlPortRefused: true, isHttpDisabled },
    );
}

const UNREACHABLE = { changeState: unplugReceiver, expectedText: 'Receiver unreachable' };

export const SCENARIOS: Scenario[] = [
  createScenario('home-dial'),
  createScenario('home-fader-night-mode', {
    preferences: { controlStyle: 'fader', isNightModeOn: true },
    remoteCommands: ['MV42', 'SLP030'],
  }),
  createScenario('home-muted', { remoteCommands: ['SIMPLAY', 'MUON'], expectedText: 'Muted' }),
  createScenario('home-at-limit', { remoteCommands: ['MV70'], expectedText: /At limit/ }),
  createScenario('home-above-limit', ABOVE_LIMIT),
  createScenario('home-other-zones', { remoteCommands: ['Z2ON'], expectedText: /is playing/ }),
  createScenario('home-standby', { simulator: STANDBY }),
  createScenario('home-standby-no-scenes', { simulator: STANDBY, scenes: [] }),
  createScenario('home-standby-unreachable', { simulator: STANDBY, ...UNREACHABLE }),
  createScenario('home-turning-on', {
    simulator: { ...STANDBY, powerOnDelayMs: 5_000 },
    changeState: (driver) => driver.pressButton('Turn on'),
    expectedText: 'Turning on…',
  }),
  createScenario('home-connecting', {
    changeState: ({ page }) => page.evaluate(() => preview.standIns.isForeground.setState(false)),
    expectedText: 'Connecting…',
  }),
  createScenario('home-unreachable', UNREACHABLE),
  createScenario('home-network-control-hint', {
    device: 'smallPhone',
    changeState: unplugReceiver,
    expectedText: /Network Control/,
  }),
  createScenario('home-busy', { changeState: refuseControlPort(true), expectedText: HTTP_NOTICE }),
  createScenario('home-no-wifi', {
    changeState: ({ page }) =>
      page.evaluate(() => preview.standIns.network.setConditions({ isOnWifi: false })),
    expectedText: /Join the same Wi-Fi/,
  }),
  createScenario('home-permission-denied', {
    changeState: ({ page }) =>
      page.evaluate(() => preview.standIns.network.setConditions({ isPermissionDenied: true })),
    expectedText: /Local Network/,
  }),
  createScenario('home-basic-controls', {
    remoteCommands: ['Z2ON'],
    changeState: refuseControlPort(false),
    expectedText: HTTP_NOTICE,
  }),
  createScenario('home-basic-controls-explained', {
    changeState: async (driver) => {
      await refuseControlPort(false)?.(driver);
      await driver.pressButton(HTTP_NOTICE);
    },
    expectedText: 'Basic controls only',
  }),
  {
    name: 'home-demo',
    arrangeState: async (driver) => {
      await driver.pressButton('Try demo receiver');
      await driver.waitForText('Menu');
    },
  },
  createScenario('home-cd-receiver', { simulator: { model: MODELS.mCr610 }, scenes: [] }),
  createScenario('home-long-names', {
    simulator: {
      friendlyName: 'Living Room and Kitchen Speakers',
      initialState: {
        inputs: [{ code: 'MPLAY', name: 'Apple TV 4K in the big cabinet', isHidden: false }],
      },
    },
    scenes: MANY_SCENES,
    remoteCommands: ['SIMPLAY', 'MSMCH STEREO', 'Z2ON', 'Z3ON'],
  }),
  createScenario('home-large-text', { fontScale: 2, remoteCommands: ['Z2ON'] }),
  createScenario('home-small-phone', { device: 'smallPhone' }),
  createScenario('home-small-phone-fader', {
    device: 'smallPhone',
    preferences: { controlStyle: 'fader' },
    ...ABOVE_LIMIT,
  }),
  createScenario('home-small-phone-standby', { device: 'smallPhone', simulator: STANDBY }),
  createScenario('home-landscape', { device: 'landscapePhone' }),
  createScenario('home-tablet', { device: 'tablet' }),
];
