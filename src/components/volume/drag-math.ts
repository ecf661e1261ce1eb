// These functions run on the UI thread. The worklet transform removes hoisting, so each one is
// declared before its callers.

export interface DragBounds {
  limitRaw: number;
  stepRaw: number;
}

export interface VolumeDrag {
  /** The indicator's position, which may lie between two steps. */
  positionRaw: number;
  volumeRaw: number;
  /** The limit at the previous event. */
  limitRaw: number;
}

export interface Point {
  x: number;
  y: number;
}

/** Clockwise from 12 o'clock. The remaining quarter turn is the gap at the bottom. */
export const DIAL_START_ANGLE_RAD = -0.75 * Math.PI;
export const DIAL_SWEEP_RAD = 1.5 * Math.PI;
/** Height divided by width. The dial ends below the knob, since the gap has no ticks. */
export const DIAL_HEIGHT_RATIO = 0.88;

/** Fractions of the dial's radius. */
const DEAD_ZONE_RADIUS = 0.25;
const FULL_GAIN_RADIUS = 0.6;

/** A fraction of the range. More between two events is a second finger or a layout shift. */
const MAX_EVENT_TRAVEL = 1 / 6;

const SLOW_SPEED_PT_PER_S = 40;
const FAST_SPEED_PT_PER_S = 240;
const SLOW_GAIN = 0.35;

const ROUNDING_TOLERANCE = 1e-6;

export function getVolumeFraction(volumeRaw: number, maxRaw: number): number {
  'worklet';
  return Math.max(0, Math.min(1, volumeRaw / maxRaw));
}

/** Slow movement is scaled down so that it selects single steps; fast movement is tracked 1:1. */
export function getDragGain(speedPtPerS: number): number {
  'worklet';
  const fraction =
    (speedPtPerS - SLOW_SPEED_PT_PER_S) / (FAST_SPEED_PT_PER_S - SLOW_SPEED_PT_PER_S);
  return SLOW_GAIN + (1 - SLOW_GAIN) * Math.max(0, Math.min(1, fraction));
}

function discardJump(travel: number): number {
  'worklet';
  return Math.abs(travel) <= MAX_EVENT_TRAVEL ? travel : 0;
}

/** The horizontal movement from `from` to `to`, as a fraction of `trackWidth`. */
export function getFaderTravel(from: Point, to: Point, trackWidth: number): number {
  'worklet';
  return discardJump((to.x - from.x) / trackWidth);
}

/** The clockwise rotation from `from` to `to` about (`radius`, `radius`), as a fraction of the sweep. */
export function getDialTravel(from: Point, to: Point, radius: number): number {
  'worklet';
  const fromX = from.x - radius;
  const fromY = from.y - radius;
  const toX = to.x - radius;
  const toY = to.y - radius;
  const distance = Math.min(Math.hypot(fromX, fromY), Math.hypot(toX, toY)) / radius;
  const angleRad = Math.atan2(fromX * toY - fromY * toX, fromX * toX + fromY * toY);
  if (distance < DEAD_ZONE_RADIUS) return 0;
  // Near the center a short movement spans a large angle.
  const gain = Math.min(1, (distance - DEAD_ZONE_RADIUS) / (FULL_GAIN_RADIUS - DEAD_ZONE_RADIUS));
  return discardJump(angleRad / DIAL_SWEEP_RAD) * gain;
}

/** Above `limitRaw`, an increase does nothing and a decrease goes to the limit. */
export function offsetVolume(volumeRaw: number, deltaRaw: number, limitRaw: number): number {
  'worklet';
  if (volumeRaw > limitRaw) return deltaRaw < 0 ? limitRaw : volumeRaw;
  return Math.max(0, Math.min(limitRaw, volumeRaw + deltaRaw));
}

export function startDrag(volumeRaw: number, limitRaw: number): VolumeDrag {
  'worklet';
  return { positionRaw: volumeRaw, volumeRaw, limitRaw };
}

/** Movement past a bound is discarded, so that a reversal takes effect immediately. */
export function advanceDrag(drag: VolumeDrag, deltaRaw: number, bounds: DragBounds): VolumeDrag {
  'worklet';
  const { limitRaw, stepRaw } = bounds;
  const isLimitLowered = limitRaw < drag.limitRaw && drag.positionRaw > limitRaw;
  if (isLimitLowered) return startDrag(Math.min(drag.volumeRaw, limitRaw), limitRaw);

  const positionRaw = offsetVolume(drag.positionRaw, deltaRaw, limitRaw);
  if (positionRaw > limitRaw) return { ...drag, limitRaw };

  // The volume changes only when the position reaches another step, so touch jitter does not toggle it.
  const stepIndex = positionRaw / stepRaw;
  const lowerRaw = Math.floor(stepIndex + ROUNDING_TOLERANCE) * stepRaw;
  const upperRaw = Math.abs(Math.ceil(stepIndex - ROUNDING_TOLERANCE)) * stepRaw;
  const volumeRaw = Math.min(limitRaw, Math.max(lowerRaw, Math.min(upperRaw, drag.volumeRaw)));
  return { positionRaw, volumeRaw, limitRaw };
}
