import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Screen } from '@/components/Screen';
import { useContentStyle } from '@/components/ScreenFrame';
import { SegmentedControl } from '@/components/SegmentedControl';
import { useMember } from '@/contexts/MemberContext';
import { useAppNavigation, useRouteParams } from '@/navigation/params';
import { SPACING } from '@/theme/metrics';

import { ActivityList } from '../activities/ActivityList';
import { Timesheet } from '../attendance/Timesheet';
import { SbarList } from '../sbar/SbarList';

const SECTIONS = [
  { value: 'hours', label: 'Hours' },
  { value: 'activities', label: 'Activities' },
  { value: 'sbar', label: 'SBAR' },
] as const;

export function LogbookScreen(): ReactElement {
  const { user } = useMember();
  const navigation = useAppNavigation();
  const contentStyle = useContentStyle();
  const [params, setParams] = useRouteParams<'Logbook'>();
  const section = SECTIONS.find(({ value }) => value === params.section)?.value ?? 'hours';
  const addActions = {
    hours: undefined,
    activities: { label: 'Log activity', onPress: () => navigation.navigate('ActivityForm') },
    sbar: { label: 'New SBAR', onPress: () => navigation.navigate('SbarForm') },
  };
  return (
    <Screen title="Logbook" scroll={false} addAction={addActions[section]}>
      <View style={[contentStyle, { paddingTop: SPACING.md, paddingBottom: SPACING.xs }]}>
        <SegmentedControl
          options={SECTIONS}
          value={section}
          onChange={(value) => setParams({ section: value })}
        />
      </View>
      {section === 'hours' && <Timesheet studentId={user.id} />}
      {section === 'activities' && <ActivityList />}
      {section === 'sbar' && <SbarList />}
    </Screen>
  );
}
