import { MODELS } from '../../../src/demo/models';
import { ROUND_COUNT } from '../../../src/domain/blind-comparison';
import type { PreviewDriver } from '../../browser/preview-driver';
import type { Scenario } from '../scenario';

async function openComparison(driver: PreviewDriver): Promise<void> {
  await driver.openHome();
  await driver.openRoute('/sound-comparison');
  await driver.waitForText('Blind comparison');
}

/** With a constant random value, A is Reference and B is L/R Bypass in every round. */
async function startComparison(driver: PreviewDriver): Promise<void> {
  await openComparison(driver);
  await driver.page.evaluate(() => void (Math.random = () => 0.25));
  await driver.pressButton('Start');
}

async function playBothLabels(driver: PreviewDriver): Promise<void> {
  await driver.pressButton('A Listen');
  await driver.pressButton('B Listen');
  await driver.waitForText('Which sounds better?');
}

async function openRound(driver: PreviewDriver): Promise<void> {
  await startComparison(driver);
  await playBothLabels(driver);
  await driver.pressButton('A is better');
  await playBothLabels(driver);
}

async function openResult(driver: PreviewDriver, firstVotes: string[]): Promise<void> {
  await startComparison(driver);
  for (let index = 0; index < ROUND_COUNT; index += 1) {
    await playBothLabels(driver);
    await driver.pressButton(firstVotes[index] ?? 'A is better');
  }
}

export const SCENARIOS: Scenario[] = [
  { name: 'sound-comparison-choose', arrangeState: openComparison },
  {
    name: 'sound-comparison-blocked-small',
    device: 'smallPhone',
    simulator: { initialState: { settings: { diracSlot: '1' } } },
    arrangeState: async (driver) => {
      await openComparison(driver);
      await driver.page.getByRole('radio', { name: 'MultEQ' }).click();
    },
  },
  {
    name: 'sound-comparison-empty',
    simulator: { model: MODELS.nr1711 },
    arrangeState: openComparison,
  },
  { name: 'sound-comparison-round', arrangeState: openRound },
  { name: 'sound-comparison-round-landscape', device: 'landscapePhone', arrangeState: openRound },
  {
    name: 'sound-comparison-stop',
    device: 'smallPhone',
    arrangeState: async (driver) => {
      await openRound(driver);
      await driver.pressButton('Back');
    },
  },
  {
    name: 'sound-comparison-switch-failed',
    arrangeState: async (driver) => {
      await startComparison(driver);
      await driver.page.evaluate(() =>
        preview.standIns.livingRoom.setFaults({ ignoredCommandPrefixes: ['PSMULTEQ:BYP'] }),
      );
      await driver.pressButton('B Listen');
      await driver.waitForText('Couldn’t switch to B.');
    },
  },
  { name: 'sound-comparison-result-clear', arrangeState: (driver) => openResult(driver, []) },
  {
    name: 'sound-comparison-result-narrow',
    arrangeState: (driver) => openResult(driver, ['B is better', 'I can’t tell']),
  },
];
