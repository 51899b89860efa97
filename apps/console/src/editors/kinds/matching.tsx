import { LIMITS, newItem } from '@icc/domain';
import { Box, Group, Input, Stack } from '@mantine/core';
import { Equal } from 'lucide-react';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { within, withinItem } from '../edit';
import type { EditorProps } from '../editor';
import { AddButton } from '../parts/buttons';
import { CueInput } from '../parts/cue-input';
import { ItemList } from '../parts/item-list';
import { itemsOf, withItem, withoutTarget, withTarget } from './linked-items';

export function MatchingEditor({ content, edit }: EditorProps<'matching'>) {
  const { t } = useTranslation('editors');
  const [addedId, setAddedId] = useState<string>();
  const { targets } = content.question;
  const editItems = within(within(edit, 'question'), 'items');
  const editTargets = within(within(edit, 'question'), 'targets');
  const pairs = targets.flatMap((target) =>
    itemsOf(content, target.id).map((item) => ({ item, target })),
  );
  const isFull = targets.length >= LIMITS.tiles;
  const remove = (targetId: string) => edit((current) => withoutTarget(current, targetId));

  function addPair() {
    const [item, target] = [newItem(), newItem()];
    setAddedId(item.id);
    edit((current) => withItem(withTarget(current, target), item, target.id));
  }

  return (
    <Input.Wrapper label={t('matching.title')} description={t('matching.help')} labelElement="div">
      <Stack gap="sm" mt="xs">
        {pairs.map(({ item, target }, index) => (
          <Group key={item.id} gap={4}>
            <Box flex="1 1 13rem">
              <CueInput
                cue={item}
                edit={withinItem(editItems, item.id)}
                name={t('item', { number: index + 1 })}
                autoFocus={item.id === addedId}
              />
            </Box>
            <Box flex="1 1 16.5rem">
              <CueInput
                cue={target}
                edit={withinItem(editTargets, target.id)}
                name={t('matching.partner', { number: index + 1 })}
                leading={<Equal size={16} color="var(--icc-outline)" />}
                onRemove={() => remove(target.id)}
              />
            </Box>
          </Group>
        ))}
        <AddButton label={t('matching.add')} disabled={isFull} onClick={addPair} />
        <ItemList
          items={targets.filter((target) => !pairs.some((pair) => pair.target === target))}
          edit={editTargets}
          nameOf={(number) => t('matching.decoy', { number })}
          addLabel={t('matching.addDecoy')}
          isFull={isFull}
          onAdd={(decoy) => edit((current) => withTarget(current, decoy))}
          onRemove={remove}
        />
      </Stack>
    </Input.Wrapper>
  );
}
