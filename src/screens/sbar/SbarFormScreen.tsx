import type { ReactElement } from 'react';

import { useRouteParams } from '@/navigation/params';
import { SBAR_CHANGES } from '@/offline/operations/records';

import { LockedRecordScreen } from '../logbook/LockedRecordScreen';
import { RecordLoader } from '../logbook/RecordLoader';
import { useRecord } from '../logbook/useRecord';
import { SbarEditor } from './SbarEditor';
import { SbarSections } from './SbarSections';

export function SbarFormScreen(): ReactElement {
  const [{ sbarId }] = useRouteParams<'SbarForm'>();
  return (
    <RecordLoader
      title="SBAR"
      noun="SBAR"
      isNew={!sbarId}
      loadable={useRecord('sbar', sbarId, SBAR_CHANGES)}
      renderEditor={(state) => <SbarEditor key={sbarId} {...state} />}
      renderLocked={(sbar) => (
        <LockedRecordScreen title="SBAR" type="sbar" record={sbar} heading={sbar.assignmentTitle}>
          <SbarSections sbar={sbar} />
        </LockedRecordScreen>
      )}
    />
  );
}
