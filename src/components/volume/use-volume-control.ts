import type { ViewProps } from 'react-native';
import { createAdjustableProps, type StepDirection } from '../adjustable';
import { offsetVolume } from './drag-math';
import { useVolumeDrag, type GetTravel, type VolumeGesture } from './use-volume-drag';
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

interface VolumeControl extends VolumeGesture {
  /** The props' state, with the dragged volume during a drag. */
  state: VolumeState;
  adjustableProps: ViewProps;
}

/** The behavior that the dial and the fader share. */
export function useVolumeControl(props: VolumeControlProps, getTravel: GetTravel): VolumeControl {
  const { label, volumeRaw, maxRaw, stepRaw, onChange, onStep, onLimit } = props;
  const isDisabled = props.isDisabled === true || volumeRaw === null;
  const limitRaw = props.canExceedLimit ? maxRaw : props.limitRaw;

  function reportChange(newVolumeRaw: number): void {
    onChange(newVolumeRaw);
    if (newVolumeRaw === props.limitRaw) onLimit?.();
    else onStep?.();
  }

  function adjustVolume(direction: StepDirection): void {
    if (volumeRaw === null) return;
    const newVolumeRaw = offsetVolume(volumeRaw, direction * stepRaw, limitRaw);
    if (newVolumeRaw !== volumeRaw) reportChange(newVolumeRaw);
    else if (direction === 1) onLimit?.();
  }

  const { gesture, levelFraction, draggedRaw } = useVolumeDrag({
    testId: label,
    volumeRaw: volumeRaw ?? 0,
    maxRaw,
    limitRaw,
    stepRaw,
    isDisabled,
    getTravel,
    onChange: reportChange,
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
