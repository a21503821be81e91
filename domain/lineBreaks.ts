const NO_BREAK_SPACE = '\u00A0';
const MONTH = 'Jan|Feb|Mar|Apr|May|Jun|Jul|Aug|Sep|Oct|Nov|Dec';

/** Each match ends with the space that must not become a line break. */
const UNBREAKABLE_SPACE = new RegExp(
  `\\d (?=(?:h|min|m|km|AM|PM)\\b)|\\b(?:${MONTH}) (?=\\d)| (?=·)`,
  'g',
);

/** Keeps a number with its unit, a month with its day, and a separator with the preceding word. */
export function insertNoBreakSpaces(text: string): string {
  return text.replace(UNBREAKABLE_SPACE, (match) => match.slice(0, -1) + NO_BREAK_SPACE);
}
