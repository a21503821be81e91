import { type ReactElement, useState } from 'react';

import { formatSkillCounts, formatSkillRules } from '@domain/program/curriculum';
import type { TemplateCompetency } from '@domain/templates/templateSchema';

import { Stack } from '@/components/Layout';
import { Row, RowDivider } from '@/components/Row';
import { Sheet } from '@/components/Sheet';

import { CompetencyCode } from '../competencies/CompetencyCode';

/** A row that opens the competency's skills in a sheet. */
export function CompetencyPreview({
  competency,
}: {
  competency: TemplateCompetency;
}): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Row
        leading={<CompetencyCode code={competency.code} />}
        title={competency.title}
        subtitle={formatSkillCounts(competency.skills)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={competency.title} onClose={() => setIsOpen(false)}>
          <Stack gap="none" style={{ marginHorizontal: -14 }}>
            {competency.skills.map((skill) => (
              <Stack key={skill.title} gap="none">
                <RowDivider />
                <Row title={skill.title} subtitle={formatSkillRules(skill)} />
              </Stack>
            ))}
          </Stack>
        </Sheet>
      )}
    </>
  );
}
