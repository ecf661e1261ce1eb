import { SAMPLE_SCENES } from '../../../dev/sample-data';
import { MODELS } from '../../../src/demo/models';
import { SCENE_ICONS, type SceneFields } from '../../../src/domain/scene';
import type { PreviewDriver } from '../../browser/preview-driver';
import type { Scenario } from '../scenario';

const MANY_SCENES = Array.from({ length: 40 }, (_, index) => ({
  name: `Saturday movie matinee ${index % 10}`,
  icon: SCENE_ICONS[index % SCENE_ICONS.length],
  volumeRaw: 30 + index,
}));

async function openScenes(driver: PreviewDriver, scenes?: Partial<SceneFields>[]): Promise<void> {
  await driver.openHome(scenes);
  await driver.openRoute('/scenes');
  await driver.waitForText('Save what’s playing as a scene');
}

async function openEditor(driver: PreviewDriver, fields: Partial<SceneFields>): Promise<void> {
  await openScenes(driver, [{ ...fields, name: 'Blockbuster' }]);
  await driver.pressButton('Options for Blockbuster');
  await driver.pressButton('Edit scene');
  await driver.waitForText('Delete scene');
}

export const SCENARIOS: Scenario[] = [
  {
    name: 'scenes-active',
    arrangeState: async (driver) => {
      await openScenes(driver);
      await driver.pressButton(/^Movie night, /);
      await driver.waitForText('Active');
    },
  },
  {
    name: 'scenes-running',
    arrangeState: async (driver) => {
      await openScenes(driver);
      await driver.page.evaluate(() =>
        preview.standIns.livingRoom.setFaults({ ignoredCommandPrefixes: ['SIGAME', 'MSGAME'] }),
      );
      await driver.pressButton(/^Gaming, /);
    },
  },
  { name: 'scenes-empty', arrangeState: (driver) => openScenes(driver, []) },
  {
    name: 'scenes-warnings',
    arrangeState: (driver) =>
      openScenes(driver, [
        { volumeRaw: 75 },
        { name: 'Radio', icon: 'radio', inputCode: 'TUNER', volumeRaw: 42, soundMode: 'STEREO' },
        ...SAMPLE_SCENES.slice(1),
      ]),
  },
  {
    name: 'scenes-many-small-phone',
    device: 'smallPhone',
    arrangeState: (driver) => openScenes(driver, MANY_SCENES),
  },
  {
    name: 'scenes-edit-mode',
    arrangeState: async (driver) => {
      await openScenes(driver);
      await driver.pressButton(/^Edit$/);
    },
  },
  {
    name: 'scenes-menu',
    arrangeState: async (driver) => {
      await openScenes(driver);
      await driver.pressButton('Options for Vinyl');
    },
  },
  {
    name: 'scenes-unreachable',
    arrangeState: async (driver) => {
      await openScenes(driver);
      await driver.page.evaluate(() => preview.standIns.livingRoom.setPluggedIn(false));
      await driver.waitForText('Receiver unreachable');
    },
  },
  {
    name: 'scene-editor-new',
    arrangeState: async (driver) => {
      await openScenes(driver);
      await driver.pressButton('New scene');
    },
  },
  {
    name: 'scene-editor-above-limit',
    arrangeState: (driver) => openEditor(driver, { volumeRaw: 78, zone2Action: 'off' }),
  },
  {
    name: 'scene-editor-zone2',
    arrangeState: async (driver) => {
      await openEditor(driver, { zone2Action: 'on', zone2InputCode: 'SOURCE', zone2VolumeRaw: 40 });
      await driver.page.getByRole('button', { name: 'Delete scene' }).scrollIntoViewIfNeeded();
    },
  },
  {
    name: 'scene-editor-inputs',
    arrangeState: async (driver) => {
      await openEditor(driver, {});
      await driver.pressButton(/^Input, Apple TV/);
    },
  },
  {
    name: 'scene-editor-discard',
    arrangeState: async (driver) => {
      await openEditor(driver, {});
      await driver.pressButton('Increase Scene volume');
      await driver.pressButton('Cancel');
      await driver.waitForText('Discard your changes?');
    },
  },
  {
    name: 'scene-editor-cd-receiver-small-phone',
    device: 'smallPhone',
    simulator: { model: MODELS.mCr610 },
    arrangeState: (driver) =>
      openEditor(driver, { icon: 'disc', inputCode: 'CD', volumeRaw: 15, soundMode: null }),
  },
  {
    name: 'scene-editor-not-found',
    arrangeState: async (driver) => {
      await driver.openHome();
      await driver.openRoute('/modals/scene-editor?sceneId=deleted');
      await driver.waitForText('Scene not found');
    },
  },
];
