import { dependencies } from '../../../package.json';
import licenses from './licenses.json';

const packageNames = licenses.flatMap(({ packages }) => packages.map(({ name }) => name));

test('lists every runtime dependency (run `npm run licenses` after adding one)', () => {
  expect(Object.keys(dependencies).filter((name) => !packageNames.includes(name))).toEqual([]);
});

test('lists a package that ships only as a dependency of another', () => {
  expect(packageNames).toContain('scheduler');
});

test('leaves out the build tools', () => {
  expect(packageNames).not.toContain('metro');
});

test('holds each license text once', () => {
  expect(new Set(licenses.map(({ text }) => text)).size).toBe(licenses.length);
});

test('credits the holder of every package under the MIT license', () => {
  const packages = licenses.filter(({ id }) => id === 'MIT').flatMap((license) => license.packages);
  expect(packages.filter(({ notices }) => notices.length === 0)).toEqual([]);
});
