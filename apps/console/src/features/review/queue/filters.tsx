import { isKind, localise } from '@icc/domain';
import { Select } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { useSearchParams } from 'react-router';
import { useLanguage } from '../../../i18n';
import { useWorkplace } from '../../../platform';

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
  const [search, setSearch] = useSearchParams();

  const choices = useWorkplace().toReview.map(({ homework, courseLanguage, kind, ...group }) => ({
    classId: { value: group.classId, label: group.className },
    homeworkId: homework && {
      value: homework.id,
      label: localise(homework.title, { language, courseLanguage }),
    },
    kind: { value: kind, label: t(`editors:kinds.${kind}`) },
  }));

  function choose(name: string, value: string | null) {
    const next = new URLSearchParams(search);
    if (value) next.set(name, value);
    else next.delete(name);
    setSearch(next, { replace: true });
  }

  return NAMES.map((name) => {
    const value = search.get(name) ?? '';
    const labels = new Map<string, string>([['', t(`filters.all.${name}`)]]);
    if (value) labels.set(value, t('filters.finished'));
    for (const { [name]: choice } of choices) if (choice) labels.set(choice.value, choice.label);

    return (
      labels.size > 1 && (
        <Select
          // A fresh one has no focus, so the keys go back to marking.
          key={name + value}
          aria-label={t(`filters.label.${name}`)}
          flex="1 1 9rem"
          w="13rem"
          styles={{ input: { textOverflow: 'ellipsis' } }}
          data={[...labels].map(([id, label]) => ({ value: id, label }))}
          value={value}
          onChange={(chosen) => choose(name, chosen)}
        />
      )
    );
  });
}
