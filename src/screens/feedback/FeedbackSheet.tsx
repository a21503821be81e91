import type { ReactElement } from 'react';

import type { Evaluation } from '@domain/schemas/evaluations';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { useLiveDocument } from '@/hooks/useLiveData';
import { useAppNavigation } from '@/navigation/params';

import { EvaluationCard } from './EvaluationCard';

interface FeedbackSheetProps {
  evaluation: Evaluation;
  onClose: () => void;
}

/** Shows feedback whose target has no screen: general feedback, or a correction's decision. */
export function FeedbackSheet({ evaluation, onClose }: FeedbackSheetProps): ReactElement {
  const navigation = useAppNavigation();
  const correctionId = evaluation.targetType === 'correction' ? evaluation.targetId : null;
  const checkInId = useLiveDocument('corrections', correctionId).data?.checkInId;
  return (
    <Sheet
      title={evaluation.targetTitle}
      onClose={onClose}
      footer={
        checkInId ? (
          <Button
            label="View check-in"
            onPress={() => {
              onClose();
              navigation.navigate('CheckInDetail', { checkInId });
            }}
          />
        ) : (
          <Button label="Done" variant="secondary" onPress={onClose} />
        )
      }
    >
      <EvaluationCard evaluation={evaluation} />
    </Sheet>
  );
}
