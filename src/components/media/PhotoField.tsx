import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';

import { useDevice } from '@/contexts/DeviceContext';
import type { Attachment } from '@/offline/attachments';

import { Button } from '../Button';
import { FieldFrame, type FieldProps } from '../form/FieldFrame';
import { Inline } from '../Layout';
import { LocalImage, MediaImage } from './MediaImage';
import { UploadArea, UploadChoice } from './UploadArea';
import { useImagePicker } from './useImagePicker';

const PREVIEW_HEIGHT = 180;

function PhotoPreview({ photo, label }: { photo: Attachment; label: string }): ReactElement {
  const imageProps = { label, height: PREVIEW_HEIGHT };
  if (typeof photo === 'string') return <MediaImage path={photo} {...imageProps} />;
  return <LocalImage url={photo.uri} {...imageProps} />;
}

/** Holds an Attachment, or null when empty. */
export function PhotoField<Values extends FieldValues, Output>({
  control,
  name,
  ...labels
}: FieldProps<Values, Output>): ReactElement {
  const { label } = labels;
  const { surface, openSettings } = useDevice();
  const { field, fieldState } = useController({ control, name });
  const photo: Attachment | null = field.value;
  const picker = useImagePicker(field.onChange);
  const errorText = picker.errorText ?? fieldState.error?.message;

  if (photo) {
    return (
      <FieldFrame {...labels} fieldRef={field.ref} errorText={errorText}>
        <PhotoPreview photo={photo} label={label} />
        <Inline>
          <Button
            label="Remove photo"
            accessibilityLabel={`Remove photo: ${label}`}
            icon="trash-outline"
            variant="dangerPlain"
            size="small"
            onPress={() => field.onChange(null)}
          />
        </Inline>
      </FieldFrame>
    );
  }
  return (
    <FieldFrame {...labels} fieldRef={field.ref} errorText={errorText}>
      <UploadArea isBusy={picker.isPending} isInvalid={Boolean(errorText)}>
        {surface === 'phone' && (
          <UploadChoice
            icon="camera"
            title="Take photo"
            fieldLabel={label}
            onPress={() => picker.run('camera')}
          />
        )}
        <UploadChoice
          icon="images"
          title="Choose photo"
          fieldLabel={label}
          onPress={() => picker.run('library')}
        />
      </UploadArea>
      {picker.isCameraBlocked && (
        <Button label="Open settings" variant="tinted" size="small" onPress={openSettings} />
      )}
    </FieldFrame>
  );
}
