import type { QueueEntry } from '@icc/api';
import { Button } from '@mantine/core';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyCap } from '../keys';
import styles from './up-next.module.css';

const MOST_SHOWN = 20;

interface UpNextProps {
  entries: QueueEntry[];
  onOpen: (entry: QueueEntry) => void;
  onSkip: () => void;
}

const SkipButton = memo(function SkipButton({ onSkip }: Pick<UpNextProps, 'onSkip'>) {
  const { t } = useTranslation('review');
  return (
    <Button variant="subtle" px="xs" flex="none" rightSection={<KeyCap>N</KeyCap>} onClick={onSkip}>
      {t('skip')}
    </Button>
  );
});

export function UpNext({ entries, onOpen, onSkip }: UpNextProps) {
  const label = useTranslation('review').t('upNext');
  if (entries.length === 0) return null;

  return (
    <div role="group" aria-label={label} className={styles.upNext}>
      <span className={styles.label}>{label}</span>
      <div className={styles.names}>
        {entries.slice(0, MOST_SHOWN).map((entry) => (
          <button
            key={entry.attemptId}
            type="button"
            className="mantine-focus-auto"
            onClick={() => onOpen(entry)}
          >
            <bdi>{entry.studentName}</bdi>
          </button>
        ))}
      </div>
      <SkipButton onSkip={onSkip} />
    </div>
  );
}
