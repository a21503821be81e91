import type { ReactElement } from 'react';

import { getPlural } from '@domain/text';

import { Hint } from '@/components/Notice';
import { Row, RowGroup } from '@/components/Row';
import { Sheet } from '@/components/Sheet';
import { useMember } from '@/contexts/MemberContext';

export function PrivacySheet({ onClose }: { onClose: () => void }): ReactElement {
  const { terms } = useMember().program;
  const readers = `The student, their ${getPlural(terms.evaluator)} and the coordinators`;
  return (
    <Sheet title="What’s stored, and who sees it" onClose={onClose}>
      <RowGroup>
        <Row
          icon="location"
          tone="success"
          title="Location"
          subtitle={`Read only at check-in and check-out, never in the background. ${readers} see it.`}
        />
        <Row
          icon="book"
          title="Hours, skills, forms and feedback"
          subtitle={`${readers} see these. Only the student sees a draft.`}
        />
        <Row
          icon="wallet"
          tone="accent"
          title="Wallet"
          subtitle={`${readers} see each card and its files.`}
        />
        <Row
          icon="chatbubble"
          tone="info"
          title="Chat"
          subtitle="Only the two people in a conversation can open it. Coordinators can’t."
        />
        <Row
          icon="alarm"
          tone="warning"
          title="Reminders"
          subtitle="Only the person who sets them."
        />
        <Row
          icon="person"
          tone="neutral"
          title="Name and email"
          subtitle={`Coordinators, and the students or ${getPlural(terms.evaluator)} you’re placed with.`}
        />
      </RowGroup>
      <Hint
        icon="shield-checkmark"
        text={`Wardmark is not a place for ${terms.patient} information. Leave identifiers out of notes, photos and chat.`}
      />
    </Sheet>
  );
}
