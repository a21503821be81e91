import { readFileSync } from 'node:fs';

import type { Font } from 'fontkit';

/** The first font that has a glyph for every code point of `grapheme`. Null if there is none. */
export type FontFinder = (grapheme: string) => string | null;

export const DEFAULT_FONT = 'Inter';

/**
 * In order of preference, each with its regular and bold file. pdfmake sets words from left to
 * right, so Arabic and Hebrew have no font: their words would print in reverse order.
 */
const FONT_MODULES = {
  [DEFAULT_FONT]: [
    'inter/400Regular/Inter_400Regular.ttf',
    'inter/600SemiBold/Inter_600SemiBold.ttf',
  ],
  Thai: [
    'noto-sans-thai/400Regular/NotoSansThai_400Regular.ttf',
    'noto-sans-thai/600SemiBold/NotoSansThai_600SemiBold.ttf',
  ],
  Devanagari: [
    'noto-sans-devanagari/400Regular/NotoSansDevanagari_400Regular.ttf',
    'noto-sans-devanagari/600SemiBold/NotoSansDevanagari_600SemiBold.ttf',
  ],
  Hangul: [
    'nanum-gothic/400Regular/NanumGothic_400Regular.ttf',
    'nanum-gothic/700Bold/NanumGothic_700Bold.ttf',
  ],
  HanAndKana: [
    'noto-sans-sc/400Regular/NotoSansSC_400Regular.ttf',
    'noto-sans-sc/600SemiBold/NotoSansSC_600SemiBold.ttf',
  ],
} as const;

function resolveFontPath(modulePath: string): string {
  return require.resolve(`@expo-google-fonts/${modulePath}`);
}

export function getFontPaths(): Record<string, { normal: string; bold: string }> {
  const entries = Object.entries(FONT_MODULES).map(([name, [normal, bold]]) => [
    name,
    { normal: resolveFontPath(normal), bold: resolveFontPath(bold) },
  ]);
  return Object.fromEntries(entries);
}

/** The finder opens a font's file only once every earlier font has lacked a glyph. */
export async function createFontFinder(): Promise<FontFinder> {
  const { create: createFont } = await import('fontkit');
  const candidates = Object.entries(getFontPaths()).map(([name, { normal }]) => {
    let font: Font | undefined;
    const hasGlyph = (character: string): boolean =>
      (font ??= createFont(readFileSync(normal)) as Font).hasGlyphForCodePoint(
        character.codePointAt(0) ?? 0,
      );
    return { name, hasGlyph };
  });
  return (grapheme) =>
    candidates.find(({ hasGlyph }) => [...grapheme].every(hasGlyph))?.name ?? null;
}
