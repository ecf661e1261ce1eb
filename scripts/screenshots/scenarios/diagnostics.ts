import { MODELS } from '../../../src/demo/models';
import type { PreviewDriver } from '../../browser/preview-driver';
import type { Scenario } from '../scenario';

async function openReport(driver: PreviewDriver, expectedText: string | RegExp): Promise<void> {
  await driver.openRoute('/diagnostics');
  await driver.waitForText(expectedText);
}

async function openConnectedReport(driver: PreviewDriver): Promise<void> {
  await driver.openHome();
  await openReport(driver, 'In this report');
}

async function scrollToText({ page }: PreviewDriver, text: string): Promise<void> {
  await page.getByText(text).evaluate((element) => element.scrollIntoView());
}

async function showAllQueries(driver: PreviewDriver): Promise<void> {
  await openConnectedReport(driver);
  await driver.pressButton(/^Show all/);
  await scrollToText(driver, 'SSSOD ?');
}

export const SCENARIOS: Scenario[] = [
  {
    name: 'diagnostics-unlisted-model',
    simulator: { model: MODELS.nr1711 },
    arrangeState: openConnectedReport,
  },
  {
    name: 'diagnostics-asking',
    arrangeState: async (driver) => {
      await driver.openHome();
      // New lines keep the run open until its timeout.
      await driver.page.evaluate(() =>
        setInterval(() => preview.standIns.livingRoom.sendRawText('MVMAX 98\r'), 100),
      );
      await openReport(driver, 'Asking your receiver…');
    },
  },
  {
    name: 'diagnostics-queries',
    simulator: { model: MODELS.nr1711 },
    arrangeState: showAllQueries,
  },
  {
    name: 'diagnostics-capabilities',
    arrangeState: async (driver) => {
      await openConnectedReport(driver);
      await scrollToText(driver, 'What the app found');
    },
  },
  {
    name: 'diagnostics-standby',
    simulator: { initialState: { zones: { main: { power: false } } } },
    arrangeState: openConnectedReport,
  },
  {
    name: 'diagnostics-other-app',
    arrangeState: async (driver) => {
      await driver.page.evaluate(() =>
        preview.standIns.livingRoom.setFaults({ isControlPortRefused: true }),
      );
      await openConnectedReport(driver);
    },
  },
  {
    name: 'diagnostics-unreachable-share-failed',
    arrangeState: async (driver) => {
      await driver.openHome();
      await driver.page.evaluate(() => {
        const { livingRoom, services } = preview.standIns;
        livingRoom.setPluggedIn(false);
        services.fileSharing.shareFile = () => Promise.reject(new Error('Disk is full'));
      });
      await openReport(driver, /description are missing/);
      await driver.pressButton('Share report');
      await driver.waitForText(/couldn’t be shared/);
    },
  },
];
