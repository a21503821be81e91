import type { ReactElement } from 'react';

import type { RosterEntry } from '@domain/attendance/roster';

import { Button } from '@/components/Button';
import { Row } from '@/components/Row';

import { describeRosterEntry, getDayTarget, getRosterBadge } from './rosterText';
import type { DayActions } from './useDayActions';

interface RosterRowProps {
  entry: RosterEntry;
  canManage: boolean;
  actions: DayActions;
}

export function RosterRow({ entry, canManage, actions }: RosterRowProps): ReactElement {
  const { student, status } = entry;
  const canExcuse = canManage && ['missing', 'absent', 'upcoming'].includes(status);
  const excuseButton = (
    <Button
      variant="plain"
      size="small"
      label="Excuse"
      accessibilityLabel={`Excuse ${student.name}`}
      onPress={() => actions.openForm('excuse', getDayTarget(entry))}
    />
  );
  return (
    <Row
      avatarName={student.name}
      title={student.name}
      subtitle={describeRosterEntry(entry)}
      subtitleLineCount={2}
      badge={canExcuse ? undefined : getRosterBadge(entry)}
      action={canExcuse ? excuseButton : null}
      onPress={() => actions.openDay(getDayTarget(entry))}
    />
  );
}
