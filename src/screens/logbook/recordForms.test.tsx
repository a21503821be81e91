import { screen, waitFor } from '@testing-library/react-native';

import { buildActivity, buildCheckIn, buildEvaluation, buildSbar } from '@dev/seed/factories';
import { RefusalError } from '@domain/refusals/refusal';
import { getRotationSession } from '@domain/schedule/sessions';
import { backend } from '@tests/phone/backend';
import { enterText, pressButton, pressControl } from '@tests/phone/interactions';
import { renderApp } from '@tests/phone/renderApp';
import { InMemoryDatabase } from '@tests/support/InMemoryDatabase';
import { createTestProgram, parseLocalTime, saveDocuments } from '@tests/support/testProgram';

const NOW = parseLocalTime('2027-03-09 10:00');

async function createFixture(options?: Parameters<typeof createTestProgram>[1]) {
  const database = new InMemoryDatabase();
  const testProgram = await createTestProgram(database, options);
  return {
    ...testProgram,
    database,
    openPath: (path: string) => renderApp({ database, user: testProgram.student, path, now: NOW }),
  };
}

describe('activity form', () => {
  test('takes the date and site from an overnight check-in', async () => {
    const fixture = await createFixture({ rotation: { dailyStart: '19:00', dailyEnd: '07:00' } });
    const { database, student, rotation, site, program } = fixture;
    const session = getRotationSession(rotation, '2027-03-08', site, program);
    await saveDocuments(database, 'checkins', buildCheckIn(student, session, site));
    await fixture.openPath('activity');
    await screen.findByText('Filled in from your check-in');
    await pressButton('Save draft');
    await waitFor(() =>
      expect(database.find({ collection: 'activities', where: [] })).toMatchObject([
        { date: '2027-03-08', siteId: site.id, status: 'draft', submittedAt: null },
      ]),
    );
  });

  test('shows field errors for an incomplete submission', async () => {
    await (await createFixture()).openPath('activity');
    await pressButton('Submit');
    expect(await screen.findByText('Choose an activity type')).toBeVisible();
    expect(screen.getByText('Choose an age group')).toBeVisible();
  });

  test('is read-only once verified', async () => {
    const { database, student, site, openPath } = await createFixture();
    const activity = buildActivity(student, { siteId: site.id, status: 'verified' });
    await saveDocuments(database, 'activities', activity);
    await openPath(`activity?activityId=${activity.id}`);
    expect(await screen.findByText('Verified and locked')).toBeVisible();
    expect(screen.queryByLabelText('Notes')).toBeNull();
  });

  test('deletes a draft after a confirmation', async () => {
    const { database, student, site, openPath } = await createFixture();
    const draft = buildActivity(student, { siteId: site.id, status: 'draft', submittedAt: null });
    await saveDocuments(database, 'activities', draft);
    await openPath(`activity?activityId=${draft.id}`);
    await pressButton('Delete draft');
    await pressButton('Delete');
    await waitFor(async () => expect(await database.get('activities', draft.id)).toBeNull());
  });

  test('shows the reason for a refusal, and sends the edited form', async () => {
    const { database, openPath } = await createFixture();
    await openPath('logbook?section=activities');
    await pressButton('Log your first activity');
    jest
      .spyOn(database, 'runBatch')
      .mockRejectedValueOnce(new RefusalError('permission_denied', 'Rules denied the write'));
    await pressButton('Save draft');
    await pressButton(/This change wasn’t allowed.*Not saved$/);
    await enterText('Notes', 'Edited');
    await pressButton('Save draft');
    await screen.findByRole('button', { name: /Synced, Draft$/ });
    expect(database.find({ collection: 'activities', where: [] })).toMatchObject([
      { notes: 'Edited' },
    ]);
  });
});

test('the Logbook lists a queued form while the server does not respond', async () => {
  const { openPath } = await createFixture();
  await openPath('');
  await screen.findByRole('tab', { name: 'Logbook' });
  backend.isReachable = () => false;
  await pressControl('tab', 'Logbook');
  await pressControl('tab', 'Activities');
  await pressButton('Log activity');
  await pressButton('Save draft');
  expect(await screen.findByRole('button', { name: /^Activity, .*Pending$/ })).toBeVisible();
});

describe('SBAR form', () => {
  test('restores unsaved input after the app restarts', async () => {
    const { openPath } = await createFixture();
    const { unmount } = await openPath('sbar');
    await enterText('Situation', 'Chest pain');
    await screen.findByText('10 / 2,000');
    unmount();
    await openPath('sbar');
    expect(await screen.findByDisplayValue('Chest pain')).toBeVisible();
  });

  test('opens empty after a save', async () => {
    const { openPath } = await createFixture();
    await openPath('logbook?section=sbar');
    await pressButton('New SBAR');
    await enterText('Situation', 'Chest pain');
    await pressButton('Save draft');
    await pressButton('New SBAR');
    expect(await screen.findByLabelText('Situation')).toHaveDisplayValue('');
  });

  test('keeps a returned form returned when it is saved', async () => {
    const { database, student, evaluator, openPath } = await createFixture();
    const sbar = buildSbar(student, { status: 'returned' });
    const target = { targetType: 'sbar', targetId: sbar.id, decision: 'return' } as const;
    await saveDocuments(database, 'sbar', sbar);
    await saveDocuments(database, 'evaluations', buildEvaluation(student, evaluator, target));
    await openPath(`sbar?sbarId=${sbar.id}`);
    await screen.findByText('Returned by Dana Okafor');
    await enterText('Assessment', 'Edited');
    await pressButton('Save');
    await waitFor(async () =>
      expect(await database.get('sbar', sbar.id)).toMatchObject({
        status: 'returned',
        assessment: 'Edited',
      }),
    );
  });
});

test('the attempt form has no photo field when allowsEvidencePhotos is false', async () => {
  await (await createFixture({ program: { allowsEvidencePhotos: false } })).openPath('attempt');
  await screen.findByLabelText('Notes');
  expect(screen.queryByText('Evidence photo')).toBeNull();
});
