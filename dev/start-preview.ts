import { startPreviewServer } from '../scripts/run-expo';

const expoProcess = startPreviewServer(process.argv.slice(2));
process.on('SIGTERM', () => expoProcess.kill());
expoProcess.on('exit', (exitCode) => process.exit(exitCode ?? 0));
