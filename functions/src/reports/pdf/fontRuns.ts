import type { Content } from 'pdfmake/interfaces';

import { DEFAULT_FONT, type FontFinder } from './fonts';

/* pdfmake has no font fallback: a character that its font lacks prints as an empty box. */

interface FontRun {
  text: string;
  /** Null when no font can print `text`. */
  font: string | null;
}

interface Person {
  name: string;
  email: string;
}

const OMISSION_MARK = '[…]';
/** The properties of a pdfmake node that hold its children, other than `text`. */
const CHILD_PROPERTIES = ['stack', 'columns', 'table', 'body'];
/** Spares most strings their segmentation: the default font has all of these. */
const PLAIN_LATIN_PATTERN = /^[\n\x20-\x7E\xA0\xC0-\xFF·–’]*$/;
/** Joiners, direction marks and variation selectors, which need no glyph. */
const INVISIBLE_PATTERN = /\p{Default_Ignorable_Code_Point}/gu;

function splitIntoFontRuns(text: string, findFont: FontFinder): FontRun[] {
  if (PLAIN_LATIN_PATTERN.test(text)) return [{ text, font: DEFAULT_FONT }];
  const runs: FontRun[] = [];
  const visibleText = text.replace(INVISIBLE_PATTERN, '').normalize();
  for (const { segment } of new Intl.Segmenter().segment(visibleText)) {
    const font = segment === '\n' ? DEFAULT_FONT : findFont(segment);
    const lastRun = runs.at(-1);
    // Several unprintable words form one run.
    if (lastRun && (lastRun.font === font || (!lastRun.font && segment === ' ')))
      lastRun.text += segment;
    else runs.push({ text: segment, font });
  }
  return runs;
}

/** Adds the email to a name that cannot be printed whole, so that it still identifies the person. */
export function formatPrintableName({ name, email }: Person, findFont: FontFinder): string {
  const runs = splitIntoFontRuns(name, findFont);
  if (!email || runs.every(({ font }) => font)) return name;
  const printableText = runs.map(({ text, font }) => (font ? text : '')).join('');
  return /\p{Letter}/u.test(printableText) ? `${name} (${email})` : email;
}

/** The result is flat, because pdfmake drops the style of a fragment that has fragments itself. */
function buildFragments(text: unknown, findFont: FontFinder): object[] {
  return [text].flat().flatMap((fragment) => {
    const node = (typeof fragment === 'string' ? { text: fragment } : fragment) as { text: string };
    return splitIntoFontRuns(node.text, findFont).map((run) => ({
      ...node,
      text: run.font ? run.text : run.text.replace(/.*\S/, OMISSION_MARK),
      font: run.font ?? DEFAULT_FONT,
    }));
  });
}

function transformNode(node: unknown, findFont: FontFinder): unknown {
  if (typeof node === 'string') return transformNode({ text: node }, findFont);
  if (Array.isArray(node)) return node.map((child) => transformNode(child, findFont));
  const result = { ...(node as Record<string, unknown>) };
  if (result.text) result.text = buildFragments(result.text, findFont);
  for (const property of CHILD_PROPERTIES) {
    if (result[property]) result[property] = transformNode(result[property], findFont);
  }
  return result;
}

/** Returns a copy of `content` in which each run of text names a font that can print it. */
export function applyFallbackFonts(content: Content, findFont: FontFinder): Content {
  return transformNode(content, findFont) as Content;
}
