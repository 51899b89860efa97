import { Button, NativeSelect, Progress, Stack, Text } from '@mantine/core';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../ui';
import { meterOf } from '../../../ui/media';
import { DEVICE_NAMES, type Devices } from './use-devices';

const METER_MS = 80;

function Level({ track }: { track: MediaStreamTrack }) {
  const { t } = useTranslation(['live', 'media']);
  const [level, setLevel] = useState(0);

  useEffect(() => {
    const meter = meterOf(new MediaStream([track]));
    const reading = setInterval(() => setLevel(meter.level()), METER_MS);
    return () => {
      clearInterval(reading);
      meter.close();
    };
  }, [track]);

  return (
    <>
      <Progress
        aria-label={t('media:recorder.level')}
        color="right"
        value={Math.round(level * 100)}
      />
      <Text size="sm" c="dimmed">
        {t('devices.levelHelp')}
      </Text>
    </>
  );
}

export function DeviceChoices({ devices }: { devices: Devices }) {
  const { t } = useTranslation('live', { keyPrefix: 'devices' });
  return DEVICE_NAMES.map((name) => {
    const { track, choices = [], choose } = devices[name];
    const options = choices.map(({ deviceId, label }) => ({ value: deviceId, label }));
    return (
      <Stack key={name} gap="xs">
        <NativeSelect
          label={t(`${name}.label`)}
          disabled={choices.length === 0}
          data={track ? options : [{ value: '', label: t('off'), disabled: true }, ...options]}
          value={track?.getSettings().deviceId ?? ''}
          onChange={({ target }) => choose(target.value)}
        />
        {name === 'microphone' && track && <Level track={track} />}
      </Stack>
    );
  });
}

export function DeviceFaults({ devices }: { devices: Devices }) {
  const { t } = useTranslation(['live', 'common']);
  return DEVICE_NAMES.map((name) => {
    const { fault, choose } = devices[name];
    return (
      fault && (
        <Notice
          key={name}
          tone="awaiting"
          title={t(`devices.${name}.failed`)}
          message={t(`devices.faults.${fault}`)}
        >
          <Button variant="default" onClick={() => choose()}>
            {t('common:retry')}
          </Button>
        </Notice>
      )
    );
  });
}
