import type { ReactElement } from 'react';

import { RATING_LABELS } from '@domain/schemas/evaluations';

import { Row, RowGroup } from '@/components/Row';

import { useOpenFeedback } from './useOpenFeedback';
import { useUnreadFeedback } from './useUnreadFeedback';

export function LatestFeedbackCard(): ReactElement | null {
  const latest = useUnreadFeedback().unread?.[0];
  const openFeedback = useOpenFeedback();
  if (!latest) return null;
  const { targetTitle, decision, rating, comment, evaluatorName } = latest;
  const outcome = decision === 'return' ? 'Returned' : rating && RATING_LABELS[rating];
  return (
    <RowGroup>
      <Row
        avatarName={evaluatorName}
        title={outcome ? `${targetTitle} · ${outcome}` : targetTitle}
        subtitle={comment ? `“${comment}”` : `Rated by ${evaluatorName}`}
        subtitleLineCount={2}
        badge={{ label: 'New', tone: 'primary' }}
        onPress={() => openFeedback(latest)}
      />
    </RowGroup>
  );
}
