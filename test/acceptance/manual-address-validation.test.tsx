import { screen } from 'expo-router/testing-library';

import { pressButton } from '../support/controls';
import { renderApp } from '../support/render-app';
import { typeAddress } from '../support/setup-steps';

test('shows an error and keeps Save disabled for an octet above 255', async () => {
  await renderApp();
  await pressButton('Enter IP address');
  typeAddress('192.168.1.300');
  expect(screen.getByRole('alert')).toHaveTextContent(/^Invalid IP address/);
  expect(screen.getByRole('button', { name: 'Save' })).toBeDisabled();
});
