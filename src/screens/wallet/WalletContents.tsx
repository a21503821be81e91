import type { ReactElement } from 'react';
import { View } from 'react-native';

import { sortBy } from '@domain/data/lists';
import { formatCount } from '@domain/text';
import { countWalletProblems, summarizeWallet, type WalletSummary } from '@domain/wallet/summary';

import { EmptyState } from '@/components/EmptyState';
import { Grid, Stack } from '@/components/Layout';
import { Row, RowGroup } from '@/components/Row';
import { SkeletonBlock } from '@/components/Skeleton';
import { useMember } from '@/contexts/MemberContext';
import { useToday } from '@/hooks/useNow';
import { useAppNavigation } from '@/navigation/params';
import { RADIUS } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

import { COVER_HEIGHT, CredentialCard } from './CredentialCard';
import type { WalletCredential } from './useCredentials';

const GRID_PROPS = { minColumnWidth: 136, maxColumnCount: 3 };
const LAST_DATE = '9999-12-31';

export function WalletSkeleton(): ReactElement {
  return (
    <Stack accessible role="progressbar" aria-label="Loading">
      <SkeletonBlock height={64} radius={RADIUS.card} />
      <Grid {...GRID_PROPS}>
        {[0, 1, 2, 3].map((index) => (
          <SkeletonBlock key={index} height={2 * COVER_HEIGHT} radius={RADIUS.card} />
        ))}
      </Grid>
    </Stack>
  );
}

interface SummaryCardProps {
  summary: WalletSummary;
  problemCount: number;
}

function SummaryCard({ summary, problemCount }: SummaryCardProps): ReactElement {
  const { requirements, counts } = summary;
  const problems = `${formatCount(problemCount, 'credential')} ${problemCount === 1 ? 'needs' : 'need'}`;
  const validCount = counts.current + counts.expiring;
  const progress = `${validCount} of ${requirements.length} required ${validCount === 1 ? 'is' : 'are'} current`;
  return (
    <RowGroup>
      <Row
        icon={problemCount > 0 ? 'shield-half' : 'shield-checkmark'}
        tone={problemCount > 0 ? 'warning' : 'success'}
        title={problemCount > 0 ? `${problems} attention` : 'Everything is current'}
        subtitle={requirements.length > 0 ? progress : undefined}
      />
    </RowGroup>
  );
}

interface WalletContentsProps {
  credentials: readonly WalletCredential[];
  /** Absent for an educator, who can only read. */
  onAdd?: (type?: string) => void;
}

/** The summary, the cards with the earliest expiry first, and the missing required credentials. */
export function WalletContents({ credentials, onAdd }: WalletContentsProps): ReactElement {
  const styles = useStyles();
  const navigation = useAppNavigation();
  const today = useToday();
  const summary = summarizeWallet(useMember().program.credentialTypes, credentials, today);
  const missing = summary.requirements.filter(({ status }) => status === 'missing');
  const sorted = sortBy(credentials, ({ expiresOn, type }) => `${expiresOn ?? LAST_DATE} ${type}`);

  return (
    <>
      {credentials.length === 0 ? (
        <EmptyState
          icon="wallet"
          title={onAdd ? 'Keep your cards in one place' : 'No credentials yet'}
          message={
            onAdd
              ? 'Add your certifications, health records and badges. They open without a connection.'
              : 'Cards and documents appear here as the student adds them.'
          }
          action={onAdd && { label: 'Add a credential', icon: 'add', onPress: () => onAdd() }}
        />
      ) : (
        <>
          <SummaryCard
            summary={summary}
            problemCount={countWalletProblems(summary, credentials, today)}
          />
          <Grid {...GRID_PROPS}>
            {sorted.map((credential) => (
              <CredentialCard
                key={credential.id}
                credential={credential}
                today={today}
                onPress={() =>
                  navigation.navigate('Credential', {
                    studentId: credential.studentId,
                    credentialId: credential.id,
                  })
                }
              />
            ))}
          </Grid>
        </>
      )}
      {missing.map(({ typeName }) => (
        <View key={typeName} style={styles.missing}>
          <Row
            icon={onAdd ? 'add' : 'remove'}
            tone="neutral"
            title={typeName}
            subtitle="Required by your program · not added"
            onPress={onAdd && (() => onAdd(typeName))}
          />
        </View>
      ))}
    </>
  );
}

const useStyles = createStylesHook((colors) => ({
  missing: {
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.inputBorder,
    borderRadius: RADIUS.card,
  },
}));
