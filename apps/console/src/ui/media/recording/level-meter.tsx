import { Group } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { Clock } from '../clock';
import styles from './level-meter.module.css';
import type { Recording } from './recorder';

/** The last seconds of what the microphone hears, and the time so far. */
export function LevelMeter({ recording }: { recording: Recording }) {
  const { t } = useTranslation('media');
  const { elapsedMs, levels } = useStore(recording);

  return (
    <Group gap="sm" wrap="nowrap" flex="1 1 12rem" miw={0}>
      <span className={styles.lamp} />
      <Clock times={[elapsedMs]} />
      <div
        className={styles.bars}
        role="meter"
        aria-label={t('recorder.level')}
        aria-valuenow={Math.round((levels[0] ?? 0) * 100)}
      >
        {levels.map((level, age) => (
          <span key={age} style={{ blockSize: `${level ** 2 * 100}%` }} />
        ))}
      </div>
    </Group>
  );
}
