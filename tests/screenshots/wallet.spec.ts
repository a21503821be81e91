import { buildCredential, buildUser } from '@dev/seed/factories';

import {
  createCurrentProgram,
  database,
  getButton,
  getField,
  getText,
  test,
  updateSettings,
} from '../e2e/fixtures';
import { chooseFile, choosePhoto, createPdfFile } from '../e2e/wallet/files';
import { getDateFromToday, saveDocuments } from '../support/testProgram';
import { captureScreen } from './capture';

const REQUIRED_TYPES = ['BLS Provider', 'TB screening', 'Flu vaccine', 'Background check'];
const ALL_REQUIRED_TYPES = [
  ...REQUIRED_TYPES,
  ...['Tdap', 'MMR', 'Varicella', 'Hepatitis B', 'Drug screen', 'Health insurance'],
  'Privacy training',
];
const STUDENT_NAMES = [
  ...['An Nguyen', 'Lena Kim', 'Sam Bell', 'Priya Nair', 'Tomás Ortega', 'Grace Adeyemi'],
  'Maria Fernanda de los Angeles Villanueva-Castellanos Whitford',
];

function createWalletProgram(typeNames = REQUIRED_TYPES) {
  const credentialTypes = typeNames.map((name) => ({ name, required: true, validityMonths: 24 }));
  return createCurrentProgram({ program: { credentialTypes } });
}

function saveSampleWallet(student: { id: string; programId: string }) {
  const cards = [
    { type: 'BLS Provider', number: '2718 4402 93', issuedOn: getDateFromToday(-710), days: 20 },
    { type: 'TB screening', issuer: 'Campus health', days: -9 },
    { type: 'Flu vaccine', issuer: 'Campus health', days: 210 },
    { type: 'Hospital badge', issuer: 'Riverside General', days: null },
  ];
  const credentials = cards.map(({ days, ...fields }) =>
    buildCredential(student, {
      ...fields,
      expiresOn: days === null ? null : getDateFromToday(days),
    }),
  );
  return saveDocuments(database, 'credentials', ...credentials);
}

test('wallet and credential screens', async ({ openApp }) => {
  const { student } = await createWalletProgram();
  const page = await openApp({ user: student, path: 'wallet' });
  await getText(page, 'Keep your cards in one place').waitFor();
  await captureScreen(page, 'wallet/empty');
  await saveSampleWallet(student);
  await getText(page, 'need attention').waitFor();
  await captureScreen(page, 'wallet/loaded');

  await getButton(page, /^BLS Provider/).click();
  await getButton(page, 'Edit').click();
  await choosePhoto(page, 'Front', 'BLS Provider');
  await choosePhoto(page, 'Back', 'Training center');
  await captureScreen(page, 'wallet/form-photos');
  await getButton(page, 'Save changes').click();
  await getText(page, 'Synced').waitFor();
  await getText(page, 'Changes saved').waitFor({ state: 'hidden' });
  await captureScreen(page, 'wallet/credential');
  await getButton(page, /^Front of/).click();
  await captureScreen(page, 'wallet/viewer');
  await getButton(page, 'Close').click();
  await getButton(page, 'Renew').click();
  await getField(page, 'Issue date').fill(getDateFromToday(0));
  await captureScreen(page, 'wallet/renew');
  await getButton(page, 'Back').click();
  await captureScreen(page, 'wallet/discard');
  await getButton(page, 'Discard').click();
  await getButton(page, 'Delete credential').click();
  await captureScreen(page, 'wallet/delete');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Back').click();
  await captureScreen(page, 'wallet/photo-cover');
});

test('files that do not load', async ({ openApp }) => {
  const { student } = await createWalletProgram();
  const credential = buildCredential(student, { filePaths: ['missing-jpg'] });
  await saveDocuments(database, 'credentials', credential);
  const path = `credentials/${student.id}/${credential.id}`;
  const page = await openApp({ user: student, path, settings: { media: 'fake' } });
  await getButton(page, 'Try again').waitFor();
  await captureScreen(page, 'wallet/photo-error');
  await updateSettings(page, { isOffline: true });
  await captureScreen(page, 'wallet/photo-offline');
});

test('credential form states', async ({ openApp }) => {
  const { student } = await createWalletProgram();
  await saveSampleWallet(student);
  const page = await openApp({ user: student, path: 'wallet', settings: { media: 'failing' } });
  await getButton(page, 'Add credential').click();
  await captureScreen(page, 'wallet/form');
  await getButton(page, 'Add to wallet').click();
  await captureScreen(page, 'wallet/form-error');
  await getField(page, 'Type').selectOption('Background check');
  await page.getByRole('tab', { name: 'PDF' }).click();
  await chooseFile(page, 'Choose PDF: Document', createPdfFile(11_000_000));
  await getText(page, 'larger than 10 MB').scrollIntoViewIfNeeded();
  await captureScreen(page, 'wallet/form-file-refused');
  await chooseFile(page, 'Choose PDF: Document', createPdfFile(240_000));
  await getText(page, '234 KB').waitFor();
  await captureScreen(page, 'wallet/form-pdf');

  await updateSettings(page, { isOffline: true });
  await getButton(page, 'Add to wallet').click();
  await getButton(page, /^Background check.*Pending/).waitFor();
  await getText(page, 'Added to your wallet').waitFor({ state: 'hidden' });
  await captureScreen(page, 'wallet/offline');
  await updateSettings(page, { isOffline: false });
  await getButton(page, /^Background check.*Not saved/).click();
  await captureScreen(page, 'wallet/credential-refused');
  await updateSettings(page, { media: 'slow' });
  await getButton(page, 'Try again').click();
  await getButton(page, 'Back').click();
  await getText(page, /Uploading [1-9]/).waitFor();
  await captureScreen(page, 'wallet/uploading');
});

test('educator views of credentials', async ({ openApp }) => {
  const { coordinator, student, cohort } = await createWalletProgram(ALL_REQUIRED_TYPES);
  const { programId } = cohort;
  const students = STUDENT_NAMES.map((name) =>
    buildUser({ programId, role: 'student', name, cohortId: cohort.id }),
  );
  const dayCountsByCell: Record<string, number> = { '1:0': 12, '2:1': -20, '4:2': 25, '6:0': -3 };
  const credentials = students.flatMap((owner, row) =>
    ALL_REQUIRED_TYPES.slice(0, row === 3 ? -2 : undefined).map((type, column) => {
      const dayCount = dayCountsByCell[`${row}:${column}`] ?? 90 + 37 * ((row + column) % 9);
      const expiresOn = column > 4 && column < 9 ? null : getDateFromToday(dayCount);
      return buildCredential(owner, { type, expiresOn });
    }),
  );
  await saveDocuments(database, 'users', ...students);
  await saveDocuments(database, 'credentials', ...credentials);
  await saveSampleWallet(student);

  for (const surface of ['phone', 'website'] as const) {
    const page = await openApp({ user: coordinator, path: 'credentials', surface });
    await getText(page, 'Lena Kim').waitFor();
    await captureScreen(page, 'wallet/cohort-grid');
    await getField(page, 'Search students').fill('nobody');
    await captureScreen(page, 'wallet/cohort-grid-no-matches');
    await getField(page, 'Search students').fill('reyes');
    await getButton(page, /^Maya Reyes/).click();
    await getText(page, 'need attention').waitFor();
    await captureScreen(page, 'wallet/student-wallet');
    await getButton(page, /^BLS Provider/).click();
    await getText(page, 'Valid through').waitFor();
    await captureScreen(page, 'wallet/credential-read-only');
  }
});
