import { PersonIndex } from './inviteeMatching';

const WITH_EMAIL = { name: 'José Núñez', email: 'JNunez@school.edu' };
const WITHOUT_EMAIL = { name: 'Ana Silva', email: null };

test.each([
  [{ name: 'Joe', email: 'jnunez@school.edu' }, WITH_EMAIL],
  [{ name: 'nunez, jose', email: null }, WITH_EMAIL],
  [{ name: 'José Núñez', email: 'other@school.edu' }, undefined],
  [{ name: 'Ana Silva', email: 'ana@school.edu' }, WITHOUT_EMAIL],
  [{ name: null, email: null }, undefined],
])('matches %j to %j', (invitee, expected) => {
  expect(new PersonIndex([WITH_EMAIL, WITHOUT_EMAIL]).match(invitee)).toBe(expected);
});

test('matches a person without an email to only one of two people with the same name', () => {
  const index = new PersonIndex([WITHOUT_EMAIL]);
  index.match({ name: 'Ana Silva', email: 'first@school.edu' });
  expect(index.match({ name: 'Ana Silva', email: 'second@school.edu' })).toBeUndefined();
});
