import type { TaughtClass } from '@icc/api';
import { isInRoom, type Exit } from '@icc/live';
import type { LiveRoomProvider } from '@icc/ports';
import { ActionIcon, Badge, Button, Popover, Stack, Switch } from '@mantine/core';
import { MonitorUp, MonitorX, Radio, Settings, VolumeX, WifiOff } from 'lucide-react';
import { lazy, Suspense, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { LoadingState, Notice, Page } from '../../../ui';
import { Board } from '../board/board';
import { DeviceChoices, DeviceFaults } from '../devices/device-choices';
import pictures from '../devices/picture.module.css';
import { SelfView } from '../devices/self-view';
import type { Devices } from '../devices/use-devices';
import { useScreenShare } from '../devices/use-screen-share';
import { Floor } from './floor';
import { LeaveGuard } from './leave-guard';
import styles from './room.module.css';
import { Roster } from './roster';
import { useRoom } from './use-room';

const LiveHearing = lazy(async () => ({
  default: (await import('../../hifz/hearing/live-hearing')).LiveHearing,
}));

interface ClassroomProps {
  taught: TaughtClass;
  sessionId: string;
  provider: LiveRoomProvider;
  devices: Devices;
  onExit: (exit: { why: Exit; sessionId: string }) => void;
}

export function Classroom({ taught, sessionId, provider, devices, onExit }: ClassroomProps) {
  const { t } = useTranslation('live', { keyPrefix: 'room' });
  const screen = useScreenShare();
  const room = useRoom(provider, sessionId, devices.stream, screen.stream);
  const { phase, snapshot, board, call, trouble } = useStore(room.store);
  const { roster = [], feeds = [], pointer = null } = snapshot ?? {};
  const [isHearing, setHearing] = useState(false);
  const speaker = roster.find(({ hasFloor }) => hasFloor);

  useEffect(() => {
    if (!isInRoom(phase)) onExit({ why: phase, sessionId });
  }, [phase, sessionId, onExit]);
  if (!isInRoom(phase)) return null;

  const actions = (
    <>
      <Badge
        role="status"
        size="lg"
        color={phase === 'live' ? 'right' : 'awaiting'}
        leftSection={<Radio size={16} />}
      >
        {t(`phase.${phase}`)}
      </Badge>
      <Button
        variant={screen.stream ? 'filled' : 'default'}
        leftSection={screen.stream ? <MonitorX size={18} /> : <MonitorUp size={18} />}
        onClick={screen.toggle}
      >
        {t(screen.stream ? 'stopSharing' : 'share')}
      </Button>
      <LeaveGuard sessionId={sessionId} />
    </>
  );

  return (
    <Page wide title={taught.name} actions={actions}>
      {phase === 'reconnecting' && (
        <Notice tone="awaiting" icon={WifiOff} message={t('reconnectingHelp')} />
      )}
      {trouble === 'soundBlocked' && (
        <Notice tone="awaiting" icon={VolumeX} message={t('soundBlocked')}>
          <Button onClick={call?.retry}>{t('turnSoundOn')}</Button>
        </Notice>
      )}
      <DeviceFaults devices={devices} />

      <div className={styles.columns}>
        <div className={styles.column}>
          {speaker && isHearing ? (
            <Suspense fallback={<LoadingState />}>
              <LiveHearing classId={taught.id} studentId={speaker.id} />
            </Suspense>
          ) : (
            <Board sessionId={sessionId} course={taught.course} block={board} pointer={pointer} />
          )}
        </div>
        <div className={styles.column}>
          <SelfView devices={devices}>
            <Popover width={320} shadow="md" trapFocus>
              <Popover.Target>
                <ActionIcon aria-label={t('devices')} size={48} radius="xl" variant="default">
                  <Settings size={20} />
                </ActionIcon>
              </Popover.Target>
              <Popover.Dropdown>
                <Stack>
                  <DeviceChoices devices={devices} />
                </Stack>
              </Popover.Dropdown>
            </Popover>
          </SelfView>
          {feeds.map(
            (feed) =>
              call &&
              feed.hasVideo && (
                <div key={feed.id} className={pictures.picture}>
                  <call.View feed={feed} fit="contain" />
                </div>
              ),
          )}
          {speaker && (
            <Floor sessionId={sessionId} student={speaker}>
              {taught.hasHifz && (
                <Switch
                  mt="sm"
                  label={t('hearPortion')}
                  checked={isHearing}
                  onChange={({ currentTarget }) => setHearing(currentTarget.checked)}
                />
              )}
            </Floor>
          )}
          <Roster sessionId={sessionId} roster={roster} />
        </div>
      </div>
    </Page>
  );
}
