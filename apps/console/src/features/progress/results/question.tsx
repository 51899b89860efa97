import type { QuestionResult } from '@icc/api';
import { localise, type Reader } from '@icc/domain';
import { Badge, Group, Text } from '@mantine/core';
import { Check, Hourglass } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { gistOf } from '../../../editors/gist';
import { Khatam } from '../../../ui';
import { Excerpt } from '../../courses/lesson-editor/cards/excerpt';
import styles from './question.module.css';
import { anchorOf, countsOf } from './tally';
import { WrongAnswers } from './wrong-answers';

interface QuestionProps {
  result: QuestionResult;
  number: number;
  reader: Reader;
}

export function Question({ result, number, reader }: QuestionProps) {
  const { t } = useTranslation(['progress', 'editors']);
  const { exercise, isCurrent, tally, wrongAnswers } = result;
  const { missed, marked } = countsOf(tally);
  const font = exercise.isQuran ? 'quran' : 'arabic';

  return (
    <li
      id={anchorOf(result)}
      tabIndex={-1}
      aria-label={t('results.question', { number })}
      className={styles.question}
    >
      <Khatam size={40} variant="outlined">
        {number}
      </Khatam>
      <Group justify="space-between" align="start" gap="0.25rem 1rem">
        <div className={styles.wording}>
          <Text size="sm" c="dimmed">
            {t(`editors:kinds.${exercise.kind}`)}
          </Text>
          <Excerpt text={localise(exercise.prompt.text, reader)} />
          <Excerpt text={gistOf(exercise, reader)} font={font} />
        </div>
        <Group gap="xs">
          {!isCurrent && <Badge color="gray">{t('results.earlier')}</Badge>}
          {tally.awaiting > 0 && (
            <Badge color="awaiting" leftSection={<Hourglass size={14} />}>
              {t('results.awaiting', { waiting: tally.awaiting })}
            </Badge>
          )}
          {missed > 0 && (
            <Text size="sm" fw={700}>
              {t('results.missedBy', { missed, marked })}
            </Text>
          )}
          {missed === 0 && marked > 0 && (
            <Badge color="right" leftSection={<Check size={14} />}>
              {t('results.nobody')}
            </Badge>
          )}
        </Group>
      </Group>
      {wrongAnswers.length > 0 && <WrongAnswers answers={wrongAnswers} font={font} />}
    </li>
  );
}
