import { useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';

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
    // An incoming call or an app switch can interrupt the touch without a release event.
    const subscription = AppState.addEventListener('change', () => setIsHeld(false));
    return () => {
      clearInterval(timer);
      subscription.remove();
    };
  }, [isHeld]);

  return {
    delayLongPress: REPEAT_DELAY_MS,
    onPress: () => onStep(),
    onLongPress: () => {
      // The long-press timer fires even if the pressable was disabled after the touch began.
      if (isDisabled) return;
      setIsHeld(true);
      onStep();
    },
    onPressOut: () => setIsHeld(false),
  };
}
