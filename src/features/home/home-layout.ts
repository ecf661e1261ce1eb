import { DIAL_HEIGHT_RATIO } from '../../components/volume/drag-math';
import { sizes, spacing } from '../../theme/metrics';

export const HEADER_HEIGHT = 52;
export const COLUMN_GAP = spacing.xxxl;
export const MAX_TWO_COLUMN_WIDTH = 960;
const MIN_TWO_COLUMN_WIDTH = 640;
/** With the gap below it. */
const MINI_PLAYER_HEIGHT = 68;
/** The height of a tablet's content, which is centered in the window. */
const TABLET_CONTENT_HEIGHTS = { columns: 640, stacked: 1000 };
/** Below this height, the gaps and the buttons shrink. */
const MIN_REGULAR_HEIGHT = 640;

const MIN_DIAL_SIZE = 180;
const MAX_PHONE_DIAL_SIZE = 340;
const MAX_TABLET_DIAL_SIZE = 420;

const REGULAR_METRICS = { isCompact: false, rowGap: spacing.md, buttonSize: 52 };
const COMPACT_METRICS = { isCompact: true, rowGap: 6, buttonSize: sizes.minTarget };

interface HomeLayoutInputs {
  /** The window without the safe area insets and the tab bar. */
  width: number;
  height: number;
  hasMiniPlayer: boolean;
}

export interface HomeLayout {
  arrangement: 'portrait' | 'landscape' | 'tablet' | 'tallTablet';
  isCompact: boolean;
  /** Whether the rows need scrolling even with the smallest dial. */
  isOverflowing: boolean;
  topOffset: number;
  rowGap: number;
  /** The height of the volume buttons and of the shortcuts. */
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
  const metrics = height < MIN_REGULAR_HEIGHT ? COMPACT_METRICS : REGULAR_METRICS;
  const { isCompact, rowGap, buttonSize } = metrics;

  if (width >= MIN_TWO_COLUMN_WIDTH && height >= TABLET_CONTENT_HEIGHTS.stacked) {
    return {
      ...metrics,
      arrangement: 'tallTablet',
      isOverflowing: false,
      topOffset: (height - TABLET_CONTENT_HEIGHTS.stacked) / 2,
      dialSize: MAX_TABLET_DIAL_SIZE,
      volumeHeight: MAX_TABLET_DIAL_SIZE * DIAL_HEIGHT_RATIO,
    };
  }

  if (width >= MIN_TWO_COLUMN_WIDTH) {
    const columnWidth = (Math.min(width, MAX_TWO_COLUMN_WIDTH) - COLUMN_GAP) / 2 - spacing.xl;
    const freeHeight = height - sumRowHeights([buttonSize, sizes.minTarget], rowGap);
    const dialSize = getDialSize(columnWidth, freeHeight, MAX_TABLET_DIAL_SIZE);
    return {
      ...metrics,
      arrangement: isCompact ? 'landscape' : 'tablet',
      isOverflowing: freeHeight < MIN_DIAL_SIZE * DIAL_HEIGHT_RATIO,
      topOffset: Math.max(0, (height - TABLET_CONTENT_HEIGHTS.columns) / 2),
      dialSize,
      volumeHeight: dialSize * DIAL_HEIGHT_RATIO,
    };
  }

  const rowHeights = [HEADER_HEIGHT, sizes.tile, buttonSize, sizes.minTarget, buttonSize];
  const footerHeight = sizes.minTarget + (hasMiniPlayer ? MINI_PLAYER_HEIGHT : 0);
  const freeHeight = height - sumRowHeights(rowHeights, rowGap) - footerHeight;
  const dialSize = getDialSize(width - 2 * spacing.xl, freeHeight, MAX_PHONE_DIAL_SIZE);
  return {
    ...metrics,
    arrangement: 'portrait',
    isOverflowing: freeHeight < MIN_DIAL_SIZE * DIAL_HEIGHT_RATIO,
    topOffset: 0,
    dialSize,
    volumeHeight: Math.max(freeHeight, dialSize * DIAL_HEIGHT_RATIO),
  };
}
