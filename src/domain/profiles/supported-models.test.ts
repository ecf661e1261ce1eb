import { readFileSync } from 'node:fs';
import path from 'node:path';

import profiles from './profiles.json';

const document = readFileSync(path.join(__dirname, '../../../docs/supported-models.md'), 'utf8');

test('the model table lists every profile with its badge, and nothing else', () => {
  const rows = [...document.matchAll(/^\| ((?:Denon|Marantz) .+?) +\| (\w+) +\|/gm)];
  const expectedRows = profiles.map(
    ({ brand, models, isVerified }) =>
      `${brand} ${models.join(', ')}: ${isVerified ? 'Verified' : 'Experimental'}`,
  );
  expect(rows.map(([, model, badge]) => `${model}: ${badge}`).sort()).toEqual(expectedRows.sort());
});
