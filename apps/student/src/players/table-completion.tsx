import { hasText } from '@icc/domain';
import { RADIUS, SIZE, SPACE } from '@icc/theme';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { Directed, makeStyles, Text, useLocalise, useTextScale } from '../ui';
import { Blank } from './parts/blank';
import { useContentDirection } from './parts/content-direction';
import { ContentText } from './parts/content-text';
import { Hint } from './parts/hint';
import { fieldOf } from './parts/typed-fields';
import type { PlayerProps } from './player';

/** Three fit a small phone. A wider table scrolls sideways. */
const NARROWEST_COLUMN = 108;

export function TableCompletionPlayer({ question, ...typed }: PlayerProps<'tableCompletion'>) {
  const { t } = useTranslation('players');
  const styles = useStyles();
  const localise = useLocalise();
  const { headers, rows } = question;
  const cells = rows.flatMap((row) => row.cells);
  const gaps = cells.filter(({ text }) => text === null);
  const { width } = useWindowDimensions();
  // Half of a column is margin, which doesn't grow with the text.
  const minWidth = (headers.length * NARROWEST_COLUMN * (1 + useTextScale())) / 2;
  const overflows = minWidth > Math.min(width, SIZE.readingColumn) - SPACE.xl;
  const direction = useContentDirection([
    ...cells.map(({ text }) => text ?? ''),
    ...headers.map(({ text }) => localise(text)),
  ]);

  return (
    <>
      <Directed direction={direction} style={styles.frame}>
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[styles.table, { minWidth }]}
        >
          <View role="table" style={styles.table}>
            {headers.some(({ text }) => hasText(text)) && (
              <View role="row" style={[styles.row, styles.head]}>
                {headers.map(({ id, text }) => (
                  <View key={id} role="columnheader" style={styles.cell}>
                    <Text variant="label" align="center">
                      {localise(text)}
                    </Text>
                  </View>
                ))}
              </View>
            )}
            {rows.map((row, index) => (
              <View key={row.id} role="row" style={[styles.row, index > 0 && styles.ruled]}>
                {row.cells.map((cell) => (
                  <View key={cell.id} role="cell" style={styles.cell}>
                    {cell.text === null ? (
                      <Blank
                        label={t('gap', { number: gaps.indexOf(cell) + 1 })}
                        {...fieldOf(typed, cell.id)}
                      />
                    ) : (
                      <ContentText text={cell.text} align="center" />
                    )}
                  </View>
                ))}
              </View>
            ))}
          </View>
        </ScrollView>
      </Directed>
      {overflows && <Hint text={t('hint.wideTable')} />}
    </>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  frame: { overflow: 'hidden', borderWidth: 1, borderColor: colours.line, borderRadius: RADIUS.md },
  table: { width: '100%' },
  row: { flexDirection: 'row' },
  head: { backgroundColor: colours.sunken },
  ruled: { borderTopWidth: 1, borderColor: colours.line },
  cell: { flex: 1, justifyContent: 'center', paddingHorizontal: 6, paddingVertical: SPACE.sm + 2 },
}));
