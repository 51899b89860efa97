import type { PartMark } from '@icc/domain';
import { SPACE } from '@icc/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../ui';
import { ContentText } from './parts/content-text';

/** Says what kind of slip each near miss was, and in which word. */
export function Slips({ parts, most }: { parts: PartMark[]; most?: number }) {
  const { t } = useTranslation('players');
  const slips = parts.flatMap(({ id, slip }) =>
    !slip || slip.kind === 'different' || slip.kind === 'empty'
      ? []
      : { id, word: slip.word, advice: t(`slip.${slip.kind}`) },
  );

  return slips.slice(0, most).map(({ id, word, advice }) => (
    <View key={id} style={styles.slip}>
      <Text size={15} style={styles.advice}>
        {advice}
      </Text>
      {word !== '' && <ContentText text={word} />}
    </View>
  ));
}

const styles = StyleSheet.create({
  slip: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.sm },
  advice: { flexShrink: 1 },
});
