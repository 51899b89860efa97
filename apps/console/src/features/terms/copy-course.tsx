import type { Course } from '@icc/api';
import { filledText, LIMITS } from '@icc/domain';
import { Text, TextInput } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { useClient, useCourseTitle } from '../../platform';
import { Form, useServerForm } from '../../ui';

export function CopyCourseForm({ course, onCancel }: { course: Course; onCancel: () => void }) {
  const { t } = useTranslation(['terms', 'courses']);
  const { api } = useClient();
  const navigate = useNavigate();
  const form = useServerForm({
    initialValues: { title: `${useCourseTitle()(course)} 2` },
    schemas: { title: filledText(LIMITS.title) },
    async submit({ title }) {
      const { id } = await api.terms.copyCourse({
        courseId: course.id,
        title: { [course.language]: title },
      });
      await navigate(`/courses/${id}`);
    },
  });

  return (
    <Form form={form} action={t('copy.action')} onCancel={onCancel}>
      <Text>{t('copy.help')}</Text>
      <TextInput label={t('courses:title')} data-autofocus {...form.field('title')} />
    </Form>
  );
}
