import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { IconButton } from '@/components/IconButton';
import { useIsWide } from '@/hooks/useIsWide';
import { exportStudentRecord } from '@/services/reports';

import { type ExportOption, ExportSheet } from './ExportSheet';

interface ExportRecordButtonProps {
  studentId: string;
  /** On a phone, a header has room for only the icon. */
  isInHeader?: boolean;
}

export function ExportRecordButton({
  studentId,
  isInHeader,
}: ExportRecordButtonProps): ReactElement {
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
      {isWide || !isInHeader ? (
        <Button
          size="small"
          variant="secondary"
          icon="download-outline"
          label="Export record"
          onPress={startExport}
        />
      ) : (
        <IconButton icon="share-outline" label="Export record" onPress={startExport} />
      )}
      {option && (
        <ExportSheet title="Export record" option={option} onClose={() => setOption(null)} />
      )}
    </>
  );
}
