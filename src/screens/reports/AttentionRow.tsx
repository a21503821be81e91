import type { ReactElement } from 'react';

import type { AttentionItem, AttentionKind } from '@domain/reports/attention';

import type { IconName } from '@/components/Icon';
import { Row } from '@/components/Row';
import { useAppNavigation } from '@/navigation/params';
import type { Tone } from '@/theme/colors';

interface KindStyle {
  label: string;
  icon: IconName;
  tone: Tone;
  /** The section of Student detail that holds the records. */
  section?: string;
}

export const KIND_STYLES: Record<AttentionKind, KindStyle> = {
  unsafe_rating: { label: 'Unsafe ratings', icon: 'warning', tone: 'danger', section: 'history' },
  waiting: { label: 'Waiting for review', icon: 'hourglass', tone: 'warning' },
  expired_credential: {
    label: 'Expired credentials',
    icon: 'shield-half',
    tone: 'danger',
    section: 'wallet',
  },
  low_attendance: {
    label: 'Low attendance',
    icon: 'calendar',
    tone: 'warning',
    section: 'attendance',
  },
  behind_pace: { label: 'Behind pace', icon: 'trending-down', tone: 'warning', section: 'hours' },
  over_simulation_limit: {
    label: 'Over the simulation limit',
    icon: 'pulse',
    tone: 'info',
    section: 'hours',
  },
  over_daily_limit: { label: 'Over the daily limit', icon: 'time', tone: 'info', section: 'hours' },
};

export const NO_ATTENTION_ITEMS_TEXT =
  'No student is behind, often absent, rated Unsafe or holding an expired credential';

export function getAttentionKey({ kind, studentId }: AttentionItem): string {
  return `${kind}_${studentId}`;
}

export function AttentionRow({ item }: { item: AttentionItem }): ReactElement {
  const { kind, studentId, title, reason } = item;
  const { icon, tone, section } = KIND_STYLES[kind];
  const navigation = useAppNavigation();

  function openRecords(): void {
    if (studentId) navigation.navigate('StudentDetail', { studentId, section });
    else navigation.navigate('ReviewQueue');
  }

  return <Row icon={icon} tone={tone} title={title} subtitle={reason} onPress={openRecords} />;
}
