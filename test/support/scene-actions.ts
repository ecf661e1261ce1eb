import { fireEvent, screen } from 'expo-router/testing-library';

import { pressButton } from './controls';
import { advanceTime } from './render-app';

/** Longer than a scene takes from standby. */
const SCENE_DURATION_MS = 4_000;

export function getSceneRow(sceneName: string) {
  return screen.getByRole('button', { name: new RegExp(`^${sceneName}, `) });
}

export async function runSceneFromRow(sceneName: string) {
  fireEvent.press(getSceneRow(sceneName));
  await advanceTime(SCENE_DURATION_MS);
}

export async function chooseSceneOption(sceneName: string, optionLabel: string) {
  await pressButton(`Options for ${sceneName}`);
  await pressButton(optionLabel);
}

/** In the order of the Scenes tab's rows. */
export function listShownSceneNames() {
  return screen
    .queryAllByHintText(/^(Starts|Edits) the scene$/)
    .map((row) => String(row.props.accessibilityLabel).split(', ')[0]);
}

export function typeSceneName(name: string) {
  fireEvent.changeText(screen.getByLabelText('Scene name'), name);
}
