import { MODELS } from '../../../src/demo/models';
import type { PreviewDriver } from '../../browser/preview-driver';
import type { Scenario } from '../scenario';

const SPEAKERS_15_4 = 'FL FR C SW SW2 SW3 SW4 SL SR SBL SBR FWL FWR FHL FHR TML TMR RHL RHR';
const ON_APPLE_TV = { zones: { main: { inputCode: 'MPLAY' } } };
const SURROUND = { initialState: ON_APPLE_TV };
const STANDBY = { initialState: { zones: { main: { power: false } } } };

async function openSound(driver: PreviewDriver): Promise<void> {
  await driver.openHome();
  await driver.openRoute('/sound');
  await driver.waitForText('Sound check');
}

async function pressRemoteCommands({ page }: PreviewDriver, lines: string[]): Promise<void> {
  await page.evaluate(
    (commands) => commands.forEach((line) => preview.standIns.livingRoom.pressRemoteCommand(line)),
    lines,
  );
  await page.waitForTimeout(300);
}

async function saveFavorite(driver: PreviewDriver, name: string): Promise<void> {
  await driver.pressButton('Save this sound');
  await driver.page.getByRole('textbox', { name: 'Name' }).fill(name);
  await driver.pressButton(/^Save$/);
}

async function openAdjustedSound(driver: PreviewDriver, lastName = 'Records'): Promise<void> {
  await openSound(driver);
  await pressRemoteCommands(driver, ['PSDYNVOL LIT', 'CVC 52', 'CVSW 535']);
  await saveFavorite(driver, 'Movies');
  await pressRemoteCommands(driver, ['PSDYNVOL HEV']);
  await saveFavorite(driver, 'Late TV');
  await pressRemoteCommands(driver, ['PSDYNVOL OFF']);
  await saveFavorite(driver, lastName);
  await driver.pressButton('Movies');
}

async function scrollToHeading({ page }: PreviewDriver, name: string): Promise<void> {
  await page.getByRole('heading', { name }).evaluate((heading) => heading.scrollIntoView());
}

function createScrolledScenario(
  name: string,
  heading: string,
  options: Partial<Scenario>,
): Scenario {
  return {
    name,
    ...options,
    arrangeState: async (driver) => {
      await openSound(driver);
      await pressRemoteCommands(driver, ['CVC 52', 'CVSW 535', 'CVSL 385']);
      await scrollToHeading(driver, heading);
    },
  };
}

export const SCENARIOS: Scenario[] = [
  { name: 'sound', simulator: SURROUND, arrangeState: openAdjustedSound },
  {
    name: 'sound-small-long-name',
    device: 'smallPhone',
    simulator: SURROUND,
    arrangeState: (driver) => openAdjustedSound(driver, 'Sunday morning chamber'),
  },
  createScrolledScenario('sound-channel-levels', 'Channel levels', { simulator: SURROUND }),
  createScrolledScenario('sound-channel-levels-small-15-4', 'Channel levels', {
    device: 'smallPhone',
    simulator: { ...SURROUND, model: { ...MODELS.avcA10h, speakers: SPEAKERS_15_4.split(' ') } },
  }),
  createScrolledScenario('sound-tone-and-tools', 'Tone', {}),
  createScrolledScenario('sound-blocked-by-dirac', 'Audyssey', {
    simulator: { initialState: { settings: { diracSlot: '2' } } },
  }),
  { name: 'sound-stereo-receiver', simulator: { model: MODELS.dra800h }, arrangeState: openSound },
  {
    name: 'sound-dirac-menu',
    arrangeState: async (driver) => {
      await openSound(driver);
      await driver.pressButton(/^Filter/);
    },
  },
  {
    name: 'sound-save-favorite',
    arrangeState: async (driver) => {
      await openSound(driver);
      await driver.pressButton('Save this sound');
    },
  },
  { name: 'sound-standby', simulator: STANDBY, arrangeState: openSound },
  {
    name: 'sound-nothing-adjustable',
    simulator: { model: { ...MODELS.mCr610, settings: {} } },
    arrangeState: async (driver) => {
      await openSound(driver);
      await driver.waitForText('Nothing to adjust here');
    },
  },
  {
    name: 'sound-other-app',
    arrangeState: async (driver) => {
      await driver.page.evaluate(() =>
        preview.standIns.livingRoom.setFaults({ isControlPortRefused: true }),
      );
      await openSound(driver);
    },
  },
  {
    name: 'sound-unreachable',
    arrangeState: async (driver) => {
      await openSound(driver);
      await driver.page.evaluate(() => preview.standIns.livingRoom.setPluggedIn(false));
      await driver.waitForText('Receiver unreachable');
    },
  },
];
