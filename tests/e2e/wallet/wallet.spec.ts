import { buildCredential } from '@dev/seed/factories';

import { getDateFromToday, saveDocuments } from '../../support/testProgram';
import {
  createCurrentProgram,
  database,
  expect,
  getButton,
  getField,
  getText,
  test,
  updateSettings,
} from '../fixtures';
import { chooseFile, choosePhoto, createPdfFile } from './files';

function listUploads(uploaderId: string) {
  return database.list({ collection: 'media', where: [['uploaderId', '==', uploaderId]] });
}

test('a photo added offline survives a restart and reaches the evaluator at 1600 px', async ({
  openApp,
}) => {
  const { student, evaluator } = await createCurrentProgram();
  const page = await openApp({ user: student, path: 'wallet' });
  await getButton(page, /^BLS, Required/).click();
  await choosePhoto(page, 'Front', 'BLS Provider');
  await updateSettings(page, { isOffline: true });
  await getButton(page, 'Add to wallet').click();
  await getButton(page, 'BLS, No expiry, Pending').waitFor();
  await page.waitForURL('**/wallet');

  await page.reload();
  await getButton(page, 'BLS, No expiry, Pending').click();
  await expect(getButton(page, 'Front of BLS, view full screen')).toBeVisible();
  await updateSettings(page, { isOffline: false });
  await getText(page, 'Synced').waitFor();

  const path = `students/${student.id}?section=wallet`;
  const website = await openApp({ user: evaluator, surface: 'website', path });
  await getButton(website, 'BLS, No expiry').click();
  await expect(website.getByAltText('Front of BLS')).toHaveJSProperty('naturalWidth', 1600);
  await expect(getButton(website, 'Edit')).toHaveCount(0);
});

test('the viewer zooms with a button, pans by dragging and resets on a double tap', async ({
  openApp,
}) => {
  const { student } = await createCurrentProgram();
  const page = await openApp({ user: student, path: 'wallet/edit' });
  await choosePhoto(page, 'Front', 'BLS Provider');
  await getButton(page, 'Front, view full screen').click();
  const getBounds = () => page.getByRole('dialog').getByAltText('Front').boundingBox();

  await getButton(page, 'Zoom in').click();
  await expect.poll(getBounds).toMatchObject({ x: -97.5, width: 585 });

  await page.mouse.move(100, 400);
  await page.mouse.down();
  await page.mouse.move(380, 400, { steps: 10 });
  await page.mouse.up();
  await expect.poll(getBounds).toMatchObject({ x: 0, width: 585 });

  await page.mouse.dblclick(200, 400);
  await expect.poll(getBounds).toMatchObject({ x: 0, width: 390 });
});

test('a PDF of several chunks is prefetched on another phone, and deleted with its card', async ({
  openApp,
}) => {
  const { student } = await createCurrentProgram();
  const page = await openApp({ user: student, path: 'wallet' });
  await getButton(page, /^TB screening, Required/).click();
  await page.getByRole('tab', { name: 'PDF' }).click();
  await chooseFile(page, 'Choose PDF: Document', createPdfFile(700_000));
  await getText(page, 'TB results.pdf').waitFor();
  await getButton(page, 'Add to wallet').click();
  await getButton(page, 'TB screening, No expiry').waitFor();
  expect(await listUploads(student.id)).toMatchObject([{ byteCount: 700_000, chunkCount: 3 }]);

  const otherPhone = await openApp({ user: student });
  await expect
    .poll(() =>
      otherPhone.evaluate(async () => {
        const cache = await caches.open('wardmark-dev/document/offline-media');
        return (await cache.keys()).length;
      }),
    )
    .toBe(1);
  await updateSettings(otherPhone, { isOffline: true });
  await otherPhone.reload();
  await otherPhone.getByRole('tab', { name: 'Wallet' }).click();
  await getButton(otherPhone, 'TB screening, No expiry').click();
  await expect(getButton(otherPhone, 'TB screening, Open PDF')).toBeVisible();

  await getButton(page, 'TB screening, No expiry').click();
  await getButton(page, 'Delete credential').click();
  await getButton(page, 'Delete').click();
  await expect.poll(() => listUploads(student.id)).toEqual([]);
});

test('the cohort grid keeps its status filter after a reload', async ({ openApp }) => {
  const { student, coordinator } = await createCurrentProgram();
  const expired = buildCredential(student, { expiresOn: getDateFromToday(-5) });
  await saveDocuments(database, 'credentials', expired);
  const page = await openApp({ user: coordinator, surface: 'website', path: 'credentials' });
  await getButton(page, 'Jon Tran, Missing: BLS, TB screening').waitFor();

  await page.getByRole('radio', { name: 'Expired 1' }).click();
  await page.reload();

  await expect(getButton(page, 'Maya Reyes, Expired: BLS · Missing: TB screening')).toBeVisible();
  await expect(getButton(page, /^Jon Tran/)).toHaveCount(0);
});

test('a reminder passes the rules, and shows as blocked when notifications are denied', async ({
  openApp,
}) => {
  const { student } = await createCurrentProgram();
  const settings = { notifications: 'denied' } as const;
  const page = await openApp({ user: student, path: 'reminders', settings });
  await getButton(page, 'Set a reminder').click();
  await getField(page, 'Minutes before').fill('45');
  await getButton(page, 'Save reminder').click();

  await expect(getButton(page, /^7:15 AM.*off – notifications blocked$/)).toBeVisible();
  await expect
    .poll(() => database.list({ collection: 'reminders', where: [['userId', '==', student.id]] }))
    .toMatchObject([{ leadMin: 45, time: null, enabled: true }]);
});
