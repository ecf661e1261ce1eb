import type { LucideIcon } from 'lucide-react-native';
import Baby from 'lucide-react-native/icons/baby';
import BookOpen from 'lucide-react-native/icons/book-open';
import Coffee from 'lucide-react-native/icons/coffee';
import Disc3 from 'lucide-react-native/icons/disc-3';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import Headphones from 'lucide-react-native/icons/headphones';
import Moon from 'lucide-react-native/icons/moon';
import Music from 'lucide-react-native/icons/music';
import PartyPopper from 'lucide-react-native/icons/party-popper';
import Popcorn from 'lucide-react-native/icons/popcorn';
import Radio from 'lucide-react-native/icons/radio';
import Sun from 'lucide-react-native/icons/sun';
import Trophy from 'lucide-react-native/icons/trophy';
import Tv from 'lucide-react-native/icons/tv';
import type { SceneIcon } from '../domain/scene';
import type { ColorName } from '../theme/colors';
import { SCENE_TINTS } from '../theme/scene-tints';

const SCENE_GLYPHS: Record<SceneIcon, { icon: LucideIcon; spokenName: string }> = {
  popcorn: { icon: Popcorn, spokenName: 'Popcorn' },
  gamepad: { icon: Gamepad2, spokenName: 'Game controller' },
  disc: { icon: Disc3, spokenName: 'Record' },
  tv: { icon: Tv, spokenName: 'Television' },
  music: { icon: Music, spokenName: 'Music note' },
  sun: { icon: Sun, spokenName: 'Sun' },
  moon: { icon: Moon, spokenName: 'Moon' },
  radio: { icon: Radio, spokenName: 'Radio' },
  party: { icon: PartyPopper, spokenName: 'Party popper' },
  coffee: { icon: Coffee, spokenName: 'Coffee cup' },
  trophy: { icon: Trophy, spokenName: 'Trophy' },
  headphones: { icon: Headphones, spokenName: 'Headphones' },
  baby: { icon: Baby, spokenName: 'Baby' },
  book: { icon: BookOpen, spokenName: 'Book' },
};

interface SceneIconAppearance {
  icon: LucideIcon;
  color: ColorName;
  spokenName: string;
}

export function getSceneIconAppearance(sceneIcon: SceneIcon): SceneIconAppearance {
  return { ...SCENE_GLYPHS[sceneIcon], color: SCENE_TINTS[sceneIcon] };
}
