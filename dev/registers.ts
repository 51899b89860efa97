import type { Client } from '@icc/api';
import { ATTENDANCE_MARKS, type AttendanceMark } from '@icc/domain';
import { inDays } from './homework';

/** A class held in a room. Whoever has no mark here was absent. */
export async function takeRegister(
  { teacher, classId }: { teacher: Client; classId: string },
  studentsByMark: Partial<Record<AttendanceMark, string[]>>,
  daysFromNow = 0,
) {
  const { live } = teacher.api;
  const localStart = `${inDays(daysFromNow).slice(0, 10)}T17:30`;
  const { id: sessionId } = await live.createRegister({ classId, title: '', localStart });
  for (const mark of ATTENDANCE_MARKS) {
    const studentIds = studentsByMark[mark];
    if (studentIds) await live.markAttendance({ sessionId, studentIds, mark });
  }
}
