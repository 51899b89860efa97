import { isKind, localise } from '@icc/domain';
import { useTranslation } from 'react-i18next';
import { useSearchParams } from 'react-router';
import { useLanguage } from '../../../i18n';
import { useWorkplace } from '../../../platform';
import { Filter } from './filter';

const NAMES = ['classId', 'homeworkId', 'kind'] as const;

/** They live in the address, so that another page can link to its own part of the queue. */
export function useFilters() {
  const [search] = useSearchParams();
  const kind = search.get('kind') ?? '';
  return {
    classId: search.get('classId') ?? undefined,
    homeworkId: search.get('homeworkId') ?? undefined,
    kind: isKind(kind) ? kind : undefined,
  };
}

export type QueueFilters = ReturnType<typeof useFilters>;

export function Filters() {
  const { t } = useTranslation(['review', 'editors']);
  const language = useLanguage();
  const [search] = useSearchParams();

  const choices = useWorkplace().toReview.map(({ homework, courseLanguage, kind, ...group }) => ({
    classId: { value: group.classId, label: group.className },
    homeworkId: homework && {
      value: homework.id,
      label: localise(homework.title, { language, courseLanguage }),
    },
    kind: { value: kind, label: t(`editors:kinds.${kind}`) },
  }));

  return NAMES.map((name) => {
    const value = search.get(name) ?? '';
    const labels = new Map<string, string>([['', t(`filters.all.${name}`)]]);
    if (value) labels.set(value, t('filters.finished'));
    for (const { [name]: choice } of choices) if (choice) labels.set(choice.value, choice.label);

    // A fresh one has no focus, so the keys go back to marking.
    return labels.size > 1 && <Filter key={name + value} {...{ name, value, labels }} />;
  });
}
