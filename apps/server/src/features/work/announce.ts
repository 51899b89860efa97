import { teachersOfClass } from '../../platform/audiences';
import type { Services } from '../../platform/services';
import type { Delivery } from './delivery';

type Work = Pick<Delivery, 'studentId' | 'classId' | 'courseId'>;

export function announceWork(
  { bus }: Services,
  { studentId, teacherIds, courseId }: Work & Pick<Delivery, 'teacherIds'>,
) {
  bus.announce([studentId, ...teacherIds], { topic: 'progress', courseId });
}

/** The same, where the class's teachers have yet to be looked up. */
export async function announceWorkInClass(services: Services, work: Work) {
  announceWork(services, { ...work, teacherIds: await teachersOfClass(services.db, work.classId) });
}
