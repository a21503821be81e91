import { disciplineSchema } from '../schemas/program';
import { getTemplate, parseTemplateFile } from './templates';

const TRACKS = disciplineSchema.options.flatMap((discipline) =>
  parseTemplateFile(discipline).tracks.map(({ id }) => [discipline, id] as const),
);

function listDuplicates(values: string[]) {
  return values.filter((value, index) => values.indexOf(value) !== index);
}

test.each(disciplineSchema.options)('%s refers only to its own tracks', (discipline) => {
  const { tracks, competencies } = parseTemplateFile(discipline);
  const referencedIds = competencies
    .flatMap((competency) => [competency, ...competency.skills])
    .flatMap((item) => item.tracks ?? []);
  expect(tracks.map(({ id }) => id)).toEqual(expect.arrayContaining(referencedIds));
});

describe.each(TRACKS)('%s, track %s', (discipline, trackId) => {
  const template = getTemplate(discipline, trackId);
  const skills = template.competencies.flatMap((competency) => competency.skills);

  test('has at least 6 competencies and 35 skills', () => {
    expect(template.competencies.length).toBeGreaterThanOrEqual(6);
    expect(skills.length).toBeGreaterThanOrEqual(35);
  });

  test('has skills in every competency', () => {
    expect(template.competencies.filter((competency) => !competency.skills.length)).toEqual([]);
  });

  test('has no duplicate code, title or list entry', () => {
    const lists = [
      template.competencies.map(({ code }) => code),
      skills.map(({ title }) => title),
      template.track.activityTypes,
      template.ageGroups.map(({ value }) => value),
      template.credentialTypes.map(({ name }) => name),
    ];
    expect(lists.flatMap(listDuplicates)).toEqual([]);
  });

  test('offers more electives than minElectiveSkills', () => {
    const electives = skills.filter(({ required }) => !required);
    expect(electives.length).toBeGreaterThan(template.minElectiveSkills);
  });
});

test('gives radiography 36 required and 34 elective procedures, besides patient care', () => {
  const [, ...procedureGroups] = getTemplate('imaging').competencies;
  const procedures = procedureGroups.flatMap(({ skills }) => skills);
  expect(procedures.filter(({ required }) => required)).toHaveLength(36);
  expect(procedures.filter(({ required }) => !required)).toHaveLength(34);
});

test('omits a competency that belongs to another track', () => {
  const codes = getTemplate('pt', 'pta').competencies.map(({ code }) => code);
  expect(codes).toEqual(['SAF', 'EXM', 'POC', 'EXR', 'MOB', 'AGT', 'COM']);
});
