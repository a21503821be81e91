import { buildUser } from '@dev/seed/factories';

import { getMessagePreview, getParticipants } from './threads';

test('gives both participants the same thread id', () => {
  const student = buildUser({ id: 'maya', programId: 'p', role: 'student', name: 'Maya' });
  const evaluator = buildUser({ id: 'dana', programId: 'p', role: 'evaluator', name: 'Dana' });
  expect([getParticipants(student, 'dana').id, getParticipants(evaluator, 'maya').id]).toEqual([
    'maya_dana',
    'maya_dana',
  ]);
});

test('previews a message without text as "Photo"', () => {
  expect(getMessagePreview({ text: '' })).toBe('Photo');
});

test('shortens a preview without splitting an emoji', () => {
  expect(getMessagePreview({ text: '🙂'.repeat(100) })).toBe('🙂'.repeat(60));
});
