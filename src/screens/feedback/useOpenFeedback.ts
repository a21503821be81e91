import { StackActions } from '@react-navigation/native';

import type { Evaluation } from '@domain/schemas/evaluations';

import { useAppNavigation } from '@/navigation/params';

import { useUnreadFeedback } from './useUnreadFeedback';

/** Returns the function that marks an evaluation read and shows it with its item. */
export function useOpenFeedback(): (evaluation: Evaluation) => Promise<void> {
  const navigation = useAppNavigation();
  const { markRead } = useUnreadFeedback();

  function openTarget({ id, targetType, targetId }: Evaluation): void {
    if (targetId === null || targetType === 'general' || targetType === 'correction') {
      return navigation.navigate('Feedback', { evaluationId: id });
    }
    // `push` keeps an open form of the same kind, and its input, under the new screen.
    const actions = {
      activity: StackActions.push('ActivityForm', { activityId: targetId }),
      attempt: StackActions.push('AttemptForm', { attemptId: targetId }),
      sbar: StackActions.push('SbarForm', { sbarId: targetId }),
      checkin: StackActions.push('CheckInDetail', { checkInId: targetId }),
    };
    navigation.dispatch(actions[targetType]);
  }

  return (evaluation) => {
    openTarget(evaluation);
    return markRead([evaluation]);
  };
}
