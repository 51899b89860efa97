import { localise } from '@icc/domain';
import { Badge } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useQueries, useReader, useRouteId } from '../../../platform';
import { Loaded, SaveNotice, SaveStatus } from '../../../ui';
import { LESSON_STATES } from '../lesson-states';
import { DraftEditor } from './draft-editor';
import { LessonSurface } from './lesson-surface';
import { PublishButton } from './publish-button';
import { useSavedLesson, type StoredLesson } from './use-saved-lesson';

export function LessonEditorPage() {
  const lessonId = useRouteId('lessonId');
  const query = useQuery(useQueries().courses.lessonDraft.queryOptions({ input: { lessonId } }));
  return (
    <Loaded query={query}>
      {(stored) => <LessonEditor key={lessonId} lessonId={lessonId} stored={stored} />}
    </Loaded>
  );
}

function LessonEditor({ lessonId, stored }: { lessonId: string; stored: StoredLesson }) {
  const { t } = useTranslation(['courses', 'common']);
  const { course } = stored;
  const reader = useReader(course.language);
  const { autosave, publish, state } = useSavedLesson(lessonId, stored);

  return (
    <DraftEditor
      draft={autosave.value}
      onEdit={autosave.setValue}
      courseLanguage={course.language}
      title={localise(autosave.value.title, reader) || t('common:untitledLesson')}
      back={{ to: `/courses/${course.id}`, label: localise(course.title, reader) }}
      status={
        <>
          <Badge color={LESSON_STATES[state].colour}>{t(`lessons.state.${state}`)}</Badge>
          <SaveStatus autosave={autosave} />
        </>
      }
      action={<PublishButton isPublished={state === 'published'} onPublish={publish} />}
      notice={<SaveNotice autosave={autosave} />}
    >
      <LessonSurface />
    </DraftEditor>
  );
}
