import { MODELS } from '../../../src/demo/models';
import type { PreviewDriver } from '../../browser/preview-driver';
import type { Scenario } from '../scenario';

const TWO_ZONES_ON: Scenario['simulator'] = {
  initialState: {
    zones: { main: { inputCode: 'MPLAY' }, zone2: { power: true, inputCode: 'NET' } },
  },
};

async function openZones(driver: PreviewDriver, zone2Name = 'Patio'): Promise<void> {
  await driver.openHome();
  await driver.page.evaluate((zone2) => {
    const zoneNames = { main: null, zone2, zone3: 'Kitchen' };
    preview.runtime.activeSession.getState()?.record.updateReceiver({ zoneNames });
  }, zone2Name);
  await driver.openRoute('/zones');
  await driver.waitForText(/^Main zone/);
}

export const SCENARIOS: Scenario[] = [
  { name: 'zones', simulator: TWO_ZONES_ON, arrangeState: openZones },
  { name: 'zones-large-text', fontScale: 2, simulator: TWO_ZONES_ON, arrangeState: openZones },
  {
    name: 'zones-small-phone-long-name',
    device: 'smallPhone',
    simulator: {
      initialState: { zones: { main: { mute: true }, zone2: { power: true, volumeRaw: 75 } } },
    },
    arrangeState: (driver) => openZones(driver, 'Summer house behind the orchard'),
  },
  {
    name: 'zones-rename',
    simulator: TWO_ZONES_ON,
    arrangeState: async (driver) => {
      await openZones(driver);
      await driver.pressButton(/^Rename Patio/);
    },
  },
  { name: 'zones-one-zone', simulator: { model: MODELS.mCr610 }, arrangeState: openZones },
  {
    name: 'zones-not-set-up',
    arrangeState: async (driver) => {
      await driver.page.evaluate(() =>
        preview.standIns.livingRoom.setFaults({ ignoredCommandPrefixes: ['Z3'] }),
      );
      await openZones(driver);
      await driver.waitForText('Not set up');
    },
  },
  {
    name: 'zones-unreachable',
    simulator: TWO_ZONES_ON,
    arrangeState: async (driver) => {
      await openZones(driver);
      await driver.page.evaluate(() => preview.standIns.livingRoom.setPluggedIn(false));
      await driver.waitForText('Receiver unreachable');
    },
  },
];
