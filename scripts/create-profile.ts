import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { deriveProfile, listWarnings } from './profile/derive-profile';
import { parseReport } from './profile/parse-report';

const MAX_REPORT_BYTE_COUNT = 1024 * 1024;

function readReportFile(filePath: string): string {
  const stats = statSync(filePath, { throwIfNoEntry: false });
  if (!stats?.isFile()) throw new Error(`${filePath} does not exist or is not a file`);
  if (stats.size > MAX_REPORT_BYTE_COUNT) {
    throw new RangeError(`${filePath} has ${stats.size} bytes, over ${MAX_REPORT_BYTE_COUNT}`);
  }
  return readFileSync(filePath, 'utf8');
}

/** Prints the entry to stdout and the warnings to stderr. It changes no file. */
function printProfile([reportFile, ...sources]: string[]): void {
  if (reportFile === undefined) {
    throw new Error('Usage: npm run -s profile -- REPORT_FILE [SOURCE_URL...]');
  }
  const invalidSource = sources.find((source) => !/^https?:\/\/\S+$/.test(source));
  if (invalidSource !== undefined) {
    throw new Error(`SOURCE_URL must be an http or https URL, got ${invalidSource}`);
  }
  const report = parseReport(readReportFile(path.resolve(process.env.INIT_CWD ?? '.', reportFile)));
  const profile = deriveProfile(report, sources);
  console.log(JSON.stringify(profile, null, 2));
  listWarnings(report, profile).forEach((warning) => console.error(`Warning: ${warning}`));
}

try {
  printProfile(process.argv.slice(2));
} catch (error) {
  console.error((error as Error).message);
  process.exitCode = 1;
}
