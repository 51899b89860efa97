import { percentOf } from '@icc/domain';
import { SPACE } from '@icc/theme';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ProgressBar, Text } from '../../ui';

/** How many of a course's lessons are completed, in words and as a bar. */
export function Completion({ completed, total }: { completed: number; total: number }) {
  const { t } = useTranslation('progress');
  return (
    <View style={styles.completion}>
      <Text variant="caption" tone="muted">
        {total === 0 ? t('noLessons') : t('completion', { completed, count: total })}
      </Text>
      {total > 0 && (
        <ProgressBar aria-hidden percent={percentOf(completed, total)} label={t('title')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ completion: { gap: SPACE.sm } });
