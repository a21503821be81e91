import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FormScrollView } from '@/components/form/FormScrollView';
import { Icon, type IconName } from '@/components/Icon';
import { KeyboardAvoider } from '@/components/KeyboardAvoider';
import { Inline, Stack } from '@/components/Layout';
import { LogoMark } from '@/components/LogoMark';
import { Text } from '@/components/Text';
import { Wordmark } from '@/components/Wordmark';
import { useIsWide } from '@/hooks/useIsWide';
import { HERO_GRADIENTS } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/metrics';
import { createStylesHook } from '@/theme/useTheme';

const HIGHLIGHTS: { icon: IconName; text: string }[] = [
  { icon: 'location', text: 'Attendance confirmed at the site, in one tap' },
  { icon: 'ribbon', text: 'Skills signed off by the people who saw them' },
  { icon: 'bar-chart', text: 'Reports that are ready for your accreditor' },
];

function BrandPanel(): ReactElement {
  const styles = useStyles();
  return (
    <LinearGradient colors={HERO_GRADIENTS.primary} end={{ x: 1, y: 1 }} style={styles.panel}>
      <Stack gap="xl" style={styles.panelContent}>
        <Text variant="display" color="onSolid" tabular={false}>
          Clinical education, on the record.
        </Text>
        {HIGHLIGHTS.map(({ icon, text }) => (
          <Inline key={icon} gap="lg">
            <View style={styles.highlightIcon}>
              <Icon name={icon} color="onSolid" />
            </View>
            <Text variant="button" weight="medium" color="onSolid">
              {text}
            </Text>
          </Inline>
        ))}
      </Stack>
    </LinearGradient>
  );
}

interface AuthLayoutProps {
  title: string;
  description: string;
  children: ReactNode;
}

/** The frame of every screen that comes before a program's Home. */
export function AuthLayout({ title, description, children }: AuthLayoutProps): ReactElement {
  const styles = useStyles();
  const isWide = useIsWide();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <KeyboardAvoider role="main" bottomInset={bottom} style={styles.screen}>
      {isWide && <BrandPanel />}
      <View style={{ flex: 1, paddingTop: top, paddingBottom: bottom }}>
        <FormScrollView contentContainerStyle={styles.content}>
          <Inline gap="md">
            <LogoMark size={48} />
            <Wordmark />
          </Inline>
          <Stack gap="xs" style={styles.heading}>
            <Text variant="figure" role="heading" aria-level={1} tabular={false}>
              {title}
            </Text>
            <Text color="secondary">{description}</Text>
          </Stack>
          {children}
        </FormScrollView>
      </View>
    </KeyboardAvoider>
  );
}

const useStyles = createStylesHook((colors) => ({
  screen: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  panel: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: HERO_GRADIENTS.primary[0],
  },
  panelContent: { maxWidth: 500, padding: SPACING.xxl },
  highlightIcon: {
    padding: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.onSolidOverlay,
  },
  content: {
    flexGrow: 1,
    justifyContent: 'center',
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    padding: SPACING.xl,
    gap: SPACING.lg,
  },
  heading: { marginTop: SPACING.lg, marginBottom: SPACING.xs },
}));
