import type { LucideIcon } from 'lucide-react-native';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ColorName } from '../theme/colors';

export type Tone = 'danger' | 'warning' | 'info' | 'success';

/** Each tone has its own icon, so that color is never the only signal. */
export const TONES: Record<Tone, { icon: LucideIcon; color: ColorName }> = {
  danger: { icon: CircleAlert, color: 'danger' },
  warning: { icon: TriangleAlert, color: 'accentText' },
  info: { icon: Info, color: 'textSecondary' },
  success: { icon: CircleCheck, color: 'success' },
};
