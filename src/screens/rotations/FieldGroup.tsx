import type { ReactElement, ReactNode } from 'react';

import { Card } from '@/components/Card';
import { Stack } from '@/components/Layout';
import { SectionHeader } from '@/components/SectionHeader';
import { useIsWide } from '@/hooks/useIsWide';

/** A card on a wide window. A phone needs the card's padding for the row of weekdays. */
export function FieldGroup({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactElement {
  const Container = useIsWide() ? Card : Stack;
  return (
    <>
      <SectionHeader title={title} />
      <Container>{children}</Container>
    </>
  );
}
