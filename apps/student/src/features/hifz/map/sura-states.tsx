import { cite } from '@icc/domain';
import { SPACE } from '@icc/theme';
import { StyleSheet, View } from 'react-native';
import { useLanguage } from '../../../i18n';
import { Text } from '../../../ui';
import { StateBadges, StateBar, type Suras } from './states';

/** It takes the focus, since it holds no control by which a keyboard could scroll it. */
export function SuraStates({ suras }: { suras: Suras }) {
  const language = useLanguage();
  return (
    <View tabIndex={0} style={styles.suras}>
      {suras.map((sura) => (
        <View key={sura.sura} role="group" aria-label={cite([sura], language)} style={styles.sura}>
          <View style={styles.names}>
            <Text variant="label">{cite([sura], language)}</Text>
            <StateBadges suras={[sura]} />
          </View>
          <StateBar suras={[sura]} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  suras: { gap: SPACE.md },
  sura: { gap: 6 },
  names: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACE.xs,
  },
});
