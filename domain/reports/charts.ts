import { RATING_LABELS, type Rating } from '../schemas/evaluations';
import {
  type ProgramTerms,
  SITE_TYPE_LABELS,
  type SiteType,
  siteTypeSchema,
} from '../schemas/program';
import { capitalizeFirst, formatNumber, formatPercent } from '../text';
import { formatDate, formatHours } from '../time/format';
import { calculateCompletionRate } from './figures';
import type { LabeledCounts, Report } from './reportSchema';

export type ChartTone = 'primary' | 'success' | 'info' | 'accent' | 'warning' | 'danger';

export interface Bar {
  label: string;
  valueText: string;
  /** The bar's length, from 0 to 1. */
  ratio: number;
  tone: ChartTone;
}

/** A chart as data, which the screen and the PDF each draw. */
export interface Chart {
  title: string;
  orientation: 'horizontal' | 'vertical';
  bars: Bar[];
  /** Shown in place of the chart when `bars` is empty. */
  emptyText: string;
}

const SITE_TYPE_TONES: Record<SiteType, ChartTone> = {
  clinical: 'primary',
  lab: 'info',
  simulation: 'success',
  classroom: 'accent',
};
const RATING_TONES: Record<Rating, ChartTone> = {
  1: 'danger',
  2: 'warning',
  3: 'primary',
  4: 'success',
};

/** Scales to the largest value. All zeros give no bars. */
function scaleBars(
  items: { label: string; count: number; tone: ChartTone }[],
  formatValue: (count: number) => string = formatNumber,
): Bar[] {
  const maxCount = Math.max(0, ...items.map(({ count }) => count));
  if (maxCount === 0) return [];
  return items.map(({ label, count, tone }) => ({
    label,
    tone,
    valueText: formatValue(count),
    ratio: count / maxCount,
  }));
}

function createRateBar(label: string, rate: number | null): Bar {
  return { label, valueText: formatPercent(rate), ratio: rate ?? 0, tone: 'primary' };
}

function buildHoursChart({ totals }: Report): Chart {
  const items = siteTypeSchema.options.map((siteType) => ({
    label: SITE_TYPE_LABELS[siteType],
    count: totals.verifiedMinutesBySiteType[siteType],
    tone: SITE_TYPE_TONES[siteType],
  }));
  return {
    title: 'Hours by site type',
    orientation: 'horizontal',
    bars: scaleBars(items, (minutes) => `${formatHours(minutes)} h`),
    emptyText: 'No verified hours in these dates.',
  };
}

function buildSkillsChart({ competencies }: Report): Chart {
  return {
    title: 'Skill completion',
    orientation: 'horizontal',
    bars: competencies
      .filter(({ requiredSkillCount }) => requiredSkillCount > 0)
      .map((competency) => createRateBar(competency.title, calculateCompletionRate(competency))),
    emptyText: 'No required skills.',
  };
}

function buildRatingsChart({ ratings }: Report): Chart {
  const items = ratings.map(({ rating, count }) => ({
    label: RATING_LABELS[rating],
    count,
    tone: RATING_TONES[rating],
  }));
  return {
    title: 'Ratings',
    orientation: 'vertical',
    bars: scaleBars(items),
    emptyText: 'No ratings in these dates.',
  };
}

function buildAttendanceChart({ attendanceTrend: { weeksPerPeriod, periods } }: Report): Chart {
  return {
    title: weeksPerPeriod === 1 ? 'Attendance by week' : `Attendance every ${weeksPerPeriod} weeks`,
    orientation: 'vertical',
    bars: periods.map(({ startDate, attendanceRate }) =>
      createRateBar(formatDate(startDate, 'short'), attendanceRate),
    ),
    emptyText: 'No sessions have ended in these dates.',
  };
}

function buildActivityChart(title: string, counts: LabeledCounts, tone: ChartTone): Chart {
  return {
    title,
    orientation: 'horizontal',
    bars: scaleBars(counts.map((item) => ({ ...item, tone }))),
    emptyText: 'No verified activities in these dates.',
  };
}

export function listCharts(report: Report, terms: ProgramTerms): Chart[] {
  const experience = `${capitalizeFirst(terms.patient)} experience`;
  return [
    buildHoursChart(report),
    buildSkillsChart(report),
    buildRatingsChart(report),
    buildAttendanceChart(report),
    buildActivityChart(`${experience} by age group`, report.activitiesByAgeGroup, 'info'),
    buildActivityChart(`${experience} by activity type`, report.activitiesByType, 'accent'),
  ];
}
