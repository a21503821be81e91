import type { ReactElement } from 'react';

import type { ShiftRoster } from '@domain/attendance/rotationDay';
import { setRotationDayCancelledCallable } from '@domain/callables/attendance';
import { formatDate, formatTimeRange } from '@domain/time/format';

import { Button } from '@/components/Button';
import { useConfirm } from '@/components/ConfirmProvider';
import { Stack } from '@/components/Layout';
import { ErrorNotice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { useShowToast } from '@/components/ToastProvider';
import { useAction } from '@/hooks/useAction';
import { callFunction } from '@/services/functions';
import { SPACING } from '@/theme/metrics';

import { DAY_BADGES } from './dayBadges';

interface ShiftRowProps {
  roster: ShiftRoster;
  title: string;
  /** Comes before the shift's times. */
  detail?: string;
}

/** A shift's site and times, with cancelling or restoring that one day. */
export function ShiftRow({ roster, title, detail }: ShiftRowProps): ReactElement {
  const { rotation, session } = roster;
  const { name, date, state } = session;
  const confirm = useConfirm();
  const showToast = useShowToast();
  const isCancelled = state === 'cancelled';

  const toggle = useAction(async () => {
    const request = { rotationId: rotation.id, date, isCancelled: !isCancelled };
    await callFunction(setRotationDayCancelledCallable, request);
    showToast({ message: `${formatDate(date)} ${isCancelled ? 'restored' : 'cancelled'}` });
  });

  async function confirmCancellation(): Promise<void> {
    const isConfirmed = await confirm({
      title: `Cancel ${formatDate(date)}?`,
      message: `Nobody on ${name} will be expected that day. Anyone who checks in still earns their hours.`,
      confirmLabel: 'Cancel this day',
      cancelLabel: 'Keep this day',
      isDestructive: true,
    });
    if (isConfirmed) await toggle.run();
  }

  const label = isCancelled ? 'Restore' : 'Cancel day';
  const button = (
    <Button
      variant={isCancelled ? 'plain' : 'dangerPlain'}
      size="small"
      label={label}
      accessibilityLabel={`${label}: ${name}, ${formatDate(date)}`}
      isLoading={toggle.isPending}
      onPress={isCancelled ? toggle.run : confirmCancellation}
    />
  );
  const timeRange = formatTimeRange(session.startsAt, session.endsAt, session.timeZone);
  return (
    <>
      <Row
        icon={isCancelled ? 'ban' : 'business'}
        tone={state === 'scheduled' ? 'primary' : 'neutral'}
        title={title}
        subtitle={[detail, isCancelled ? 'Cancelled' : timeRange].filter(Boolean).join('\n')}
        badge={state === 'holiday' ? DAY_BADGES.holiday : undefined}
        action={state === 'scheduled' || isCancelled ? button : null}
      />
      {toggle.errorText && (
        <Stack style={{ padding: SPACING.md, paddingTop: 0 }}>
          <ErrorNotice text={toggle.errorText} />
        </Stack>
      )}
    </>
  );
}
