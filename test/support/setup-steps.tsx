import { fireEvent, screen } from 'expo-router/testing-library';

import { pressButton } from './controls';
import { advanceTime } from './render-app';

export const DISCOVERY_DURATION_MS = 3_500;
export const CONNECTION_TEST_DURATION_MS = 5_000;

export function typeAddress(text: string) {
  fireEvent.changeText(screen.getByLabelText('IP address'), text);
}

export async function testAddress(text: string) {
  typeAddress(text);
  await pressButton('Test connection', CONNECTION_TEST_DURATION_MS);
}

export async function testDiscoveredReceiver(name: RegExp) {
  await advanceTime(DISCOVERY_DURATION_MS);
  await pressButton(name, CONNECTION_TEST_DURATION_MS);
}

/** Goes from Setup to Home, and waits for the demo's probe. */
export async function startDemo() {
  await pressButton('Try demo receiver', 500);
  await advanceTime(3_000);
}
