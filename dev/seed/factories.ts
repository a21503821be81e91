import { randomBytes } from 'node:crypto';

import { calculateElapsedMin } from '@domain/attendance/expiry';
import { buildOpenCheckIn } from '@domain/checkIn/record';
import type { Session } from '@domain/schedule/sessions';
import type { Lecture } from '@domain/schemas/attendance';
import type { CheckIn } from '@domain/schemas/checkIns';
import type { Evaluation } from '@domain/schemas/evaluations';
import type { User } from '@domain/schemas/members';
import type { Cohort, Program, Site } from '@domain/schemas/program';
import type { Activity, Attempt, Sbar } from '@domain/schemas/records';
import type { Rotation } from '@domain/schemas/rotations';
import type { Competency, Skill } from '@domain/schemas/skills';
import type { Credential } from '@domain/schemas/wallet';
import { HOUR_MS } from '@domain/time/dates';

import { DEMO_SITE_COORDINATES } from '../logins';

/* Valid documents with plausible defaults, for the demo seed and for tests. */

type Fields<T, Required extends keyof T> = Partial<T> & Pick<T, Required>;
type StudentRef = Pick<User, 'id' | 'programId'>;

const DEFAULT_DATE = '2027-01-04';
const DEFAULT_INSTANT = Date.parse('2027-01-04T20:00:00Z');

export function createRandomId(): string {
  return randomBytes(8).toString('hex');
}

export function buildProgram(fields: Partial<Program> = {}): Program {
  const id = fields.id ?? createRandomId();
  return {
    id,
    programId: id,
    name: 'Lakeview BSN',
    discipline: 'nursing',
    programTrack: 'rn',
    timeZone: 'America/New_York',
    terms: { evaluator: 'preceptor', rotation: 'rotation', patient: 'patient' },
    activityTypes: ['Medical-surgical', 'Pediatric', 'Simulation', 'Skills lab'],
    ageGroups: [
      { value: 'child', label: 'Child' },
      { value: 'adult', label: 'Adult' },
      { value: 'older_adult', label: 'Older adult' },
      { value: 'none', label: 'No patient' },
    ],
    credentialTypes: [
      { name: 'BLS', required: true, validityMonths: 24 },
      { name: 'TB screening', required: true, validityMonths: 12 },
      { name: 'Site badge', required: false, validityMonths: null },
    ],
    targetHours: 500,
    holidays: [],
    lateThresholdMin: 10,
    simulationLimitPercent: 25,
    dailyHourLimit: null,
    minElectiveSkills: 0,
    allowsEvidencePhotos: true,
    createdBy: 'coordinator',
    createdAt: DEFAULT_INSTANT,
    ...fields,
  };
}

export function buildUser(fields: Fields<User, 'programId' | 'role' | 'name'>): User {
  const id = fields.id ?? createRandomId();
  const { cohortId = null } = fields;
  return {
    id,
    email: `${id}@lakeview.example`,
    status: 'active',
    cohortId,
    cohortMemberships: cohortId ? [{ cohortId, startDate: '2020-01-01', endDate: null }] : [],
    studentIds: [],
    evaluatorIds: [],
    supervisedRanges: [],
    createdAt: DEFAULT_INSTANT,
    ...fields,
  };
}

export function buildCohort(fields: Fields<Cohort, 'programId' | 'startDate' | 'endDate'>): Cohort {
  return {
    id: createRandomId(),
    name: 'Spring cohort',
    targetHours: 135,
    archived: false,
    ...fields,
  };
}

export function buildSite(fields: Fields<Site, 'programId'>): Site {
  return {
    id: createRandomId(),
    name: 'Riverside General',
    type: 'clinical',
    address: '',
    ...DEMO_SITE_COORDINATES,
    radiusM: 100,
    timeZone: null,
    archived: false,
    ...fields,
  };
}

export function buildRotation(cohort: Cohort, fields: Fields<Rotation, 'siteId'>): Rotation {
  return {
    id: createRandomId(),
    programId: cohort.programId,
    name: 'Medical-Surgical I',
    cohortId: cohort.id,
    evaluatorIds: [],
    placements: null,
    studentIds: [],
    startDate: cohort.startDate,
    endDate: cohort.endDate,
    weekdays: [0, 1, 2, 3, 4, 5, 6],
    dailyStart: '08:00',
    dailyEnd: '15:30',
    cancelledDates: [],
    archived: false,
    ...fields,
  };
}

export function buildLecture(
  cohort: Cohort,
  fields: Fields<Lecture, 'siteId' | 'startsAt'>,
): Lecture {
  return {
    id: createRandomId(),
    programId: cohort.programId,
    title: 'Pharmacology',
    cohortId: cohort.id,
    endsAt: fields.startsAt + HOUR_MS,
    cancelled: false,
    seriesId: null,
    ...fields,
  };
}

