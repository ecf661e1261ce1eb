import { MODELS } from '../../../src/demo/models';
import type { PreviewDriver } from '../../browser/preview-driver';
import type { Scenario } from '../scenario';

const ATMOS_SOURCE = { initialState: { zones: { main: { inputCode: 'MPLAY' } } } };

async function openSheet(driver: PreviewDriver): Promise<void> {
  await driver.openHome();
  await driver.openRoute('/sheets/sound-modes');
  await driver.waitForText(/kHz/);
  // A click removes the focus ring that the browser gives a sheet's first button.
  await driver.page.getByRole('heading', { name: 'Sound mode' }).click();
}

export const SCENARIOS: Scenario[] = [
  { name: 'sound-modes', simulator: ATMOS_SOURCE, arrangeState: openSheet },
  { name: 'sound-modes-large-text', fontScale: 2, arrangeState: openSheet },
  { name: 'sound-modes-stereo', simulator: { model: MODELS.dra800h }, arrangeState: openSheet },
  {
    name: 'sound-modes-all-zone-stereo',
    arrangeState: async (driver) => {
      await openSheet(driver);
      await driver.page.evaluate(() => preview.standIns.livingRoom.pressRemoteCommand('MNZST ON'));
      await driver.waitForText('All Zone Stereo is on');
    },
  },
  {
    name: 'sound-modes-unreachable',
    arrangeState: async (driver) => {
      await openSheet(driver);
      await driver.page.evaluate(() => preview.standIns.livingRoom.setPluggedIn(false));
      await driver.waitForText('Receiver unreachable');
    },
  },
];
