import type { ReactElement } from 'react';

import { DISCIPLINE_LABELS } from '@domain/program/disciplines';
import { findBlockingStep } from '@domain/program/setupProgress';
import { getTimeZoneName } from '@domain/program/timeZones';
import { formatDate } from '@domain/time/format';

import { Button } from '@/components/Button';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { PageHeading } from '@/components/SectionHeader';
import { useMember } from '@/contexts/MemberContext';
import { useIsWide } from '@/hooks/useIsWide';
import { useToday } from '@/hooks/useNow';
import { useAppNavigation } from '@/navigation/params';

import { ChatButton } from '../chat/ChatButton';
import { DayOverview } from './DayOverview';
import { SetupChecklist } from './SetupChecklist';
import { useSetupProgress } from './useSetupProgress';

export function CoordinatorHomeScreen(): ReactElement {
  const { user, program } = useMember();
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const today = useToday();
  const loadable = useSetupProgress();
  const nextStep = loadable.data && findBlockingStep(loadable.data);
  const isRunning = nextStep === null;
  const topic = nextStep ? DISCIPLINE_LABELS[program.discipline] : formatDate(today, 'long');
  const overline = `${topic} · ${getTimeZoneName(program.timeZone)}`;

  return (
    <Screen
      showsWordmark
      title={program.name}
      subtitle={isWide ? overline : undefined}
      contentWidth="wide"
      actions={
        <>
          {user.studentIds.length > 0 && <ChatButton />}
          {isWide && isRunning && (
            <Button
              label="Invite people"
              icon="person-add"
              variant="secondary"
              size="small"
              onPress={() => navigation.navigate('InviteForm')}
            />
          )}
        </>
      }
    >
      {!isWide && <PageHeading overline={overline} title={program.name} />}
      <Loaded loadable={loadable}>
        {(progress) =>
          nextStep ? (
            <SetupChecklist progress={progress} nextStep={nextStep} />
          ) : (
            <DayOverview progress={progress} />
          )
        }
      </Loaded>
    </Screen>
  );
}
