import type { PreviewDriver } from '../../browser/preview-driver';
import type { Scenario } from '../scenario';

async function openInputs(driver: PreviewDriver, zone = 'main'): Promise<void> {
  await driver.openHome();
  await driver.openRoute(`/sheets/inputs?zone=${zone}`);
}

export const SCENARIOS: Scenario[] = [
  { name: 'inputs', arrangeState: openInputs },
  {
    name: 'inputs-zone-2',
    device: 'smallPhone',
    arrangeState: (driver) => openInputs(driver, 'zone2'),
  },
  {
    name: 'inputs-empty',
    simulator: { initialState: { inputs: [{ code: 'NET', name: 'HEOS Music', isHidden: true }] } },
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
