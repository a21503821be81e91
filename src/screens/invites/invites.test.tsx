import { screen, waitFor } from '@testing-library/react-native';
import { Share } from 'react-native';

import { formatInviteCode } from '@domain/members/inviteCodes';
import { enterText, pressButton } from '@tests/phone/interactions';
import { renderApp } from '@tests/phone/renderApp';
import { InMemoryDatabase } from '@tests/support/InMemoryDatabase';
import { createAccount, invitePeople } from '@tests/support/invites';
import { createTestProgram } from '@tests/support/testProgram';

async function createSetup() {
  const database = new InMemoryDatabase();
  const setup = await createTestProgram(database);
  const [code = ''] = await invitePeople(database, setup);
  return { database, code, ...setup };
}

test('opens Student home after a code is redeemed', async () => {
  const { database, code } = await createSetup();
  await renderApp({ database, user: createAccount() });
  await pressButton(/^I have an invite code/);
  await enterText('Invite code', code.toLowerCase());
  await enterText('Your name', 'Ana Abara');
  await pressButton('Join program');
  expect(await screen.findByText('No rotation assigned yet')).toBeVisible();
});

test("passes the code to the phone's share sheet", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  const { database, coordinator, code } = await createSetup();
  await renderApp({ database, user: coordinator, path: 'invites' });
  await pressButton(/^Ana Abara/);
  await pressButton('Share');
  const message = expect.stringContaining(formatInviteCode(code));
  await waitFor(() => expect(share).toHaveBeenCalledWith({ message }));
});

test('revokes an invite after confirmation', async () => {
  const { database, coordinator, code } = await createSetup();
  await renderApp({ database, user: coordinator, path: 'invites' });
  await pressButton(/^Ana Abara/);
  await pressButton('Revoke invite');
  await pressButton('Revoke');
  await screen.findByText('No pending invites');
  expect(await database.get('invites', code)).toMatchObject({ status: 'revoked' });
});

test('invites only the new people of pasted rows, and only on Confirm', async () => {
  const { database, coordinator } = await createSetup();
  const listNames = () =>
    database.find({ collection: 'invites', where: [] }).map(({ name }) => name);
  await renderApp({ database, user: coordinator, path: 'roster-import' });
  const rows = 'Zoë Müller\nMaya Reyes\nAna Abara';
  await enterText('Or paste rows', rows);
  await pressButton('Preview');
  await screen.findByText('1 person to invite');
  expect(listNames()).toEqual(['Ana Abara']);

  await pressButton('Confirm 1 invite');
  await screen.findByText('Roster imported');
  expect(listNames()).toEqual(['Ana Abara', 'Zoë Müller']);
});
