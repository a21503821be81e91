import type { ReactElement } from 'react';

import { isCorrectable } from '@domain/attendance/corrections';
import type { LocalCheckIn } from '@domain/checkIn/queuedTaps';

import { Button } from '@/components/Button';
import { FallbackScreen } from '@/components/FallbackScreen';
import { Grid, Stack } from '@/components/Layout';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { useMember } from '@/contexts/MemberContext';
import { useIsWide } from '@/hooks/useIsWide';
import { useLiveDocument } from '@/hooks/useLiveData';
import { useStudent } from '@/hooks/useProgramData';
import { useAppNavigation, useRouteParams } from '@/navigation/params';

import { EvaluationList } from '../feedback/EvaluationList';
import { ReopenButton } from '../review/ReopenButton';
import { CheckInHistory } from './CheckInHistory';
import { CheckInNotice } from './CheckInNotice';
import { CheckInFacts, CheckInFlags, CheckInTimesCard } from './CheckInOverview';
import { useCanManageSession } from './useCanManageSession';
import { useCheckIn } from './useCheckIn';
import { useCorrectionState } from './useCorrectionState';

function CheckInDetail({ checkIn }: { checkIn: LocalCheckIn }): ReactElement {
  const { id, studentId, status } = checkIn;
  const navigation = useAppNavigation();
  const { user } = useMember();
  const isWide = useIsWide();
  const isOwn = user.id === studentId;
  const student = useStudent(studentId).data;
  const correction = useCorrectionState(checkIn);
  const canManage = useCanManageSession(checkIn);
  const isCancelled = useLiveDocument('lectures', checkIn.lectureId).data?.cancelled ?? false;

  function renderMainAction(): ReactElement | null {
    if (isCancelled) return null;
    if (isOwn) {
      if (!isCorrectable(checkIn) || correction.isPending) return null;
      return (
        <Button
          variant={status === 'closed' ? 'secondary' : 'primary'}
          icon="create"
          label="Request a correction"
          onPress={() => navigation.navigate('CorrectionForm', { checkInId: id })}
        />
      );
    }
    if (status === 'verified') {
      return user.role === 'coordinator' ? (
        <ReopenButton targetType="checkin" targetId={id} />
      ) : null;
    }
    const { proposal } = correction;
    if (!canManage || (!proposal && (status === 'open' || status === 'rejected'))) return null;
    const target = proposal
      ? { targetType: 'correction', targetId: proposal.id }
      : { targetType: 'checkin', targetId: id };
    return (
      <Button
        icon="checkmark"
        label={proposal ? 'Review correction' : 'Review check-in'}
        onPress={() => navigation.navigate('Evaluate', target)}
      />
    );
  }

  return (
    <Screen
      title="Check-in"
      subtitle={isOwn ? undefined : student?.name}
      contentWidth="wide"
      footer={!isWide && renderMainAction()}
    >
      <Grid minColumnWidth={380}>
        <Stack>
          <CheckInTimesCard checkIn={checkIn} />
          <CheckInNotice {...{ checkIn, correction, isOwn, isCancelled }} />
          {isWide && renderMainAction()}
          <CheckInFlags checkIn={checkIn} />
          <CheckInFacts checkIn={checkIn} />
        </Stack>
        <Stack>
          <SectionHeader title="History" />
          <CheckInHistory checkIn={checkIn} />
          <EvaluationList studentId={studentId} targetId={id} />
          {correction.correctionIds.map((targetId) => (
            <EvaluationList
              key={targetId}
              studentId={studentId}
              targetId={targetId}
              title="Feedback on the correction"
            />
          ))}
        </Stack>
      </Grid>
    </Screen>
  );
}

export function CheckInDetailScreen(): ReactElement {
  const [{ checkInId }] = useRouteParams<'CheckInDetail'>();
  const checkIn = useCheckIn(checkInId);
  if (checkIn.data) return <CheckInDetail checkIn={checkIn.data} />;
  return <FallbackScreen title="Check-in" loadable={checkIn} noun="check-in" />;
}
