import type { ReactElement } from 'react';

import { formatNumber } from '@domain/text';
import { formatHours } from '@domain/time/format';

import { StatCard } from '@/components/StatCard';
import { useMember } from '@/contexts/MemberContext';
import { useStudentHours } from '@/hooks/useStudentHours';
import { openTab, useAppNavigation } from '@/navigation/params';

const TITLE = 'Hours this term';

export function HoursCard(): ReactElement {
  const navigation = useAppNavigation();
  const { data, error, retry } = useStudentHours(useMember().user.id);
  if (!data && error) {
    return <StatCard title={TITLE} value="–" caption="Didn’t load. Try again." onPress={retry} />;
  }
  if (!data) return <StatCard title={TITLE} value="–" ratio={0} caption="Not loaded yet" />;

  const { verifiedMinutes, pendingMinutes, targetHours } = data;
  const pendingText = `${formatHours(pendingMinutes)} h awaiting sign-off`;
  return (
    <StatCard
      title={TITLE}
      value={formatHours(verifiedMinutes)}
      suffix={targetHours ? `of ${formatNumber(targetHours)}` : 'h'}
      ratio={targetHours ? verifiedMinutes / (targetHours * 60) : undefined}
      caption={pendingMinutes > 0 ? pendingText : 'None awaiting sign-off'}
      onPress={() => openTab(navigation, 'Logbook', { section: 'hours' })}
    />
  );
}
