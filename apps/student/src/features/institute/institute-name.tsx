import type { InstituteLook } from '@icc/api';
import { StyleSheet, View } from 'react-native';
import { Text } from '../../ui';
import { Logo } from './logo';

/** The institute's logo and name, on a cover. */
export function InstituteName({ institute }: { institute: InstituteLook }) {
  return (
    <View style={styles.row}>
      <Logo institute={institute} size={36} onCover />
      <Text variant="caption" bold tone="onCover" style={styles.name}>
        {institute.name}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  name: { flex: 1 },
});
