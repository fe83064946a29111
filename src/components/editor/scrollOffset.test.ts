import { getRevealOffset, getTopAlignedOffset } from './scrollOffset';

const VIEWPORT = { top: 400, height: 300 };

test.each([
  ['keeps the offset for a visible field', { top: 500, height: 100 }, 400],
  ['scrolls down to a field below the viewport', { top: 650, height: 100 }, 458],
  ['scrolls up to a field above the viewport', { top: 350, height: 100 }, 342],
  ['shows the bottom of a field taller than the viewport', { top: 350, height: 400 }, 458],
])('getRevealOffset %s', (_name, field, expectedOffset) => {
  expect(getRevealOffset(field, VIEWPORT)).toBe(expectedOffset);
});

test('getTopAlignedOffset is 0 for the first field', () => {
  expect(getTopAlignedOffset({ top: 0, height: 80 })).toBe(0);
});
