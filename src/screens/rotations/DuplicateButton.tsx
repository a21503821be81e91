import { type ReactElement, useState } from 'react';

import { ActionRows } from '@/components/ActionRows';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { useMember } from '@/contexts/MemberContext';
import { useIsWide } from '@/hooks/useIsWide';
import { useAppNavigation } from '@/navigation/params';

const COPY_OPTIONS = [
  {
    copyFor: 'group',
    icon: 'people',
    title: 'For the next group',
    subtitle: 'The same dates and schedule, with other people',
  },
  {
    copyFor: 'block',
    icon: 'calendar',
    tone: 'success',
    title: 'For the next block',
    subtitle: 'The same people and schedule, after this one ends',
  },
] as const;

export function DuplicateButton({ rotationId }: { rotationId: string }): ReactElement {
  const navigation = useAppNavigation();
  const { terms } = useMember().program;
  const isWide = useIsWide();
  const [isOpen, setIsOpen] = useState(false);

  const actions = COPY_OPTIONS.map(({ copyFor, ...row }) => ({
    ...row,
    onPress() {
      setIsOpen(false);
      navigation.replace('RotationForm', { rotationId, copyFor });
    },
  }));

  return (
    <>
      <Button
        label="Duplicate"
        size="small"
        icon={isWide ? 'copy-outline' : undefined}
        variant={isWide ? 'secondary' : 'plain'}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={`Duplicate this ${terms.rotation}`} onClose={() => setIsOpen(false)}>
          <ActionRows actions={actions} />
        </Sheet>
      )}
    </>
  );
}
