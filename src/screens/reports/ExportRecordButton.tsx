import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { useIsWide } from '@/hooks/useIsWide';
import { exportStudentRecord } from '@/services/reports';

import { type ExportOption, ExportSheet } from './ExportSheet';

export function ExportRecordButton({ studentId }: { studentId: string }): ReactElement {
  const isWide = useIsWide();
  const [option, setOption] = useState<ExportOption | null>(null);

  function startExport(): void {
    setOption({
      title: 'Clinical record (PDF)',
      description: 'Every verified shift and skill, with who verified it',
      format: 'pdf',
      createFile: () => exportStudentRecord(studentId),
    });
  }

  return (
    <>
      <Button
        size="small"
        variant="secondary"
        icon={isWide ? 'download-outline' : 'share-outline'}
        label={isWide ? 'Export record' : 'Export'}
        accessibilityLabel="Export record"
        onPress={startExport}
      />
      {option && (
        <ExportSheet title="Export record" option={option} onClose={() => setOption(null)} />
      )}
    </>
  );
}
