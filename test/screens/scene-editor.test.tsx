import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { MODELS } from '../../src/demo/models';
import { listScenes } from '../../src/storage/scenes';
import { saveSoundFavorite } from '../../src/storage/sound-favorites';
import { adjustControl, chooseRadio, pressButton, setSwitch } from '../support/controls';
import { advanceTime, renderConnectedApp } from '../support/render-app';
import {
  chooseSceneOption,
  listShownSceneNames,
  runSceneFromRow,
  typeSceneName,
} from '../support/scene-actions';
import { buildSoundFavorite } from '../support/stored-records';

async function renderScenes(options: Parameters<typeof renderConnectedApp>[0] = {}) {
  const app = await renderConnectedApp({ initialUrl: '/scenes', scenes: [{}], ...options });
  return { ...app, listStoredScenes: () => listScenes(app.store, app.receiverId) };
}

async function openNewScene(options: Parameters<typeof renderScenes>[0] = {}) {
  const app = await renderScenes({ scenes: [], ...options });
  await pressButton('New scene');
  return app;
}

async function openStoredScene() {
  const app = await renderScenes();
  await chooseSceneOption('Movie night', 'Edit scene');
  return app;
}

describe('saving', () => {
  test('stores the chosen fields without commanding the receiver', async () => {
    const { listStoredScenes, listCommands } = await openNewScene();
    typeSceneName('  Blockbuster ');
    chooseRadio('Trophy icon');
    await pressButton(/^Input, /);
    chooseRadio('Blu-ray');
    await pressButton('Sound mode, Leave as is');
    chooseRadio('Pure Direct');
    adjustControl('Scene volume', 1);
    await pressButton('Save');
    expect(listStoredScenes()).toMatchObject([
      {
        name: 'Blockbuster',
        icon: 'trophy',
        inputCode: 'BD',
        soundMode: 'PURE DIRECT',
        volumeRaw: 45.5,
      },
    ]);
    expect(listCommands()).toEqual([]);
  });

  test('asks for a name that is missing', async () => {
    const { listStoredScenes } = await openNewScene();
    await pressButton('Save');
    expect(screen.getByText('Give the scene a name.')).toBeOnTheScreen();
    expect(listStoredScenes()).toEqual([]);
  });

  test('blocks a name of 25 characters', async () => {
    await openNewScene();
    typeSceneName('n'.repeat(25));
    expect(screen.getByText('Use 24 characters or fewer.')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
  });

  test('counts an emoji as one character', async () => {
    await openNewScene();
    typeSceneName('Film 🍿');
    expect(screen.getByText('6/24')).toBeOnTheScreen();
  });

  test('accepts a volume above the Night Mode limit', async () => {
    const { runtime, listStoredScenes } = await openStoredScene();
    act(() => void runtime.executeAction({ type: 'setNightMode', isOn: true }));
    await advanceTime(1_000);
    adjustControl('Scene volume', 1);
    await pressButton('Save');
    expect(listStoredScenes()).toMatchObject([{ volumeRaw: 53 }]);
  });

  test('saves what is playing with a command code for its sound mode', async () => {
    const { listStoredScenes } = await renderScenes({
      scenes: [],
      simulator: { initialState: { zones: { main: { inputCode: 'MPLAY', volumeRaw: 48.5 } } } },
    });
    await pressButton('Save what’s playing as a scene');
    await pressButton('Save');
    expect(listStoredScenes()).toMatchObject([
      { name: 'Apple TV', inputCode: 'MPLAY', volumeRaw: 48.5, soundMode: 'DOLBY DIGITAL' },
    ]);
  });

  test('a scene applies the sound favorite that was chosen', async () => {
    const { store, receiverId, simulator } = await openStoredScene();
    const settings = { multEq: 'FLAT' };
    act(() => saveSoundFavorite(store, buildSoundFavorite({ receiverId, settings })));
    await pressButton('Sound favorite, None');
    chooseRadio('Late show');
    await pressButton('Save');
    await runSceneFromRow('Movie night');
    expect(simulator.getState().settings.multEq).toBe('FLAT');
  });

  test('a scene turns Zone 2 on with the chosen input and whole-step volume', async () => {
    const { simulator } = await openStoredScene();
    chooseRadio('Turn on');
    await pressButton('Zone 2 input, Leave as is');
    chooseRadio('Turntable');
    await setSwitch('Set Zone 2 volume', true);
    adjustControl('Scene Zone 2 volume', 1);
    await pressButton('Save');
    await runSceneFromRow('Movie night');
    expect(simulator.getState().zones.zone2).toMatchObject({
      power: true,
      inputCode: 'PHONO',
      volumeRaw: 46,
    });
  });
});

describe('on a CD receiver', () => {
  const options = { simulator: { model: MODELS.mCr610 } };

  test('offers no sound mode and no Zone 2', async () => {
    await openNewScene(options);
    expect(screen.queryByText('Sound mode')).toBeNull();
    expect(screen.queryByText('Zone 2')).toBeNull();
  });

  test('uses whole steps on the receiver’s own scale', async () => {
    const { listStoredScenes } = await openNewScene(options);
    typeSceneName('Breakfast');
    adjustControl('Scene volume', 1);
    await pressButton('Save');
    expect(listStoredScenes()).toMatchObject([{ volumeRaw: 16 }]);
  });
});

describe('leaving', () => {
  test('closes an unchanged editor without a question', async () => {
    await openStoredScene();
    await pressButton('Cancel');
    expect(screen).toHavePathname('/scenes');
  });

  test('keeps the typed name when the user goes back and keeps editing', async () => {
    await openStoredScene();
    typeSceneName('Cinema');
    act(() => router.back());
    await pressButton('Keep editing');
    expect(screen.getByLabelText('Scene name')).toHaveDisplayValue('Cinema');
  });

  test('leaves the scene as it was when the user discards', async () => {
    await openStoredScene();
    typeSceneName('Cinema');
    await pressButton('Cancel');
    await pressButton('Discard');
    expect(listShownSceneNames()).toEqual(['Movie night']);
  });

  test('deletes a changed scene without a question, and offers Undo', async () => {
    await openStoredScene();
    typeSceneName('Cinema');
    await pressButton('Delete scene');
    await pressButton('Undo');
    expect(listShownSceneNames()).toEqual(['Movie night']);
  });

  test('leads from an unknown sceneId to the Scenes tab', async () => {
    await renderScenes({ initialUrl: '/modals/scene-editor?sceneId=unknown' });
    expect(screen.getByText('Scene not found')).toBeOnTheScreen();
    await pressButton('Show my scenes');
    expect(screen).toHavePathname('/scenes');
  });
});
