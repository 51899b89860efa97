import { blockProblems, exerciseProblems, lessonProblems, type ProblemCode } from '@icc/domain';
import { NavLink } from '@mantine/core';
import { ChevronRight, CircleAlert } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { itemsIn } from './draft/changes';
import { useDraft } from './draft/draft-provider';

interface ProblemListProps {
  /** Null stands for the lesson as a whole. */
  onOpen: (id: string | null) => void;
}

/** Each thing that stops publishing, in the order of the page, and leading to its place. */
export function ProblemList({ onOpen }: ProblemListProps) {
  const draft = useDraft((state) => state.draft);
  const { t } = useTranslation(['lesson', 'editors']);

  const row = (id: string | null, place: string, codes: ProblemCode[]) =>
    codes.length > 0 && (
      <NavLink
        key={id}
        component="button"
        bdrs="md"
        label={codes.map((code) => t(`problems.${code}`)).join(' ')}
        description={place}
        leftSection={<CircleAlert size={20} color="var(--icc-awaiting-text)" />}
        rightSection={<ChevronRight size={16} />}
        onClick={() => onOpen(id)}
      />
    );

  const ownCodes = lessonProblems(draft).flatMap(({ code, targetId }) => (targetId ? [] : code));
  const itemRows = (['content', 'practice', 'test'] as const).flatMap((section) =>
    itemsIn(draft, section).map((item, index) => {
      const place = (name: string) => `${t(`sections.${section}`)} · ${index + 1}. ${name}`;
      return 'prompt' in item
        ? row(item.id, place(t(`editors:kinds.${item.kind}`)), exerciseProblems(item))
        : row(item.id, place(t(`blocks.${item.kind}`)), blockProblems(item));
    }),
  );

  return (
    <>
      {row(null, t('wholeLesson'), ownCodes)}
      {itemRows}
    </>
  );
}
