import { sumBy } from '../data/lists';
import { RefusalError } from '../refusals/refusal';
import type { Discipline } from '../schemas/program';
import { formatCount } from '../text';
import dental from './dental.json';
import imaging from './imaging.json';
import nursing from './nursing.json';
import ot from './ot.json';
import pt from './pt.json';
import respiratory from './respiratory.json';
import { type TemplateFile, templateFileSchema, type Track } from './templateSchema';

const TEMPLATE_FILES: Record<Discipline, unknown> = {
  nursing,
  dental,
  respiratory,
  imaging,
  pt,
  ot,
};

/** A discipline's template, reduced to one track. */
export type Template = Omit<TemplateFile, 'tracks'> & { track: Track };

export function parseTemplateFile(discipline: Discipline): TemplateFile {
  return templateFileSchema.parse(TEMPLATE_FILES[discipline]);
}

/** Without `trackId`, returns the discipline's default track. */
export function getTemplate(discipline: Discipline, trackId?: string | null): Template {
  const { tracks, competencies, ...settings } = parseTemplateFile(discipline);
  const track = trackId ? tracks.find(({ id }) => id === trackId) : tracks[0];
  if (!track) {
    const trackIds = tracks.map(({ id }) => id).join(' or ');
    throw new RefusalError(
      'invalid_input',
      `programTrack must be ${trackIds} for ${discipline}, received ${trackId}`,
    );
  }
  const isInTrack = (item: { tracks?: string[] }): boolean =>
    item.tracks?.includes(track.id) ?? true;
  return {
    ...settings,
    track,
    competencies: competencies
      .filter(isInTrack)
      .map((competency) => ({ ...competency, skills: competency.skills.filter(isInTrack) })),
  };
}

/** "9 competencies · 54 skills". */
export function formatTemplateSize({ competencies }: Template, separator = ' · '): string {
  const skillCount = sumBy(competencies, ({ skills }) => skills.length);
  return [formatCount(competencies.length, 'competency'), formatCount(skillCount, 'skill')].join(
    separator,
  );
}
