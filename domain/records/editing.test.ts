import { getSavedState } from './editing';

test('a new record that is not submitted is a draft', () => {
  expect(getSavedState(null, false, 200)).toEqual({
    status: 'draft',
    updatedAt: 200,
    submittedAt: null,
  });
});

test('a returned record stays returned until it is submitted', () => {
  expect(getSavedState({ status: 'returned', submittedAt: 100 }, false, 200)).toEqual({
    status: 'returned',
    updatedAt: 200,
    submittedAt: 100,
  });
});

test('a resubmission replaces submittedAt', () => {
  expect(getSavedState({ status: 'returned', submittedAt: 100 }, true, 200)).toEqual({
    status: 'submitted',
    updatedAt: 200,
    submittedAt: 200,
  });
});
