import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createLicenceList, type PackageLicence } from './licences/create-licence-list';
import { PROJECT_DIRECTORY, runExpo } from './run-expo';

const OUTPUT_PATH = path.join(PROJECT_DIRECTORY, 'src/features/about/licences.json');
const LICENCE_FILE_NAME = /^(licen[cs]e|copying)/i;
/** Greedy, so that a nested package is matched instead of its parent. */
const PACKAGE_DIRECTORY = /node_modules\/(.*node_modules\/)?(@[^/]+\/)?[^/]+/;

interface Manifest {
  name: string;
  license?: string;
  author?: string | { name: string };
  dependencies?: Record<string, string>;
}

function readJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, 'utf8')) as Value;
}

/** The source files of the iOS and Android release bundles. */
function listBundledSources(): string[] {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'licences-'));
  try {
    const options = ['--source-maps', '--no-bytecode', '--output-dir', outputDirectory];
    runExpo(['export', ...options], PROJECT_DIRECTORY);
    return readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
      .filter((fileName) => fileName.endsWith('.map'))
      .flatMap(
        (fileName) => readJson<{ sources: string[] }>(path.join(outputDirectory, fileName)).sources,
      );
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}

/** Direct dependencies count too, because some of them ship only native code. */
function listShippedPackageDirectories(): string[] {
  const { dependencies = {} } = readJson<Manifest>(path.join(PROJECT_DIRECTORY, 'package.json'));
  const directories = [
    ...Object.keys(dependencies).map((name) => `node_modules/${name}`),
    ...listBundledSources().flatMap((source) => PACKAGE_DIRECTORY.exec(source)?.[0] ?? []),
  ];
  return [...new Set(directories)].map((directory) => path.join(PROJECT_DIRECTORY, directory));
}

function readPackageLicence(directory: string): PackageLicence {
  const { name, license, author } = readJson<Manifest>(path.join(directory, 'package.json'));
  if (license === undefined) throw new Error(`package.json of ${name} has no license field`);
  const fileName = readdirSync(directory).find((entry) => LICENCE_FILE_NAME.test(entry));
  return {
    name,
    licenceId: license,
    authorName: typeof author === 'string' ? author.replace(/\s*[<(].*/, '') : author?.name,
    fileText:
      fileName === undefined ? undefined : readFileSync(path.join(directory, fileName), 'utf8'),
  };
}

const licences = createLicenceList(listShippedPackageDirectories().map(readPackageLicence));
writeFileSync(OUTPUT_PATH, `${JSON.stringify(licences, null, 2)}\n`);
const packageCount = licences.flatMap((licence) => licence.packages).length;
console.log(`Wrote ${licences.length} licence texts for ${packageCount} packages`);
