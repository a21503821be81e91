import type { ReactElement } from 'react';

import { Text } from '../Text';
import { useAnnouncement } from '../useAnnouncement';

/** The error below a field. Screen readers announce it after the field's `label`. */
export function FieldError({ label, text }: { label: string; text: string }): ReactElement {
  useAnnouncement(`${label}: ${text}`);
  return (
    <Text variant="secondary" color="danger" role="alert">
      {text}
    </Text>
  );
}
