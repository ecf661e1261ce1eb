import type { ViewProps } from 'react-native';

export type StepDirection = 1 | -1;

const ADJUSTABLE_ACTIONS = [{ name: 'increment' }, { name: 'decrement' }];

interface AdjustableOptions {
  label: string;
  spokenValue: string;
  value: number;
  min: number;
  max: number;
  step: number;
  isDisabled: boolean;
  onAdjust: (direction: StepDirection) => void;
}

/** Props for a view whose value a screen reader changes by swiping up and down. */
export function createAdjustableProps(options: AdjustableOptions): ViewProps {
  const { value, min, max, step, isDisabled, onAdjust } = options;
  return {
    accessible: true,
    // On iOS, role="slider" does not set the adjustable trait.
    accessibilityRole: 'adjustable',
    'aria-label': options.label,
    'aria-disabled': isDisabled,
    // The native range holds integers, so it counts steps.
    'aria-valuemin': 0,
    'aria-valuemax': Math.round((max - min) / step),
    'aria-valuenow': Math.round((value - min) / step),
    'aria-valuetext': options.spokenValue,
    accessibilityActions: ADJUSTABLE_ACTIONS,
    onAccessibilityAction: ({ nativeEvent: { actionName } }) => {
      if (isDisabled) return;
      if (actionName === 'increment') onAdjust(1);
      if (actionName === 'decrement') onAdjust(-1);
    },
  };
}
