import { useEffect, useState } from 'react';
import type { ViewProps } from 'react-native';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { durationsMs } from '../../theme/metrics';
import { createAdjustableProps, type StepDirection } from '../adjustable';
import {
  advanceDrag,
  getDragGain,
  getVolumeFraction,
  offsetVolume,
  startDrag,
  type Point,
  type VolumeDrag,
} from './drag-math';
import { formatSpokenState, type VolumeState } from './volume-appearance';

export interface VolumeControlProps extends VolumeState {
  /** The accessible name, and the test ID of the pan gesture. */
  label: string;
  /** Lets the user choose any volume up to `maxRaw`, for an editor that validates it later. */
  canExceedLimit?: boolean;
  onChange: (volumeRaw: number) => void;
  /** Called with each change that does not end at the limit, for a light haptic. */
  onStep?: () => void;
  /** Called when the volume reaches the limit or an increase is refused, for a firm haptic. */
  onLimit?: () => void;
}

interface VolumeControl {
  /** The props' state, with the volume under the finger during a drag. */
  state: VolumeState;
  /** The indicator's position, from 0 to 1. */
  levelFraction: DerivedValue<number>;
  gesture: PanGesture;
  adjustableProps: ViewProps;
}

/**
 * The behavior that the dial and the fader share. `getTravel` is a worklet that converts a finger
 * movement to a fraction of the whole volume range.
 */
export function useVolumeControl(
  props: VolumeControlProps,
  getTravel: (from: Point, to: Point) => number,
): VolumeControl {
  const { label, volumeRaw, maxRaw, stepRaw, onChange, onStep, onLimit } = props;
  const isDisabled = props.isDisabled === true || volumeRaw === null;
  const limitRaw = props.canExceedLimit ? maxRaw : props.limitRaw;

  const drag = useSharedValue<VolumeDrag | null>(null);
  const lastPoint = useSharedValue<Point>({ x: 0, y: 0 });
  const idleRaw = useSharedValue(volumeRaw ?? 0);
  const levelFraction = useDerivedValue(() =>
    getVolumeFraction(drag.get()?.positionRaw ?? idleRaw.get(), maxRaw),
  );
  const [draggedRaw, setDraggedRaw] = useState<number | null>(null);
  const [finishedDragCount, setFinishedDragCount] = useState(0);

  // Runs after each drag too, which returns the indicator if the owner did not accept the value.
  useEffect(() => {
    idleRaw.set(withTiming(volumeRaw ?? 0, { duration: durationsMs.fast }));
  }, [idleRaw, volumeRaw, finishedDragCount]);

  function reportChange(newVolumeRaw: number): void {
    onChange(newVolumeRaw);
    if (newVolumeRaw === props.limitRaw) onLimit?.();
    else onStep?.();
  }

  function handleDragChange(newVolumeRaw: number): void {
    setDraggedRaw(newVolumeRaw);
    reportChange(newVolumeRaw);
  }

  function handleDragEnd(): void {
    setDraggedRaw(null);
    setFinishedDragCount((count) => count + 1);
  }

  function adjustVolume(direction: StepDirection): void {
    if (volumeRaw === null) return;
    const newVolumeRaw = offsetVolume(volumeRaw, direction * stepRaw, limitRaw);
    if (newVolumeRaw !== volumeRaw) reportChange(newVolumeRaw);
    else if (direction === 1) onLimit?.();
  }

  // Gesture Handler replaces the callbacks of an active gesture on each render, so a limit that
  // changes during a drag applies to its next event.
  const gesture = Gesture.Pan()
    .withTestId(label)
    .enabled(!isDisabled)
    .maxPointers(1)
    .onStart(({ x, y }) => {
      'worklet';
      if (volumeRaw === null) return;
      lastPoint.set({ x, y });
      drag.set(startDrag(volumeRaw, limitRaw));
    })
    .onUpdate(({ x, y, velocityX, velocityY }) => {
      'worklet';
      const previousDrag = drag.get();
      if (previousDrag === null || isDisabled) return;
      const gain = getDragGain(Math.hypot(velocityX, velocityY));
      const deltaRaw = getTravel(lastPoint.get(), { x, y }) * gain * maxRaw;
      const nextDrag = advanceDrag(previousDrag, deltaRaw, { limitRaw, stepRaw });
      lastPoint.set({ x, y });
      drag.set(nextDrag);
      if (nextDrag.volumeRaw !== previousDrag.volumeRaw) {
        scheduleOnRN(handleDragChange, nextDrag.volumeRaw);
      }
    })
    .onFinalize(() => {
      'worklet';
      const finishedDrag = drag.get();
      if (finishedDrag === null) return;
      idleRaw.set(finishedDrag.positionRaw);
      drag.set(null);
      scheduleOnRN(handleDragEnd);
    });

  const state = {
    ...props,
    isDisabled,
    volumeRaw: isDisabled ? volumeRaw : (draggedRaw ?? volumeRaw),
  };
  const adjustableProps = createAdjustableProps({
    label,
    spokenValue: formatSpokenState(state),
    value: state.volumeRaw ?? 0,
    min: 0,
    max: maxRaw,
    step: stepRaw,
    isDisabled,
    onAdjust: adjustVolume,
  });
  return { state, levelFraction, gesture, adjustableProps };
}
