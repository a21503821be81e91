import type { ReactElement, ReactNode } from 'react';

import { type Evaluation, RATING_LABELS } from '@domain/schemas/evaluations';
import { formatRelativeDate } from '@domain/time/format';
import { getLocalDate } from '@domain/time/zonedTime';

import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import { Row } from '@/components/Row';
import { RowList } from '@/components/RowList';
import { useMember } from '@/contexts/MemberContext';
import { useToday } from '@/hooks/useNow';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useAppNavigation } from '@/navigation/params';
import { TARGET_STYLES } from '@/screens/review/targetStyles';
import { buildStudentHistoryQuery } from '@/services/reviewQueries';

import { getDecisionBadge } from '../feedback/EvaluationBadges';

function HistoryRow({ evaluation }: { evaluation: Evaluation }): ReactElement {
  const navigation = useAppNavigation();
  const { targetType, targetId, targetTitle, evaluatorName, rating, comment } = evaluation;
  const byline = rating ? `${evaluatorName} · ${RATING_LABELS[rating]}` : evaluatorName;
  const badge = evaluation.reopened ? { label: 'Reopened' } : getDecisionBadge(evaluation);
  return (
    <Row
      {...TARGET_STYLES[targetType]}
      title={targetTitle}
      subtitle={comment ? `${byline}\n“${comment}”` : byline}
      // General feedback has no screen of its own, so its row shows the whole comment.
      subtitleLineCount={targetId ? 4 : undefined}
      badge={badge ?? undefined}
      onPress={
        targetId ? () => navigation.navigate('Evaluate', { targetType, targetId }) : undefined
      }
    />
  );
}

interface StudentHistoryProps {
  studentId: string;
  header: ReactNode;
}

/** The student's evaluations, newest first, one page at a time. */
export function StudentHistory({ studentId, header }: StudentHistoryProps): ReactElement {
  const { user, program } = useMember();
  const navigation = useAppNavigation();
  const today = useToday();
  const evaluations = usePagedQuery(buildStudentHistoryQuery(user, studentId));
  const emptyState = (
    <EmptyState
      icon="chatbox-ellipses"
      title="No evaluations yet"
      message="Every decision and comment for this student is kept here."
      action={{
        label: 'Write the first feedback',
        onPress: () => navigation.navigate('WriteFeedback', { studentId }),
      }}
    />
  );
  return (
    <RowList
      items={evaluations.data ?? []}
      getKey={(evaluation) => evaluation.id}
      getSectionTitle={({ createdAt }) =>
        formatRelativeDate(getLocalDate(createdAt, program.timeZone), today)
      }
      renderRow={(evaluation) => <HistoryRow evaluation={evaluation} />}
      header={header}
      empty={<Loaded loadable={evaluations}>{() => emptyState}</Loaded>}
      onEndReached={evaluations.loadMore}
    />
  );
}
