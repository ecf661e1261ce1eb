import { act, screen } from 'expo-router/testing-library';

import type { TipResult } from '../../src/domain/services';
import { listTips } from '../../src/storage/tips';
import { pressButton } from '../support/controls';
import { renderConnectedApp } from '../support/render-app';
import { restartApp } from '../support/settings-actions';

async function purchaseTip(status: TipResult['status']) {
  const app = await renderConnectedApp({ initialUrl: '/tip-jar' });
  app.standIns.nextTipStatus.setState(status);
  await pressButton('Generous tip');
  return app;
}

test('stores a completed purchase', async () => {
  const { store } = await purchaseTip('purchased');
  expect(listTips(store)).toMatchObject([{ productId: 'tip.medium' }]);
});

test('still thanks the user after a restart', async () => {
  await restartApp(await purchaseTip('purchased'), '/tip-jar');
  expect(screen.getByRole('heading', { name: 'Thank you' })).toBeOnTheScreen();
});

test.each([
  { status: 'pending', expected: 'Your tip is waiting for approval' },
  { status: 'unavailable', expected: 'Tips unavailable right now' },
] as const)('explains the result $status and stores nothing', async ({ status, expected }) => {
  const { store } = await purchaseTip(status);
  expect(screen.getByText(expected)).toBeOnTheScreen();
  expect(listTips(store)).toEqual([]);
});

test('replaces the pending notice with thanks when the tip is approved', async () => {
  const { standIns } = await purchaseTip('pending');
  await act(async () =>
    standIns.deferredTips.emit({ productId: 'tip.medium', transactionId: '7' }),
  );
  expect(screen.queryByText('Your tip is waiting for approval')).toBeNull();
  expect(screen.getByRole('heading', { name: 'Thank you' })).toBeOnTheScreen();
});

test('starts no second purchase while one is open', async () => {
  const { standIns } = await renderConnectedApp({ initialUrl: '/tip-jar' });
  const purchase = jest.fn(() => new Promise<TipResult>(() => {}));
  standIns.services.tipBilling.purchase = purchase;
  await pressButton('Small tip');
  await pressButton('Generous tip');
  expect(purchase.mock.calls).toEqual([['tip.small']]);
});
