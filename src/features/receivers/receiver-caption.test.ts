import { getReceiverCaption } from './receiver-caption';

test.each([
  { modelCode: 'AVC-A10H', mode: 'verified', expected: 'AVC-A10H · Verified' },
  { modelCode: 'NR1711', mode: 'experimental', expected: 'NR1711 · Experimental' },
  { modelCode: null, mode: 'experimental', expected: 'Experimental' },
  { modelCode: 'AVC-A10H', mode: 'demo', expected: 'Demo' },
] as const)('captions $modelCode in $mode mode as $expected', ({ expected, ...receiver }) => {
  expect(getReceiverCaption(receiver)).toBe(expected);
});
