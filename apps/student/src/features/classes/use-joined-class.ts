import type { JoinedClass } from '@icc/api';
import { useCachedQuery, useStudent } from '../../offline';
import { homeRead } from './membership';

/** A class from its card on Home. Only one that has no card there costs a read of its own. */
export function useJoinedClass(classId: string): JoinedClass | undefined {
  const student = useStudent();
  const home = useCachedQuery(homeRead(student), { passive: true });
  const card = home.data?.classes.find(({ id }) => id === classId);
  const enabled = !card && Boolean(home.data ?? home.error);
  const course = useCachedQuery(student.reads.course(classId), { passive: true, enabled });
  return course.data?.class ?? card;
}
