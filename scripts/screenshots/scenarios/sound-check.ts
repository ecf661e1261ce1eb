import type { PreviewDriver } from '../../browser/preview-driver';
import type { Scenario } from '../scenario';

async function openSoundCheck(driver: PreviewDriver): Promise<void> {
  await driver.openHome();
  await driver.openRoute('/sound-check');
  await driver.waitForText('Incoming sound');
}

export const SCENARIOS: Scenario[] = [
  { name: 'sound-check-healthy', arrangeState: openSoundCheck },
  {
    name: 'sound-check-muted',
    simulator: { initialState: { zones: { main: { mute: true } } } },
    arrangeState: openSoundCheck,
  },
  {
    name: 'sound-check-tv-stereo',
    simulator: { initialState: { zones: { main: { inputCode: 'TV' } } } },
    arrangeState: async (driver) => {
      await openSoundCheck(driver);
      await driver.page.getByRole('radio', { name: 'Why isn’t this Atmos?' }).click();
      await driver.waitForText('Your TV is sending stereo');
    },
  },
  {
    name: 'sound-check-other-app',
    arrangeState: async (driver) => {
      await openSoundCheck(driver);
      await driver.page.evaluate(() => {
        preview.standIns.livingRoom.setFaults({ isControlPortRefused: true });
        preview.standIns.livingRoom.closeConnections();
      });
      await driver.waitForText('No cause found');
    },
  },
  {
    name: 'sound-check-unreachable',
    arrangeState: async (driver) => {
      await openSoundCheck(driver);
      await driver.page.evaluate(() => preview.standIns.livingRoom.setPluggedIn(false));
      await driver.waitForText('Nothing can be checked yet');
    },
  },
];
