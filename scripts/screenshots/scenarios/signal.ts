import { MODELS } from '../../../src/demo/models';
import type { SimulatorOptions } from '../../../src/demo/simulator-options';
import type { PreviewDriver } from '../../browser/preview-driver';
import type { Scenario } from '../scenario';

function startOnInput(inputCode: string): Partial<SimulatorOptions> {
  return { initialState: { zones: { main: { inputCode } } } };
}

function showSignal(expectedText: string): Scenario['arrangeState'] {
  return async (driver) => {
    await driver.openHome();
    await driver.openRoute('/signal');
    await driver.waitForText(expectedText);
  };
}

async function showAtmosSignal(driver: PreviewDriver): Promise<void> {
  await showSignal('4K · 60 Hz')(driver);
}

export const SCENARIOS: Scenario[] = [
  { name: 'signal-atmos', simulator: startOnInput('MPLAY'), arrangeState: showAtmosSignal },
  {
    name: 'signal-small',
    device: 'smallPhone',
    simulator: startOnInput('MPLAY'),
    arrangeState: showAtmosSignal,
  },
  { name: 'signal-stereo', arrangeState: showSignal('No picture') },
  { name: 'signal-none', simulator: startOnInput('CD'), arrangeState: showSignal('No picture') },
  {
    name: 'signal-older-receiver',
    simulator: { model: MODELS.avrX2000 },
    arrangeState: showSignal('5.1'),
  },
  {
    name: 'signal-unsupported',
    simulator: { model: MODELS.mCr610 },
    arrangeState: showSignal('No signal details'),
  },
  {
    name: 'signal-unreachable',
    arrangeState: async (driver) => {
      await showSignal('No picture')(driver);
      await driver.page.evaluate(() => preview.standIns.livingRoom.setPluggedIn(false));
      await driver.waitForText('Receiver unreachable');
    },
  },
];
