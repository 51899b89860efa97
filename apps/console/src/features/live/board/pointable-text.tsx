import { bindSigns, toArabicDigits, type Block, type Pointer } from '@icc/domain';
import { Fragment, memo, type KeyboardEvent } from 'react';
import styles from './board.module.css';

/** Arabic runs leftwards. */
const STEPS: Partial<Record<string, number>> = { ArrowLeft: 1, ArrowRight: -1 };

function followArrows(event: KeyboardEvent<HTMLElement>) {
  const step = STEPS[event.key];
  if (!step) return;
  event.preventDefault();
  const words = [...event.currentTarget.querySelectorAll('button')];
  const next = words[words.findIndex((word) => word === event.target) + step];
  next?.focus();
  next?.click();
}

interface LineProps {
  line: number;
  words: string[];
  ayaNumber: number | undefined;
  pointedAt: number | undefined;
  onPoint: (pointer: Pointer | null) => void;
}

const Line = memo(function Line({ line, words, ayaNumber, pointedAt, onPoint }: LineProps) {
  return (
    <p className={styles.line}>
      {words.map((text, word) => (
        <Fragment key={word}>
          <button
            type="button"
            aria-pressed={word === pointedAt}
            tabIndex={word === pointedAt || line + word === 0 ? 0 : -1}
            className={styles.word}
            onClick={() => onPoint(word === pointedAt ? null : { line, word })}
          >
            {bindSigns(text)}
          </button>{' '}
        </Fragment>
      ))}
      {ayaNumber && (
        <span className={styles.marker}>{`\u06dd${toArabicDigits(String(ayaNumber))}`}</span>
      )}
    </p>
  );
});

interface PointableTextProps extends Pick<LineProps, 'onPoint'> {
  block: Block;
  lines: string[][];
  pointer: Pointer | null;
}

export function PointableText({ block, lines, pointer, onPoint }: PointableTextProps) {
  const ayat = block.kind === 'quran' ? block.passage?.ayat : undefined;
  return (
    <div
      lang="ar"
      dir="rtl"
      data-kind={block.kind}
      className={styles.text}
      style={
        block.kind === 'soundGrid'
          ? { gridTemplateColumns: `repeat(${block.columns}, 1fr)` }
          : undefined
      }
      onKeyDown={followArrows}
    >
      {lines.map((words, line) => (
        <Line
          key={line}
          line={line}
          words={words}
          ayaNumber={ayat?.[line]?.number}
          pointedAt={pointer?.line === line ? pointer.word : undefined}
          onPoint={onPoint}
        />
      ))}
    </div>
  );
}
