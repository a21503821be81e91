import type { AppNavigation } from '@/navigation/params';

type OpenEditor = (navigation: AppNavigation, recordId: string) => void;

/** By sync entry kind. An entry's `subjectId` is the record's id. */
export const RECORD_EDITORS: Partial<Record<string, OpenEditor>> = {
  saveActivity: (navigation, activityId) => navigation.navigate('ActivityForm', { activityId }),
  saveAttempt: (navigation, attemptId) => navigation.navigate('AttemptForm', { attemptId }),
  saveSbar: (navigation, sbarId) => navigation.navigate('SbarForm', { sbarId }),
};
