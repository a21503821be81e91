import type { ReactElement } from 'react';

import type { Action } from '@/hooks/useAction';

import { Button, type ButtonProps } from './Button';
import { ErrorNotice } from './Notice';

interface ActionButtonProps extends Omit<ButtonProps, 'isLoading'> {
  action: Pick<Action<[]>, 'isPending' | 'errorText'>;
}

/** A button that shows `action`'s progress, with its error above it. */
export function ActionButton({ action, ...buttonProps }: ActionButtonProps): ReactElement {
  return (
    <>
      <ErrorNotice text={action.errorText} />
      <Button {...buttonProps} isLoading={action.isPending} />
    </>
  );
}
