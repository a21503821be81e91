import type { Content, TDocumentDefinitions } from 'pdfmake/interfaces';

import { listCharts } from '@domain/reports/charts';
import { listReportDefinitions } from '@domain/reports/definitions';
import {
  calculateCompletionRate,
  formatSkillCounts,
  listHeadlineFigures,
  STUDENT_STATUS_LABELS,
} from '@domain/reports/figures';
import type {
  Report,
  ReportFigures,
  ReportFilters,
  StudentRow,
} from '@domain/reports/reportSchema';
import type { ReportSource } from '@domain/reports/studentRecords';
import { formatCount, formatNumber, formatPercent } from '@domain/text';
import { formatDate, formatDateRange, formatHours } from '@domain/time/format';

import { buildChartGrid } from './charts';
import { formatPrintableName } from './fontRuns';
import type { FontFinder } from './fonts';
import {
  buildDefinitions,
  buildDocument,
  buildFigureCards,
  buildSectionTitle,
  type ExportContext,
} from './page';
import { buildEmptyText, buildTable, buildTotalRow, type TableColumn } from './table';
import { COLORS } from './theme';

const STUDENT_COLUMNS: TableColumn[] = [
  { title: 'Student', width: 158 },
  { title: 'Verified hours', width: 46, isNumeric: true },
  { title: 'Pending hours', width: 42, isNumeric: true },
  { title: 'Classroom hours', width: 46, isNumeric: true },
  { title: 'Attendance', width: 50, isNumeric: true },
  { title: 'Skills completed', width: 68, isNumeric: true },
  { title: 'Status', width: 58, isNumeric: true },
];

const COMPETENCY_COLUMNS: TableColumn[] = [
  { title: 'Competency', width: 150 },
  { title: 'Reference', width: 62 },
  { title: 'Skills completed', width: 78, isNumeric: true },
  { title: 'Completion', width: 50, isNumeric: true },
  { title: 'Verified attempts', width: 44, isNumeric: true },
  { title: 'Verified activities', width: 44, isNumeric: true },
  { title: 'Average rating', width: 40, isNumeric: true },
];

const STATUS_COLORS: Record<StudentRow['status'], string> = {
  on_track: COLORS.success,
  behind_pace: COLORS.warning,
  left: COLORS.secondary,
};

function formatFigures(figures: ReportFigures): string[] {
  return [
    formatHours(figures.verifiedMinutes),
    formatHours(figures.pendingMinutes),
    formatHours(figures.verifiedMinutesBySiteType.classroom),
    formatPercent(figures.attendanceRate),
    formatSkillCounts(figures),
  ];
}

function buildStudentTable({ students, totals }: Report, findFont: FontFinder): Content {
  if (students.length === 0) return buildEmptyText('No students have joined this cohort.');
  const rows = students.map((row) => [
    formatPrintableName(row, findFont),
    ...formatFigures(row),
    { text: STUDENT_STATUS_LABELS[row.status], color: STATUS_COLORS[row.status] },
  ]);
  const totalLabel = `Total, ${formatCount(students.length, 'student')}`;
  const totalRow = buildTotalRow([totalLabel, ...formatFigures(totals), '']);
  return buildTable(STUDENT_COLUMNS, [...rows, totalRow]);
}

function buildCompetencyTable({ competencies }: Report): Content {
  if (competencies.length === 0) return buildEmptyText('The program has no competencies.');
  const rows = competencies.map((competency) => [
    `${competency.code} · ${competency.title}`,
    competency.referenceCode || '–',
    formatSkillCounts(competency),
    formatPercent(calculateCompletionRate(competency)),
    formatNumber(competency.attemptCount),
    formatNumber(competency.activityCount),
    competency.averageRating?.toFixed(1) ?? '–',
  ]);
  return buildTable(COMPETENCY_COLUMNS, rows);
}

export function buildCohortDocument(
  { program, cohort, competencies }: ReportSource,
  filters: ReportFilters,
  report: Report,
  context: ExportContext,
): TDocumentDefinitions {
  const competency = competencies.find(({ id }) => id === filters.competencyId);
  const target = report.targetHours ? `\nTarget: ${formatNumber(report.targetHours)} h each` : '';
  const startDate = formatDate(filters.startDate, 'full');
  const endDate = formatDate(filters.endDate, 'full');
  const heading = {
    program,
    title: 'Clinical evidence report',
    subject: `${cohort.name} · ${formatDateRange(filters)}`,
    details: [
      { label: 'Cohort', value: `${cohort.name}${target}` },
      { label: 'Dates', value: `${startDate} to\n${endDate}` },
      { label: 'Competency', value: competency?.title ?? 'All competencies' },
    ],
  };
  const content = [
    buildFigureCards(listHeadlineFigures(report)),
    buildChartGrid(listCharts(report, program.terms)),
    buildSectionTitle('Students'),
    buildStudentTable(report, context.findFont),
    buildSectionTitle('Evidence by competency'),
    buildCompetencyTable(report),
    buildDefinitions(listReportDefinitions(program)),
  ];
  return buildDocument(heading, content, context);
}
