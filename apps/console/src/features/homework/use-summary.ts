import type { TaughtHomework } from '@icc/api';
import { localise } from '@icc/domain';
import { useTranslation } from 'react-i18next';
import { useFormats, useReader } from '../../platform';

/** A homework in the words that its row and its page share. */
export function useSummary(homework: TaughtHomework) {
  const { course, title, dueAt, classNames, studentCount, handedInCount } = homework;
  const { t } = useTranslation('homework');
  const formats = useFormats();
  const reader = useReader(course.language);
  return {
    title: localise(title, reader) || t('untitled'),
    facts: dueAt
      ? [t('due', { time: formats.dateTime(dueAt) }), ...classNames]
      : [localise(course.title, reader)],
    tally: t('tally', { done: handedInCount, total: studentCount }),
    percent: studentCount && (100 * handedInCount) / studentCount,
  };
}
