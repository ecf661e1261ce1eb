import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime } from './render-app';

/** Covers a command and its confirmation, and is less than one second of a countdown. */
export const REPLY_DURATION_MS = 500;

export async function pressControl(role, name: string | RegExp, durationMs = REPLY_DURATION_MS) {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime(durationMs);
}

/** Covers a navigation and a confirmed correction of the volume. */
const SETTLE_DURATION_MS = 1_000;

export function pressButton(name: string | RegExp, durationMs = SETTLE_DURATION_MS) {
  return pressControl('button', name, durationMs);
}

export async function setSwitch(name: string, isOn: boolean) {
  fireEvent(screen.getByRole('switch', { name }), 'valueChange', isOn);
  await advanceTime(SETTLE_DURATION_MS);
}

/** A negative `stepCount` decrements. */
export function adjustControl(name: string, stepCount: number) {
  const actionName = stepCount < 0 ? 'decrement' : 'increment';
  for (let index = 0; index < Math.abs(stepCount); index += 1) {
    fireEvent(screen.getByRole('adjustable', { name }), 'accessibilityAction', {
      nativeEvent: { actionName },
    });
  }
}

/** A tab has the role `button` on iOS and `tab` on Android. */
export async function openTab(title: string) {
  fireEvent.press(screen.getByRole(/^(button|tab)$/, { name: new RegExp(`^${title}`) }));
  await advanceTime(100);
}

export function chooseRadio(name: string) {
  fireEvent.press(screen.getByRole('radio', { name }));
}
