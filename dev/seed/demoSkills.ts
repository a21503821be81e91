import type { CheckIn } from '@domain/schemas/checkIns';
import type { Evaluation } from '@domain/schemas/evaluations';
import { getStudentSkillId, type Skill } from '@domain/schemas/skills';
import { getSkillStatus } from '@domain/skills/progress';

import { hasDemoLogin, isBehindPace, type StudentSeedContext } from './demoContext';
import { type FormTimes, getRecentTimes, getTimesDuring, writeDecision } from './demoDecisions';
import demoText from './demoText.json';
import { buildAttempt } from './factories';
import { getCyclicItem } from './random';

const STUDENT_INDEXES_AWAITING_REVIEW = [0, 2];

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
    comment: context.random.pickItem(demoText.attemptComments),
    ...fields,
  });
}

function writeProgress(context: StudentSeedContext, skill: Skill, verifiedCount: number): void {
  const { writer, student } = context;
  writer.set('studentSkills', {
    id: getStudentSkillId(student.id, skill.id),
    programId: student.programId,
    studentId: student.id,
    skillId: skill.id,
    optedIn: !skill.required,
    verifiedCount,
    status: getSkillStatus(skill, verifiedCount),
  });
}

/** The students with demo logins have completed one or two skills in every three. */
function isCompleted(context: StudentSeedContext, skillIndex: number): boolean {
  if (!hasDemoLogin(context)) return context.random.isWithin(0.6);
  return skillIndex % 3 < (isBehindPace(context) ? 1 : 2);
}

/** `shifts` are the student's finished clinical shifts, oldest first. */
export function writeDemoSkills(context: StudentSeedContext, shifts: CheckIn[]): void {
  const { writer, random, skills, student, studentIndex, groupIndex } = context;
  const latestShift = getCyclicItem(shifts, shifts.length - 1);
  const requiredSkills = skills.filter(({ required }) => required);
  const optionalSkill = random.pickItem(skills.filter(({ required }) => !required));
  const submittedSkill = STUDENT_INDEXES_AWAITING_REVIEW.includes(studentIndex)
    ? getCyclicItem(requiredSkills, 3 + studentIndex + 3 * groupIndex)
    : null;

  const unreadSkills = [random.pickItem(requiredSkills), random.pickItem(requiredSkills)];

  [...requiredSkills, optionalSkill].forEach((skill, skillIndex) => {
    const hasUnreadFeedback = unreadSkills.includes(skill);
    const chosenCount =
      hasUnreadFeedback || isCompleted(context, skillIndex)
        ? skill.minAttempts
        : random.getInteger(skill.minAttempts);
    const verifiedCount = skill === submittedSkill ? skill.minAttempts - 1 : chosenCount;
    for (let attemptIndex = 0; attemptIndex < verifiedCount; attemptIndex += 1) {
      const isUnread = hasUnreadFeedback && attemptIndex === 0;
      const times = isUnread
        ? getRecentTimes(context, latestShift, 4 + random.getInteger(8))
        : getTimesDuring(context, random.pickItem(shifts));
      writeDecidedAttempt(context, skill, times, isUnread ? { readAt: null } : {});
    }
    if (verifiedCount > 0 || !skill.required) writeProgress(context, skill, verifiedCount);
  });

  if (submittedSkill) {
    const times = getRecentTimes(context, latestShift, 2 + studentIndex);
    const notes = 'Done on my own, with my preceptor watching.';
    writer.set('attempts', buildAttempt(student, { ...times, notes, skillId: submittedSkill.id }));
  }
  const returnedSkill = random.pickItem(requiredSkills.filter((skill) => skill !== submittedSkill));
  writeDecidedAttempt(context, returnedSkill, getTimesDuring(context, latestShift), {
    decision: 'return',
    rating: isBehindPace(context) ? 1 : 2,
    comment: 'Check two identifiers before you begin, and show me again.',
  });
}
