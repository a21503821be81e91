import type { CheckIn } from '@domain/schemas/checkIns';
import { ageGroupSchema } from '@domain/schemas/program';
import type { Activity, Sbar } from '@domain/schemas/records';

import type { StudentSeedContext } from './demoContext';
import { type FormTimes, getRecentTimes, getTimesDuring, writeDecision } from './demoDecisions';
import { writeDemoSkills } from './demoSkills';
import demoText from './demoText.json';
import { buildActivity, buildSbar } from './factories';
import { getCyclicItem } from './random';

const SBAR_SUBMITTED_STUDENT_INDEX = 3;
const ACTIVITY_SUBMITTED_STUDENT_INDEX = 4;
/** Students from this index on have finished the SBAR assignment. */
const ASSIGNMENT_DONE_STUDENT_INDEX = 5;

function buildShiftActivity(context: StudentSeedContext, times: FormTimes): Activity {
  const { random, student, group, skills } = context;
  return buildActivity(student, {
    ...times,
    siteId: group.site.id,
    type: random.pickItem(group.text.activityTypes),
    ageGroup: ageGroupSchema.parse(random.pickItem(group.text.ageGroups)),
    notes: random.pickItem(demoText.activityNotes),
    skillIds: [random.pickItem(skills.filter(({ required }) => required)).id],
  });
}

function writeVerifiedActivity(context: StudentSeedContext, shift: CheckIn): void {
  const times = getTimesDuring(context, shift);
  const activity = buildShiftActivity(context, times);
  context.writer.set('activities', { ...activity, status: 'verified' });
  writeDecision(context, times, {
    targetType: 'activity',
    targetId: activity.id,
    targetTitle: activity.type,
    ageGroup: activity.ageGroup,
    activityType: activity.type,
    skillIds: activity.skillIds,
    comment: context.random.pickItem(demoText.activityComments),
  });
}

function writeReviewedSbar(
  context: StudentSeedContext,
  shift: CheckIn,
  fields: Partial<Sbar> = {},
): void {
  const times = getTimesDuring(context, shift);
  const sbar = buildSbar(context.student, { ...times, ...fields, status: 'reviewed' });
  context.writer.set('sbar', sbar);
  writeDecision(context, times, {
    targetType: 'sbar',
    targetId: sbar.id,
    targetTitle: sbar.assignmentTitle,
    comment: context.random.pickItem(demoText.sbarComments),
  });
}

/** Every record is dated on a clinical shift among the student's finished `checkIns`. */
export function writeDemoRecords(context: StudentSeedContext, checkIns: CheckIn[]): void {
  const { writer, random, setup, student, studentIndex } = context;
  const shifts = checkIns.filter(({ siteType }) => siteType === 'clinical');
  const latestShift = getCyclicItem(shifts, shifts.length - 1);
  const assignment = { assignmentId: setup.cohort.id, assignmentTitle: 'Post-op handoff' };

  writeDemoSkills(context, shifts);
  shifts
    .filter((_, index) => index % 2 === 0)
    .forEach((shift) => writeVerifiedActivity(context, shift));
  writeReviewedSbar(context, random.pickItem(shifts));
  if (studentIndex >= ASSIGNMENT_DONE_STUDENT_INDEX) {
    writeReviewedSbar(context, latestShift, assignment);
  }
  if (studentIndex === SBAR_SUBMITTED_STUDENT_INDEX) {
    const times = getRecentTimes(context, latestShift, 3);
    writer.set('sbar', buildSbar(student, { ...assignment, ...times }));
  }
  if (studentIndex === ACTIVITY_SUBMITTED_STUDENT_INDEX) {
    writer.set('activities', buildShiftActivity(context, getRecentTimes(context, latestShift, 5)));
  }
}
