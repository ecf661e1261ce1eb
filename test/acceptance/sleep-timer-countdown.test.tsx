import { router } from 'expo-router';
import { act, screen } from 'expo-router/testing-library';

import { pressControl } from '../support/controls';
import { advanceTime, renderConnectedApp } from '../support/render-app';

const FIFTEEN_MINUTES_MS = 15 * 60_000;

async function pressInSleepSheet(buttonName) {
  await pressControl('button', /^Sleep/);
  await pressControl('button', buttonName);
  act(() => router.back());
  await advanceTime(0);
}

test('a 15-minute timer shows 15:00 on Home', async () => {
  await renderConnectedApp();
  await pressInSleepSheet('15 minutes');
  expect(screen).toHavePathname('/');
  expect(screen.getByText('15:00')).toBeOnTheScreen();
});

test('a 15-minute timer shows a Lock Screen countdown that ends with the receiver’s', async () => {
  const { standIns, simulator, receiverId, writes } = await renderConnectedApp();
  await pressInSleepSheet('15 minutes');
  const endsAt = writes.find(({ line }) => line === 'SLP015').writtenAt + FIFTEEN_MINUTES_MS;
  expect(simulator.getState().sleepEndsAt.main).toBe(endsAt);
  expect(standIns.countdowns.getState()).toEqual([
    { receiverId, receiverName: 'Living Room', endsAt },
  ]);
});

test('canceling removes the countdown from Home and the Lock Screen', async () => {
  const { standIns } = await renderConnectedApp();
  await pressInSleepSheet('15 minutes');
  await pressInSleepSheet('Cancel timer');
  expect(screen.getByRole('button', { name: 'Sleep' })).toBeOnTheScreen();
  expect(standIns.countdowns.getState()).toEqual([]);
});
