import type { Course } from '@icc/api';
import { filledText, LIMITS, newHomeworkDraft } from '@icc/domain';
import { Button, NativeSelect, TextInput } from '@mantine/core';
import { Plus, Users } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link, useNavigate } from 'react-router';
import { useClient, useCourseTitle, useInstitute, useWorkplace } from '../../platform';
import { daysAfter, instantOf, wallTimeOf } from '@icc/domain/wall-time';
import { DialogButton, EmptyState, Form, useServerForm } from '../../ui';

function eveningInAWeek(timeZone: string) {
  const today = wallTimeOf(new Date().toISOString(), timeZone).slice(0, 10);
  return instantOf(daysAfter(`${today}T18:00`, 7), timeZone);
}

export function NewHomeworkButton() {
  const { t } = useTranslation(['homework', 'common']);
  const { classes } = useWorkplace();
  const courses = [...new Map(classes.map(({ course }) => [course.id, course])).values()];

  return (
    <DialogButton icon={Plus} label={t('new')}>
      {(close) =>
        courses[0] ? (
          <NewHomeworkForm courses={courses} first={courses[0]} onCancel={close} />
        ) : (
          <EmptyState icon={Users} title={t('needsClass')} message={t('needsClassHelp')}>
            <Button component={Link} to="/classes">
              {t('common:nav.classes')}
            </Button>
          </EmptyState>
        )
      }
    </DialogButton>
  );
}

interface NewHomeworkFormProps {
  courses: Course[];
  first: Course;
  onCancel: () => void;
}

function NewHomeworkForm({ courses, first, onCancel }: NewHomeworkFormProps) {
  const { t } = useTranslation(['homework', 'classes']);
  const { api } = useClient();
  const { timeZone } = useInstitute();
  const navigate = useNavigate();
  const titleOf = useCourseTitle();
  const form = useServerForm({
    initialValues: { title: '', courseId: first.id },
    schemas: { title: filledText(LIMITS.title) },
    refusals: { NOT_FOUND: 'courseId' },
    async submit({ title, courseId }) {
      const { language } = courses.find(({ id }) => id === courseId) ?? first;
      const draft = { ...newHomeworkDraft({ [language]: title }), dueAt: eveningInAWeek(timeZone) };
      const { id } = await api.homework.createHomework({ courseId, draft });
      await navigate(`/homework/${id}/edit`);
    },
  });
  const options = courses.map((course) => ({ value: course.id, label: titleOf(course) }));

  return (
    <Form form={form} action={t('create')} onCancel={onCancel}>
      <TextInput label={t('editor.title')} data-autofocus {...form.field('title')} />
      <NativeSelect label={t('classes:course')} data={options} {...form.field('courseId')} />
    </Form>
  );
}
