import type { LucideIcon } from 'lucide-react-native';
import Airplay from 'lucide-react-native/icons/airplay';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import Cable from 'lucide-react-native/icons/cable';
import Cast from 'lucide-react-native/icons/cast';
import Disc from 'lucide-react-native/icons/disc';
import Disc3 from 'lucide-react-native/icons/disc-3';
import Gamepad2 from 'lucide-react-native/icons/gamepad-2';
import Laptop from 'lucide-react-native/icons/laptop';
import Link from 'lucide-react-native/icons/link-2';
import Monitor from 'lucide-react-native/icons/monitor';
import Music from 'lucide-react-native/icons/music';
import Radio from 'lucide-react-native/icons/radio';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import Tv from 'lucide-react-native/icons/tv';
import Usb from 'lucide-react-native/icons/usb';

type IconRule = [pattern: RegExp, icon: LucideIcon];

/** The first match wins, so product names precede the generic word "TV". */
const NAME_RULES: IconRule[] = [
  [/\b(play ?station|ps ?\d|xbox|nintendo|switch|wii|steam|gam(e|ing))/i, Gamepad2],
  [/\b(apple ?tv|fire ?(tv|stick)|roku|shield|kodi|plex|media ?player)/i, Tv],
  [/\b(chromecast|google ?tv)/i, Cast],
  [/\bairplay/i, Airplay],
  [/\b(turntable|phono|vinyl|record)/i, Disc3],
  [/\b(blu.?ray|dvd|bd\b|cd\b|sacd)/i, Disc],
  [/\bbluetooth/i, Bluetooth],
  [/\b(heos|music|spotify|tidal|sonos|wiim|network)/i, Music],
  [/\b(tuner|radio|fm\b|dab\b)/i, Radio],
  [/\b(cbl|cable|sat(ellite)?\b|sky\b|tivo)/i, SatelliteDish],
  [/\b(pc\b|htpc|mac(book)?\b|computer|laptop)/i, Laptop],
  [/\b(usb|ipod)/i, Usb],
  [/\b(tv|television)\b/i, Monitor],
];

const CODE_RULES: IconRule[] = [
  [/^GAME/, Gamepad2],
  [/^(MPLAY|DVR|VCR)$/, Tv],
  [/^PHONO$/, Disc3],
  [/^(BD|DVD|CD)$/, Disc],
  [/^(BT|BLUETOOTH)$/, Bluetooth],
  [/^(NET|SERVER|SPOTIFY|PANDORA|FAVORITES)/, Music],
  [/^(TUNER|HDRADIO|IRADIO|SIRIUSXM)$/, Radio],
  [/^SAT/, SatelliteDish],
  [/^(USB|IPOD)/, Usb],
  [/^TV$/, Monitor],
  [/^SOURCE$/, Link],
];

function findIcon(rules: IconRule[], text: string): LucideIcon | undefined {
  return rules.find(([pattern]) => pattern.test(text))?.[1];
}

/** `name` takes precedence, because owners connect any device to any input and then rename it. */
export function getInputIcon(name: string, code: string): LucideIcon {
  return findIcon(NAME_RULES, name) ?? findIcon(CODE_RULES, code) ?? Cable;
}
