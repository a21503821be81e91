import { createCallable } from '../core/triggers';
import { reopenRecordHandler, submitEvaluationsHandler } from './handlers';

export const reopenRecord = createCallable(reopenRecordHandler);
export const submitEvaluations = createCallable(submitEvaluationsHandler);
