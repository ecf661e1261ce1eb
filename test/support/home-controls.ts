import { screen } from 'expo-router/testing-library';

import { REPLY_DURATION_MS } from './controls';
import { advanceTime } from './render-app';

export function getVolumeControl() {
  return screen.getByRole('adjustable', { name: 'Volume' });
}

export function getSpokenVolume() {
  return getVolumeControl().props['aria-valuetext'];
}

/** Runs a change outside the app, such as a fault or the physical remote, and lets time pass. */
export async function applyOutsideChange(change: () => void, durationMs = REPLY_DURATION_MS) {
  setTimeout(change, 0);
  await advanceTime(durationMs);
}
