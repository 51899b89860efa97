import type { Outputs } from '@icc/api';
import type { LessonDraft } from '@icc/domain';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../platform';
import { notify } from '../../../ui';
import { useSavedDraft } from './use-saved-draft';

export type StoredLesson = Outputs['courses']['lessonDraft'];

/** Saves a lesson as it changes, and publishes the version that was saved. */
export function useSavedLesson(lessonId: string, stored: StoredLesson) {
  const { t } = useTranslation('lesson');
  const { client, queries } = useServices();

  const { autosave, state } = useSavedDraft<LessonDraft>({
    key: `lesson:${lessonId}`,
    stored,
    queryKey: queries.courses.lessonDraft.queryKey({ input: { lessonId } }),
    listKey: queries.courses.course.key(),
    save: (draft, versions) => client.api.courses.saveLessonDraft({ lessonId, draft, ...versions }),
    load: () => client.api.courses.lessonDraft({ lessonId }),
  });

  const { flush } = autosave;
  const publish = useCallback(async () => {
    const version = await flush();
    if (version) await client.api.courses.publishLesson({ lessonId, version });
    notify(t(version ? 'published' : 'notPublished'));
  }, [client, flush, lessonId, t]);

  return { autosave, publish, state };
}
