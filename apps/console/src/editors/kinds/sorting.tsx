import { LIMITS, newItem } from '@icc/domain';
import { Box, Paper } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { within, withinItem } from '../edit';
import type { EditorProps } from '../editor';
import { AddButton } from '../parts/buttons';
import { CueInput } from '../parts/cue-input';
import { ItemList } from '../parts/item-list';
import { itemsOf, withItem, withoutItem, withoutTarget, withTarget } from './linked-items';

export function SortingEditor({ content, edit }: EditorProps<'sorting'>) {
  const { t } = useTranslation('editors');
  const { items, targets } = content.question;
  const editQuestion = within(edit, 'question');

  return (
    <>
      {targets.map((target, index) => {
        const name = t('sorting.group', { number: index + 1 });
        return (
          <Paper key={target.id} role="group" aria-label={name} withBorder p="sm">
            <CueInput
              cue={target}
              edit={withinItem(within(editQuestion, 'targets'), target.id)}
              name={name}
              placeholder={t('sorting.groupHelp')}
              onRemove={() => edit((current) => withoutTarget(current, target.id))}
            />
            <Box mt="xs" ps="md">
              <ItemList
                items={itemsOf(content, target.id)}
                edit={within(editQuestion, 'items')}
                nameOf={(number) => t('item', { number })}
                addLabel={t('addItem')}
                isFull={items.length >= LIMITS.tiles}
                onAdd={(item) => edit((current) => withItem(current, item, target.id))}
                onRemove={(id) => edit((current) => withoutItem(current, id))}
              />
            </Box>
          </Paper>
        );
      })}
      <AddButton
        label={t('sorting.add')}
        disabled={targets.length >= LIMITS.tiles}
        onClick={() => edit((current) => withTarget(current, newItem()))}
      />
    </>
  );
}
