export const ATTENDANCE_REFUSALS = {
  attendance_times_invalid: 'Check-out must be after check-in, by 16 hours at most.',
  attendance_times_off_session: 'These times don’t fall on this day.',
  attendance_times_in_future: 'This time hasn’t come yet.',
  attendance_check_out_required: 'This day is over, so enter a check-out time.',
  session_not_managed: 'Someone else manages the attendance for {name}.',
  student_present: 'This student was present, so there is no absence to excuse.',
  day_not_scheduled: 'Nobody is expected on this day.',
  check_in_not_correctable: 'A check-in can be corrected after it closes and until it’s verified.',
  correction_already_requested: 'You’ve already asked for a correction to this check-in.',
} as const;
