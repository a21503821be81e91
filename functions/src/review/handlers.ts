export { reopenRecordHandler } from './reopenRecord';
export { submitEvaluationsHandler } from './submitEvaluations';
