import type { Content, TDocumentDefinitions } from 'pdfmake/interfaces';

import type { Definition } from '@domain/reports/definitions';
import type { HeadlineFigure } from '@domain/reports/figures';
import type { User } from '@domain/schemas/members';
import type { Program } from '@domain/schemas/program';
import { formatDate, formatTime } from '@domain/time/format';
import { getLocalDate } from '@domain/time/zonedTime';

import { applyFallbackFonts, formatPrintableName } from './fontRuns';
import { DEFAULT_FONT, type FontFinder } from './fonts';
import { buildTable } from './table';
import { COLORS, CONTENT_WIDTH, PAGE_MARGIN } from './theme';

export interface ExportContext {
  exporter: User;
  now: number;
  findFont: FontFinder;
}

interface DocumentHeading {
  program: Program;
  title: string;
  /** The cohort or the student. Each page's footer repeats it. */
  subject: string;
  details: { label: string; value: string }[];
}

/** A section that starts below this share of a page's height moves to the next page. */
const MAX_SECTION_START_RATIO = 0.85;
const SECTION_LEVEL = 1;
const DETAIL_GAP = 16;

function buildTitleBlock(
  { program, title, details }: DocumentHeading,
  { exporter, now, findFont }: ExportContext,
): Content {
  const exporterName = formatPrintableName(exporter, findFont);
  const date = formatDate(getLocalDate(now, program.timeZone), 'full');
  const prepared = `${date}, ${formatTime(now, program.timeZone)}\nby ${exporterName}`;
  const fields = [...details, { label: 'Prepared', value: prepared }];
  // A fixed width makes a long email wrap instead of pushing the last column off the page.
  const width = (CONTENT_WIDTH - DETAIL_GAP * (fields.length - 1)) / fields.length;
  const columns = fields.map(({ label, value }) => ({
    width,
    stack: [
      { text: label, style: 'caption' },
      { text: value, bold: true },
    ],
  }));
  return [
    { text: program.name, fontSize: 12, bold: true, color: COLORS.primary },
    { text: title, fontSize: 22, bold: true, color: COLORS.title, margin: [0, 0, 0, 8] },
    { columns, columnGap: DETAIL_GAP, margin: [0, 0, 0, 16] },
  ];
}

export function buildDocument(
  heading: DocumentHeading,
  content: Content[],
  context: ExportContext,
): TDocumentDefinitions {
  const { program, title, subject } = heading;
  const buildFooter = (pageNumber: number, pageCount: number): Content => ({
    style: 'caption',
    margin: [PAGE_MARGIN, 16, PAGE_MARGIN, 0],
    columns: [
      { text: `${program.name} · ${subject}` },
      { text: `Page ${pageNumber} of ${pageCount}`, width: 80, alignment: 'right' },
    ],
  });
  return {
    pageSize: 'LETTER',
    pageMargins: [PAGE_MARGIN, PAGE_MARGIN + 4, PAGE_MARGIN, PAGE_MARGIN + 12],
    language: 'en-US',
    info: { title: `${title}: ${subject}`, author: program.name, creator: 'Wardmark' },
    defaultStyle: { font: DEFAULT_FONT, fontSize: 9, lineHeight: 1.1, color: COLORS.text },
    styles: { caption: { fontSize: 7.5, color: COLORS.secondary } },
    background: (_pageNumber, { width }) => ({
      canvas: [{ type: 'rect', x: 0, y: 0, w: width, h: 6, color: COLORS.primary }],
    }),
    footer: (pageNumber, pageCount) =>
      applyFallbackFonts(buildFooter(pageNumber, pageCount), context.findFont),
    pageBreakBefore: ({ headlineLevel, startPosition }) =>
      headlineLevel === SECTION_LEVEL && startPosition.verticalRatio > MAX_SECTION_START_RATIO,
    content: applyFallbackFonts([buildTitleBlock(heading, context), ...content], context.findFont),
  };
}

export function buildSectionTitle(text: string): Content {
  const style = { fontSize: 13, bold: true, color: COLORS.title };
  return { text, ...style, headlineLevel: SECTION_LEVEL, margin: [0, 20, 0, 8] };
}

const CARD_GAP = 8;
const CARD_HEIGHT = 72;
const CARD_PADDING = 10;

export function buildFigureCards(figures: readonly HeadlineFigure[]): Content {
  const width = (CONTENT_WIDTH - CARD_GAP * (figures.length - 1)) / figures.length;
  return {
    columnGap: CARD_GAP,
    columns: figures.map(({ title, value, caption }) => ({
      width,
      stack: [
        {
          canvas: [
            { type: 'rect', x: 0, y: 0, w: width, h: CARD_HEIGHT, r: 8, color: COLORS.tint },
          ],
        },
        {
          relativePosition: { x: CARD_PADDING, y: CARD_PADDING - CARD_HEIGHT },
          // pdfmake ignores the side margins of a positioned node, so a column sets the width.
          columns: [
            {
              width: width - 2 * CARD_PADDING,
              stack: [
                { text: title, style: 'caption' },
                { text: value, fontSize: 17, bold: true, color: COLORS.title },
                { text: caption, style: 'caption' },
              ],
            },
          ],
        },
      ],
    })),
  };
}

/** Shorter than a page, so it moves whole instead of leaving its last rows on a page alone. */
export function buildDefinitions(definitions: readonly Definition[]): Content {
  const columns = [
    { title: 'Figure', width: 112 },
    { title: 'Definition', width: 396 },
  ];
  const rows = definitions.map(({ term, text }) => [{ text: term, bold: true }, text]);
  const stack = [buildSectionTitle('How each figure is defined'), buildTable(columns, rows)];
  return { stack, unbreakable: true };
}
