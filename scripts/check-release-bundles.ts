import { mkdtempSync, readFileSync, rmSync, statSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { PROJECT_DIRECTORY, runExpo } from './run-expo';

const PLATFORMS = ['ios', 'android'] as const;
const MAX_BYTECODE_BYTE_COUNT = 6_000_000;
/** Source map paths are relative to the project. */
const DEVELOPMENT_SOURCE = /^\/?(dev|test|scripts)\/|^\/?src\/.*\.test\.tsx?$/;
const ENTRY_SOURCE = /^\/?index\.ts$/;

interface ExportMetadata {
  fileMetadata: Record<(typeof PLATFORMS)[number], { bundle: string }>;
}

function formatMegabytes(byteCount: number): string {
  return `${(byteCount / 1_000_000).toFixed(2)} MB`;
}

/** Prints the bundle's size and returns its violations. */
function checkBundle(platform: string, bundlePath: string): string[] {
  const { size } = statSync(bundlePath);
  const sourceMapJson = readFileSync(`${bundlePath}.map`, 'utf8');
  const { sources } = JSON.parse(sourceMapJson) as { sources: string[] };
  console.log(`${platform}: ${formatMegabytes(size)} of bytecode, ${sources.length} modules`);

  const violations = sources
    .filter((source) => DEVELOPMENT_SOURCE.test(source))
    .map((source) => `the bundle holds ${source}`);
  if (!sources.some((source) => ENTRY_SOURCE.test(source))) {
    violations.push('the source map does not list index.ts, so its path format has changed');
  }
  if (size > MAX_BYTECODE_BYTE_COUNT) {
    violations.push(`the bytecode exceeds ${formatMegabytes(MAX_BYTECODE_BYTE_COUNT)}`);
  }
  return violations.map((violation) => `${platform}: ${violation}`);
}

const outputDirectory = mkdtempSync(path.join(tmpdir(), 'release-bundles-'));
try {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  runExpo(
    ['export', ...platformArguments, '--source-maps', '--output-dir', outputDirectory],
    PROJECT_DIRECTORY,
  );
  const metadataJson = readFileSync(path.join(outputDirectory, 'metadata.json'), 'utf8');
  const { fileMetadata } = JSON.parse(metadataJson) as ExportMetadata;
  const violations = PLATFORMS.flatMap((platform) =>
    checkBundle(platform, path.join(outputDirectory, fileMetadata[platform].bundle)),
  );
  violations.forEach((violation) => console.error(violation));
  if (violations.length > 0) process.exitCode = 1;
} finally {
  rmSync(outputDirectory, { recursive: true, force: true });
}
