import type { ReactElement } from 'react';

import { RowGroup } from '@/components/Row';
import { SectionHeader } from '@/components/SectionHeader';
import { useAppNavigation } from '@/navigation/params';

import { LectureRow } from '../lectures/LectureRow';
import type { LectureSession } from '../lectures/useLectureSessions';

export function TodayLectures({ lectures }: { lectures: LectureSession[] }): ReactElement | null {
  const navigation = useAppNavigation();
  if (lectures.length === 0) return null;
  return (
    <>
      <SectionHeader title="Lectures" />
      <RowGroup>
        {lectures.map((session) => (
          <LectureRow
            key={session.id}
            session={session}
            onPress={() => navigation.navigate('LectureRoster', { lectureId: session.id })}
          />
        ))}
      </RowGroup>
    </>
  );
}
