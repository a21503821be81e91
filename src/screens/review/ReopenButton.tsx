import { zodResolver } from '@hookform/resolvers/zod';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';

import { type ReopenableType, reopenRecordCallable } from '@domain/callables/review';
import { TEXT_LIMITS } from '@domain/schemas/fields';

import { ActionButton } from '@/components/ActionButton';
import { Button } from '@/components/Button';
import { TextField } from '@/components/form/TextField';
import { Sheet } from '@/components/Sheet';
import { Text } from '@/components/Text';
import { useShowToast } from '@/components/ToastProvider';
import { useMember } from '@/contexts/MemberContext';
import { useAction } from '@/hooks/useAction';
import { reopenRecord } from '@/services/review';

const reopenFormSchema = reopenRecordCallable.request.pick({ reason: true });

interface ReopenButtonProps {
  targetType: ReopenableType;
  targetId: string;
}

/** Show it on a verified record. It renders only for a coordinator. */
export function ReopenButton({ targetType, targetId }: ReopenButtonProps): ReactElement | null {
  const { user } = useMember();
  const showToast = useShowToast();
  const [isOpen, setIsOpen] = useState(false);
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(reopenFormSchema),
    defaultValues: { reason: '' },
  });
  const reopening = useAction(async ({ reason }: { reason: string }) => {
    await reopenRecord(targetType, targetId, reason);
    setIsOpen(false);
    showToast({ message: 'Reopened for review', icon: 'lock-open' });
  });
  if (user.role !== 'coordinator') return null;

  return (
    <>
      <Button variant="secondary" icon="lock-open" label="Reopen" onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet
          title="Reopen this record?"
          onClose={() => setIsOpen(false)}
          footer={
            <ActionButton
              action={reopening}
              label="Reopen for review"

              onPress={handleSubmit((values) => reopening.run(values))}
            />
          }
        >
          <Text color="secondary">
            It stops counting until it’s verified again. Your reason goes in the audit log.
          </Text>
          <TextField
            control={control}
            name="reason"
            label="Reason"
            multiline
            characterLimit={TEXT_LIMITS.reason}
          />
        </Sheet>
      )}
    </>
  );
}
