import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { PROJECT_DIRECTORY } from '../run-expo';

interface NativeSource {
  /** Relative to the project. */
  filePath: string;
  text: string;
}

export function readProjectFile(filePath: string): string {
  return readFileSync(path.join(PROJECT_DIRECTORY, filePath), 'utf8');
}

export function listNativeSources(extension: '.swift' | '.kt'): NativeSource[] {
  const filePaths = ['native/android/src', 'native/ios', 'targets'].flatMap((directory) =>
    readdirSync(path.join(PROJECT_DIRECTORY, directory), { recursive: true, encoding: 'utf8' })
      .filter((filePath) => filePath.endsWith(extension))
      .map((filePath) => path.join(directory, filePath)),
  );
  assert.notEqual(filePaths.length, 0, `no ${extension} file was found`);
  return filePaths.map((filePath) => ({ filePath, text: readProjectFile(filePath) }));
}

export function readNativeText(extension: '.swift' | '.kt'): string {
  return listNativeSources(extension)
    .map((source) => source.text)
    .join('\n');
}

/** The capture groups of each match. Throws without a match, so that no check passes vacuously. */
export function listCaptures(text: string, pattern: RegExp): [string, string][] {
  const matches = [...text.matchAll(pattern)];
  assert.notEqual(matches.length, 0, `nothing matches ${pattern}`);
  return matches.map(([, first = '', second = '']) => [first, second]);
}

/** The distinct values of the first capture group, sorted. */
export function listCapturedNames(text: string, pattern: RegExp): string[] {
  return [...new Set(listCaptures(text, pattern).map(([name]) => name))].sort();
}
