import type { ReactElement } from 'react';

import { type AgendaItem, isAttended } from '@domain/checkIn/agenda';
import type { ProgramTerms } from '@domain/schemas/program';

import { Button } from '@/components/Button';
import { HeroCard } from '@/components/HeroCard';
import { Icon } from '@/components/Icon';
import { Inline, Stack } from '@/components/Layout';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { useMember } from '@/contexts/MemberContext';
import { useAppNavigation } from '@/navigation/params';

import { HeroDetail } from '../checkIn/HeroDetail';
import {
  formatCountdown,
  formatSessionTimes,
  isExtraDay,
  isFlexible,
} from '../checkIn/sessionText';
import type { CheckInSchedule } from '../checkIn/useCheckInSchedule';

interface SessionCardProps {
  schedule: CheckInSchedule;
  item: AgendaItem;
  isCheckingIn: boolean;
  onCheckIn: () => void;
  onOpen: () => void;
}

function getOverline(item: AgendaItem, schedule: CheckInSchedule, terms: ProgramTerms): string {
  const { kind, date } = item.session;
  if (kind === 'lecture') return date === schedule.today ? 'Today’s lecture' : 'Next lecture';
  if (!schedule.available.includes(item)) return 'Next shift';
  return isExtraDay(item) ? `Your ${terms.rotation}` : `Today’s ${terms.rotation}`;
}

function getPillLabel(item: AgendaItem, { checkIns, today, now }: CheckInSchedule): string {
  if (isAttended(item.session, checkIns)) return 'Checked out';
  if (isExtraDay(item)) return 'Extra day';
  return isFlexible(item) ? 'Any time' : formatCountdown(item.session, today, now);
}

/** The hero card for the session that is most relevant now. */
export function SessionCard(props: SessionCardProps): ReactElement {
  const { schedule, item, isCheckingIn, onCheckIn, onOpen } = props;
  const { session, site } = item;
  const { terms } = useMember().program;
  const navigation = useAppNavigation();
  const times = formatSessionTimes(item, schedule.today);
  // A later lecture keeps its button: the refusal gives the opening time.
  const offersCheckIn = session.kind === 'lecture' || schedule.available.includes(item);
  const openSchedule = (): void => navigation.navigate('Schedule');

  return (
    <HeroCard
      overline={getOverline(item, schedule, terms)}
      pillLabel={getPillLabel(item, schedule)}
    >
      <Touchable
        label={`${session.name}, ${site.name}, ${times}`}
        disabled={isCheckingIn}
        onPress={offersCheckIn ? onOpen : openSchedule}
      >
        <Inline>
          <Stack grow gap="xs">
            <Text variant="heading" color="onSolid">
              {session.name}
            </Text>
            <HeroDetail icon="location" text={site.name} />
            <HeroDetail icon="time" text={times} />
          </Stack>
          <Icon name="chevron-forward" size={18} color="onSolid" />
        </Inline>
      </Touchable>
      {offersCheckIn ? (
        <Button
          variant="onPrimaryHero"
          icon="navigate"
          label={isAttended(session, schedule.checkIns) ? 'Check in again' : 'Check in'}
          isLoading={isCheckingIn}
          onPress={onCheckIn}
        />
      ) : (
        <Button
          variant="onPrimaryHero"
          icon="calendar"
          label="See your schedule"
          onPress={openSchedule}
        />
      )}
    </HeroCard>
  );
}
