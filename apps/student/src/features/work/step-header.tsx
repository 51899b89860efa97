import { memo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Header, ProgressBar, Text } from '../../ui';

interface StepHeaderProps {
  /** From 1. */
  number: number;
  total: number;
  onClose: () => void;
  end?: ReactNode;
}

export const StepHeader = memo(function StepHeader(props: StepHeaderProps) {
  const { number, total, onClose, end } = props;
  const { t } = useTranslation('work');
  return (
    <Header onClose={onClose} end={end}>
      <View style={styles.steps}>
        <ProgressBar
          percent={(number / total) * 100}
          label={t('question', { number })}
          style={styles.bar}
        />
        <Text variant="caption" bold tone="muted">
          {t('step', { number, total })}
        </Text>
      </View>
    </Header>
  );
});

const styles = StyleSheet.create({
  steps: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  bar: { flex: 1 },
});
