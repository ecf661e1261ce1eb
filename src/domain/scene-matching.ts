import type { ReceiverState } from './receiver-state';
import type { SceneFields } from './scene';
import {
  canSelectAnyMode,
  getActiveSoundModeCommand,
  getCommandForMode,
  getGroupOfCommand,
} from './sound-modes';
import { clampVolume, type VolumeLimit } from './volume';
import type { ZoneState } from './zones';

export type SceneState = Pick<ReceiverState, 'zones' | 'soundMode' | 'soundModeGroup'>;

export interface SceneLimits {
  main: VolumeLimit;
  /** Null for a receiver without Zone 2. */
  zone2: VolumeLimit | null;
}

function isZoneMatching(
  zoneState: ZoneState,
  inputCode: string | null,
  volumeRaw: number | null,
  limit: VolumeLimit,
): boolean {
  return (
    // Some CD receivers report no power state.
    zoneState.power !== false &&
    (inputCode === null || zoneState.inputCode === inputCode) &&
    (volumeRaw === null || zoneState.volumeRaw === clampVolume(volumeRaw, limit))
  );
}

function isSoundModeMatching(command: string | null, state: SceneState): boolean {
  if (command === null) return true;
  if (!canSelectAnyMode(command)) return getCommandForMode(state.soundMode ?? '') === command;
  // Only the reported group can contradict a command that selects any mode.
  if (state.soundModeGroup === null || command === 'STANDARD') return true;
  if (command === 'AUTO') return getActiveSoundModeCommand(state) === command;
  return getGroupOfCommand(command) === state.soundModeGroup;
}

function isZone2Matching(scene: SceneFields, zoneState: ZoneState, limit: VolumeLimit): boolean {
  if (scene.zone2Action === 'none') return true;
  if (scene.zone2Action === 'off') return zoneState.power !== true;
  return isZoneMatching(zoneState, scene.zone2InputCode, scene.zone2VolumeRaw, limit);
}

/** Compares power, input, clamped volume, sound mode and Zone 2; not mute or a favorite. */
export function isSceneActive(scene: SceneFields, state: SceneState, limits: SceneLimits): boolean {
  return (
    isZoneMatching(state.zones.main, scene.inputCode, scene.volumeRaw, limits.main) &&
    isSoundModeMatching(scene.soundMode, state) &&
    (limits.zone2 === null || isZone2Matching(scene, state.zones.zone2, limits.zone2))
  );
}
