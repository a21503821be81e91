import {
  buildActivity,
  buildAttempt,
  buildEvaluation,
  buildSbar,
  buildSkill,
} from '@dev/seed/factories';
import { movePositionNorth } from '@dev/settings';
import { HOUR_MS, MINUTE_MS } from '@domain/time/dates';
import { submitEvaluationsHandler } from '@functions/handlers';

import { createCurrentProgram, database } from '../e2e/fixtures';
import { callHandler } from '../support/handlers';
import {
  addStudents,
  buildShift,
  saveCheckIns,
  saveCorrectedCheckIn,
} from '../support/reviewScenario';
import { getDateFromToday, saveDocuments } from '../support/testProgram';

const LONG_NAME = 'Maria Guadalupe Fernández de Córdoba y Villavicencio-Almeida';

/** A group with one item of every type, and a week of shifts. */
export async function createQueue() {
  const testProgram = await createCurrentProgram();
  const { student, evaluator, skill, competency, site } = testProgram;
  const names = [
    'Jon Tran',
    'An Nguyễn',
    'Lena Kim',
    'Sam Bell',
    'Priya Shah',
    'Tom Ortiz',
    LONG_NAME,
  ];
  const [jon, an, lena, sam, , , maria] = await addStudents(database, testProgram, names);
  const date = getDateFromToday(-1);
  const shifts = [student, lena, sam].flatMap((member) =>
    [-4, -3, -2, -1].map((day) =>
      buildShift({ ...testProgram, student: member }, getDateFromToday(day)),
    ),
  );
  shifts[5].receivedAt += 3 * HOUR_MS;
  const flagged = buildShift({ ...testProgram, student: jon }, getDateFromToday(-3), {
    flags: ['out_of_radius'],
    flagReason: 'Floated to the outpatient building for the morning.',
    distanceM: 800,
    inLat: movePositionNorth(site, 800).lat,
  });
  await saveCheckIns(database, ...shifts, flagged);
  await saveCorrectedCheckIn(
    database,
    buildShift({ ...testProgram, student: an }, getDateFromToday(-3), { status: 'auto_closed' }),
  );
  const getFormFields = (ageMin: number) => ({
    date,
    submittedAt: Date.now() - ageMin * MINUTE_MS,
  });
  const earlierAttempt = buildAttempt(student, { skillId: skill.id, ...getFormFields(5000) });
  const attempt = buildAttempt(student, { skillId: skill.id, ...getFormFields(200) });
  const sbar = buildSbar(lena, getFormFields(130));
  await saveDocuments(database, 'skills', buildSkill(competency, { title: 'Insulin injection' }));
  await saveDocuments(database, 'attempts', earlierAttempt, attempt);
  await saveDocuments(database, 'sbar', sbar);
  await saveDocuments(
    database,
    'activities',
    buildActivity(maria, { siteId: site.id, skillIds: [skill.id], ...getFormFields(40) }),
  );
  await saveDocuments(
    database,
    'evaluations',
    buildEvaluation(lena, evaluator, {
      targetType: 'sbar',
      targetId: sbar.id,
      decision: 'return',
      rating: 2,
      comment: 'Add the latest vital signs to your assessment.',
    }),
  );
  const decision = { targetType: 'attempt', decision: 'verify', rating: 3 } as const;
  await callHandler(
    submitEvaluationsHandler,
    { database, caller: evaluator },
    {
      evaluations: [
        {
          id: earlierAttempt.id,
          targetId: earlierAttempt.id,
          ...decision,
          comment: 'Steady hands.',
        },
      ],
    },
  );
  return { ...testProgram, earlierAttempt, shifts };
}
