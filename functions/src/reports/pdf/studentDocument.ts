import type { Content, TDocumentDefinitions } from 'pdfmake/interfaces';

import { calculateHourTotals } from '@domain/attendance/hours';
import { groupBy, indexById, sumBy } from '@domain/data/lists';
import {
  REQUIRED_SKILLS_DEFINITION,
  SKILL_COMPLETION_DEFINITION,
  VERIFIED_HOURS_DEFINITION,
} from '@domain/reports/definitions';
import type { HeadlineFigure } from '@domain/reports/figures';
import {
  calculateProgressFromCounts,
  countVerifiedAttempts,
  listSkillGroups,
  type StudentSkillCounts,
} from '@domain/reports/skillCounts';
import type { CheckIn } from '@domain/schemas/checkIns';
import { RATING_LABELS } from '@domain/schemas/evaluations';
import type { Actor } from '@domain/schemas/fields';
import { SITE_TYPE_LABELS } from '@domain/schemas/program';
import type { Skill } from '@domain/schemas/skills';
import { getSkillStatus } from '@domain/skills/progress';
import { formatCount } from '@domain/text';
import {
  formatDate,
  formatDuration,
  formatHours,
  formatTime,
  formatTimeRange,
} from '@domain/time/format';
import { getLocalDate } from '@domain/time/zonedTime';

import type { StudentRecord } from '../loadStudentRecord';
import { formatPrintableName } from './fontRuns';
import {
  buildDefinitions,
  buildDocument,
  buildFigureCards,
  buildSectionTitle,
  type ExportContext,
} from './page';
import { buildEmptyText, buildTable, buildTotalRow, type Cell, type TableColumn } from './table';
import { COLORS } from './theme';

const CHECK_IN_COLUMNS: TableColumn[] = [
  { title: 'Date', width: 60 },
  { title: 'Session and site', width: 162 },
  { title: 'Time', width: 92 },
  { title: 'Duration', width: 62 },
  { title: 'Verified by', width: 108 },
];

const ATTEMPT_COLUMNS: TableColumn[] = [
  { title: 'Skill', width: 190 },
  { title: 'Date', width: 64 },
  { title: 'Setting', width: 60 },
  { title: 'Rating', width: 62 },
  { title: 'Verified by', width: 108 },
];

type NameFormatter = (verifier: Actor) => string;

function buildCaptionedCell(text: string, caption: string, color = COLORS.secondary): Cell {
  return { text: [text, { text: `\n${caption}`, style: 'caption', color }] };
}

function buildVerifierCell(name: string, instant: number, timeZone: string): Cell {
  const date = formatDate(getLocalDate(instant, timeZone), 'full');
  return buildCaptionedCell(name, `${date}, ${formatTime(instant, timeZone)}`);
}

function buildCheckInRow(checkIn: CheckIn, formatName: NameFormatter): Cell[] {
  const { timeZone, inAt, outAt, decidedBy, decidedAt, recordedBy } = checkIn;
  const times = formatTimeRange(inAt, outAt ?? inAt, timeZone);
  const site = `${checkIn.siteName} · ${SITE_TYPE_LABELS[checkIn.siteType]}`;
  return [
    formatDate(checkIn.date, 'full'),
    buildCaptionedCell(checkIn.sessionName, site),
    recordedBy ? buildCaptionedCell(times, `Recorded by ${recordedBy.name}`) : times,
    formatDuration(checkIn.durationMin ?? 0),
    decidedBy && decidedAt ? buildVerifierCell(formatName(decidedBy), decidedAt, timeZone) : '–',
  ];
}

function buildCheckInTable(checkIns: readonly CheckIn[], formatName: NameFormatter): Content {
  if (checkIns.length === 0) return buildEmptyText('None has been verified yet.');
  const totalMinutes = sumBy(checkIns, ({ durationMin }) => durationMin ?? 0);
  const totalRow = buildTotalRow(['Total', '', '', `${formatHours(totalMinutes)} h`, '']);
  const rows = checkIns.map((checkIn) => buildCheckInRow(checkIn, formatName));
  return buildTable(CHECK_IN_COLUMNS, [...rows, totalRow]);
}

