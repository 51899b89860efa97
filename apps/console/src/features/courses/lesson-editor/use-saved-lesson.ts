import type { Outputs } from '@icc/api';
import type { LessonDraft } from '@icc/domain';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../platform';
import { notify, useAutosave } from '../../../ui';

export type StoredLesson = Outputs['courses']['lessonDraft'];

const versioned = ({ version, draft }: StoredLesson) => ({ version, value: draft });

/** Saves a lesson as it changes, and publishes the version that was saved. */
export function useSavedLesson(lessonId: string, stored: StoredLesson) {
  const { t } = useTranslation('lesson');
  const { client, queries, queryClient } = useServices();

  const autosave = useAutosave<LessonDraft>({
    key: `lesson:${lessonId}`,
    stored: versioned(stored),
    save: (draft, versions) => client.api.courses.saveLessonDraft({ lessonId, draft, ...versions }),
    load: async () => versioned(await client.api.courses.lessonDraft({ lessonId })),
    onSaved({ version, value: draft }) {
      queryClient.setQueryData(
        queries.courses.lessonDraft.queryKey({ input: { lessonId } }),
        (read): StoredLesson | undefined =>
          read && { ...read, version, draft, state: read.state === 'draft' ? 'draft' : 'changed' },
      );
      void queryClient.invalidateQueries({ queryKey: queries.courses.course.key() });
    },
  });

  const { flush } = autosave;
  const publish = useCallback(async () => {
    const version = await flush();
    if (version) await client.api.courses.publishLesson({ lessonId, version });
    notify(t(version ? 'published' : 'notPublished'));
  }, [client, flush, lessonId, t]);

  const hasUnsavedEdits = stored.state === 'published' && autosave.status !== 'saved';
  return { autosave, publish, state: hasUnsavedEdits ? 'changed' : stored.state };
}
