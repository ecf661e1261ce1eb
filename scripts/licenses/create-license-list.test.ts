import { createLicenseList } from './create-license-list';

function buildPackage(name: string, fileText?: string) {
  return { name, licenseId: 'MIT', fileText };
}

test('shares one text between files that differ in title, holder and wrapping', () => {
  const licenses = createLicenseList([
    buildPackage('beta', 'MIT License\r\n\r\nCopyright (c) Beta\r\n\r\nUse it\r\nfreely.\r\n'),
    buildPackage('alpha', 'Copyright 2020 Alpha\n\nUse it freely.'),
  ]);
  expect(licenses).toEqual([
    {
      id: 'MIT',
      text: 'Use it freely.',
      packages: [
        { name: 'alpha', notices: ['Copyright 2020 Alpha'] },
        { name: 'beta', notices: ['Copyright (c) Beta'] },
      ],
    },
  ]);
});

test('keeps a copyright line that follows the first terms in the text', () => {
  const [license] = createLicenseList([buildPackage('alpha', 'Terms.\n\nCopyright Gamma')]);
  expect(license.text).toBe('Terms.\n\nCopyright Gamma');
});

test('gives a package without a file the text of its license id', () => {
  const [license] = createLicenseList([
    buildPackage('alpha', 'Terms.'),
    { ...buildPackage('beta'), fallbackNotice: 'Copyright (c) Beta' },
  ]);
  expect(license.packages[1]).toEqual({ name: 'beta', notices: ['Copyright (c) Beta'] });
});

test('throws if no package has the text of a license id', () => {
  expect(() => createLicenseList([buildPackage('alpha')])).toThrow(
    'no package has a text of MIT for alpha',
  );
});
