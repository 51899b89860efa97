import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Directed, IconButton, useIsTablet } from '../../ui';

interface WordPagesProps<Word> {
  words: Word[];
  /** The words that can be turned to. */
  stops: Word[];
  current: Word;
  onTurn: (word: Word) => void;
  children: (page: Word[]) => ReactNode;
}

/** A long Arabic text, a few words at a time, so that the controls beneath it stay in view. */
export function WordPages<Word>({ words, stops, current, onTurn, children }: WordPagesProps<Word>) {
  const { t } = useTranslation('players');
  const size = useIsTablet() ? 12 : 4;
  if (words.length <= size * 1.5) return children(words);

  const first = words.indexOf(current) - (words.indexOf(current) % size);
  const before = stops.filter((word) => words.indexOf(word) < first).at(-1);
  const after = stops.find((word) => words.indexOf(word) >= first + size);
  const turnTo = (word?: Word) => (word ? { onPress: () => onTurn(word) } : { disabled: true });

  return (
    <Directed direction="rtl" style={styles.pages}>
      <IconButton icon={ChevronLeft} label={t('earlierWords')} {...turnTo(before)} />
      <View style={styles.page}>{children(words.slice(first, first + size))}</View>
      <IconButton icon={ChevronRight} label={t('laterWords')} {...turnTo(after)} />
    </Directed>
  );
}

const styles = StyleSheet.create({
  pages: { flexDirection: 'row', alignItems: 'center', minHeight: 128, marginHorizontal: -12 },
  page: { flex: 1 },
});
