import {
  createCurrentProgram,
  expect,
  getButton,
  getField,
  getText,
  openPath,
  test,
  updateSettings,
} from '../fixtures';

const SCREENS = [
  { path: 'skills', getContent: (page) => getText(page, 'IV insertion') },
  { path: 'attempt', getContent: (page) => getField(page, 'Date') },
];

for (const { path, getContent } of SCREENS) {
  test(`/${path} opens on an offline cold start after only Home has loaded`, async ({
    openApp,
  }) => {
    const { student } = await createCurrentProgram();
    const page = await openApp({ user: student });
    await getButton(page, /^Required skills, 0 of 1/).waitFor();
    await updateSettings(page, { isOffline: true });

    await openPath(page, path);

    await expect(getContent(page)).toBeVisible();
  });
}
