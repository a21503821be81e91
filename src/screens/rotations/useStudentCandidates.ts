import { useMemo } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { sortBy } from '@domain/data/lists';
import {
  type Booking,
  findGroupBooking,
  groupBookings,
  isDoubleBooked,
} from '@domain/rotations/doubleBooking';
import {
  type Assignee,
  createMemberAssignee,
  createPendingAssignee,
  type RotationFormValues,
} from '@domain/rotations/rotationForm';

import type { RotationSetup } from './useRotationSetup';

export interface StudentCandidates {
  /** The cohort's active students and pending invitees, by name. */
  candidates: Assignee[];
  /** The name of another group that the student is in during these dates. */
  findOtherGroup: (student: Assignee) => string | undefined;
  /** The name of another rotation with a shift at the same time. */
  findDoubleBooking: (student: Assignee) => string | undefined;
}

/** Follows the cohort and schedule of the enclosing rotation form. */
export function useStudentCandidates(setup: RotationSetup): StudentCandidates {
  const { rotations, users, pendingInvites } = setup;
  const { control } = useFormContext<RotationFormValues>();
  const [id, cohortId, startDate, endDate, isFlexible, weekdays, dailyStart, dailyEnd] = useWatch({
    control,
    name: [
      'id',
      'cohortId',
      'startDate',
      'endDate',
      'isFlexible',
      'weekdays',
      'dailyStart',
      'dailyEnd',
    ],
  });

  const candidates = useMemo(() => {
    const members = users.filter((user) => user.cohortId === cohortId && user.status === 'active');
    const invites = pendingInvites.filter((invite) => invite.cohortId === cohortId);
    const people = [...members.map(createMemberAssignee), ...invites.map(createPendingAssignee)];
    return sortBy(people, ({ name }) => name);
  }, [users, pendingInvites, cohortId]);
  const bookingsByPersonId = useMemo(() => {
    const otherRotations = rotations.filter((rotation) => rotation.id !== id);
    return groupBookings(otherRotations, users, pendingInvites);
  }, [rotations, users, pendingInvites, id]);

  // A cleared date or time field holds null until it is filled again.
  const isScheduled = [startDate, endDate, dailyStart, dailyEnd].every(Boolean);
  const schedule = { weekdays: isFlexible ? [] : weekdays, dailyStart, dailyEnd };
  const range = { startDate, endDate };
  const listBookings = (student: Assignee): Booking[] =>
    (isScheduled && bookingsByPersonId.get(student.id)) || [];
  return {
    candidates,
    findOtherGroup: (student) => findGroupBooking(listBookings(student), range)?.rotation.name,
    findDoubleBooking: (student) =>
      listBookings(student).find((booking) =>
        isDoubleBooked(schedule, student.dates ?? range, booking),
      )?.rotation.name,
  };
}
