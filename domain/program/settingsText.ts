import type { CredentialType, Program, ProgramTerms } from '../schemas/program';
import { capitalizeFirst, formatCount, formatNumber } from '../text';
import type { DateRange } from '../time/dates';
import { formatDate, formatDateRange } from '../time/format';
import { groupHolidays } from './holidays';

/* One-line summaries of a program's settings. */

const MAX_LISTED_NAMES = 4;

/** "BLS, MMR, Tdap, TB and 3 more". */
export function joinNames(names: readonly string[]): string {
  if (names.length === 0) return 'None yet';
  const listedNames = names.slice(0, MAX_LISTED_NAMES).join(', ');
  const otherCount = names.length - MAX_LISTED_NAMES;
  return otherCount > 0 ? `${listedNames} and ${otherCount} more` : listedNames;
}

export function describeTerms({ evaluator, rotation, patient }: ProgramTerms): string {
  return capitalizeFirst([evaluator, rotation, patient].join(', '));
}

export function formatHourTarget(targetHours: number | null): string {
  return targetHours === null ? 'No hour target' : `${formatNumber(targetHours)} h target`;
}

export function describeLimits(
  limits: Pick<Program, 'targetHours' | 'simulationLimitPercent' | 'dailyHourLimit'>,
): string {
  const { targetHours, simulationLimitPercent, dailyHourLimit } = limits;
  return [
    formatHourTarget(targetHours),
    simulationLimitPercent !== null && `Simulation up to ${simulationLimitPercent}%`,
    dailyHourLimit !== null && `Up to ${dailyHourLimit} h a day`,
  ]
    .filter(Boolean)
    .join(' · ');
}

export function describeSkillRules({ minElectiveSkills, allowsEvidencePhotos }: Program): string {
  const electives =
    minElectiveSkills > 0
      ? `At least ${formatCount(minElectiveSkills, 'optional skill')}`
      : 'No minimum of optional skills';
  return `${electives} · Photos ${allowsEvidencePhotos ? 'allowed' : 'off'}`;
}

export function formatHoliday(range: DateRange): string {
  const isSingleDay = range.startDate === range.endDate;
  return isSingleDay ? formatDate(range.startDate, 'full') : formatDateRange(range);
}

export function describeHolidays(holidays: readonly string[], today: string): string {
  if (holidays.length === 0) return 'None yet';
  const count = `${formatCount(holidays.length, 'day')} off`;
  const next = groupHolidays(holidays).find(({ endDate }) => endDate >= today);
  return next ? `${count} · Next: ${formatHoliday(next)}` : count;
}

export function describeValidity({ validityMonths }: CredentialType): string {
  if (validityMonths === null) return 'No set expiry';
  const isWholeYears = validityMonths % 12 === 0;
  const period = isWholeYears
    ? formatCount(validityMonths / 12, 'year')
    : formatCount(validityMonths, 'month');
  return `Valid for ${period}`;
}
