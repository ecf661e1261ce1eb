import { formatSpokenVolume, formatVolume, type VolumeUnit } from '../../domain/volume-format';
import type { ColorName } from '../../theme/colors';

export interface VolumeState {
  /** Null while the volume is unknown, which disables the control. */
  volumeRaw: number | null;
  maxRaw: number;
  limitRaw: number;
  stepRaw: number;
  unit: VolumeUnit;
  isMuted?: boolean;
  isNightMode?: boolean;
  isDisabled?: boolean;
}

export function isAboveLimit({ volumeRaw, limitRaw }: VolumeState): boolean {
  return volumeRaw !== null && volumeRaw > limitRaw;
}

/** The color of the active ticks, the indicator and the fader's fill. */
export function getLevelColor(state: VolumeState): ColorName {
  if (state.isMuted || state.isDisabled) return 'textSecondary';
  if (isAboveLimit(state)) return 'danger';
  return state.isNightMode ? 'nightModeAccent' : 'accent';
}

export function getLimitColor(state: VolumeState): ColorName {
  if (state.isDisabled) return 'textSecondary';
  if (isAboveLimit(state)) return 'danger';
  return state.isNightMode ? 'nightModeAccent' : 'textSecondary';
}

/** Empty when only the model's maximum limits the volume. */
export function formatLimitCaption(state: VolumeState): string {
  if (state.limitRaw >= state.maxRaw) return '';
  const limit = formatVolume(state.limitRaw, state.unit);
  if (isAboveLimit(state)) return `Above limit ${limit}`;
  if (state.volumeRaw === state.limitRaw) return `At limit ${limit}`;
  return state.isNightMode ? `Night limit ${limit}` : `Limit ${limit}`;
}

export function formatSpokenState(state: VolumeState): string {
  const { volumeRaw, limitRaw, maxRaw, unit } = state;
  if (volumeRaw === null) return 'Unknown';
  const phrases = [formatSpokenVolume(volumeRaw, unit)];
  if (state.isMuted) phrases.push('muted');
  if (isAboveLimit(state)) phrases.push('above the limit');
  if (volumeRaw === limitRaw && limitRaw < maxRaw) phrases.push('at the limit');
  return phrases.join(', ');
}
