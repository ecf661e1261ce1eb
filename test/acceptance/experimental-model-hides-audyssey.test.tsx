import { screen } from 'expo-router/testing-library';

import { MODELS } from '../../src/demo/models';
import { getDefaultReceiver } from '../../src/storage/receivers';
import { PROBE_DURATION_MS } from '../support/connected-runtime';
import { pressButton } from '../support/controls';
import { renderApp } from '../support/render-app';
import { testDiscoveredReceiver } from '../support/setup-steps';

async function addUnlistedModelAndOpenSound(settings) {
  const app = await renderApp({ simulator: { model: { ...MODELS.nr1711, settings } } });
  await testDiscoveredReceiver(/^Living Room/);
  await pressButton('Save', PROBE_DURATION_MS);
  expect(getDefaultReceiver(app.store)?.mode).toBe('experimental');
  await pressButton('Sound');
}

test('hides Audyssey on an unlisted model that does not answer its queries', async () => {
  await addUnlistedModelAndOpenSound(MODELS.nr1711.settings);
  expect(screen.getByRole('heading', { name: 'Tone' })).toBeOnTheScreen();
  expect(screen.queryByText(/Audyssey|MultEQ|Dynamic/)).toBeNull();
});

test('shows only the Audyssey settings that an unlisted model answers', async () => {
  await addUnlistedModelAndOpenSound({ ...MODELS.nr1711.settings, multEq: 'FLAT' });
  expect(screen.getByRole('button', { name: 'MultEQ, Flat' })).toBeEnabled();
  expect(screen.queryByText(/Dynamic/)).toBeNull();
});
