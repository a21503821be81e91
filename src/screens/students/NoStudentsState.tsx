import type { ReactElement } from 'react';

import { addArticle } from '@domain/text';

import { EmptyState } from '@/components/EmptyState';
import { useMember } from '@/contexts/MemberContext';

export function NoStudentsState(): ReactElement {
  const { program } = useMember();
  return (
    <EmptyState
      icon="people"
      title="No students yet"
      message={`Ask your coordinator to add you to ${addArticle(program.terms.rotation)}. Its students and their work then appear here.`}
    />
  );
}
