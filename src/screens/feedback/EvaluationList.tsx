import type { ReactElement } from 'react';

import { Stack } from '@/components/Layout';
import { SectionHeader } from '@/components/SectionHeader';

import { EvaluationCard } from './EvaluationCard';
import { useTargetEvaluations } from './useTargetEvaluations';

interface EvaluationListProps {
  studentId: string;
  targetId: string;
  title?: string;
}

/** One item's evaluations, newest first. Renders nothing until there is one. */
export function EvaluationList({
  studentId,
  targetId,
  title = 'Feedback',
}: EvaluationListProps): ReactElement | null {
  const evaluations = useTargetEvaluations(studentId, targetId);
  if (evaluations.length === 0) return null;
  return (
    <Stack>
      <SectionHeader title={title} />
      {evaluations.map((evaluation) => (
        <EvaluationCard key={evaluation.id} evaluation={evaluation} />
      ))}
    </Stack>
  );
}
