import { nameSchema, type Course } from '@icc/api';
import { Button, NativeSelect, TextInput } from '@mantine/core';
import { BookOpen, Plus } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link, useNavigate } from 'react-router';
import { useClient, useCourseTitle, useWorkplace } from '../../platform';
import { DialogButton, EmptyState, Form, useServerForm } from '../../ui';

export function NewClassButton() {
  const { t } = useTranslation('classes');
  const { courses } = useWorkplace();

  return (
    <DialogButton icon={Plus} label={t('new')}>
      {(close) =>
        courses[0] ? (
          <NewClassForm courses={courses} firstId={courses[0].id} onCancel={close} />
        ) : (
          <EmptyState icon={BookOpen} title={t('needsCourse')} message={t('needsCourseHelp')}>
            <Button component={Link} to="/courses">
              {t('toCourses')}
            </Button>
          </EmptyState>
        )
      }
    </DialogButton>
  );
}

interface NewClassFormProps {
  courses: Course[];
  firstId: string;
  onCancel: () => void;
}

function NewClassForm({ courses, firstId, onCancel }: NewClassFormProps) {
  const { t } = useTranslation('classes');
  const { api } = useClient();
  const navigate = useNavigate();
  const titleOf = useCourseTitle();
  const form = useServerForm({
    initialValues: { name: '', courseId: firstId },
    schemas: { name: nameSchema },
    refusals: { NOT_FOUND: 'courseId' },
    async submit(values) {
      const { id } = await api.classes.createClass(values);
      await navigate(`/classes/${id}`);
    },
  });
  const options = courses.map((course) => ({ value: course.id, label: titleOf(course) }));

  return (
    <Form form={form} action={t('create')} onCancel={onCancel}>
      <TextInput
        label={t('name')}
        description={t('nameHelp')}
        data-autofocus
        {...form.field('name')}
      />
      <NativeSelect label={t('course')} data={options} {...form.field('courseId')} />
    </Form>
  );
}
