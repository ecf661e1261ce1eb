import * as fc from 'fast-check';

import { LineSplitter } from './line-splitter';

const LINE_FEED = 0x0a;
const encodeText = (text) => new TextEncoder().encode(text);

function splitChunks(chunks, maxByteCount = 8) {
  const splitter = new LineSplitter(LINE_FEED, maxByteCount);
  return chunks.flatMap((chunk) => splitter.pushChunk(chunk));
}

function cutIntoChunks(bytes, cutSeeds) {
  const offsets = [0, ...cutSeeds.map((seed) => seed % (bytes.length + 1))].sort((a, b) => a - b);
  return offsets.map((offset, index) => bytes.subarray(offset, offsets[index + 1]));
}

test.each([
  { rule: 'splits merged lines', chunks: ['a\nb\n'], expected: ['a', 'b'] },
  { rule: 'joins a fragmented line', chunks: ['a', 'b', 'c\n'], expected: ['abc'] },
  { rule: 'holds back an unterminated line', chunks: ['a\nb'], expected: ['a'] },
  { rule: 'returns an empty line', chunks: ['\n'], expected: [''] },
  { rule: 'keeps a line of the maximum size', chunks: ['1234', '5678\n'], expected: ['12345678'] },
  { rule: 'discards an overlong line', chunks: ['123456789\na\n'], expected: ['a'] },
  { rule: 'discards the tail of an overlong line', chunks: ['123456789', 'x\n'], expected: [] },
])('$rule', ({ chunks, expected }) => {
  expect(splitChunks(chunks.map(encodeText))).toEqual(expected);
});

test('decodes a character that spans two chunks', () => {
  expect(splitChunks([Uint8Array.of(0xc3), Uint8Array.of(0xa9, LINE_FEED)])).toEqual(['é']);
});

test('replaces invalid UTF-8', () => {
  expect(splitChunks([Uint8Array.of(0x61, 0xff, LINE_FEED)])).toEqual(['a\ufffd']);
});

test('copies a fragment, so that the caller can reuse its buffer', () => {
  const splitter = new LineSplitter(LINE_FEED, 8);
  const buffer = encodeText('ab');
  splitter.pushChunk(buffer);
  buffer.fill(0x78);
  expect(splitter.pushChunk(encodeText('\n'))).toEqual(['ab']);
});

test('returns exactly the lines within the limit for any chunk boundaries', () => {
  const lineArbitrary = fc.string({ unit: 'grapheme', maxLength: 8 });
  fc.assert(
    fc.property(fc.array(lineArbitrary), fc.array(fc.nat()), (lines, cutSeeds) => {
      const bytes = encodeText(lines.map((line) => `${line}\n`).join(''));
      const expected = lines.filter((line) => encodeText(line).length <= 16);
      expect(splitChunks(cutIntoChunks(bytes, cutSeeds), 16)).toEqual(expected);
    }),
    { seed: 1 },
  );
});

test('recovers at the next terminator after any bytes', () => {
  fc.assert(
    fc.property(fc.array(fc.uint8Array()), (chunks) => {
      expect(splitChunks([...chunks, encodeText('\nPWON\n')]).at(-1)).toBe('PWON');
    }),
    { seed: 2 },
  );
});
