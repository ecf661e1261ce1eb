import type { PreviewDriver } from '../../browser/preview-driver';
import type { Scenario } from '../scenario';

const EXCHANGES = [
  ['MU?', 'Mute off'],
  ['MV?', 'Volume −27.5 dB'],
  ['SI?', 'Input HEOS Music'],
  ['PSDYNEQ ?', 'Dynamic EQ: On'],
] as const;

async function openConsole(driver: PreviewDriver): Promise<void> {
  await driver.openHome();
  await driver.openRoute('/console');
}

async function openEmptyConsole(driver: PreviewDriver): Promise<void> {
  await openConsole(driver);
  await driver.pressButton('Clear');
  await driver.waitForText('Nothing here yet');
}

export const SCENARIOS: Scenario[] = [
  {
    name: 'console',
    arrangeState: async (driver) => {
      await openEmptyConsole(driver);
      for (const [query, meaning] of EXCHANGES) {
        await driver.page.getByLabel('Command').fill(query);
        await driver.pressButton('Send');
        await driver.waitForText(meaning);
      }
    },
  },
  { name: 'console-empty', arrangeState: openEmptyConsole },
  {
    name: 'console-typing-small',
    device: 'smallPhone',
    arrangeState: async (driver) => {
      await openConsole(driver);
      await driver.page.getByLabel('Command').fill('psdy');
    },
  },
  {
    name: 'console-scrolled-large-text',
    fontScale: 2,
    arrangeState: async (driver) => {
      await openConsole(driver);
      await driver.page.getByLabel('Log', { exact: true }).hover();
      await driver.page.mouse.wheel(0, -600);
      await driver.waitForText('Jump to latest');
    },
  },
  {
    name: 'console-other-app',
    arrangeState: async (driver) => {
      await openConsole(driver);
      await driver.page.evaluate(() => {
        preview.standIns.livingRoom.setFaults({ isControlPortRefused: true });
        preview.standIns.livingRoom.closeConnections();
      });
      await driver.waitForText('Commands can’t be sent');
    },
  },
];
