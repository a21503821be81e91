import type { ReactElement } from 'react';

import type { AgendaItem } from '@domain/checkIn/agenda';
import { getRoleLabel } from '@domain/roles';

import { Row, RowGroup } from '@/components/Row';
import { SITE_TYPE_STYLES } from '@/components/siteTypeStyles';
import { useMember } from '@/contexts/MemberContext';
import { useMembers } from '@/hooks/useProgramData';

import { formatSessionTimes, isExtraDay } from './sessionText';

export function SessionDetails({ item, today }: { item: AgendaItem; today: string }): ReactElement {
  const { terms } = useMember().program;
  const { session, site, rotation } = item;
  const evaluators = useMembers().data?.filter(({ id }) => rotation?.evaluatorIds.includes(id));
  return (
    <RowGroup>
      <Row
        {...SITE_TYPE_STYLES[site.type]}
        title={site.name}
        subtitle={`${session.name} · ${formatSessionTimes(item, today)}`}
        badge={isExtraDay(item) ? { label: 'Extra day', tone: 'info' } : undefined}
      />
      {evaluators?.map(({ id, name }) => (
        <Row
          key={id}
          avatarName={name}
          title={name}
          subtitle={`${getRoleLabel('evaluator', terms)} · signs off your hours`}
        />
      ))}
    </RowGroup>
  );
}
