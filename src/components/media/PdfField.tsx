import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { formatFileSize, hasSignature, PDF_CONTENT_TYPE } from '@domain/media/files';
import { requireAllowedSize } from '@domain/media/validation';

import { useDevice } from '@/contexts/DeviceContext';
import type { FilePicker, PickedFile } from '@/device/FilePicker';
import { useAction } from '@/hooks/useAction';
import type { Attachment } from '@/offline/attachments';
import { UserFacingError } from '@/services/errors';

import { FieldFrame, type FieldProps } from '../form/FieldFrame';
import { IconButton } from '../IconButton';
import { Row, RowGroup } from '../Row';
import { UploadArea, UploadChoice } from './UploadArea';

/** Applies the server's checks now, while the user can still choose another file. */
async function pickPdf(filePicker: FilePicker): Promise<PickedFile | null> {
  const file = await filePicker.pickDocument([PDF_CONTENT_TYPE]);
  if (!file) return null;
  requireAllowedSize(file.byteCount, PDF_CONTENT_TYPE);
  if (!hasSignature(await filePicker.readBase64(file.uri), PDF_CONTENT_TYPE)) {
    throw new UserFacingError('This file isn’t a PDF. Choose a PDF, or add photos instead.');
  }
  return { ...file, contentType: PDF_CONTENT_TYPE };
}

/** Holds an Attachment, or null when empty. */
export function PdfField<Values extends FieldValues, Output>({
  control,
  name,
  ...labels
}: FieldProps<Values, Output>): ReactElement {
  const { filePicker } = useDevice();
  const { field, fieldState } = useController({ control, name });
  const pdf: Attachment | null = field.value;
  const pick = useAction(async () => field.onChange(await pickPdf(filePicker)), {
    worksOffline: true,
  });
  const errorText = pick.errorText ?? fieldState.error?.message;

  return (
    <FieldFrame {...labels} fieldRef={field.ref} errorText={errorText}>
      {pdf ? (
        <RowGroup>
          <Row
            icon="document-text"
            tone="danger"
            title={typeof pdf === 'string' ? 'Saved PDF' : pdf.name}
            subtitle={typeof pdf === 'string' ? undefined : formatFileSize(pdf.byteCount)}
            action={
              <IconButton
                icon="trash-outline"
                label="Remove PDF"
                size={20}
                color="danger"
                onPress={() => field.onChange(null)}
              />
            }
          />
        </RowGroup>
      ) : (
        <UploadArea isBusy={pick.isPending} isInvalid={Boolean(errorText)}>
          <UploadChoice
            icon="document-attach"
            title="Choose PDF"
            fieldLabel={labels.label}
            onPress={pick.run}
          />
        </UploadArea>
      )}
    </FieldFrame>
  );
}
