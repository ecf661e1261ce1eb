import type { NetworkConditions } from '../../../dev/stand-ins/simulated-home-network';
import type { SimulatorFaults } from '../../../src/demo/simulator-faults';
import type { PreviewDriver } from '../../browser/preview-driver';
import type { Scenario } from '../scenario';

async function setConditions(
  { page }: PreviewDriver,
  conditions: Partial<NetworkConditions>,
): Promise<void> {
  await page.evaluate((fields) => preview.standIns.network.setConditions(fields), conditions);
}

async function waitForSearch(driver: PreviewDriver): Promise<void> {
  await driver.waitForText('Search again');
}

async function testLivingRoom(
  driver: PreviewDriver,
  faults: Partial<SimulatorFaults>,
  expectedText: string,
): Promise<void> {
  await waitForSearch(driver);
  await driver.page.evaluate((fields) => preview.standIns.livingRoom.setFaults(fields), faults);
  await driver.pressButton(/^Living Room/);
  await driver.waitForText(expectedText);
}

async function enterAddress(driver: PreviewDriver, text: string): Promise<void> {
  await driver.pressButton('Enter IP address');
  await driver.page.getByRole('textbox', { name: 'IP address' }).fill(text);
}

async function testAddress(
  driver: PreviewDriver,
  text: string,
  expectedText: string,
): Promise<void> {
  await enterAddress(driver, text);
  await driver.pressButton('Test connection');
  await driver.waitForText(expectedText);
}

export const SCENARIOS: Scenario[] = [
  { name: 'setup-found', arrangeState: waitForSearch },
  { name: 'setup-found-small-phone', device: 'smallPhone', arrangeState: waitForSearch },
  { name: 'setup-found-landscape', device: 'landscapePhone', arrangeState: waitForSearch },
  {
    name: 'setup-nothing-found',
    arrangeState: async (driver) => {
      await driver.page.evaluate(() => preview.standIns.network.receiversByHost.clear());
      await setConditions(driver, { isMdnsBlocked: true });
      await driver.waitForText('No receivers yet');
    },
  },
  {
    name: 'setup-permission-denied',
    arrangeState: async (driver) => {
      await setConditions(driver, { isPermissionDenied: true });
      await driver.waitForText('Local Network access is off');
    },
  },
  {
    name: 'setup-no-wifi',
    arrangeState: async (driver) => {
      await setConditions(driver, { isOnWifi: false });
      await driver.waitForText('No Wi-Fi');
    },
  },
  {
    name: 'setup-add-receiver',
    arrangeState: async (driver) => {
      await driver.openHome();
      await driver.openRoute('/setup');
      await waitForSearch(driver);
    },
  },
  {
    name: 'setup-test-running',
    arrangeState: (driver) => testLivingRoom(driver, { isSilent: true }, 'Checking Living Room'),
  },
  {
    name: 'setup-test-passed',
    arrangeState: (driver) => testLivingRoom(driver, {}, 'Living Room is ready'),
  },
  {
    name: 'setup-test-limited',
    arrangeState: (driver) => testLivingRoom(driver, { isControlPortRefused: true }, 'Limited'),
  },
  {
    name: 'setup-test-busy',
    arrangeState: (driver) =>
      testLivingRoom(driver, { isControlPortRefused: true, isHttpDisabled: true }, 'Try again'),
  },
  {
    name: 'setup-test-unreachable',
    arrangeState: (driver) => testLivingRoom(driver, { isSilent: true }, 'Try again'),
  },
  {
    name: 'setup-address-invalid',
    arrangeState: (driver) => enterAddress(driver, '192.168.1.300'),
  },
  {
    name: 'setup-address-passed',
    arrangeState: (driver) => testAddress(driver, '192.168.001.057', 'Study is ready'),
  },
];
