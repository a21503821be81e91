import { z } from 'zod';

import { groupBy, sortBy, sumBy } from '../data/lists';
import type { Evaluation } from '../schemas/evaluations';
import { idSchema } from '../schemas/fields';
import type { User } from '../schemas/members';
import type { Cohort, Program } from '../schemas/program';
import { formatCount, formatPercent } from '../text';
import { formatDate, formatDuration, formatHours } from '../time/format';
import { isBehindPace, type Participation } from './participation';

const MIN_ATTENDANCE_RATE = 0.8;
export const MAX_WAITING_DAYS = 7;

/** In order of urgency. */
const attentionKindSchema = z.enum([
  'unsafe_rating',
  'waiting',
  'expired_credential',
  'low_attendance',
  'behind_pace',
  'over_simulation_limit',
  'over_daily_limit',
]);
export type AttentionKind = z.infer<typeof attentionKindSchema>;

export const attentionItemSchema = z.object({
  kind: attentionKindSchema,
  /** Null for `waiting`, which covers all students. */
  studentId: idSchema.nullable(),
  title: z.string(),
  reason: z.string(),
});
export type AttentionItem = z.infer<typeof attentionItemSchema>;

export interface AttentionSource {
  program: Program;
  cohort: Cohort;
  student: User;
  participation: Participation;
  unsafeEvaluations: readonly Evaluation[];
  expiredCredentialTypes: readonly string[];
}

/* Each of these returns the reason for the coordinator, or null when all is well. */

function describeUnsafeRatings({ unsafeEvaluations }: AttentionSource): string | null {
  const [latest, ...earlier] = sortBy(unsafeEvaluations, ({ createdAt }) => createdAt, 'desc');
  if (!latest) return null;
  const date = formatDate(latest.date, 'short');
  const suffix = earlier.length > 0 ? `, and ${earlier.length} earlier` : '';
  return `Rated Unsafe by ${latest.evaluatorName}: ${latest.targetTitle}, ${date}${suffix}`;
}

function describeExpiredCredentials({ expiredCredentialTypes }: AttentionSource): string | null {
  if (expiredCredentialTypes.length === 0) return null;
  return `Expired: ${expiredCredentialTypes.join(', ')}`;
}

function describeLowAttendance({ participation }: AttentionSource): string | null {
  const { attendanceRate, presentCount, absentCount } = participation.figures;
  if (attendanceRate === null || attendanceRate >= MIN_ATTENDANCE_RATE) return null;
  const sessions = formatCount(presentCount + absentCount, 'session');
  return `Attendance is ${formatPercent(attendanceRate)}: missed ${absentCount} of ${sessions}`;
}

function describePace({ participation: { figures } }: AttentionSource): string | null {
  if (!isBehindPace(figures)) return null;
  const hours = formatHours(figures.verifiedMinutes + figures.pendingMinutes);
  return `Behind pace: ${hours} of ${formatHours(figures.scheduledMinutes)} h scheduled so far`;
}

/** The limit is a share of the cohort's target or, with no target, of the hours so far. */
function describeSimulationLimit({
  program,
  cohort,
  participation,
}: AttentionSource): string | null {
  if (program.simulationLimitPercent === null) return null;
  const { verifiedMinutes, verifiedMinutesBySiteType } = participation.figures;
  const { simulation } = verifiedMinutesBySiteType;
  const baseMinutes = cohort.targetHours ? cohort.targetHours * 60 : verifiedMinutes;
  if (100 * simulation <= program.simulationLimitPercent * baseMinutes) return null;
  const limit = `${program.simulationLimitPercent}% of ${formatHours(baseMinutes)} h`;
  return `${formatHours(simulation)} h of simulation is over the limit, ${limit}`;
}

function describeDailyLimit({ program, participation }: AttentionSource): string | null {
  const { dailyHourLimit } = program;
  if (dailyHourLimit === null) return null;
  const shifts = participation.checkIns.filter(
    ({ status, siteType }) => status !== 'rejected' && siteType !== 'classroom',
  );
  const longDays = [...groupBy(shifts, ({ date }) => date)]
    .map(([date, items]) => ({ date, minutes: sumBy(items, (item) => item.durationMin ?? 0) }))
    .filter(({ minutes }) => minutes > dailyHourLimit * 60);
  const [latest, ...earlier] = sortBy(longDays, ({ date }) => date, 'desc');
  if (!latest) return null;
  const day = `${formatDuration(latest.minutes)} on ${formatDate(latest.date, 'short')}`;
  const suffix = earlier.length > 0 ? `, and ${formatCount(earlier.length, 'earlier day')}` : '';
  return `Over the ${dailyHourLimit} h daily limit: ${day}${suffix}`;
}

const STUDENT_CHECKS = [
  ['unsafe_rating', describeUnsafeRatings],
  ['expired_credential', describeExpiredCredentials],
  ['low_attendance', describeLowAttendance],
  ['behind_pace', describePace],
  ['over_simulation_limit', describeSimulationLimit],
  ['over_daily_limit', describeDailyLimit],
] as const;

export function listStudentAttentionItems(source: AttentionSource): AttentionItem[] {
  const { id: studentId, name: title } = source.student;
  return STUDENT_CHECKS.flatMap(([kind, describeReason]) => {
    const reason = describeReason(source);
    return reason ? [{ kind, studentId, title, reason }] : [];
  });
}

export interface WaitingRecord {
  studentName: string;
  /** The local date on which it entered the review queue. */
  date: string;
}

/** One item for all overdue records, because the review queue already lists them. */
export function listWaitingAttentionItems(records: readonly WaitingRecord[]): AttentionItem[] {
  const [oldest] = sortBy(records, ({ date }) => Date.parse(date));
  if (!oldest) return [];
  const title = `${formatCount(records.length, 'item')} waiting more than a week`;
  const reason = `The oldest is from ${oldest.studentName}, ${formatDate(oldest.date, 'short')}`;
  return [{ kind: 'waiting', studentId: null, title, reason }];
}

export function sortAttentionItems(items: readonly AttentionItem[]): AttentionItem[] {
  const alphabetical = sortBy(items, ({ title }) => title);
  return sortBy(alphabetical, ({ kind }) => attentionKindSchema.options.indexOf(kind));
}

/** The first of each kind before the second of any, so that one kind cannot hide the others. */
export function selectAttentionPreview(
  items: readonly AttentionItem[],
  maxCount: number,
): AttentionItem[] {
  const rankedItems = [...groupBy(items, ({ kind }) => kind).values()].flatMap((group) =>
    group.slice(0, maxCount).map((item, rank) => ({ item, rank })),
  );
  const selected = sortBy(rankedItems, ({ rank }) => rank).slice(0, maxCount);
  return sortAttentionItems(selected.map(({ item }) => item));
}
