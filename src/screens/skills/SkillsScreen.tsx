import { type ReactElement, useState } from 'react';

import { filterSkillItems, type SkillFilter } from '@domain/skills/skillItems';

import { ChipGroup } from '@/components/Chip';
import { EmptyState } from '@/components/EmptyState';
import { SearchInput } from '@/components/form/Input';
import { SearchToggle } from '@/components/form/SearchToggle';
import { Loaded } from '@/components/Loaded';
import { Screen } from '@/components/Screen';
import { combineLoadables } from '@/hooks/loadable';
import { useAppNavigation } from '@/navigation/params';

import { RefusedOptInNotices } from './RefusedOptInNotices';
import { SkillList } from './SkillList';
import { SKILL_FILTER_OPTIONS } from './skillOptions';
import { SkillSummaryCard } from './SkillSummaryCard';
import { isWaitingForReview, useCurrentAttempts } from './useCurrentAttempts';
import { useSkillItems, useSkillProgress } from './useSkillItems';

const EMPTY_FILTER_MESSAGES: Record<SkillFilter, string> = {
  all: 'Check the spelling, or try a competency’s name.',
  to_do: 'No required skill is left to complete.',
  complete: 'A skill is complete once enough of its attempts are verified.',
  optional: 'Your program has no optional skills.',
};

export function SkillsScreen(): ReactElement {
  const navigation = useAppNavigation();
  const loadable = combineLoadables({ items: useSkillItems(), progress: useSkillProgress() });
  const attempts = useCurrentAttempts();
  const [filter, setFilter] = useState<SkillFilter>('all');
  // Null while the search box is closed.
  const [searchText, setSearchText] = useState<string | null>(null);
  const hasSkills = Boolean(loadable.data?.items.length);

  function showAllSkills(): void {
    setFilter('all');
    setSearchText(null);
  }

  const noSkills = (
    <EmptyState
      icon="ribbon"
      title="No skills yet"
      message="Your coordinator hasn’t added the program’s skills. You can already log your activities."
      action={{ label: 'Log an activity', onPress: () => navigation.navigate('ActivityForm') }}
    />
  );
  const noMatches = (
    <EmptyState
      icon="search"
      tone="neutral"
      title={searchText ? 'No skills match' : 'Nothing here'}
      message={EMPTY_FILTER_MESSAGES[searchText ? 'all' : filter]}
      action={{ label: 'Show all skills', onPress: showAllSkills }}
    />
  );
  const searchButton = <SearchToggle searchText={searchText} onChange={setSearchText} />;

  return (
    <Screen title="Skills" scroll={false} actions={hasSkills && searchButton}>
      <Loaded loadable={loadable} padded>
        {({ items, progress }) => (
          <SkillList
            // Opening the search scrolls back to the top, where its box is.
            key={String(searchText === null)}
            items={items}
            visibleItems={filterSkillItems(items, filter, searchText ?? '')}
            attempts={attempts}
            empty={hasSkills ? noMatches : noSkills}
            header={
              hasSkills && (
                <>
                  <RefusedOptInNotices />
                  {searchText === null ? (
                    <SkillSummaryCard
                      progress={progress}
                      waitingCount={attempts.filter(isWaitingForReview).length}
                      chosenElectiveCount={
                        items.filter(
                          ({ skill, optedIn, status }) =>
                            !skill.required && (optedIn || status === 'complete'),
                        ).length
                      }
                    />
                  ) : (
                    <SearchInput
                      autoFocus
                      label="Search skills"
                      value={searchText}
                      onChange={setSearchText}
                    />
                  )}
                  <ChipGroup
                    label="Filter"
                    options={SKILL_FILTER_OPTIONS}
                    value={filter}
                    onChange={setFilter}
                  />
                </>
              )
            }
          />
        )}
      </Loaded>
    </Screen>
  );
}
