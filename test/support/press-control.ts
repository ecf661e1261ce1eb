import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime } from './render-app';

/** Covers a command and its confirmation, and is less than one second of a countdown. */
export const REPLY_DURATION_MS = 500;

export async function pressControl(role, name: string | RegExp, durationMs = REPLY_DURATION_MS) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(durationMs);
}
