import type { PreviewDriver } from '../../browser/preview-driver';
import type { Scenario } from '../scenario';

async function openNowPlaying(
  driver: PreviewDriver,
  expectedText: string | RegExp = /^1:\d\d$/,
): Promise<void> {
  await driver.openHome();
  await driver.pressButton(/^Now playing/);
  await driver.waitForText(expectedText);
  await driver.page.waitForFunction(() =>
    Array.from(document.images).every((image) => image.complete),
  );
}

export const SCENARIOS: Scenario[] = [
  { name: 'now-playing', arrangeState: openNowPlaying },
  { name: 'now-playing-landscape', device: 'landscapePhone', arrangeState: openNowPlaying },
  {
    name: 'now-playing-zone-2',
    simulator: {
      initialState: {
        heos: { trackIndex: 1 },
        zones: { main: { inputCode: 'MPLAY' }, zone2: { power: true, inputCode: 'NET' } },
      },
    },
    arrangeState: openNowPlaying,
  },
  {
    name: 'now-playing-radio',
    simulator: { initialState: { heos: { source: 'radio' } } },
    arrangeState: (driver) => openNowPlaying(driver, 'Jazz & Soul FM'),
  },
  {
    name: 'now-playing-idle',
    arrangeState: async (driver) => {
      await openNowPlaying(driver);
      await driver.page.evaluate(() => preview.standIns.livingRoom.pressRemoteCommand('SIMPLAY'));
      await driver.waitForText('Nothing playing');
    },
  },
];
