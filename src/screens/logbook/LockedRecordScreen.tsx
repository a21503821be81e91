import type { ReactElement, ReactNode } from 'react';

import { formatDate } from '@domain/time/format';

import { Badge, type BadgeProps } from '@/components/Badge';
import { Card } from '@/components/Card';
import { IconTile } from '@/components/IconTile';
import { Divider, Inline, Stack } from '@/components/Layout';
import { RECORD_TYPE_STYLES } from '@/components/recordBadges';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { useAppNavigation } from '@/navigation/params';
import type { WithSync } from '@/offline/queuedDocuments';

import { EvaluationList } from '../feedback/EvaluationList';
import { RecordNotice } from './RecordNotice';
import type { StudentRecord } from './useRecord';

interface LockedRecordScreenProps {
  title: string;
  type: keyof typeof RECORD_TYPE_STYLES;
  record: WithSync<StudentRecord>;
  heading: string;
  badges?: BadgeProps[];
  notes?: string;
  children?: ReactNode;
}

/** A submitted or verified record, with its feedback below. */
export function LockedRecordScreen({
  title,
  type,
  record,
  heading,
  badges = [],
  notes,
  children,
}: LockedRecordScreenProps): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Screen title={title}>
      <RecordNotice record={record} closeForm={navigation.goBack} />
      <Card>
        <Inline gap="md">
          <IconTile {...RECORD_TYPE_STYLES[type]} size={44} />
          <Stack grow gap="none">
            <Text variant="section">{heading}</Text>
            <Text variant="secondary">{formatDate(record.date, 'long')}</Text>
          </Stack>
        </Inline>
        {badges.length > 0 && (
          <Inline wrap>
            {badges.map((badge, index) => (
              <Badge key={index} {...badge} />
            ))}
          </Inline>
        )}
        {notes ? <Divider /> : null}
        {notes ? <Text selectable>{notes}</Text> : null}
      </Card>
      {children}
      <EvaluationList studentId={record.studentId} targetId={record.id} />
    </Screen>
  );
}
