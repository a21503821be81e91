import { getDateFromToday, parseLocalTime } from '../../support/testProgram';
import { createCurrentProgram, expect, getButton, getField, getText, test } from '../fixtures';

const AMBER = 'rgb(180, 83, 9)';

test('a card that expires in 20 days shows an amber badge', async ({ openApp }) => {
  const { student } = await createCurrentProgram();
  const [today, expiresOn] = [getDateFromToday(-1), getDateFromToday(19)];
  const page = await openApp({ user: student, now: parseLocalTime(`${today} 12:00`) });

  await page.getByRole('tab', { name: 'Wallet' }).click();
  await getButton(page, 'Add credential').click();
  await getField(page, 'Type').selectOption('BLS');
  await getField(page, 'Issuer').fill('Heart association');
  await getField(page, 'Expiry date').fill(expiresOn);
  await getButton(page, 'Add to wallet').click();

  await expect(getButton(page, 'BLS, Heart association, Expires in 20 days')).toBeVisible();
  await expect(getText(page, 'Expires in 20 days')).toHaveCSS('color', AMBER);
});
