import { addArticle, formatCount } from './text';

test.each([
  ['rotation', 'a rotation'],
  ['externship', 'an externship'],
])('addArticle turns "%s" into "%s"', (noun, expected) => {
  expect(addArticle(noun)).toBe(expected);
});

test.each([
  [1, 'entry', '1 entry'],
  [2, 'entry', '2 entries'],
  [1200, 'person', '1,200 people'],
])('formatCount formats %i of "%s" as "%s"', (count, noun, expected) => {
  expect(formatCount(count, noun)).toBe(expected);
});
