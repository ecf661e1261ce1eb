import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { createLicenseList, type PackageLicense } from './licenses/create-license-list';
import { PROJECT_DIRECTORY, runExpo } from './run-expo';

const OUTPUT_PATH = path.join(PROJECT_DIRECTORY, 'src/features/about/licenses.json');
const LICENSE_FILE_NAME = /^(licen[cs]e|copying)/i;
const HEADER_NOTICE = /Copyright (\(c\)|©) .*/;
/** Greedy, so that a nested package is matched instead of its parent. */
const PACKAGE_DIRECTORY = /node_modules\/(.*node_modules\/)?(@[^/]+\/)?[^/]+/;

interface Manifest {
  name: string;
  license?: string;
  repository?: string | { url: string };
  dependencies?: Record<string, string>;
}

interface SourceMap {
  sources: string[];
  sourcesContent: (string | null)[];
}

interface BundledSource {
  /** Relative to the project; undefined for the app's own files. */
  packageDirectory: string | undefined;
  content: string;
}

function readJson<Value>(filePath: string): Value {
  return JSON.parse(readFileSync(filePath, 'utf8')) as Value;
}

/** The source files of the iOS and Android release bundles. */
function listBundledSources(): BundledSource[] {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'licenses-'));
  try {
    const options = ['--source-maps', '--no-bytecode', '--output-dir', outputDirectory];
    runExpo(['export', ...options], PROJECT_DIRECTORY);
    return readdirSync(outputDirectory, { recursive: true, encoding: 'utf8' })
      .filter((fileName) => fileName.endsWith('.map'))
      .map((fileName) => readJson<SourceMap>(path.join(outputDirectory, fileName)))
      .flatMap(({ sources, sourcesContent }) =>
        sources.map((source, index) => ({
          packageDirectory: PACKAGE_DIRECTORY.exec(source)?.[0],
          content: sourcesContent[index] ?? '',
        })),
      );
  } finally {
    rmSync(outputDirectory, { recursive: true, force: true });
  }
}

/** Direct dependencies count too, because some of them ship only native code. */
function listPackageDirectories(sources: BundledSource[]): string[] {
  const { dependencies = {} } = readJson<Manifest>(path.join(PROJECT_DIRECTORY, 'package.json'));
  const directories = [
    ...Object.keys(dependencies).map((name) => `node_modules/${name}`),
    ...sources.flatMap(({ packageDirectory }) => packageDirectory ?? []),
  ];
  return [...new Set(directories)].sort();
}

/** Credits a package that names no copyright holder in a license file or a source header. */
function describeOrigin({ name, repository }: Manifest): string {
  const url = typeof repository === 'string' ? repository : repository?.url;
  const address = url?.replace(/^.*\/\/(git@)?|\.git$/g, '');
  return `By the authors of ${address ?? name}`;
}

/** One entry per license file, or one entry with a `fallbackNotice`. */
function readPackageLicenses(directory: string, sources: BundledSource[]): PackageLicense[] {
  const absoluteDirectory = path.join(PROJECT_DIRECTORY, directory);
  const manifest = readJson<Manifest>(path.join(absoluteDirectory, 'package.json'));
  const { name, license } = manifest;
  if (license === undefined) throw new Error(`package.json of ${name} has no license field`);
  const fileTexts = readdirSync(absoluteDirectory)
    .filter((fileName) => LICENSE_FILE_NAME.test(fileName))
    .map((fileName) => readFileSync(path.join(absoluteDirectory, fileName), 'utf8'));
  if (fileTexts.length > 0) {
    return fileTexts.map((fileText) => ({ name, licenseId: license, fileText }));
  }
  const [headerNotice] = sources
    .filter(({ packageDirectory }) => packageDirectory === directory)
    .flatMap(({ content }) => HEADER_NOTICE.exec(content)?.[0] ?? []);
  return [{ name, licenseId: license, fallbackNotice: headerNotice ?? describeOrigin(manifest) }];
}

const sources = listBundledSources();
const licenses = createLicenseList(
  listPackageDirectories(sources).flatMap((directory) => readPackageLicenses(directory, sources)),
);
writeFileSync(OUTPUT_PATH, `${JSON.stringify(licenses, null, 2)}\n`);
const packageCount = licenses.flatMap((license) => license.packages).length;
console.log(`Wrote ${licenses.length} license texts for ${packageCount} packages`);
