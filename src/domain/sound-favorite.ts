import type { SettingValues } from './receiver-settings';

export const SOUND_FAVORITE_SLOTS = [1, 2, 3] as const;
export const MAX_FAVORITE_NAME_LENGTH = 24;

/** Sound settings that are applied together. It holds no volume and no input. */
export interface SoundSnapshot {
  /** A command code, never a reported name. */
  soundMode: string | null;
  settings: SettingValues;
  /** Trim in dB by channel code. */
  channelTrims: Record<string, number>;
}

export interface SoundFavorite extends SoundSnapshot {
  receiverId: string;
  slot: number;
  name: string;
}
