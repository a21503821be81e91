import { createCallable } from '../core/triggers';
import {
  excuseAbsenceHandler,
  getStudentAttendanceHandler,
  recordAttendanceHandler,
  removeExcuseHandler,
  requestCorrectionHandler,
  setRotationDayCancelledHandler,
} from './handlers';

export const excuseAbsence = createCallable(excuseAbsenceHandler);
export const getStudentAttendance = createCallable(getStudentAttendanceHandler);
export const recordAttendance = createCallable(recordAttendanceHandler);
export const removeExcuse = createCallable(removeExcuseHandler);
export const requestCorrection = createCallable(requestCorrectionHandler);
export const setRotationDayCancelled = createCallable(setRotationDayCancelledHandler);
