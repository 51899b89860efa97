import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { useCachedQuery, useStudent, type Lesson, type Read } from '../../offline';
import { goBack, Header, PendingState, Screen } from '../../ui';
import { useKeepMedia } from '../media';
import { useLoadWork } from './work-in-hand';

export const pathOf = (lesson: { id: string; class: { id: string } }) =>
  `/classes/${lesson.class.id}/lessons/${lesson.id}` as const;

/** Holds a screen back until the lesson in its address, and the work begun on it, are at hand. */
export function LessonGate(props: { children: (lesson: Lesson, read: Read<Lesson>) => ReactNode }) {
  const { classId, lessonId } = useLocalSearchParams<{ classId: string; lessonId: string }>();
  const read = useCachedQuery(useStudent().reads.lesson(classId, lessonId));
  const isWorkLoaded = useLoadWork();
  useKeepMedia(classId, read.data);

  if (read.data && isWorkLoaded) return props.children(read.data, read);
  return (
    <Screen ground="surface" header={<Header onBack={() => goBack(`/classes/${classId}`)} />}>
      <PendingState read={read} />
    </Screen>
  );
}
