import { getHomeLayout } from './home-layout';

test.each([
  { width: 390, height: 713, expected: 'portrait' },
  { width: 750, height: 311, expected: 'landscape' },
  { width: 1180, height: 726, expected: 'tablet' },
  { width: 1024, height: 1272, expected: 'tallTablet' },
])('arranges $width x $height as $expected', ({ width, height, expected }) => {
  expect(getHomeLayout({ width, height, hasMiniPlayer: true }).arrangement).toBe(expected);
});

test.each([
  { width: 320, height: 498, expected: 180 },
  { width: 375, height: 597, expected: 239 },
  { width: 390, height: 713, expected: 319 },
  { width: 440, height: 810, expected: 340 },
  { width: 1024, height: 1272, expected: 420 },
])('sizes the dial to $expected in $width x $height', ({ width, height, expected }) => {
  expect(getHomeLayout({ width, height, hasMiniPlayer: true }).dialSize).toBe(expected);
});

test('gives the height of the mini-player to the dial on a receiver without HEOS', () => {
  expect(getHomeLayout({ width: 320, height: 498, hasMiniPlayer: false }).dialSize).toBe(204);
});

test.each([
  { width: 320, height: 498, expected: true },
  { width: 375, height: 597, expected: false },
])('reports overflow as $expected in $width x $height', ({ width, height, expected }) => {
  expect(getHomeLayout({ width, height, hasMiniPlayer: true }).isOverflowing).toBe(expected);
});
