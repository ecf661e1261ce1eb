import { screen } from 'expo-router/testing-library';

import { listTips } from '../../src/storage/tips';
import { pressButton, setSwitch } from '../support/controls';
import { renderConnectedApp } from '../support/render-app';

async function cancelTip() {
  const app = await renderConnectedApp({ initialUrl: '/settings' });
  app.standIns.nextTipStatus.setState('cancelled');
  await pressButton('Tip jar');
  await pressButton('Small tip');
  return app;
}

test('a canceled purchase stores no tip', async () => {
  const { store } = await cancelTip();
  expect(listTips(store)).toEqual([]);
});

test('the tip jar shows no error and offers the tip again', async () => {
  await cancelTip();
  expect(screen.queryByRole('alert')).toBeNull();
  expect(screen.getByRole('button', { name: 'Small tip' })).toBeEnabled();
});

test('the app still controls the receiver', async () => {
  const { listCommands } = await cancelTip();
  await pressButton('Back');
  await setSwitch('Night Mode', true);
  expect(listCommands()).toEqual(['MV45']);
});
