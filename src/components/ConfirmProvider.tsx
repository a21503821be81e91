import { type ReactElement, type ReactNode, useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

import { createRequiredContext } from '@/contexts/createRequiredContext';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

type Confirm = (confirmation: Confirmation) => Promise<boolean>;
type Request = Confirmation & { resolve: (isConfirmed: boolean) => void };

/** iOS shows one modal at a time, so close an open Sheet before asking. */
const [ConfirmContext, useConfirm] = createRequiredContext<Confirm>('ConfirmContext');
export { useConfirm };

export function ConfirmProvider({ children }: { children: ReactNode }): ReactElement {
  const [request, setRequest] = useState<Request | null>(null);
  const confirm = useCallback<Confirm>((confirmation) => {
    // A sheet learns only of a keyboard that opens after it.
    Keyboard.dismiss();
    return new Promise((resolve) => setRequest({ ...confirmation, resolve }));
  }, []);

  function answerRequest(isConfirmed: boolean): void {
    request?.resolve(isConfirmed);
    setRequest(null);
  }

  return (
    <ConfirmContext value={confirm}>
      {children}
      {request && (
        <Sheet
          title={request.title}
          onClose={() => answerRequest(false)}
          footer={
            <>
              <Button
                label={request.confirmLabel}
                variant={request.isDestructive ? 'danger' : 'primary'}
                onPress={() => answerRequest(true)}
              />
              <Button
                label={request.cancelLabel ?? 'Cancel'}
                variant="secondary"
                onPress={() => answerRequest(false)}
              />
            </>
          }
        >
          <Text color="secondary">{request.message}</Text>
        </Sheet>
      )}
    </ConfirmContext>
  );
}
