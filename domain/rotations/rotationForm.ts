import { z } from 'zod';

import { indexById } from '../data/lists';
import { getInviteeName } from '../members/invites';
import { dateSchema, idSchema } from '../schemas/fields';
import type { Invite, User } from '../schemas/members';
import type { Cohort } from '../schemas/program';
import type { Rotation } from '../schemas/rotations';
import { addDays, type DateRange } from '../time/dates';
import { formatDate } from '../time/format';
import {
  addDateRangeIssues,
  ROTATION_LIMITS,
  rotationDetailsSchema,
  type RotationRequest,
} from './rotationRequest';

const DEFAULT_DAY_COUNT = 42;

const dateRangeFormSchema = z
  .object({ startDate: dateSchema, endDate: dateSchema })
  .superRefine(addDateRangeIssues);

export function createPlacementDatesSchema(rotation: DateRange): z.ZodType<DateRange, DateRange> {
  return dateRangeFormSchema
    .refine(({ startDate }) => startDate >= rotation.startDate, {
      path: ['startDate'],
      error: () => `Choose ${formatDate(rotation.startDate, 'full')} or later`,
    })
    .refine(({ endDate }) => endDate <= rotation.endDate, {
      path: ['endDate'],
      error: () => `Choose ${formatDate(rotation.endDate, 'full')} or earlier`,
    });
}

const assigneeSchema = z.object({
  /** A member's id, or a pending invite's code. */
  id: idSchema,
  name: z.string(),
  isPending: z.boolean(),
  /** Null follows the rotation's dates. */
  dates: dateRangeFormSchema.nullable(),
});
export type Assignee = z.infer<typeof assigneeSchema>;

export const rotationFormSchema = rotationDetailsSchema
  .extend({
    id: idSchema,
    cohortId: z.string('Choose a cohort').min(1, 'Choose a cohort'),
    siteId: z.string('Choose a site').min(1, 'Choose a site'),
    isFlexible: z.boolean(),
    evaluators: z.array(assigneeSchema).max(ROTATION_LIMITS.evaluatorCount, 'Choose 50 or fewer'),
    scope: z.enum(['cohort', 'chosen']),
    students: z.array(assigneeSchema).max(ROTATION_LIMITS.studentCount, 'Choose 1,000 or fewer'),
  })
  .superRefine(addDateRangeIssues)
  .refine(({ isFlexible, weekdays }) => isFlexible || weekdays.length > 0, {
    path: ['weekdays'],
    message: 'Choose at least one day, or make the schedule flexible',
  });
export type RotationFormValues = z.infer<typeof rotationFormSchema>;

export function createMemberAssignee({ id, name }: Pick<User, 'id' | 'name'>): Assignee {
  return { id, name, isPending: false, dates: null };
}

export function createPendingAssignee(invite: Invite): Assignee {
  return { id: invite.id, name: getInviteeName(invite), isPending: true, dates: null };
}

export function toggleAssignee(assignees: readonly Assignee[], assignee: Assignee): Assignee[] {
  const others = assignees.filter(({ id }) => id !== assignee.id);
  return others.length < assignees.length ? others : [...assignees, assignee];
}

/** A day shift for the whole cohort, for the rest of the cohort's term or else six weeks. */
export function getNewRotationValues(
  id: string,
  cohort: Cohort | undefined,
  siteId: string | undefined,
  today: string,
): RotationFormValues {
  const startDate = cohort && cohort.startDate > today ? cohort.startDate : today;
  return {
    id,
    name: '',
    cohortId: cohort?.id ?? '',
    siteId: siteId ?? '',
    startDate,
    endDate:
      cohort && cohort.endDate >= startDate
        ? cohort.endDate
        : addDays(startDate, DEFAULT_DAY_COUNT - 1),
    isFlexible: false,
    weekdays: [],
    dailyStart: '07:00',
    dailyEnd: '15:00',
    evaluators: [],
    scope: 'cohort',
    students: [],
  };
}

export function getRotationFormValues(
  rotation: Rotation,
  users: readonly User[],
  pendingInvites: readonly Invite[],
): RotationFormValues {
  const usersById = indexById(users);
  const getAssignee = (id: string): Assignee =>
    createMemberAssignee({ id, name: usersById.get(id)?.name ?? 'Former member' });
  const invites = pendingInvites.filter(({ rotationIds }) => rotationIds.includes(rotation.id));
  const placedStudents = (rotation.placements ?? []).map(({ studentId, ...dates }) => {
    const isFull = dates.startDate === rotation.startDate && dates.endDate === rotation.endDate;
    return { ...getAssignee(studentId), dates: isFull ? null : dates };
  });
  return {
    ...rotationDetailsSchema.parse(rotation),
    id: rotation.id,
    isFlexible: rotation.weekdays.length === 0,
    evaluators: [
      ...rotation.evaluatorIds.map(getAssignee),
      ...invites.filter(({ role }) => role !== 'student').map(createPendingAssignee),
    ],
    scope: rotation.placements ? 'chosen' : 'cohort',
    students: [
      ...placedStudents,
      ...invites.filter(({ role }) => role === 'student').map(createPendingAssignee),
    ],
  };
}

export function buildRotationRequest(values: RotationFormValues): RotationRequest {
  const { isFlexible, evaluators, scope, students, ...details } = values;
  const chosenStudents = scope === 'chosen' ? students : [];
  const { startDate, endDate } = details;
  const placements = chosenStudents
    .filter(({ isPending }) => !isPending)
    .map(({ id, dates }) => ({ studentId: id, ...(dates ?? { startDate, endDate }) }));
  return {
    ...details,
    weekdays: isFlexible ? [] : details.weekdays,
    evaluatorIds: evaluators.filter(({ isPending }) => !isPending).map(({ id }) => id),
    placements: scope === 'chosen' ? placements : null,
    inviteCodes: [...evaluators, ...chosenStudents]
      .filter(({ isPending }) => isPending)
      .map(({ id }) => id),
  };
}
