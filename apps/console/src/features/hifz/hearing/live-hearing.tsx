import { Group, Stack } from '@mantine/core';
import { BookOpen } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { EmptyState, Loaded } from '../../../ui';
import { RefusedWrites, SendingStatus } from '../../review/unsent';
import { useHifzClass, type HifzClass } from '../use-hifz-class';
import { Reciter } from './reciter';
import { UndoButton } from './undo-button';
import { useHearings } from './use-hearings';

function Speaker({ hifzClass, studentId }: { hifzClass: HifzClass; studentId: string }) {
  const { t } = useTranslation('hifz');
  const hearings = useHearings(hifzClass);
  const student = hearings.reciters.find(({ id }) => id === studentId);
  if (!student) return <EmptyState icon={BookOpen} title={t('hear.noPlan')} message={t('help')} />;
  return (
    <Stack gap="xs" style={{ overflowY: 'auto' }}>
      <RefusedWrites />
      {hearings.last && (
        <Group gap="xs">
          <UndoButton hearings={hearings} />
          <SendingStatus />
        </Group>
      )}
      <Reciter hearings={hearings} student={student} />
    </Stack>
  );
}

/** The portion of whoever has the floor. Only the teacher sees it. */
export function LiveHearing({ classId, studentId }: { classId: string; studentId: string }) {
  return (
    <Loaded query={useHifzClass(classId)}>
      {(hifzClass) => <Speaker key={studentId} {...{ hifzClass, studentId }} />}
    </Loaded>
  );
}
