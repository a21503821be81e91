import type { Role } from '@domain/schemas/members';
import type { Database } from '@functions/core/database';

import type { TestDemoProgram } from './demoProgram';

export const ROLES: Role[] = ['student', 'evaluator', 'coordinator'];

const SETTINGS_SECTIONS = [
  'general',
  'terms',
  'holidays',
  'limits',
  'skills',
  'activities',
  'ages',
  'credentials',
];

async function findRecordIds(
  database: Database,
  { program, student, rotation, lectures }: TestDemoProgram,
) {
  async function findId(
    collection: 'checkins' | 'attempts' | 'activities' | 'sbar' | 'credentials',
    ...filters: [string, unknown][]
  ) {
    const where = [['programId', program.id], ...filters].map(([field, value]) => [
      field,
      '==',
      value,
    ]);
    const [document] = await database.list({ collection, where: where as never, limit: 1 });
    return document.id;
  }
  return {
    verifiedCheckIn: await findId('checkins', ['studentId', student.id], ['status', 'verified']),
    closedCheckIn: await findId('checkins', ['studentId', student.id], ['status', 'closed']),
    flaggedCheckIn: await findId('checkins', ['flagged', true], ['rotationId', rotation.id]),
    attempt: await findId('attempts', ['studentId', student.id], ['status', 'submitted']),
    activity: await findId('activities', ['studentId', student.id]),
    sbar: await findId('sbar', ['studentId', student.id]),
    credential: await findId('credentials', ['studentId', student.id], ['type', 'BLS']),
    pastLecture: lectures.filter(({ endsAt }) => endsAt < Date.now()).at(-2)?.id,
  };
}

/** A URL for every screen that each role can open in the demo program, by a name for the screen. */
export async function listScreenPaths(database: Database, demo: TestDemoProgram) {
  const { student, evaluator, cohort, rotation, site, skills } = demo;
  const ids = await findRecordIds(database, demo);
  const { id: skillId, competencyId } = skills.filter(({ required }) => required)[3];
  const keepPaths = (...paths: string[]) => Object.fromEntries(paths.map((path) => [path, path]));

  const shared = {
    home: '',
    ...keepPaths('you', 'sync'),
    'check-in-detail': `check-ins/${ids.verifiedCheckIn}`,
    credential: `credentials/${student.id}/${ids.credential}`,
  };
  const educator = {
    ...shared,
    ...keepPaths('review', 'verify', 'today', 'lectures', 'sign-off'),
    'lecture-roster': `lectures/${ids.pastLecture}`,
    'evaluate-attempt': `evaluate/attempt/${ids.attempt}`,
    'evaluate-check-in': `evaluate/checkin/${ids.flaggedCheckIn}`,
    'evaluate-sbar': `evaluate/sbar/${ids.sbar}`,
    'write-feedback': `students/${student.id}/feedback`,
    ...Object.fromEntries(
      ['hours', 'attendance', 'skills', 'wallet', 'history'].map((section) => [
        `student-${section}`,
        `students/${student.id}?section=${section}`,
      ]),
    ),
  };
  return {
    student: {
      ...shared,
      ...keepPaths(
        'logbook',
        'skills',
        'wallet',
        'check-in',
        'schedule',
        'feedback',
        'threads',
        'reminders',
        'activity',
        'attempt',
        'sbar',
      ),
      'logbook-activities': 'logbook?section=activities',
      'logbook-sbar': 'logbook?section=sbar',
      'activity-verified': `activity?activityId=${ids.activity}`,
      'sbar-reviewed': `sbar?sbarId=${ids.sbar}`,
      skill: `skills/${skillId}`,
      correction: `correction?checkInId=${ids.closedCheckIn}`,
      thread: `threads/${evaluator.id}`,
      'reminder-form': 'reminders/edit',
      'credential-form': 'wallet/edit',
    },
    evaluator: { ...educator, ...keepPaths('students', 'chat'), thread: `threads/${student.id}` },
    coordinator: {
      ...educator,
      ...keepPaths(
        'people',
        'setup',
        'reports',
        'sites',
        'cohorts',
        'rotations',
        'competencies',
        'invites',
        'settings',
        'credentials',
        'audit-log',
        'threads',
      ),
      ...keepPaths('needs-attention', 'skills-matrix', 'sbar-assignments', 'roster-import'),
      ...keepPaths(
        'lecture-form',
        'invite-form',
        'cohort-form',
        'competency-form',
        'holiday-form',
        'credential-type-form',
        'sbar-assignment-form',
      ),
      ...Object.fromEntries(
        SETTINGS_SECTIONS.map((section) => [`settings-${section}`, `settings/${section}`]),
      ),
      member: `people/${student.id}`,
      competency: `competencies/${competencyId}`,
      'site-form': `site-form?siteId=${site.id}`,
      'skill-form': `skill-form?skillId=${skillId}`,
      'rotation-form': `rotation-form?rotationId=${rotation.id}`,
      'sbar-assignment': `sbar-assignments/${cohort.id}`,
    },
  } satisfies Record<Role, Record<string, string>>;
}
