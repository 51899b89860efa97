import { SPACE } from '@icc/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Directed } from '../ui';
import { Blank } from './parts/blank';
import { useContentDirection } from './parts/content-direction';
import { ContentText } from './parts/content-text';
import { fieldOf } from './parts/typed-fields';
import { WordFlow } from './parts/word-flow';
import type { PlayerProps } from './player';
import { sentenceLines, type Fragment } from './sentence-lines';

export function FillBlanksPlayer({ question, ...typed }: PlayerProps<'fillBlanks'>) {
  const { t } = useTranslation('players');
  const direction = useContentDirection(question.pieces.map(({ text }) => text ?? ''));

  const wordOf = (fragments: Fragment[]) => ({
    // Without its gaps, so that nothing typed in one can turn the line around.
    text: fragments.filter((fragment) => typeof fragment === 'string').join(''),
    view: (
      <View style={styles.word}>
        {fragments.map((fragment, index) =>
          typeof fragment === 'string' ? (
            <ContentText key={index} text={fragment} style={styles.text} />
          ) : (
            <Blank
              key={index}
              label={t('gap', { number: fragment.number })}
              {...fieldOf(typed, fragment.gapId)}
            />
          ),
        )}
      </View>
    ),
  });

  return (
    <Directed direction={direction} style={styles.lines}>
      {sentenceLines(question).map((words, line) => (
        <WordFlow key={line} words={words.map(wordOf)} />
      ))}
    </Directed>
  );
}

const styles = StyleSheet.create({
  lines: { gap: SPACE.md },
  word: { flexDirection: 'row', alignItems: 'center', gap: 2, maxWidth: '100%' },
  text: { flexShrink: 1 },
});
