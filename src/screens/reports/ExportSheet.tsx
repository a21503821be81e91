import { type ReactElement, useEffect, useEffectEvent, useRef, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import type { ReportFile } from '@domain/callables/reports';

import { Button } from '@/components/Button';
import { IconTile } from '@/components/IconTile';
import { Inline, Stack } from '@/components/Layout';
import { ErrorNotice, Hint } from '@/components/Notice';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useShowToast } from '@/components/ToastProvider';
import { useDevice } from '@/contexts/DeviceContext';
import { useAction } from '@/hooks/useAction';
import { useColors } from '@/theme/useTheme';

export interface ExportOption {
  title: string;
  description: string;
  format: 'pdf' | 'csv';
  createFile: () => Promise<ReportFile>;
}

export const FORMAT_STYLES = {
  pdf: { icon: 'document-text', tone: 'primary' },
  csv: { icon: 'grid', tone: 'success' },
} as const;

interface ExportSheetProps {
  title: string;
  /** Null shows `children`, from which the user chooses an option. */
  option: ExportOption | null;
  children?: ReactElement;
  onClose: () => void;
}

/** Builds the file, then downloads it on the website, or offers to print or share it on a phone. */
export function ExportSheet({ title, option, children, onClose }: ExportSheetProps): ReactElement {
  const { surface, fileSharer } = useDevice();
  const colors = useColors();
  const showToast = useShowToast();
  const [file, setFile] = useState<ReportFile | null>(null);
  const isOpenRef = useRef(true);

  const creation = useAction(async ({ createFile }: ExportOption) => {
    const createdFile = await createFile();
    if (!isOpenRef.current) return;
    if (surface === 'phone') return setFile(createdFile);
    await fileSharer.shareFile(createdFile);
    showToast({ message: `Downloaded ${createdFile.fileName}`, icon: 'download' });
    onClose();
  });
  const delivery = useAction((deliver: () => Promise<void>) => deliver(), { worksOffline: true });

  const startCreation = useEffectEvent(creation.run);
  useEffect(() => {
    if (option) void startCreation(option);
  }, [option]);

  function closeSheet(): void {
    isOpenRef.current = false;
    onClose();
  }

  function renderFooter(chosenOption: ExportOption): ReactElement {
    if (creation.errorText) {
      return <Button label="Try again" icon="refresh" onPress={() => creation.run(chosenOption)} />;
    }
    if (!file) return <Button variant="secondary" label="Cancel" onPress={closeSheet} />;
    return (
      <>
        {chosenOption.format === 'pdf' && (
          <Button
            variant="secondary"
            icon="print-outline"
            label="Preview and print"
            onPress={() => delivery.run(() => fileSharer.printPdf(file))}
          />
        )}
        <Button
          icon="share-outline"
          label="Share"
          onPress={() => delivery.run(() => fileSharer.shareFile(file))}
        />
      </>
    );
  }

  const isPreparing = !file && !creation.errorText;
  return (
    <Sheet title={title} onClose={closeSheet} footer={option && renderFooter(option)}>
      {option ? (
        <>
          <Inline gap="md" aria-live="polite">
            <IconTile {...FORMAT_STYLES[option.format]} size={52} />
            <Stack grow gap="none">
              <Text variant="row">{option.title}</Text>
              <Text variant="secondary">
                {isPreparing ? 'Preparing the file…' : (file?.fileName ?? option.description)}
              </Text>
            </Stack>
            {isPreparing && (
              <ActivityIndicator aria-label="Preparing" color={colors.tones.primary.text} />
            )}
          </Inline>
          <ErrorNotice text={creation.errorText ?? delivery.errorText} />
          <Hint
            icon="lock-closed"
            text="This file holds student records. Each export is noted in the audit log."
          />
        </>
      ) : (
        children
      )}
    </Sheet>
  );
}
