import type { ReactElement } from 'react';

import type { Assignee } from '@domain/rotations/rotationForm';

import { IconButton } from '@/components/IconButton';
import { Row, type RowProps } from '@/components/Row';

interface AssigneeRowProps extends Pick<RowProps, 'subtitle' | 'onPress'> {
  assignee: Assignee;
  onRemove?: () => void;
}

export const PENDING_TEXT = 'Invited, not joined yet';

export function AssigneeRow({ assignee, onRemove, ...row }: AssigneeRowProps): ReactElement {
  const { name } = assignee;
  return (
    <Row
      {...row}
      title={name}
      avatarName={name}
      action={
        onRemove && (
          <IconButton
            icon="close-circle-outline"
            label={`Remove ${name}`}
            color="secondary"
            onPress={onRemove}
          />
        )
      }
    />
  );
}
