import { blockProblems, type Block } from '@icc/domain';
import { memo, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWriting, within, withinItem } from '../../../../editors';
import { BlockSummary } from '../blocks/block-summary';
import { BLOCK_ICONS, BlockEditor } from '../blocks/block-editor';
import { blocksOf, isLesson, narrowed } from '../draft/draft';
import { useDraft, useDraftStore } from '../draft/draft-provider';
import { Card } from './card';
import type { CardPlace } from './card-menu';
import { versionNotes } from './versions';

export const BlockCard = memo(function BlockCard(place: CardPlace) {
  const { t } = useTranslation('lesson');
  const { language } = useWriting();
  const block = useDraft(({ draft }) => blocksOf(draft).find(({ id }) => id === place.id));
  const editDraft = useDraftStore().getState().edit;
  const edit = useMemo(
    () => withinItem<Block>(within(narrowed(editDraft, isLesson), 'blocks'), place.id),
    [editDraft, place.id],
  );
  if (!block) return null;

  return (
    <Card
      {...place}
      icon={BLOCK_ICONS[block.kind]}
      name={t(`blocks.${block.kind}`)}
      notes={versionNotes(block, language)}
      problems={blockProblems(block)}
      summary={<BlockSummary block={block} />}
    >
      <BlockEditor block={block} edit={edit} />
    </Card>
  );
});
