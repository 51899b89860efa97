import { useEffect } from 'react';
import { setPreferences, usePreferences } from '../../device/preferences';
import { useCachedQuery, useStudent, type HomeClass } from '../../offline';
import { homeRead } from './membership';

/** The class last opened, or else the first. Undefined before any is joined. */
export function useSelectedClass(): HomeClass | undefined {
  const student = useStudent();
  const lastId = usePreferences(({ lastClassIds }) => lastClassIds[student.id]);
  const classes = useCachedQuery(homeRead(student), { passive: true }).data?.classes;
  return classes?.find(({ id }) => id === lastId) ?? classes?.[0];
}

export function useSelectClass(classId: string | undefined) {
  const { id } = useStudent();
  useEffect(() => {
    const { lastClassIds } = usePreferences.getState();
    if (classId) setPreferences({ lastClassIds: { ...lastClassIds, [id]: classId } });
  }, [id, classId]);
}
