import { MODELS } from '../../../src/demo/models';
import type { PreviewDriver } from '../../browser/preview-driver';
import type { Scenario } from '../scenario';

const HIDDEN_INPUTS = MODELS.avrX2000.inputs.map((input) => ({ ...input, isHidden: true }));

async function openInputs(driver: PreviewDriver): Promise<void> {
  await driver.openHome();
  await driver.pressButton(/^Input /);
}

export const SCENARIOS: Scenario[] = [
  { name: 'inputs', arrangeState: openInputs },
  {
    name: 'inputs-zone-2',
    device: 'smallPhone',
    simulator: { initialState: { zones: { zone2: { power: true } } } },
    arrangeState: async (driver) => {
      await driver.openHome();
      await driver.openRoute('/zones');
      await driver.pressButton(/^Zone 2 input/);
    },
  },
  {
    name: 'inputs-empty',
    simulator: { model: MODELS.avrX2000, initialState: { inputs: HIDDEN_INPUTS } },
    arrangeState: openInputs,
  },
  {
    name: 'inputs-unreachable',
    arrangeState: async (driver) => {
      await openInputs(driver);
      await driver.page.evaluate(() => preview.standIns.livingRoom.setPluggedIn(false));
      await driver.waitForText('Receiver unreachable');
    },
  },
];
