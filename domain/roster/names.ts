const NAME_SUFFIX = /^(?:jr|sr|ii|iii|iv|rn|bsn|msn|dnp|md|phd|dpt|rdh|rrt|otr\/l)\.?$/i;

/** "Peña, Inés" to "Inés Peña", and "King, Jr., Martin" to "Martin King Jr.". */
export function formatFullName(text: string): string {
  const [lastName = '', ...otherParts] = text
    .split(',')
    .map((part) => part.trim())
    .filter(Boolean);
  const suffixes = otherParts.filter((part) => NAME_SUFFIX.test(part));
  const firstNames = otherParts.filter((part) => !NAME_SUFFIX.test(part));
  return [...firstNames, lastName, ...suffixes].join(' ');
}

/** True for letters with the punctuation of names, and false for ids, dates and sentences. */
export function isPersonName(text: string): boolean {
  return /^\p{L}[\p{L}\p{M} ,.'’()-]*$/u.test(text) && text.split(' ').length <= 7;
}
