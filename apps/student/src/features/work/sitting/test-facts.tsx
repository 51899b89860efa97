import { SPACE } from '@icc/theme';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Repeat from 'lucide-react-native/icons/repeat';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, useIsCramped } from '../../../ui';

export interface TestFactsProps {
  questions: number;
  minutes: number | null;
  triesLeft: number;
}

export function TestFacts({ questions, minutes, triesLeft }: TestFactsProps) {
  const { t } = useTranslation('work', { keyPrefix: 'test' });
  const isStacked = useIsCramped();
  const facts = [
    { icon: ListChecks, text: t('questions', { count: questions }) },
    { icon: Timer, text: minutes === null ? t('untimed') : t('minutes', { count: minutes }) },
    { icon: Repeat, text: triesLeft === 0 ? t('noTries') : t('tries', { count: triesLeft }) },
  ];

  return (
    <View style={isStacked ? styles.stack : styles.facts}>
      {facts.map(({ icon, text }) => (
        <View key={text} style={[styles.fact, isStacked && styles.line]}>
          <Icon icon={icon} tone="primary" />
          <Text variant="caption" align={isStacked ? 'start' : 'center'} style={styles.words}>
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  facts: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-evenly', gap: SPACE.sm },
  fact: { alignItems: 'center', gap: SPACE.xs },
  stack: { gap: SPACE.sm, paddingHorizontal: 12 },
  line: { flexDirection: 'row', gap: 12 },
  words: { flexShrink: 1 },
});
