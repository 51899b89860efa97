import type { Course } from '@icc/api';
import { filledText, LIMITS } from '@icc/domain';
import { TextInput } from '@mantine/core';
import { Plus } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { useClient } from '../../platform';
import { DialogButton, Form, useServerForm } from '../../ui';

export function NewLessonButton({ course }: { course: Course }) {
  const { t } = useTranslation('courses');
  return (
    <DialogButton icon={Plus} label={t('lessons.add')}>
      {(close) => <NewLessonForm course={course} onCancel={close} />}
    </DialogButton>
  );
}

function NewLessonForm({ course, onCancel }: { course: Course; onCancel: () => void }) {
  const { t } = useTranslation('courses');
  const { api } = useClient();
  const navigate = useNavigate();
  const form = useServerForm({
    initialValues: { title: '' },
    schemas: { title: filledText(LIMITS.title) },
    async submit({ title }) {
      const { id } = await api.courses.createLesson({
        courseId: course.id,
        title: { [course.language]: title },
      });
      await navigate(`/lessons/${id}`);
    },
  });

  return (
    <Form form={form} action={t('lessons.create')} onCancel={onCancel}>
      <TextInput
        label={t('lessons.title')}
        description={t('lessons.titleHelp')}
        data-autofocus
        {...form.field('title')}
      />
    </Form>
  );
}
