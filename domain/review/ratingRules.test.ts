import { type Assessment, listRatingViolations } from './ratingRules';

function listReasons(fields: Partial<Assessment>) {
  const assessment: Assessment = {
    targetType: 'attempt',
    decision: 'verify',
    rating: 3,
    comment: '',
    ...fields,
  };
  return listRatingViolations(assessment).map(({ reason }) => reason);
}

test.each(['activity', 'attempt', 'sbar'] as const)('requires a rating for %s', (targetType) => {
  expect(listReasons({ targetType, rating: null })).toEqual(['rating_required']);
});

test.each(['checkin', 'correction'] as const)('accepts %s without a rating', (targetType) => {
  expect(listReasons({ targetType, rating: null })).toEqual([]);
});

test.each([3, 4] as const)('verifies an attempt rated %i without a comment', (rating) => {
  expect(listReasons({ rating })).toEqual([]);
});

test.each([1, 2] as const)('does not verify an attempt rated %i', (rating) => {
  expect(listReasons({ rating, comment: 'Missed the vein.' })).toEqual(['rating_below_competent']);
});

test('verifies an activity rated 2', () => {
  expect(listReasons({ targetType: 'activity', rating: 2 })).toEqual([]);
});

test('requires a comment to return, and whitespace is not one', () => {
  expect(listReasons({ decision: 'return', comment: ' \n' })).toEqual(['return_comment_required']);
});

test('requires a comment for a rating of 1', () => {
  expect(listReasons({ targetType: 'checkin', rating: 1 })).toEqual(['unsafe_comment_required']);
});

test('requires a comment for general feedback', () => {
  expect(listReasons({ targetType: 'general', decision: null })).toEqual([
    'feedback_comment_required',
  ]);
});
