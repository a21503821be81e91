import { calculateScrollOffset } from './scrollOffset';

test.each([
  ['keeps the offset for a visible field', { top: 200, height: 50 }, 100],
  ['scrolls down to a field and the control after it', { top: 500, height: 50 }, 326],
  ['scrolls up to a field and its label', { top: 90, height: 50 }, 54],
  ['stops at the top of the content', { top: 10, height: 50 }, 0],
  ['shrinks the margins of a field that barely fits', { top: 500, height: 280 }, 480],
  ['shows the top of a field that is taller than the viewport', { top: 500, height: 400 }, 500],
])('%s', (_title, field, expected) => {
  expect(calculateScrollOffset(field, { top: 100, height: 300 })).toBe(expected);
});
