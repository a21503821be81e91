import type { ReactElement } from 'react';

import { sortBy } from '@domain/data/lists';
import { SETTING_LABELS } from '@domain/records/labels';
import { type Evaluation, RATING_LABELS } from '@domain/schemas/evaluations';
import type { Attempt } from '@domain/schemas/records';
import type { Skill } from '@domain/schemas/skills';
import { countsTowardSkill } from '@domain/skills/progress';
import { formatDate } from '@domain/time/format';

import { EmptyState } from '@/components/EmptyState';
import { Stack } from '@/components/Layout';
import { Loaded } from '@/components/Loaded';
import { Row, RowGroup } from '@/components/Row';
import { SITE_TYPE_STYLES } from '@/components/siteTypeStyles';
import { Skeleton } from '@/components/Skeleton';
import { Text } from '@/components/Text';
import { useMember } from '@/contexts/MemberContext';
import { useCachedFallback } from '@/hooks/useCachedFallback';
import { useLiveQuery } from '@/hooks/useLiveData';
import { useQueuedDocuments } from '@/hooks/useQueuedDocuments';
import { useAppNavigation } from '@/navigation/params';
import { ATTEMPT_CHANGES } from '@/offline/operations/records';
import type { WithSync } from '@/offline/queuedDocuments';
import { buildSkillEvaluationsQuery } from '@/services/feedback';
import { buildSkillAttemptsQuery } from '@/services/records';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

import { getRecordRowStatus, sortRecords } from '../logbook/recordRows';

interface AttemptRowProps {
  skill: Skill;
  attempt: WithSync<Attempt>;
  evaluation: Evaluation | undefined;
}

function AttemptRow({ skill, attempt, evaluation }: AttemptRowProps): ReactElement {
  const navigation = useAppNavigation();
  const styles = useStyles();
  const { id, date, setting } = attempt;
  const detailText =
    SETTING_LABELS[setting] + (countsTowardSkill(skill, setting) ? '' : ' · practice only');
  return (
    <>
      <Row
        {...SITE_TYPE_STYLES[setting]}
        {...getRecordRowStatus(attempt, detailText)}
        title={formatDate(date)}
        onPress={() => navigation.navigate('AttemptForm', { attemptId: id })}
      />
      {evaluation && (
        <Stack gap="none" style={styles.feedback}>
          <Text variant="secondary" weight="semibold" color="text">
            {evaluation.rating
              ? `${RATING_LABELS[evaluation.rating]} · ${evaluation.evaluatorName}`
              : evaluation.evaluatorName}
          </Text>
          {evaluation.comment ? <Text variant="secondary">“{evaluation.comment}”</Text> : null}
        </Stack>
      )}
    </>
  );
}

/** The student's attempts at one skill, newest first, each with its latest feedback. */
export function SkillAttempts({ skill }: { skill: Skill }): ReactElement {
  const { user, program } = useMember();
  const isAttemptAtSkill = ({ skillId }: Attempt): boolean => skillId === skill.id;
  const live = useLiveQuery(buildSkillAttemptsQuery(user, skill.id));
  const stored = useCachedFallback(live, 'attempts', isAttemptAtSkill);
  const { data: queued = [] } = useQueuedDocuments(stored, ATTEMPT_CHANGES);
  const skillAttempts = sortRecords(queued.filter(isAttemptAtSkill));
  const isLoaded = stored.data !== undefined || skillAttempts.length > 0;
  const { data: evaluations = [] } = useCachedFallback(
    useLiveQuery(buildSkillEvaluationsQuery(user, skill.id)),
    'evaluations',
    ({ skillIds }) => skillIds.includes(skill.id),
  );
  const newestEvaluations = sortBy(evaluations, ({ createdAt }) => createdAt, 'desc');

  return (
    <Loaded
      loadable={{ ...stored, data: isLoaded ? skillAttempts : undefined }}
      skeleton={<Skeleton rowCount={2} />}
    >
      {(attempts) =>
        attempts.length === 0 ? (
          <EmptyState
            icon="ribbon"
            title="No attempts yet"
            message={`Log an attempt each time you perform this skill, and your ${program.terms.evaluator} will review it.`}
          />
        ) : (
          <RowGroup>
            {attempts.map((attempt) => (
              <AttemptRow
                key={attempt.id}
                skill={skill}
                attempt={attempt}
                evaluation={newestEvaluations.find(({ targetId }) => targetId === attempt.id)}
              />
            ))}
          </RowGroup>
        )
      }
    </Loaded>
  );
}

const useStyles = createStylesHook((colors) => ({
  feedback: {
    marginHorizontal: 14,
    marginBottom: 14,
    paddingHorizontal: SPACING.md,
    paddingVertical: 10,
    borderRadius: RADIUS.control,
    backgroundColor: colors.background,
  },
}));
