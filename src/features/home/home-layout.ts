import { DIAL_HEIGHT_RATIO } from '../../components/volume/drag-math';
import { sizes, spacing } from '../../theme/metrics';

export const HEADER_HEIGHT = 52;
export const SHORTCUT_HEIGHT = 52;
const MINI_PLAYER_HEIGHT = 60;

const MIN_DIAL_SIZE = 180;
const MAX_PHONE_DIAL_SIZE = 340;
const MAX_TABLET_DIAL_SIZE = 420;
const MIN_TWO_COLUMN_WIDTH = 640;
const MAX_TWO_COLUMN_WIDTH = 960;
/** Below this height, the gaps and the buttons shrink, and the notices need scrolling. */
const MIN_REGULAR_HEIGHT = 640;
export const COLUMN_GAP = spacing.xxxl;

interface HomeLayoutInputs {
  /** The window without the safe area insets and the tab bar. */
  width: number;
  height: number;
  hasMiniPlayer: boolean;
}

export interface HomeLayout {
  columnCount: 1 | 2;
  isCompact: boolean;
  maxWidth: number;
  rowGap: number;
  buttonSize: number;
  dialSize: number;
  /** The height in which the dial or the fader is centered. */
  volumeHeight: number;
}

function sumRowHeights(rowHeights: number[], rowGap: number): number {
  return rowHeights.reduce((total, rowHeight) => total + rowHeight + rowGap, 0);
}

function getDialSize(width: number, height: number, maxSize: number): number {
  return Math.floor(Math.max(MIN_DIAL_SIZE, Math.min(width, height / DIAL_HEIGHT_RATIO, maxSize)));
}

/**
 * Gives the volume control the height that the other rows leave. Rows that come and go are always
 * counted, so that no change of the receiver's state moves a control.
 */
export function getHomeLayout({ width, height, hasMiniPlayer }: HomeLayoutInputs): HomeLayout {
  const isCompact = height < MIN_REGULAR_HEIGHT;
  const rowGap = isCompact ? spacing.sm : spacing.md;
  const buttonSize = isCompact ? sizes.minTarget : 52;
  const sharedValues = { isCompact, rowGap, buttonSize };

  if (width >= MIN_TWO_COLUMN_WIDTH) {
    const columnWidth = (Math.min(width, MAX_TWO_COLUMN_WIDTH) - COLUMN_GAP) / 2 - spacing.xl;
    const freeHeight = height - sumRowHeights([buttonSize, sizes.minTarget], rowGap);
    const dialSize = getDialSize(columnWidth, freeHeight, MAX_TABLET_DIAL_SIZE);
    const volumeHeight = dialSize * DIAL_HEIGHT_RATIO;
    const maxWidth = MAX_TWO_COLUMN_WIDTH;
    return { ...sharedValues, columnCount: 2, maxWidth, dialSize, volumeHeight };
  }

  const rowHeights = [HEADER_HEIGHT, sizes.tile, buttonSize, sizes.minTarget, SHORTCUT_HEIGHT];
  const noticeHeight = isCompact ? 0 : sizes.minTarget;
  const miniPlayerHeight = hasMiniPlayer ? MINI_PLAYER_HEIGHT + spacing.sm : 0;
  const freeHeight = height - sumRowHeights(rowHeights, rowGap) - noticeHeight - miniPlayerHeight;
  const dialSize = getDialSize(width - 2 * spacing.xl, freeHeight, MAX_PHONE_DIAL_SIZE);
  const volumeHeight = Math.max(freeHeight, dialSize * DIAL_HEIGHT_RATIO);
  const maxWidth = sizes.maxContentWidth;
  return { ...sharedValues, columnCount: 1, maxWidth, dialSize, volumeHeight };
}
