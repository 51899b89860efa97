import { newItem, type Item } from '@icc/domain';
import { Stack } from '@mantine/core';
import { useState, type ReactNode } from 'react';
import { withinItem, type Edit } from '../edit';
import { AddButton } from './buttons';
import { CueInput } from './cue-input';

interface ItemListProps {
  items: Item[];
  edit: Edit<Item[]>;
  nameOf: (number: number) => string;
  addLabel: string;
  isFull: boolean;
  onAdd: (item: Item) => void;
  onRemove: (id: string) => void;
  leading?: (item: Item, index: number) => ReactNode;
}

export function ItemList(props: ItemListProps) {
  const { items, edit, nameOf, addLabel, isFull, onAdd, onRemove, leading } = props;
  const [addedId, setAddedId] = useState<string>();

  function add() {
    const item = newItem();
    setAddedId(item.id);
    onAdd(item);
  }

  return (
    <Stack gap="xs">
      {items.map((item, index) => (
        <CueInput
          key={item.id}
          cue={item}
          edit={withinItem(edit, item.id)}
          name={nameOf(index + 1)}
          autoFocus={item.id === addedId}
          leading={leading?.(item, index)}
          onRemove={() => onRemove(item.id)}
        />
      ))}
      <AddButton label={addLabel} disabled={isFull} onClick={add} />
    </Stack>
  );
}
