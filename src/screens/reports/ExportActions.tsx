import { type ReactElement, useState } from 'react';

import type { ReportFilters } from '@domain/reports/reportSchema';

import { ActionRows } from '@/components/ActionRows';
import { Button } from '@/components/Button';
import { useIsWide } from '@/hooks/useIsWide';
import { exportReport } from '@/services/reports';

import { type ExportOption, ExportSheet, FORMAT_STYLES } from './ExportSheet';

function listExportOptions(filters: ReportFilters): [ExportOption, ...ExportOption[]] {
  return [
    {
      title: 'Evidence report (PDF)',
      description: 'Charts, students and competencies, ready for an accreditor',
      format: 'pdf',
      createFile: () => exportReport({ ...filters, format: 'pdf' }),
    },
    {
      title: 'Student summary (CSV)',
      description: 'One row for each student',
      format: 'csv',
      createFile: () => exportReport({ ...filters, format: 'csv', csvRows: 'students' }),
    },
    {
      title: 'Check-in detail (CSV)',
      description: 'One row for each check-in, with who verified it',
      format: 'csv',
      createFile: () => exportReport({ ...filters, format: 'csv', csvRows: 'checkIns' }),
    },
  ];
}

export function ExportActions({ filters }: { filters: ReportFilters }): ReactElement {
  const isWide = useIsWide();
  const [sheet, setSheet] = useState<{ option: ExportOption | null } | null>(null);
  const [pdfOption, ...csvOptions] = listExportOptions(filters);
  const openChoices = (): void => setSheet({ option: null });
  return (
    <>
      {isWide ? (
        <>
          <Button size="small" variant="secondary" label="Export CSV" onPress={openChoices} />
          <Button
            size="small"
            icon="download"
            label="Export PDF"
            onPress={() => setSheet({ option: pdfOption })}
          />
        </>
      ) : (
        <Button
          size="small"
          variant="plain"
          icon="share-outline"
          label="Export"
          onPress={openChoices}
        />
      )}
      {sheet && (
        <ExportSheet title="Export report" option={sheet.option} onClose={() => setSheet(null)}>
          <ActionRows
            actions={(isWide ? csvOptions : [pdfOption, ...csvOptions]).map((option) => ({
              ...FORMAT_STYLES[option.format],
              title: option.title,
              subtitle: option.description,
              onPress: () => setSheet({ option }),
            }))}
          />
        </ExportSheet>
      )}
    </>
  );
}
