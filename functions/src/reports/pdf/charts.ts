import type { CanvasRect, Content } from 'pdfmake/interfaces';

import { splitIntoChunks } from '@domain/data/query';
import type { Bar, Chart } from '@domain/reports/charts';

import { buildEmptyText } from './table';
import { CHART_FILLS, COLORS, COLUMN_GAP, CONTENT_WIDTH } from './theme';

const CHART_WIDTH = (CONTENT_WIDTH - COLUMN_GAP) / 2;
const LABEL_WIDTH = 108;
const TRACK_WIDTH = 86;
const TRACK_HEIGHT = 6;
const MAX_BAR_HEIGHT = 56;
const MAX_BAR_WIDTH = 36;
/** A longer chart may not fit on one page, so it is allowed to break across two. */
const MAX_UNBREAKABLE_BAR_COUNT = 15;

function buildTrack(width: number, color: string): CanvasRect {
  const r = Math.min(width, TRACK_HEIGHT) / 2;
  return { type: 'rect', x: 0, y: 2.5, w: width, h: TRACK_HEIGHT, r, color };
}

function buildHorizontalBar({ label, valueText, ratio, tone }: Bar): Content {
  const fill = ratio > 0 ? [buildTrack(ratio * TRACK_WIDTH, CHART_FILLS[tone])] : [];
  return {
    columnGap: 4,
    margin: [0, 0, 0, 4],
    columns: [
      { text: label, width: LABEL_WIDTH, color: COLORS.secondary },
      { canvas: [buildTrack(TRACK_WIDTH, COLORS.border), ...fill], width: TRACK_WIDTH },
      { text: valueText, bold: true, alignment: 'right', noWrap: true },
    ],
  };
}

function buildVerticalBars(bars: readonly Bar[]): Content {
  const width = CHART_WIDTH / bars.length;
  const barWidth = Math.min(MAX_BAR_WIDTH, width - 8);
  const columns = bars.map(({ label, valueText, ratio, tone }) => {
    const height = Math.max(1, ratio * MAX_BAR_HEIGHT);
    const color = ratio > 0 ? CHART_FILLS[tone] : COLORS.border;
    const r = Math.min(3, height / 2);
    const stack: Content[] = [
      { text: valueText, bold: true, margin: [0, MAX_BAR_HEIGHT - height, 0, 1] },
      { canvas: [{ type: 'rect', x: 0, y: 0, w: barWidth, h: height, r, color }] },
      { text: label, style: 'caption', margin: [0, 3, 0, 0] },
    ];
    return { width, stack };
  });
  return { columns, columnGap: 0, alignment: 'center' };
}

function buildChartBody({ orientation, bars, emptyText }: Chart): Content {
  if (bars.length === 0) return buildEmptyText(emptyText);
  return orientation === 'vertical' ? buildVerticalBars(bars) : bars.map(buildHorizontalBar);
}

/** Two charts to a row. */
export function buildChartGrid(charts: readonly Chart[]): Content {
  return splitIntoChunks(charts, 2).map((pair) => ({
    columnGap: COLUMN_GAP,
    margin: [0, 18, 0, 0],
    unbreakable: pair.every(({ bars }) => bars.length <= MAX_UNBREAKABLE_BAR_COUNT),
    columns: pair.map((chart) => ({
      width: CHART_WIDTH,
      fontSize: 8.5,
      stack: [
        {
          text: chart.title,
          fontSize: 10.5,
          bold: true,
          color: COLORS.title,
          margin: [0, 0, 0, 7],
        },
        buildChartBody(chart),
      ],
    })),
  }));
}
