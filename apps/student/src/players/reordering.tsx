import { useItemFaces } from './parts/faces';
import { TileLine } from './parts/tile-line';
import type { PlayerProps } from './player';

export function ReorderingPlayer({ question, ...line }: PlayerProps<'reordering'>) {
  const tiles = useItemFaces(question.tiles);
  return <TileLine {...line} tiles={tiles} isStacked={question.layout === 'list'} />;
}
