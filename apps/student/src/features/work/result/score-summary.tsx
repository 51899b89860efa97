import type { Submission } from '@icc/api';
import { SPACE } from '@icc/theme';
import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Khatam, Text } from '../../../ui';
import { UnfinishedBadge } from '../../progress/unfinished-badge';

interface ScoreSummaryProps extends Pick<Submission, 'score'> {
  /** The heading while there is no score. */
  unscored: string;
}

export function ScoreSummary({ score, unscored }: ScoreSummaryProps) {
  const { percent, isFinal, isHandedBack } = score;
  const { t } = useTranslation(['work', 'common']);
  const scored = isFinal ? 'result.score' : 'result.scoreSoFar';
  const unfinished = isHandedBack ? 'result.handedBack' : 'result.notFinal';

  return (
    <View style={styles.summary}>
      <Khatam
        size={144}
        tone="secondary"
        {...(percent === null && { icon: isFinal ? Check : Clock })}
      >
        {percent !== null && (
          <Text variant="display" size={32} align="center" maxFontSizeMultiplier={1.1}>
            {t('common:percent', { percent })}
          </Text>
        )}
      </Khatam>
      <Text role="heading" variant="title" align="center">
        {percent === null ? unscored : t(scored)}
      </Text>
      <UnfinishedBadge score={score} />
      <Text tone="muted" align="center">
        {t(isFinal ? 'result.final' : unfinished)}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ summary: { alignItems: 'center', gap: SPACE.sm } });
