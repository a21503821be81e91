import type { ReactElement } from 'react';

import { useRouteParams } from '@/navigation/params';
import { ACTIVITY_CHANGES } from '@/offline/operations/records';

import { RecordLoader } from '../logbook/RecordLoader';
import { useRecord } from '../logbook/useRecord';
import { ActivityEditor } from './ActivityEditor';
import { ActivityView } from './ActivityView';

export function ActivityFormScreen(): ReactElement {
  const [{ activityId }] = useRouteParams<'ActivityForm'>();
  return (
    <RecordLoader
      title="Activity"
      noun="activity"
      isNew={!activityId}
      loadable={useRecord('activities', activityId, ACTIVITY_CHANGES)}
      renderEditor={(state) => <ActivityEditor key={activityId} {...state} />}
      renderLocked={(activity) => <ActivityView activity={activity} />}
    />
  );
}
