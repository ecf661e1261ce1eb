import { act, fireEvent, screen } from 'expo-router/testing-library';

import { addSampleScene, addSimulatedReceiver, SAMPLE_SCENES } from '../../dev/sample-data';
import { listScenes } from '../../src/storage/scenes';
import { IN_STANDBY } from '../support/actions';
import { pressButton } from '../support/controls';
import { applyOutsideChange } from '../support/home-controls';
import { advanceTime, renderConnectedApp } from '../support/render-app';
import {
  chooseSceneOption,
  getSceneRow,
  listShownSceneNames,
  runSceneFromRow,
  typeSceneName,
} from '../support/scene-actions';
import { restartApp } from '../support/settings-actions';

const MANY_SCENES = Array.from({ length: 400 }, (_, index) => ({ name: `Scene ${index}` }));

function renderScenes(options: Parameters<typeof renderConnectedApp>[0] = {}) {
  return renderConnectedApp({ initialUrl: '/scenes', scenes: SAMPLE_SCENES, ...options });
}

async function enterEditMode() {
  // Reanimated warns about the scroll view's ref, which has no native tag in Jest.
  const warnSpy = jest.spyOn(console, 'warn').mockImplementation(() => {});
  await pressButton('Edit');
  warnSpy.mockRestore();
}

test('leaves Edit mode when the receiver changes', async () => {
  const { runtime, standIns, store } = await renderScenes();
  await enterEditMode();
  await applyOutsideChange(() => {
    const studyId = addSimulatedReceiver(store, standIns.study);
    addSampleScene(store, studyId);
    runtime.selectReceiver(studyId);
  });
  expect(screen.getByRole('button', { name: 'Edit' })).toBeOnTheScreen();
});

describe('running', () => {
  test('sets power, input, sound mode and volume from standby', async () => {
    const { simulator } = await renderScenes({ simulator: IN_STANDBY });
    await runSceneFromRow('Vinyl');
    expect(simulator.getState()).toMatchObject({
      zones: { main: { power: true, inputCode: 'PHONO', volumeRaw: 50 } },
      soundMode: 'PURE DIRECT',
    });
  });

  test('shows progress on the running scene alone', async () => {
    await renderScenes({ simulator: IN_STANDBY });
    fireEvent.press(getSceneRow('Vinyl'));
    await advanceTime(100);
    expect(screen.getAllByRole('button', { busy: true })).toEqual([getSceneRow('Vinyl')]);
  });

  test('marks the scene until the receiver’s volume changes', async () => {
    const { simulator } = await renderScenes();
    await runSceneFromRow('Gaming');
    expect(getSceneRow('Gaming')).toHaveAccessibleName(/^Gaming, Active, /);
    act(() => simulator.turnVolumeKnob(40));
    await advanceTime(500);
    expect(screen.queryByText('Active')).toBeNull();
  });

  test('a second run sends no command and shows no error', async () => {
    const { writes, listCommands } = await renderScenes();
    await runSceneFromRow('Gaming');
    writes.length = 0;
    await runSceneFromRow('Gaming');
    expect(listCommands()).toEqual([]);
    expect(screen.queryByRole('alert')).toBeNull();
  });

  test('warns about a missing input and runs the rest', async () => {
    const { simulator } = await renderScenes({ scenes: [{ inputCode: 'AUX1', volumeRaw: 41 }] });
    expect(getSceneRow('Movie night')).toHaveAccessibleName(/Input no longer on the receiver/);
    await runSceneFromRow('Movie night');
    expect(screen.getByText(/Its input is no longer on the receiver/)).toBeOnTheScreen();
    expect(simulator.getState().zones.main).toMatchObject({ inputCode: 'NET', volumeRaw: 41 });
  });

  test('a scene above a lowered ceiling is marked, and is active at the limit', async () => {
    const { runtime } = await renderScenes();
    act(() => void runtime.executeAction({ type: 'setCeilings', ceilingRaw: 49 }));
    await advanceTime(1_000);
    await runSceneFromRow('Vinyl');
    expect(getSceneRow('Vinyl')).toHaveAccessibleName(
      'Vinyl, Active, Turntable · −30 dB · Pure Direct, Above your limit, plays at −31 dB',
    );
  });
});

