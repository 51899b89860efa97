import type { LiveSession, TaughtClass } from '@icc/api';
import { Button } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useSearchParams } from 'react-router';
import { useClient, useFormats } from '../../../platform';
import { Page, Panel, useWrite } from '../../../ui';
import { DeviceChoices, DeviceFaults } from '../devices/device-choices';
import { SelfView } from '../devices/self-view';
import type { Devices } from '../devices/use-devices';
import styles from './room.module.css';

interface LobbyProps {
  taught: TaughtClass;
  sessions: LiveSession[];
  devices: Devices;
  onOpened: (sessionId: string) => void;
}

/** The device check. */
export function Lobby({ taught, sessions, devices, onOpened }: LobbyProps) {
  const { t } = useTranslation('live');
  const { api } = useClient();
  const formats = useFormats();
  const [params] = useSearchParams();
  const running = sessions.find(({ status }) => status === 'open');
  const session = running ?? sessions.find(({ id }) => id === params.get('session'));
  const open = useWrite(async () => {
    const { id } = await api.live.openSession({ classId: taught.id, sessionId: session?.id });
    onOpened(id);
  });

  return (
    <Page
      title={taught.name}
      back={{ to: '/live', label: t('title') }}
      subtitle={session && formats.weekdayTime(session.startsAt)}
    >
      <DeviceFaults devices={devices} />
      <div className={styles.columns}>
        <SelfView devices={devices} />
        <Panel title={t('lobby.check')} help={t(running ? 'lobby.runningHelp' : 'lobby.checkHelp')}>
          <DeviceChoices devices={devices} />
          <Button size="lg" fz="md" loading={open.isPending} onClick={() => open.mutate()}>
            {t(running ? 'lobby.enter' : 'lobby.open')}
          </Button>
        </Panel>
      </div>
    </Page>
  );
}