export function buildCompetency(fields: Fields<Competency, 'programId'>): Competency {
  return {
    id: createRandomId(),
    code: 'MED',
    title: 'Medication safety',
    referenceCode: '',
    order: 0,
    archived: false,
    ...fields,
  };
}

export function buildSkill(competency: Competency, fields: Partial<Skill> = {}): Skill {
  return {
    id: createRandomId(),
    programId: competency.programId,
    competencyId: competency.id,
    title: 'IV insertion',
    required: true,
    minAttempts: 2,
    clinicalOnly: false,
    order: 0,
    archived: false,
    ...fields,
  };
}

function buildStudentFields(student: StudentRef): Pick<Attempt, 'id' | 'programId' | 'studentId'> {
  return { id: createRandomId(), programId: student.programId, studentId: student.id };
}

/** By default: closed, unflagged, and exactly as long as the session. */
export function buildCheckIn(
  student: StudentRef,
  session: Session,
  site: Site,
  fields: Partial<CheckIn> = {},
): CheckIn {
  const { inAt = session.startsAt, flags = [], status = 'closed' } = fields;
  const hasCheckOut = status !== 'open' && status !== 'auto_closed';
  const { outAt = hasCheckOut ? session.endsAt : null } = fields;
  return {
    ...buildOpenCheckIn({ id: createRandomId(), student, session, site, inAt, receivedAt: inAt }),
    outAt,
    outReceivedAt: outAt,
    inLat: site.lat,
    inLng: site.lng,
    accuracyM: 20,
    distanceM: 30,
    outDistanceM: outAt === null ? null : 30,
    flagged: flags.length > 0,
    durationMin: outAt === null ? null : calculateElapsedMin(inAt, outAt),
    status,
    ...fields,
  };
}

const SUBMITTED_FORM = {
  date: DEFAULT_DATE,
  status: 'submitted',
  mutationId: 'initial',
  updatedAt: DEFAULT_INSTANT,
  submittedAt: DEFAULT_INSTANT,
} as const;

export function buildActivity(student: StudentRef, fields: Fields<Activity, 'siteId'>): Activity {
  return {
    ...buildStudentFields(student),
    ...SUBMITTED_FORM,
    type: 'Medical-surgical',
    ageGroup: 'adult',
    notes: 'Morning assessments and medication pass for two post-operative patients.',
    skillIds: [],
    ...fields,
  };
}

export function buildAttempt(student: StudentRef, fields: Fields<Attempt, 'skillId'>): Attempt {
  return {
    ...buildStudentFields(student),
    ...SUBMITTED_FORM,
    setting: 'clinical',
    notes: '',
    evidencePath: null,
    ...fields,
  };
}

export function buildSbar(student: StudentRef, fields: Partial<Sbar> = {}): Sbar {
  return {
    ...buildStudentFields(student),
    ...SUBMITTED_FORM,
    assignmentId: null,
    assignmentTitle: 'General SBAR',
    situation: 'Post-operative day 1 after a hip replacement, with pain of 8 out of 10.',
    background: 'Hypertension and type 2 diabetes. The last analgesic was five hours ago.',
    assessment: 'Vital signs are stable. The dressing is dry, and distal pulses are present.',
    recommendation: 'Give the ordered analgesic now, and reassess in 30 minutes.',
    ...fields,
  };
}

export function buildEvaluation(
  student: StudentRef,
  evaluator: Pick<User, 'id' | 'name'>,
  fields: Partial<Evaluation> = {},
): Evaluation {
  return {
    ...buildStudentFields(student),
    targetType: 'general',
    targetId: null,
    targetTitle: 'General feedback',
    evaluatorId: evaluator.id,
    evaluatorName: evaluator.name,
    decision: null,
    rating: null,
    comment: 'Clear and calm with patients this week.',
    isFeedback: true,
    reopened: false,
    date: DEFAULT_DATE,
    skillIds: [],
    setting: null,
    ageGroup: null,
    activityType: null,
    createdAt: DEFAULT_INSTANT,
    readAt: null,
    ...fields,
  };
}

export function buildCredential(student: StudentRef, fields: Partial<Credential> = {}): Credential {
  return {
    ...buildStudentFields(student),
    type: 'BLS',
    issuer: 'Heart association',
    number: '',
    issuedOn: null,
    expiresOn: null,
    filePaths: [],
    mutationId: 'initial',
    updatedAt: DEFAULT_INSTANT,
    ...fields,
  };
}
