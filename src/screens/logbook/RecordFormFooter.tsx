import type { ReactElement } from 'react';

import { Button } from '@/components/Button';
import { Inline } from '@/components/Layout';
import { ErrorNotice } from '@/components/Notice';
import { Text } from '@/components/Text';
import type { Action } from '@/hooks/useAction';

interface RecordFormFooterProps {
  /** Its argument is true for a submission, and false for a draft. */
  save: Action<[boolean]>;
  isReturned: boolean;
  hasFieldErrors: boolean;
  hasDrafts: boolean;
}

export function RecordFormFooter({
  save,
  isReturned,
  hasFieldErrors,
  hasDrafts,
}: RecordFormFooterProps): ReactElement {
  return (
    <>
      <ErrorNotice text={save.errorText} />
      {hasFieldErrors && (
        <Text variant="secondary" color="danger" align="center">
          Check the fields marked in red.
        </Text>
      )}
      <Inline wrap gap="md" align="stretch">
        {hasDrafts && (
          <Button
            grow
            variant="secondary"
            label={isReturned ? 'Save' : 'Save draft'}
            onPress={() => save.run(false)}
          />
        )}
        <Button
          grow
          label={isReturned ? 'Resubmit' : 'Submit'}
          icon="paper-plane"
          isLoading={save.isPending}
          onPress={() => save.run(true)}
        />
      </Inline>
    </>
  );
}
