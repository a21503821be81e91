import { buildLecture } from '@dev/seed/factories';
import {
  buildRotationContext,
  buildTap,
  checkInToShift,
  checkOut,
  OVERNIGHT_TIMES,
} from '@tests/support/checkInFixtures';
import { cohort, program, site, student } from '@tests/support/scheduleFixture';
import { parseLocalTime } from '@tests/support/testProgram';

import type { CheckIn } from '../schemas/checkIns';
import type { Rotation } from '../schemas/rotations';
import { type AgendaItem, buildAgenda, listAvailableItems, listUpcomingItems } from './agenda';

interface Scenario {
  rotation?: Partial<Rotation>;
  lectureTimes?: string[];
  checkIns?: CheckIn[];
}

function listSessionIds(time: string, { rotation, lectureTimes = [], checkIns = [] }: Scenario) {
  const rotations = [buildRotationContext({ id: 'shift', ...rotation }).rotation];
  const lectures = lectureTimes.map((startTime, index) =>
    buildLecture(cohort, {
      id: `lecture${index}`,
      siteId: site.id,
      startsAt: parseLocalTime(startTime),
    }),
  );
  const setup = { program, sites: [site], rotations, lectures };
  const agenda = buildAgenda(setup, student, time.slice(0, 10));
  const getId = ({ session }: AgendaItem) => session.id;
  return {
    available: listAvailableItems(agenda, checkIns, parseLocalTime(time)).map(getId),
    upcoming: listUpcomingItems(agenda, checkIns, parseLocalTime(time)).map(getId),
  };
}

test('offers the shift before a later lecture', () => {
  const { available } = listSessionIds('2027-03-09 07:52', { lectureTimes: ['2027-03-09 16:30'] });
  expect(available).toEqual(['shift_2027-03-09', 'lecture0']);
});

test('offers an open lecture before a shift in progress', () => {
  const { available } = listSessionIds('2027-03-09 11:50', { lectureTimes: ['2027-03-09 12:00'] });
  expect(available).toEqual(['lecture0', 'shift_2027-03-09']);
});

test('offers a later lecture before a shift that was attended', () => {
  const open = checkInToShift(buildTap('2027-03-09 08:00'), { id: 'shift' });
  const { available } = listSessionIds('2027-03-09 13:00', {
    lectureTimes: ['2027-03-09 16:30'],
    checkIns: [checkOut(open, '2027-03-09 12:00')],
  });
  expect(available).toEqual(['lecture0', 'shift_2027-03-09']);
});

test('offers an imminent lecture on the next date', () => {
  const { available } = listSessionIds('2027-03-09 23:40', { lectureTimes: ['2027-03-10 00:20'] });
  expect(available[0]).toBe('lecture0');
});

test('offers the previous date’s overnight shift after midnight', () => {
  const { available } = listSessionIds('2027-03-10 01:00', { rotation: OVERNIGHT_TIMES });
  expect(available).toEqual(['shift_2027-03-09']);
});

test('lists the first shifts of a later rotation, less cancelled days', () => {
  const rotation = { startDate: '2027-06-01', weekdays: [2], cancelledDates: ['2027-06-08'] };
  expect(listSessionIds('2027-03-09 08:00', { rotation })).toEqual({
    available: [],
    upcoming: ['shift_2027-06-01', 'shift_2027-06-15'],
  });
});

test('offers a flexible rotation, which has no upcoming shifts', () => {
  expect(listSessionIds('2027-03-09 08:00', { rotation: { weekdays: [] } })).toEqual({
    available: ['shift_2027-03-09'],
    upcoming: [],
  });
});
