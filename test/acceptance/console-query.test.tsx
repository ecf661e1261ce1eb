import { fireEvent, screen } from 'expo-router/testing-library';

import { advanceTime, renderConnectedApp } from '../support/render-app';

test('logs a mute query from the Console and the receiver’s reply', async () => {
  await renderConnectedApp({ initialUrl: '/console' });
  fireEvent.press(screen.getByRole('button', { name: 'Clear' }));

  fireEvent.changeText(screen.getByLabelText('Command'), 'MU?');
  fireEvent.press(screen.getByRole('button', { name: 'Send' }));
  await advanceTime(500);

  expect(screen.getByLabelText(/^Sent MU\?/)).toBeOnTheScreen();
  expect(screen.getByLabelText(/^Received MUOFF, Mute off/)).toBeOnTheScreen();
});
