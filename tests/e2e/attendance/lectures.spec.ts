import { getDateFromToday, parseLocalTime } from '../../support/testProgram';
import { createCurrentProgram, expect, getButton, getField, getText, test } from '../fixtures';

test('a coordinator adds a series, and its roster shows a student arriving', async ({
  openApp,
}) => {
  const firstDate = getDateFromToday(-1);
  const { coordinator, otherStudent } = await createCurrentProgram({
    program: { holidays: [getDateFromToday(6)] },
  });
  const now = parseLocalTime(`${firstDate} 08:55`);
  const page = await openApp({ user: coordinator, now, path: 'lectures' });

  await getButton(page, 'Add a lecture').click();
  await getField(page, 'Title').fill('Pharmacology');
  await getField(page, 'Repeat weekly').click();
  await getField(page, 'Last date').fill(getDateFromToday(20));
  await expect(getText(page, 'Skips 1 holiday')).toBeVisible();
  await getButton(page, 'Add series').click();
  await expect(getButton(page, /^Pharmacology/)).toHaveCount(3);

  await getButton(page, /^Pharmacology.*Live$/).click();
  await expect(getText(page, '0 of 2 present')).toBeVisible();
  const studentPage = await openApp({ user: otherStudent, now, settings: { location: 'located' } });
  await getButton(studentPage, 'Check in').click();
  await expect(getText(page, '1 of 2 present')).toBeVisible();

  await getButton(page, 'Excuse Maya Reyes').click();
  await page.getByRole('radio', { name: 'Illness' }).click();
  await getButton(page, 'Excuse absence').click();
  await expect(getButton(page, 'Maya Reyes, Illness, Excused')).toBeVisible();
});

test('a coordinator moves and then cancels the rest of a series on the website', async ({
  openApp,
}) => {
  const { coordinator } = await createCurrentProgram();
  const page = await openApp({ user: coordinator, surface: 'website', path: 'lectures' });
  await getButton(page, 'Add lecture').click();
  await getField(page, 'Title').fill('Anatomy');
  await getField(page, 'Date').fill(getDateFromToday(2));
  await getField(page, 'Repeat weekly').click();
  for (const weekday of await page.getByRole('checkbox').all()) await weekday.check();
  await getField(page, 'Last date').fill(getDateFromToday(6));
  await getButton(page, 'Add series').click();
  await expect(getText(page, '5 lectures added')).toBeVisible();

  const rows = getButton(page, /^Anatomy/);
  await rows.nth(1).click();
  await getButton(page, 'Edit lecture').click();
  await page.getByRole('radio', { name: 'This and 3 later' }).click();
  await getField(page, 'Ends').fill('11:00');
  await getButton(page, 'Save changes').click();
  await expect(rows.nth(2)).toHaveAccessibleName('Anatomy, 9:00 AM – 11:00 AM · Hall B');

  await getButton(page, 'Edit lecture').click();
  await page.getByRole('radio', { name: 'This and 3 later' }).click();
  await getButton(page, 'Cancel 4 lectures').click();
  await getButton(page, 'Yes, cancel').click();
  await expect(rows.nth(2)).toHaveAccessibleName(/Cancelled$/);
  await expect(rows.first()).toHaveAccessibleName('Anatomy, 9:00 AM – 10:00 AM · Hall B');
});
