import { useEffect } from 'react';
import {
  cardWithLessons,
  useCachedQuery,
  usePendingWork,
  useStudent,
  withPendingWork,
  type HomeClass,
} from '../../offline';

/** A Home card, moved on by any lessons that the student has finished but not yet sent. */
export function useCardWithWork(card: HomeClass): HomeClass {
  const { cache, reads } = useStudent();
  const pending = usePendingWork().filter(({ payload }) => payload.classId === card.id);
  const hasWork = pending.length > 0;

  // Doing the work left a copy of the course on the device, so Home still makes one request.
  const course = useCachedQuery(reads.course(card.id), { enabled: false }).data;
  useEffect(() => {
    if (hasWork) void cache.restore(reads.course(card.id).queryKey);
  }, [cache, reads, card.id, hasWork]);

  if (!hasWork || !course) return card;
  const lessons = course.lessons.map((lesson) => withPendingWork(lesson, pending));
  return cardWithLessons(card, lessons);
}
