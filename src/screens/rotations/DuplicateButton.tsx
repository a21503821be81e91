import { type ReactElement, useState } from 'react';

import { Button } from '@/components/Button';
import { Row, RowGroup } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { useMember } from '@/contexts/MemberContext';
import { useIsWide } from '@/hooks/useIsWide';
import { useAppNavigation } from '@/navigation/params';

export function DuplicateButton({ rotationId }: { rotationId: string }): ReactElement {
  const navigation = useAppNavigation();
  const { terms } = useMember().program;
  const isWide = useIsWide();
  const [isOpen, setIsOpen] = useState(false);

  function openCopy(copyFor: 'group' | 'block'): void {
    setIsOpen(false);
    navigation.replace('RotationForm', { rotationId, copyFor });
  }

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
          <RowGroup>
            <Row
              icon="people"
              title="For the next group"
              subtitle="The same dates and schedule, with other people"
              onPress={() => openCopy('group')}
            />
            <Row
              icon="calendar"
              tone="success"
              title="For the next block"
              subtitle="The same people and schedule, after this one ends"
              onPress={() => openCopy('block')}
            />
          </RowGroup>
        </Sheet>
      )}
    </>
  );
}
