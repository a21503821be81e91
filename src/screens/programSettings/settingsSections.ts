import type { IconName } from '@/components/Icon';
import type { Tone } from '@/theme/colors';

/** The keys are the `section` param of the ProgramSettingsSection route. */
export const SETTINGS_SECTIONS = {
  general: { title: 'Name and time zone', icon: 'globe', tone: 'primary' },
  terms: { title: 'Wording', icon: 'text', tone: 'primary' },
  holidays: { title: 'Holidays', icon: 'sunny', tone: 'warning' },
  limits: { title: 'Hours and limits', icon: 'time', tone: 'warning' },
  skills: { title: 'Skills and evidence', icon: 'ribbon', tone: 'accent' },
  activities: { title: 'Activity types', icon: 'clipboard', tone: 'info' },
  ages: { title: 'Age groups', icon: 'body', tone: 'info' },
  credentials: { title: 'Credential types', icon: 'wallet', tone: 'success' },
} satisfies Record<string, { title: string; icon: IconName; tone: Tone }>;

export type SettingsSection = keyof typeof SETTINGS_SECTIONS;
