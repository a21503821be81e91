import { useMemo } from 'react';

import type { ReminderContext } from '@domain/reminders/firings';
import type { Reminder } from '@domain/schemas/wallet';
import { addDays } from '@domain/time/dates';

import { useMember } from '@/contexts/MemberContext';
import { useSession } from '@/contexts/SessionContext';
import { combineLoadables, type Loadable } from '@/hooks/loadable';
import { useLiveQuery } from '@/hooks/useLiveData';
import { useToday } from '@/hooks/useNow';
import { useRotations, useSitesById } from '@/hooks/useProgramData';
import { useQueuedDocuments } from '@/hooks/useQueuedDocuments';
import {
  deleteReminderOperation,
  saveReminderOperation,
  type SaveReminderPayload,
} from '@/offline/operations/wallet';
import type { QueuedChanges, WithSync } from '@/offline/queuedDocuments';
import { buildProgramQuery } from '@/services/queries';

export type QueuedReminder = WithSync<Reminder, SaveReminderPayload>;

export interface ReminderData extends ReminderContext {
  reminders: QueuedReminder[];
}

const REMINDER_CHANGES: QueuedChanges<Reminder, SaveReminderPayload> = {
  save: saveReminderOperation,
  getDocument: (payload) => payload,
  remove: deleteReminderOperation,
};

/** The student's reminders, unsent ones included, with what their firing times depend on. */
export function useReminders(): Loadable<ReminderData> {
  const { user: student, program } = useMember();
  const query = buildProgramQuery(student, 'reminders', { where: [['userId', '==', student.id]] });
  const live = useLiveQuery(query, { isAvailableOffline: true });
  const reminders = useQueuedDocuments(live, REMINDER_CHANGES);
  const rotations = useRotations();
  // A rotation that has ended has no firings, so its site is not needed.
  const earliestEndDate = addDays(useToday(), -2);
  const currentRotations = rotations.data?.filter(({ endDate }) => endDate >= earliestEndDate);
  const sites = useSitesById(currentRotations?.map(({ siteId }) => siteId));
  const data = useMemo(
    () =>
      reminders.data &&
      rotations.data &&
      sites.data && {
        student,
        program,
        reminders: reminders.data,
        rotations: rotations.data,
        sites: sites.data,
      },
    [student, program, reminders.data, rotations.data, sites.data],
  );
  return { ...combineLoadables({ reminders, rotations, sites }), data };
}

/** Resolves once the change is on the device. It replaces a refused one. */
export function useSaveReminder(): (
  reminder: SaveReminderPayload,
  rotationName: string,
) => Promise<void> {
  const { syncQueue } = useSession();
  return (reminder, rotationName) =>
    syncQueue.enqueue(
      saveReminderOperation,
      reminder,
      { subjectId: reminder.id, title: `Reminder · ${rotationName}` },
      { replacesRefused: true },
    );
}
