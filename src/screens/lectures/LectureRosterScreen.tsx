import type { ReactElement } from 'react';

import { useRouteParams } from '@/navigation/params';

import { LectureRoster } from './LectureRoster';

export function LectureRosterScreen(): ReactElement {
  const [{ lectureId }] = useRouteParams<'LectureRoster'>();
  return <LectureRoster key={lectureId} lectureId={lectureId} />;
}
