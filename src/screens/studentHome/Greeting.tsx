import type { ReactElement } from 'react';

import { getFirstName } from '@domain/text';
import { formatDate } from '@domain/time/format';
import { getLocalTime } from '@domain/time/zonedTime';

import { PageHeading } from '@/components/SectionHeader';
import { useMember } from '@/contexts/MemberContext';

import type { CheckInSchedule } from '../checkIn/useCheckInSchedule';

function getSalutation(localTime: string): string {
  if (localTime < '12:00') return 'Good morning';
  return localTime < '17:00' ? 'Good afternoon' : 'Good evening';
}

interface GreetingProps {
  schedule: CheckInSchedule;
  isNewStudent?: boolean;
}

export function Greeting({ schedule, isNewStudent }: GreetingProps): ReactElement {
  const { user, program } = useMember();
  const localTime = getLocalTime(schedule.now, program.timeZone);
  return (
    <PageHeading
      overline={formatDate(schedule.today, 'long')}
      title={`${isNewStudent ? 'Welcome' : getSalutation(localTime)}, ${getFirstName(user.name)}`}
    />
  );
}
