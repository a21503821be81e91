import { type ReactElement, type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { QueueItem } from '@domain/review/queue';
import { formatCount } from '@domain/text';
import { formatDate } from '@domain/time/format';

import { SearchInput } from '@/components/form/Input';
import { SearchToggle } from '@/components/form/SearchToggle';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { ScreenFrameContext, useScreenFrame } from '@/components/ScreenFrame';
import { PageHeading, SectionHeader } from '@/components/SectionHeader';
import { useMember } from '@/contexts/MemberContext';
import { useIsWide } from '@/hooks/useIsWide';
import { useToday } from '@/hooks/useNow';
import { useAppNavigation } from '@/navigation/params';
import { TodaySummary } from '@/screens/attendance/TodaySummary';
import { useOnSiteCounts } from '@/screens/attendance/useShiftRosters';
import { resolveQueueFilter } from '@/screens/review/queueFilters';
import { QueueList } from '@/screens/review/QueueList';
import { type LoadedQueue, useReviewQueue } from '@/screens/review/useReviewQueue';
import { NoStudentsState } from '@/screens/students/NoStudentsState';
import { listActiveStudents } from '@/screens/students/useStudentRoster';
import { CONTENT_WIDTHS, SPACING } from '@/theme/metrics';

import { StudentAvatars } from './StudentAvatars';

function Headline({ queue }: { queue: LoadedQueue }): ReactElement {
  const today = useToday();
  const counts = useOnSiteCounts().data;
  const emptyTitle =
    queue.bulkItems.rotation.length > 0 ? 'Only shifts to verify' : 'All caught up';
  return (
    <PageHeading
      overline={
        counts?.dueCount
          ? `${counts.onSiteCount} of ${formatCount(counts.dueCount, 'student')} on site now`
          : formatDate(today, 'long')
      }
      title={
        queue.items.length > 0 ? `${formatCount(queue.items.length, 'item')} to review` : emptyTitle
      }
    />
  );
}

function Columns({ main, aside }: { main: ReactNode; aside: ReactNode }): ReactElement {
  const frame = useScreenFrame();
  return (
    <ScreenFrameContext value={{ ...frame, isPane: true }}>
      <View style={styles.columns}>
        <View style={styles.main}>{main}</View>
        <View style={styles.aside}>
          <ScrollView contentContainerStyle={styles.asideContent}>{aside}</ScrollView>
        </View>
      </View>
    </ScreenFrameContext>
  );
}

interface HomeContentProps {
  queue: LoadedQueue;
  /** Null while the search box is closed. */
  searchText: string | null;
  onChangeSearchText: (text: string) => void;
}

function HomeContent({ queue, searchText, onChangeSearchText }: HomeContentProps): ReactElement {
  const navigation = useAppNavigation();
  const isWide = useIsWide();
  const [chosenFilter, setChosenFilter] = useState<string>();
  const filter = resolveQueueFilter(queue.items, chosenFilter);
  const students = listActiveStudents(queue.members);
  const avatars = students.length > 0 && (
    <StudentAvatars students={students} onSiteStudentIds={queue.onSiteStudentIds} />
  );

  function openItem({ type, record }: QueueItem): void {
    const params = { targetType: type, targetId: record.id, filter };
    if (isWide) navigation.navigate('ReviewQueue', params);
    else navigation.navigate('Evaluate', params);
  }

  const header =
    searchText === null ? (
      <>
        <Headline queue={queue} />
        {!isWide && avatars}
      </>
    ) : (
      <SearchInput
        label="Search by student or item"
        value={searchText}
        onChange={onChangeSearchText}
        autoFocus
      />
    );
  const list = (
    <QueueList
      queue={queue}
      filter={filter}
      searchText={searchText ?? ''}
      onChangeFilter={setChosenFilter}
      onPressItem={openItem}
      header={header}
      footer={!isWide && <TodaySummary />}
    />
  );
  if (!isWide) return list;
  const aside = (
    <>
      {students.length > 0 && <SectionHeader title="Your students" />}
      {avatars}
      <TodaySummary />
    </>
  );
  return <Columns main={list} aside={aside} />;
}

export function EvaluatorHomeScreen(): ReactElement {
  const { user } = useMember();
  const navigation = useAppNavigation();
  const [searchText, setSearchText] = useState<string | null>(null);
  const queue = useReviewQueue();
  if (user.studentIds.length === 0) {
    return (
      <Screen title="Home" showsWordmark contentWidth="wide">
        <NoStudentsState />
      </Screen>
    );
  }
  return (
    <Screen
      title="Home"
      showsWordmark
      contentWidth="wide"
      scroll={false}
      actions={
        <SearchToggle label="Search the queue" searchText={searchText} onChange={setSearchText} />
      }
      addAction={{ label: 'Sign off a skill', onPress: () => navigation.navigate('SignOffSkill') }}
    >
      <Loaded loadable={queue} padded>
        {(data) => (
          <HomeContent queue={data} searchText={searchText} onChangeSearchText={setSearchText} />
        )}
      </Loaded>
    </Screen>
  );
}

const styles = StyleSheet.create({
  columns: {
    flex: 1,
    flexDirection: 'row',
    width: '100%',
    maxWidth: CONTENT_WIDTHS.wide,
    alignSelf: 'center',
    paddingHorizontal: SPACING.lg,
  },
  main: { flex: 3 },
  aside: { flex: 2 },
  asideContent: { gap: SPACING.md, padding: SPACING.lg },
});
