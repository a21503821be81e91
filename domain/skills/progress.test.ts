import { buildCompetency, buildSkill } from '@dev/seed/factories';

import type { Skill, StudentSkill } from '../schemas/skills';
import { calculateSkillProgress, countsTowardSkill, getSkillStatus } from './progress';

const competency = buildCompetency({ programId: 'program' });
const required = buildSkill(competency);
const buildElective = () => buildSkill(competency, { required: false });

function buildRecord(skill: Skill, status: StudentSkill['status'], optedIn = false) {
  return { skillId: skill.id, status, optedIn };
}

describe('getSkillStatus', () => {
  test.each([
    [0, 'not_started'],
    [2, 'in_progress'],
    [3, 'complete'],
    [4, 'complete'],
  ])('with minAttempts 3 and verifiedCount %i is %s', (verifiedCount, expected) => {
    expect(getSkillStatus({ ...required, minAttempts: 3 }, verifiedCount)).toBe(expected);
  });

  test('completes a skill with 2 verified attempts when minAttempts is lowered to 2', () => {
    expect(getSkillStatus({ ...required, minAttempts: 2 }, 2)).toBe('complete');
  });
});

test.each([
  [true, 'clinical', true],
  [true, 'lab', false],
  [true, 'simulation', false],
  [false, 'lab', true],
] as const)(
  'countsTowardSkill with clinicalOnly %s in %s is %s',
  (clinicalOnly, setting, expected) => {
    expect(countsTowardSkill({ ...required, clinicalOnly }, setting)).toBe(expected);
  },
);

describe('calculateSkillProgress', () => {
  test('adds opted-in electives to the required skills', () => {
    const [chosen, other] = [buildElective(), buildElective()];
    const records = [buildRecord(required, 'complete'), buildRecord(chosen, 'in_progress', true)];
    expect(calculateSkillProgress([required, chosen, other], records, 0)).toEqual({
      requiredCount: 2,
      completedCount: 1,
      inProgressCount: 1,
      requiredElectiveCount: 1,
      completedElectiveCount: 0,
    });
  });

  test('uses minElectiveSkills when it exceeds the opted-in count', () => {
    const skills = [required, buildElective(), buildElective(), buildElective()];
    expect(calculateSkillProgress(skills, [], 2).requiredCount).toBe(3);
  });

  test('caps minElectiveSkills at the number of electives', () => {
    expect(calculateSkillProgress([buildElective()], [], 5).requiredCount).toBe(1);
  });

  test('counts completed electives without an opt-in only up to minElectiveSkills', () => {
    const electives = [buildElective(), buildElective()];
    const records = electives.map((skill) => buildRecord(skill, 'complete'));
    expect(calculateSkillProgress(electives, records, 1).completedCount).toBe(1);
  });

  test('omits an archived skill', () => {
    const skills = [{ ...required, archived: true }];
    expect(calculateSkillProgress(skills, [buildRecord(required, 'complete')], 0)).toMatchObject({
      requiredCount: 0,
      completedCount: 0,
    });
  });
});
