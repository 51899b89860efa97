import { localise } from '@icc/domain';
import { Anchor, Badge, VisuallyHidden } from '@mantine/core';
import { useDisclosure, useMediaQuery } from '@mantine/hooks';
import { useQuery } from '@tanstack/react-query';
import { ChevronLeft } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { ArabicKeyboard } from '../../../editors';
import { useInstitute, useQueries, useReader, useRouteId } from '../../../platform';
import { Loaded, SaveNotice, SaveStatus } from '../../../ui';
import { LESSON_STATES } from '../lesson-states';
import { DraftProvider } from './draft/draft-provider';
import styles from './lesson-editor.module.css';
import { PreviewPhone } from './lesson-preview';
import { LessonSurface } from './lesson-surface';
import { LessonTools } from './lesson-tools';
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

/** This draws again at every key, so each large part of it is memoised. */
function LessonEditor({ lessonId, stored }: { lessonId: string; stored: StoredLesson }) {
  const { t } = useTranslation(['courses', 'common']);
  const { course } = stored;
  const institute = useInstitute();
  const reader = useReader(course.language);
  const { autosave, publish, state } = useSavedLesson(lessonId, stored);
  const [hasKeyboard, keyboard] = useDisclosure();
  const hasPhone = useMediaQuery('(width >= 78em)', false, { getInitialValueInEffect: false });
  const title = localise(autosave.value.title, reader) || t('common:untitledLesson');

  return (
    <DraftProvider
      draft={autosave.value}
      onEdit={autosave.setValue}
      courseLanguage={course.language}
    >
      <title>{`${title} · ${institute.name}`}</title>
      <VisuallyHidden component="h1">{title}</VisuallyHidden>
      <header className={styles.bar}>
        <Anchor component={Link} to={`/courses/${course.id}`} className={styles.back} size="sm">
          <ChevronLeft size={16} />
          <bdi>{localise(course.title, reader)}</bdi>
        </Anchor>
        <Badge color={LESSON_STATES[state].colour}>{t(`lessons.state.${state}`)}</Badge>
        <SaveStatus autosave={autosave} />
        <LessonTools
          hasPhone={hasPhone}
          hasKeyboard={hasKeyboard}
          isPublished={state === 'published'}
          onKeyboard={keyboard.toggle}
          onPublish={publish}
        />
        <div className={styles.notice}>
          <SaveNotice autosave={autosave} />
        </div>
      </header>
      <div className={styles.columns}>
        <div className={styles.writing}>
          <LessonSurface />
          {hasKeyboard && <ArabicKeyboard />}
        </div>
        {hasPhone && <PreviewPhone />}
      </div>
    </DraftProvider>
  );
}
