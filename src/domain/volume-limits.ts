import type { Receiver } from './receiver';
import {
  getDefaultCeilings,
  getEffectiveLimit,
  type VolumeCeilings,
  type VolumeLimit,
} from './volume';
import type { ZoneId } from './zones';

export function getCeilings(receiver: Receiver): VolumeCeilings {
  const defaults = getDefaultCeilings(receiver.capabilities.hasDbScale);
  return {
    ceilingRaw: receiver.ceilingRaw ?? defaults.ceilingRaw,
    nightCeilingRaw: receiver.nightCeilingRaw ?? defaults.nightCeilingRaw,
  };
}

export function getZoneLimit(
  receiver: Receiver,
  zone: ZoneId,
  isNightModeOn: boolean,
): VolumeLimit {
  const { ceilingRaw, nightCeilingRaw } = getCeilings(receiver);
  return getEffectiveLimit({
    zone,
    hasDbScale: receiver.capabilities.hasDbScale,
    volumeMaxRaw: receiver.capabilities.volumeMaxRaw,
    ceilingRaw,
    nightCeilingRaw: isNightModeOn ? nightCeilingRaw : null,
    receiverLimitRaw: receiver.receiverLimits[zone],
  });
}
