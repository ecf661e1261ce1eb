import { router } from 'expo-router';
import { screen } from 'expo-router/testing-library';

import { createBackup } from '../../src/storage/backup/create-backup';
import { PROBE_DURATION_MS } from '../support/connected-runtime';
import { pressButton, setSwitch } from '../support/controls';
import { advanceTime, renderApp, renderConnectedApp } from '../support/render-app';
import { changeLimit } from '../support/settings-actions';

function renderBackup() {
  return renderConnectedApp({ initialUrl: '/backup', scenes: [{}] });
}

async function pickFile({ standIns }, text: string) {
  standIns.nextPickedFile = { status: 'picked', text };
  await pressButton('Import a backup');
}

/** Opens the preview of this phone's own backup with a higher limit. */
async function previewHigherLimit() {
  const app = await renderBackup();
  const backup = JSON.parse(createBackup(app.store));
  backup.receivers[0].ceilingRaw = 80;
  await pickFile(app, JSON.stringify(backup));
  return app;
}

async function restoreOnFreshInstall() {
  const oldApp = await renderConnectedApp({ initialUrl: '/settings', scenes: [{}] });
  await changeLimit('Volume limit', -4);
  await setSwitch('Volume Guard', true);
  await pressButton('Backup');
  await pressButton('Export a backup');
  const { text } = oldApp.standIns.sharedFiles[0];
  oldApp.unmount();

  const newApp = await renderApp();
  await pressButton('Restore from a backup');
  await pickFile(newApp, text);
  await pressButton('Import');
  await advanceTime(PROBE_DURATION_MS);
  return { ...newApp, exportedText: text };
}

test('exports one JSON file that is named for the day', async () => {
  const { standIns } = await renderBackup();
  jest.setSystemTime(new Date(2027, 2, 5, 23));
  await pressButton('Export a backup');
  expect(standIns.sharedFiles).toMatchObject([
    { fileName: 'av-remote-backup-2027-03-05.json', mimeType: 'application/json' },
  ]);
});

test('a fresh install has the exported data after the import', async () => {
  const { store, exportedText } = await restoreOnFreshInstall();
  expect(JSON.parse(createBackup(store))).toEqual(JSON.parse(exportedText));
});

test('a fresh install opens Home after the import, with no way back to Setup', async () => {
  await restoreOnFreshInstall();
  expect(screen).toHavePathname('/');
  expect(router.canGoBack()).toBe(false);
});

test('Back leads to Setup when a link opened the page on a fresh install', async () => {
  await renderApp({ initialUrl: '/backup' });
  await pressButton('Back');
  expect(screen).toHavePathname('/setup');
});

test('the preview points out a higher limit', async () => {
  await previewHigherLimit();
  expect(
    screen.getByText('The volume limit of Living Room goes up from −10 dB to 0 dB.'),
  ).toBeOnTheScreen();
});

test('canceling the preview changes nothing', async () => {
  const { store } = await previewHigherLimit();
  await pressButton('Cancel');
  expect(JSON.parse(createBackup(store)).receivers[0].ceilingRaw).toBeNull();
});

test('says when the phone already has the content of the backup', async () => {
  const app = await renderBackup();
  await pickFile(app, createBackup(app.store));
  expect(screen.getByText('Nothing to import')).toBeOnTheScreen();
});

test.each([
  { kind: 'truncated', editText: (text) => text.slice(0, 200), expected: /damaged or incomplete/ },
  {
    kind: 'newer',
    editText: (text) => text.replace('"formatVersion": 1', '"formatVersion": 2'),
    expected: /from a newer version/,
  },
  { kind: 'oversized', editText: (text) => text.padEnd(1_000_001), expected: /over 1 MB/ },
  { kind: 'foreign', editText: () => '{"name":"other"}', expected: /isn’t a backup/ },
])('refuses a $kind file with its cause, and changes nothing', async ({ editText, expected }) => {
  const app = await renderBackup();
  const originalText = createBackup(app.store);
  await pickFile(app, editText(originalText.replace('Movie night', 'Matinee')));
  expect(screen.getByText(expected)).toBeOnTheScreen();
  expect(createBackup(app.store)).toBe(originalText);
});

test('names the size of a file that the picker refused to read', async () => {
  const { standIns } = await renderBackup();
  standIns.nextPickedFile = { status: 'tooLarge' };
  await pressButton('Import a backup');
  expect(screen.getByText(/over 1 MB/)).toBeOnTheScreen();
});

test('shows no error when the user closes the picker', async () => {
  await renderBackup();
  await pressButton('Import a backup');
  expect(screen.queryByRole('alert')).toBeNull();
});

test.each([
  { method: 'shareFile', button: 'Export a backup', expected: /couldn’t be shared/ },
  { method: 'pickFile', button: 'Import a backup', expected: /couldn’t be opened/ },
])('shows a rejection of $method', async ({ method, button, expected }) => {
  const { standIns } = await renderBackup();
  standIns.services.fileSharing[method] = () => Promise.reject(new Error('I/O error'));
  await pressButton(button);
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

test('shows a failed save instead of a confirmation', async () => {
  const { persistence } = await previewHigherLimit();
  persistence.isSaveFailing = true;
  await pressButton('Import');
  expect(screen.getByText(/couldn’t be saved/)).toBeOnTheScreen();
  expect(screen.queryByText('Backup imported.')).toBeNull();
});
