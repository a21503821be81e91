import type { ReactElement } from 'react';

import { IconButton } from '@/components/IconButton';
import { Loaded, NotFound } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { useMember } from '@/contexts/MemberContext';
import { useAppNavigation } from '@/navigation/params';

import { useDayActions } from '../attendance/useDayActions';
import { RosterList } from './RosterList';
import { useLectureRoster } from './useLectureRoster';
import { useRosterFooter } from './useRosterFooter';

/** A whole screen: its own route on a phone, and the detail pane of Lectures on a wide window. */
export function LectureRoster({ lectureId }: { lectureId: string }): ReactElement {
  const navigation = useAppNavigation();
  const isCoordinator = useMember().user.role === 'coordinator';
  const roster = useLectureRoster(lectureId);
  const actions = useDayActions();
  const managedRoster = isCoordinator ? roster.data : null;
  const footer = useRosterFooter(managedRoster, actions);
  return (
    <Screen
      title={roster.data?.lecture.title ?? 'Lecture'}
      scroll={roster.data === null}
      footer={footer}
      actions={
        managedRoster && (
          <IconButton
            icon="create-outline"
            label="Edit lecture"
            onPress={() => navigation.navigate('LectureForm', { lectureId })}
          />
        )
      }
    >
      <Loaded loadable={roster} padded>
        {(data) =>
          data ? <RosterList roster={data} actions={actions} /> : <NotFound noun="lecture" />
        }
      </Loaded>
      {actions.sheet}
    </Screen>
  );
}
