import type { Content, ContentText, CustomTableLayout } from 'pdfmake/interfaces';

import { COLORS } from './theme';

export interface TableColumn {
  title: string;
  /** Excludes the cell's 8 pt of padding. A fixed width makes a very long word wrap. */
  width: number;
  isNumeric?: boolean;
}

export type Cell = string | ContentText;

const LAYOUT: CustomTableLayout = {
  vLineWidth: () => 0,
  hLineWidth: (lineIndex) => (lineIndex < 2 ? 0 : 0.5),
  hLineColor: () => COLORS.border,
  fillColor: (rowIndex) => (rowIndex === 0 ? COLORS.tint : null),
  paddingTop: () => 4,
  paddingBottom: () => 3,
};

/** Repeats its header on each page, and never splits a row. */
export function buildTable(columns: readonly TableColumn[], rows: readonly Cell[][]): Content {
  const header = columns.map(({ title }) => ({ text: title, style: 'caption', bold: true }));
  const body = [header, ...rows].map((cells) =>
    cells.map((cell, index) => ({
      ...(typeof cell === 'string' ? { text: cell } : cell),
      alignment: columns[index]?.isNumeric ? ('right' as const) : ('left' as const),
    })),
  );
  const widths = columns.map(({ width }) => width);
  return {
    fontSize: 8.5,
    layout: LAYOUT,
    table: { widths, body, headerRows: 1, dontBreakRows: true },
  };
}

export function buildTotalRow(cells: readonly string[]): Cell[] {
  return cells.map((text) => ({ text, bold: true }));
}

export function buildEmptyText(text: string): Content {
  return { text, color: COLORS.secondary };
}
