import type { Program } from '../schemas/program';
import type { Competency, Skill } from '../schemas/skills';
import type { Template } from '../templates/templates';

const DEFAULT_LATE_THRESHOLD_MIN = 10;

type ProgramIdentity = Pick<
  Program,
  'id' | 'name' | 'discipline' | 'timeZone' | 'createdBy' | 'createdAt'
>;

export interface Curriculum {
  competencies: Competency[];
  skills: Skill[];
}

/** A blank program keeps the discipline's terms, lists and limits, and has no skills. */
export function clearCompetencies(template: Template): Template {
  return { ...template, competencies: [], minElectiveSkills: 0 };
}

export function buildNewProgram(identity: ProgramIdentity, template: Template): Program {
  const { track, competencies: _competencies, ...settings } = template;
  return {
    ...identity,
    ...settings,
    programId: identity.id,
    programTrack: track.id,
    terms: track.terms,
    activityTypes: track.activityTypes,
    targetHours: track.targetHours,
    holidays: [],
    lateThresholdMin: DEFAULT_LATE_THRESHOLD_MIN,
    allowsEvidencePhotos: true,
  };
}

export function buildCurriculum(
  programId: string,
  template: Template,
  createId: () => string,
): Curriculum {
  const curriculum: Curriculum = { competencies: [], skills: [] };
  const common = { programId, archived: false };
  for (const [order, { code, title, skills }] of template.competencies.entries()) {
    const id = createId();
    curriculum.competencies.push({ ...common, id, code, title, referenceCode: '', order });
    for (const [skillOrder, { tracks: _tracks, ...skill }] of skills.entries()) {
      const keys = { id: createId(), competencyId: id, order: skillOrder };
      curriculum.skills.push({ ...common, ...skill, ...keys });
    }
  }
  return curriculum;
}
