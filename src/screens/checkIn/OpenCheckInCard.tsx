import type { ReactElement } from 'react';

import { calculateElapsedMin } from '@domain/attendance/expiry';
import { describeFlag, FLAG_LABELS } from '@domain/checkIn/flagText';
import type { LocalCheckIn } from '@domain/checkIn/queuedTaps';
import { formatDuration, formatTime } from '@domain/time/format';

import { Button } from '@/components/Button';
import { HeroCard } from '@/components/HeroCard';
import { Stack } from '@/components/Layout';
import { ErrorNotice, Notice } from '@/components/Notice';
import { ProgressBar } from '@/components/Progress';
import { SYNC_BADGES } from '@/components/syncBadges';
import { Text } from '@/components/Text';
import { useAction } from '@/hooks/useAction';
import { useNow } from '@/hooks/useNow';

import { HeroDetail } from './HeroDetail';
import type { Taps } from './useTaps';

const TIMER_RESOLUTION_MS = 5000;

/** A component of its own, so that each tick renders only the timer. */
function Timer({ checkIn }: { checkIn: LocalCheckIn }): ReactElement {
  const { inAt, scheduledEndAt, sessionName, siteName, isExtraDay } = checkIn;
  const now = Math.max(inAt, useNow(TIMER_RESOLUTION_MS));
  const hasScheduledEnd = !isExtraDay && scheduledEndAt > inAt;
  return (
    <Stack>
      <Stack gap="xs">
        <Text variant="display" color="onSolid" role="timer">
          {formatDuration(calculateElapsedMin(inAt, now))}
        </Text>
        <HeroDetail icon="today" text={sessionName} />
        <HeroDetail icon="location" text={siteName} />
      </Stack>
      {hasScheduledEnd && (
        <ProgressBar tone="onSolid" ratio={(now - inAt) / (scheduledEndAt - inAt)} />
      )}
    </Stack>
  );
}

interface OpenCheckInCardProps {
  checkIn: LocalCheckIn;
  taps: Taps;
}

export function OpenCheckInCard({ checkIn, taps }: OpenCheckInCardProps): ReactElement {
  const { kind, inAt, closesAt, timeZone, syncStatus, flags } = checkIn;
  const checkOut = useAction(() => taps.checkOut(checkIn), { worksOffline: true });
  return (
    <>
      <HeroCard
        tone="success"
        overline={`Checked in at ${formatTime(inAt, timeZone)}`}
        pillLabel={SYNC_BADGES[syncStatus ?? 'synced'].label}
      >
        <Timer checkIn={checkIn} />
        {kind === 'lecture' && (
          <HeroDetail
            icon="checkmark-circle"
            text={`No need to check out. This ends at ${formatTime(closesAt, timeZone)}.`}
          />
        )}
        <Button
          variant="onSuccessHero"
          icon="log-out"
          label={kind === 'lecture' ? 'Check out early' : 'Check out'}
          isLoading={checkOut.isPending}
          onPress={checkOut.run}
        />
      </HeroCard>
      <ErrorNotice text={checkOut.errorText} />
      {flags.length > 0 && (
        <Notice
          tone="warning"
          icon="flag"
          title={`Flagged: ${flags.map((flag) => FLAG_LABELS[flag].toLowerCase()).join(', ')}`}
          message={flags.map((flag) => describeFlag(flag, checkIn)).join(' ')}
        />
      )}
    </>
  );
}
