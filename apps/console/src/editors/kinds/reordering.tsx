import { arrayMove } from '@dnd-kit/sortable';
import { LIMITS, localise, newItem, reorderingFrom, tilesIn, type Item } from '@icc/domain';
import { ArrowUp } from 'lucide-react';
import { useTranslation } from 'react-i18next';
import { without, type Edit } from '../edit';
import type { ContentOf, EditorProps } from '../editor';
import { IconButton } from '../parts/buttons';
import { ItemList } from '../parts/item-list';
import { OptionGroup } from '../parts/option-group';
import { Tile, Tray } from '../parts/tiles';
import { StudyInput } from '../quran/study-input';
import { useWriting } from '../writing';

const listOf = (tiles: Item[]): ContentOf<'reordering'> => ({
  question: { layout: 'list', tiles },
  key: { order: tiles.map(({ id }) => id), sentence: '' },
});

export function ReorderingEditor({ content, edit }: EditorProps<'reordering'>) {
  const { t } = useTranslation('editors');
  const writing = useWriting();
  const { layout } = content.question;
  const tiles = tilesIn(content.question.tiles, content.key.order);
  const words = tiles.map(({ text }) => localise(text, writing)).filter(Boolean);
  const editList: Edit<Item[]> = (update) =>
    edit(({ question, key }) => listOf(update(tilesIn(question.tiles, key.order))));

  function changeLayout(chosen: typeof layout) {
    const steps = words.map((word) => newItem({ [writing.language]: word }));
    const list = listOf(steps.length > 0 ? steps : [newItem(), newItem()]);
    edit(() => (chosen === 'list' ? list : reorderingFrom(words.join(' '))));
  }

  return (
    <>
      <OptionGroup
        label={t('reordering.layout')}
        options={['sentence', 'list']}
        nameOf={(option) => t(`reordering.${option}`)}
        value={layout}
        onChange={changeLayout}
      />
      {layout === 'list' ? (
        <ItemList
          items={tiles}
          edit={editList}
          nameOf={(number) => t('item', { number })}
          addLabel={t('addItem')}
          isFull={tiles.length >= LIMITS.tiles}
          onAdd={(tile) => editList((all) => [...all, tile])}
          onRemove={(id) => editList((all) => without(all, id))}
          leading={(_tile, index) => (
            <IconButton
              icon={ArrowUp}
              label={t('reordering.moveUp', { number: index + 1 })}
              disabled={index === 0}
              onClick={() => editList((all) => arrayMove(all, index, index - 1))}
            />
          )}
        />
      ) : (
        <StudyInput
          label={t('sentence')}
          placeholder={t('reordering.help')}
          value={content.key.sentence}
          onChange={(typed) => edit(() => reorderingFrom(typed))}
        />
      )}
      {layout === 'sentence' && words.length > 0 && (
        <Tray label={t('tiles')} text={content.key.sentence}>
          {words.map((word, index) => (
            <Tile key={index} text={word} />
          ))}
        </Tray>
      )}
    </>
  );
}
