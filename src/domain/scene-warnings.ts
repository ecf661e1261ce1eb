import { FOLLOW_MAIN_INPUT_CODE, type Input } from './inputs';
import type { SceneFields } from './scene';
import type { SceneValidationOptions } from './scene-validation';
import type { SoundFavorite } from './sound-favorite';
import { formatVolume } from './volume-format';

/** The receiver's stored data that a scene refers to. */
export interface SceneEnvironment extends SceneValidationOptions {
  inputs: Input[];
  favorites: Pick<SoundFavorite, 'slot' | 'name'>[];
}

/** No input list has Bluetooth, and a CD receiver's list holds only the inputs seen so far. */
export function isInputMissing(
  inputCode: string,
  inputs: readonly Input[],
  hasDbScale: boolean,
): boolean {
  const input = inputs.find(({ code }) => code === inputCode);
  if (input !== undefined) return !input.visible;
  if (inputCode === 'BT' || inputCode === FOLLOW_MAIN_INPUT_CODE) return false;
  return inputs.length > 0 && hasDbScale;
}

/** Null when the scene has no favorite, or its slot is empty. */
export function getFavoriteName(
  scene: SceneFields,
  { favorites }: SceneEnvironment,
): string | null {
  return favorites.find(({ slot }) => slot === scene.soundFavoriteSlot)?.name ?? null;
}

/** One phrase for the user per part of the scene that will not run as it was saved. */
export function listSceneWarnings(scene: SceneFields, environment: SceneEnvironment): string[] {
  const { inputs, hasDbScale, ceilingRaw, unit } = environment;
  const isMissing = (inputCode: string | null): boolean =>
    inputCode !== null && isInputMissing(inputCode, inputs, hasDbScale);
  const limitText = formatVolume(ceilingRaw, unit);
  const warnings: string[] = [];
  if (scene.volumeRaw > ceilingRaw) warnings.push(`Above your limit, plays at ${limitText}`);
  if (isMissing(scene.inputCode)) warnings.push('Input no longer on the receiver');
  if (scene.soundFavoriteSlot !== null && getFavoriteName(scene, environment) === null) {
    warnings.push('Sound favorite is empty');
  }
  if (scene.zone2Action !== 'on') return warnings;
  if ((scene.zone2VolumeRaw ?? 0) > ceilingRaw) warnings.push('Zone 2 is above your limit');
  if (isMissing(scene.zone2InputCode)) warnings.push('Zone 2 input no longer on the receiver');
  return warnings;
}
