export function getExcusedAbsenceId(studentId: string, sessionId: string): string {
  return `${studentId}_${sessionId}`;
}
