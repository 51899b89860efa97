import type { Outputs } from '@icc/api';
import type { LessonDraft } from '@icc/domain';
import { useCallback } from 'react';
import { useServices } from '../../../platform';
import { useSavedDraft } from './use-saved-draft';

export type StoredLesson = Outputs['courses']['lessonDraft'];

/** Saves a lesson as it changes, and publishes the version that was saved. */
export function useSavedLesson(lessonId: string, stored: StoredLesson) {
  const { client, queries } = useServices();

  const { autosave, state, publishWith } = useSavedDraft<LessonDraft>({
    key: `lesson:${lessonId}`,
    stored,
    queryKey: queries.courses.lessonDraft.queryKey({ input: { lessonId } }),
    listKey: queries.courses.course.key(),
    save: (draft, versions) => client.api.courses.saveLessonDraft({ lessonId, draft, ...versions }),
    load: () => client.api.courses.lessonDraft({ lessonId }),
  });

  const publish = useCallback(
    () => publishWith((version) => client.api.courses.publishLesson({ lessonId, version })),
    [client, lessonId, publishWith],
  );

  return { autosave, publish, state };
}
