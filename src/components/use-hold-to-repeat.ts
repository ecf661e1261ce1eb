import { useEffect, useRef, useState } from 'react';

const REPEAT_DELAY_MS = 400;
const REPEAT_INTERVAL_MS = 120;

interface HoldToRepeatProps {
  delayLongPress: number;
  onPress: () => void;
  onLongPress: () => void;
  onPressOut: () => void;
}

/** Props for a pressable that calls `onStep` once on a tap and repeatedly while it is held. */
export function useHoldToRepeat(onStep: () => void, isDisabled = false): HoldToRepeatProps {
  const [isHeld, setIsHeld] = useState(false);
  // A pressable that is disabled during a hold may never report the release.
  if (isHeld && isDisabled) setIsHeld(false);

  const onStepRef = useRef(onStep);
  useEffect(() => {
    onStepRef.current = onStep;
  });

  useEffect(() => {
    if (!isHeld) return;
    const timer = setInterval(() => onStepRef.current(), REPEAT_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isHeld]);

  return {
    delayLongPress: REPEAT_DELAY_MS,
    onPress: () => onStep(),
    onLongPress: () => {
      setIsHeld(true);
      onStep();
    },
    onPressOut: () => setIsHeld(false),
  };
}
