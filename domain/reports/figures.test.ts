import { listHeadlineFigures } from './figures';
import type { Report } from './reportSchema';

test.each([
  [90, 30, 'Plus 1.5 h classroom, 0.5 h pending'],
  [0, 30, 'Plus 0.5 h pending'],
  [0, 0, 'None pending'],
])(
  'captions %i classroom and %i pending minutes as "%s"',
  (classroom, pendingMinutes, expected) => {
    const totals = {
      verifiedMinutes: 0,
      pendingMinutes,
      verifiedMinutesBySiteType: { classroom },
      presentCount: 0,
      absentCount: 0,
      attendanceRate: null,
      completedSkillCount: 0,
      requiredSkillCount: 0,
    };
    const [hours] = listHeadlineFigures({ totals, students: [] } as unknown as Report);
    expect(hours?.caption.replace(/\s/g, ' ')).toBe(expected);
  },
);
