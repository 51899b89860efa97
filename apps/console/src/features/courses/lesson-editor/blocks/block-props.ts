import type { Block, BlockKind } from '@icc/domain';
import type { Edit } from '../../../../editors';

export interface BlockProps<K extends BlockKind> {
  block: Block<K>;
  edit: Edit<Block<K>>;
}
