import { bindSigns, pointableLines, type Block } from '@icc/domain';
import type { Room } from '@icc/live';
import { RADIUS, SPACE } from '@icc/theme';
import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Column, List, makeStyles, Text } from '../../../ui';
import { AyaText } from '../../../ui/quran/passage-view';
import { BlockPartView } from '../../courses/lesson/block-part';
import { GridLine } from '../../courses/lesson/grid-line';
import { partsOf, type BlockPart } from '../../courses/lesson/rows';

/** About as many words as a small phone shows at once. */
const WORDS_IN_VIEW = 12;

/** The opening comes first, and then one row for each line that can be pointed at. */
type Row = BlockPart | { type: 'margin' } | { type: 'line' };

const rowsOf = (block: Block, lines: string[][]): Row[] =>
  block.kind === 'arabicText'
    ? [{ type: 'margin' }, ...lines.map((): Row => ({ type: 'line' })), ...partsOf(block).slice(1)]
    : partsOf(block);

/** How far down its line a word is, in steps, so that a short aya keeps still and a long one follows. */
const depthOf = (word: number, words: number) =>
  (Math.floor(word / WORDS_IN_VIEW) + 0.5) / Math.ceil(words / WORDS_IN_VIEW);

/** What the teacher has put on every screen, which scrolls to follow their pointer. */
export function Board({ room, block, width }: { room: Room; block: Block; width: number }) {
  const { t } = useTranslation('live');
  const styles = useStyles();
  const list = useRef<FlashListRef<Row>>(null);
  const [isLaidOut, setIsLaidOut] = useState(false);
  const lines = useMemo(() => pointableLines(block), [block]);
  const rows = useMemo(() => rowsOf(block, lines), [block, lines]);
  const { line = -1, word = 0 } = useStore(room.store, (state) => state.snapshot?.pointer) ?? {};

  useEffect(() => {
    if (!isLaidOut || !lines[line]) return;
    const viewPosition = depthOf(word, lines[line].length);
    void list.current?.scrollToIndex({ index: line + 1, viewPosition, animated: true });
  }, [isLaidOut, lines, line, word, width]);

  function wordsOf(index: number) {
    return lines[index]?.map(bindSigns).flatMap((text, place) => [
      place > 0 && ' ',
      index === line && place === word ? (
        <Text key={place} style={styles.pointed}>
          {text}
        </Text>
      ) : (
        text
      ),
    ]);
  }

  function draw(row: Row, index: number) {
    switch (row.type) {
      case 'margin':
        return <View style={styles.margin} />;
      case 'line':
        return (
          <Text variant="arabic" size={30} align="center">
            {wordsOf(index)}
          </Text>
        );
      case 'ayat':
        return row.ayat[0] && <AyaText aya={row.ayat[0]}>{wordsOf(index)}</AyaText>;
      case 'gridLine':
        return <GridLine {...row} width={width} pointedAt={index === line ? word : undefined} />;
      default:
        return <BlockPartView part={row} />;
    }
  }

  return (
    <View role="region" aria-label={t('board')} style={styles.board}>
      <List
        ref={list}
        data={rows}
        getItemType={({ type }) => type}
        onLoad={() => setIsLaidOut(true)}
        renderItem={({ item, index }) => <Column>{draw(item, index - 1)}</Column>}
      />
    </View>
  );
}

const useStyles = makeStyles(({ colours }) => ({
  board: { flex: 1 },
  margin: { height: SPACE.lg },
  // See-through, under unchanged ink, so that a sign which overhangs the word stays readable.
  pointed: { borderRadius: RADIUS.sm, backgroundColor: `${colours.secondary.border}59` },
}));
