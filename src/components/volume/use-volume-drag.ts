import { useEffect, useState } from 'react';
import { Gesture, type PanGesture } from 'react-native-gesture-handler';
import {
  useDerivedValue,
  useSharedValue,
  withTiming,
  type DerivedValue,
} from 'react-native-reanimated';
import { scheduleOnRN, scheduleOnUI } from 'react-native-worklets';
import { durationsMs } from '../../theme/metrics';
import {
  advanceDrag,
  getDragGain,
  getVolumeFraction,
  startDrag,
  type DragBounds,
  type Point,
  type VolumeDrag,
} from './drag-math';

/** A worklet that converts a finger movement to a fraction of the whole volume range. */
export type GetTravel = (from: Point, to: Point) => number;

interface VolumeDragOptions extends DragBounds {
  testId: string;
  volumeRaw: number;
  maxRaw: number;
  isDisabled: boolean;
  getTravel: GetTravel;
  onChange: (volumeRaw: number) => void;
}

export interface VolumeGesture {
  gesture: PanGesture;
  /** The indicator's position, from 0 to 1. */
  levelFraction: DerivedValue<number>;
}

/** Tracks a relative drag on the UI thread. `draggedRaw` is null until a drag changes the volume. */
export function useVolumeDrag(
  options: VolumeDragOptions,
): VolumeGesture & { draggedRaw: number | null } {
  const { testId, volumeRaw, maxRaw, limitRaw, stepRaw, isDisabled, getTravel, onChange } = options;
  const drag = useSharedValue<VolumeDrag | null>(null);
  const lastPoint = useSharedValue<Point>({ x: 0, y: 0 });
  /** The values that this drag passed to `onChange` and `volumeRaw` has not had yet, oldest first. */
  const pendingRaws = useSharedValue<number[]>([]);
  /** The start of the next drag. `volumeRaw` is stale while the JavaScript thread is blocked. */
  const startRaw = useSharedValue(volumeRaw);
  const idlePositionRaw = useSharedValue(volumeRaw);
  const levelFraction = useDerivedValue(() =>
    getVolumeFraction(drag.get()?.positionRaw ?? idlePositionRaw.get(), maxRaw),
  );
  const [draggedRaw, setDraggedRaw] = useState<number | null>(null);
  const [finishedDragCount, setFinishedDragCount] = useState(0);

  // Runs after each drag too, which returns the indicator if the parent rejected the value.
  useEffect(() => {
    startRaw.set(volumeRaw);
    idlePositionRaw.set(withTiming(volumeRaw, { duration: durationsMs.fast }));
  }, [startRaw, idlePositionRaw, volumeRaw, finishedDragCount]);

  // When another controller, a scene or a revert changes the volume during a drag, the drag
  // continues from the new value. Otherwise its next step would jump back to the old one.
  useEffect(() => {
    scheduleOnUI(() => {
      'worklet';
      const activeDrag = drag.get();
      if (activeDrag === null) return;
      const pendingIndex = pendingRaws.get().indexOf(volumeRaw);
      const isExternalChange = pendingIndex === -1;
      pendingRaws.set(isExternalChange ? [] : pendingRaws.get().slice(pendingIndex + 1));
      if (isDisabled) drag.set(null);
      else if (isExternalChange) drag.set(startDrag(volumeRaw, activeDrag.limitRaw));
      if (isDisabled || isExternalChange) scheduleOnRN(setDraggedRaw, null);
    });
  }, [drag, pendingRaws, volumeRaw, isDisabled]);

  function handleDragChange(newVolumeRaw: number): void {
    setDraggedRaw(newVolumeRaw);
    onChange(newVolumeRaw);
  }

  function handleDragEnd(): void {
    setDraggedRaw(null);
    setFinishedDragCount((count) => count + 1);
  }

  // Gesture Handler replaces the callbacks of an active gesture on each render, so a limit that
  // changes during a drag applies to its next event.
  const gesture = Gesture.Pan()
    .withTestId(testId)
    .enabled(!isDisabled)
    .maxPointers(1)
    .onStart(({ x, y }) => {
      'worklet';
      lastPoint.set({ x, y });
      pendingRaws.set([]);
      drag.set(startDrag(startRaw.get(), limitRaw));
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
      if (nextDrag.volumeRaw === previousDrag.volumeRaw) return;
      pendingRaws.set(pendingRaws.get().concat(nextDrag.volumeRaw));
      scheduleOnRN(handleDragChange, nextDrag.volumeRaw);
    })
    .onFinalize(() => {
      'worklet';
      const finishedDrag = drag.get();
      if (finishedDrag === null) return;
      startRaw.set(finishedDrag.volumeRaw);
      idlePositionRaw.set(finishedDrag.positionRaw);
      drag.set(null);
      scheduleOnRN(handleDragEnd);
    });

  return { gesture, levelFraction, draggedRaw };
}
