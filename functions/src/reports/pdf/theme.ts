import type { ChartTone } from '@domain/reports/charts';

/* The app's light theme, for paper. Lengths are in points. */

export const COLORS = {
  title: '#0F172A',
  text: '#1E293B',
  secondary: '#5B6B82',
  border: '#E2E8F0',
  tint: '#F1F5F9',
  primary: '#4F46E5',
  success: '#047857',
  warning: '#B45309',
};

export const CHART_FILLS: Record<ChartTone, string> = {
  primary: '#4F46E5',
  success: '#10B981',
  info: '#0EA5E9',
  accent: '#A78BFA',
  warning: '#F59E0B',
  danger: '#EF4444',
};

export const PAGE_MARGIN = 44;
/** US Letter, less the margins. */
export const CONTENT_WIDTH = 612 - 2 * PAGE_MARGIN;
export const COLUMN_GAP = 28;
