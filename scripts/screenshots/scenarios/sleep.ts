import type { PreviewDriver } from '../../browser/preview-driver';
import type { Scenario } from '../scenario';

async function openSheet(driver: PreviewDriver): Promise<void> {
  await driver.openHome();
  await driver.openRoute('/sheets/sleep');
  await driver.waitForText('Sleep timer');
}

async function startTimer(driver: PreviewDriver): Promise<void> {
  await openSheet(driver);
  await driver.pressButton('30 minutes');
  await driver.waitForText('Turns off at');
}

export const SCENARIOS: Scenario[] = [
  { name: 'sleep-off', arrangeState: openSheet },
  { name: 'sleep-running', arrangeState: startTimer },
  { name: 'sleep-large-text', fontScale: 2, arrangeState: startTimer },
  {
    name: 'sleep-standby',
    simulator: { initialState: { zones: { main: { power: false } } } },
    arrangeState: openSheet,
  },
  {
    name: 'sleep-another-app',
    arrangeState: async (driver) => {
      await driver.page.evaluate(() =>
        preview.standIns.livingRoom.setFaults({ isControlPortRefused: true }),
      );
      await openSheet(driver);
      await driver.waitForText('Not available right now');
    },
  },
];
