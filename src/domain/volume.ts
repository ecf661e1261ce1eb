import type { ZoneId } from './zones';

/** The raw value that an AV receiver displays as 0 dB. */
const REFERENCE_VOLUME_RAW = 80;
export const DB_SCALE_MAX_RAW = 98;
export const CD_SCALE_MAX_RAW = 60;

export type VolumeLimitSource = 'ceiling' | 'nightMode' | 'model' | 'receiver';

export interface VolumeLimit {
  /** The highest multiple of `stepRaw` that no limit forbids. */
  limitRaw: number;
  stepRaw: number;
  source: VolumeLimitSource;
}

export interface VolumeLimitInputs {
  zone: ZoneId;
  hasDbScale: boolean;
  volumeMaxRaw: number;
  ceilingRaw: number;
  /** Null while Night Mode is off. */
  nightCeilingRaw: number | null;
  /** The limit set in the receiver's own menu; null when it is off or unknown. */
  receiverLimitRaw: number | null;
}

export interface VolumeCeilings {
  ceilingRaw: number;
  nightCeilingRaw: number;
}

/** Raw 60 is -20 dB on an AV receiver but the maximum of a CD receiver. */
export function getDefaultCeilings(hasDbScale: boolean): VolumeCeilings {
  return hasDbScale
    ? { ceilingRaw: 70, nightCeilingRaw: 45 }
    : { ceilingRaw: 40, nightCeilingRaw: 20 };
}

/** Zone 2, Zone 3 and CD receivers ignore half steps. */
export function getVolumeStep(zone: ZoneId, hasDbScale: boolean): number {
  return zone === 'main' && hasDbScale ? 0.5 : 1;
}

function roundDownToStep(volumeRaw: number, stepRaw: number): number {
  return Math.floor(volumeRaw / stepRaw) * stepRaw;
}

export function getEffectiveLimit(inputs: VolumeLimitInputs): VolumeLimit {
  const candidates: [VolumeLimitSource, number | null][] = [
    ['receiver', inputs.receiverLimitRaw],
    ['ceiling', inputs.ceilingRaw],
    ['nightMode', inputs.nightCeilingRaw],
  ];
  let source: VolumeLimitSource = 'model';
  let lowestRaw = inputs.volumeMaxRaw;
  for (const [candidateSource, candidateRaw] of candidates) {
    if (candidateRaw !== null && candidateRaw <= lowestRaw) {
      source = candidateSource;
      lowestRaw = candidateRaw;
    }
  }
  const stepRaw = getVolumeStep(inputs.zone, inputs.hasDbScale);
  return { limitRaw: roundDownToStep(lowestRaw, stepRaw), stepRaw, source };
}

/** The only source of volume values on the wire, apart from the Console. */
export function clampVolume(
  volumeRaw: number,
  { limitRaw, stepRaw }: Pick<VolumeLimit, 'limitRaw' | 'stepRaw'>,
): number {
  if (!Number.isFinite(volumeRaw)) {
    throw new RangeError(`volumeRaw must be finite, got ${volumeRaw}`);
  }
  const roundedRaw = stepRaw === 1 ? Math.floor(volumeRaw) : Math.round(volumeRaw * 2) / 2;
  return Math.max(0, Math.min(roundedRaw, roundDownToStep(limitRaw, stepRaw)));
}

export function convertRawToDb(volumeRaw: number): number {
  return volumeRaw - REFERENCE_VOLUME_RAW;
}

export function convertDbToRaw(volumeDb: number): number {
  return volumeDb + REFERENCE_VOLUME_RAW;
}
