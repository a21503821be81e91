import { type ReactElement, type ReactNode, useState } from 'react';

import {
  filterSkillItems,
  getCompetencyTitle,
  listSkillItems,
  type SkillFilter,
} from '@domain/skills/skillItems';

import { ChipGroup } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { Loaded } from '@/components/Loaded';
import { Hint } from '@/components/Notice';
import { RowList } from '@/components/RowList';
import { combineLoadables } from '@/hooks/loadable';
import { useCompetencies, useSkills, useStudentSkills } from '@/hooks/useProgramData';
import { useAppNavigation } from '@/navigation/params';
import { CompetencyProgress } from '@/screens/skills/CompetencyProgress';
import { SKILL_FILTER_OPTIONS } from '@/screens/skills/skillOptions';
import { SkillRow } from '@/screens/skills/SkillRow';

interface StudentSkillMatrixProps {
  studentId: string;
  header: ReactNode;
}

/** One student's progress on every skill. A row opens the sign-off form. */
export function StudentSkillMatrix({ studentId, header }: StudentSkillMatrixProps): ReactElement {
  const navigation = useAppNavigation();
  const [filter, setFilter] = useState<SkillFilter>('all');
  const sources = combineLoadables({
    competencies: useCompetencies(),
    skills: useSkills(),
    studentSkills: useStudentSkills(studentId),
  });
  const { competencies = [], skills = [], studentSkills = [] } = sources.data ?? {};
  const items = listSkillItems(competencies, skills, studentSkills);

  const emptyState =
    items.length === 0 ? (
      <EmptyState
        icon="ribbon"
        title="No skills yet"
        message="Skills appear here once a coordinator adds them under Competencies."
      />
    ) : (
      <EmptyState
        icon="funnel"
        tone="neutral"
        title="No skills here"
        message="None of this student’s skills match the filter."
        action={{ label: 'Show all skills', onPress: () => setFilter('all') }}
      />
    );
  return (
    <RowList
      items={filterSkillItems(items, filter, '')}
      getKey={({ skill }) => skill.id}
      getSectionTitle={({ competency }) => getCompetencyTitle(competency)}
      renderSectionTrailing={({ competency }) => (
        <CompetencyProgress items={items} competencyId={competency.id} />
      )}
      renderRow={(item) => (
        <SkillRow
          item={item}
          onPress={() => navigation.navigate('SignOffSkill', { studentId, skillId: item.skill.id })}
        />
      )}
      header={
        <>
          {header}
          {items.length > 0 && (
            <>
              <ChipGroup
                label="Filter skills"
                options={SKILL_FILTER_OPTIONS}
                value={filter}
                onChange={setFilter}
              />
              <Hint icon="ribbon" text="Choose a skill you watched to sign it off." />
            </>
          )}
        </>
      }
      empty={<Loaded loadable={sources}>{() => emptyState}</Loaded>}
    />
  );
}
