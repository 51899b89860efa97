import type { LiveSession, Outputs } from '@icc/api';
import { Badge, Button, Menu, Modal } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useQuery } from '@tanstack/react-query';
import { CalendarDays } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useClient, useFormats, useQueries } from '../../../platform';
import { ActionsMenu, confirmAction, EmptyState, Loaded, Row, Rows, useWrite } from '../../../ui';
import { SessionRow } from '../session-row';
import { useEndSession } from '../use-end-session';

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

function useCancel() {
  const { t } = useTranslation('live', { keyPrefix: 'coming' });
  const { api } = useClient();
  const formats = useFormats();
  const { mutate } = useWrite(api.live.cancelSession);

  return ({ id, startsAt }: LiveSession, extent: 'cancelOne' | 'cancelSeries') =>
    confirmAction({
      title: t(extent),
      message: t(`${extent}Help`, { when: formats.weekdayTime(startsAt) }),
      action: t('callOff'),
      onConfirm: () => mutate({ sessionId: id, andLater: extent === 'cancelSeries' }),
    });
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

function LaterDates({ sessionId }: { sessionId: string }) {
  const { t } = useTranslation('live', { keyPrefix: 'coming' });
  const { weekdayTime } = useFormats();
  const cancel = useCancel();
  const query = useQuery(useQueries().live.laterSessions.queryOptions({ input: { sessionId } }));

  return (
    <Loaded query={query}>
      {({ sessions }) => (
        <Rows label={t('dates')}>
          {sessions.map((session) => (
            <Row key={session.id} title={weekdayTime(session.startsAt)}>
              <ActionsMenu name={weekdayTime(session.startsAt)}>
                <Menu.Item onClick={() => cancel(session, 'cancelOne')}>{t('cancelOne')}</Menu.Item>
                <Menu.Item onClick={() => cancel(session, 'cancelSeries')}>
                  {t('cancelSeries')}
                </Menu.Item>
              </ActionsMenu>
            </Row>
          ))}
        </Rows>
      )}
    </Loaded>
  );
}
