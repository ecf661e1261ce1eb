export const MAX_SCENE_NAME_LENGTH = 24;

export const SCENE_ICONS = [
  'popcorn',
  'gamepad',
  'disc',
  'tv',
  'music',
  'sun',
  'moon',
  'radio',
  'party',
  'coffee',
  'trophy',
  'headphones',
  'baby',
  'book',
] as const;
export type SceneIcon = (typeof SCENE_ICONS)[number];

export type Zone2Action = 'on' | 'off' | 'none';

/** The fields that the editor changes. */
export interface SceneFields {
  name: string;
  icon: SceneIcon;
  inputCode: string;
  volumeRaw: number;
  /** A command code such as `STEREO` or `MOVIE`, never a reported name. */
  soundMode: string | null;
  soundFavoriteSlot: number | null;
  zone2Action: Zone2Action;
  /** Used only when `zone2Action` is `on`; null leaves the value as it is. */
  zone2InputCode: string | null;
  zone2VolumeRaw: number | null;
}

export interface Scene extends SceneFields {
  id: string;
  receiverId: string;
  order: number;
}
