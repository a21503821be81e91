import type { ReactElement } from 'react';

import { closeIfExpired } from '@domain/checkIn/record';
import type { QueueItem } from '@domain/review/queue';
import { isReviewTargetType, type ReviewTarget, TARGET_COLLECTIONS } from '@domain/review/targets';

import { FallbackScreen } from '@/components/FallbackScreen';
import { useMember } from '@/contexts/MemberContext';
import { combineLoadables, type Loadable, mapLoadable } from '@/hooks/loadable';
import { useLiveDocument } from '@/hooks/useLiveData';
import { useNow } from '@/hooks/useNow';
import { useRecentRotations } from '@/hooks/useRecentRotations';

import { CheckInDecision } from './CheckInDecision';
import { CorrectionDecision } from './CorrectionDecision';
import type { DecisionProps } from './DecisionForm';
import { ActivityDecision, AttemptDecision, SbarDecision } from './FormDecisions';

interface EvaluatePaneProps extends Pick<DecisionProps, 'onFinished' | 'onDirtyChange'> {
  targetType: string;
  targetId: string;
  /** The queue that the item was opened from, for its position and to show it without a read. */
  queueItems: readonly QueueItem[];
}

function useReviewItem(targetType: string, targetId: string): Loadable<QueueItem | null> {
  const type = isReviewTargetType(targetType) ? targetType : null;
  const record = useLiveDocument(TARGET_COLLECTIONS[type ?? 'attempt'], type && targetId);
  const student = useLiveDocument('users', record.data?.studentId);
  return mapLoadable(combineLoadables({ record, student }), (data) =>
    data.record && data.student ? ({ type, ...data } as QueueItem) : null,
  );
}

function Decision({ target, ...props }: DecisionProps): ReactElement {
  const now = useNow();
  switch (target.type) {
    case 'attempt':
      return <AttemptDecision {...props} target={target} />;
    case 'activity':
      return <ActivityDecision {...props} target={target} />;
    case 'sbar':
      return <SbarDecision {...props} target={target} />;
    case 'correction':
      return <CorrectionDecision {...props} target={target} />;
    case 'checkin': {
      const current: ReviewTarget = { ...target, record: closeIfExpired(target.record, now) };
      return <CheckInDecision {...props} target={current} />;
    }
  }
}

/** Give it a `key` for each item, so that the form starts empty. */
export function EvaluatePane(props: EvaluatePaneProps): ReactElement {
  const { targetType, targetId, queueItems, ...callbacks } = props;
  const index = queueItems.findIndex(({ record }) => record.id === targetId);
  const title = index < 0 ? 'Evaluate' : `Evaluate · ${index + 1} of ${queueItems.length}`;
  const storedItem = useReviewItem(targetType, targetId);
  // An evaluator's rotations determine whether they can decide a check-in, so the form waits.
  const isEvaluator = useMember().user.role === 'evaluator';
  const dates = storedItem.data ? [storedItem.data.record.date] : [];
  const rotations = useRecentRotations(isEvaluator ? dates : undefined);
  const sources = combineLoadables({ item: storedItem, ...(isEvaluator && { rotations }) });
  const item = sources.data ? sources.data.item : queueItems[index];
  if (item) return <Decision {...callbacks} title={title} target={item} student={item.student} />;
  return <FallbackScreen title={title} loadable={sources} noun="item" />;
}
