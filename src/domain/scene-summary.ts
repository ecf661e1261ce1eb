import { getInputName, type Input } from './inputs';
import type { SceneFields } from './scene';
import { getSoundModeCommandLabel } from './sound-modes';
import { formatVolume, type VolumeUnit } from './volume-format';
import { ZONE_LABELS } from './zones';

const SEPARATOR = ' · ';

/** For example "Apple TV · −27.5 dB". */
export function formatSceneSummary(
  scene: SceneFields,
  inputs: readonly Input[],
  unit: VolumeUnit,
): string {
  return getInputName(inputs, scene.inputCode) + SEPARATOR + formatVolume(scene.volumeRaw, unit);
}

/** The summary, followed by the sound mode, `favoriteName` and the Zone 2 action where set. */
export function formatSceneDetails(
  scene: SceneFields,
  inputs: readonly Input[],
  unit: VolumeUnit,
  favoriteName: string | null,
): string {
  return [
    formatSceneSummary(scene, inputs, unit),
    scene.soundMode === null ? null : getSoundModeCommandLabel(scene.soundMode),
    favoriteName,
    scene.zone2Action === 'none' ? null : `${ZONE_LABELS.zone2} ${scene.zone2Action}`,
  ]
    .filter((part) => part !== null)
    .join(SEPARATOR);
}
