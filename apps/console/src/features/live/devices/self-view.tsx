import { ActionIcon, Group, Tooltip } from '@mantine/core';
import { Mic, MicOff, Video, VideoOff } from 'lucide-react';
import { useCallback, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useTeacher } from '../../../platform';
import { initialOf, Khatam } from '../../../ui';
import styles from './picture.module.css';
import { DEVICE_NAMES, type Devices } from './use-devices';

const ICONS = { microphone: { on: Mic, off: MicOff }, camera: { on: Video, off: VideoOff } };

/** The teacher's own picture, with their switches on it. Its children are further buttons. */
export function SelfView({ devices, children }: { devices: Devices; children?: ReactNode }) {
  const { t } = useTranslation('live', { keyPrefix: 'devices' });
  const { displayName } = useTeacher();
  const { track } = devices.camera;
  const show = useCallback(
    (video: HTMLVideoElement | null) => {
      if (video && track) video.srcObject = new MediaStream([track]);
    },
    [track],
  );

  return (
    <div className={styles.picture}>
      {track ? (
        <video
          ref={show}
          aria-label={t('self')}
          autoPlay
          muted
          playsInline
          className={styles.mirror}
        />
      ) : (
        <Khatam size={72}>{initialOf(displayName)}</Khatam>
      )}
      <Group gap="xs" className={styles.switches}>
        {DEVICE_NAMES.map((name) => {
          const { isOn, setOn } = devices[name];
          const Icon = ICONS[name][isOn ? 'on' : 'off'];
          const label = t(`${name}.${isOn ? 'turnOff' : 'turnOn'}`);
          return (
            <Tooltip key={name} label={label}>
              <ActionIcon
                aria-label={label}
                size={48}
                radius="xl"
                variant={isOn ? 'default' : 'filled'}
                color="wrong"
                onClick={() => setOn(!isOn)}
              >
                <Icon size={20} />
              </ActionIcon>
            </Tooltip>
          );
        })}
        {children}
      </Group>
    </div>
  );
}
