import { type ChildProcess, execFileSync, spawn } from 'node:child_process';
import path from 'node:path';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '..');
const PREVIEW_DIRECTORY = path.join(PROJECT_DIRECTORY, 'dev');
const EXPO_CLI_PATH = require.resolve('expo/bin/cli');

/**
 * Keeps the Expo CLI on this computer. Without `EXPO_UNSTABLE_HEADLESS` it advertises the dev
 * server by mDNS; the variable is internal, so check it again when upgrading Expo.
 */
const EXPO_ENVIRONMENT = {
  ...process.env,
  EXPO_UNSTABLE_HEADLESS: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  BROWSER: 'none',
};

/** Without `EXPO_UNSTABLE_WEB_MODAL`, a browser shows a `formSheet` route as a full page. */
const PREVIEW_ENVIRONMENT = { ...EXPO_ENVIRONMENT, EXPO_UNSTABLE_WEB_MODAL: '1' };

/** Blocks until the command ends. Throws with its stderr if it fails. */
export function runExpo(
  expoArguments: string[],
  workingDirectory: string,
  environment = EXPO_ENVIRONMENT,
): void {
  execFileSync(process.execPath, [EXPO_CLI_PATH, ...expoArguments], {
    cwd: workingDirectory,
    env: { ...environment, CI: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}

export function exportPreview(outputDirectory: string): void {
  const expoArguments = ['export', '--platform', 'web', '--output-dir', outputDirectory];
  runExpo(expoArguments, PREVIEW_DIRECTORY, PREVIEW_ENVIRONMENT);
}

export function startPreviewServer(extraArguments: string[]): ChildProcess {
  const expoArguments = ['start', PREVIEW_DIRECTORY, '--web', '--host', 'localhost'];
  return spawn(process.execPath, [EXPO_CLI_PATH, ...expoArguments, ...extraArguments], {
    env: PREVIEW_ENVIRONMENT,
    stdio: 'inherit',
  });
}
