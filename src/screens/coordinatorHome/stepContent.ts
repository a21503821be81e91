import type { BlockingStep, SetupStep } from '@domain/program/setupProgress';
import type { ProgramTerms } from '@domain/schemas/program';
import { capitalizeFirst, getPlural } from '@domain/text';

import type { IconName } from '@/components/Icon';

interface StepContent {
  icon: IconName;
  title: string;
  summary: string;
  listRoute: 'Competencies' | 'Sites' | 'Cohorts' | 'Invites' | 'Rotations' | 'Lectures';
  actionLabel: string;
  formRoute:
    'Competencies' | 'SiteForm' | 'CohortForm' | 'InviteForm' | 'RotationForm' | 'LectureForm';
}

export function getStepContents({
  rotation,
  evaluator,
}: ProgramTerms): Record<SetupStep, StepContent> {
  return {
    skills: {
      icon: 'ribbon',
      title: 'Competencies and skills',
      summary: 'List what students must show',
      listRoute: 'Competencies',
      actionLabel: 'Add skills',
      formRoute: 'Competencies',
    },
    sites: {
      icon: 'business',
      title: 'Sites',
      summary: '0 sites',
      listRoute: 'Sites',
      actionLabel: 'Add a site',
      formRoute: 'SiteForm',
    },
    cohorts: {
      icon: 'people',
      title: 'Cohorts',
      summary: 'Group students by term',
      listRoute: 'Cohorts',
      actionLabel: 'Add a cohort',
      formRoute: 'CohortForm',
    },
    invites: {
      icon: 'mail',
      title: 'Invites',
      summary: 'Add people or import a roster',
      listRoute: 'Invites',
      actionLabel: 'Invite people',
      formRoute: 'InviteForm',
    },
    rotations: {
      icon: 'repeat',
      title: capitalizeFirst(getPlural(rotation)),
      summary: `Place students with ${getPlural(evaluator)}`,
      listRoute: 'Rotations',
      actionLabel: `Add your first ${rotation}`,
      formRoute: 'RotationForm',
    },
    lectures: {
      icon: 'school',
      title: 'Lectures',
      summary: 'One-tap classroom check-in',
      listRoute: 'Lectures',
      actionLabel: 'Add a lecture',
      formRoute: 'LectureForm',
    },
  };
}

export function getHeroTexts({
  evaluator,
}: ProgramTerms): Record<BlockingStep, { headline: string; reason: string }> {
  return {
    sites: {
      headline: 'Add your first site',
      reason: 'Students can check in once a site has a location.',
    },
    cohorts: {
      headline: 'Add your first cohort',
      reason: 'A cohort holds a term’s dates and hour target.',
    },
    invites: {
      headline: `Invite students and ${getPlural(evaluator)}`,
      reason: 'Each person joins with a code of their own.',
    },
    rotations: {
      headline: 'Put students on the schedule',
      reason: 'Choose a site, days and times. You can place people before they join.',
    },
  };
}
