import type { Outputs } from '@icc/api';
import { Badge, Button, Menu, Modal } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { CalendarDays } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { ActionsMenu, EmptyState, Rows } from '../../../ui';
import { SessionRow } from '../session-row';
import { useEndSession } from '../use-end-session';
import { LaterDates } from './later-dates';
import { useCancel } from './use-cancel';

type Timetable = Outputs['live']['comingSessions'];

export function ComingSessions({ sessions, isSetUp }: Timetable) {
  const { t } = useTranslation('live', { keyPrefix: 'coming' });
  if (sessions.length === 0) {
    return <EmptyState icon={CalendarDays} title={t('none')} message={t('noneHelp')} />;
  }
  return (
    <Rows label={t('label')}>
      {sessions.map((session) => (
        <ComingSession key={session.id} session={session} canOpen={isSetUp} />
      ))}
    </Rows>
  );
}

function ComingSession(props: { session: Timetable['sessions'][number]; canOpen: boolean }) {
  const { session, canOpen } = props;
  const { t } = useTranslation('live');
  const cancel = useCancel();
  const end = useEndSession(session.id);
  const [isListingDates, dates] = useDisclosure();
  const isOpen = session.status === 'open';
  const isSeries = session.laterCount > 0;

  return (
    <SessionRow
      session={session}
      facts={isOpen ? [] : [t('minutes', { count: session.minutes })]}
      badge={
        <>
          {isOpen && <Badge color="right">{t('room.phase.live')}</Badge>}
          {isSeries && (
            <Badge color="gray">{t('coming.later', { count: session.laterCount })}</Badge>
          )}
          {canOpen && (
            <Button
              component={Link}
              to={`/live/rooms/${session.classId}?session=${session.id}`}
              variant={isOpen ? 'filled' : 'light'}
            >
              {t(isOpen ? 'lobby.enter' : 'coming.open')}
            </Button>
          )}
        </>
      }
    >
      <ActionsMenu name={session.title || session.className}>
        {isSeries && <Menu.Item onClick={dates.open}>{t('coming.dates')}</Menu.Item>}
        <Menu.Item color="wrong" onClick={isOpen ? end : () => cancel(session, 'cancelOne')}>
          {t(isOpen ? 'room.end' : 'coming.cancelOne')}
        </Menu.Item>
        {isSeries && (
          <Menu.Item color="wrong" onClick={() => cancel(session, 'cancelSeries')}>
            {t('coming.cancelSeries')}
          </Menu.Item>
        )}
      </ActionsMenu>
      <Modal
        title={t('coming.dates')}
        opened={isListingDates && isSeries}
        onClose={dates.close}
        zIndex={150}
      >
        <LaterDates sessionId={session.id} />
      </Modal>
    </SessionRow>
  );
}
