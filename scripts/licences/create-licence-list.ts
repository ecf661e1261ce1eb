import type { Licence } from '../../src/features/about/licence';

export interface PackageLicence {
  name: string;
  licenceId: string;
  /** Undefined where the package was published without a licence file. */
  fileText?: string;
  /** Replaces the copyright lines of a package without `fileText`. */
  fallbackNotice?: string;
}

/** Case-sensitive, because a wrapped clause can start with "copyright notice". */
const COPYRIGHT_LINE = /^(Copyright (?!\[yyyy\]|\{yyyy\})|All rights reserved)/;
const TITLE_LINE = /^(.{0,30}\b(MIT|ISC|BSD)\b.{0,30}|[=-]+)$/;

/** Separates the copyright lines, which differ between packages, from the shared terms. */
function splitLicenceFile(fileText: string): { notices: string[]; text: string } {
  const lines = fileText.split('\n').map((line) => line.trim());
  const firstTermIndex = lines.findIndex(
    (line) => line !== '' && !COPYRIGHT_LINE.test(line) && !TITLE_LINE.test(line),
  );
  return {
    notices: lines.slice(0, firstTermIndex).filter((line) => COPYRIGHT_LINE.test(line)),
    text: lines
      .slice(firstTermIndex)
      .join('\n')
      .trim()
      .split(/\n{2,}/)
      .map((paragraph) => paragraph.replace(/\s+/g, ' '))
      .join('\n\n'),
  };
}

/** Equal for texts that differ only in case, punctuation or line breaks. */
function getTextKey(text: string): string {
  return text.toLowerCase().replace(/[^a-z0-9]/g, '');
}

function compareByPackageCount(first: Licence, second: Licence): number {
  return second.packages.length - first.packages.length;
}

/**
 * Groups packages by licence text, the most used first. A package without a licence file joins
 * the most used text of its `licenceId`.
 */
export function createLicenceList(packageLicences: PackageLicence[]): Licence[] {
  const licencesByKey = new Map<string, Licence>();
  for (const { name, licenceId, fileText } of packageLicences) {
    if (fileText === undefined) continue;
    const { notices, text } = splitLicenceFile(fileText);
    const licence = licencesByKey.get(getTextKey(text)) ?? { id: licenceId, text, packages: [] };
    licencesByKey.set(getTextKey(text), licence);
    addPackage(licence, name, notices);
  }

  const licences = [...licencesByKey.values()].sort(compareByPackageCount);
  for (const { name, licenceId, fallbackNotice, fileText } of packageLicences) {
    if (fileText !== undefined) continue;
    const licence = licences.find(({ id }) => id === licenceId);
    if (licence === undefined) throw new Error(`no package has a text of ${licenceId} for ${name}`);
    addPackage(licence, name, fallbackNotice === undefined ? [] : [fallbackNotice]);
  }
  licences.forEach(({ packages }) => packages.sort((a, b) => a.name.localeCompare(b.name, 'en')));
  return licences;
}

/** Two installed versions of a package share one entry. */
function addPackage(licence: Licence, name: string, notices: string[]): void {
  const entry = licence.packages.find((candidate) => candidate.name === name);
  if (entry === undefined) licence.packages.push({ name, notices });
  else entry.notices = [...new Set([...entry.notices, ...notices])];
}
