import { RADIUS, SPACE } from '@icc/theme';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OUTCOME_LOOKS, Slips, type MarkedAnswer } from '../../../players';
import { Icon, Text, tonesOf, useAnnouncement, useTheme } from '../../../ui';

/** More would cover the question on a small phone. */
const MOST_SLIPS = 2;

interface FeedbackProps {
  marked: MarkedAnswer;
  /** It is on the device alone, so nothing may say that the teacher has it. */
  isUnsent?: boolean;
  children?: ReactNode;
}

export function Feedback({ marked: { outcome, parts }, isUnsent, children }: FeedbackProps) {
  const { t } = useTranslation('work');
  const { icon, tone } = OUTCOME_LOOKS[outcome];
  const backgroundColor = tonesOf(useTheme(), tone).tint;
  const title = t(`feedback.${outcome === 'awaiting' && isUnsent ? 'saved' : outcome}`);
  useAnnouncement(title);

  return (
    <View role="status" style={[styles.feedback, { backgroundColor }]}>
      <View style={styles.line}>
        <Icon icon={icon} size={26} tone={tone} />
        <Text variant="heading" tone={tone} style={styles.title}>
          {title}
        </Text>
        {children}
      </View>
      {parts.some(({ slip }) => slip) && <Slips parts={parts} most={MOST_SLIPS} />}
    </View>
  );
}

const styles = StyleSheet.create({
  feedback: { paddingHorizontal: SPACE.md, paddingVertical: 12, borderRadius: RADIUS.md },
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACE.sm },
  title: { flexGrow: 1, flexBasis: '50%' },
});
