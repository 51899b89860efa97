import type { JoinedClass } from '@icc/api';
import { StyleSheet, View } from 'react-native';
import { Text, useLocalise } from '../../ui';
import { Logo } from '../institute/logo';

/** A class in a line of a page: its institute's logo, its course and its name. */
export function ClassName({ joined, isHeading }: { joined: JoinedClass; isHeading?: boolean }) {
  const title = useLocalise()(joined.course.title);
  return (
    <View style={styles.row}>
      <Logo institute={joined.institute} size={44} />
      <View style={styles.words}>
        {isHeading ? (
          <Text role="heading" aria-level={2} variant="heading">
            {title}
          </Text>
        ) : (
          <Text variant="label">{title}</Text>
        )}
        <Text variant="caption" tone="muted">
          {joined.name}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexGrow: 1, flexShrink: 1, alignItems: 'center', gap: 12 },
  words: { flex: 1 },
});