function buildSkillCell(skill: Skill, competencyCode: string, verifiedCount: number): Cell {
  const isComplete = getSkillStatus(skill, verifiedCount) === 'complete';
  const caption = [
    competencyCode,
    `${isComplete ? 'Complete' : 'In progress'}, ${verifiedCount} of ${skill.minAttempts}`,
    ...(skill.clinicalOnly ? ['Clinical only'] : []),
    ...(skill.archived ? ['Archived'] : []),
  ].join(' · ');
  return buildCaptionedCell(skill.title, caption, isComplete ? COLORS.success : COLORS.secondary);
}

function buildAttemptTable(
  record: StudentRecord,
  { verifiedCounts }: StudentSkillCounts,
  formatName: NameFormatter,
): Content {
  const evaluationsBySkillId = groupBy(record.attemptEvaluations, ({ skillIds }) => skillIds[0]);
  const rows = listSkillGroups(record).flatMap(({ competency, skills }) =>
    skills.flatMap((skill) =>
      (evaluationsBySkillId.get(skill.id) ?? []).map((evaluation) => [
        buildSkillCell(skill, competency.code, verifiedCounts.get(skill.id) ?? 0),
        formatDate(evaluation.date, 'full'),
        evaluation.setting ? SITE_TYPE_LABELS[evaluation.setting] : '–',
        evaluation.rating ? RATING_LABELS[evaluation.rating] : '–',
        buildVerifierCell(
          formatName({ id: evaluation.evaluatorId, name: evaluation.evaluatorName }),
          evaluation.createdAt,
          record.program.timeZone,
        ),
      ]),
    ),
  );
  if (rows.length === 0) return buildEmptyText('None has been verified yet.');
  return buildTable(ATTEMPT_COLUMNS, rows);
}

function listFigures(
  record: StudentRecord,
  skillCounts: StudentSkillCounts,
  now: number,
): HeadlineFigure[] {
  const hours = calculateHourTotals(record.checkIns, new Set(), now);
  const { clinical, lab, simulation, classroom } = hours.verifiedMinutesBySiteType;
  const { minElectiveSkills } = record.program;
  const progress = calculateProgressFromCounts(record.skills, skillCounts, minElectiveSkills);
  return [
    {
      title: 'Verified hours',
      value: formatHours(hours.verifiedMinutes),
      caption: `${formatHours(clinical)} clinical · ${formatHours(lab)} lab · ${formatHours(simulation)} simulation`,
    },
    {
      title: 'Classroom hours',
      value: formatHours(classroom),
      caption: 'Not part of verified hours',
    },
    {
      title: 'Required skills complete',
      value: `${progress.completedCount} of ${progress.requiredCount}`,
      caption: formatCount(record.attemptEvaluations.length, 'verified attempt'),
    },
  ];
}

export function buildStudentDocument(
  record: StudentRecord,
  context: ExportContext,
): TDocumentDefinitions {
  const { program, student, cohorts, checkIns } = record;
  const skillCounts = {
    optedInSkillIds: record.optedInSkillIds,
    verifiedCounts: countVerifiedAttempts(record.attemptEvaluations, indexById(record.skills)),
  };
  const formatName: NameFormatter = ({ id, name }) =>
    formatPrintableName({ name, email: record.verifierEmails.get(id) ?? '' }, context.findFont);
  const subject = formatPrintableName(student, context.findFont);
  const details = [
    { label: 'Student', value: subject },
    { label: 'Cohort', value: cohorts.map(({ name }) => name).join(', ') || '–' },
  ];
  const content = [
    buildFigureCards(listFigures(record, skillCounts, context.now)),
    buildSectionTitle('Verified shifts'),
    buildCheckInTable(
      checkIns.filter(({ siteType }) => siteType !== 'classroom'),
      formatName,
    ),
    buildSectionTitle('Verified skill attempts'),
    buildAttemptTable(record, skillCounts, formatName),
    buildSectionTitle('Verified classroom time'),
    buildCheckInTable(
      checkIns.filter(({ siteType }) => siteType === 'classroom'),
      formatName,
    ),
    buildDefinitions([
      VERIFIED_HOURS_DEFINITION,
      SKILL_COMPLETION_DEFINITION,
      REQUIRED_SKILLS_DEFINITION,
    ]),
  ];
  const heading = { program, title: 'Student clinical record', subject, details };
  return buildDocument(heading, content, context);
}
