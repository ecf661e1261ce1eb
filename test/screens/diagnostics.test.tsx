import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { addSimulatedReceiver } from '../../dev/sample-data';
import { MODELS } from '../../src/demo/models';
import { advanceTime, renderConnectedApp } from '../support/render-app';

async function waitForReport() {
  for (let secondCount = 0; secondCount < 8; secondCount += 1) await advanceTime(1_000);
}

async function openReport(simulator = {}) {
  const app = await renderConnectedApp({ initialUrl: '/diagnostics', simulator });
  await waitForReport();
  return app;
}

async function openReportAfterFault(applyFault) {
  const app = await renderConnectedApp({ initialUrl: '/settings' });
  act(() => applyFault(app.simulator));
  await advanceTime(2_000);
  act(() => router.push('/diagnostics'));
  await waitForReport();
  return app;
}

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime(0);
}

test('shows progress, and cannot be shared, while the receiver is asked', async () => {
  await renderConnectedApp({ initialUrl: '/diagnostics' });
  expect(screen.getByLabelText('Report progress')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share report' })).toBeDisabled();
});

test('shows every query with its reply before anything is shared', async () => {
  const { standIns } = await openReport({ model: MODELS.nr1711 });
  await pressButton(/^Show all/);
  expect(screen.getByText('PSBAS 50')).toBeOnTheScreen();
  expect(screen.getAllByText('no reply')).not.toHaveLength(0);
  expect(standIns.sharedFiles).toEqual([]);
});

test('tells the owner of an unlisted model how to help', async () => {
  await openReport({ model: MODELS.nr1711 });
  expect(screen.getByText('Help add your model')).toBeOnTheScreen();
});

test('shares the report as a JSON file', async () => {
  const { standIns } = await openReport();
  await pressButton('Share report');
  const [{ text, ...file }] = standIns.sharedFiles;
  expect(file).toEqual({
    fileName: 'diagnostic-report-avc-a10h.json',
    mimeType: 'application/json',
  });
  expect(JSON.parse(text)).toMatchObject({ condition: 'on', app: { appVersion: '1.0.0' } });
});

test('shows a failed share, and allows another try', async () => {
  const { standIns } = await openReport();
  standIns.services.fileSharing.shareFile = () => Promise.reject(new Error('Disk is full'));
  await pressButton('Share report');
  expect(screen.getByText(/couldn’t be shared/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Share report' })).toBeEnabled();
});

test('keeps the report while sharing puts the app in the background', async () => {
  const { standIns } = await openReport();
  act(() => standIns.isForeground.setState(false));
  act(() => standIns.isForeground.setState(true));
  await advanceTime(1_000);
  expect(screen.getByText('In this report')).toBeOnTheScreen();
});

test('keeps a complete report when the receiver becomes unreachable', async () => {
  const { simulator } = await openReport();
  act(() => simulator.setPluggedIn(false));
  await advanceTime(2_000);
  expect(screen.getByText('ZMON')).toBeOnTheScreen();
});

test('in standby, turns the receiver on and asks again', async () => {
  const { standIns } = await openReport({ initialState: { zones: { main: { power: false } } } });
  await pressButton('Turn on');
  await waitForReport();
  await pressButton('Share report');
  expect(JSON.parse(standIns.sharedFiles[0].text).queries).toContainEqual({
    query: 'PSMULTEQ: ?',
    reply: ['PSMULTEQ:AUDYSSEY'],
  });
});

test('while the receiver is unreachable, says what is missing and shares the rest', async () => {
  const { standIns } = await openReportAfterFault((simulator) => simulator.setPluggedIn(false));
  await pressButton('Share report');
  expect(screen.getByText(/answers and description are missing/)).toBeOnTheScreen();
  expect(JSON.parse(standIns.sharedFiles[0].text).errors).toMatchObject([
    { text: 'Connection status: unreachable' },
  ]);
});

test('while another app has the receiver, says what is missing and shows the description', async () => {
  await openReportAfterFault((simulator) => {
    simulator.setFaults({ isControlPortRefused: true });
    simulator.closeConnections();
  });
  expect(screen.getByText(/Close the other app/)).toBeOnTheScreen();
  expect(screen.getByText('AV receiver')).toBeOnTheScreen();
});

test('asks the new receiver after a switch', async () => {
  const { runtime, store, standIns } = await openReport();
  act(() => runtime.selectReceiver(addSimulatedReceiver(store, standIns.study)));
  await waitForReport();
  expect(screen.getByLabelText('Receiver, Marantz NR1711')).toBeOnTheScreen();
});
