import type { ReactElement } from 'react';
import { View } from 'react-native';

import { sortBy } from '@domain/data/lists';
import type { CheckIn, CheckInEvent } from '@domain/schemas/checkIns';
import { MINUTE_MS } from '@domain/time/dates';
import { formatDateTime, formatTime, formatTimeRange } from '@domain/time/format';

import { Card } from '@/components/Card';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { Inline, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import type { Tone } from '@/theme/colors';
import { SPACING } from '@/theme/metrics';
import { useColors } from '@/theme/useTheme';

interface HistoryStyle {
  title: string;
  icon: IconName;
  tone: Tone;
}

type HistoryItem = HistoryStyle & { occurredAt: number; details: string[] };

const EVENT_STYLES: Record<CheckInEvent['type'], HistoryStyle> = {
  auto_closed: { title: 'Closed with no check-out', icon: 'time', tone: 'danger' },
  recorded: { title: 'Recorded', icon: 'person-add', tone: 'primary' },
  correction_requested: { title: 'Correction requested', icon: 'create', tone: 'info' },
  correction_approved: { title: 'Correction approved', icon: 'checkmark', tone: 'success' },
  correction_returned: { title: 'Correction returned', icon: 'arrow-undo', tone: 'danger' },
  adjusted: { title: 'Times adjusted', icon: 'create', tone: 'warning' },
  verified: { title: 'Verified', icon: 'checkmark', tone: 'success' },
  rejected: { title: 'Returned', icon: 'arrow-undo', tone: 'danger' },
  reopened: { title: 'Reopened', icon: 'lock-open', tone: 'warning' },
};

function describeEvent(event: CheckInEvent, timeZone: string): HistoryItem {
  const { type, actor, occurredAt, note, previousTimes } = event;
  const style = EVENT_STYLES[type];
  const details = note ? [`“${note}”`] : [];
  if (previousTimes) {
    const { inAt, outAt } = previousTimes;
    details.push(
      outAt === null
        ? `Was ${formatTime(inAt, timeZone)} with no check-out`
        : `Was ${formatTimeRange(inAt, outAt, timeZone)}`,
    );
  }
  const title = actor ? `${style.title} by ${actor.name}` : style.title;
  return { ...style, title, occurredAt, details };
}

/** The student's own taps, at their times before any adjustment. */
function listTaps(checkIn: CheckIn): HistoryItem[] {
  const { receivedAt, outReceivedAt, timeZone, history } = checkIn;
  const { inAt, outAt } = history.find((event) => event.previousTimes)?.previousTimes ?? checkIn;
  const describeReceipt = (tappedAt: number, arrivedAt: number): string[] =>
    Math.abs(arrivedAt - tappedAt) < MINUTE_MS
      ? []
      : [`Received ${formatDateTime(arrivedAt, timeZone)}`];

  const taps: HistoryItem[] = [];
  const wasTapped = !checkIn.recordedBy && history[0]?.type !== 'correction_approved';
  if (wasTapped) {
    const details = describeReceipt(inAt, receivedAt);
    taps.push({
      title: 'Checked in',
      icon: 'navigate',
      tone: 'primary',
      occurredAt: inAt,
      details,
    });
  }
  if (outAt !== null && outReceivedAt !== null) {
    const details = describeReceipt(outAt, outReceivedAt);
    taps.push({ title: 'Checked out', icon: 'exit', tone: 'primary', occurredAt: outAt, details });
  }
  return taps;
}

export function CheckInHistory({ checkIn }: { checkIn: CheckIn }): ReactElement {
  const { history, timeZone } = checkIn;
  const { border } = useColors();
  const items = sortBy(
    [...listTaps(checkIn), ...history.map((event) => describeEvent(event, timeZone))],
    (item) => item.occurredAt,
  );
  return (
    <Card style={{ gap: 0 }}>
      {items.map(({ title, icon, tone, occurredAt, details }, index) => {
        const isLast = index === items.length - 1;
        return (
          <Inline key={index} gap="md" align="stretch">
            <Stack gap="none" align="center">
              <IconTile icon={icon} tone={tone} size={32} />
              {!isLast && <View style={{ flex: 1, width: 2, backgroundColor: border }} />}
            </Stack>
            <Stack grow gap="none" style={{ paddingBottom: isLast ? 0 : SPACING.lg }}>
              <Text variant="label">{title}</Text>
              <Text variant="caption">{formatDateTime(occurredAt, timeZone)}</Text>
              {details.map((detail) => (
                <Text key={detail} variant="secondary" color="text" style={{ marginTop: 2 }}>
                  {detail}
                </Text>
              ))}
            </Stack>
          </Inline>
        );
      })}
    </Card>
  );
}
