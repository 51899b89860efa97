import { Avatar, Button, Stack, Text } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { useClient, useQueries, useTeacher } from '../../platform';
import { confirmAction, initialOf, Loaded, Row, Rows, useWrite } from '../../ui';

export function ClassTeachers({ classId }: { classId: string }) {
  const { t } = useTranslation('staff');
  const { api } = useClient();
  const navigate = useNavigate();
  const self = useTeacher();
  const query = useQuery(useQueries().staff.classTeachers.queryOptions({ input: { classId } }));
  const write = useWrite(async (post: { teacherId: string; teaches: boolean }) => {
    await api.staff.setClassTeacher({ classId, ...post });
    if (post.teacherId === self.id) await navigate('/classes');
  });

  function change(teacherId: string, teaches: boolean) {
    const onConfirm = () => write.mutate({ teacherId, teaches });
    if (teacherId !== self.id) return onConfirm();
    confirmAction({
      title: t('class.leaveQuestion'),
      message: t('class.leaveHelp'),
      action: t('class.leave'),
      onConfirm,
    });
  }

  return (
    <Loaded query={query}>
      {({ teachers }) => (
        <Stack>
          <Text>{t(teachers.length > 1 ? 'class.help' : 'class.noColleagues')}</Text>
          <Rows label={t('teachers')}>
            {teachers.map(({ id, displayName: name, teaches }) => {
              const isLast = !teachers.some((other) => other.teaches && other.id !== id);
              const leaving = id === self.id ? 'leave' : 'remove';
              const action = t(`class.${teaches ? leaving : 'add'}`);
              return (
                <Row
                  key={id}
                  title={id === self.id ? t('you', { name }) : name}
                  facts={teaches ? [t('class.teaches')] : undefined}
                  leading={
                    <Avatar aria-hidden color={teaches ? 'primary' : 'gray'}>
                      {initialOf(name)}
                    </Avatar>
                  }
                >
                  {!isLast && (
                    <Button
                      aria-label={`${action}: ${name}`}
                      variant={teaches ? 'subtle' : 'light'}
                      color={teaches ? 'gray' : 'primary'}
                      px="sm"
                      loading={write.isPending && write.variables.teacherId === id}
                      onClick={() => change(id, !teaches)}
                    >
                      {action}
                    </Button>
                  )}
                </Row>
              );
            })}
          </Rows>
        </Stack>
      )}
    </Loaded>
  );
}
