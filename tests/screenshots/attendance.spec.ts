import type { Page } from '@playwright/test';

import {
  createCurrentProgram,
  getButton,
  getField,
  getText,
  openPath,
  setClock,
  test,
  updateSettings,
  VIEWPORTS,
} from '../e2e/fixtures';
import { createAttendanceScenario, getInstantOn } from './attendanceScenario';
import { captureScreen, captureSheet } from './capture';

async function captureAtBothWidths(page: Page, name: string) {
  await captureScreen(page, name);
  await page.setViewportSize(VIEWPORTS.desktop);
  await captureScreen(page, name);
  await page.setViewportSize(VIEWPORTS.phone);
}

test('lecture roster', async ({ openApp }) => {
  const { coordinator, lecture } = await createAttendanceScenario();
  const now = getInstantOn(0, '16:55');
  const page = await openApp({ user: coordinator, now, path: `lectures/${lecture.id}` });
  await getText(page, '6 of 12 present').waitFor();
  await captureScreen(page, 'lectures/roster-live');
  await captureSheet(page, 'Record attendance for a student', 'lectures/student-picker');
  await getButton(page, 'Excuse Sam Bell').click();
  await getButton(page, 'Excuse absence').click();
  await captureScreen(page, 'lectures/excuse-error');
  await getButton(page, 'Close').click();
  await getButton(page, /^Theo Ward/).click();
  await getText(page, 'Excused by').waitFor();
  await captureScreen(page, 'lectures/student-actions');
  await getButton(page, /^Record attendance,/).click();
  await page.getByRole('radio', { name: 'No signal' }).click();
  await captureScreen(page, 'lectures/record-attendance');
  await getButton(page, 'Close').click();
  await captureScreen(page, 'lectures/record-attendance-discard');
  await getButton(page, 'Discard').click();
  await setClock(page, getInstantOn(0, '18:00'));
  await getButton(page, 'Verify all 6').waitFor();
  await captureScreen(page, 'lectures/roster-ended');
  await setClock(page, getInstantOn(-1, '12:00'));
  await getButton(page, 'Edit lecture').click();
  await page.getByRole('radio', { name: /later/ }).click();
  await captureScreen(page, 'lectures/form-edit');
  await captureSheet(page, /^Cancel \d+ lectures/, 'lectures/cancel');
  await setClock(page, now);
  await captureScreen(page, 'lectures/form-started');
});

test('lecture list and form', async ({ openApp }) => {
  const { coordinator } = await createAttendanceScenario();
  const page = await openApp({
    user: coordinator,
    now: getInstantOn(0, '16:55'),
    path: 'lectures',
  });
  await getText(page, 'Live').waitFor();
  await captureScreen(page, 'lectures/list');
  await page.setViewportSize(VIEWPORTS.desktop);
  await getButton(page, /Live$/).click();
  await getText(page, '6 of 12 present').waitFor();
  await captureScreen(page, 'lectures/list');
  await page.setViewportSize(VIEWPORTS.phone);
  await getButton(page, 'Add lecture').click();
  await getField(page, 'Ends').fill('08:00');
  await getButton(page, 'Add lecture').click();
  await captureScreen(page, 'lectures/form-error');
  await getField(page, 'Title').fill('Pathophysiology');
  await getField(page, 'Ends').fill('10:15');
  await getField(page, 'Repeat weekly').click();
  await getText(page, 'Skips 1 holiday').scrollIntoViewIfNeeded();
  await captureAtBothWidths(page, 'lectures/form-series');
});

test('Today and the calendar', async ({ openApp }) => {
  const { evaluator, student, lecture } = await createAttendanceScenario();
  const page = await openApp({ user: evaluator, now: getInstantOn(0, '10:00'), path: 'today' });
  await getText(page, 'on site now').waitFor();
  await captureAtBothWidths(page, 'attendance/today');
  await getButton(page, /^Cancel day: Medical/).click();
  await captureScreen(page, 'attendance/today-cancel');
  await getButton(page, 'Keep this day').click();
  await getButton(page, 'Next day').click();
  await getText(page, 'No shifts on this day').waitFor();
  await captureScreen(page, 'attendance/today-empty');
  await openPath(page, `students/${student.id}?section=attendance`);
  await page.getByRole('radio', { name: /Excused$/ }).click();
  await captureAtBothWidths(page, 'attendance/calendar');
  await setClock(page, getInstantOn(0, '16:55'));
  await openPath(page, `lectures/${lecture.id}`);
  await getText(page, 'You see your own students').waitFor();
  await captureScreen(page, 'lectures/roster-evaluator');
});

test('check-in detail for a coordinator', async ({ openApp }) => {
  const { coordinator, corrected } = await createAttendanceScenario();
  const page = await openApp({ user: coordinator, path: `check-ins/${corrected.id}` });
  await getText(page, 'Times adjusted').waitFor();
  await captureAtBothWidths(page, 'attendance/check-in-verified');
});

test('student schedule, timesheet and correction', async ({ openApp }) => {
  const { student } = await createAttendanceScenario();
  const page = await openApp({ user: student, now: getInstantOn(0, '10:00'), path: 'schedule' });
  await getText(page, 'Pharmacology lecture').waitFor();
  await captureScreen(page, 'attendance/schedule');
  await openPath(page, 'logbook');
  await getText(page, 'Verified hours this term').waitFor();
  await captureScreen(page, 'attendance/timesheet');
  await getText(page, 'Excused').scrollIntoViewIfNeeded();
  await captureScreen(page, 'attendance/timesheet-scrolled');
  await captureSheet(page, /Absent$/, 'attendance/missed-day');
  await getButton(page, /No check-out/).click();
  await getText(page, 'There was no check-out').waitFor();
  await captureScreen(page, 'attendance/check-in-auto-closed');
  await getButton(page, 'Request a correction').click();
  await getButton(page, 'Send request').click();
  await captureScreen(page, 'attendance/correction-error');
  await page.getByRole('radio', { name: 'Forgot to check out' }).click();
  await captureScreen(page, 'attendance/correction');
  await updateSettings(page, { isOffline: true });
  await getButton(page, 'Send request').click();
  await getText(page, 'Pending:').waitFor();
  await captureScreen(page, 'attendance/correction-offline');
});

test('empty attendance screens', async ({ openApp }) => {
  const { otherStudent, coordinator } = await createCurrentProgram();
  const studentPage = await openApp({ user: otherStudent, path: 'schedule' });
  await getText(studentPage, 'Nothing scheduled this week').waitFor();
  await captureScreen(studentPage, 'attendance/schedule-empty');
  await openPath(studentPage, 'logbook');
  await getText(studentPage, 'No check-ins in').waitFor();
  await captureScreen(studentPage, 'attendance/timesheet-empty');
  const page = await openApp({ user: coordinator, path: 'lectures' });
  await getText(page, 'No upcoming lectures').waitFor();
  await captureAtBothWidths(page, 'lectures/list-empty');
});
