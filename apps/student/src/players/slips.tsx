import type { PartMark } from '@icc/domain';
import { SPACE } from '@icc/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Text } from '../ui';
import { ContentText } from './parts/content-text';

/** Says what kinds of slip the near misses were, and in which words. */
export function Slips({ parts, most }: { parts: PartMark[]; most?: number }) {
  const { t } = useTranslation('players');
  const slips = parts
    .flatMap(({ slip }) =>
      !slip || slip.kind === 'different' || slip.kind === 'empty'
        ? []
        : { word: slip.word, advice: t(`slip.${slip.kind}`) },
    )
    .slice(0, most);

  return [...new Set(slips.map(({ advice }) => advice))].map((advice) => {
    const words = slips.flatMap((slip) => (slip.advice === advice && slip.word) || []);
    return (
      <View key={advice} style={styles.slip}>
        <Text size={15} style={styles.part}>
          {advice}
        </Text>
        {words.length > 0 && <ContentText text={words.join(' · ')} style={styles.part} />}
      </View>
    );
  });
}

const styles = StyleSheet.create({
  slip: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACE.md },
  part: { flexShrink: 1 },
});
