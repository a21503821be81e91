import { screen } from '@testing-library/react-native';

import { sumBy } from '@domain/data/lists';
import { renderApp } from '@tests/phone/renderApp';
import { createDemoProgram } from '@tests/support/demoProgram';
import { InMemoryDatabase } from '@tests/support/InMemoryDatabase';
import { parseLocalTime } from '@tests/support/testProgram';

test('Home reads at most 150 documents in the middle of a term', async () => {
  const now = parseLocalTime('2027-03-09 08:52');
  const database = new InMemoryDatabase();
  const { student } = await createDemoProgram(database, { now });
  const find = jest.spyOn(database, 'find');

  await renderApp({ database, user: student, now });
  await screen.findByLabelText(/^Hours this term, \d/);
  await screen.findByLabelText(/^Required skills, \d/);
  await screen.findByText('Coming up');

  // An empty result is billed as one read.
  const readCount = sumBy(find.mock.results, ({ value }) => Math.max(1, value.length));
  expect(readCount).toBeLessThanOrEqual(150);
});
