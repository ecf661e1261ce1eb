import * as fc from 'fast-check';

import { createQueryResults, DIAGNOSTIC_QUERIES } from './query-results';
import { redactError } from './redaction';

const PROPERTY_OPTIONS = { seed: 4, numRuns: 500 };

function listReportedLines(lines) {
  return createQueryResults(new Set(), lines).flatMap(({ reply }) =>
    Array.isArray(reply) ? reply : [],
  );
}

test.each([
  'MVMAX 695',
  'SISAT/CBL',
  'Z28K',
  'MSDOLBY AUDIO-DD+ +DSUR',
  'PSMULTEQ:BYP.LR',
  'SSVCTZMALIM 060',
  'SSSODNEWINPUT2 DEL',
  'SSFUN END',
  'OPSMLALL MOV021Multi In + Neural:X',
  'OPDLSSL1TYP ART',
  'OPINFASP 222222000000000000000000',
  'SYSDVIN 1080p:60Hz HDR',
  'VIALLAVCX3800H E2/EA',
  'VIALLMAIN:01000042',
])('keeps %p', (line) => {
  expect(listReportedLines([line])).toEqual([line]);
});

test.each([
  ['NSFRN Stereo', 'NSFRN [removed]'],
  ['SSFUNSAT/CBL Movie   ', 'SSFUNSAT/CBL [removed]'],
  ['SSFUNGDNBD Ottoline', 'SSFUN [removed]'],
  ['OPDLSSL2NAMECinema', 'OPDLSSL2NAME [removed]'],
  ['VIALLS/N.123456', 'VIALL [removed]'],
  ['VIALLWIFIMAC:0005CDA1B2C3', 'VIALL [removed]'],
  ['MSQUICK1 OTTOLINE', 'MS [removed]'],
  ['SYSDA 10.0.0.1', 'SYSDA [removed]'],
])('reduces %p to %p', (line, expected) => {
  expect(listReportedLines([line])).toEqual([expected]);
});

test.each(['SSQSNZMAQS1 Movie', 'R2Patio', 'NSE1Ottoline'])('leaves out %p', (line) => {
  expect(listReportedLines([line])).toEqual([]);
});

test.each([
  ['Action setVolume failed', 'Action setVolume failed'],
  ['Connection status: busy', 'Connection status: busy'],
  ['A screen threw TypeError: Ottoline is null', 'A screen threw TypeError [removed]'],
  ['executeAction threw Ottoline', 'executeAction threw [removed]'],
  ['No route to 192.0.2.7', '[removed]'],
])('reduces the error %p to %p', (text, expected) => {
  expect(redactError(text)).toBe(expected);
});

describe('for any private value', () => {
  const privateValue = fc.oneof(
    fc.ipV4(),
    fc.emailAddress(),
    fc.stringMatching(/^0005CD[0-9]{2}[0-9A-F]{4}$/),
    fc.stringMatching(/^00:05:cd(:[0-9a-f]{2}){3}$/),
    fc.stringMatching(/^[A-Z]{3}[0-9]{10}$/),
    fc.stringMatching(/^[A-Za-z]{7,12}( [A-Za-z0-9éü']{1,8})?$/),
  );

  test('no reply line discloses it', () => {
    const prefix = fc.constantFrom(...DIAGNOSTIC_QUERIES.map((query) => query.replace('?', '')));
    const infix = fc.constantFrom('', ' ', 'BD ', 'MAC:', 'S/N.', 'SL1NAME ', ' MOV010', 'ON ');
    fc.assert(
      fc.property(prefix, infix, privateValue, (start, middle, value) => {
        expect(listReportedLines([start + middle + value]).join()).not.toContain(value);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test('no error text discloses it', () => {
    const prefix = fc.constantFrom('', 'A screen threw ', 'executeAction threw Error: ', 'Action ');
    fc.assert(
      fc.property(prefix, privateValue, (start, value) => {
        expect(redactError(start + value)).not.toContain(value);
      }),
      PROPERTY_OPTIONS,
    );
  });
});

test('a name line never depends on the name, even one made of protocol words', () => {
  const prefix = fc.constantFrom('NSFRN', 'SSFUNGAME1', 'OPDLSSL3NAME');
  const name = fc.oneof(fc.string({ unit: 'binary' }), fc.constantFrom('END', 'TV', 'Game 2'));
  fc.assert(
    fc.property(prefix, name, (start, text) => {
      fc.pre(text.trim() !== '');
      expect(listReportedLines([`${start} ${text}`])).toEqual([`${start} [removed]`]);
    }),
    PROPERTY_OPTIONS,
  );
});
