import type { TaughtClass } from '@icc/api';
import { Avatar, Button, Stack, Title } from '@mantine/core';
import { Archive } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useClient, useCourseTitle } from '../../platform';
import { Notice, Row, Rows, useWrite } from '../../ui';

export function ArchivedNotice({ classId }: { classId: string }) {
  const { t } = useTranslation('terms', { keyPrefix: 'archive' });
  const { api } = useClient();
  const reopen = useWrite(() => api.terms.archiveClass({ classId, archived: false }));

  return (
    <Notice tone="awaiting" icon={Archive} title={t('title')} message={t('message')}>
      <Button variant="default" loading={reopen.isPending} onClick={() => reopen.mutate()}>
        {t('reopen')}
      </Button>
    </Notice>
  );
}

export function ArchivedClasses({ classes }: { classes: TaughtClass[] }) {
  const { t } = useTranslation(['terms', 'common']);
  const titleOf = useCourseTitle();
  if (classes.length === 0) return null;

  return (
    <Stack component="section" gap="sm">
      <Title order={2} size="h3">
        {t('archive.list')}
      </Title>
      <Rows label={t('archive.list')}>
        {classes.map(({ id, name, course, studentCount }) => (
          <Row
            key={id}
            title={name}
            to={`/classes/${id}`}
            facts={[titleOf(course), t('common:count.students', { count: studentCount })]}
            leading={
              <Avatar aria-hidden color="gray">
                <Archive size={18} />
              </Avatar>
            }
          />
        ))}
      </Rows>
    </Stack>
  );
}
