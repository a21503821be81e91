export { exportReportHandler } from './exportReport';
export { exportStudentRecordHandler } from './exportStudentRecord';
export { getReportHandler, getSkillsMatrixHandler } from './getReport';
export { listAttentionItemsHandler } from './listAttentionItems';
export { rebuildSummariesHandler } from './rebuildSummaries';
