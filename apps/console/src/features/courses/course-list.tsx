import { Menu } from '@mantine/core';
import { Copy } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useClient } from '../../platform';
import {
  confirmAction,
  DeleteItem,
  Rows,
  SortableList,
  SortableRow,
  useOrder,
  useUndoable,
} from '../../ui';
import { useDialog } from '../../ui/form/use-dialog';
import { CopyCourseForm } from '../terms/copy-course';
import { useCourseRow, type ListedCourse } from './course-links';

export function CourseList({ courses }: { courses: ListedCourse[] }) {
  const { t } = useTranslation(['courses', 'common', 'terms']);
  const { api } = useClient();
  const rowOf = useCourseRow();
  const order = useOrder(courses, (courseIds) => api.courses.reorderCourses({ courseIds }));
  const archive = useUndoable((courseId, archived) =>
    api.courses.archiveCourse({ courseId, archived }),
  );

  const dialog = useDialog();
  const copy = (course: ListedCourse) =>
    dialog.open(t('terms:copy.action'), <CopyCourseForm course={course} onCancel={dialog.close} />);

  function remove(course: ListedCourse) {
    const { title } = rowOf(course);
    const onConfirm = () => archive.mutate({ id: course.id, message: t('deleted', { title }) });
    if (course.classCount === 0) return onConfirm();
    confirmAction({
      title: t('deleteTaught', { title }),
      message: t('deleteTaughtHelp'),
      action: t('common:delete'),
      onConfirm,
    });
  }

  return (
    <SortableList ids={order.ids} onReorder={order.reorder}>
      <Rows label={t('common:nav.courses')}>
        {order.items.map((course) => (
          <SortableRow key={course.id} {...rowOf(course)} id={course.id}>
            <Menu.Item leftSection={<Copy size={16} />} onClick={() => copy(course)}>
              {t('terms:copy.action')}
            </Menu.Item>
            <DeleteItem onClick={() => remove(course)} />
          </SortableRow>
        ))}
      </Rows>
      {dialog.element}
    </SortableList>
  );
}
