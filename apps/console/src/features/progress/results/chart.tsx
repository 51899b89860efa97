import type { QuestionResult } from '@icc/api';
import { percentOf } from '@icc/domain';
import { Group, Text } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useFormats } from '../../../platform';
import { Khatam } from '../../../ui';
import styles from './chart.module.css';
import { anchorOf, countsOf, MISSES } from './tally';

function Column({ result, number }: { result: QuestionResult; number: number }) {
  const { t } = useTranslation('progress', { keyPrefix: 'results' });
  const formats = useFormats();
  const { missed, marked } = countsOf(result.tally);

  return (
    <button
      type="button"
      className={styles.column}
      aria-label={`${t('question', { number })}, ${t('missedBy', { missed, marked })}`}
      onClick={() => document.getElementById(anchorOf(result))?.focus()}
    >
      <span className={styles.plot}>
        <span className={styles.share}>
          {marked > 0 ? formats.percent(percentOf(missed, marked)) : '–'}
        </span>
        {MISSES.filter((miss) => result.tally[miss] > 0).map((miss) => (
          <span
            key={miss}
            className={styles.bar}
            data-miss={miss}
            style={{ height: `${(result.tally[miss] / marked) * 100}%` }}
          />
        ))}
      </span>
      <Khatam size={32} variant="outlined">
        {number}
      </Khatam>
    </button>
  );
}

/** A column for each question, as tall as the share of the class that missed it. */
export function Chart({ questions }: { questions: QuestionResult[] }) {
  const { t } = useTranslation('progress', { keyPrefix: 'results' });
  const formats = useFormats();
  return (
    <>
      <div className={styles.chart}>
        <div aria-hidden className={styles.axis}>
          {[100, 50, 0].map((share) => (
            <span key={share}>{formats.percent(share)}</span>
          ))}
        </div>
        {questions.map((result, at) => (
          <Column key={result.exercise.revisionId} result={result} number={at + 1} />
        ))}
      </div>
      <Group aria-hidden gap="0.25rem 1.25rem">
        {MISSES.map((miss) => (
          <Group key={miss} gap={6}>
            <span className={styles.key} data-miss={miss} />
            <Text size="xs" c="dimmed">
              {t(miss)}
            </Text>
          </Group>
        ))}
      </Group>
    </>
  );
}
