import { buildCompetency, buildSkill } from '@dev/seed/factories';

import type { StudentSkill } from '../schemas/skills';
import {
  countCompetencyProgress,
  filterSkillItems,
  listSkillItems,
  type SkillItem,
} from './skillItems';

const medication = buildCompetency({ programId: 'program', order: 0 });
const assessment = buildCompetency({
  programId: 'program',
  code: 'ASM',
  title: 'Assessment',
  order: 1,
});
const skills = [
  buildSkill(assessment, { id: 'vitals', title: 'Vital signs' }),
  buildSkill(medication, { id: 'blood', title: 'Blood transfusion', required: false, order: 2 }),
  buildSkill(medication, { id: 'pump', title: 'Infusion pump', required: false, order: 1 }),
  buildSkill(medication, { id: 'oral', title: 'Oral medications', order: 0 }),
  buildSkill(medication, { id: 'archived', archived: true, order: 3 }),
];

function buildRecord(skillId: string, fields: Partial<StudentSkill>): StudentSkill {
  const identity = { id: skillId, programId: 'program', studentId: 'student', skillId };
  return { ...identity, optedIn: false, verifiedCount: 0, status: 'not_started', ...fields };
}

const items = listSkillItems([assessment, medication], skills, [
  buildRecord('oral', { verifiedCount: 2, status: 'complete' }),
  buildRecord('pump', { optedIn: true }),
]);
const listIds = (listed: SkillItem[]) => listed.map(({ skill }) => skill.id);

test('orders by competency, then by skill, and omits archived skills', () => {
  expect(listIds(items)).toEqual(['oral', 'pump', 'blood', 'vitals']);
});

test('counts a competency’s required and opted-in skills', () => {
  expect(countCompetencyProgress(items, medication.id)).toEqual({
    completedCount: 1,
    requiredCount: 2,
  });
});

test.each([
  ['to_do', ['pump', 'vitals']],
  ['complete', ['oral']],
  ['optional', ['pump', 'blood']],
] as const)('filters by %s', (filter, expected) => {
  expect(listIds(filterSkillItems(items, filter, ''))).toEqual(expected);
});

test('searches the competency’s code', () => {
  expect(listIds(filterSkillItems(items, 'all', 'asm'))).toEqual(['vitals']);
});
