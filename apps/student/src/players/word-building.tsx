import { builtWord } from '@icc/domain';
import { SPACE } from '@icc/theme';
import { StyleSheet } from 'react-native';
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
        style={styles.word}
      >
        {word || '…'}
      </Text>
      {!isSolution && (
        <TileLine {...line} tiles={question.tiles.map((tile) => letterFace(tile, 32))} />
      )}
    </>
  );
}

// The word's tall line is margin enough.
const styles = StyleSheet.create({ word: { marginVertical: -SPACE.lg } });
