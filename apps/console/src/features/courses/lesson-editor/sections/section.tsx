import { Group, Stack, Text, Title } from '@mantine/core';
import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';
import { SortableList } from '../../../../ui';
import { BlockCard } from '../cards/block-card';
import { ExerciseCard } from '../cards/exercise-card';
import { itemsIn, reorderItems, type SectionName } from '../draft/changes';
import { useDraft } from '../draft/draft-provider';

interface SectionProps {
  name: SectionName;
  settings?: ReactNode;
  /** The way to add to it. */
  children: ReactNode;
}

export function Section({ name, settings, children }: SectionProps) {
  const { t } = useTranslation('lesson');
  return (
    <Stack component="section" aria-label={t(`sections.${name}`)} gap="xs">
      <Group justify="space-between" align="end" gap="xs" mb={4}>
        <div>
          <Title order={2} size="h3">
            {t(`sections.${name}`)}
          </Title>
          <Text size="sm" c="dimmed">
            {t(`sections.${name}Help`)}
          </Text>
        </div>
        {settings}
      </Group>
      <Cards section={name} />
      {children}
    </Stack>
  );
}

/** Follows only the order of its items. Each card follows its own item. */
const Cards = memo(function Cards({ section }: { section: SectionName }) {
  const ids = useDraft(useShallow(({ draft }) => itemsIn(draft, section).map(({ id }) => id)));
  const edit = useDraft((state) => state.edit);
  const Item = section === 'content' ? BlockCard : ExerciseCard;
  return (
    <SortableList ids={ids} onReorder={(order) => edit(reorderItems(order))}>
      {ids.map((id) => (
        <Item key={id} id={id} section={section} />
      ))}
    </SortableList>
  );
});
