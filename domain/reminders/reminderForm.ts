import { z } from 'zod';

import { createRangeSchema } from '../program/formFields';
import { timeSchema, weekdaysSchema } from '../schemas/fields';
import type { Rotation } from '../schemas/rotations';
import { reminderSchema } from '../schemas/wallet';
import { listActiveWeekdays, listReminderWeekdays, type ReminderSettings } from './firings';

const DEFAULT_LEAD_MIN = 30;

export const reminderFormSchema = reminderSchema.pick({ rotationId: true }).extend({
  weekdays: weekdaysSchema.min(1, 'Choose at least one day'),
  time: z.string('Choose a time').pipe(timeSchema),
  leadMin: createRangeSchema(reminderSchema.shape.leadMin),
});
export type ReminderFormValues = z.infer<typeof reminderFormSchema>;

/** Without `reminder`: every day of the rotation, 30 minutes before it starts. */
export function getReminderFormValues(
  rotation: Rotation,
  reminder?: ReminderSettings,
): ReminderFormValues {
  return {
    rotationId: rotation.id,
    weekdays: (reminder
      ? listActiveWeekdays(reminder, rotation)
      : listReminderWeekdays(rotation)
    ).sort(),
    time: reminder?.time ?? rotation.dailyStart,
    leadMin: reminder?.leadMin ?? DEFAULT_LEAD_MIN,
  };
}

/** A time equal to `dailyStart` is stored as null, so that it follows later changes. */
export function getReminderSettings(
  values: ReminderFormValues,
  rotation: Rotation,
): ReminderSettings {
  return { ...values, time: values.time === rotation.dailyStart ? null : values.time };
}
