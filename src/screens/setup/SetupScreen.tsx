import type { ReactElement } from 'react';

import type { ProgramTerms } from '@domain/schemas/program';
import { capitalizeFirst, getPlural } from '@domain/text';

import type { IconName } from '@/components/Icon';
import { Grid, Stack } from '@/components/Layout';
import { Row, RowGroup } from '@/components/Row';
import { Screen } from '@/components/Screen';
import { SectionHeader } from '@/components/SectionHeader';
import { useMember } from '@/contexts/MemberContext';
import { useAppNavigation } from '@/navigation/params';
import type { Tone } from '@/theme/colors';

interface SetupLink {
  route:
    | 'Cohorts'
    | 'Sites'
    | 'Rotations'
    | 'Lectures'
    | 'Competencies'
    | 'SbarAssignments'
    | 'Invites'
    | 'CredentialGrid'
    | 'ProgramSettings'
    | 'AuditLog';
  icon: IconName;
  title: string;
  subtitle: string;
}

function listSections(terms: ProgramTerms): { title: string; tone: Tone; links: SetupLink[] }[] {
  const rotations = capitalizeFirst(getPlural(terms.rotation));
  const evaluators = getPlural(terms.evaluator);
  return [
    {
      title: 'Schedule',
      tone: 'primary',
      links: [
        { route: 'Cohorts', icon: 'people', title: 'Cohorts', subtitle: 'Dates and target hours' },
        { route: 'Sites', icon: 'business', title: 'Sites', subtitle: 'Where students check in' },
        {
          route: 'Rotations',
          icon: 'repeat',
          title: rotations,
          subtitle: `Place students with ${evaluators}`,
        },
        {
          route: 'Lectures',
          icon: 'school',
          title: 'Lectures',
          subtitle: 'One-tap classroom check-in',
        },
      ],
    },
    {
      title: 'Curriculum',
      tone: 'accent',
      links: [
        {
          route: 'Competencies',
          icon: 'ribbon',
          title: 'Competencies and skills',
          subtitle: 'What students must show',
        },
        {
          route: 'SbarAssignments',
          icon: 'document-text',
          title: 'SBAR assignments',
          subtitle: 'Instructions and due dates',
        },
      ],
    },
    {
      title: 'Access',
      tone: 'success',
      links: [
        {
          route: 'Invites',
          icon: 'mail',
          title: 'Invites',
          subtitle: 'Add people or import a roster',
        },
        {
          route: 'CredentialGrid',
          icon: 'wallet',
          title: 'Credentials',
          subtitle: 'Who is current, expiring or missing',
        },
      ],
    },
    {
      title: 'Program',
      tone: 'info',
      links: [
        {
          route: 'ProgramSettings',
          icon: 'settings',
          title: 'Program settings',
          subtitle: 'Wording, holidays and limits',
        },
        {
          route: 'AuditLog',
          icon: 'time',
          title: 'Audit log',
          subtitle: 'Who changed what, and when',
        },
      ],
    },
  ];
}

export function SetupScreen(): ReactElement {
  const { program } = useMember();
  const navigation = useAppNavigation();
  const sections = listSections(program.terms).map(({ title, tone, links }) => (
    <Stack key={title}>
      <SectionHeader title={title} />
      <RowGroup>
        {links.map(({ route, ...row }) => (
          <Row key={route} {...row} tone={tone} onPress={() => navigation.navigate(route)} />
        ))}
      </RowGroup>
    </Stack>
  ));
  return (
    <Screen title="Setup" contentWidth="wide">
      <Grid minColumnWidth={340}>
        <Stack>{sections.slice(0, 2)}</Stack>
        <Stack>{sections.slice(2)}</Stack>
      </Grid>
    </Screen>
  );
}
