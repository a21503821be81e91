import type { ReactElement } from 'react';

import { sortBy } from '@domain/data/lists';
import { getFiringTime, listRemindableRotations } from '@domain/reminders/firings';

import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import { Hint } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { useMember } from '@/contexts/MemberContext';
import { useToday } from '@/hooks/useNow';
import { useAppNavigation } from '@/navigation/params';

import { BlockedNotice } from './BlockedNotice';
import { NoRotationState } from './NoRotationState';
import { ReminderCard } from './ReminderCard';
import { useAreNotificationsBlocked } from './useAreNotificationsBlocked';
import { type ReminderData, useReminders } from './useReminders';

interface ReminderListProps {
  data: ReminderData;
  /** Absent when the student has no rotation to set a reminder for. */
  onAdd?: () => void;
}

function ReminderList({ data, onAdd }: ReminderListProps): ReactElement {
  const { terms } = useMember().program;
  const isBlocked = useAreNotificationsBlocked();
  const items = data.reminders.flatMap((reminder) => {
    const rotation = data.rotations.find(({ id }) => id === reminder.rotationId);
    return rotation ? [{ reminder, rotation }] : [];
  });

  if (items.length === 0) {
    if (!onAdd) return <NoRotationState />;
    return (
      <EmptyState
        icon="alarm"
        tone="info"
        title="Never miss a check-in"
        message={`Get a notification before each ${terms.rotation} day. Tap it to check in.`}
        action={{ label: 'Set a reminder', icon: 'add', onPress: onAdd }}
      />
    );
  }
  return (
    <>
      {isBlocked && <BlockedNotice />}
      {sortBy(items, ({ reminder, rotation }) => getFiringTime(reminder, rotation)).map((item) => (
        <ReminderCard key={item.reminder.id} {...item} context={data} isBlocked={isBlocked} />
      ))}
      <Hint
        icon="calendar-outline"
        text={`Reminders skip holidays and cancelled days, and stop when your ${terms.rotation} ends.`}
      />
    </>
  );
}

export function RemindersScreen(): ReactElement {
  const navigation = useAppNavigation();
  const loadable = useReminders();
  const today = useToday();
  const canAdd = loadable.data && listRemindableRotations(loadable.data, today).length > 0;
  const onAdd = canAdd ? () => navigation.navigate('ReminderForm') : undefined;
  return (
    <Screen title="Reminders" addAction={onAdd && { label: 'Add reminder', onPress: onAdd }}>
      <Loaded loadable={loadable}>{(data) => <ReminderList data={data} onAdd={onAdd} />}</Loaded>
    </Screen>
  );
}
