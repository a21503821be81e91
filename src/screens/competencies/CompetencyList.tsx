import { type ReactElement, useState } from 'react';

import { sortBy } from '@domain/data/lists';
import { formatSkillCounts } from '@domain/program/curriculum';
import type { Curriculum } from '@domain/program/newProgram';
import type { Competency, Skill } from '@domain/schemas/skills';

import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { RowList } from '@/components/RowList';
import { reorderCompetencies } from '@/services/programSetup';

import { ListFilters, NoMatches } from '../setup/ListFilters';
import { applyListFilter, type ListFilter } from '../setup/useListFilter';
import { CompetencyCode } from './CompetencyCode';
import { ReorderSheet } from './ReorderSheet';
import { SkillSetupRow } from './SkillSetupRow';

interface CompetencyListProps {
  curriculum: Curriculum;
  filter: ListFilter;
  selectedId: string | undefined;
  onSelect: (competencyId: string) => void;
}

function isSkill(item: Competency | Skill): item is Skill {
  return 'competencyId' in item;
}

function getTitle({ title }: Skill): string {
  return title;
}

/** Competencies, followed by the matching skills while there is a search. */
export function CompetencyList(props: CompetencyListProps): ReactElement {
  const { curriculum, filter, selectedId, onSelect } = props;
  const [isReordering, setIsReordering] = useState(false);
  const isSearching = filter.searchText.trim() !== '';
  const competencies = applyListFilter(
    curriculum.competencies,
    filter,
    ({ code, title, referenceCode }) => `${code} ${title} ${referenceCode}`,
  );
  const skills = isSearching
    ? applyListFilter(sortBy(curriculum.skills, getTitle), filter, getTitle)
    : [];
  const canReorder = !isSearching && filter.status === 'active' && competencies.length > 1;

  function renderCompetency({ id, code, title, archived }: Competency): ReactElement {
    const ownSkills = curriculum.skills.filter(
      (skill) => skill.competencyId === id && skill.archived === archived,
    );
    return (
      <Row
        leading={<CompetencyCode code={code} />}
        title={title}
        subtitle={formatSkillCounts(ownSkills)}
        isSelected={id === selectedId}
        onPress={() => onSelect(id)}
      />
    );
  }

  return (
    <>
      <RowList<Competency | Skill>
        items={[...competencies, ...skills]}
        getKey={({ id }) => id}
        renderRow={(item) =>
          isSkill(item) ? <SkillSetupRow skill={item} /> : renderCompetency(item)
        }
        getSectionTitle={
          isSearching ? (item) => (isSkill(item) ? 'Skills' : 'Competencies') : undefined
        }
        header={
          <ListFilters
            searchLabel="Search the curriculum"
            filter={filter}
            items={curriculum.competencies}
          />
        }
        empty={<NoMatches noun={isSearching ? 'skill' : 'competency'} filter={filter} />}
        footer={
          canReorder && (
            <Button
              label="Reorder competencies"
              icon="swap-vertical"
              variant="plain"
              size="small"
              onPress={() => setIsReordering(true)}
            />
          )
        }
      />
      {isReordering && (
        <ReorderSheet
          title="Reorder competencies"
          items={competencies}
          onSave={reorderCompetencies}
          onClose={() => setIsReordering(false)}
        />
      )}
    </>
  );
}
