import { SPACE } from '@icc/theme';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet, View } from 'react-native';
import { Button, Text } from '../../../ui';

const SOURCES = ['tanzil.net', 'qul.tarteel.ai'];

export function QuranCredit() {
  const { t } = useTranslation('accounts');
  return (
    <View>
      <Text variant="caption" tone="muted">
        {t('profile.quranCredit')}
      </Text>
      <View style={styles.links}>
        {SOURCES.map((host) => (
          <Button
            key={host}
            role="link"
            variant="plain"
            label={host}
            endIcon={ExternalLink}
            onPress={() => void Linking.openURL(`https://${host}`)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  links: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: SPACE.sm,
    marginHorizontal: -SPACE.sm,
  },
});
