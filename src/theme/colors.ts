export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'info' | 'accent' | 'neutral';

interface ToneColors {
  /** Text and icons. Keeps 4.5:1 contrast on `tint`, `card` and `background`. */
  text: string;
  tint: string;
  border: string;
  /** Charts and progress bars. */
  fill: string;
}

export interface Colors {
  background: string;
  card: string;
  border: string;
  inputBorder: string;
  track: string;
  title: string;
  text: string;
  secondary: string;
  /** Solid buttons and count badges, under `onSolid` text. */
  solidPrimary: string;
  solidDanger: string;
  onSolid: string;
  /** Pills and tracks on a hero gradient. */
  onSolidOverlay: string;
  banner: string;
  backdrop: string;
  shadow: string;
  tones: Record<Tone, ToneColors>;
}

export const HERO_GRADIENTS = {
  primary: ['#4F46E5', '#7C3AED'],
  success: ['#047857', '#0F766E'],
} as const;

export const LIGHT_COLORS: Colors = {
  background: '#F8FAFC',
  card: '#FFFFFF',
  border: '#E2E8F0',
  inputBorder: '#CBD5E1',
  track: '#E2E8F0',
  title: '#0F172A',
  text: '#1E293B',
  secondary: '#5B6B82',
  solidPrimary: '#4F46E5',
  solidDanger: '#DC2626',
  onSolid: '#FFFFFF',
  onSolidOverlay: '#FFFFFF24',
  banner: '#1E293B',
  backdrop: '#0F172A80',
  shadow: '#0F172A0D',
  tones: {
    primary: { text: '#4F46E5', tint: '#EEF2FF', border: '#C7D2FE', fill: '#4F46E5' },
    success: { text: '#047857', tint: '#ECFDF5', border: '#A7F3D0', fill: '#10B981' },
    warning: { text: '#B45309', tint: '#FFFBEB', border: '#FDE68A', fill: '#F59E0B' },
    danger: { text: '#B91C1C', tint: '#FEF2F2', border: '#FECACA', fill: '#EF4444' },
    info: { text: '#0369A1', tint: '#F0F9FF', border: '#BAE6FD', fill: '#0EA5E9' },
    accent: { text: '#6D28D9', tint: '#F5F3FF', border: '#DDD6FE', fill: '#A78BFA' },
    neutral: { text: '#475569', tint: '#F1F5F9', border: '#E2E8F0', fill: '#94A3B8' },
  },
};

export const DARK_COLORS: Colors = {
  background: '#0B1120',
  card: '#151E31',
  border: '#263247',
  inputBorder: '#475569',
  track: '#2B3950',
  title: '#F8FAFC',
  text: '#E2E8F0',
  secondary: '#9AA9BE',
  solidPrimary: '#5B54F0',
  solidDanger: '#DC2626',
  onSolid: '#FFFFFF',
  onSolidOverlay: '#FFFFFF24',
  banner: '#334155',
  backdrop: '#020617B3',
  shadow: '#00000033',
  tones: {
    primary: { text: '#A5B4FC', tint: '#242857', border: '#3F44A0', fill: '#818CF8' },
    success: { text: '#6EE7B7', tint: '#0F3331', border: '#14594A', fill: '#10B981' },
    warning: { text: '#FCD34D', tint: '#382C17', border: '#6B4C14', fill: '#F59E0B' },
    danger: { text: '#FCA5A5', tint: '#3F1D27', border: '#7A2730', fill: '#EF4444' },
    info: { text: '#7DD3FC', tint: '#112F48', border: '#14507A', fill: '#0EA5E9' },
    accent: { text: '#C4B5FD', tint: '#2E2353', border: '#523A9A', fill: '#A78BFA' },
    neutral: { text: '#CBD5E1', tint: '#222E44', border: '#334155', fill: '#64748B' },
  },
};
