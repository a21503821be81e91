import type { ReactElement } from 'react';

import { Hint } from '@/components/Notice';
import { useMember } from '@/contexts/MemberContext';

export function PrivacyHint(): ReactElement {
  const { terms } = useMember().program;
  return (
    <Hint
      icon="shield-checkmark"
      text={`Leave out ${terms.patient} identifiers, such as names, birth dates and record numbers.`}
    />
  );
}
