import type { ReactElement } from 'react';

import type { AssignmentSubmission } from '@domain/records/assignments';
import type { SbarAssignment } from '@domain/schemas/records';
import { formatPercent } from '@domain/text';

import { Badge } from '@/components/Badge';
import { Card } from '@/components/Card';
import { Divider, Inline, Stack } from '@/components/Layout';
import { ProgressRing } from '@/components/Progress';
import { Text } from '@/components/Text';
import { useToday } from '@/hooks/useNow';
import { useCohort } from '@/hooks/useProgramData';

import { getDueBadge } from './dueBadge';

interface AssignmentSummaryProps {
  assignment: SbarAssignment;
  submissions: AssignmentSubmission[];
}

export function AssignmentSummary({
  assignment,
  submissions,
}: AssignmentSummaryProps): ReactElement {
  const today = useToday();
  const cohort = useCohort(assignment.cohortId).data;
  const submittedCount = submissions.filter(({ sbar }) => sbar).length;
  const ratio = submissions.length > 0 ? submittedCount / submissions.length : null;
  return (
    <Card>
      <Inline gap="lg">
        <ProgressRing ratio={ratio ?? 0} label={formatPercent(ratio)} tone="success" />
        <Stack grow gap="sm">
          <Text variant="section">{`${submittedCount} of ${submissions.length} submitted`}</Text>
          <Inline wrap>
            {assignment.archived && <Badge label="Archived" icon="archive" />}
            {cohort && <Badge label={cohort.name} icon="people" />}
            <Badge {...getDueBadge(assignment, today)} />
          </Inline>
        </Stack>
      </Inline>
      {assignment.instructions ? <Divider /> : null}
      {assignment.instructions ? <Text>{assignment.instructions}</Text> : null}
    </Card>
  );
}
