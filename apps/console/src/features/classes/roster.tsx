import type { Outputs } from '@icc/api';
import { Group, Stack } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { lazy } from 'react';
import { useTranslation } from 'react-i18next';
import { useClient, useQueries } from '../../platform';
import {
  Loaded,
  NoStudentFound,
  Rows,
  StudentSearch,
  useStudentSearch,
  useUndoable,
  useWrite,
} from '../../ui';
import { useDialog } from '../../ui/form/use-dialog';
import { MemberRow } from './member-row';

const MoveForm = lazy(async () => ({ default: (await import('../terms/move-student')).MoveForm }));

export function Roster({ classId }: { classId: string }) {
  const query = useQuery(useQueries().classes.roster.queryOptions({ input: { classId } }));
  return <Loaded query={query}>{(roster) => <Members {...roster} />}</Loaded>;
}

function Members({ class: taught, students }: Outputs['classes']['roster']) {
  const { t } = useTranslation('classes');
  const { api } = useClient();
  const classId = taught.id;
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

  const rows = search.found.map((student) => {
    const { id, displayName: name } = student;
    return (
      <MemberRow
        key={id}
        taught={taught}
        student={student}
        onMove={() => move(id, name)}
        onRemove={() => remove.mutate({ id, message: t('roster.wasRemoved', { name }) })}
        onReadmit={() => readmit.mutate(id)}
      />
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
