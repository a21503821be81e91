import { type ReactElement, useMemo } from 'react';

import { listRemindableRotations, listUpcomingFirings } from '@domain/reminders/firings';
import { formatFiring } from '@domain/reminders/labels';
import { capitalizeFirst } from '@domain/text';

import { Row, type RowProps } from '@/components/Row';
import { useNow, useToday } from '@/hooks/useNow';
import { useAppNavigation } from '@/navigation/params';

import { BLOCKED_TEXT } from './BlockedNotice';
import { useAreNotificationsBlocked } from './useAreNotificationsBlocked';
import { useReminders } from './useReminders';

/** For a RowGroup. It always renders a row, so that the group's dividers stay correct. */
export function NextReminderRow(): ReactElement {
  const navigation = useAppNavigation();
  const { data } = useReminders();
  const now = useNow();
  const today = useToday();
  const isBlocked = useAreNotificationsBlocked();
  const next = useMemo(
    () => data && listUpcomingFirings(data.reminders, data, now, 1)[0],
    [data, now],
  );

  const canAddFirst =
    data?.reminders.length === 0 && listRemindableRotations(data, today).length > 0;

  function getContent(): RowProps {
    if (!data) return { title: 'Reminders', subtitle: 'A notification before each shift' };
    if (!next) return { title: 'Set a reminder', subtitle: 'A notification before each shift' };
    if (!isBlocked) return { title: 'Next reminder', subtitle: formatFiring(next, now) };
    return {
      title: 'Next reminder',
      subtitle: capitalizeFirst(BLOCKED_TEXT),
      icon: 'notifications-off',
      tone: 'warning',
    };
  }

  return (
    <Row
      icon="alarm"
      tone="info"
      {...getContent()}
      onPress={() =>
        canAddFirst ? navigation.navigate('ReminderForm') : navigation.navigate('Reminders')
      }
    />
  );
}
