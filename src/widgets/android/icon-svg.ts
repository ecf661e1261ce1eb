import { __iconNode as baby } from 'lucide-react-native/icons/baby';
import { __iconNode as book } from 'lucide-react-native/icons/book-open';
import { __iconNode as addCircle } from 'lucide-react-native/icons/circle-plus';
import { __iconNode as coffee } from 'lucide-react-native/icons/coffee';
import { __iconNode as disc } from 'lucide-react-native/icons/disc-3';
import { __iconNode as gamepad } from 'lucide-react-native/icons/gamepad-2';
import { __iconNode as headphones } from 'lucide-react-native/icons/headphones';
import { __iconNode as minus } from 'lucide-react-native/icons/minus';
import { __iconNode as moon } from 'lucide-react-native/icons/moon';
import { __iconNode as music } from 'lucide-react-native/icons/eighth-notes';
import { __iconNode as party } from 'lucide-react-native/icons/party-popper';
import { __iconNode as plus } from 'lucide-react-native/icons/plus';
import { __iconNode as popcorn } from 'lucide-react-native/icons/popcorn';
import { __iconNode as power } from 'lucide-react-native/icons/power';
import { __iconNode as radio } from 'lucide-react-native/icons/radio';
import { __iconNode as sun } from 'lucide-react-native/icons/sun';
import { __iconNode as warning } from 'lucide-react-native/icons/triangle-exclamation-point';
import { __iconNode as trophy } from 'lucide-react-native/icons/trophy';
import { __iconNode as tv } from 'lucide-react-native/icons/tv';
import { __iconNode as mute } from 'lucide-react-native/icons/volume-x';

const SCENE_ICON_NODES = {
  popcorn,
  gamepad,
  disc,
  tv,
  music,
  sun,
  moon,
  radio,
  party,
  coffee,
  trophy,
  headphones,
  baby,
  book,
};
const ICON_NODES = { ...SCENE_ICON_NODES, addCircle, minus, mute, plus, power, warning };

export type WidgetIconName = keyof typeof ICON_NODES;

/** A widget cannot mount react-native-svg, so it gets a Lucide icon as SVG text. */
export function createIconSvg(name: WidgetIconName, color: string): string {
  const elements = ICON_NODES[name].map(([tagName, attributes]) => {
    const attributeTexts = Object.entries(attributes).map(([key, value]) => `${key}="${value}"`);
    return `<${tagName} ${attributeTexts.join(' ')}/>`;
  });
  const style = `fill="none" stroke="${color}" stroke-width="1.8" stroke-linecap="round" stroke-linejoin="round"`;
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24" ${style}>${elements.join('')}</svg>`;
}
