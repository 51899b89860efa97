import { localise } from '@icc/domain';
import { PenLine } from 'lucide-react';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient, useReader } from '../../platform';
import {
  DeleteItem,
  DuplicateItem,
  Khatam,
  Rows,
  SortableList,
  SortableRow,
  useOrder,
  useUndoable,
  useWrite,
} from '../../ui';
import { StateBadge } from './state-badge';
import type { CourseWithLessons } from './use-course-details';

const STARS = { draft: 'outlined', changed: 'tinted', published: 'filled' } as const;

type LessonListProps = Omit<CourseWithLessons, 'version'>;

export const LessonList = memo(function LessonList({ course, lessons }: LessonListProps) {
  const { t } = useTranslation(['courses', 'common']);
  const { api } = useClient();
  const reader = useReader(course.language);
  const order = useOrder(lessons, (lessonIds) =>
    api.courses.reorderLessons({ courseId: course.id, lessonIds }),
  );
  const duplicate = useWrite((lessonId: string) => api.courses.duplicateLesson({ lessonId }));
  const archive = useUndoable((lessonId, archived) =>
    api.courses.archiveLesson({ lessonId, archived }),
  );
  // Drafts take no number, so that lesson 5 here is lesson 5 for students too.
  const numbered = order.items.filter(({ state }) => state !== 'draft').map(({ id }) => id);

  return (
    <SortableList ids={order.ids} onReorder={order.reorder}>
      <Rows label={t('lessons.label')}>
        {order.items.map(({ id, state, blockCount, exerciseCount, ...lesson }) => {
          const title = localise(lesson.title, reader) || t('common:untitledLesson');
          return (
            <SortableRow
              key={id}
              id={id}
              title={title}
              to={`/lessons/${id}`}
              leading={
                <Khatam variant={STARS[state]}>
                  {state === 'draft' ? <PenLine size={16} /> : numbered.indexOf(id) + 1}
                </Khatam>
              }
              facts={[
                t('lessons.blocks', { count: blockCount }),
                t('lessons.exercises', { count: exerciseCount }),
              ]}
              badge={<StateBadge state={state} />}
            >
              <DuplicateItem onClick={() => duplicate.mutate(id)} />
              <DeleteItem
                onClick={() => archive.mutate({ id, message: t('deleted', { title }) })}
              />
            </SortableRow>
          );
        })}
      </Rows>
    </SortableList>
  );
});
