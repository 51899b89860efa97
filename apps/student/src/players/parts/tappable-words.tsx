import type { Verdict } from '@icc/domain';
import { SPACE } from '@icc/theme';
import { StyleSheet } from 'react-native';
import { Text } from '../../ui';
import { ContentText } from './content-text';
import { Tile, type TileProps } from './tile';
import { WordFlow } from './word-flow';

interface TappableWord {
  text: string;
  /** A small line under the word. */
  note?: string;
  isSelected?: boolean;
  isFixed?: boolean;
  verdict?: Verdict;
}

interface TappableWordsProps extends Pick<TileProps, 'role' | 'readOnly'> {
  words: TappableWord[];
  label: string;
  onTap: (position: number) => void;
}

export function TappableWords({ words, label, role, readOnly, onTap }: TappableWordsProps) {
  const tileOf = ({ text, note, isFixed = false, ...state }: TappableWord, position: number) => {
    const view = (
      <>
        <ContentText text={text} align="center" />
        {note !== undefined && (
          <Text variant="caption" size={13} bold align="center" style={styles.note}>
            {note}
          </Text>
        )}
      </>
    );
    return (
      <Tile
        {...state}
        role={role}
        face={{ name: note ? `${text}, ${note}` : text, view }}
        readOnly={readOnly || isFixed}
        onPress={() => onTap(position)}
        style={isFixed && styles.fixed}
      />
    );
  };

  return (
    <WordFlow
      role={role === 'radio' ? 'radiogroup' : 'group'}
      aria-label={label}
      words={words.map((word, position) => ({ text: word.text, view: tileOf(word, position) }))}
      style={styles.words}
    />
  );
}

const styles = StyleSheet.create({
  words: { alignItems: 'flex-start', justifyContent: 'center' },
  note: { paddingBottom: SPACE.xs },
  fixed: { borderColor: 'transparent' },
});
