import type { PreviewDriver } from '../../browser/preview-driver';
import type { Scenario } from '../scenario';

async function openLivingRoom(driver: PreviewDriver): Promise<void> {
  await driver.openHome();
  const receiverId = await driver.page.evaluate(
    () => preview.runtime.activeSession.getState()?.record.id,
  );
  await driver.openRoute(`/receivers/${receiverId}`);
  await driver.waitForText('About this receiver');
}

async function startDemo(driver: PreviewDriver): Promise<void> {
  await driver.pressButton('Try demo receiver');
  await driver.page.waitForFunction(
    () => preview.runtime.activeSession.getState()?.client.getState().probeStage === 'complete',
  );
}

async function openDemoPanel(driver: PreviewDriver): Promise<void> {
  await startDemo(driver);
  await driver.openRoute('/sheets/demo-panel');
  await driver.waitForText('Volume knob');
}

export const SCENARIOS: Scenario[] = [
  { name: 'receiver-details', arrangeState: openLivingRoom },
  {
    name: 'receiver-remove',
    arrangeState: async (driver) => {
      await openLivingRoom(driver);
      await driver.pressButton('Remove receiver');
    },
  },
  {
    name: 'receiver-address-conflict',
    arrangeState: async (driver) => {
      await openLivingRoom(driver);
      await driver.pressButton(/^IP address/);
      await driver.page.getByRole('textbox', { name: 'IP address' }).fill('192.168.1.57');
      await driver.pressButton('Test connection');
      await driver.waitForText('That’s a different receiver');
    },
  },
  {
    name: 'receiver-switcher',
    arrangeState: async (driver) => {
      await startDemo(driver);
      await driver.openRoute('/setup');
      await driver.pressButton(/^Study/);
      await driver.pressButton('Save');
      await driver.openRoute('/sheets/receivers');
      await driver.waitForText('Add receiver');
    },
  },
  { name: 'demo-panel', arrangeState: openDemoPanel },
  {
    name: 'demo-panel-above-limit-small-phone',
    device: 'smallPhone',
    arrangeState: async (driver) => {
      await openDemoPanel(driver);
      await driver.page.evaluate(() => preview.runtime.demoReceiver.turnVolumeKnob(78));
    },
  },
];
