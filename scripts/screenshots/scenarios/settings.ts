import type { PickedFile, TipResult } from '../../../src/domain/services';
import type { PreviewDriver } from '../../browser/preview-driver';
import type { Scenario } from '../scenario';

async function openPage(driver: PreviewDriver, path: string): Promise<void> {
  await driver.openHome();
  await driver.openRoute(path);
}

async function openSchedule(driver: PreviewDriver): Promise<void> {
  await openPage(driver, '/night-mode');
  await driver.page.getByRole('switch', { name: 'Turn on every night' }).click();
}

async function purchaseTip(driver: PreviewDriver, status: TipResult['status']): Promise<void> {
  await openPage(driver, '/tip-jar');
  await driver.page.evaluate((value) => preview.standIns.nextTipStatus.setState(value), status);
  await driver.pressButton('Small tip');
}

async function importFile(driver: PreviewDriver, file: PickedFile): Promise<void> {
  await driver.page.evaluate((value) => void (preview.standIns.nextPickedFile = value), file);
  await driver.pressButton('Import a backup');
}

async function openHelpTopic(driver: PreviewDriver, name: string): Promise<void> {
  await openPage(driver, '/widgets-help');
  await driver.page.getByRole('radio', { name }).click();
}

async function openAndroidHelp(driver: PreviewDriver): Promise<void> {
  await driver.page.evaluate(() => void (preview.standIns.services.operatingSystem = 'android'));
  await openPage(driver, '/widgets-help');
}

export const SCENARIOS: Scenario[] = [
  { name: 'settings', arrangeState: (driver) => openPage(driver, '/settings') },
  {
    name: 'settings-two-receivers-small-phone',
    device: 'smallPhone',
    arrangeState: async (driver) => {
      await openPage(driver, '/settings');
      await driver.page.evaluate(() => preview.addReceiver('study', []));
      await driver.page.getByRole('radio', { name: 'Fader' }).click();
    },
  },
  {
    name: 'settings-tablet',
    device: 'tablet',
    arrangeState: (driver) => openPage(driver, '/settings'),
  },
  {
    name: 'volume-limit',
    simulator: { volumeLimitsRaw: { main: 75, zone2: 60 } },
    arrangeState: (driver) => openPage(driver, '/volume-limit'),
  },
  { name: 'night-mode-schedule', arrangeState: openSchedule },
  { name: 'night-mode-large-text', fontScale: 2, arrangeState: openSchedule },
  { name: 'backup', arrangeState: (driver) => openPage(driver, '/backup') },
  { name: 'backup-fresh-install', arrangeState: (driver) => driver.openRoute('/backup') },
  {
    name: 'backup-preview',
    arrangeState: async (driver) => {
      await openPage(driver, '/backup');
      await driver.pressButton('Export a backup');
      const text = await driver.page.evaluate(() => preview.standIns.sharedFiles[0]?.text ?? '');
      const editedText = text
        .replace('"ceilingRaw": null', '"ceilingRaw": 78')
        .replace('"dial"', '"fader"')
        .replace('Gaming', 'Racing');
      await importFile(driver, { status: 'picked', text: editedText });
      await driver.waitForText('Import this backup?');
    },
  },
  {
    name: 'backup-refused',
    arrangeState: async (driver) => {
      await openPage(driver, '/backup');
      await importFile(driver, { status: 'picked', text: '{"format":"av-receiver-remote-backup"' });
      await driver.waitForText('Nothing was imported');
    },
  },
  { name: 'tip-jar', arrangeState: (driver) => openPage(driver, '/tip-jar') },
  { name: 'tip-jar-thanks', arrangeState: (driver) => purchaseTip(driver, 'purchased') },
  { name: 'tip-jar-unavailable', arrangeState: (driver) => purchaseTip(driver, 'unavailable') },
  { name: 'about', arrangeState: (driver) => openPage(driver, '/about') },
  {
    name: 'licenses-text',
    arrangeState: async (driver) => {
      await openPage(driver, '/licenses');
      await driver.pressButton('@babel/runtime, MIT');
    },
  },
  { name: 'widgets-help', arrangeState: (driver) => openPage(driver, '/widgets-help') },
  { name: 'widgets-help-controls', arrangeState: (driver) => openHelpTopic(driver, 'Controls') },
  { name: 'widgets-help-android', arrangeState: openAndroidHelp },
  { name: 'widgets-help-siri', arrangeState: (driver) => openHelpTopic(driver, 'Siri') },
];
