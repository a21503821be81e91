import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import {
  getFiringTime,
  listActiveWeekdays,
  listReminderFirings,
  type ReminderContext,
} from '@domain/reminders/firings';
import { formatFiring, formatLead } from '@domain/reminders/labels';
import type { Rotation } from '@domain/schemas/rotations';
import { formatTimeOfDay, formatWeekdays } from '@domain/time/format';

import { Badge, type BadgeProps } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Switch } from '@/components/form/Switch';
import { Inline, Stack } from '@/components/Layout';
import { ErrorNotice } from '@/components/Notice';
import { SYNC_BADGES } from '@/components/syncBadges';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useAction } from '@/hooks/useAction';
import { useNow } from '@/hooks/useNow';
import { useAppNavigation } from '@/navigation/params';
import { SPACING } from '@/theme/metrics';

import { BLOCKED_TEXT } from './BlockedNotice';
import { type QueuedReminder, useSaveReminder } from './useReminders';

interface ReminderCardProps {
  reminder: QueuedReminder;
  rotation: Rotation;
  context: ReminderContext;
  isBlocked: boolean;
}

function getStatusBadge(
  { reminder, context, isBlocked }: ReminderCardProps,
  now: number,
): BadgeProps {
  if (!reminder.enabled) return { label: 'Off' };
  if (isBlocked) return { label: BLOCKED_TEXT, tone: 'warning', icon: 'notifications-off' };
  const [next] = listReminderFirings(reminder, context, now, 1);
  if (!next) return { label: 'No upcoming days' };
  return { label: formatFiring(next, now), tone: 'info', icon: 'alarm' };
}

export function ReminderCard(props: ReminderCardProps): ReactElement {
  const { reminder, rotation } = props;
  const { sync } = reminder;
  const navigation = useAppNavigation();
  const saveReminder = useSaveReminder();
  const toggle = useAction(
    (enabled: boolean) => saveReminder({ ...reminder, enabled }, rotation.name),
    { worksOffline: true },
  );
  const status = getStatusBadge(props, useNow());
  const time = formatTimeOfDay(getFiringTime(reminder, rotation));
  const weekdays = formatWeekdays(listActiveWeekdays(reminder, rotation));
  const schedule = [weekdays, formatLead(reminder.leadMin)].filter(Boolean).join(' · ');

  return (
    <>
      <Card flush>
        <Touchable
          label={[time, rotation.name, schedule, status.label].join(', ')}
          onPress={() => navigation.navigate('ReminderForm', { reminderId: reminder.id })}
          style={styles.content}
        >
          <Text
            variant="figure"
            color={reminder.enabled ? 'title' : 'secondary'}
            style={styles.time}
          >
            {time}
          </Text>
          <Stack gap="none">
            <Text variant="row">{rotation.name}</Text>
            <Text variant="secondary">{schedule}</Text>
          </Stack>
          <Inline wrap gap="xs">
            <Badge {...status} />
            {sync && sync.status !== 'synced' && <Badge {...SYNC_BADGES[sync.status]} />}
          </Inline>
        </Touchable>
        <Stack justify="center" style={styles.toggle}>
          <Switch
            label={`Remind at ${time} for ${rotation.name}`}
            value={reminder.enabled}
            onChange={toggle.run}
          />
        </Stack>
      </Card>
      <ErrorNotice text={toggle.errorText} />
    </>
  );
}

const styles = StyleSheet.create({
  content: { padding: 14, gap: SPACING.sm, outlineOffset: -3 },
  time: { marginRight: 64, marginBottom: -SPACING.xs },
  toggle: { position: 'absolute', top: 14, right: 14, height: 32 },
});
