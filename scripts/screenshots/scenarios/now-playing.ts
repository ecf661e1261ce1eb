import type { PreviewDriver } from '../../browser/preview-driver';
import type { Scenario } from '../scenario';

async function openNowPlaying(
  driver: PreviewDriver,
  expectedText: string | RegExp = /^1:\d\d$/,
): Promise<void> {
  await driver.openHome();
  await driver.openRoute('/modals/now-playing');
  await driver.waitForText(expectedText);
  await driver.page.waitForFunction(() =>
    Array.from(document.images).every((image) => image.complete),
  );
}

export const SCENARIOS: Scenario[] = [
  { name: 'now-playing', arrangeState: openNowPlaying },
  { name: 'now-playing-small-phone', device: 'smallPhone', arrangeState: openNowPlaying },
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
    simulator: { initialState: { zones: { main: { inputCode: 'MPLAY' } } } },
    arrangeState: (driver) => openNowPlaying(driver, 'Nothing playing'),
  },
];
