import { kinds, localise, type Exercise, type Kind, type Reader } from '@icc/domain';
import type { LeftOut, Made, Report } from '@icc/imports';
import { Text, Title } from '@mantine/core';
import { Check, TriangleAlert } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { useWriting } from '../../../../editors';
import styles from './importer.module.css';

/** A file of the wrong kind has a fault on every line. */
const MOST_SHOWN = 500;

function rightAnswerOf<K extends Kind>(exercise: Exercise<K>, reader: Reader) {
  const { solution, summarise } = kinds[exercise.kind];
  const answer = solution?.(exercise);
  return answer ? summarise(exercise.question, answer, reader) : '';
}

function questionOf(exercise: Exercise, reader: Reader) {
  const pieces = exercise.kind === 'fillBlanks' ? exercise.question.pieces : [];
  return (
    localise(exercise.prompt.text, reader) || pieces.map(({ text }) => text ?? '_____').join('')
  );
}

function MadeRow({ line, exercise, notes }: Made) {
  const { t } = useTranslation(['imports', 'editors']);
  const reader = useWriting();
  const answer =
    exercise.kind === 'trueFalse'
      ? t(exercise.key.value ? 'true' : 'false')
      : rightAnswerOf(exercise, reader);

  return (
    <li>
      <Text size="xs" c="dimmed">
        {t('line', { line })} · {t(`editors:kinds.${exercise.kind}`)}
      </Text>
      <Text>
        <bdi>{questionOf(exercise, reader)}</bdi>
      </Text>
      {answer && (
        <Text size="sm" c="var(--icc-right-text)" className={styles.remark}>
          <Check size={16} role="img" aria-label={t('rightAnswer')} />
          <bdi>{answer}</bdi>
        </Text>
      )}
      {notes.length > 0 && (
        <Text size="sm" c="var(--icc-awaiting-text)">
          {notes.map((note) => t(`notes.${note}`)).join(' ')}
        </Text>
      )}
    </li>
  );
}

function LeftOutRow({ line, text, reason }: LeftOut) {
  const { t } = useTranslation('imports');
  return (
    <li>
      <Text size="sm" c="var(--icc-awaiting-text)" className={styles.remark}>
        <TriangleAlert size={16} />
        {t('line', { line })} · {t(`reasons.${reason}`)}
      </Text>
      <Text size="sm" c="dimmed" lineClamp={2}>
        <bdi>{text}</bdi>
      </Text>
    </li>
  );
}

export function ReportView({ made, leftOut }: Report) {
  const { t } = useTranslation('imports');
  const sections = [
    {
      title: t('leftOut', { total: leftOut.length }),
      rows: leftOut.slice(0, MOST_SHOWN).map((row, index) => <LeftOutRow key={index} {...row} />),
    },
    {
      title: t('made', { total: made.length }),
      rows: made.map((row) => <MadeRow key={row.exercise.id} {...row} />),
    },
  ];

  return sections
    .filter(({ rows }) => rows.length > 0)
    .map(({ title, rows }) => (
      <section key={title} aria-label={title}>
        <Title order={3} size="h5" mb="xs">
          {title}
        </Title>
        <ul className={styles.rows}>{rows}</ul>
      </section>
    ));
}
