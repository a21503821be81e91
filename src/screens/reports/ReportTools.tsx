import { type ReactElement, useState } from 'react';

import { listReportDefinitions } from '@domain/reports/definitions';
import type { Report, ReportFilters } from '@domain/reports/reportSchema';

import { ActionRows } from '@/components/ActionRows';
import { Button } from '@/components/Button';
import { Stack } from '@/components/Layout';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useMember } from '@/contexts/MemberContext';
import { useAppNavigation } from '@/navigation/params';

import { RebuildSheet } from './RebuildSheet';

function DefinitionsSheet({ onClose }: { onClose: () => void }): ReactElement {
  const { program } = useMember();
  return (
    <Sheet
      title="How each figure is defined"
      onClose={onClose}
      footer={<Button variant="secondary" label="Done" onPress={onClose} />}
    >
      {listReportDefinitions(program).map(({ term, text }) => (
        <Stack key={term} gap="xs">
          <Text variant="label">{term}</Text>
          <Text variant="secondary">{text}</Text>
        </Stack>
      ))}
    </Sheet>
  );
}

export interface ReportViewProps {
  report: Report;
  filters: ReportFilters;
  onRefresh: () => void;
}

export function ReportTools({ report, filters, onRefresh }: ReportViewProps): ReactElement {
  const navigation = useAppNavigation();
  const [openSheet, setOpenSheet] = useState<'definitions' | 'rebuild' | null>(null);
  const closeSheet = (): void => setOpenSheet(null);
  return (
    <>
      <ActionRows
        actions={[
          {
            icon: 'grid',
            title: 'Skills matrix',
            subtitle: 'Every student against every skill',
            onPress: () => navigation.navigate('SkillsMatrix', filters),
          },
          {
            icon: 'reader',
            tone: 'info',
            title: 'How each figure is defined',
            subtitle: 'The same wording as in the PDF',
            onPress: () => setOpenSheet('definitions'),
          },
          {
            icon: 'sync',
            tone: 'neutral',
            title: 'Recalculate from records',
            subtitle: 'Check the totals before a site visit',
            onPress: () => setOpenSheet('rebuild'),
          },
        ]}
      />
      {openSheet === 'definitions' && <DefinitionsSheet onClose={closeSheet} />}
      {openSheet === 'rebuild' && (
        <RebuildSheet
          studentIds={report.students.map(({ studentId }) => studentId)}
          onRebuilt={onRefresh}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
