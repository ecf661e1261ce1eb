import type { Receiver } from '../../domain/receiver';
import type { Scene } from '../../domain/scene';
import { formatVolume, type VolumeUnit } from '../../domain/volume-format';
import { listZoneIds, ZONE_LABELS } from '../../domain/zones';

function isSceneAboveLimit(scene: Scene, limitRaw: number): boolean {
  const zone2VolumeRaw = scene.zone2Action === 'on' ? (scene.zone2VolumeRaw ?? 0) : 0;
  return Math.max(scene.volumeRaw, zone2VolumeRaw) > limitRaw;
}

/** Undefined where every scene is within `limitRaw`. */
export function describeScenesAboveLimit(scenes: Scene[], limitRaw: number): string | undefined {
  const sceneCount = scenes.filter((scene) => isSceneAboveLimit(scene, limitRaw)).length;
  if (sceneCount === 0) return undefined;
  return sceneCount === 1
    ? '1 scene is set louder and will run at this limit.'
    : `${sceneCount} scenes are set louder and will run at this limit.`;
}

/** The zones that have a limit in the receiver's own menu. */
export function listReceiverLimits(
  { capabilities, receiverLimits, zoneNames }: Receiver,
  unit: VolumeUnit,
): { zone: string; zoneName: string; limitText: string }[] {
  return listZoneIds(capabilities.zoneCount).flatMap((zone) => {
    const limitRaw = receiverLimits[zone];
    if (limitRaw === null) return [];
    const zoneName = zoneNames[zone] ?? ZONE_LABELS[zone];
    return { zone, zoneName, limitText: formatVolume(limitRaw, unit) };
  });
}
