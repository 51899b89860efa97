import BookOpen from 'lucide-react-native/icons/book-open';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Icon, Text, useLocalise } from '../../ui';
import type { Topic } from './use-question';

export type Tag = NonNullable<Topic['tag']> & { number?: number | null };

/** What a question is about. The server adds a lesson's number. */
export function TagLine({ tag: { type, number, title, exercise } }: { tag: Tag }) {
  const { t } = useTranslation(['messages', 'homework']);
  const place = [
    type === 'homework' && t('homework:one'),
    number && t('tag.lesson', { number }),
    exercise && t('tag.exercise', { number: exercise.number }),
  ].filter(Boolean);

  return (
    <View style={styles.line}>
      <Icon icon={BookOpen} size={18} tone="primary" />
      <View style={styles.words}>
        <Text variant="caption" bold tone="primary">
          {useLocalise()(title)}
        </Text>
        {place.length > 0 && (
          <Text variant="caption" size={13} tone="muted">
            {place.join(' · ')}
          </Text>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  words: { flexShrink: 1 },
});
