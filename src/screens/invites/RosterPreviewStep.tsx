import { type ReactElement, useState } from 'react';

import type { RosterPreview } from '@domain/callables/members';
import { formatCount, formatNumber } from '@domain/text';

import { ActionButton } from '@/components/ActionButton';
import { Button } from '@/components/Button';
import { ChipGroup } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { Row } from '@/components/Row';
import { RowList } from '@/components/RowList';
import { Screen } from '@/components/Screen';
import { PageHeading } from '@/components/SectionHeader';
import { useAction } from '@/hooks/useAction';

import { EmailDomainCard } from './EmailDomainCard';
import { groupPreviewRows, type PreviewGroup } from './previewRows';

const GROUPS: { value: PreviewGroup; label: string }[] = [
  { value: 'new', label: 'To invite' },
  { value: 'skipped', label: 'Skipped' },
  { value: 'known', label: 'Already added' },
];

interface RosterPreviewStepProps {
  fileName: string;
  /** The role and cohort that everyone gets. */
  description: string;
  preview: RosterPreview;
  applyDomain: (emailDomain: string) => Promise<void>;
  confirmImport: () => Promise<void>;
  onBack: () => void;
}

export function RosterPreviewStep(props: RosterPreviewStepProps): ReactElement {
  const { fileName, description, preview, applyDomain, confirmImport, onBack } = props;
  const [group, setGroup] = useState<PreviewGroup>('new');
  const confirm = useAction(confirmImport);
  const rowsByGroup = groupPreviewRows(preview);
  const [newCount, skippedCount] = [rowsByGroup.new.length, rowsByGroup.skipped.length];
  const options = GROUPS.filter(
    ({ value }) => value === 'new' || rowsByGroup[value].length > 0,
  ).map(({ value, label }) => ({
    value,
    label: `${label} ${formatNumber(rowsByGroup[value].length)}`,
  }));
  const peopleText = formatCount(newCount, 'person');

  const header = (
    <>
      <PageHeading
        overline={fileName}
        title={newCount === 0 ? 'Nobody new to invite' : `${peopleText} to invite`}
        description={`${description}. Nothing is saved until you confirm.`}
      />
      {preview.hasUsernames && <EmailDomainCard applyDomain={applyDomain} />}
      {skippedCount > 0 && group !== 'skipped' && (
        <Notice
          tone="warning"
          title={`${formatCount(skippedCount, 'row')} will be skipped`}
          link={{ label: 'See why', onPress: () => setGroup('skipped') }}
        />
      )}
      {options.length > 1 && (
        <ChipGroup label="Rows" options={options} value={group} onChange={setGroup} />
      )}
    </>
  );
  const footer =
    newCount === 0 ? (
      <Button label="Choose another roster" variant="secondary" onPress={onBack} />
    ) : (
      <ActionButton
        action={confirm}
        label={`Confirm ${formatCount(newCount, 'invite')}`}

        onPress={confirm.run}
      />
    );

  return (
    <Screen title="Check the roster" scroll={false} onBack={onBack} footer={footer}>
      <RowList
        items={rowsByGroup[group]}
        getKey={({ id }) => id}
        renderRow={({ id: _id, ...row }) => <Row {...row} />}
        header={header}
        empty={
          <EmptyState
            icon="checkmark-done"
            tone="neutral"
            title="Nothing to add"
            message="Everyone here is already a member, already invited or skipped."
          />
        }
      />
    </Screen>
  );
}
