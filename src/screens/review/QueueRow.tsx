import type { ReactElement } from 'react';

import { formatDistance } from '@domain/checkIn/distance';
import { FLAG_LABELS } from '@domain/checkIn/flagText';
import { GENERAL_SBAR_TITLE } from '@domain/records/labels';
import { getSubmittedAt, type QueueItem } from '@domain/review/queue';
import type { CheckIn } from '@domain/schemas/checkIns';
import type { Skill } from '@domain/schemas/skills';
import { formatDate, formatTimeAgo } from '@domain/time/format';

import { Row, type RowProps } from '@/components/Row';
import { useMember } from '@/contexts/MemberContext';
import { useNow } from '@/hooks/useNow';

import { TARGET_STYLES } from './targetStyles';
import { useAttemptProgress } from './useAttemptProgress';

const FLAGGED_STYLE: Partial<RowProps> = {
  icon: 'flag',
  tone: 'warning',
  badge: { label: 'Flagged', tone: 'warning' },
};

function getFlagTitle({ flags, distanceM, sessionName }: CheckIn): string {
  if (flags.includes('out_of_radius') && distanceM !== null) {
    return `Check-in ${formatDistance(distanceM)} from site`;
  }
  return flags[0] ? FLAG_LABELS[flags[0]] : sessionName;
}

export function getQueueItemTitle(
  { type, record }: QueueItem,
  skillsById: ReadonlyMap<string, Skill>,
): string {
  switch (type) {
    case 'checkin':
      return getFlagTitle(record);
    case 'correction':
      return `Correction for ${formatDate(record.date, 'short')}`;
    case 'attempt':
      return skillsById.get(record.skillId)?.title ?? 'Skill attempt';
    case 'sbar':
      return record.assignmentId ? `SBAR: ${record.assignmentTitle}` : GENERAL_SBAR_TITLE;
    case 'activity':
      return `Activity: ${record.type}`;
  }
}

interface QueueRowProps extends Pick<RowProps, 'isSelected' | 'onPress'> {
  item: QueueItem;
  skillsById: ReadonlyMap<string, Skill>;
}

export function QueueRow({ item, skillsById, ...rowProps }: QueueRowProps): ReactElement {
  const { program } = useMember();
  const now = useNow();
  const attempt = item.type === 'attempt' ? item.record : null;
  const progress = useAttemptProgress(attempt, attempt && skillsById.get(attempt.skillId));
  const title = getQueueItemTitle(item, skillsById);
  const age = formatTimeAgo(getSubmittedAt(item), now, program.timeZone);
  return (
    <Row
      {...(item.type === 'checkin' ? FLAGGED_STYLE : TARGET_STYLES[item.type])}
      title={progress ? `${title} · ${progress.label.toLowerCase()}` : title}
      subtitle={`${item.student.name} · ${age}`}
      {...rowProps}
    />
  );
}
