export { excuseAbsenceHandler, removeExcuseHandler } from './excuseAbsence';
export { getStudentAttendanceHandler } from './getStudentAttendance';
export { recordAttendanceHandler } from './recordAttendance';
export { requestCorrectionHandler } from './requestCorrection';
export { setRotationDayCancelledHandler } from './setRotationDayCancelled';
