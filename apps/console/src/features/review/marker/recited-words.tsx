import { isSameWord, recitedLines, toArabicDigits, wordKey } from '@icc/domain';
import type { Pin, PublishedExercise, RecitedWord } from '@icc/domain';
import { Fragment, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { fontClasses } from '../../../ui';
import styles from './marker.module.css';

interface Pinning {
  pins: Pin[];
  onPin: (word: RecitedWord) => void;
}

interface TappableLinesProps extends Pinning {
  label: string;
  lines: RecitedWord[][];
  isQuran: boolean;
  /** The keys of words on which the student has slipped before. */
  watched?: number[];
}

export function TappableLines({ label, lines, isQuran, pins, watched, onPin }: TappableLinesProps) {
  const { t } = useTranslation('hifz');
  const font = fontClasses[isQuran ? 'quran' : 'arabic'];
  const asWatched = { 'data-watched': true, title: t('hear.slippedBefore') };
  return (
    <div role="group" aria-label={label} dir="auto" className={`${styles.words} ${font}`}>
      {lines.map((words, line) => (
        <Fragment key={line}>
          {words.map((word) => (
            <Fragment key={word.position}>
              {' '}
              <span className={styles.unbroken}>
                <button
                  type="button"
                  className={styles.word}
                  {...(watched?.includes(wordKey(word)) && asWatched)}
                  aria-pressed={pins.some((pin) => isSameWord(word, pin.word))}
                  onClick={() => onPin(word)}
                >
                  {word.text}
                </button>
                {word.aya && word === words.at(-1) && (
                  <span className={styles.ayaNumber}>
                    {`\u00a0\u06dd${toArabicDigits(String(word.aya))}`}
                  </span>
                )}
              </span>
            </Fragment>
          ))}
        </Fragment>
      ))}
    </div>
  );
}

export function RecitedWords({ exercise, ...pinning }: Pinning & { exercise: PublishedExercise }) {
  const { t } = useTranslation('review');
  const lines = useMemo(() => recitedLines(exercise), [exercise]);
  const isQuran = Boolean(exercise.isQuran) || Boolean(lines[0]?.[0]?.sura);
  if (lines.length === 0) return null;
  return (
    <div>
      <TappableLines {...pinning} label={t('pinHelp')} lines={lines} isQuran={isQuran} />
      <div aria-hidden className={styles.hint}>
        {t('pinHelp')}
      </div>
    </div>
  );
}
