import { screen } from 'expo-router/testing-library';

import { MODELS } from '../../src/demo/models';
import { pressControl } from '../support/controls';
import { applyOutsideChange } from '../support/home-controls';
import { renderConnectedApp } from '../support/render-app';

function renderSheet(zone = 'main', simulator = {}) {
  return renderConnectedApp({ initialUrl: `/sheets/inputs?zone=${zone}`, simulator });
}

function renderOnInput(inputCode: string) {
  return renderSheet('main', { initialState: { zones: { main: { inputCode } } } });
}

function listInputNames() {
  return screen.queryAllByRole('radio').map((radio) => radio.props.accessibilityLabel);
}

test('lists the visible inputs under the receiver’s names', async () => {
  await renderSheet();
  expect(listInputNames()).toEqual([
    'Apple TV',
    'PlayStation',
    'Blu-ray',
    'TV Audio',
    'Cable Box',
    'Turntable',
    'CD',
    'HEOS Music',
    'Bluetooth',
  ]);
});

test('marks the current input', async () => {
  await renderOnInput('PHONO');
  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('Turntable');
});

test('sends the chosen input and returns to Home', async () => {
  const { listCommands } = await renderConnectedApp();
  await pressControl('button', /^Input/);
  await pressControl('radio', 'Cable Box');
  expect(listCommands()).toEqual(['SISAT/CBL']);
  expect(screen).toHavePathname('/');
});

test('lets Zone 2 follow the main zone', async () => {
  const zones = { zone2: { power: true, inputCode: 'CD' } };
  const { listCommands } = await renderSheet('zone2', { initialState: { zones } });
  await pressControl('radio', 'Same as main zone');
  expect(listCommands()).toEqual(['Z2SOURCE']);
});

test('shows a current input that the receiver does not list', async () => {
  await renderOnInput('DOCK');
  expect(screen.getByRole('radio', { checked: true })).toHaveAccessibleName('DOCK');
});

test('names a hidden current input without offering it', async () => {
  await renderOnInput('TUNER');
  expect(screen.getByText('Now on Tuner, which is hidden on the receiver')).toBeOnTheScreen();
  expect(listInputNames()).not.toContain('Tuner');
});

test('says what to check when every input is hidden', async () => {
  const inputs = MODELS.avrX2000.inputs.map((input) => ({ ...input, isHidden: true }));
  await renderSheet('main', { model: MODELS.avrX2000, initialState: { inputs } });
  expect(screen.getByText('No inputs to show')).toBeOnTheScreen();
});

test('disables the inputs while the receiver is unreachable', async () => {
  const { simulator } = await renderSheet();
  await applyOutsideChange(() => simulator.setPluggedIn(false), 2_000);
  expect(screen.getByRole('radio', { name: 'Apple TV' })).toBeDisabled();
  expect(screen.getByText('Receiver unreachable')).toBeOnTheScreen();
});

test('offers nothing for a zone that the receiver lacks', async () => {
  await renderSheet('zone3', { model: MODELS.nr1711 });
  expect(listInputNames()).toEqual([]);
  expect(screen.getByText('Not available')).toBeOnTheScreen();
});

test('shows the main zone for an invalid zone parameter', async () => {
  await renderSheet('attic');
  expect(screen.getByRole('heading', { name: 'Input' })).toBeOnTheScreen();
});
