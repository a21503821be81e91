export const MEMBER_REFUSALS = {
  invite_not_found: 'That code doesn’t match an invite. Check it and try again.',
  invite_used: 'That code has already been used. Ask your coordinator for a new one.',
  invite_expired: 'That code has expired. Ask your coordinator to renew it.',
  invite_revoked: 'That code was revoked. Ask your coordinator for a new one.',
  invite_not_pending: 'This invite has already been used or revoked.',
  already_a_member: 'This account already belongs to a program.',
  cohort_required: 'Choose a cohort for the student.',
  last_coordinator: 'A program needs a coordinator. Make someone else a coordinator first.',
  member_deleted: 'This person deleted their account, so it can’t be changed.',
  no_current_cohort: 'Only an active student has a cohort start date.',
  not_an_evaluator: '{name} isn’t an active educator in your program.',
  student_not_in_cohort: '{name} isn’t a student in this cohort.',
  placement_outside_rotation: 'The dates for {name} fall outside the start and end dates.',
  rotation_cohort_locked:
    'Students have already checked in, so the cohort can’t change. Duplicate it instead.',
  roster_too_large: 'This file is over 2 MB. Export only the names and emails, and try again.',
  roster_sheet_too_large:
    'This spreadsheet holds too much data. Copy the names and emails to a new file.',
  roster_too_many_rows: 'This roster has more than 2,000 rows. Split it into smaller files.',
  roster_unsupported_format:
    'This file isn’t a roster that can be read. Save it as CSV or XLSX, and try again.',
  roster_unclosed_quote: 'Row {rowNumber} has a quotation mark out of place. Fix it and try again.',
  roster_columns_not_found:
    'This doesn’t look like a roster. It needs full names or emails, under headings such as Name and Email.',
  roster_empty: 'There is nobody in this roster.',
} as const;
