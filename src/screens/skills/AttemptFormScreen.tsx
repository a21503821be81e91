import type { ReactElement } from 'react';

import type { Attempt } from '@domain/schemas/records';

import { MediaImage } from '@/components/media/MediaImage';
import { getSettingBadge } from '@/components/recordBadges';
import { useSkills } from '@/hooks/useProgramData';
import { useRouteParams } from '@/navigation/params';
import { ATTEMPT_CHANGES } from '@/offline/operations/records';
import type { WithSync } from '@/offline/queuedDocuments';

import { LockedRecordScreen } from '../logbook/LockedRecordScreen';
import { RecordLoader } from '../logbook/RecordLoader';
import { useRecord } from '../logbook/useRecord';
import { AttemptEditor } from './AttemptEditor';

function AttemptView({ attempt }: { attempt: WithSync<Attempt> }): ReactElement {
  const skill = useSkills().data?.find(({ id }) => id === attempt.skillId);
  return (
    <LockedRecordScreen
      title="Attempt"
      type="attempt"
      record={attempt}
      heading={skill?.title ?? 'Skill attempt'}
      badges={[getSettingBadge(attempt.setting)]}
      notes={attempt.notes}
    >
      {attempt.evidencePath && <MediaImage path={attempt.evidencePath} label="Evidence photo" />}
    </LockedRecordScreen>
  );
}

export function AttemptFormScreen(): ReactElement {
  const [{ attemptId }] = useRouteParams<'AttemptForm'>();
  return (
    <RecordLoader
      title="Attempt"
      noun="attempt"
      isNew={!attemptId}
      loadable={useRecord('attempts', attemptId, ATTEMPT_CHANGES)}
      renderEditor={(state) => <AttemptEditor key={attemptId} {...state} />}
      renderLocked={(attempt) => <AttemptView attempt={attempt} />}
    />
  );
}
