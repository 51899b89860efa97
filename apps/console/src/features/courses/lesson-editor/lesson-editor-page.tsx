import { localise } from '@icc/domain';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useQueries, useReader, useRouteId } from '../../../platform';
import { Loaded } from '../../../ui';
import { StateBadge } from '../state-badge';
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
  const { t } = useTranslation();
  const { course } = stored;
  const reader = useReader(course.language);
  const { autosave, publish, state } = useSavedLesson(lessonId, stored);

  return (
    <DraftEditor
      draft={autosave.value}
      onEdit={autosave.setValue}
      courseLanguage={course.language}
      autosave={autosave}
      untitled={t('untitledLesson')}
      back={{ to: `/courses/${course.id}`, label: localise(course.title, reader) }}
      badge={<StateBadge state={state} />}
      action={<PublishButton isPublished={state === 'published'} onPublish={publish} />}
    >
      <LessonSurface />
    </DraftEditor>
  );
}