describe('organizing', () => {
  test('reorders through an accessibility action', async () => {
    await renderScenes();
    fireEvent(getSceneRow('Movie night'), 'accessibilityAction', {
      nativeEvent: { actionName: 'Move down' },
    });
    expect(listShownSceneNames()).toEqual(['Gaming', 'Movie night', 'Vinyl', 'Patio party']);
  });

  test('reorders through the menu', async () => {
    await renderScenes();
    await chooseSceneOption('Patio party', 'Move to top');
    expect(listShownSceneNames()).toEqual(['Patio party', 'Movie night', 'Gaming', 'Vinyl']);
  });

  test('a press in Edit mode opens the editor and runs nothing', async () => {
    const { listCommands } = await renderScenes();
    await enterEditMode();
    await pressButton(/^Vinyl, /);
    expect(screen.getByLabelText('Scene name')).toHaveDisplayValue('Vinyl');
    expect(listCommands()).toEqual([]);
  });

  test('inserts a duplicate after its original', async () => {
    await renderScenes();
    await chooseSceneOption('Gaming', 'Duplicate');
    expect(listShownSceneNames().slice(1, 3)).toEqual(['Gaming', 'Gaming copy']);
  });

  test('Undo restores a deleted scene at its index', async () => {
    await renderScenes();
    await chooseSceneOption('Gaming', 'Delete');
    expect(listShownSceneNames()).not.toContain('Gaming');
    await pressButton('Undo');
    expect(listShownSceneNames()).toEqual(['Movie night', 'Gaming', 'Vinyl', 'Patio party']);
  });

  test('adds starter scenes for the receiver’s inputs at a moderate volume', async () => {
    const { store, receiverId } = await renderScenes({ scenes: [] });
    await pressButton('Add these scenes');
    expect(listScenes(store, receiverId)).toMatchObject([
      { name: 'Movie night', inputCode: 'MPLAY', volumeRaw: 45 },
      { name: 'Gaming', inputCode: 'GAME1', volumeRaw: 45 },
      { name: 'Watch TV', inputCode: 'TV', volumeRaw: 45 },
      { name: 'Music', inputCode: 'NET', volumeRaw: 45 },
    ]);
  });

  test('keeps the scenes and their order after a restart', async () => {
    const app = await renderScenes();
    await chooseSceneOption('Vinyl', 'Move up');
    await restartApp(app, '/scenes');
    expect(listShownSceneNames()).toEqual(['Movie night', 'Vinyl', 'Gaming', 'Patio party']);
  });

  test('mounts only a part of 400 scenes', async () => {
    await renderScenes({ scenes: MANY_SCENES });
    expect(listShownSceneNames()).toContain('Scene 0');
    expect(listShownSceneNames().length).toBeLessThan(40);
  });
});

describe('while the receiver is unreachable', () => {
  async function renderUnreachableScenes() {
    const app = await renderScenes();
    act(() => app.simulator.setPluggedIn(false));
    await advanceTime(4_000);
    return app;
  }

  test('says so and disables running', async () => {
    await renderUnreachableScenes();
    expect(screen.getByText('Receiver unreachable')).toBeOnTheScreen();
    expect(getSceneRow('Vinyl')).toBeDisabled();
  });

  test('a scene can still be edited', async () => {
    await renderUnreachableScenes();
    await chooseSceneOption('Vinyl', 'Edit scene');
    typeSceneName('Records');
    await pressButton('Save');
    expect(listShownSceneNames()).toContain('Records');
  });
});

describe('on Home', () => {
  test('a chip runs its scene and is then selected', async () => {
    await renderScenes({ initialUrl: '/' });
    await pressButton('Gaming');
    await advanceTime(3_000);
    expect(screen.getByRole('button', { name: 'Gaming' })).toBeSelected();
  });

  test('the only chip leads to the Scenes tab when there is no scene', async () => {
    await renderScenes({ initialUrl: '/', scenes: [] });
    await pressButton('Create a scene');
    expect(screen).toHavePathname('/scenes');
  });

  test('standby shows six cards and leads to the rest', async () => {
    await renderScenes({ initialUrl: '/', scenes: MANY_SCENES, simulator: IN_STANDBY });
    expect(screen.getAllByRole('button', { name: /^Scene \d+, / })).toHaveLength(6);
    await pressButton('Show all 400 scenes');
    expect(screen).toHavePathname('/scenes');
  });
});
