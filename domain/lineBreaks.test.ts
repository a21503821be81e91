import { insertNoBreakSpaces } from './lineBreaks';

test.each([
  ['outside its 100 m area', 'outside its 100\u00A0m area'],
  ['7 h 30 min', '7\u00A0h 30\u00A0min'],
  ['8:00 AM – 3:30 PM', '8:00\u00A0AM – 3:30\u00A0PM'],
  ['Due Fri, Jan 15', 'Due Fri, Jan\u00A015'],
  ['Required · not started', 'Required\u00A0· not started'],
])('inserts no-break spaces in "%s"', (text, expected) => {
  expect(insertNoBreakSpaces(text)).toBe(expected);
});

test('leaves the space before a word that only starts with a unit', () => {
  expect(insertNoBreakSpaces('2 missing, 3 holidays')).toBe('2 missing, 3 holidays');
});
