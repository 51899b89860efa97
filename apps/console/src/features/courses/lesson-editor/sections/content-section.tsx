import { BLOCK_KINDS, newBlock, type BlockKind } from '@icc/domain';
import { UnstyledButton } from '@mantine/core';
import { useTranslation } from 'react-i18next';
import { within } from '../../../../editors';
import { newId } from '../../../../platform';
import { BLOCK_ICONS } from '../blocks/block-editor';
import { isLesson, narrowed } from '../draft/draft';
import { useDraftStore } from '../draft/draft-provider';
import styles from './adder.module.css';
import { Section } from './section';

export function ContentSection() {
  const { t } = useTranslation('lesson');
  const { edit, select } = useDraftStore().getState();

  function add(kind: BlockKind) {
    const block = newBlock(kind, newId());
    within(narrowed(edit, isLesson), 'blocks')((blocks) => [...blocks, block]);
    select(block.id);
  }

  return (
    <Section name="content">
      <div className={styles.adder}>
        {BLOCK_KINDS.map((kind) => {
          const [Icon, name] = [BLOCK_ICONS[kind], t(`blocks.${kind}`)];
          return (
            <UnstyledButton
              key={kind}
              aria-label={t('addBlock', { name })}
              className={styles.option}
              onClick={() => add(kind)}
            >
              <Icon size={20} />
              {name}
            </UnstyledButton>
          );
        })}
      </div>
    </Section>
  );
}
