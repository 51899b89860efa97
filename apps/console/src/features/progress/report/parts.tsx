import { ATTENDANCE_MARKS, finalScore, localise, totalsOf, type Language } from '@icc/domain';
import { Box } from '@mantine/core';
import type { ReactNode } from 'react';
import { useFormats } from '../../../platform';
import { Khatam } from '../../../ui';
import { HIFZ_FIGURES, JuzStrip } from '../juz-strip';
import { standingOf, STARS } from '../standing';
import type { TermProps } from '../table';
import styles from './report.module.css';
import { REPORT_WORDS } from './words';

export type PartProps = TermProps & { language: Language };

export function Part(props: { title: string; note?: ReactNode; children?: ReactNode }) {
  return (
    <section className={styles.part}>
      <header>
        <h3>{props.title}</h3>
        {props.note}
      </header>
      {props.children}
    </section>
  );
}

/** A long list takes more columns, so that a term fits on one sheet. */
function Lines({ children }: { children: ReactNode[] }) {
  const columns = [0, 6, 20].filter((most) => children.length > most).length;
  const rows = { '--rows': Math.ceil(children.length / columns) };
  return (
    <Box component="ol" className={styles.lines} data-columns={columns} style={rows}>
      {children}
    </Box>
  );
}

const Figure = ({ label, value }: { label: string; value: string | number }) => (
  <span>
    {label} <b dir="ltr">{value}</b>
  </span>
);

function useWording({ record, language }: PartProps) {
  const reader = { language, courseLanguage: record.class.course.language };
  return { reader, words: REPORT_WORDS[language], formats: useFormats(language) };
}

export function LessonsPart(term: PartProps) {
  const { reader, words, formats } = useWording(term);
  const lines = term.record.lessons.map(({ id, title }, at) => {
    const cell = term.student.cells[at] ?? null;
    const score = finalScore(cell);
    return (
      <li key={id}>
        <Khatam size={24} variant={STARS[cell?.[0] ?? 'notStarted']}>
          {at + 1}
        </Khatam>
        <span className={styles.subject}>
          <bdi>{localise(title, reader)}</bdi>
        </span>
        {score === null ? (
          <small>{words.standing[standingOf(cell)]}</small>
        ) : (
          <b>{formats.percent(score)}</b>
        )}
      </li>
    );
  });

  return (
    lines.length > 0 && (
      <Part title={words.lessons}>
        <Lines>{lines}</Lines>
      </Part>
    )
  );
}

export function HomeworkPart(term: PartProps) {
  const { reader, words, formats } = useWording(term);
  const { average } = totalsOf(term.student).homework;
  const lines = term.record.homework.flatMap(({ id, title }, at) => {
    const cell = term.student.homework[at];
    const status = cell?.[0] ?? 'due';
    if (!cell || status === 'due') return [];
    const score = finalScore(cell);
    return (
      <li key={id}>
        <span className={styles.subject}>
          <bdi>{localise(title, reader)}</bdi>
        </span>
        {(score === null || status === 'late') && <small>{words.handIn[status]}</small>}
        {score !== null && <b>{formats.percent(score)}</b>}
      </li>
    );
  });

  const note = average !== null && (
    <Figure label={words.average} value={formats.percent(average)} />
  );
  return (
    lines.length > 0 && (
      <Part title={words.homework} note={note}>
        <Lines>{lines}</Lines>
      </Part>
    )
  );
}

export function AttendancePart({ student, language }: PartProps) {
  const words = REPORT_WORDS[language];
  const counts = totalsOf(student).attendance;
  return (
    student.attendance.some(Boolean) && (
      <Part title={words.attendance}>
        <p className={styles.counts}>
          {ATTENDANCE_MARKS.map((mark) => (
            <Figure key={mark} label={words.marks[mark]} value={counts[mark]} />
          ))}
        </p>
      </Part>
    )
  );
}

export function MemorisationPart(term: PartProps) {
  const { words, formats } = useWording(term);
  const { hifz } = term.student;
  if (!hifz) return null;

  return (
    <Part title={words.hifz.title}>
      <p className={styles.counts}>
        {HIFZ_FIGURES.map((name) => (
          <Figure key={name} label={words.hifz[name]} value={hifz[name]} />
        ))}
      </p>
      <JuzStrip
        percents={hifz.juz}
        describe={(juz, percent) => `${juz}: ${formats.percent(percent)}`}
      />
    </Part>
  );
}
