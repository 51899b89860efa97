import { nameSchema, type TaughtClass } from '@icc/api';
import { Checkbox, NativeSelect, Text, TextInput } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { useClient, useCourseTitle, useWorkplace } from '../../platform';
import { Form, useServerForm } from '../../ui';

export function NextTermForm({ taught, onDone }: { taught: TaughtClass; onDone: () => void }) {
  const { t } = useTranslation(['terms', 'classes']);
  const { api } = useClient();
  const navigate = useNavigate();
  const titleOf = useCourseTitle();
  const { courses } = useWorkplace();
  const form = useServerForm({
    initialValues: { name: '', courseId: taught.course.id, archive: true },
    schemas: { name: nameSchema },
    async submit(values) {
      const { id } = await api.terms.startNextTerm({ classId: taught.id, ...values });
      onDone();
      await navigate(`/classes/${id}`);
    },
  });

  return (
    <Form form={form} action={t('classes:create')} onCancel={onDone}>
      <Text>{t('next.help', { name: taught.name })}</Text>
      <TextInput label={t('classes:name')} autoFocus data-autofocus {...form.field('name')} />
      <NativeSelect
        label={t('classes:course')}
        description={t('next.courseHelp')}
        data={courses.map((course) => ({ value: course.id, label: titleOf(course) }))}
        {...form.field('courseId')}
      />
      {!taught.isArchived && (
        <Checkbox
          label={t('next.archive', { name: taught.name })}
          description={t('archive.help')}
          {...form.field('archive', { type: 'checkbox' })}
        />
      )}
    </Form>
  );
}
