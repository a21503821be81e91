import { act, fireEventAsync, screen, waitFor } from '@testing-library/react-native';

import { buildAttempt, buildEvaluation, buildSkill } from '@dev/seed/factories';
import { getStudentSkillId } from '@domain/schemas/skills';
import { enterText, pressButton } from '@tests/phone/interactions';
import { renderApp } from '@tests/phone/renderApp';
import { InMemoryDatabase } from '@tests/support/InMemoryDatabase';
import { createTestProgram, saveDocuments } from '@tests/support/testProgram';

const OPT_IN_LABEL = 'Required for me: Blood transfusion';

async function createFixture() {
  const database = new InMemoryDatabase();
  const testProgram = await createTestProgram(database);
  const { student, evaluator, competency, skill } = testProgram;
  const elective = buildSkill(competency, { title: 'Blood transfusion', required: false });
  const attempt = buildAttempt(student, { skillId: skill.id, status: 'verified' });
  await saveDocuments(database, 'skills', elective);
  await saveDocuments(database, 'attempts', attempt);
  return {
    ...testProgram,
    database,
    elective,
    evaluation: buildEvaluation(student, evaluator, {
      targetType: 'attempt',
      targetId: attempt.id,
      targetTitle: skill.title,
      skillIds: [skill.id],
      decision: 'verify',
      rating: 3,
      comment: 'Anchor the vein first.',
    }),
    openPath: (path: string, isOffline = false) =>
      renderApp({ database, user: student, path, settings: { isOffline } }),
  };
}

describe('Skills', () => {
  test('counts a completed optional skill as chosen', async () => {
    const { database, program, student, competency, elective, openPath } = await createFixture();
    await saveDocuments(database, 'programs', { ...program, minElectiveSkills: 2 });
    await saveDocuments(database, 'skills', buildSkill(competency, { required: false }));
    await saveDocuments(database, 'studentSkills', {
      id: getStudentSkillId(student.id, elective.id),
      programId: program.id,
      studentId: student.id,
      skillId: elective.id,
      optedIn: false,
      verifiedCount: elective.minAttempts,
      status: 'complete',
    });
    await openPath('skills');
    expect(await screen.findByText(/^Choose 1 more/)).toBeVisible();
  });

  test('applies an offline opt-in at once, and sends it on reconnect', async () => {
    const { database, student, elective, openPath } = await createFixture();
    const { updateSettings } = await openPath('skills');
    await screen.findByText('0 of 1 required');
    await updateSettings({ isOffline: true });
    await fireEventAsync(screen.getByLabelText(OPT_IN_LABEL), 'valueChange', true);
    await screen.findByText('0 of 2 required');
    await updateSettings({ isOffline: false });
    const id = getStudentSkillId(student.id, elective.id);
    await waitFor(async () =>
      expect(await database.get('studentSkills', id)).toMatchObject({ optedIn: true }),
    );
  });

  test.each(['list', 'detail'])(
    'explains a refused opt-in on the %s screen',
    async (screenName) => {
      const { database, elective, openPath } = await createFixture();
      const { updateSettings } = await openPath(
        screenName === 'list' ? 'skills' : `skills/${elective.id}`,
      );
      const optInSwitch = await screen.findByLabelText(OPT_IN_LABEL);
      await updateSettings({ isOffline: true });
      await fireEventAsync(optInSwitch, 'valueChange', true);
      await saveDocuments(database, 'skills', { ...elective, archived: true });
      await updateSettings({ isOffline: false });
      expect(await screen.findByText('Your program no longer uses this skill.')).toBeVisible();
    },
  );

  test('opens offline after a restart, when only Home was opened before', async () => {
    const { openPath } = await createFixture();
    const { unmount } = await openPath('');
    await screen.findByRole('button', { name: /^Required skills, 0 of 1/ });
    unmount();
    await openPath('skills', true);
    expect(await screen.findByText('MED · Medication safety')).toBeVisible();
  });

  test('filters by search text', async () => {
    await (await createFixture()).openPath('skills');
    await pressButton('Search');
    await enterText('Search skills', 'blood');
    expect(screen.getByText('Blood transfusion')).toBeVisible();
    expect(screen.queryByText('IV insertion')).toBeNull();
  });

  test('shows each attempt with its feedback', async () => {
    const { database, skill, evaluation, openPath } = await createFixture();
    await saveDocuments(database, 'evaluations', evaluation);
    await openPath(`skills/${skill.id}`);
    expect(await screen.findByText('Competent · Dana Okafor')).toBeVisible();
  });
});

describe('Feedback', () => {
  test('announces new feedback in a toast that opens its item', async () => {
    const { database, evaluation, openPath } = await createFixture();
    await openPath('');
    await screen.findByRole('button', { name: 'Feedback' });
    await act(() => saveDocuments(database, 'evaluations', evaluation));
    await pressButton('New feedback from Dana Okafor');
    expect(await screen.findByText('Verified and locked')).toBeVisible();
  });

  test('counts only evaluations with a rating or a comment, and does not announce old ones', async () => {
    const { database, student, evaluator, evaluation, openPath } = await createFixture();
    const history = buildEvaluation(student, evaluator, { isFeedback: false, comment: '' });
    await saveDocuments(database, 'evaluations', evaluation, history);
    await openPath('');
    expect(await screen.findByRole('button', { name: 'Feedback, 1 unread' })).toBeVisible();
    expect(screen.queryByText(/^New feedback/)).toBeNull();
  });

  test('marks feedback read offline, and sends it on reconnect', async () => {
    const { database, student, evaluator, openPath } = await createFixture();
    const evaluation = buildEvaluation(student, evaluator);
    await saveDocuments(database, 'evaluations', evaluation);
    const { updateSettings } = await openPath('feedback');
    const row = await screen.findByRole('button', { name: /^General feedback.*New$/ });
    await updateSettings({ isOffline: true });
    await fireEventAsync.press(row);
    await waitFor(() => expect(screen.queryByText('New')).toBeNull());
    await updateSettings({ isOffline: false });
    await waitFor(async () =>
      expect((await database.get('evaluations', evaluation.id))?.readAt).not.toBeNull(),
    );
  });
});
