import { spawn } from 'node:child_process';

import { PREVIEW_ENVIRONMENT } from '../scripts/expo-environment';

const expoArguments = [
  'start',
  __dirname,
  '--web',
  '--host',
  'localhost',
  ...process.argv.slice(2),
];
const expoProcess = spawn(process.execPath, [require.resolve('expo/bin/cli'), ...expoArguments], {
  stdio: 'inherit',
  env: { ...process.env, ...PREVIEW_ENVIRONMENT },
});
process.on('SIGTERM', () => expoProcess.kill());
expoProcess.on('exit', (exitCode) => process.exit(exitCode ?? 0));
