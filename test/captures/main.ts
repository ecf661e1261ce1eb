import { install } from '@sinonjs/fake-timers';
import path from 'node:path';

import { type CaptureUnit, readCaptureUnits } from './capture-unit';
import { checkUnit, type UnitResult } from './check-unit';

const CLOCK_STEP_MS = 1_000;
const STATUSES = ['passed', 'failed', 'skipped'] as const;

/** Runs on a simulated clock, so that the results do not depend on the computer's load. */
async function checkUnits(units: CaptureUnit[]): Promise<UnitResult[]> {
  const clock = install({ toFake: ['setTimeout', 'clearTimeout', 'Date', 'performance'] });
  let results: UnitResult[] | undefined;
  void Promise.all(units.map(checkUnit)).then((unitResults) => (results = unitResults));
  while (results === undefined) await clock.tickAsync(CLOCK_STEP_MS);
  clock.uninstall();
  return results;
}

async function checkDirectory(directory: string | undefined): Promise<void> {
  if (directory === undefined) throw new Error('Usage: npm run test:captures -- DIRECTORY');
  const units = readCaptureUnits(path.resolve(process.env.INIT_CWD ?? '.', directory));
  const results = await checkUnits(units);
  const nameWidth = Math.max(...units.map(({ name }) => name.length));
  results.forEach(({ status, summary, mismatches }, index) => {
    console.log(`${status.padEnd(7)} ${units[index].name.padEnd(nameWidth)}  ${summary}`);
    mismatches.forEach((mismatch) => console.log(`        - ${mismatch}`));
  });
  const counts = STATUSES.map((status) => results.filter((unit) => unit.status === status).length);
  console.log(`captures: ${STATUSES.map((name, index) => `${counts[index]} ${name}`).join(', ')}`);
  if (results.every(({ status }) => status === 'skipped')) {
    throw new Error(`No subdirectory of ${directory} holds a capture file`);
  }
  if (results.some(({ status }) => status === 'failed')) process.exitCode = 1;
}

checkDirectory(process.argv[2]).catch((error) => {
  console.error(error.message);
  process.exitCode = 1;
});
