import { type ReactElement, useState } from 'react';
import { ScrollView, View } from 'react-native';

import { formatNumber } from '@domain/text';
import { formatDate } from '@domain/time/format';
import { formatWalletProblems, type StudentWalletSummary } from '@domain/wallet/cohortWallets';
import type { Requirement } from '@domain/wallet/summary';

import { Avatar } from '@/components/Avatar';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { Inline } from '@/components/Layout';
import { RowDivider } from '@/components/Row';
import { Text } from '@/components/Text';
import { Touchable } from '@/components/Touchable';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createStylesHook, useColors } from '@/theme/useTheme';

import { STATUS_BADGES } from './credentialStyles';

const PAGE_SIZE = 50;
const NAME_COLUMN_WIDTH = 190;
const MIN_CELL_WIDTH = 78;

/** Only a cell that is not current has a fill. */
function StatusCell({ status, credential }: Requirement): ReactElement {
  const styles = useStyles();
  const { label, tone, icon } = STATUS_BADGES[status];
  const { tint } = useColors().tones[tone];
  const expiresOn = credential?.expiresOn;
  const isCurrent = status === 'current';
  return (
    <View style={styles.column}>
      <View style={[styles.cell, !isCurrent && { backgroundColor: tint }]}>
        <Icon name={icon} size={16} color={tone} />
        {isCurrent ? (
          <Text variant="caption">{expiresOn ? formatDate(expiresOn, 'shortMonth') : label}</Text>
        ) : (
          <Text variant="badge" color={tone}>
            {status === 'expiring' && expiresOn ? `To ${formatDate(expiresOn, 'short')}` : label}
          </Text>
        )}
      </View>
    </View>
  );
}

interface CredentialMatrixProps {
  typeNames: readonly string[];
  wallets: readonly StudentWalletSummary[];
  onPressStudent: (studentId: string) => void;
}

/** Students by required credentials. It scrolls horizontally when the columns exceed the window. */
export function CredentialMatrix(props: CredentialMatrixProps): ReactElement {
  const { typeNames, wallets, onPressStudent } = props;
  const styles = useStyles();
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  const minWidth = NAME_COLUMN_WIDTH + typeNames.length * MIN_CELL_WIDTH + 2 * SPACING.lg;
  return (
    <Card flush>
      <ScrollView horizontal contentContainerStyle={{ width: '100%', minWidth }}>
        <View style={styles.table}>
          <View style={[styles.row, styles.header]}>
            <Text variant="badge" color="secondary" style={styles.name}>
              Student
            </Text>
            {typeNames.map((name) => (
              <Text
                key={name}
                variant="badge"
                color="secondary"
                align="center"
                style={styles.column}
              >
                {name}
              </Text>
            ))}
          </View>
          {wallets.slice(0, visibleCount).map((wallet) => (
            <View key={wallet.student.id}>
              <RowDivider />
              <Touchable
                label={`${wallet.student.name}, ${formatWalletProblems(wallet)}`}
                onPress={() => onPressStudent(wallet.student.id)}
                style={styles.row}
              >
                <Inline style={styles.name}>
                  <Avatar name={wallet.student.name} size={32} />
                  <Text variant="label" numberOfLines={2}>
                    {wallet.student.name}
                  </Text>
                </Inline>
                {wallet.requirements.map((requirement) => (
                  <StatusCell key={requirement.typeName} {...requirement} />
                ))}
              </Touchable>
            </View>
          ))}
        </View>
      </ScrollView>
      {wallets.length > visibleCount && (
        <Button
          variant="plain"
          label={`Show more (${formatNumber(wallets.length - visibleCount)} left)`}
          onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)}
        />
      )}
    </Card>
  );
}

const useStyles = createStylesHook(() => ({
  table: { flex: 1 },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.xs,
    outlineOffset: -3,
  },
  header: { paddingVertical: SPACING.md },
  name: { width: NAME_COLUMN_WIDTH, flexShrink: 0, paddingRight: SPACING.sm },
  column: { flex: 1, paddingHorizontal: 2 },
  cell: { alignItems: 'center', gap: 2, paddingVertical: 6, borderRadius: RADIUS.badge },
}));
