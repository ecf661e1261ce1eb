import type { SceneIcon } from '../domain/scene';
import type { ColorName } from './colors';

export const SCENE_TINTS: Record<SceneIcon, ColorName> = {
  popcorn: 'tintAmber',
  gamepad: 'tintTeal',
  disc: 'tintPink',
  tv: 'tintBlue',
  music: 'tintCoral',
  sun: 'tintGreen',
  moon: 'tintViolet',
  radio: 'tintTeal',
  party: 'tintPink',
  coffee: 'tintCoral',
  trophy: 'tintAmber',
  headphones: 'tintViolet',
  baby: 'tintBlue',
  book: 'tintGreen',
};
