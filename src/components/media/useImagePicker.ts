import { useState } from 'react';

import { useDevice } from '@/contexts/DeviceContext';
import { CameraPermissionError, type ImageSource, type PickedFile } from '@/device/FilePicker';
import { type Action, useAction } from '@/hooks/useAction';

interface ImagePicker extends Action<[ImageSource]> {
  /** True when only the system's Settings can turn the camera on. */
  isCameraBlocked: boolean;
}

/** `run` opens the camera or the library. `onPick` is not called when the user cancels. */
export function useImagePicker(onPick: (file: PickedFile) => unknown): ImagePicker {
  const { filePicker } = useDevice();
  const [isCameraBlocked, setIsCameraBlocked] = useState(false);
  const action = useAction(
    async (source: ImageSource) => {
      setIsCameraBlocked(false);
      const file = await filePicker.pickImage(source).catch((error: unknown) => {
        setIsCameraBlocked(error instanceof CameraPermissionError);
        throw error;
      });
      if (file) onPick(file);
    },
    { worksOffline: true },
  );
  return { ...action, isCameraBlocked };
}
