import styles from './juz-strip.module.css';

export const HIFZ_FIGURES = ['ayat', 'suras', 'weakAyat'] as const;

interface JuzStripProps {
  percents: number[];
  describe: (juz: number, percent: number) => string;
}

/** The thirty juz, each filled as far as it is memorised. */
export function JuzStrip({ percents, describe }: JuzStripProps) {
  const juz = percents.map((percent, at) => ({ percent, number: at + 1 }));
  return (
    <ol className={styles.strip}>
      {juz.map(({ number, percent }) => (
        <li key={number} aria-label={describe(number, percent)} aria-hidden={percent === 0}>
          <span className={styles.gauge}>
            <span style={{ height: `${percent}%` }} />
          </span>
          {number}
        </li>
      ))}
    </ol>
  );
}
