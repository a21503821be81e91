import { copyForNextBlock, getNextName } from './rotationCopies';
import { buildRotationRequest, getNewRotationValues } from './rotationForm';

const ownDates = { startDate: '2027-03-01', endDate: '2027-03-10' };
const values = {
  ...getNewRotationValues('rotation', undefined, 'site', '2027-03-01'),
  endDate: '2027-03-26',
  scope: 'chosen' as const,
  students: [
    { id: 'maya', name: 'Maya', isPending: false, dates: null },
    { id: 'jon', name: 'Jon', isPending: false, dates: ownDates },
    { id: 'CODE', name: 'Ana', isPending: true, dates: null },
  ],
};

test.each([
  ['Group 9', 'Group 10'],
  ['Pediatrics, Group A', 'Pediatrics, Group B'],
  ['Medical-Surgical I', 'Medical-Surgical I 2'],
])('getNextName follows %s with %s', (name, expected) => {
  expect(getNextName(name)).toBe(expected);
});

test('sends members as placements and invitees as codes', () => {
  expect(buildRotationRequest(values)).toMatchObject({
    placements: [
      { studentId: 'maya', startDate: '2027-03-01', endDate: '2027-03-26' },
      { studentId: 'jon', ...ownDates },
    ],
    inviteCodes: ['CODE'],
  });
});

test('starts the next block on the same weekday, without students who left early', () => {
  expect(copyForNextBlock(values, 'copy')).toMatchObject({
    startDate: '2027-03-29',
    endDate: '2027-04-23',
    students: [{ id: 'maya' }, { id: 'CODE' }],
  });
});
