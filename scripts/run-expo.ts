import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { EXPO_ENVIRONMENT } from './expo-environment';

export const PROJECT_DIRECTORY = path.resolve(__dirname, '..');

/** Returns the command's stdout. Throws with its stderr if it fails. */
export function runExpo(expoArguments: string[], workingDirectory: string): string {
  return execFileSync(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
    cwd: workingDirectory,
    env: { ...process.env, ...EXPO_ENVIRONMENT, CI: '1' },
    encoding: 'utf8',
    stdio: 'pipe',
  });
}
