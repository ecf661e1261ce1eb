import type { License } from '../../src/features/about/license';

export interface PackageLicense {
  name: string;
  licenseId: string;
  /** Undefined where the package was published without a license file. */
  fileText?: string;
  /** Replaces the copyright lines of a package without `fileText`. */
  fallbackNotice?: string;
}

/** Case-sensitive, because a wrapped clause can start with "copyright notice". */
const COPYRIGHT_LINE = /^(Copyright (?!\[yyyy\]|\{yyyy\})|All rights reserved)/;
const TITLE_LINE = /^(.{0,30}\b(MIT|ISC|BSD)\b.{0,30}|[=-]+)$/;

/** Separates the copyright lines, which differ between packages, from the shared terms. */
function splitLicenseFile(fileText: string): { notices: string[]; text: string } {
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

function compareByPackageCount(first: License, second: License): number {
  return second.packages.length - first.packages.length;
}

/**
 * Groups packages by license text, the most used first. A package without a license file joins
 * the most used text of its `licenseId`.
 */
export function createLicenseList(packageLicenses: PackageLicense[]): License[] {
  const licensesByKey = new Map<string, License>();
  for (const { name, licenseId, fileText } of packageLicenses) {
    if (fileText === undefined) continue;
    const { notices, text } = splitLicenseFile(fileText);
    const license = licensesByKey.get(getTextKey(text)) ?? { id: licenseId, text, packages: [] };
    licensesByKey.set(getTextKey(text), license);
    addPackage(license, name, notices);
  }

  const licenses = [...licensesByKey.values()].sort(compareByPackageCount);
  for (const { name, licenseId, fallbackNotice, fileText } of packageLicenses) {
    if (fileText !== undefined) continue;
    const license = licenses.find(({ id }) => id === licenseId);
    if (license === undefined) throw new Error(`no package has a text of ${licenseId} for ${name}`);
    addPackage(license, name, fallbackNotice === undefined ? [] : [fallbackNotice]);
  }
  licenses.forEach(({ packages }) => packages.sort((a, b) => a.name.localeCompare(b.name, 'en')));
  return licenses;
}

/** Two installed versions of a package share one entry. */
function addPackage(license: License, name: string, notices: string[]): void {
  const entry = license.packages.find((candidate) => candidate.name === name);
  if (entry === undefined) license.packages.push({ name, notices });
  else entry.notices = [...new Set([...entry.notices, ...notices])];
}
