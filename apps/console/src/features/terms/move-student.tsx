import { uuid } from '@icc/domain';
import { NativeSelect, Text } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useClient, useCourseTitle, useQueries } from '../../platform';
import { Form, Loaded, notify, useServerForm } from '../../ui';

interface MoveFormProps {
  classId: string;
  studentId: string;
  name: string;
  onDone: () => void;
}

export function MoveForm({ classId, studentId, name, onDone }: MoveFormProps) {
  const { t } = useTranslation('terms', { keyPrefix: 'move' });
  const { api } = useClient();
  const titleOf = useCourseTitle();
  const query = useQuery(useQueries().terms.instituteClasses.queryOptions());
  const form = useServerForm({
    initialValues: { toClassId: '' },
    schemas: { toClassId: uuid() },
    refusals: { REMOVED_FROM_CLASS: 'toClassId', LIMIT_REACHED: 'toClassId' },
    async submit({ toClassId }) {
      await api.terms.moveStudent({ classId, studentId, toClassId });
      notify(t('done', { name }));
      onDone();
    },
  });

  const others = query.data?.classes.filter(({ id }) => id !== classId) ?? [];
  const byCourse = [...new Set(others.map(({ course }) => titleOf(course)))].map((group) => ({
    group,
    items: others
      .filter(({ course }) => titleOf(course) === group)
      .map((other) => ({ value: other.id, label: [other.name, ...other.teachers].join(' · ') })),
  }));

  return (
    <Loaded query={query}>
      {() =>
        others.length === 0 ? (
          <Text>{t('nowhere')}</Text>
        ) : (
          <Form form={form} action={t('action')} onCancel={onDone}>
            <Text>{t('help')}</Text>
            <NativeSelect
              label={t('to')}
              data={[{ value: '', label: t('choose') }, ...byCourse]}
              {...form.field('toClassId')}
            />
          </Form>
        )
      }
    </Loaded>
  );
}
