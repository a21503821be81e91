import type { Program } from '../schemas/program';
import { capitalizeFirst } from '../text';
import { MIN_PACE_PERCENT } from './participation';

export interface Definition {
  term: string;
  text: string;
}

export const VERIFIED_HOURS_DEFINITION: Definition = {
  term: 'Verified hours',
  text:
    'Time from check-in to check-out at clinical, lab and simulation sites, once an educator has ' +
    'verified it. Classroom hours are shown apart, and a cancelled lecture earns none. Totals add ' +
    'whole minutes and are rounded once, so rounded rows may not add up to their total.',
};

export const SKILL_COMPLETION_DEFINITION: Definition = {
  term: 'Complete skill',
  text:
    'A skill with at least its minimum number of verified attempts, each rated Competent or ' +
    'Proficient. A skill marked clinical only counts attempts in a clinical setting. An attempt ' +
    'that was reopened does not count until it is verified again.',
};

export const REQUIRED_SKILLS_DEFINITION: Definition = {
  term: 'Required skills',
  text:
    'The program’s required skills plus the optional skills that the student chose, or the program’s ' +
    'minimum number of optional skills if that is larger. Archived skills are left out.',
};

/** How each figure of a cohort report is defined. The screen and the PDF show the same text. */
export function listReportDefinitions({ terms, lateThresholdMin }: Program): Definition[] {
  return [
    {
      term: 'Students and dates',
      text:
        'Everyone who has been a member of the cohort, including those who have left it. The ' +
        'range includes its first and last day, by the local date at each site. A check-in ' +
        `counts in the cohort of its ${terms.rotation} or lecture.`,
    },
    VERIFIED_HOURS_DEFINITION,
    {
      term: 'Pending hours',
      text: 'Finished clinical, lab and simulation shifts that await verification. They are never added to verified hours.',
    },
    {
      term: 'Attendance',
      text:
        `Present ÷ (present + absent), over the scheduled ${terms.rotation} days and lectures ` +
        'that have ended while the student was a member, less holidays and cancellations. ' +
        'Present is a verified check-in, or an unflagged one that was not rejected; it includes ' +
        `late arrivals, more than ${lateThresholdMin} minutes after the start. Excused sessions, ` +
        'flagged check-ins that await a decision and extra days are left out. A dash means that ' +
        'no session counts yet.',
    },
    {
      term: 'Behind pace',
      text:
        `Verified and pending hours together are under ${MIN_PACE_PERCENT}% of the student’s ` +
        `${terms.rotation} hours scheduled so far in the range. Students who have left the ` +
        'cohort are not judged on pace.',
    },
    SKILL_COMPLETION_DEFINITION,
    REQUIRED_SKILLS_DEFINITION,
    {
      term: 'Skill completion',
      text:
        'Complete ÷ required skills, counting every attempt up to the last day of the range, ' +
        'including those before its first day. Within one competency, the minimum number of ' +
        'optional skills does not apply.',
    },
    {
      term: 'Ratings',
      text:
        'Every rating given to these students’ work dated in the range, whether the work was ' +
        'verified or returned: 1 Unsafe, 2 Needs improvement, 3 Competent, 4 Proficient. The ' +
        'rating of a verification that was later reopened is left out.',
    },
    {
      term: `${capitalizeFirst(terms.patient)} experience`,
      text: `Verified activities dated in the range. Each counts once, however many ${terms.patient} contacts it describes.`,
    },
    {
      term: 'Evidence by competency',
      text:
        'Verified attempts, verified activities and ratings dated in the range that are linked to ' +
        'one of the competency’s skills. Choosing one competency narrows skills, ratings and ' +
        'activities, and leaves hours and attendance unchanged.',
    },
  ];
}
