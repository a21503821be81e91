export const COMMON_REFUSALS = {
  unauthenticated: 'Sign in again to continue.',
  not_a_member: 'Join or create a program first.',
  member_deactivated: 'Your access to this program has ended. Ask your coordinator.',
  wrong_role: 'Your role in this program doesn’t allow this.',
  student_not_assigned: 'This student isn’t on one of your rotations.',
  not_found: 'This item no longer exists in your program.',
  invalid_input: 'Some of the details aren’t valid. Check them and try again.',
  permission_denied: 'This change wasn’t allowed. The item may be locked, or your access changed.',
  rate_limited: 'Too many tries. Wait a few minutes and try again.',
} as const;
