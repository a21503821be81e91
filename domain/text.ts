export function capitalizeFirst(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** The plural of "person" or a regular English noun: "site" to "sites", "entry" to "entries". */
export function getPlural(noun: string): string {
  if (noun === 'person') return 'people';
  if (/[^aeiou]y$/.test(noun)) return `${noun.slice(0, -1)}ies`;
  return /(s|x|ch|sh)$/.test(noun) ? `${noun}es` : `${noun}s`;
}

/** "a site", "an externship". */
export function addArticle(noun: string): string {
  return `${/^[aeiou]/i.test(noun) ? 'an' : 'a'} ${noun}`;
}

export function formatNumber(value: number): string {
  return value.toLocaleString('en-US');
}

/** "1 site", "1,200 students". */
export function formatCount(count: number, noun: string): string {
  return `${formatNumber(count)} ${count === 1 ? noun : getPlural(noun)}`;
}

/** "80%" for 0.8, and a dash for null. */
export function formatPercent(ratio: number | null): string {
  return ratio === null ? '–' : `${Math.round(ratio * 100)}%`;
}

export function getFirstName(name: string): string {
  return name.trim().split(/\s+/)[0] ?? '';
}

/** Lower case without diacritics, so that "ines" finds "Inés". */
export function normalizeForSearch(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** Keeps the items whose text contains every word of `searchText`. */
export function filterBySearch<T>(
  items: readonly T[],
  searchText: string,
  getText: (item: T) => string,
): T[] {
  const words = normalizeForSearch(searchText).split(/\s+/).filter(Boolean);
  if (words.length === 0) return [...items];
  return items.filter((item) => {
    const text = normalizeForSearch(getText(item));
    return words.every((word) => text.includes(word));
  });
}
