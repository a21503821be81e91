import { addDays, countDaysBetween, isWithinRange } from '../time/dates';
import type { RotationFormValues } from './rotationForm';

/** "Group 9" to "Group 10", "Group A" to "Group B", and "Pediatrics" to "Pediatrics 2". */
export function getNextName(name: string): string {
  if (/\d$/.test(name)) return name.replace(/\d+$/, (digits) => String(Number(digits) + 1));
  if (!/\b(group|block|section|team) [A-Y]$/i.test(name)) return `${name} 2`;
  return name.slice(0, -1) + String.fromCharCode(name.charCodeAt(name.length - 1) + 1);
}

/** The same schedule, with no students or evaluators yet. */
export function copyForNextGroup(values: RotationFormValues, id: string): RotationFormValues {
  const name = getNextName(values.name);
  return { ...values, id, name, scope: 'chosen', students: [], evaluators: [] };
}

/** The students who stayed to the end, starting on the same weekday after the last day. */
export function copyForNextBlock(values: RotationFormValues, id: string): RotationFormValues {
  const { startDate, endDate } = values;
  const dayCount = Math.ceil((countDaysBetween(startDate, endDate) + 1) / 7) * 7;
  return {
    ...values,
    id,
    name: getNextName(values.name),
    startDate: addDays(startDate, dayCount),
    endDate: addDays(endDate, dayCount),
    students: values.students
      .filter(({ dates }) => !dates || isWithinRange(endDate, dates))
      .map((student) => ({ ...student, dates: null })),
  };
}
