import type { JoinedClass } from '@icc/api';
import { useCachedQuery, useStudent } from '../../offline';
import { homeRead } from './membership';

/** A class from its own read or, while that is on its way, from its card on Home. */
export function useJoinedClass(classId: string): JoinedClass | undefined {
  const student = useStudent();
  const course = useCachedQuery(student.reads.course(classId), { passive: true });
  const home = useCachedQuery(homeRead(student), { enabled: false });
  return course.data?.class ?? home.data?.classes.find(({ id }) => id === classId);
}
