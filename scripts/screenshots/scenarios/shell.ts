import { STORAGE_KEY } from '../../../dev/stand-ins/browser-persistence';
import type { PreviewDriver } from '../../browser/preview-driver';
import type { Scenario } from '../scenario';

async function reloadWithContent({ page }: PreviewDriver, content: string): Promise<void> {
  await page.evaluate(({ key, value }) => localStorage.setItem(key, value), {
    key: STORAGE_KEY,
    value: content,
  });
  await page.reload();
}

const RENDER_ERROR_MESSAGE = 'deviceInfo is unreadable';

/** Settings reads `deviceInfo` as it renders. */
async function failSettingsRender(driver: PreviewDriver): Promise<void> {
  await driver.openHome();
  await driver.page.evaluate((message) => {
    Object.defineProperty(preview.standIns.services, 'deviceInfo', {
      get: () => {
        throw new Error(message);
      },
    });
  }, RENDER_ERROR_MESSAGE);
  await driver.openRoute('/settings');
  await driver.waitForText('Something went wrong');
  const unexpectedProblems = driver.problems.filter((text) => !text.includes(RENDER_ERROR_MESSAGE));
  driver.problems.splice(0, Infinity, ...unexpectedProblems);
}

export const SCENARIOS: Scenario[] = [
  { name: 'recovery', arrangeState: failSettingsRender },
  {
    name: 'storage-unreadable',
    arrangeState: async (driver) => {
      await reloadWithContent(driver, '{"damaged');
      await driver.waitForText('Your settings didn’t open');
    },
  },
  {
    name: 'storage-newer-format',
    arrangeState: async (driver) => {
      await reloadWithContent(driver, '{"formatVersion":999}');
      await driver.waitForText('Update the app');
    },
  },
];
