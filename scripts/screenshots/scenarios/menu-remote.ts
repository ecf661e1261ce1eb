import type { PreviewDriver } from '../../browser/preview-driver';
import type { Scenario } from '../scenario';

async function openSheet(driver: PreviewDriver): Promise<void> {
  await driver.openHome();
  await driver.pressButton('Menu');
}

export const SCENARIOS: Scenario[] = [
  { name: 'menu-remote', arrangeState: openSheet },
  { name: 'menu-remote-landscape', device: 'landscapePhone', arrangeState: openSheet },
  {
    name: 'menu-remote-unsupported',
    arrangeState: async (driver) => {
      await driver.page.evaluate(() =>
        preview.standIns.livingRoom.setFaults({ ignoredCommandPrefixes: ['MN'] }),
      );
      await driver.openHome();
      await driver.openRoute('/sheets/menu-remote');
      await driver.waitForText('No on-screen menu');
    },
  },
  {
    name: 'menu-remote-unreachable',
    arrangeState: async (driver) => {
      await openSheet(driver);
      await driver.page.evaluate(() => preview.standIns.livingRoom.setPluggedIn(false));
      await driver.waitForText('Receiver unreachable');
    },
  },
];
