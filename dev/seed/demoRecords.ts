import type { Evaluation, Rating } from '@domain/schemas/evaluations';
import type { Attempt } from '@domain/schemas/records';
import { getStudentSkillId, type Skill } from '@domain/schemas/skills';
import { getSkillStatus } from '@domain/skills/progress';
import { addDays, getWeekday, HOUR_MS, listDates } from '@domain/time/dates';
import { getInstant, getLocalDate } from '@domain/time/zonedTime';
import { writeEvaluation } from '@functions/core/summarizedWrites';

import type { StudentSeedContext } from './demoContext';
import demoText from './demoText.json';
import { buildActivity, buildAttempt, buildEvaluation, buildSbar } from './factories';

type FormTimes = Pick<Attempt, 'date' | 'updatedAt'> & { submittedAt: number };

function getTimesOn({ program }: StudentSeedContext, date: string): FormTimes {
  const submittedAt = getInstant(date, '15:00', program.timeZone);
  return { date, submittedAt, updatedAt: submittedAt };
}

function getRecentTimes({ now, program }: StudentSeedContext, hoursAgo: number): FormTimes {
  const submittedAt = now - hoursAgo * HOUR_MS;
  return { date: getLocalDate(submittedAt, program.timeZone), submittedAt, updatedAt: submittedAt };
}

function writeDecision(
  context: StudentSeedContext,
  times: FormTimes,
  fields: Partial<Evaluation>,
): void {
  const { writer, random, student, group } = context;
  const createdAt = times.submittedAt + HOUR_MS / 2;
  const evaluation = buildEvaluation(student, group.evaluator, {
    decision: 'verify',
    rating: random.pickItem<Rating>([3, 3, 4]),
    comment: random.pickItem(demoText.comments),
    date: times.date,
    createdAt,
    readAt: createdAt + HOUR_MS,
    ...fields,
  });
  writeEvaluation(writer, evaluation);
}

function writeDecidedAttempt(
  context: StudentSeedContext,
  skill: Skill,
  times: FormTimes,
  fields: Partial<Evaluation> = {},
): void {
  const status = fields.decision === 'return' ? 'returned' : 'verified';
  const attempt = buildAttempt(context.student, { ...times, skillId: skill.id, status });
  context.writer.set('attempts', attempt);
  writeDecision(context, times, {
    targetType: 'attempt',
    targetId: attempt.id,
    targetTitle: skill.title,
    skillIds: [skill.id],
    setting: attempt.setting,
    ...fields,
  });
}

function writeSkillHistory(context: StudentSeedContext, shiftDates: string[]): void {
  const { writer, random, student, studentIndex } = context;
  const requiredSkills = context.skills.filter((skill) => skill.required);
  const completionRate = studentIndex === 1 ? 0.3 : 0.65;
  requiredSkills.forEach((skill, skillIndex) => {
    const isAwaitingReview = skillIndex === 3 && [0, 2].includes(studentIndex);
    const partialCount = isAwaitingReview
      ? skill.minAttempts - 1
      : random.getInteger(skill.minAttempts);
    const verifiedCount =
      !isAwaitingReview && random.isWithin(completionRate) ? skill.minAttempts : partialCount;
    if (isAwaitingReview) {
      const times = getRecentTimes(context, 2 + studentIndex);
      writer.set('attempts', buildAttempt(student, { ...times, skillId: skill.id }));
    }
    if (verifiedCount === 0) return;
    for (let count = 0; count < verifiedCount; count += 1) {
      const isUnread = skillIndex < 2 && count === 0;
      const times = isUnread
        ? getRecentTimes(context, 20 + skillIndex)
        : getTimesOn(context, random.pickItem(shiftDates));
      writeDecidedAttempt(context, skill, times, isUnread ? { readAt: null } : {});
    }
    writer.set('studentSkills', {
      id: getStudentSkillId(student.id, skill.id),
      programId: student.programId,
      studentId: student.id,
      skillId: skill.id,
      optedIn: false,
      verifiedCount,
      status: getSkillStatus(skill, verifiedCount),
    });
  });
  const isUnsafe = studentIndex === 1 && context.group === context.setup.groups[0];
  writeDecidedAttempt(
    context,
    random.pickItem(requiredSkills),
    getTimesOn(context, shiftDates.at(-1) ?? context.today),
    {
      decision: 'return',
      rating: isUnsafe ? 1 : 2,
      comment: 'Check two identifiers before you begin, and show me again.',
    },
  );
}

function writeActivities(context: StudentSeedContext, shiftDates: string[]): void {
  const { writer, random, student, group, studentIndex } = context;
  const common = { siteId: group.site.id, type: group.activityType };
  for (const date of shiftDates.filter((_, index) => index % 2 === 0)) {
    const times = getTimesOn(context, date);
    const ageGroup =
      common.type === 'Pediatric' ? 'child' : random.pickItem(['adult', 'older_adult'] as const);
    const notes = random.pickItem(demoText.activityNotes);
    const activity = buildActivity(student, {
      ...common,
      ...times,
      ageGroup,
      notes,
      status: 'verified',
    });
    writer.set('activities', activity);
    writeDecision(context, times, {
      targetType: 'activity',
      targetId: activity.id,
      targetTitle: activity.type,
      ageGroup,
      activityType: activity.type,
    });
  }
  if (studentIndex === 4)
    writer.set('activities', buildActivity(student, { ...common, ...getRecentTimes(context, 5) }));
}

function writeSbars(context: StudentSeedContext, date: string): void {
  const { writer, student, studentIndex, setup } = context;
  const times = getTimesOn(context, date);
  const reviewed = buildSbar(student, { ...times, status: 'reviewed' });
  writer.set('sbar', reviewed);
  writeDecision(context, times, {
    targetType: 'sbar',
    targetId: reviewed.id,
    targetTitle: reviewed.assignmentTitle,
  });
  if (studentIndex !== 3) return;
  const assignment = { assignmentId: setup.cohort.id, assignmentTitle: 'Post-op handoff' };
  writer.set('sbar', buildSbar(student, { ...assignment, ...getRecentTimes(context, 3) }));
}

export function writeDemoRecords(context: StudentSeedContext): void {
  const { startDate, weekdays } = context.group.rotation;
  const shiftDates = listDates({ startDate, endDate: addDays(context.today, -2) }).filter((date) =>
    weekdays.includes(getWeekday(date)),
  );
  writeSkillHistory(context, shiftDates);
  writeActivities(context, shiftDates);
  writeSbars(context, context.random.pickItem(shiftDates));
}
