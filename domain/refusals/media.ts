export const MEDIA_REFUSALS = {
  file_type_unsupported: 'This type of file can’t be added. Choose a photo or a PDF.',
  file_too_large: 'This file is larger than {limit}. Choose a smaller one.',
  file_unavailable: 'This file is no longer available.',
  not_a_participant: 'Only the two people in a chat can share its photos.',
  evidence_locked: 'This photo is evidence for a submitted attempt, so it can’t be removed.',
} as const;
