import { dependencies } from '../../../package.json';
import licences from './licences.json';

const packageNames = licences.flatMap(({ packages }) => packages.map(({ name }) => name));

test('lists every runtime dependency (run `npm run licences` after adding one)', () => {
  expect(Object.keys(dependencies).filter((name) => !packageNames.includes(name))).toEqual([]);
});

test('lists a package that ships only as a dependency of another', () => {
  expect(packageNames).toContain('scheduler');
});

test('leaves out the build tools', () => {
  expect(packageNames).not.toContain('metro');
});

test('holds each licence text once', () => {
  expect(new Set(licences.map(({ text }) => text)).size).toBe(licences.length);
});

test('credits the holder of every package under the MIT licence', () => {
  const packages = licences.filter(({ id }) => id === 'MIT').flatMap((licence) => licence.packages);
  expect(packages.filter(({ notices }) => notices.length === 0)).toEqual([]);
});
