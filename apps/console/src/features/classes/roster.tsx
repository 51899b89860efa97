import type { Outputs } from '@icc/api';
import { Avatar, Badge, Button, Group, Stack } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { lazy } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient, useFormats, useQueries } from '../../platform';
import {
  initialOf,
  Loaded,
  NoStudentFound,
  Row,
  Rows,
  StudentSearch,
  useStudentSearch,
  useUndoable,
  useWrite,
} from '../../ui';
import { useDialog } from '../../ui/form/use-dialog';

const MoveForm = lazy(async () => ({ default: (await import('../terms/move-student')).MoveForm }));

export function Roster({ classId }: { classId: string }) {
  const query = useQuery(useQueries().classes.roster.queryOptions({ input: { classId } }));
  return <Loaded query={query}>{(roster) => <Members {...roster} />}</Loaded>;
}

function Members({ class: { id: classId, isArchived }, students }: Outputs['classes']['roster']) {
  const { t } = useTranslation('classes');
  const { api } = useClient();
  const formats = useFormats();
  const search = useStudentSearch(students);
  const setRemoved = (studentId: string, removed: boolean) =>
    api.classes.removeStudent({ classId, studentId, removed });
  const remove = useUndoable(setRemoved);
  const readmit = useWrite((studentId: string) => setRemoved(studentId, false));
  const dialog = useDialog();
  const move = (studentId: string, name: string) =>
    dialog.open(
      t('roster.moveName', { name }),
      <MoveForm {...{ classId, studentId, name }} onDone={dialog.close} />,
    );

  const rows = search.found.map(({ id, displayName: name, status, joinedAt }) => {
    const verb = status === 'removed' ? 'readmit' : 'remove';
    const act = () =>
      verb === 'readmit'
        ? readmit.mutate(id)
        : remove.mutate({ id, message: t('roster.wasRemoved', { name }) });
    return (
      <Row
        key={id}
        title={name}
        to={`/classes/${classId}/students/${id}`}
        leading={
          <Avatar aria-hidden color={status === 'active' ? 'primary' : 'gray'}>
            {initialOf(name)}
          </Avatar>
        }
        facts={[t('roster.joined', { date: formats.date(joinedAt) })]}
        badge={status !== 'active' && <Badge color="gray">{t(`roster.status.${status}`)}</Badge>}
      >
        {status === 'active' && !isArchived && (
          <Button
            aria-label={t('roster.moveName', { name })}
            variant="subtle"
            color="gray"
            px="sm"
            onClick={() => move(id, name)}
          >
            {t('roster.move')}
          </Button>
        )}
        <Button
          aria-label={t(`roster.${verb}Name`, { name })}
          variant={verb === 'readmit' ? 'light' : 'subtle'}
          color={verb === 'readmit' ? 'primary' : 'gray'}
          px="sm"
          onClick={act}
        >
          {t(`roster.${verb}`)}
        </Button>
      </Row>
    );
  });

  return (
    <Stack>
      <Group>
        <StudentSearch search={search} />
      </Group>
      {rows.length > 0 ? (
        <Rows label={t('roster.label')}>{rows}</Rows>
      ) : (
        <NoStudentFound search={search} />
      )}
      {dialog.element}
    </Stack>
  );
}
