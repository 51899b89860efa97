import { blockProblems, exerciseProblems, type Problem, type ProblemCode } from '@icc/domain';
import { NavLink } from '@mantine/core';
import { ChevronRight, CircleAlert } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { itemsIn, type SectionName } from './draft/changes';
import { isLesson, problemsOf } from './draft/draft';
import { useDraft } from './draft/draft-provider';

interface ProblemListProps {
  /** Those that only the server can find. */
  reported: Problem[];
  /** Null stands for the draft as a whole. */
  onOpen: (id: string | null) => void;
}

/** Each thing that stops publishing, in the order of the page, and leading to its place. */
export function ProblemList({ reported, onOpen }: ProblemListProps) {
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

  const ownCodes = problemsOf(draft).flatMap(({ code, targetId }) => (targetId ? [] : code));
  const sections: SectionName[] = isLesson(draft) ? ['content', 'practice', 'test'] : ['homework'];
  const itemRows = sections.flatMap((section) =>
    itemsIn(draft, section).map((item, index) => {
      const place = (name: string) => `${t(`sections.${section}`)} · ${index + 1}. ${name}`;
      const more = reported.flatMap(({ code, targetId }) => (targetId === item.id ? code : []));
      return 'prompt' in item
        ? row(item.id, place(t(`editors:kinds.${item.kind}`)), [...exerciseProblems(item), ...more])
        : row(item.id, place(t(`blocks.${item.kind}`)), [...blockProblems(item), ...more]);
    }),
  );

  return (
    <>
      {row(null, t(isLesson(draft) ? 'wholeLesson' : 'wholeHomework'), ownCodes)}
      {itemRows}
    </>
  );
}
