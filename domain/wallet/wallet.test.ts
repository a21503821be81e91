import { buildCredential, buildProgram, buildUser } from '@dev/seed/factories';

import { formatWalletProblems, matchesStatus, summarizeCohortWallets } from './cohortWallets';
import { formatExpiry, getExpiryStatus, getUsualExpiry } from './expiry';
import { countWalletProblems, summarizeWallet } from './summary';

const TODAY = '2027-03-09';
const { credentialTypes, programId } = buildProgram();
const student = buildUser({ programId, role: 'student', name: 'Maya Reyes' });

function buildCard(type: string, expiresOn: string | null) {
  return buildCredential(student, { type, expiresOn });
}

test.each([
  ['2027-02-28', 'current'],
  ['2027-03-01', 'expiring'],
  ['2027-03-31', 'expiring'],
  ['2027-04-01', 'expired'],
])('on %s a credential that expires on 31 March is %s', (today, expected) => {
  expect(getExpiryStatus('2027-03-31', today)).toBe(expected);
});

test.each([
  [null, 'No expiry'],
  ['2027-10-01', 'Valid to Oct 2027'],
  ['2027-03-29', 'Expires in 20 days'],
  ['2027-03-10', 'Expires in 1 day'],
  ['2027-03-09', 'Expires today'],
  ['2027-02-28', 'Expired Feb 28'],
  ['2025-02-28', 'Expired Feb 2025'],
])('formats expiresOn %s as "%s"', (expiresOn, expected) => {
  expect(formatExpiry(expiresOn, TODAY)).toBe(expected);
});

test('ends a validity that starts on 29 February on 28 February', () => {
  expect(getUsualExpiry('2028-02-29', 12)).toBe('2029-02-28');
});

test('counts only required types, and a type without a credential as missing', () => {
  const cards = [buildCard('BLS', '2027-03-29'), buildCard('Site badge', null)];
  const { counts } = summarizeWallet(credentialTypes, cards, TODAY);
  expect(counts).toEqual({ current: 0, expiring: 1, expired: 0, missing: 1 });
});

test('meets a requirement with the credential that expires last, in any letter case', () => {
  const cards = [buildCard('BLS', '2027-01-01'), buildCard('bls', '2029-01-01')];
  const [requirement] = summarizeWallet(credentialTypes, cards, TODAY).requirements;
  expect(requirement).toMatchObject({ status: 'current', credential: { expiresOn: '2029-01-01' } });
});

test('counts an expired optional credential as a problem, but not a replaced one', () => {
  const cards = [
    ...[buildCard('BLS', '2027-01-01'), buildCard('BLS', null), buildCard('TB screening', null)],
    buildCard('Site badge', '2027-01-01'),
  ];
  const summary = summarizeWallet(credentialTypes, cards, TODAY);
  expect(countWalletProblems(summary, cards, TODAY)).toBe(1);
});

test('lists a cohort by name, with each student’s problems', () => {
  const classmate = buildUser({ programId, role: 'student', name: 'Jon Tran' });
  const cards = [buildCard('BLS', '2027-01-01')];
  const wallets = summarizeCohortWallets([student, classmate], credentialTypes, cards, TODAY);
  expect(wallets.map(formatWalletProblems)).toEqual([
    'Missing: BLS, TB screening',
    'Expired: BLS · Missing: TB screening',
  ]);
});

test('leaves a student with one current and one missing credential out of the current filter', () => {
  const wallets = summarizeCohortWallets(
    [student],
    credentialTypes,
    [buildCard('BLS', null)],
    TODAY,
  );
  expect(wallets.filter((wallet) => matchesStatus(wallet, 'current'))).toEqual([]);
});
