import { isSameWord, recitedLines, toArabicDigits } from '@icc/domain';
import type { Pin, PublishedExercise, RecitedWord } from '@icc/domain';
import { Text } from '@mantine/core';
import { Fragment, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { fontClasses } from '../../../ui';
import styles from './marker.module.css';

interface RecitedWordsProps {
  exercise: PublishedExercise;
  pins: Pin[];
  onPin: (word: RecitedWord) => void;
}

export function RecitedWords({ exercise, pins, onPin }: RecitedWordsProps) {
  const { t } = useTranslation('review');
  const lines = useMemo(() => recitedLines(exercise), [exercise]);
  const font = fontClasses[exercise.isQuran || lines[0]?.[0]?.sura ? 'quran' : 'arabic'];
  if (lines.length === 0) return null;

  return (
    <div>
      <div role="group" aria-label={t('pinHelp')} dir="auto" className={`${styles.words} ${font}`}>
        {lines.map((words, line) => (
          <Fragment key={line}>
            {words.map((word) => (
              <Fragment key={word.position}>
                {' '}
                <button
                  type="button"
                  className={styles.word}
                  aria-pressed={pins.some((pin) => isSameWord(word, pin.word))}
                  onClick={() => onPin(word)}
                >
                  {word.text}
                </button>
              </Fragment>
            ))}
            {words[0]?.aya && (
              <Text span inherit c="var(--icc-secondary-text)">
                {`\u00a0\u06dd${toArabicDigits(String(words[0].aya))}`}
              </Text>
            )}
          </Fragment>
        ))}
      </div>
      <Text aria-hidden size="xs" c="dimmed" ta="center">
        {t('pinHelp')}
      </Text>
    </div>
  );
}
