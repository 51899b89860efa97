import { Badge, Button } from '@mantine/core';
import { useDebouncedValue } from '@mantine/hooks';
import { CloudUpload } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useNavigate } from 'react-router';
import { Notice, notifyError } from '../../ui';
import { useDesk, usePendingWrites } from '../desk/desk-provider';
import type { PendingWrite } from '../desk/writes';

/** A mark that arrives sooner would only make the badge flicker. */
const USUAL_MS = 600;

export function SendingStatus() {
  const { t } = useTranslation('review');
  const onTheirWay = usePendingWrites(({ status }) => status !== 'refused');
  const number = onTheirWay.filter(({ type }) => type === 'grade' || type === 'hear').length;
  const isHeldUp = onTheirWay.some(({ failures }) => failures > 0);
  const [isSlow] = useDebouncedValue(number > 0, USUAL_MS);
  if (number === 0 || !isSlow) return null;

  return (
    <Badge ms="xs" color={isHeldUp ? 'awaiting' : 'gray'} leftSection={<CloudUpload size={14} />}>
      {t(isHeldUp ? 'unsent.heldUp' : 'unsent.sending', { number })}
    </Badge>
  );
}

function Refused({ write }: { write: PendingWrite }) {
  const { t } = useTranslation(['review', 'common', 'media']);
  const { outbox, setDraft } = useDesk();
  const navigate = useNavigate();
  const withdraw = () => void outbox.withdraw(write.id).catch(notifyError);

  function takeUpAgain() {
    if (write.type !== 'grade') return outbox.retry(write.id);
    setDraft(write, write.marking);
    void navigate(`/review/attempts/${write.attemptId}`);
  }

  return (
    <Notice
      tone="wrong"
      message={t(`unsent.${write.type}`, { name: 'studentName' in write ? write.studentName : '' })}
    >
      <Button variant="default" onClick={withdraw}>
        {t('media:discard')}
      </Button>
      {write.type !== 'undo' && (
        <Button variant="default" onClick={takeUpAgain}>
          {t(write.type === 'grade' ? 'unsent.look' : 'common:retry')}
        </Button>
      )}
    </Notice>
  );
}

/** What the server has refused stays here until the teacher decides. */
export const RefusedWrites = () =>
  usePendingWrites(({ status }) => status === 'refused').map((write) => (
    <Refused key={write.id} write={write} />
  ));
