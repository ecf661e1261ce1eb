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

export const SCENARIOS: Scenario[] = [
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
