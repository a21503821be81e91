import { applyFallbackFonts, formatPrintableName } from './fontRuns';
import type { FontFinder } from './fonts';

const findFont: FontFinder = (grapheme) => {
  if (/^[\p{Script=Latin} ]$/u.test(grapheme)) return 'Inter';
  return /^\p{Script=Han}$/u.test(grapheme) ? 'HanAndKana' : null;
};

test.each([
  ['陳美玲', '陳美玲'],
  ['An Nguye\u0302\u0303n', 'An Nguye\u0302\u0303n'],
  ['\u200EŁukasz', '\u200EŁukasz'],
  ['محمد عبد الله', 'student@lakeview.example'],
  ['Noa לוי', 'Noa לוי (student@lakeview.example)'],
])('formatPrintableName identifies %s as %s', (name, expected) => {
  expect(formatPrintableName({ name, email: 'student@lakeview.example' }, findFont)).toBe(expected);
});

test('gives each run of a table cell its font, and keeps its style', () => {
  const cell = { text: [{ text: 'Mei 陳', bold: true }] };
  expect(applyFallbackFonts({ table: { body: [[cell]] } }, findFont)).toEqual({
    table: {
      body: [
        [
          {
            text: [
              { text: 'Mei ', font: 'Inter', bold: true },
              { text: '陳', font: 'HanAndKana', bold: true },
            ],
          },
        ],
      ],
    },
  });
});

test('replaces consecutive unprintable words with one omission mark', () => {
  expect(applyFallbackFonts('Ward בת לוי East', findFont)).toMatchObject({
    text: [{ text: 'Ward ' }, { text: '[…] ' }, { text: 'East' }],
  });
});
