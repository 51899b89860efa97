import { builtWord } from '@icc/domain';
import { Text } from '../ui';
import { letterFace } from './parts/faces';
import { TileLine } from './parts/tile-line';
import type { PlayerProps } from './player';

export function WordBuildingPlayer({ question, isSolution, ...line }: PlayerProps<'wordBuilding'>) {
  const word = builtWord(question, line.answer);
  return (
    <>
      <Text
        variant="letter"
        size={56}
        align="center"
        tone={word ? 'text' : 'muted'}
        aria-live="polite"
        maxFontSizeMultiplier={1.2}
      >
        {word || '…'}
      </Text>
      {!isSolution && (
        <TileLine {...line} tiles={question.tiles.map((tile) => letterFace(tile, 32))} />
      )}
    </>
  );
}
