import type { VolumeUnit } from './volume-format';

/** The app's own settings, shared by all receivers. */
export interface Preferences {
  defaultReceiverId: string | null;
  controlStyle: 'dial' | 'fader';
  volumeUnit: VolumeUnit;
  isVolumeGuardOn: boolean;
  /** The manual switch. Use `isNightModeActive`, which also applies the schedule. */
  isNightModeOn: boolean;
  isNightScheduleOn: boolean;
  /** Minutes after local midnight. The range crosses midnight when the end is the smaller. */
  nightStartMinute: number;
  nightEndMinute: number;
  /** Epoch milliseconds until which the manual switch overrides the schedule. */
  nightOverrideEndsAt: number | null;
}

export const DEFAULT_PREFERENCES: Preferences = {
  defaultReceiverId: null,
  controlStyle: 'dial',
  volumeUnit: 'db',
  isVolumeGuardOn: false,
  isNightModeOn: false,
  isNightScheduleOn: false,
  nightStartMinute: 22 * 60,
  nightEndMinute: 7 * 60,
  nightOverrideEndsAt: null,
};
