import type { LiveSession, TaughtClass } from '@icc/api';
import type { Exit } from '@icc/live';
import type { LiveRoomProvider } from '@icc/ports';
import { Button } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import { DoorClosed, WifiOff } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, Navigate } from 'react-router';
import { useRouteId, useServices, useWorkplace } from '../../../platform';
import { EmptyState, Loaded, NotFoundState } from '../../../ui';
import { useDevices } from '../devices/use-devices';
import { Classroom } from './classroom';
import { Lobby } from './lobby';

export function RoomPage() {
  const classId = useRouteId('classId');
  const { queries, loadLiveRooms } = useServices();
  const taught = useWorkplace().classes.find(({ id }) => id === classId);
  const code = useQuery({ queryKey: ['live-rooms'], queryFn: loadLiveRooms, staleTime: 'static' });
  const timetable = useQuery(queries.live.comingSessions.queryOptions());
  const [exit, setExit] = useState<{ why: Exit; sessionId: string }>();

  if (exit) return <Outside {...exit} onRejoin={() => setExit(undefined)} />;
  if (!taught) return <NotFoundState />;
  if (!timetable.data) return <Loaded query={timetable}>{() => null}</Loaded>;
  const { isSetUp, sessions } = timetable.data;
  if (!isSetUp) return <Navigate to="/live" replace />;

  return (
    <Loaded query={code}>
      {(provider) => (
        <Visit
          key={classId}
          taught={taught}
          sessions={sessions.filter((session) => session.classId === classId)}
          provider={provider}
          onExit={setExit}
        />
      )}
    </Loaded>
  );
}

interface VisitProps {
  taught: TaughtClass;
  sessions: LiveSession[];
  provider: LiveRoomProvider;
  onExit: (exit: { why: Exit; sessionId: string }) => void;
}

/** The devices stay open from the check into the class, and close when the teacher is out of it. */
function Visit(props: VisitProps) {
  const devices = useDevices();
  const [sessionId, setSessionId] = useState<string>();
  if (!sessionId) return <Lobby {...props} devices={devices} onOpened={setSessionId} />;
  return <Classroom {...props} sessionId={sessionId} devices={devices} />;
}

function Outside({
  why,
  sessionId,
  onRejoin,
}: {
  why: Exit;
  sessionId: string;
  onRejoin: () => void;
}) {
  const { t } = useTranslation('live', { keyPrefix: 'room' });
  const reason = why === 'removed' ? 'notOpen' : why;
  return (
    <EmptyState
      headingLevel={1}
      icon={why === 'lost' ? WifiOff : DoorClosed}
      title={t(`exit.${reason}.title`)}
      message={t(`exit.${reason}.message`)}
    >
      {why === 'ended' ? (
        <Button component={Link} to={`/live/attendance/${sessionId}`} replace>
          {t('seeAttendance')}
        </Button>
      ) : (
        <Button onClick={onRejoin}>{t('rejoin')}</Button>
      )}
    </EmptyState>
  );
}
